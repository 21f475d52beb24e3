import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { CHECK_IN_QUESTIONS } from '../../content/checkIn';
import {
  createCheckInFormSchema,
  getCheckInFormValues,
  getPeakZone,
} from '../../domain/checkIns';
import { useCheckInSteps } from '../../hooks/useCheckInSteps';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import {
  useGetCheckInQuery,
  useSaveCheckInMutation,
} from '../../store/checkInApi';
import { DiscardGuard } from '../forms/DiscardGuard';
import { QuestionStep } from './QuestionStep';
import { ReviewStep } from './ReviewStep';

const ANSWER_NAMES = CHECK_IN_QUESTIONS.map(question => question.name);

function useAnswers({ control }) {
  const values = useWatch({ control, name: ANSWER_NAMES });
  return Object.fromEntries(
    ANSWER_NAMES.map((name, index) => [name, values[index]]),
  );
}

/**
 * The four questions and the review. `storedCheckIn` is the check-in of `initialDate`, or null.
 * With `isEditing` the form starts at the review with its answers.
 */
export function CheckInForm({
  initialDate,
  storedCheckIn,
  isEditing,
  onSaved,
}) {
  const [saveCheckIn, { isSuccess: isSaved }] = useSaveCheckInMutation();
  const [localDate, setLocalDate] = useState(initialDate);
  const { currentData: replacedCheckIn } = useGetCheckInQuery(localDate);
  const editedCheckIn = isEditing ? storedCheckIn : null;
  const originalDate = editedCheckIn?.localDate;
  const earlierZone = getPeakZone([
    replacedCheckIn?.peakZone,
    editedCheckIn?.peakZone,
  ]);
  const form = useValidatedForm(
    createCheckInFormSchema(earlierZone),
    getCheckInFormValues(storedCheckIn, isEditing),
  );
  const { isDirty } = form.formState;
  const answers = useAnswers(form);
  const steps = useCheckInSteps(form, { startsAtReview: isEditing });

  if (steps.isReview) {
    return (
      <ReviewStep
        form={form}
        answers={answers}
        localDate={localDate}
        earlierZone={earlierZone}
        isReplacing={
          !isSaved && Boolean(replacedCheckIn) && localDate !== originalDate
        }
        onDateChange={setLocalDate}
        onAnswerChange={steps.reopenQuestion}
        onBack={isEditing ? null : steps.openPreviousStep}
        onSave={values =>
          saveCheckIn({ ...values, localDate, originalDate }).unwrap()
        }
        onSaved={onSaved}
      />
    );
  }
  return (
    <>
      <QuestionStep
        stepIndex={steps.stepIndex}
        localDate={localDate}
        value={answers[ANSWER_NAMES[steps.stepIndex]]}
        onAnswer={steps.answerQuestion}
        onBack={steps.hasPreviousStep ? steps.openPreviousStep : null}
      />
      <DiscardGuard hasUnsavedChanges={isDirty} />
    </>
  );
}
