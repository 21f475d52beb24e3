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

// Questions and medications share the lines that the fixed sections leave on page 1.
const SHARED_LINE_COUNT = 15;
const MIN_QUESTION_LINE_COUNT = 3;
const QUESTION_LINE_LENGTH = 115;
const MEDICATION_LINE_LENGTH = 85;

function estimateLineCount(text, lineLength) {
  return Math.ceil(text.length / lineLength);
}

function countFirstPageQuestions(summary) {
  const medicationLineCount = summary.medicationRows.reduce(
    (sum, row) =>
      sum +
      estimateLineCount(
        row.medication.name + formatRegimen(row, summary),
        MEDICATION_LINE_LENGTH,
      ),
    0,
  );
  let freeLineCount = Math.max(
    MIN_QUESTION_LINE_COUNT,
    SHARED_LINE_COUNT - medicationLineCount,
  );
  for (const [index, question] of summary.questions.entries()) {
    freeLineCount -= estimateLineCount(
      formatQuestion(question),
      QUESTION_LINE_LENGTH,
    );
    if (freeLineCount < 0) {
      return index;
    }
  }
  return summary.questions.length;
}

/** Returns the source of the PDF for a result of loadSummary. */
export function renderSummaryHtml(summary) {
  const questionCount = countFirstPageQuestions(summary);
  return renderPrintDocument({
    title: `COPD summary, ${formatSummaryRange(summary)}`,
    styles: SUMMARY_STYLES,
    body: html`${renderOverview(summary, questionCount)}${renderDetails(summary, questionCount)}`,
  });
}
