import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { COACH_ENDING } from '../../content/inhalers/coach';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBackButton } from '../../hooks/useBackButton';
import { useHaptics } from '../../hooks/useHaptics';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useNarration } from '../../hooks/useNarration';
import { useRepeatTapGuard } from '../../hooks/useRepeatTapGuard';
import { formatSpokenLines } from '../../utils/formatText';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { IconButton } from '../common/IconButton';
import { Screen } from '../common/Screen';
import { CoachEnding } from './CoachEnding';
import { CoachStep } from './CoachStep';
import { StepTimer } from './StepTimer';

/** Shows the steps of `device` one at a time, then the ending. `isNarrated` speaks each page. */
export function StepPlayer({ device, isNarrated, onMute }) {
  const navigation = useNavigation();
  const triggerHaptic = useHaptics();
  const [stepIndex, setStepIndex] = useState(0);
  const acceptTap = useRepeatTapGuard();
  const isEnding = stepIndex === device.steps.length;
  const { title, text, timer, repeatFromStepId } = isEnding
    ? COACH_ENDING
    : device.steps[stepIndex];
  const spokenText = formatSpokenLines([title, text]);
  useBackButton(stepIndex > 0 ? () => goToStep(stepIndex - 1) : null);
  useKeepAwake(!isEnding);
  useNarration(isNarrated ? spokenText : null);
  useAnnouncement(isNarrated ? null : spokenText);

  /** Leaves the screen when `nextIndex` is before the first step or after the ending. */
  function goToStep(nextIndex) {
    if (!acceptTap()) {
      return;
    }
    triggerHaptic('selection');
    if (nextIndex < 0 || nextIndex > device.steps.length) {
      navigation.goBack();
    } else {
      setStepIndex(nextIndex);
    }
  }

  function handleRepeat() {
    goToStep(device.steps.findIndex(step => step.id === repeatFromStepId));
  }

  return (
    <Screen
      title={device.title}
      exitKind="close"
      scrollKey={stepIndex}
      listenText={spokenText}
      action={
        isNarrated ? (
          <IconButton
            icon="volume-off"
            label="Turn voice off"
            onPress={onMute}
          />
        ) : null
      }
      footer={
        <ButtonRow weights={[1, 3]}>
          <Button
            label="Back"
            variant="tonal"
            onPress={() => goToStep(stepIndex - 1)}
          />
          <Button
            label={isEnding ? 'Done' : 'Next'}
            trailingIcon={isEnding ? 'check' : 'arrow-right'}
            onPress={() => goToStep(stepIndex + 1)}
          />
        </ButtonRow>
      }
    >
      {isEnding ? (
        <CoachEnding device={device} />
      ) : (
        <CoachStep device={device} stepIndex={stepIndex} />
      )}
      {/* In the footer, these would cover the step's text on a small phone. */}
      {timer && <StepTimer {...timer} isNarrated={isNarrated} />}
      {repeatFromStepId && (
        <Button
          label="Repeat the steps"
          icon="repeat"
          variant="outlined"
          onPress={handleRepeat}
        />
      )}
    </Screen>
  );
}
