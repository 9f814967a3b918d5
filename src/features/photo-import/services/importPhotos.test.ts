import { setTestPremium } from '@dev/stand-ins/billing/nodeBilling';
import type { PhotoFile } from '@dev/stand-ins/photo-picker/nodePhotoPicker';
import { createTestServices } from '@dev/testing/createTestServices';
import { addTestArtist, addTestDrawings } from '@dev/testing/fixtures';
import { cancelRunningTask } from '@dev/testing/progress';
import { createPhotoFile, renderTablePhoto } from '@dev/testing/testPhotos';

import { deleteDrawings } from '@/features/drawings';
import { PhotoLoadError } from '@/lib/services/photoPicker';
import { progressStore } from '@/shared/feedback/progress';

import type { ImportResult } from '../types';
import { importPhotos } from './importPhotos';

const TEXT_FILE = { fileName: 'notes.jpg', bytes: Buffer.from('not an image') };

/** The width identifies the photo after the import. */
function createPhotos(widths: number[]) {
  return Promise.all(
    widths.map((width) => createPhotoFile(`${width}.jpg`, renderTablePhoto().resize(width).jpeg())),
  );
}

function listImportedWidths({ imported }: ImportResult) {
  return imported.map(({ drawing }) => drawing.originalWidth);
}

async function createImportFixture(selection: PhotoFile[], existingDrawingCount = 0) {
  const services = createTestServices();
  const { id: artistId } = await addTestArtist(services);
  await addTestDrawings(services, artistId, existingDrawingCount);
  services.photoPicker.selection = selection;
  return { services, request: { artistId, requestPremium: jest.fn(async () => false) } };
}

test('saves the photos in selection order', async () => {
  const { services, request } = await createImportFixture(await createPhotos([300, 100, 200]));

  const { imported } = await importPhotos(services, request);

  expect(imported.map(({ drawing }) => [drawing.position, drawing.originalWidth])).toEqual([
    [1, 300],
    [2, 100],
    [3, 200],
  ]);
});

test('reports the number of the photo that is being saved', async () => {
  const { services, request } = await createImportFixture(await createPhotos([100, 200]));
  const reports: string[] = [];
  const unsubscribe = progressStore.subscribe(({ tasks }) =>
    reports.push(...tasks.map((task) => `${task.completedCount}/${task.totalCount}`)),
  );

  await importPhotos(services, request);

  unsubscribe();
  expect(reports).toEqual(['0/0', '1/2', '2/2']);
});

test('reports each saved drawing while the next photo is being saved', async () => {
  const { services, request } = await createImportFixture(await createPhotos([100, 200]));
  const reportedIds = [];
  const unsubscribe = progressStore.subscribe(({ tasks }) =>
    reportedIds.push(...(tasks[0]?.resultIds ?? [])),
  );

  const { imported } = await importPhotos(services, request);

  unsubscribe();
  expect(reportedIds).toEqual([imported[0].drawing.id]);
});

test('gives the normalizer the size that the picker reported', async () => {
  const { services, request } = await createImportFixture(await createPhotos([100]));
  const createJpeg = jest.spyOn(services.imageNormalizer, 'createJpeg');

  await importPhotos(services, request);

  expect(createJpeg.mock.calls[0][1].sourceSize).toEqual({ width: 100, height: 75 });
});

test.each([
  ['52', 52],
  ['0', null],
])('stores the EXIF focal length %s as %s', async (FocalLengthIn35mmFilm, expected) => {
  const image = renderTablePhoto().withExif({ IFD2: { FocalLengthIn35mmFilm } }).jpeg();
  const { services, request } = await createImportFixture([await createPhotoFile('a.jpg', image)]);

  const { imported } = await importPhotos(services, request);

  expect(imported[0].drawing.focalLength).toBe(expected);
});

test('returns the EXIF day without using it as drawnAt', async () => {
  const image = renderTablePhoto().withExif({ IFD2: { DateTimeOriginal: '2023:12:31 23:59:00' } });
  const { services, request } = await createImportFixture([
    await createPhotoFile('old.jpg', image.jpeg()),
  ]);

  const { imported } = await importPhotos(services, request);

  expect(imported).toMatchObject([
    { save: { libraryPhoto: { takenOn: '2023-12-31' } }, drawing: { drawnAt: '2025-06-15' } },
  ]);
});

test('deletes the copies of saved, failed and unsaved photos', async () => {
  const selection = [TEXT_FILE, ...(await createPhotos([100, 200]))];
  const { services, request } = await createImportFixture(selection, 29);

  await importPhotos(services, request);

  expect(services.files.listAllFiles().filter((uri) => /cache|pending/.test(uri))).toEqual([]);
});

test('rejects when the picker cannot load the selection', async () => {
  const { services, request } = await createImportFixture([]);
  services.photoPicker.pickPhotos = () => Promise.reject(new PhotoLoadError());

  await expect(importPhotos(services, request)).rejects.toBeInstanceOf(PhotoLoadError);
});

