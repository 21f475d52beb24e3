import {
  EMERGENCY_FACT_LABELS,
  EMERGENCY_STATEMENT,
} from '../content/emergency';
import { formatFullDate } from './formatDate';

export function formatSheetDates({ localDate, updatedDate }) {
  const medicationsText = `Medications as of ${formatFullDate(localDate)}.`;
  return updatedDate
    ? `Updated ${formatFullDate(updatedDate)}. ${medicationsText}`
    : medicationsText;
}

/** What the Listen button says for a person who cannot speak. Blank fields are left out. */
export function formatSheetSpeech(sheet) {
  const facts = Object.entries(EMERGENCY_FACT_LABELS)
    .filter(([factName]) => sheet[factName])
    .map(([factName, label]) => `${label}: ${sheet[factName]}`);
  const medications = sheet.medications.map(
    ({ name, directions }) => `I take ${name}. ${directions}.`,
  );
  return [EMERGENCY_STATEMENT, ...facts, ...medications].join('\n');
}
