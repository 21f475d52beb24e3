import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'react-native';
import { useAppTheme } from '../../context/ThemeContext';

/** Matches the status bar icons to the nearest theme while its screen is focused. */
export function FocusedStatusBar() {
  const { dark } = useAppTheme();
  return useIsFocused() ? (
    <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
  ) : null;
}