describe('a photo that fails', () => {
  test('does not stop the batch', async () => {
    const [first, last] = await createPhotos([100, 200]);
    const { services, request } = await createImportFixture([first, TEXT_FILE, last]);

    expect(listImportedWidths(await importPhotos(services, request))).toEqual([100, 200]);
  });

  test.each([
    ['empty', 0],
    ['truncated', 400],
  ])('is reported as damaged when it is %s', async (_name, byteCount) => {
    const [{ fileName, bytes }] = await createPhotos([640]);
    const { services, request } = await createImportFixture([
      { fileName, bytes: bytes.subarray(0, byteCount) },
    ]);

    const { failures } = await importPhotos(services, request);

    expect(failures).toMatchObject([
      { photoName: '640.jpg', error: { userMessage: expect.stringContaining('is damaged') } },
    ]);
  });

  test('is refused without a decode when it has over 50 MP', async () => {
    const { services, request } = await createImportFixture(await createPhotos([8400]));
    const createJpeg = jest.spyOn(services.imageNormalizer, 'createJpeg');

    const { failures } = await importPhotos(services, request);

    expect(failures).toMatchObject([
      { error: { userMessage: expect.stringContaining('up to 50 megapixels') } },
    ]);
    expect(createJpeg).not.toHaveBeenCalled();
  });
});

describe('a duplicate photo', () => {
  /** Imports two photos, and leaves them selected in the picker. */
  async function createDuplicateFixture() {
    const { services, request } = await createImportFixture(await createPhotos([100, 200]));
    services.system.confirmationResult = false;
    const { imported } = await importPhotos(services, request);
    return { services, request, firstId: imported[0].drawing.id };
  }

  test('is skipped', async () => {
    const { services, request } = await createDuplicateFixture();
    services.photoPicker.selection = await createPhotos([100, 300, 300]);

    expect(listImportedWidths(await importPhotos(services, request))).toEqual([300]);
  });

  test('is counted in one question', async () => {
    const { services, request } = await createDuplicateFixture();

    await importPhotos(services, request);

    expect(services.system.alerts).toMatchObject([
      { title: '2 photos are already in this sketchbook' },
    ]);
  });

  test('is saved after Add anyway', async () => {
    const { services, request } = await createDuplicateFixture();
    services.system.confirmationResult = true;

    expect(listImportedWidths(await importPhotos(services, request))).toEqual([100, 200]);
  });

  test('is saved when the earlier drawing is deleted', async () => {
    const { services, request, firstId } = await createDuplicateFixture();
    await deleteDrawings(services, [firstId]);

    expect(listImportedWidths(await importPhotos(services, request))).toEqual([100]);
  });

  test('is saved in another sketchbook', async () => {
    const { services, request } = await createDuplicateFixture();
    await setTestPremium(services, true);
    request.artistId = (await addTestArtist(services, 'Leo')).id;

    expect(listImportedWidths(await importPhotos(services, request))).toEqual([100, 200]);
  });
});

describe('Cancel', () => {
  test('keeps the photos that are already saved and skips the rest', async () => {
    const { services, request } = await createImportFixture(await createPhotos([100, 200, 300]));
    services.database.subscribeToChanges(cancelRunningTask);

    expect(listImportedWidths(await importPhotos(services, request))).toEqual([100]);
  });

  test('does not wait for the picker to finish its downloads', async () => {
    const { services, request } = await createImportFixture([]);
    services.photoPicker.pickPhotos = () => new Promise(() => setImmediate(cancelRunningTask));

    expect(await importPhotos(services, request)).toMatchObject({ pickedCount: 0, imported: [] });
  });

  test('before the picker has opened does not open it', async () => {
    const { services, request } = await createImportFixture([]);
    const pickPhotos = jest.spyOn(services.photoPicker, 'pickPhotos');

    const result = importPhotos(services, request);
    cancelRunningTask();
    await result;

    expect(pickPhotos).not.toHaveBeenCalled();
  });
});

describe('at the free limit', () => {
  test('saves the photos that fit', async () => {
    const selection = await createPhotos([100, 200, 300]);
    const { services, request } = await createImportFixture(selection, 29);

    expect(listImportedWidths(await importPhotos(services, request))).toEqual([100]);
  });

  test('requests Premium once for the whole batch', async () => {
    const selection = await createPhotos([100, 200, 300]);
    const { services, request } = await createImportFixture(selection, 29);

    await importPhotos(services, request);

    expect(request.requestPremium.mock.calls).toEqual([['drawingLimit']]);
  });

  test('continues with the remaining photos after a purchase', async () => {
    const selection = [TEXT_FILE, ...(await createPhotos([100, 200, 300]))];
    const { services, request } = await createImportFixture(selection, 29);
    request.requestPremium.mockImplementation(async () => {
      await setTestPremium(services, true);
      return true;
    });

    expect(listImportedWidths(await importPhotos(services, request))).toEqual([100, 200, 300]);
  });
});
