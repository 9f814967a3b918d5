import { setTestPremium } from '@dev/stand-ins/billing/nodeBilling';
import type { TestServices } from '@dev/testing/createTestServices';
import {
  addTestArtist,
  deleteAndPurgeDrawing,
  deleteDocument,
  setRecordFields,
} from '@dev/testing/fixtures';
import { collectStatesAfterFailures } from '@dev/testing/injectFailure';
import { truncateDocument } from '@dev/testing/mediaFixtures';
import { createSaveFixture } from '@dev/testing/photoFixtures';
import { readDocumentBytes, readDrawing } from '@dev/testing/queries';
import { readSampleColors, renderTablePhoto } from '@dev/testing/testPhotos';
import type { Sharp } from 'sharp';

import { FULL_FRAME_CORNERS } from '@/features/scanner';
import type { Drawing } from '@/lib/database/schema/records';

import { editDrawings } from '../services/drawingMutations';
import { saveDrawing } from './saveDrawing';
import { recropDrawing, renderDrawing, rotateDrawing } from './updateImage';

async function createSavedDrawing(photo?: Sharp) {
  const { services, request } = await createSaveFixture(photo);
  const drawing = await saveDrawing(services, request);
  return { services, drawing, id: drawing.id };
}

async function readPage(services: TestServices, id: string) {
  return readDocumentBytes(services, (await readDrawing(services, id)).imagePath);
}

/** Changes the row without a render, as sync does. */
function applyRemoteChange(services: TestServices, id: string, fields: Partial<Drawing>) {
  return setRecordFields(services, 'drawings', id, { ...fields, needsRender: true });
}

/** Runs `callback` once, after the next render has read its row and before it commits. */
function runDuringNextRender({ imageNormalizer }: TestServices, callback: () => Promise<unknown>) {
  const { createJpeg } = imageNormalizer;
  imageNormalizer.createJpeg = async (sourceUri, options) => {
    imageNormalizer.createJpeg = createJpeg;
    await callback();
    return createJpeg(sourceUri, options);
  };
}

describe('rotateDrawing', () => {
  test('rotates the page 90° clockwise', async () => {
    const { services, id } = await createSavedDrawing();

    await rotateDrawing(services, id);

    const colors = await readSampleColors(await readPage(services, id));
    expect(colors).toEqual(['yellow', 'red', 'green', 'blue']);
  });

  test('keeps the intact page of a truncated original', async () => {
    const { services, drawing, id } = await createSavedDrawing();
    await truncateDocument(services, drawing.originalPath);

    await expect(rotateDrawing(services, id)).rejects.toThrow('is truncated');

    expect(await readDrawing(services, id)).toEqual(drawing);
  });

  test('reproduces the exact page after four concurrent rotations', async () => {
    const { services, id } = await createSavedDrawing();
    const firstPage = await readPage(services, id);

    await Promise.all([1, 2, 3, 4].map(() => rotateDrawing(services, id)));

    expect(Buffer.compare(await readPage(services, id), firstPage)).toBe(0);
  });

  test('replaces the page and thumbnail files', async () => {
    const { services, id, drawing } = await createSavedDrawing();

    await rotateDrawing(services, id);

    const rotated = await readDrawing(services, id);
    expect(rotated.imagePath).not.toBe(drawing.imagePath);
    expect(services.files.listAllFiles()).toEqual([
      'file:///cache/source.jpg',
      `file:///documents/${drawing.originalPath}`,
      `file:///documents/${rotated.imagePath}`,
      `file:///documents/${rotated.thumbPath}`,
    ]);
  });

  test('keeps the row and its files after a failure at any step', async () => {
    const { services, id, drawing } = await createSavedDrawing();
    const uris = services.files.listAllFiles();

    const states = await collectStatesAfterFailures(
      services,
      (failingServices) => rotateDrawing(failingServices, id),
      async () => ({
        drawing: await readDrawing(services, id),
        uris: services.files.listAllFiles(),
      }),
    );

    expect(states.length).toBeGreaterThanOrEqual(10);
    expect(states).toEqual(states.map(() => ({ drawing, uris })));
  });

  test('explains that the original has not been downloaded', async () => {
    const { services, id, drawing } = await createSavedDrawing();
    await deleteDocument(services, drawing.originalPath);

    await expect(rotateDrawing(services, id)).rejects.toMatchObject({
      userMessage:
        'This picture isn’t on this device. Sync or a backup that has it will bring it here.',
    });
  });
});

