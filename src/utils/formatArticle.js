import { calculateReadingMinutes, listBodyLines } from '../domain/articles';
import { formatFullDate } from './formatDate';

export const KEY_POINTS_HEADING = 'Key points';
export const CONTACT_HEADING = 'When to contact your clinician';

const SENTENCE_END_PATTERN = /[.?!]"?$/;

/** "3 min read" */
export function formatReadingTime(article) {
  return `${calculateReadingMinutes(article)} min read`;
}

export function formatReviewNote(reviewedOn) {
  return reviewedOn
    ? `Reviewed by respiratory therapists on ${formatFullDate(reviewedOn)}`
    : 'Not yet reviewed by a respiratory therapist';
}

/** The whole article as plain text. Each line ends as a sentence, so speech pauses after a heading. */
export function formatArticleText(article) {
  return [
    article.title,
    formatReviewNote(article.reviewedOn),
    KEY_POINTS_HEADING,
    ...article.keyPoints,
    ...listBodyLines(article.body),
    CONTACT_HEADING,
    ...article.contactReasons,
  ]
    .map(line => (SENTENCE_END_PATTERN.test(line) ? line : `${line}.`))
    .join('\n');
}
