import { useEffect, useRef, useState } from 'react';
import { CHECK_IN_QUESTIONS } from '../content/checkIn';

const AUTO_ADVANCE_DELAY_MS = 400;
const REVIEW_STEP = { index: CHECK_IN_QUESTIONS.length };

/**
 * Moves through the check-in's questions to the review. An answer is stored in `form` at once and
 * advances after a delay, during which other taps are ignored.
 */
export function useCheckInSteps(form, { startsAtReview }) {
  const [{ index, returnsToReview }, setStep] = useState(
    startsAtReview ? REVIEW_STEP : { index: 0 },
  );
  const advanceTimer = useRef(null);
  useEffect(() => () => clearTimeout(advanceTimer.current), []);

  function getAdjacentStep(offset) {
    return returnsToReview ? REVIEW_STEP : { index: index + offset };
  }

  function answerQuestion(value) {
    if (advanceTimer.current !== null) {
      return;
    }
    form.setValue(CHECK_IN_QUESTIONS[index].name, value, { shouldDirty: true });
    advanceTimer.current = setTimeout(() => {
      advanceTimer.current = null;
      setStep(getAdjacentStep(1));
    }, AUTO_ADVANCE_DELAY_MS);
  }

  function openPreviousStep() {
    if (advanceTimer.current === null) {
      setStep(getAdjacentStep(-1));
    }
  }

  return {
    stepIndex: index,
    isReview: index === REVIEW_STEP.index,
    hasPreviousStep: index > 0 || Boolean(returnsToReview),
    answerQuestion,
    openPreviousStep,
    reopenQuestion: questionIndex =>
      setStep({ index: questionIndex, returnsToReview: true }),
  };
}