describe('recropDrawing', () => {
  test('keeps the rotation', async () => {
    const { services, id } = await createSavedDrawing();
    await rotateDrawing(services, id);

    await recropDrawing(services, id, FULL_FRAME_CORNERS);

    expect(await readDrawing(services, id)).toMatchObject({ imageWidth: 480, imageHeight: 640 });
  });

  test('reproduces the exact first page from autoCorners', async () => {
    const { services, id } = await createSavedDrawing();
    const firstPage = await readPage(services, id);
    await recropDrawing(services, id, FULL_FRAME_CORNERS);

    await recropDrawing(services, id, (await readDrawing(services, id)).autoCorners!);

    expect(Buffer.compare(await readPage(services, id), firstPage)).toBe(0);
  });

  test('clears needsReview when the corners are unchanged', async () => {
    const { services, id } = await createSavedDrawing(renderTablePhoto());

    await recropDrawing(services, id, FULL_FRAME_CORNERS);

    expect((await readDrawing(services, id)).needsReview).toBe(false);
  });

  test('rejects crossed corners', async () => {
    const { services, id } = await createSavedDrawing();
    const [topLeft, topRight, bottomRight, bottomLeft] = FULL_FRAME_CORNERS;

    const recrop = recropDrawing(services, id, [topRight, topLeft, bottomRight, bottomLeft]);

    await expect(recrop).rejects.toThrow(RangeError);
  });
});

describe('renderDrawing', () => {
  test('renders a synced rotation', async () => {
    const { services, id } = await createSavedDrawing();
    await applyRemoteChange(services, id, { rotation: 180 });

    await renderDrawing(services, id);

    const colors = await readSampleColors(await readPage(services, id));
    expect(colors).toEqual(['blue', 'yellow', 'red', 'green']);
  });

  test('clears needsRender without a new timestamp', async () => {
    const { services, id } = await createSavedDrawing();
    await applyRemoteChange(services, id, { rotation: 180 });
    const { fieldUpdatedAt } = await readDrawing(services, id);

    await renderDrawing(services, id);

    expect(await readDrawing(services, id)).toMatchObject({ needsRender: false, fieldUpdatedAt });
  });
});

describe('a change during a render', () => {
  test('a rotation applies to corners that sync has just changed', async () => {
    const { services, id } = await createSavedDrawing();
    runDuringNextRender(services, () =>
      applyRemoteChange(services, id, { corners: FULL_FRAME_CORNERS }),
    );

    await rotateDrawing(services, id);

    expect(await readDrawing(services, id)).toMatchObject({
      rotation: 90,
      imageWidth: 480,
      imageHeight: 640,
      needsRender: false,
    });
  });

  test('a re-crop applies a rotation that sync has just changed', async () => {
    const { services, id, drawing } = await createSavedDrawing();
    runDuringNextRender(services, () => applyRemoteChange(services, id, { rotation: 270 }));

    await recropDrawing(services, id, drawing.corners);

    const colors = await readSampleColors(await readPage(services, id));
    expect(colors).toEqual(['green', 'blue', 'yellow', 'red']);
  });

  test('a purge leaves no file', async () => {
    const { services, id } = await createSavedDrawing();
    runDuringNextRender(services, async () => {
      await deleteAndPurgeDrawing(services, id);
    });

    await rotateDrawing(services, id);

    expect(services.files.listAllFiles()).toEqual(['file:///cache/source.jpg']);
  });

  test('a title keeps its text and its newer timestamp', async () => {
    const { services, id, drawing } = await createSavedDrawing();
    runDuringNextRender(services, () => editDrawings(services, [id], { title: 'Spotty' }));

    await rotateDrawing(services, id);

    const { title, fieldUpdatedAt } = await readDrawing(services, id);
    expect(title).toBe('Spotty');
    expect(fieldUpdatedAt.title).toBeGreaterThan(drawing.fieldUpdatedAt.title);
  });

  test('a lapse that makes the artist read-only rejects the rotation', async () => {
    const { services, id } = await createSavedDrawing();
    await setTestPremium(services, true);
    await applyRemoteChange(services, id, { artistId: (await addTestArtist(services, 'Leo')).id });
    runDuringNextRender(services, () => setTestPremium(services, false));

    await expect(rotateDrawing(services, id)).rejects.toMatchObject({ reason: 'readOnlyArtist' });
  });
});
