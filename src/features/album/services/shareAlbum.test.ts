import { PDFArray, PDFDict, PDFDocument, PDFName } from '@cantoo/pdf-lib';
import { setTestPremium } from '@dev/stand-ins/billing/nodeBilling';
import { createTestServices } from '@dev/testing/createTestServices';
import {
  addTestArtist,
  addTestDrawing,
  deleteDocument,
  setRecordFields,
} from '@dev/testing/fixtures';
import { cancelRunningTask, cancelTaskAtCount } from '@dev/testing/progress';
import { listCacheFiles } from '@dev/testing/queries';
import sharp from 'sharp';

import { PremiumRequiredError } from '@/features/premium';
import { StorageFullError } from '@/shared/errors';

import { createDefaultOptions } from '../utils/formats';
import { shareAlbum } from './shareAlbum';

function renderImage(width, height, noise = undefined) {
  return sharp({ create: { width, height, channels: 3, background: 'orange', noise } });
}

function renderNoise(length) {
  return renderImage(length, length, { type: 'gaussian', mean: 128, sigma: 60 });
}

/** Each drawing is a favorite, so that it has a page of its own. */
async function createAlbumFixture(drawingCount, image = renderImage(40, 30)) {
  const services = createTestServices();
  await setTestPremium(services, true);
  const artist = await addTestArtist(services);
  const { data, info } = await image.jpeg().toBuffer({ resolveWithObject: true });
  const fields = {
    favorite: true,
    title: 'Spotty',
    imageWidth: info.width,
    imageHeight: info.height,
  };
  const drawings = [];
  while (drawings.length < drawingCount) {
    drawings.push(await addTestDrawing(services, artist.id, data));
    await setRecordFields(services, 'drawings', drawings.at(-1).id, fields);
  }
  const album = {
    artist,
    drawings,
    ...createDefaultOptions('GB'),
  };

  async function exportAlbum(options = {}) {
    await shareAlbum(services, { ...album, ...options });
    return services.shareSheet.sharedFiles;
  }
  return { services, drawings, exportAlbum };
}

async function readPages({ bytes }) {
  return (await PDFDocument.load(bytes)).getPages();
}

function getImageStream(page) {
  const images = page.node.Resources().lookup(PDFName.of('XObject'), PDFDict);
  return images.lookup(images.keys()[0]);
}

function getImageWidth(page) {
  return getImageStream(page).dict.get(PDFName.of('Width')).asNumber();
}

afterEach(() => jest.useRealTimers());

describe('files', () => {
  test('70 drawings make one file, with a cover', async () => {
    const { exportAlbum } = await createAlbumFixture(70);

    const sharedFiles = await exportAlbum();

    expect(sharedFiles.map(({ name }) => name)).toEqual(['Mia’s drawings - Album.pdf']);
    expect(await readPages(sharedFiles[0])).toHaveLength(71);
  });

  test('a print shop gets an even number of pages and a cover file', async () => {
    const { exportAlbum } = await createAlbumFixture(3);

    const [pagesFile, coverFile] = await exportAlbum({ purpose: 'printShop', title: '2025/26' });

    expect([pagesFile.name, coverFile.name]).toEqual([
      '2025 26 - Pages.pdf',
      '2025 26 - Cover.pdf',
    ]);
    expect(await readPages(pagesFile)).toHaveLength(4);
    expect(await readPages(coverFile)).toHaveLength(1);
  });

  test('each entry of the cross-reference table has the offset of its object', async () => {
    const { exportAlbum } = await createAlbumFixture(2);

    const text = Buffer.from((await exportAlbum())[0].bytes).toString('latin1');

    const table = text.slice(Number(text.match(/startxref\n(\d+)/)[1]));
    const offsets = table.match(/^\d{10}(?= 00000 n)/gm).map(Number);
    const objectNumbers = offsets.map((offset) => parseInt(text.slice(offset)));
    expect(table).toMatch(/^xref\n/);
    expect(objectNumbers).toEqual(offsets.map((_, index) => index + 1));
  });

  test('no read or write holds more than one image', async () => {
    const { services, exportAlbum } = await createAlbumFixture(9, renderNoise(400));
    const appendBytes = jest.spyOn(services.files, 'appendBytes');
    const readBytes = jest.spyOn(services.files, 'readBytes');
    services.shareSheet.shareFiles = jest.fn();

    await exportAlbum({ purpose: 'homePrinter' });

    const [[uri]] = services.shareSheet.shareFiles.mock.lastCall;
    const maxByteCount = Math.max(...appendBytes.mock.calls.map(([, bytes]) => bytes.length));
    expect(maxByteCount).toBeLessThan((await services.files.getFileSize(uri)) / 9);
    expect(readBytes).not.toHaveBeenCalledWith(uri);
  });
});

describe('page boxes', () => {
  test.each([
    ['square', 'a4', 576, 576],
    ['portrait', 'a4', 595.28, 841.89],
    ['portrait', 'letter', 612, 792],
    ['landscape', 'a4', 841.89, 595.28],
    ['landscape', 'letter', 792, 612],
  ])('%s on %s is %d × %d points', async (shape, paperFormat, width, height) => {
    const { exportAlbum } = await createAlbumFixture(1);

    const [, page] = await readPages((await exportAlbum({ shape, paperFormat }))[0]);

    expect(page.getMediaBox()).toEqual({ x: 0, y: 0, width, height });
  });

  test('every page for a print shop has 9 points of bleed', async () => {
    const { exportAlbum } = await createAlbumFixture(1);

    const pages = await Promise.all((await exportAlbum({ purpose: 'printShop' })).map(readPages));

    const bleedBox = { x: 0, y: 0, width: 594, height: 594 };
    const trimBox = { x: 9, y: 9, width: 576, height: 576 };
    expect(
      pages.flat().map((page) => [page.getMediaBox(), page.getBleedBox(), page.getTrimBox()]),
    ).toEqual(Array(3).fill([bleedBox, bleedBox, trimBox]));
  });
});

