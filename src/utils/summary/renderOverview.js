/** Page 1 of the summary. The medication table is the last section, since a long one continues on page 2. */
import {
  NONE_RECORDED,
  OXYGEN_USE_LABELS,
  SUMMARY_DEFINITIONS,
} from '../../content/summary';
import { getLocalTime } from '../../domain/dates';
import { formatShortDate } from '../formatDate';
import { formatCount, formatList } from '../formatText';
import { formatTime } from '../formatTime';
import { html } from '../html';
import { listSummaryFacts } from './formatFacts';
import {
  formatCoverage,
  formatPulse,
  formatQuestion,
  formatRecipient,
  formatRegimen,
  formatSummaryRange,
  formatSymptomDays,
  formatUsage,
  SPO2_COLUMNS,
} from './formatOverview';
import { renderFigure } from './renderFigure';

const FOOTER_TEXT = [...SUMMARY_DEFINITIONS, 'Not medical advice.'].join(' ');

function renderHeader(summary) {
  const { displayName, appointment, range, createdAt, is24HourClock } = summary;
  const createdText = `${formatShortDate(range.endDate)}, ${formatTime(getLocalTime(createdAt), is24HourClock)}`;
  return html`<header>
    <div>
      <h1>${displayName ?? 'Name: ____________________'}</h1>
      <p><b>COPD summary, ${formatSummaryRange(summary)}</b></p>
      ${appointment && html`<p>${formatRecipient(summary)}</p>`}
    </div>
    <div class="origin">
      <p><b>Patient-entered, not verified</b></p>
      <p>${formatCoverage(summary)}</p>
      <p>Made in Meadowlark, ${createdText}</p>
    </div>
  </header>`;
}

function renderQuestions({ questions, notes }, { questionCount, hasNotes }) {
  const laterCount = questions.length - questionCount;
  const laterText = formatList(
    [
      laterCount > 0 && formatCount(laterCount, 'more question'),
      notes && !hasNotes && 'notes for this visit',
    ].filter(Boolean),
  );
  const items = questions
    .slice(0, questionCount)
    .map(question => html`<li>${formatQuestion(question)}</li>`);
  return [
    html`<h2>
      Questions
      ${laterText && html`<small>After this page: ${laterText}</small>`}
    </h2>`,
    questions.length > 0
      ? html`<ol>
          ${items}
        </ol>`
      : html`<p>${NONE_RECORDED}</p>`,
    hasNotes && html`<p class="text"><b>Notes:</b> ${notes}</p>`,
  ];
}

function renderFact({ label, value, unit, detail }) {
  return html`<div>
    <h3>${label}</h3>
    <p class="value">
      ${value ? html`<b>${value}</b> ${unit}` : NONE_RECORDED}
    </p>
    <p class="detail">${detail}</p>
  </div>`;
}

function renderSpo2Row(label, statistics) {
  return html`<tr>
    <th>${label}</th>
    ${
      statistics
        ? SPO2_COLUMNS.map(
            ({ formatValue }) => html`<td>${formatValue(statistics)}</td>`,
          )
        : html`<td colspan="${SPO2_COLUMNS.length}">${NONE_RECORDED}</td>`
    }
  </tr>`;
}

function renderReadings(summary) {
  return html`<table class="readings">
    <thead>
      <tr>
        <th>SpO<sub>2</sub></th>
        ${SPO2_COLUMNS.map(({ label }) => html`<th>${label}</th>`)}
      </tr>
    </thead>
    ${Object.entries(OXYGEN_USE_LABELS).map(([oxygenUse, label]) => renderSpo2Row(label, summary.spo2[oxygenUse]))}
    <tr>
      <th>Pulse</th>
      <td colspan="${SPO2_COLUMNS.length}">${formatPulse(summary)}</td>
    </tr>
    <tr>
      <th>Symptoms</th>
      <td colspan="${SPO2_COLUMNS.length}">${formatSymptomDays(summary)}</td>
    </tr>
  </table>`;
}

function renderMedicationRow(row, summary) {
  const { medication, doseCounts } = row;
  const usageText = formatUsage(row);
  return html`<tr>
    <td><b>${medication.name}</b> ${formatRegimen(row, summary)}</td>
    ${
      doseCounts
        ? html`<td class="count">
              ${`${doseCounts.takenCount} of ${doseCounts.totalCount}`}
              ${usageText && html`<br />and ${usageText}`}
            </td>
            <td class="count">${doseCounts.skippedCount}</td>
            <td class="count">${doseCounts.missedCount}</td>`
        : html`<td class="count">${usageText}</td>
            <td colspan="2"></td>`
    }
  </tr>`;
}

function renderMedications(summary) {
  const rows = summary.medicationRows.map(row =>
    renderMedicationRow(row, summary),
  );
  return html`<table>
    <thead>
      <tr>
        <th>Medications</th>
        ${['Taken', 'Skipped', 'Missed'].map(label => html`<th class="count">${label}</th>`)}
      </tr>
    </thead>
    ${
      rows.length > 0
        ? rows
        : html`<tr>
            <td colspan="4">${NONE_RECORDED}</td>
          </tr>`
    }
  </table>`;
}

export function renderOverview(summary, firstPage) {
  return html`<section class="overview">
    ${renderHeader(summary)} ${renderQuestions(summary, firstPage)}
    <div class="facts">${listSummaryFacts(summary).map(renderFact)}</div>
    ${renderFigure(summary)} ${renderReadings(summary)}
    ${renderMedications(summary)}
    <footer class="detail">${FOOTER_TEXT}</footer>
  </section>`;
}
