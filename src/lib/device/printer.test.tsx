import path from 'node:path';

import { createNativeError, installNativeModule } from '@dev/testing/nativeModules';
import { File, Paths } from 'expo-file-system';

import { StorageFullError } from '@/shared/errors';
import { typefaces } from '@/shared/theme/tokens';

const PDF_URI = 'file:///Caches/Print/1.pdf';
const JOB = { html: '<!doctype html><p>Spotty</p>', pageWidth: 792, pageHeight: 612 };

// The shapes are those of expo-print's ExpoPrintToFile.swift.
const SAVING_ERROR = createNativeError(
  'printToFileAsync',
  'ERR_PDF_SAVING',
  'Error occurred while saving the PDF',
);

const nativeModule = installNativeModule('ExpoPrint', {
  printToFileAsync: jest.fn(async () => ({ uri: PDF_URI, numberOfPages: 1, base64: null })),
});
const printer = jest.requireActual('./printer').createPrinter();

function setFreeByteCount(byteCount) {
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(byteCount);
}

/** Creates each font of the app config in the bundle, as the expo-font plugin does. */
beforeAll(() => {
  const config = jest.requireActual('../../../app.config');
  const [, { fonts }] = config.plugins.find(([name]) => name === 'expo-font');
  for (const fontPath of fonts) new File(Paths.bundle, path.basename(fontPath)).write('abc');
});

test('resolves to the URI of the PDF', async () => {
  expect(await printer.printToPdf(JOB)).toBe(PDF_URI);
});

test('passes only the HTML and the page size', async () => {
  await printer.printToPdf(JOB);

  expect(nativeModule.printToFileAsync).toHaveBeenLastCalledWith({
    html: expect.stringMatching(/^<!doctype html><p>Spotty<\/p>/),
    width: 792,
    height: 612,
  });
});

test.each(Object.values(typefaces))('embeds $fontFamily as a data URI', async ({ fontFamily }) => {
  await printer.printToPdf(JOB);

  const [{ html }] = nativeModule.printToFileAsync.mock.lastCall;
  expect(html).toContain(`font-family: '${fontFamily}'; src: url(data:font/ttf;base64,YWJj)`);
});

test('a failure on a full disk is a StorageFullError', async () => {
  setFreeByteCount(1_000_000);
  nativeModule.printToFileAsync.mockRejectedValueOnce(SAVING_ERROR);

  await expect(printer.printToPdf(JOB)).rejects.toThrow(StorageFullError);
});

test('a failure with free space keeps the native error', async () => {
  setFreeByteCount(8_000_000_000);
  nativeModule.printToFileAsync.mockRejectedValueOnce(SAVING_ERROR);

  await expect(printer.printToPdf(JOB)).rejects.toBe(SAVING_ERROR);
});
