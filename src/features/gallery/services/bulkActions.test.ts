import { createTestDevice } from '@dev/testing/createTestServices';
import {
  addTestArtist,
  addTestDrawing,
  addTestDrawings,
  deleteDocument,
} from '@dev/testing/fixtures';
import { NOOP_TASK_CONTROL } from '@dev/testing/progress';
import { readDrawing } from '@dev/testing/queries';

import { editDrawings, getDrawings } from '@/features/drawings';
import { StorageFullError } from '@/shared/errors';

import { rotateDrawings, setDrawingFields, setLightMode, undoChanges } from './bulkActions';

async function createTwoDrawings() {
  const services = createTestDevice();
  const ids = await addTestDrawings(services, (await addTestArtist(services)).id, 2);
  const readDrawings = () => services.database.read((context) => getDrawings(context, ids));
  return { services, ids, readDrawings };
}

describe('setDrawingFields', () => {
  const YEAR = { drawnAt: '2021-07-02', drawnPrecision: 'year' } as const;
  const MONTH = { drawnAt: '2023-03-16', drawnPrecision: 'month' } as const;
  const SAVED_DAY = { drawnAt: '2025-06-15', drawnPrecision: 'day' } as const;

  test('is undone to the previous date of each drawing', async () => {
    const { services, ids, readDrawings } = await createTwoDrawings();
    await editDrawings(services, [ids[0]], MONTH);

    await undoChanges(services, await setDrawingFields(services, ids, YEAR));

    expect(await readDrawings()).toMatchObject([MONTH, SAVED_DAY]);
  });

  test('is not undone for a drawing whose date has changed again', async () => {
    const { services, ids, readDrawings } = await createTwoDrawings();
    const changes = await setDrawingFields(services, ids, YEAR);
    await editDrawings(services, [ids[1]], MONTH);

    await undoChanges(services, changes);

    expect(await readDrawings()).toMatchObject([SAVED_DAY, MONTH]);
  });
});

describe('setLightMode', () => {
  test('skips a drawing that already has the mode', async () => {
    const { services, ids } = await createTwoDrawings();
    await setLightMode(services, [ids[0]], 'clean', NOOP_TASK_CONTROL);

    const changes = await setLightMode(services, ids, 'clean', NOOP_TASK_CONTROL);

    expect(changes).toMatchObject([{ id: ids[1] }]);
  });
});

describe('rotateDrawings', () => {
  test('rotates nothing if one original has not arrived', async () => {
    const services = createTestDevice();
    const artist = await addTestArtist(services);
    const first = await addTestDrawing(services, artist.id);
    const second = await addTestDrawing(services, artist.id);
    await deleteDocument(services, second.originalPath);

    await expect(
      rotateDrawings(services, [first.id, second.id], NOOP_TASK_CONTROL),
    ).rejects.toThrow(second.originalPath);

    expect((await readDrawing(services, first.id)).rotation).toBe(0);
  });

  test('rotates nothing if the second render fails', async () => {
    const { services, ids, readDrawings } = await createTwoDrawings();
    jest
      .spyOn(services.files, 'getFreeByteCount')
      .mockResolvedValueOnce(1e9)
      .mockResolvedValueOnce(0);

    await expect(rotateDrawings(services, ids, NOOP_TASK_CONTROL)).rejects.toThrow(
      StorageFullError,
    );

    expect(await readDrawings()).toMatchObject([{ rotation: 0 }, { rotation: 0 }]);
  });

  test('is undone with a new render', async () => {
    const { services, ids, readDrawings } = await createTwoDrawings();
    const changes = await rotateDrawings(services, ids, NOOP_TASK_CONTROL);
    const [rotated] = await readDrawings();

    await undoChanges(services, changes);

    const [reverted] = await readDrawings();
    expect(reverted).toMatchObject({ rotation: 0, needsRender: false });
    expect(reverted.imagePath).not.toBe(rotated.imagePath);
  });

  test('finishes the current drawing and skips the rest when aborted', async () => {
    const { services, ids, readDrawings } = await createTwoDrawings();
    const controller = new AbortController();

    await rotateDrawings(services, ids, {
      signal: controller.signal,
      reportProgress: () => controller.abort(),
    });

    expect(await readDrawings()).toMatchObject([{ rotation: 90 }, { rotation: 0 }]);
  });
});
