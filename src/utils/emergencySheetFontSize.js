/**
 * The printed document runs no script, so its height is estimated from character counts. The
 * estimate follows the layout in emergencySheetHtml.js, and all lengths are in points.
 */
import { EMERGENCY_GUIDE } from '../content/emergency';
import { ZONES } from '../domain/checkIns';

const FONT_SIZES = [14, 13, 12, 11, 10.5, 10, 9.5, 9, 8.5, 8];
const PAGE_WIDTH = 540;
const COLUMN_WIDTH = 263;
// The printable height less the title and the footer, whose sizes are fixed.
const AVAILABLE_HEIGHT = 635;
const CHARACTER_WIDTH_EM = 0.53;
const LINE_HEIGHT_EM = 1.3;
// The zone name's column, and the padding and bullets of both text cells.
const PLAN_ROW_INSET_EM = 8;
// The call instruction, section headings, the plan's header row and padding.
const FIXED_LINE_COUNT = 12;
const HEADING_LINE_COUNT = 2;
const ZONE_NAME_LINE_COUNT = 3;
const MEDICATION_GAP_LINE_COUNT = 0.16;

function sumValues(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

function estimateHeight(sheet, fontSize) {
  const countLines = (text, width) =>
    sumValues(
      (text ?? '')
        .split('\n')
        .map(line => (line.length * CHARACTER_WIDTH_EM * fontSize) / width)
        .map(lineCount => Math.max(1, Math.ceil(lineCount))),
    );
  const cellWidth = (PAGE_WIDTH - PLAN_ROW_INSET_EM * fontSize) / 2;

  const factLineCount =
    countLines(sheet.name, COLUMN_WIDTH) +
    HEADING_LINE_COUNT +
    countLines(sheet.allergies, COLUMN_WIDTH);
  const contactLineCounts = sheet.contacts.map(({ name, phone }) =>
    countLines(`${name}: ${phone}`, COLUMN_WIDTH),
  );
  const medicationLineCounts = sheet.medications.map(
    ({ name, directions }) =>
      countLines(`${name}: ${directions}`, COLUMN_WIDTH) +
      MEDICATION_GAP_LINE_COUNT,
  );
  const zoneLineCounts = ZONES.map(zone =>
    Math.max(
      ZONE_NAME_LINE_COUNT,
      countLines(sheet.plan?.zones[zone].signs, cellWidth),
      countLines(sheet.plan?.zones[zone].steps, cellWidth),
    ),
  );
  const lineCount =
    FIXED_LINE_COUNT +
    countLines(EMERGENCY_GUIDE.signs.join('. '), PAGE_WIDTH) +
    Math.max(factLineCount, sumValues(contactLineCounts)) +
    countLines(sheet.oxygenPrescription, PAGE_WIDTH) +
    Math.ceil(sumValues(medicationLineCounts) / 2) +
    sumValues(zoneLineCounts);
  return lineCount * LINE_HEIGHT_EM * fontSize;
}

/** Returns the largest font size at which `sheet` fits one page, or else the smallest legible one. */
export function selectSheetFontSize(sheet) {
  return (
    FONT_SIZES.find(size => estimateHeight(sheet, size) <= AVAILABLE_HEIGHT) ??
    FONT_SIZES.at(-1)
  );
}
