import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../context/ServicesContext';

/** On a focused screen, Android's Back calls `onPress`. When that is null, Back closes the screen. */
export function useBackButton(onPress) {
  const { backButton } = useServices();
  const isEnabled = useIsFocused() && Boolean(onPress);
  const handlePress = useEffectEvent(() => onPress());
  useEffect(
    () =>
      isEnabled ? backButton.subscribeToPress(() => handlePress()) : undefined,
    [backButton, isEnabled],
  );
}
