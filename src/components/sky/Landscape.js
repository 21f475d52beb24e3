import { memo } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { SKY_COLORS } from '../../config/colors';
import { useServices } from '../../context/ServicesContext';
import { useAppTheme } from '../../context/ThemeContext';
import { DaySky } from './DaySky';
import { NightSky } from './NightSky';

const MEADOW_IMAGES = {
  sunrise: require('../../assets/images/meadow-sunrise.webp'),
  day: require('../../assets/images/meadow-day.webp'),
  night: require('../../assets/images/meadow-night.webp'),
};
const MEADOW_ASPECT_RATIO = 1290 / 600;
// The image is opaque below this fraction of its height.
const HORIZON_RATIO = 0.3;

/** Fills its parent with the sky, and shows the top `meadowHeight` points of the meadow at the bottom. */
export const Landscape = memo(function LandscapeView({
  skyPhase,
  meadowHeight,
}) {
  const { Gradient } = useServices();
  const { windowWidth } = useAppTheme();
  const imageHeight = Math.max(meadowHeight, windowWidth / MEADOW_ASPECT_RATIO);
  const horizonHeight = meadowHeight - imageHeight * HORIZON_RATIO;
  return (
    <View testID={`sky-${skyPhase}`} aria-hidden style={styles.landscape}>
      <Gradient
        colors={SKY_COLORS[skyPhase].gradient}
        style={[StyleSheet.absoluteFill, { bottom: horizonHeight }]}
      />
      <View style={[StyleSheet.absoluteFill, { bottom: horizonHeight }]}>
        {skyPhase === 'night' ? (
          <NightSky />
        ) : (
          <DaySky isSunrise={skyPhase === 'sunrise'} />
        )}
      </View>
      <Image
        source={MEADOW_IMAGES[skyPhase]}
        fadeDuration={0}
        style={[
          styles.meadow,
          { height: imageHeight, bottom: meadowHeight - imageHeight },
        ]}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  landscape: { position: 'absolute', inset: 0, overflow: 'hidden' },
  meadow: { position: 'absolute', width: '100%' },
});
