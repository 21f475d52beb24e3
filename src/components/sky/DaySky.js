import { useId } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import { useAppTheme } from '../../context/ThemeContext';
import { useLoopProgress } from '../../hooks/useLoopProgress';

const CLOUD_ASPECT_RATIO = 600 / 280;
const CLOUDS = [
  {
    source: require('../../assets/images/cloud-1.webp'),
    width: 84,
    top: '1%',
    opacity: 0.7,
    durationMs: 115000,
    initialProgress: 0.66,
  },
  {
    source: require('../../assets/images/cloud-2.webp'),
    width: 124,
    top: '44%',
    opacity: 0.95,
    durationMs: 75000,
    initialProgress: 0.84,
  },
];

function Cloud({ source, width, top, opacity, durationMs, initialProgress }) {
  const { windowWidth } = useAppTheme();
  const progress = useLoopProgress({
    durationMs,
    initialProgress,
  });
  const driftStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: progress.get() * (windowWidth + width) - width }],
  }));
  return (
    <Animated.View style={[styles.cloud, { top, opacity }, driftStyle]}>
      <Image
        source={source}
        fadeDuration={0}
        style={{ width, height: width / CLOUD_ASPECT_RATIO }}
      />
    </Animated.View>
  );
}

function Sun() {
  const gradientId = useId();
  return (
    <Svg width={130} height={130} viewBox="0 0 130 130">
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0.3} stopColor="#FFE9A0" stopOpacity={0.9} />
          <Stop offset={1} stopColor="#FFE9A0" stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle cx={65} cy={65} r={65} fill={`url(#${gradientId})`} />
      <Circle cx={65} cy={65} r={25} fill="#FFF8DC" />
    </Svg>
  );
}

/** The sun, on the horizon at sunrise, and drifting clouds. */
export function DaySky({ isSunrise }) {
  return (
    <>
      <View style={isSunrise ? styles.risingSun : styles.highSun}>
        <Sun />
      </View>
      {CLOUDS.map(cloud => (
        <Cloud key={cloud.top} {...cloud} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  cloud: { position: 'absolute', left: 0 },
  risingSun: { position: 'absolute', alignSelf: 'center', bottom: -52 },
  highSun: { position: 'absolute', right: '16%', bottom: -14 },
});
