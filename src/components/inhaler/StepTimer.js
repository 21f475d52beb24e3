import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/layout';
import { TIMER_FINISH_MESSAGES } from '../../content/inhalers/coach';
import { useAppTheme } from '../../context/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useCountdown } from '../../hooks/useCountdown';
import { useHaptics } from '../../hooks/useHaptics';
import { useNarration } from '../../hooks/useNarration';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { CountdownRing } from './CountdownRing';

/** A step's optional timer. It starts only on request and never changes the step. */
export function StepTimer({ kind, durationSeconds, isNarrated }) {
  const { isLargeText } = useAppTheme();
  const triggerHaptic = useHaptics();
  const { status, remainingSeconds, startCountdown, stopCountdown } =
    useCountdown(durationSeconds, () => triggerHaptic('success'));
  const finishMessage =
    status === 'finished' ? TIMER_FINISH_MESSAGES[kind] : null;
  useAnnouncement(isNarrated ? null : finishMessage);
  useNarration(isNarrated ? finishMessage : null);

  function handleStart() {
    triggerHaptic('selection');
    startCountdown();
  }

  const fillStyle = isLargeText ? styles.stretched : styles.flexible;
  const buttonProps =
    status === 'running'
      ? { label: 'Stop timer', icon: 'stop', onPress: stopCountdown }
      : { label: 'Start timer', icon: 'timer-outline', onPress: handleStart };
  return (
    <View style={[styles.timer, !isLargeText && styles.row]}>
      <CountdownRing
        remainingSeconds={remainingSeconds}
        durationSeconds={durationSeconds}
      />
      {finishMessage ? (
        <>
          <AppText variant="subheading" style={fillStyle}>
            {finishMessage}
          </AppText>
          <IconButton
            icon="restart"
            label="Start timer again"
            onPress={handleStart}
          />
        </>
      ) : (
        <Button {...buttonProps} variant="outlined" style={fillStyle} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  timer: { alignItems: 'center', gap: SPACING.md },
  row: { flexDirection: 'row' },
  flexible: { flex: 1 },
  stretched: { alignSelf: 'stretch' },
});
