import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { RADIUS } from '../../../config/layout';
import { useAppTheme } from '../../../context/ThemeContext';
import { SCENES } from './scenes';

/** A device, `size` high, centered on a tinted panel. It is decorative. */
export const InhalerPortrait = memo(function InhalerPortraitView({
  deviceId,
  size,
}) {
  const { tones } = useAppTheme();
  const Portrait = SCENES[deviceId].portrait;
  return (
    <View
      aria-hidden
      style={[styles.panel, { backgroundColor: tones.blue.container }]}
    >
      <Svg width={size} height={size} viewBox="-100 -100 200 200">
        <Portrait />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  panel: { alignItems: 'center', borderRadius: RADIUS.control },
});
