import { formatArticleText } from '../formatArticle';

test('formatArticleText returns each part as a sentence, in reading order', () => {
  const article = {
    title: 'What is COPD?',
    reviewedOn: null,
    keyPoints: ['Care can help.'],
    body: '\n## Your visit\n\n- **Ask,** "What now?"\n',
    contactReasons: ['You feel worse.'],
  };
  expect(formatArticleText(article).split('\n')).toEqual([
    'What is COPD?',
    'Not yet reviewed by a respiratory therapist.',
    'Key points.',
    'Care can help.',
    'Your visit.',
    'Ask, "What now?"',
    'When to contact your clinician.',
    'You feel worse.',
  ]);
});
