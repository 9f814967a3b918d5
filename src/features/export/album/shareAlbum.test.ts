import { setTestPremium } from '@dev/stand-ins/billing/nodeBilling';
import { createTestServices } from '@dev/testing/createTestServices';
import { addTestArtist, addTestDrawing, setRecordFields } from '@dev/testing/fixtures';
import { cancelRunningTask, cancelTaskAtCount } from '@dev/testing/progress';
import { getSharedFileNames, listCacheFiles } from '@dev/testing/queries';
import { renderBlankImage } from '@dev/testing/testPhotos';
import sharp from 'sharp';

import { shareAlbum } from './shareAlbum';

/** Adds one drawing for each entry of `drawingFields`. */
async function createSketchbook(drawingFields) {
  const services = createTestServices();
  const artist = await addTestArtist(services);
  const jpegBytes = await renderBlankImage(4, 3).jpeg().toBuffer();
  await setTestPremium(services, true);
  for (const fields of drawingFields) {
    const { id } = await addTestDrawing(services, artist.id, jpegBytes);
    await setRecordFields(services, 'drawings', id, fields);
  }
  return { services, options: { artist, scope: 'all', paperFormat: 'a4' } };
}

function listElementTexts({ html }, tagName) {
  const matches = html.matchAll(new RegExp(`<${tagName}[^>]*>([^<]*)`, 'g'));
  return [...matches].map((match) => match[1]);
}

afterEach(() => jest.useRealTimers());

test('requires Premium', async () => {
  const { services, options } = await createSketchbook([{}]);
  await setTestPremium(services, false);

  await expect(shareAlbum(services, options)).rejects.toMatchObject({ reason: 'pdfAlbum' });
});

describe('contents', () => {
  test.each([
    ['all', ['New Year', 'Winter', 'Summer', 'Snow']],
    ['favorites', ['Summer']],
    [2024, ['New Year', 'Summer', 'Snow']],
  ])('scope %s selects its drawings in page order', async (scope, expectedTitles) => {
    const { services, options } = await createSketchbook([
      { title: 'Winter', drawnAt: '2023-12-31' },
      { title: 'New Year', drawnAt: '2024-01-01', position: 0 },
      { title: 'Summer', drawnAt: '2024-07-01', favorite: true },
      { title: 'Deleted', drawnAt: '2024-08-01', favorite: true, deleted: true },
      { title: 'Other artist', drawnAt: '2024-09-01', favorite: true, artistId: 'other' },
      { title: 'Snow', drawnAt: '2024-12-31' },
    ]);

    await shareAlbum(services, { ...options, scope });

    expect(listElementTexts(services.printer.jobs[0], 'h2')).toEqual(expectedTitles);
  });

  test('reports the count of missing images', async () => {
    const { services, options } = await createSketchbook([{}, { imagePath: null }]);

    await shareAlbum(services, options);

    expect(services.system.alerts).toMatchObject([
      { title: '1 drawing hasn’t arrived from iCloud yet' },
    ]);
  });

  test('embeds images at no more than 1,400 pixels', async () => {
    const { services, options } = await createSketchbook([]);
    const jpegBytes = await renderBlankImage(2800, 2100).jpeg().toBuffer();
    await addTestDrawing(services, options.artist.id, jpegBytes);

    await shareAlbum(services, options);

    const [, base64] = services.printer.jobs[0].html.match(/src="data:image\/jpeg;base64,(.+?)"/);
    const metadata = await sharp(Buffer.from(base64, 'base64')).metadata();
    expect(metadata).toMatchObject({ width: 1400, height: 1050 });
  });

  test('leaves only the album in the cache', async () => {
    const { services, options } = await createSketchbook([{}, {}]);

    await shareAlbum(services, { ...options, scope: 2025 });

    expect(listCacheFiles(services).map(decodeURI)).toEqual([
      'file:///cache/exports/Mia’s drawings - 2025.pdf',
    ]);
  });
});

describe('volumes', () => {
  test('40 drawings make one volume', async () => {
    const { services, options } = await createSketchbook(Array(40).fill({}));

    await shareAlbum(services, options);

    expect(getSharedFileNames(services)).toEqual(['Mia’s drawings.pdf']);
  });

  test('41 drawings make two volumes in one share sheet', async () => {
    const { services, options } = await createSketchbook(Array(41).fill({}));

    await shareAlbum(services, options);

    expect(getSharedFileNames(services)).toEqual([
      'Mia’s drawings - Volume 1 of 2.pdf',
      'Mia’s drawings - Volume 2 of 2.pdf',
    ]);
  });

  test('the second volume continues the numbering from the middle', async () => {
    const { services, options } = await createSketchbook(Array(41).fill({}));

    await shareAlbum(services, options);

    const footers = listElementTexts(services.printer.jobs[1], 'footer');
    expect(footers.slice(0, 3)).toEqual(['Volume 2 of 2 · 20 drawings', '22', '23']);
  });
});

describe('interruptions', () => {
  test('Cancel before printing prints nothing', async () => {
    const { services, options } = await createSketchbook([{}, {}]);
    cancelTaskAtCount(2);

    await shareAlbum(services, options);

    expect(services.printer.jobs).toEqual([]);
  });

  test('Cancel does not wait for the printer', async () => {
    const { services, options } = await createSketchbook([{}]);
    services.printer.printToPdf = () => {
      cancelRunningTask();
      return new Promise(() => {});
    };

    await shareAlbum(services, options);

    expect(getSharedFileNames(services)).toEqual([]);
  });

  test('fails if the printer does not finish in two minutes', async () => {
    const { services, options } = await createSketchbook([{}]);
    services.printer.printToPdf = () => {
      jest.useFakeTimers();
      void jest.advanceTimersByTimeAsync(120_000);
      return new Promise(() => {});
    };

    await expect(shareAlbum(services, options)).rejects.toThrow('printToPdf exceeded 120000 ms');
  });

  test('fails if the PDF has too few pages', async () => {
    const { services, options } = await createSketchbook([{}, {}]);
    services.printer.printToPdf = async () => ({ uri: 'file:///cache/a.pdf', pageCount: 1 });

    await expect(shareAlbum(services, options)).rejects.toThrow(
      'pageCount must be at least 3, received 1',
    );
  });
});
