import { memo, useEffect, useState } from 'react';
import {
  Image,
  Pressable,
  StatusBar,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { SKY_COLORS } from '../../config/colors';
import { ThemeScope, useAppTheme } from '../../context/ThemeContext';
import { AppText } from '../common/AppText';
import { Mascot } from '../illustrations/mascot/Mascot';

const HOLD_DURATION_MS = 1200;
const EXIT_DURATION_MS = 300;

/** The painted meadow. It stays until the app `isLoaded` and 1.5 s have passed, or until a tap. */
export const Splash = memo(function SplashView({ isLoaded, onFinish }) {
  const { isReducedMotion } = useAppTheme();
  const { height } = useWindowDimensions();
  const [isHoldOver, setIsHoldOver] = useState(false);
  const isExiting = isHoldOver && isLoaded;
  const isFading = isExiting && !isReducedMotion;

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsHoldOver(true), HOLD_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  useEffect(() => {
    const timeoutId = isExiting
      ? setTimeout(onFinish, EXIT_DURATION_MS)
      : undefined;
    return () => clearTimeout(timeoutId);
  }, [isExiting, onFinish]);

  const exitStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isFading ? 0 : 1, { duration: EXIT_DURATION_MS }),
    transform: [
      {
        scale: withTiming(isFading ? 1.05 : 1, { duration: EXIT_DURATION_MS }),
      },
    ],
  }));

  return (
    <Animated.View testID="splash" style={[StyleSheet.absoluteFill, exitStyle]}>
      <StatusBar barStyle="dark-content" />
      <Pressable
        role="button"
        aria-label="Meadowlark. Your COPD companion. Continue"
        onPress={onFinish}
        style={styles.splash}
      >
        <Image
          source={require('../../assets/images/splash.webp')}
          fadeDuration={0}
          style={styles.meadow}
        />
        <ThemeScope colorScheme="light" maxTextScale={1}>
          <View style={styles.titles}>
            <AppText variant="display" align="center">
              Meadowlark
            </AppText>
            <AppText variant="lead" align="center">
              Your COPD companion
            </AppText>
          </View>
        </ThemeScope>
        <View style={styles.mascot}>
          <Mascot pose="wave" size={height * 0.26} />
        </View>
      </Pressable>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  splash: {
    flex: 1,
    alignItems: 'center',
    backgroundColor: SKY_COLORS.day.gradient[0],
  },
  meadow: { position: 'absolute', width: '100%', height: '100%' },
  titles: { position: 'absolute', top: '27%' },
  mascot: { position: 'absolute', bottom: '13%' },
});
