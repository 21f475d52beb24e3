import { isZoneLowered } from '../../domain/checkIns';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBackButton } from '../../hooks/useBackButton';
import { useToday } from '../../hooks/useNow';
import { formatAnswers } from '../../utils/formatCheckIn';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ChoiceGroup } from '../forms/ChoiceGroup';
import { DateField } from '../forms/DateField';
import { FormField } from '../forms/FormField';
import { FormScreen } from '../forms/FormScreen';
import { TextField } from '../forms/TextField';
import { AnswerList } from './AnswerList';

const HEADING = 'Does this look right?';
const CORRECTION_OPTIONS = [
  {
    value: false,
    label: 'Things changed',
    description: 'Keep the earlier zone on record',
  },
  {
    value: true,
    label: 'It was a mistake',
    description: 'Keep only these answers',
  },
];

/** The check-in's last step. Other props go to FormScreen. */
export function ReviewStep({
  answers,
  localDate,
  earlierZone,
  isReplacing,
  onDateChange,
  onAnswerChange,
  onBack,
  ...formScreenProps
}) {
  const today = useToday();
  useBackButton(onBack);
  useAnnouncement(HEADING);
  return (
    <FormScreen
      title="Daily Check-in"
      listenText={`${HEADING} ${formatAnswers(answers)}`}
      {...formScreenProps}
    >
      <AppText variant="heading" isHeading>
        {HEADING}
      </AppText>
      <AnswerList answers={answers} onChange={onAnswerChange} />
      {isZoneLowered(answers, earlierZone) && (
        <FormField
          name="isCorrection"
          component={ChoiceGroup}
          label={`Your earlier check-in was in the ${earlierZone} zone. What happened?`}
          options={CORRECTION_OPTIONS}
        />
      )}
      <FormField
        name="note"
        component={TextField}
        label="Note (optional)"
        multiline
      />
      <DateField
        label="Date"
        hint={isReplacing && 'This replaces the check-in saved for that day.'}
        value={localDate}
        maxDate={today}
        onChange={onDateChange}
      />
      {onBack && (
        <Button
          label="Back"
          icon="arrow-left"
          variant="tonal"
          onPress={onBack}
        />
      )}
    </FormScreen>
  );
}