describe('images', () => {
  test.each([
    ['sending', 150],
    ['homePrinter', 220],
    ['printShop', 300],
  ])('for %s have %i pixels per inch', async (purpose, expectedResolution) => {
    const { exportAlbum } = await createAlbumFixture(1, renderImage(3000, 1000));
    const printedInches = 492 / 72;

    const pages = await readPages((await exportAlbum({ purpose }))[0]);

    const page = purpose === 'printShop' ? pages[0] : pages[1];
    expect(getImageWidth(page) / printedInches).toBeCloseTo(expectedResolution, 0);
  });

  test('are never enlarged', async () => {
    const { exportAlbum } = await createAlbumFixture(1);

    const [page] = await readPages((await exportAlbum({ purpose: 'printShop' }))[0]);

    expect(getImageWidth(page)).toBe(40);
  });

  test('for sending have at most 300 kB, even for noise', async () => {
    const { exportAlbum } = await createAlbumFixture(1, renderNoise(920));

    const [, page] = await readPages((await exportAlbum())[0]);

    expect(getImageStream(page).getContentsSize()).toBeLessThanOrEqual(300_000);
  });

  test('keep their color profile', async () => {
    const { exportAlbum } = await createAlbumFixture(1, renderImage(40, 30).withIccProfile('p3'));

    const stream = getImageStream((await readPages((await exportAlbum())[0]))[1]);

    const profile = stream.dict.lookup(PDFName.of('ColorSpace'), PDFArray).lookup(1).getContents();
    const { icc: expectedProfile } = await sharp(stream.getContents()).metadata();
    expect(Buffer.from(profile).equals(expectedProfile)).toBe(true);
  });
});

describe('confirmations', () => {
  test('names each drawing that a print shop would print below 150 ppi', async () => {
    // 900 pixels are enough for the cover's 5.3 in, but not for a page's 6.8 in.
    const { services, exportAlbum } = await createAlbumFixture(2, renderImage(900, 300));

    await exportAlbum({ purpose: 'printShop' });

    expect(services.system.alerts).toEqual([
      {
        title: '2 pictures may print blurry',
        message: 'Below 150 pixels per inch at this size:\nSpotty (page 1)\nSpotty (page 2)',
      },
    ]);
  });

  test('shares nothing if the user declines the low resolution', async () => {
    const { services, exportAlbum } = await createAlbumFixture(1);
    services.system.confirmationResult = false;

    expect(await exportAlbum({ purpose: 'printShop' })).toEqual([]);
  });

  test('asks before it skips a drawing that has no files', async () => {
    const { services, drawings, exportAlbum } = await createAlbumFixture(3);
    await deleteDocument(services, drawings[2].imagePath);
    await deleteDocument(services, drawings[2].originalPath);

    const [file] = await exportAlbum({ coverId: drawings[2].id });

    expect(services.system.alerts).toHaveLength(1);
    expect(await readPages(file)).toHaveLength(3);
  });
});

describe('interruptions', () => {
  test('requires Premium', async () => {
    const { services, exportAlbum } = await createAlbumFixture(1);
    await setTestPremium(services, false);

    await expect(exportAlbum()).rejects.toThrow(PremiumRequiredError);
  });

  test('rejects more than 300 drawings', async () => {
    const { drawings, exportAlbum } = await createAlbumFixture(1);

    await expect(exportAlbum({ drawings: Array(301).fill(drawings[0]) })).rejects.toThrow(
      RangeError,
    );
  });

  test('Cancel shares nothing and leaves no file', async () => {
    const { services, exportAlbum } = await createAlbumFixture(3);
    cancelTaskAtCount(1);

    expect(await exportAlbum()).toEqual([]);
    expect(listCacheFiles(services)).toEqual([]);
  });

  test('Cancel does not wait for the printer', async () => {
    const { services, exportAlbum } = await createAlbumFixture(1);
    services.printer.printToPdf = () => {
      jest.useFakeTimers();
      return new Promise(cancelRunningTask);
    };

    expect(await exportAlbum()).toEqual([]);
  });

  test('a printer that never settles causes a timeout', async () => {
    const { services, exportAlbum } = await createAlbumFixture(1);
    services.printer.printToPdf = () => {
      jest.useFakeTimers();
      return new Promise(() => jest.advanceTimersByTimeAsync(60_000));
    };

    await expect(exportAlbum()).rejects.toThrow('printToPdf exceeded 60000 ms');
  });

  test('an extra page from the printer is an error', async () => {
    const { services, exportAlbum } = await createAlbumFixture(1);
    const { printToPdf } = services.printer;
    services.printer.printToPdf = (job) => printToPdf({ ...job, html: `${job.html}<section>` });

    await expect(exportAlbum()).rejects.toThrow('page count must be 2, received 3');
  });

  test('a full disk leaves no file', async () => {
    const { services, exportAlbum } = await createAlbumFixture(1);
    jest.spyOn(services.imageNormalizer, 'createJpeg').mockRejectedValue(new StorageFullError());

    await expect(exportAlbum()).rejects.toThrow(StorageFullError);
    expect(listCacheFiles(services)).toEqual([]);
  });
});
