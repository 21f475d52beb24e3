import { html } from '../html';
import { renderPrintDocument } from '../printDocument';
import {
  formatQuestion,
  formatRegimen,
  formatSummaryRange,
} from './formatOverview';
import { SUMMARY_STYLES } from './printStyles';
import { renderDetails } from './renderDetails';
import { renderOverview } from './renderOverview';

// Questions, notes and medications share the lines that the fixed sections leave on page 1.
const SHARED_LINE_COUNT = 15;
const MIN_QUESTION_LINE_COUNT = 3;
const QUESTION_LINE_LENGTH = 115;
const MEDICATION_LINE_LENGTH = 85;

function estimateLineCount(paragraphs, lineLength) {
  return paragraphs.reduce(
    (sum, text) => sum + Math.max(1, Math.ceil(text.length / lineLength)),
    0,
  );
}

/** Returns how many questions fit on page 1, and whether the notes fit after all of them. */
function planFirstPage(summary) {
  const medicationTexts = summary.medicationRows.map(
    row => `${row.medication.name} ${formatRegimen(row, summary)}`,
  );
  const freeLineCount = Math.max(
    MIN_QUESTION_LINE_COUNT,
    SHARED_LINE_COUNT -
      estimateLineCount(medicationTexts, MEDICATION_LINE_LENGTH),
  );
  const canFit = paragraphs =>
    estimateLineCount(paragraphs, QUESTION_LINE_LENGTH) <= freeLineCount;
  const questionTexts = summary.questions.map(formatQuestion);
  return {
    questionCount: questionTexts.filter((_, index) =>
      canFit(questionTexts.slice(0, index + 1)),
    ).length,
    hasNotes:
      Boolean(summary.notes) &&
      canFit([...questionTexts, ...summary.notes.split('\n')]),
  };
}

/** Returns the source of the PDF for a result of loadSummary. */
export function renderSummaryHtml(summary) {
  const firstPage = planFirstPage(summary);
  return renderPrintDocument({
    title: `COPD summary, ${formatSummaryRange(summary)}`,
    styles: SUMMARY_STYLES,
    body: html`${[renderOverview(summary, firstPage), renderDetails(summary, firstPage)]}`,
  });
}
