import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { ThemeScope, useAppTheme } from '../../context/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useRepeatTapGuard } from '../../hooks/useRepeatTapGuard';
import { Button } from '../common/Button';
import { GetHelpButton } from '../common/GetHelpButton';
import { Grid } from '../common/Grid';

// "Resume" fits half of the row while the text scale is at most windowWidth / this value.
const WINDOW_WIDTH_PER_TEXT_SCALE = 215;

function PauseAndStopButtons({ session }) {
  const acceptTap = useRepeatTapGuard();
  const isPaused = session.status === 'paused';
  const togglePause = isPaused ? session.resumeSession : session.pauseSession;
  useAnnouncement(isPaused ? 'Paused' : null);
  return (
    <Grid largeTextColumnCount={2}>
      <Button
        label={isPaused ? 'Resume' : 'Pause'}
        icon={isPaused ? 'play' : 'pause'}
        onPress={() => acceptTap() && togglePause()}
        style={styles.fillRowHeight}
      />
      <Button
        label="Stop"
        icon="stop"
        variant="outlined"
        onPress={session.stopSession}
      />
    </Grid>
  );
}

function AgainAndDoneButtons({ onRestart }) {
  const navigation = useNavigation();
  return (
    <Grid largeTextColumnCount={2}>
      <Button
        label="Again"
        icon="replay"
        variant="outlined"
        onPress={onRestart}
      />
      <Button
        label="Done"
        icon="check"
        onPress={() => navigation.goBack()}
        style={styles.fillRowHeight}
      />
    </Grid>
  );
}

/** Get Help keeps its position in every state, in the light scheme so that it stands out. */
export function PlayerControls({ session, isRescue, onRestart }) {
  const { isLargeText, windowWidth } = useAppTheme();
  return (
    <ThemeScope maxTextScale={windowWidth / WINDOW_WIDTH_PER_TEXT_SCALE}>
      {session.status === 'ended' ? (
        <AgainAndDoneButtons onRestart={onRestart} />
      ) : (
        <PauseAndStopButtons session={session} />
      )}
      <ThemeScope colorScheme="light">
        <GetHelpButton
          label={isRescue && !isLargeText ? 'Not easing? Get help' : 'Get help'}
        />
      </ThemeScope>
    </ThemeScope>
  );
}

const styles = StyleSheet.create({ fillRowHeight: { flexGrow: 1 } });
