import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { RADIUS, SPACING } from '../../config/layout';
import { useServices } from '../../context/ServicesContext';
import { useIsAppActive } from '../../hooks/useIsAppActive';
import { IconButton } from '../common/IconButton';

const PALETTE = {
  background: '#101A1E',
  shade: 'rgba(8, 16, 18, 0.45)',
  guide: '#FFFFFF',
};
const SHADE_PATH =
  'M0 0H350V230H0Z M86 56H264a16 16 0 0 1 16 16v86a16 16 0 0 1-16 16H86a16 16 0 0 1-16-16V72a16 16 0 0 1 16-16Z';
const CORNERS_PATH =
  'M70 88V72a16 16 0 0 1 16-16h16 M248 56h16a16 16 0 0 1 16 16v16 M280 142v16a16 16 0 0 1-16 16h-16 M102 174H86a16 16 0 0 1-16-16v-16';

/** The camera picture with a framing guide and a torch. It runs only on a focused, foreground screen. */
export function Viewfinder({ onCodeScanned, onError }) {
  const { camera } = useServices();
  const isFocused = useIsFocused();
  const isActive = useIsAppActive() && isFocused;
  const [isTorchOn, setIsTorchOn] = useState(false);
  if (isTorchOn && !isActive) {
    setIsTorchOn(false);
  }
  return (
    <View style={styles.viewfinder}>
      <camera.CameraView
        isActive={isActive}
        isTorchOn={isTorchOn}
        onCodeScanned={onCodeScanned}
        onError={onError}
      />
      <View style={[StyleSheet.absoluteFill, styles.guide]} aria-hidden>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 350 230"
          preserveAspectRatio="none"
        >
          <Path d={SHADE_PATH} fill={PALETTE.shade} fillRule="evenodd" />
          <Path
            d={CORNERS_PATH}
            fill="none"
            stroke={PALETTE.guide}
            strokeWidth={5}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      {camera.getHasTorch() && (
        <View style={styles.torch}>
          <IconButton
            icon={isTorchOn ? 'flashlight-off' : 'flashlight'}
            label={isTorchOn ? 'Turn light off' : 'Turn light on'}
            tone={isTorchOn ? 'amber' : undefined}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    width: '100%',
    aspectRatio: 350 / 230,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: PALETTE.background,
  },
  guide: { pointerEvents: 'none' },
  torch: {
    position: 'absolute',
    top: SPACING.sm,
    right: SPACING.sm,
    zIndex: 1,
  },
});
