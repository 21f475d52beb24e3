import { ZONE_LABELS } from '../content/checkIn';
import {
  BLANK_FIELD_TEXT,
  EMERGENCY_FACT_LABELS,
  EMERGENCY_GUIDE,
  EMERGENCY_STATEMENT,
} from '../content/emergency';
import { splitPlanLines } from '../domain/actionPlan';
import { ZONES } from '../domain/checkIns';
import { US_EMERGENCY_NUMBER } from '../domain/phoneNumbers';
import { selectSheetFontSize } from './emergencySheetFontSize';
import { formatSheetDates } from './formatEmergencySheet';
import { html } from './html';
import { renderPrintDocument } from './printDocument';

// The shapes of ZoneMark, which tell the zones apart in black and white.
const ZONE_PATHS = {
  green: 'M10 1a9 9 0 1 0 0 18a9 9 0 1 0 0-18z',
  yellow: 'M10 2l9 16H1z',
  red: 'M6 1h8l5 5v8l-5 5H6l-5-5V6z',
};

// prettier-ignore
const STYLES = html`<style>
  h1 { font-size: 26pt; padding: 4pt 10pt; border: 3pt solid; text-align: center; }
  h2 { font-size: 1.1em; margin: .7em 0 .3em; border-bottom: 1.5pt solid; }
  ul { padding-left: 1.1em; }
  svg { width: 1.2em; height: 1.2em; display: block; }
  path { fill: none; stroke: #000; stroke-width: 2; stroke-linejoin: round; }
  tr:last-child path { fill: #000; }
  .signs { padding: .4em 10pt; border: 3pt solid; border-top: 0; }
  .pair { display: flex; gap: 14pt; }
  .pair > div { flex: 1; }
  .fact { white-space: pre-line; font-weight: bold; }
  .medications { columns: 2; column-gap: 14pt; padding: 0; list-style: none; }
  .medications li { padding-bottom: .2em; }
  table { table-layout: fixed; }
  th, td { padding: .2em .4em; border-bottom: .5pt solid; }
  th:first-child { width: 4.2em; padding-left: 0; }
  footer { margin-top: 8pt; font-size: 9pt; }
</style>`;

const BLANK = html`<p><i>${BLANK_FIELD_TEXT}</i></p>`;

// prettier-ignore
function renderFact(sheet, factName) {
  const text = sheet[factName];
  return html`<h2>${EMERGENCY_FACT_LABELS[factName]}</h2>
    ${text ? html`<p class="fact">${text}</p>` : BLANK}`;
}

function renderContact({ name, phone }) {
  return html`<p>${name}: <b>${phone}</b></p>`;
}

function renderMedication({ name, directions }) {
  return html`<li><b>${name}</b>: ${directions}</li>`;
}

// prettier-ignore
function renderPlanText(text) {
  return text
    ? html`<ul>${splitPlanLines(text).map(line => html`<li>${line}</li>`)}</ul>`
    : BLANK;
}

// prettier-ignore
function renderZoneRow(plan, zone) {
  return html`<tr>
    <th><svg viewBox="0 0 20 20"><path d="${ZONE_PATHS[zone]}" /></svg>${ZONE_LABELS[zone]}</th>
    <td>${renderPlanText(plan?.zones[zone].signs)}</td>
    <td>${renderPlanText(plan?.zones[zone].steps)}</td>
  </tr>`;
}

/** Returns the printable page for a `sheet` from getEmergencySheet. */
export function renderEmergencySheet(sheet) {
  const { contacts, medications, plan } = sheet;
  const numberText =
    plan?.emergencyNumber ??
    `your local emergency number (${US_EMERGENCY_NUMBER} in the US)`;
  // prettier-ignore
  const body = html`<main style="font-size: ${selectSheetFontSize(sheet)}pt">
    <h1>${EMERGENCY_STATEMENT}</h1>
    <p class="signs"><b>Call ${numberText} for any of these signs.</b> ${EMERGENCY_GUIDE.signs.join('. ')}.</p>
    <div class="pair">
      <div>${renderFact(sheet, 'name')}${renderFact(sheet, 'allergies')}</div>
      <div><h2>Contacts</h2>${contacts.length > 0 ? contacts.map(renderContact) : BLANK}</div>
    </div>
    ${renderFact(sheet, 'oxygenPrescription')}
    <h2>Current medications</h2>
    ${medications.length > 0 ? html`<ul class="medications">${medications.map(renderMedication)}</ul>` : BLANK}
    <h2>Action plan</h2>
    <table>
      <tr><th></th><th>My signs</th><th>My steps</th></tr>
      ${ZONES.map(zone => renderZoneRow(plan, zone))}
    </table>
    <footer>${formatSheetDates(sheet)}<br />Entered in Meadowlark by the patient or a caregiver. Not medical advice.</footer>
  </main>`;
  return renderPrintDocument({
    title: 'COPD emergency sheet',
    styles: STYLES,
    body,
  });
}
