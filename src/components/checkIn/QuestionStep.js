import { StyleSheet, View } from 'react-native';
import { CHECK_IN_QUESTIONS } from '../../content/checkIn';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBackButton } from '../../hooks/useBackButton';
import { useToday } from '../../hooks/useNow';
import { formatDate } from '../../utils/formatDate';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { MascotMessage } from '../common/MascotMessage';
import { Screen } from '../common/Screen';
import { StepProgress } from '../common/StepProgress';
import { ChoiceGroup } from '../forms/ChoiceGroup';
import { BreathlessnessScale } from './BreathlessnessScale';
import { LevelBars } from './LevelBars';

/** The screen of one check-in question. Without `onBack` it has no Back button. */
export function QuestionStep({
  stepIndex,
  localDate,
  value,
  onAnswer,
  onBack,
}) {
  const today = useToday();
  const question = CHECK_IN_QUESTIONS[stepIndex];
  const { name, options, hint, pose } = question;
  const isToday = localDate === today;
  const prompt = isToday ? question.prompt : question.pastPrompt;
  const position = `Question ${stepIndex + 1} of ${CHECK_IN_QUESTIONS.length}`;
  const isKeypad = name === 'breathlessness';
  const optionsText = isKeypad
    ? '0 is none, 10 is the worst'
    : options.map(option => option.label).join(', ');
  useBackButton(onBack);
  useAnnouncement(`${position}. ${prompt}`);

  return (
    <Screen
      title="Daily Check-in"
      exitKind="close"
      listenText={`${prompt} ${optionsText}. ${hint}`}
      scrollKey={name}
      footer={
        onBack && (
          <Button
            label="Back"
            icon="arrow-left"
            variant="tonal"
            onPress={onBack}
          />
        )
      }
    >
      <StepProgress
        stepNumber={stepIndex + 1}
        stepCount={CHECK_IN_QUESTIONS.length}
      />
      <View>
        <AppText variant="secondary">
          {isToday
            ? position
            : `${position}, for ${formatDate(localDate, today)}`}
        </AppText>
        <AppText variant="heading" isHeading>
          {prompt}
        </AppText>
      </View>
      {isKeypad ? (
        <BreathlessnessScale
          label={prompt}
          options={options}
          value={value}
          onChange={onAnswer}
        />
      ) : (
        <ChoiceGroup
          label={prompt}
          isLabelHidden
          options={options.map((option, index) => ({
            ...option,
            leading: (
              <LevelBars
                level={index + 1}
                levelCount={options.length}
                isSelected={option.value === value}
              />
            ),
          }))}
          value={value}
          onChange={onAnswer}
        />
      )}
      <View style={styles.hint}>
        <MascotMessage pose={pose} message={hint} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ hint: { marginTop: 'auto' } });
