import { StyleSheet } from 'react-native';
import { ThemeScope, useAppTheme } from '../../context/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useRepeatTapGuard } from '../../hooks/useRepeatTapGuard';
import { Button } from '../common/Button';
import { Grid } from '../common/Grid';
import { PlayerHelpButton } from './PlayerHelpButton';

// "Resume" fits half of the row while the text scale is at most windowWidth / this value.
const WINDOW_WIDTH_PER_TEXT_SCALE = 215;

export function PlayerControls({ session, isRescue }) {
  const { isLargeText, windowWidth } = useAppTheme();
  const acceptTap = useRepeatTapGuard();
  const isPaused = session.status === 'paused';
  useAnnouncement(isPaused ? 'Paused' : null);

  function handlePauseToggle() {
    if (!acceptTap()) {
      return;
    }
    if (isPaused) {
      session.resumeSession();
    } else {
      session.pauseSession();
    }
  }

  return (
    <ThemeScope maxTextScale={windowWidth / WINDOW_WIDTH_PER_TEXT_SCALE}>
      <Grid largeTextColumnCount={2}>
        <Button
          label={isPaused ? 'Resume' : 'Pause'}
          icon={isPaused ? 'play' : 'pause'}
          onPress={handlePauseToggle}
          style={styles.fillRowHeight}
        />
        <Button
          label="Stop"
          icon="stop"
          variant="outlined"
          onPress={session.stopSession}
        />
      </Grid>
      <PlayerHelpButton
        label={isRescue && !isLargeText ? 'Not easing? Get help' : 'Get help'}
      />
    </ThemeScope>
  );
}

const styles = StyleSheet.create({ fillRowHeight: { flexGrow: 1 } });
