import { calculateReadingMinutes, listBodyLines } from '../domain/articles';
import { formatFullDate } from './formatDate';
import { formatSpokenLines } from './formatText';

export const KEY_POINTS_HEADING = 'Key points';
export const CONTACT_HEADING = 'When to contact your clinician';

/** "3 min read" */
export function formatReadingTime(article) {
  return `${calculateReadingMinutes(article)} min read`;
}

export function formatReviewNote(reviewedOn) {
  return reviewedOn
    ? `Reviewed by respiratory therapists on ${formatFullDate(reviewedOn)}`
    : 'Not yet reviewed by a respiratory therapist';
}

/** The whole article as plain text. */
export function formatArticleText(article) {
  return formatSpokenLines([
    article.title,
    formatReviewNote(article.reviewedOn),
    KEY_POINTS_HEADING,
    ...article.keyPoints,
    ...listBodyLines(article.body),
    CONTACT_HEADING,
    ...article.contactReasons,
  ]);
}
