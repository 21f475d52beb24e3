import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useAppTheme } from '../../context/ThemeContext';
import { formatCount } from '../../utils/formatText';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

const RING = { cx: 28, cy: 28, r: 25, strokeWidth: 6 };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

/** The seconds left, inside a ring that fills as they pass. It grows with the text size. */
export function CountdownRing({ remainingSeconds, durationSeconds }) {
  const { colors, fonts } = useAppTheme();
  const size = fonts.subheading.lineHeight * 2;
  return (
    <View
      accessible
      role="timer"
      aria-label={`${formatCount(remainingSeconds, 'second')} left`}
    >
      <Svg width={size} height={size} viewBox="0 0 56 56" aria-hidden>
        <Circle {...RING} fill={colors.surface} stroke={colors.divider} />
        <Circle
          {...RING}
          fill="none"
          stroke={colors.primary}
          strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
          strokeDashoffset={
            (CIRCUMFERENCE * remainingSeconds) / durationSeconds
          }
          transform="rotate(-90 28 28)"
        />
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.center]}>
        {remainingSeconds > 0 ? (
          <AppText variant="subheading">{remainingSeconds}</AppText>
        ) : (
          <Icon name="check-bold" size={size / 2} color={colors.primary} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  center: { alignItems: 'center', justifyContent: 'center' },
});
