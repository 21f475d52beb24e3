import { printAsync, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import { printer } from '../printer';
import { sharing } from '../sharing';

jest.mock('expo-print', () => ({
  printAsync: jest.fn(),
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/Print/1.pdf' })),
}));
jest.mock('react-native-share', () => ({
  open: jest.fn(async () => ({ success: true })),
}));

describe('printer', () => {
  const html = '<p>Summary</p>';
  const createError = code => Object.assign(new Error(code), { code });

  test.each([
    ['printHtml', printAsync],
    ['createPdf', printToFileAsync],
  ])(
    '%s asks for US Letter with half-inch margins and unscaled text',
    async (methodName, libraryFunction) => {
      await printer[methodName](html);

      expect(libraryFunction).toHaveBeenCalledWith({
        html,
        width: 612,
        height: 792,
        margins: { top: 36, right: 36, bottom: 36, left: 36 },
        textZoom: 100,
      });
    },
  );

  test('createPdf resolves to the uri of the PDF', async () => {
    expect(await printer.createPdf(html)).toBe('file:///cache/Print/1.pdf');
  });

  test('printHtml resolves when the user cancels on iOS', async () => {
    printAsync.mockRejectedValueOnce(createError('ERR_PRINT_INCOMPLETE'));

    await expect(printer.printHtml(html)).resolves.toBeUndefined();
  });

  test('printHtml rejects on any other error', async () => {
    printAsync.mockRejectedValueOnce(createError('ERR_PDF_NOT_RENDERED'));

    await expect(printer.printHtml(html)).rejects.toThrow(
      'ERR_PDF_NOT_RENDERED',
    );
  });
});

describe('sharing', () => {
  const file = {
    uri: 'file:///cache/exports/summary.pdf',
    mimeType: 'application/pdf',
    title: 'Summary',
  };

  test('passes the file to a share sheet that does not reject on cancel', async () => {
    await sharing.shareFile(file);

    expect(Share.open).toHaveBeenCalledWith({
      url: file.uri,
      type: 'application/pdf',
      title: 'Summary',
      subject: 'Summary',
      failOnCancel: false,
    });
  });

  test.each([
    ['ios', true, 'shared'],
    ['ios', false, 'canceled'],
    ['android', true, 'shared'],
    ['android', false, 'unknown'],
  ])(
    'on %s, success=%s resolves to %s',
    async (platform, success, expectedOutcome) => {
      jest.replaceProperty(Platform, 'OS', platform);
      Share.open.mockResolvedValueOnce({ success });

      expect(await sharing.shareFile(file)).toBe(expectedOutcome);
    },
  );
});
