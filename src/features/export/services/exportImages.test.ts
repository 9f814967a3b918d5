import { setTestPremium } from '@dev/stand-ins/billing/nodeBilling';
import { createTestServices } from '@dev/testing/createTestServices';
import {
  addTestArtist,
  addTestDrawing,
  addTestDrawings,
  setRecordFields,
} from '@dev/testing/fixtures';
import { cancelTaskAtCount } from '@dev/testing/progress';
import { getSharedFileNames, getToastMessage } from '@dev/testing/queries';

import { deleteDrawings } from '@/features/drawings';
import { StorageFullError } from '@/shared/errors';
import { dismissToast } from '@/shared/feedback/toast';

import { exportImages } from './exportImages';

const NO_IMAGE = { imagePath: null, originalPath: 'originals/missing.jpg' };

async function createSketchbook(drawingCount) {
  const services = createTestServices();
  const artist = await addTestArtist(services);
  await setTestPremium(services, true);
  return { services, artist, ids: await addTestDrawings(services, artist.id, drawingCount) };
}

function listFilePaths({ files }, directoryUri) {
  return files
    .listAllFiles()
    .filter((uri) => uri.startsWith(directoryUri))
    .map((uri) => decodeURIComponent(uri.slice(directoryUri.length)));
}

beforeEach(() => dismissToast());

describe('to the share sheet', () => {
  test('numbers the files in page order', async () => {
    const { services, ids } = await createSketchbook(2);
    await setRecordFields(services, 'drawings', ids[0], { title: 'House' });
    await setRecordFields(services, 'drawings', ids[1], { title: 'Rocket', position: 0 });

    await exportImages(services, ids, 'shareSheet');

    expect(getSharedFileNames(services)).toEqual([
      '1 Mia 2025-06-15 Rocket.jpg',
      '2 Mia 2025-06-15 House.jpg',
    ]);
  });

  test.each([
    ['month', 'Mia 2025-06.jpg'],
    ['year', 'Mia 2025.jpg'],
    ['age', 'Mia About age 4.jpg'],
  ])('names a file with no day for the precision %s', async (drawnPrecision, expectedName) => {
    const { services, artist, ids } = await createSketchbook(1);
    await setRecordFields(services, 'artists', artist.id, { birthday: '2021-01-10' });
    await setRecordFields(services, 'drawings', ids[0], { drawnPrecision });

    await exportImages(services, ids, 'shareSheet');

    expect(getSharedFileNames(services)).toEqual([expectedName]);
  });

  test('shares the bytes of the full-size page', async () => {
    const { services, artist } = await createSketchbook(0);
    const { imagePath } = await addTestDrawing(services, artist.id);
    await services.files.writeBytes(services.files.getDocumentUri(imagePath), Uint8Array.of(7, 8));

    await exportImages(services, 'all', 'shareSheet');

    expect(services.shareSheet.sharedFiles[0].bytes).toEqual(Uint8Array.of(7, 8));
  });

  test('includes every artist after Premium has ended', async () => {
    const { services } = await createSketchbook(2);
    await addTestDrawing(services, (await addTestArtist(services, 'Leo')).id);
    await setTestPremium(services, false);

    await exportImages(services, 'all', 'shareSheet');

    expect(getSharedFileNames(services)).toEqual([
      '1 Mia 2025-06-15.jpg',
      '2 Mia 2025-06-15.jpg',
      '3 Leo 2025-06-15.jpg',
    ]);
  });

  test('includes a drawing whose artist has not synced', async () => {
    const { services, ids } = await createSketchbook(1);
    await setRecordFields(services, 'drawings', ids[0], { artistId: 'unknown' });

    await exportImages(services, 'all', 'shareSheet');

    expect(getSharedFileNames(services)).toEqual(['2025-06-15.jpg']);
  });

  test('omits deleted drawings from all images', async () => {
    const { services, ids } = await createSketchbook(3);
    await deleteDrawings(services, [ids[0]]);

    await exportImages(services, 'all', 'shareSheet');

    expect(getSharedFileNames(services)).toHaveLength(2);
  });

  test('shares a deleted drawing that is selected', async () => {
    const { services, ids } = await createSketchbook(3);
    await deleteDrawings(services, [ids[0]]);

    await exportImages(services, [ids[0]], 'shareSheet');

    expect(getSharedFileNames(services)).toEqual(['Mia 2025-06-15.jpg']);
  });

  test('keeps only the latest export in the cache', async () => {
    const { services, ids } = await createSketchbook(3);
    await exportImages(services, 'all', 'shareSheet');

    await exportImages(services, [ids[0]], 'shareSheet');

    expect(listFilePaths(services, 'file:///cache/')).toEqual([
      'staging/exports/Mia 2025-06-15.jpg',
    ]);
  });

  test('shares nothing after Cancel', async () => {
    const { services } = await createSketchbook(40);
    cancelTaskAtCount(12);

    await exportImages(services, 'all', 'shareSheet');

    expect(getSharedFileNames(services)).toEqual([]);
  });

  test('offers a directory instead for more than 100 images', async () => {
    const { services } = await createSketchbook(101);

    await exportImages(services, 'all', 'shareSheet');

    expect(services.system.alerts).toMatchObject([{ title: 'Too many to send at once' }]);
    expect(listFilePaths(services, 'file:///picked/')).toHaveLength(101);
  });
});

