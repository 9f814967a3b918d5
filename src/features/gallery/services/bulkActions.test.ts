import { setTestPremium } from '@dev/stand-ins/billing/nodeBilling';
import {
  addTestArtist,
  addTestDrawing,
  addTestDrawings,
  createTwoArtists,
} from '@dev/testing/fixtures';
import { NOOP_TASK_CONTROL } from '@dev/testing/progress';
import { listPageIds, readDrawing } from '@dev/testing/queries';
import { createTestDevice } from '@dev/testing/syncFixtures';

import { getDrawings } from '@/features/drawings';

import { moveDrawingsToArtist, rotateDrawings } from './bulkActions';

describe('moveDrawingsToArtist', () => {
  async function createTwoSketchbooks() {
    const { services, mia, leo } = await createTwoArtists();
    const miaIds = await addTestDrawings(services, mia.id, 2);
    const leoIds = await addTestDrawings(services, leo.id, 2);
    return { services, mia, leo, miaIds, leoIds };
  }

  test('appends the drawings to the other sketchbook in order', async () => {
    const { services, leo, miaIds, leoIds } = await createTwoSketchbooks();

    await moveDrawingsToArtist(services, miaIds, leo.id);

    const ids = await listPageIds(services, leo.id);
    expect(ids).toEqual([...leoIds, ...miaIds]);
  });

  test('rejects a move to a read-only artist', async () => {
    const { services, leo, miaIds } = await createTwoSketchbooks();
    await setTestPremium(services, false);

    await expect(moveDrawingsToArtist(services, miaIds, leo.id)).rejects.toMatchObject({
      reason: 'readOnlyArtist',
    });
  });

  test('rejects a move from a read-only artist', async () => {
    const { services, mia, leoIds } = await createTwoSketchbooks();
    await setTestPremium(services, false);

    await expect(moveDrawingsToArtist(services, leoIds, mia.id)).rejects.toMatchObject({
      reason: 'readOnlyArtist',
    });
  });

  test('rejects an artist id that does not exist', async () => {
    const { services, miaIds } = await createTwoSketchbooks();

    await expect(moveDrawingsToArtist(services, miaIds, 'unknown')).rejects.toThrow(
      'no non-deleted artist has id unknown',
    );
  });
});

describe('rotateDrawings', () => {
  test('rotates nothing if one original has not arrived', async () => {
    const services = createTestDevice();
    const artist = await addTestArtist(services);
    const first = await addTestDrawing(services, artist.id);
    const second = await addTestDrawing(services, artist.id);
    await services.files.deleteFile(services.files.getDocumentUri(second.originalPath));

    await expect(
      rotateDrawings(services, [first.id, second.id], NOOP_TASK_CONTROL),
    ).rejects.toThrow(second.originalPath);

    expect((await readDrawing(services, first.id)).rotation).toBe(0);
  });

  test('finishes the current drawing and skips the rest when aborted', async () => {
    const services = createTestDevice();
    const ids = await addTestDrawings(services, (await addTestArtist(services)).id, 2);
    const controller = new AbortController();

    await rotateDrawings(services, ids, {
      signal: controller.signal,
      reportProgress: () => controller.abort(),
    });

    const drawings = await services.database.read((context) => getDrawings(context, ids));
    expect(drawings.map(({ rotation }) => rotation)).toEqual([90, 0]);
  });
});
