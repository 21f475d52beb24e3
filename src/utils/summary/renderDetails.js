/** The pages after page 1 of the summary. */
import dayjs from 'dayjs';
import { formatTime } from '../formatTime';
import { html } from '../html';
import {
  listDayEntries,
  listExacerbationLines,
  listLoggedDays,
} from './formatDailyLog';
import { formatQuestion, formatSummaryRange } from './formatOverview';

function renderLaterQuestions({ questions }, shownCount) {
  return (
    questions.length > shownCount &&
    html`<h2>More questions</h2>
      <ol start="${shownCount + 1}">
        ${questions.slice(shownCount).map(question => html`<li>${formatQuestion(question)}</li>`)}
      </ol>`
  );
}

function renderParagraphs(title, paragraphs) {
  return (
    paragraphs.length > 0 &&
    html`<h2>${title}</h2>
      ${paragraphs.map(text => html`<p class="text">${text}</p>`)}`
  );
}

function renderEntry({ label, localTime, text }, is24HourClock) {
  return html`<div class="entry">
    <div class="label">
      <b>${label}</b>${localTime && formatTime(localTime, is24HourClock)}
    </div>
    <div class="text">${text}</div>
  </div>`;
}

// The table head repeats on each page, so a loose sheet still names the patient.
function renderDailyLog(summary) {
  const days = listLoggedDays(summary, listDayEntries);
  const caption = [
    'Day by day',
    summary.displayName,
    formatSummaryRange(summary),
    'Patient-entered',
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    days.length > 0 &&
    html`<table class="log">
      <thead>
        <tr>
          <th colspan="2">${caption}</th>
        </tr>
      </thead>
      ${days.map(
        ({ localDate, entries }) =>
          html`<tr>
            <th class="date">${dayjs(localDate).format('ddd, MMM D')}</th>
            <td>
              ${entries.map(entry => renderEntry(entry, summary.is24HourClock))}
            </td>
          </tr>`,
      )}
    </table>`
  );
}

/** Renders nothing when page 1 holds everything. `firstPage` says what it holds. */
export function renderDetails(summary, firstPage) {
  const sections = [
    renderLaterQuestions(summary, firstPage.questionCount),
    renderParagraphs(
      'Notes for this visit',
      summary.notes && !firstPage.hasNotes ? [summary.notes] : [],
    ),
    renderParagraphs('Flare-ups in 12 months', listExacerbationLines(summary)),
    renderDailyLog(summary),
  ].filter(Boolean);
  return (
    sections.length > 0 && html`<section class="details">${sections}</section>`
  );
}
