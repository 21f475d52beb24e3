import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { RADIUS } from '../../../config/layout';
import { useAppTheme } from '../../../context/ThemeContext';
import { WHITE } from './palette';
import { SCENES } from './scenes';

const WIDTH = 320;
const HEIGHT = 236;
const ASPECT_RATIO = WIDTH / HEIGHT;
// Leaves room for the step's text on a short phone.
const MAX_WINDOW_HEIGHT_FRACTION = 0.32;

/** One of the SCENES on a tinted panel. The text beside it says the same, so screen readers skip it. */
export const InhalerDrawing = memo(function InhalerDrawingView({
  deviceId,
  sceneId,
}) {
  const { dark, tones } = useAppTheme();
  const { height: windowHeight } = useWindowDimensions();
  const Scene = SCENES[deviceId][sceneId];
  return (
    <View
      aria-hidden
      style={[
        styles.panel,
        {
          backgroundColor: tones.blue.container,
          maxWidth: windowHeight * MAX_WINDOW_HEIGHT_FRACTION * ASPECT_RATIO,
        },
      ]}
    >
      <View style={styles.canvas}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
          <Circle
            cx={WIDTH / 2}
            cy={HEIGHT / 2}
            r={100}
            fill={WHITE.base}
            fillOpacity={dark ? 0.07 : 0.5}
          />
          <Scene />
        </Svg>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  panel: {
    width: '100%',
    alignSelf: 'center',
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  canvas: { aspectRatio: ASPECT_RATIO },
});