describe('with pages that cannot be repaired', () => {
  test('names five of them and counts the rest', async () => {
    const { services, ids } = await createSketchbook(8);
    for (const [index, title] of ['A', 'B', '', 'D', 'E', 'F', 'G'].entries()) {
      await setRecordFields(services, 'drawings', ids[index], { ...NO_IMAGE, title });
    }

    await exportImages(services, 'all', 'shareSheet');

    const [{ title, message }] = services.system.alerts;
    expect(title).toBe('7 drawings have no picture on this device');
    expect(message.replace(/\p{Bidi_Control}/gu, '')).toBe(
      '“A”, “B”, “Untitled drawing”, “D”, “E” and 2 more will be left out. You can go on with 1 other drawing.',
    );
  });

  test('exports the others under their own numbers', async () => {
    const { services, ids } = await createSketchbook(3);
    await setRecordFields(services, 'drawings', ids[1], NO_IMAGE);

    await exportImages(services, 'all', 'shareSheet');

    expect(getSharedFileNames(services)).toEqual(['1 Mia 2025-06-15.jpg', '3 Mia 2025-06-15.jpg']);
  });

  test('exports nothing if the user declines', async () => {
    const { services, ids } = await createSketchbook(2);
    await setRecordFields(services, 'drawings', ids[1], NO_IMAGE);
    services.system.confirmationResult = false;

    await exportImages(services, 'all', 'shareSheet');

    expect(getSharedFileNames(services)).toEqual([]);
  });

  test('does not offer to continue if all are missing', async () => {
    const { services, ids } = await createSketchbook(1);
    await setRecordFields(services, 'drawings', ids[0], NO_IMAGE);

    await exportImages(services, 'all', 'shareSheet');

    expect(services.system.alerts).toEqual([
      {
        title: '1 drawing has no picture on this device',
        message: expect.stringContaining('can’t be sent from here'),
      },
    ]);
  });
});

describe('to Photos', () => {
  test('saves each image under its export name', async () => {
    const { services } = await createSketchbook(2);

    await exportImages(services, 'all', 'photos');

    expect(services.photoLibrary.savedFiles).toMatchObject([
      { name: '1 Mia 2025-06-15.jpg' },
      { name: '2 Mia 2025-06-15.jpg' },
    ]);
  });

  test('offers Settings if permission is denied', async () => {
    const { services } = await createSketchbook(2);
    services.photoLibrary.grantsPermission = false;
    const openAppSettings = jest.spyOn(services.system, 'openAppSettings');

    await exportImages(services, 'all', 'photos');

    expect(openAppSettings).toHaveBeenCalledTimes(1);
  });

  test('reports the count saved before Cancel', async () => {
    const { services } = await createSketchbook(5);
    cancelTaskAtCount(2);

    await exportImages(services, 'all', 'photos');

    expect(services.photoLibrary.savedFiles).toHaveLength(2);
    expect(getToastMessage()).toBe('Saved 2 of 5 images.');
  });

  test('reports the count saved before the disk became full', async () => {
    const { services } = await createSketchbook(3);
    jest
      .spyOn(services.photoLibrary, 'saveImage')
      .mockResolvedValueOnce()
      .mockRejectedValueOnce(new StorageFullError());

    await expect(exportImages(services, 'all', 'photos')).rejects.toMatchObject({
      userMessage: expect.stringContaining('Saved 1 of 3 images. There isn’t enough space'),
    });
  });
});

describe('to a directory', () => {
  test('gives each export its own subdirectory', async () => {
    const { services } = await createSketchbook(1);
    await exportImages(services, 'all', 'directory');
    services.clock.now += 5000;

    await exportImages(services, 'all', 'directory');

    expect(listFilePaths(services, 'file:///picked/')).toEqual([
      'Cornersun drawings 2025-06-15 12.00.00/Mia 2025-06-15.jpg',
      'Cornersun drawings 2025-06-15 12.00.05/Mia 2025-06-15.jpg',
    ]);
  });

  test('writes nothing if the picker is cancelled', async () => {
    const { services } = await createSketchbook(1);
    const initialUris = services.files.listAllFiles();
    services.directoryPicker.pickedUri = null;

    await exportImages(services, 'all', 'directory');

    expect(services.files.listAllFiles()).toEqual(initialUris);
  });

  test('leaves no staged copy in the cache', async () => {
    const { services } = await createSketchbook(3);

    await exportImages(services, 'all', 'directory');

    expect(listFilePaths(services, 'file:///cache/')).toEqual([]);
  });
});
