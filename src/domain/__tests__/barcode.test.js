import fc from 'fast-check';
import { parseBarcode, PRODUCT_CODE_TYPES } from '../barcode';

const PROPERTY_OPTIONS = { seed: 5, numRuns: 500 };

describe('parseBarcode', () => {
  test.each([
    ['pads a UPC-A to 13 digits', '034000470693', 'upc-a', '0034000470693'],
    [
      'keeps a UPC-A that iOS reports as EAN-13',
      '0034000470693',
      'ean-13',
      '0034000470693',
    ],
    ['keeps an EAN-8', '20000011', 'ean-8', '20000011'],
    [
      'reduces a zero-padded EAN-8 to 8 digits',
      '0000020000011',
      'ean-13',
      '20000011',
    ],
    [
      'ignores spaces and hyphens',
      ' 0 34000-47069 3 ',
      undefined,
      '0034000470693',
    ],
    ['expands a scanned UPC-E', '04963406', 'upc-e', '0049000006346'],
    ['expands a typed UPC-E', '04963406', undefined, '0049000006346'],
    ['expands UPC-E mode 1', '04252614', 'upc-e', '0042100005264'],
    ['expands UPC-E mode 3', '01234531', 'upc-e', '0012300000451'],
    ['expands UPC-E mode 4', '01234543', 'upc-e', '0012340000053'],
    ['expands UPC-E mode 6', '01234565', 'upc-e', '0012345000065'],
    [
      'keeps a scanned EAN-8 that is also a valid UPC-E',
      '01234565',
      'ean-8',
      '01234565',
    ],
    [
      'keeps 8 typed digits that expand to no valid UPC-A',
      '01234503',
      undefined,
      '01234503',
    ],
  ])('%s', (_, text, codeType, barcode) => {
    expect(parseBarcode(text, codeType)).toEqual({ barcode });
  });

  test.each([
    ['034000470694', undefined, 'invalidCheckDigit'],
    ['04963407', 'upc-e', 'invalidCheckDigit'],
    ['', undefined, 'invalidFormat'],
    ['3400047069', undefined, 'invalidFormat'],
    ['03400047069x', undefined, 'invalidFormat'],
    ['034000470693', 'qr', 'unsupportedType'],
  ])('rejects "%s" of type %s with %s', (text, codeType, error) => {
    expect(parseBarcode(text, codeType)).toEqual({ error });
  });

  test('returns a normalized barcode or one of its errors for any input', () => {
    fc.assert(
      fc.property(
        fc.oneof(
          fc.string({ unit: 'binary' }),
          fc.stringMatching(/^(\d{8}|\d{12,13})$/),
        ),
        fc.constantFrom(undefined, 'qr', ...PRODUCT_CODE_TYPES),
        (text, codeType) => {
          const { barcode, error } = parseBarcode(text, codeType);
          expect(barcode ?? error).toMatch(
            /^(\d{8}|\d{13}|unsupportedType|invalidFormat|invalidCheckDigit)$/,
          );
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  test('accepts exactly one check digit for any 12 leading digits', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^\d{12}$/), prefix => {
        const acceptedDigits = [...'0123456789'].filter(
          digit => parseBarcode(prefix + digit).barcode,
        );
        expect(acceptedDigits).toHaveLength(1);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
