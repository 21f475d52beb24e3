import { pressButton, pressControl } from './renderApp';

/** Answers the four questions of an open check-in, in four taps. */
export async function answerQuestions(
  breathlessness,
  sputumLabel = 'No change',
) {
  await pressControl('radio', new RegExp(`^${breathlessness}, `));
  await pressControl('radio', sputumLabel);
  await pressControl('radio', 'Good');
  await pressControl('radio', 'Well');
}

export async function completeCheckIn(breathlessness, sputumLabel) {
  await answerQuestions(breathlessness, sputumLabel);
  await pressButton('Save');
}
