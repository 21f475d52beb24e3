import * as v from 'valibot';

export const PRODUCT_CODE_TYPES = ['ean-13', 'ean-8', 'upc-a', 'upc-e'];

const BARCODE_PATTERN = /^(\d{8}|\d{12,13})$/;
const TYPING_ERROR_MESSAGES = {
  invalidFormat: 'Type all 8, 12 or 13 digits under the bars.',
  invalidCheckDigit: 'Those digits do not match a barcode. Check each one.',
};

/** GS1 check: from the right, the digits weighted 1, 3, 1, ... sum to a multiple of 10. */
function hasValidCheckDigit(digits) {
  const weightedSum = [...digits]
    .reverse()
    .reduce(
      (sum, digit, index) => sum + Number(digit) * (index % 2 ? 3 : 1),
      0,
    );
  return weightedSum % 10 === 0;
}

/** Returns the UPC-A of 8 UPC-E digits. The seventh digit encodes where zeros were removed. */
function expandUpcE(digits) {
  const [modeDigit, checkDigit] = digits.slice(6);
  const mode = Number(modeDigit);
  if (mode <= 2) {
    return `${digits.slice(0, 3)}${mode}0000${digits.slice(3, 6)}${checkDigit}`;
  }
  if (mode <= 4) {
    return `${digits.slice(0, mode + 1)}00000${digits.slice(mode + 1, 6)}${checkDigit}`;
  }
  return `${digits.slice(0, 6)}0000${mode}${checkDigit}`;
}

function isUpcE(digits, codeType) {
  if (digits.length !== 8) {
    return false;
  }
  return codeType
    ? codeType === 'upc-e'
    : digits.startsWith('0') && hasValidCheckDigit(expandUpcE(digits));
}

/**
 * Returns `{ barcode }`, the 8 or 13 digits that identify a product in the cache and at the
 * provider, or `{ error }`: 'unsupportedType', 'invalidFormat' or 'invalidCheckDigit'.
 * @param codeType the type that the scanner reported; undefined for typed text
 */
export function parseBarcode(text, codeType) {
  if (codeType && !PRODUCT_CODE_TYPES.includes(codeType)) {
    return { error: 'unsupportedType' };
  }
  const digits = text.replace(/[\s-]/g, '');
  if (!BARCODE_PATTERN.test(digits)) {
    return { error: 'invalidFormat' };
  }
  const expandedDigits = isUpcE(digits, codeType) ? expandUpcE(digits) : digits;
  if (!hasValidCheckDigit(expandedDigits)) {
    return { error: 'invalidCheckDigit' };
  }
  const significantDigits = expandedDigits.replace(/^0+/, '');
  const paddedLength = significantDigits.length <= 8 ? 8 : 13;
  return { barcode: significantDigits.padStart(paddedLength, '0') };
}

export const barcodeFormSchema = v.object({
  barcode: v.pipe(
    v.string(),
    v.transform(text => parseBarcode(text)),
    v.check(
      ({ error }) => !error,
      ({ input }) => TYPING_ERROR_MESSAGES[input.error],
    ),
    v.transform(({ barcode }) => barcode),
  ),
});
