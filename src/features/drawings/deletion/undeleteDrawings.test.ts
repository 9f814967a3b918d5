import { setTestPremium } from '@dev/stand-ins/billing/nodeBilling';
import { createTestServices } from '@dev/testing/createTestServices';
import {
  addTestArtist,
  addTestDrawing,
  addTestDrawings,
  setRecordFields,
} from '@dev/testing/fixtures';
import { listPageIds } from '@dev/testing/queries';

import { deleteDrawings } from './deleteDrawings';
import { purgeDrawings } from './purgeDrawings';
import { undeleteDrawings } from './undeleteDrawings';

/** The account is on the free plan afterward, whatever `drawingCount` is. */
async function createSketchbook(drawingCount: number) {
  const services = createTestServices();
  await setTestPremium(services, true);
  const { id: artistId } = await addTestArtist(services);
  const ids = await addTestDrawings(services, artistId, drawingCount);
  await setTestPremium(services, false);
  const readIds = () => listPageIds(services, artistId);
  return { services, artistId, ids, readIds };
}

describe('undeleteDrawings', () => {
  test('returns a drawing to its former page', async () => {
    const { services, ids, readIds } = await createSketchbook(3);
    await deleteDrawings(services, [ids[1]]);

    await undeleteDrawings(services, [ids[1]]);

    expect(await readIds()).toEqual(ids);
  });

  test('appends a deleted artist’s drawing to the active sketchbook', async () => {
    const { services, ids, readIds } = await createSketchbook(2);
    await setTestPremium(services, true);
    const leo = await addTestArtist(services, 'Leo');
    const { id } = await addTestDrawing(services, leo.id);
    await deleteDrawings(services, [id]);
    await setRecordFields(services, 'artists', leo.id, { deleted: true });

    await undeleteDrawings(services, [id]);

    expect(await readIds()).toEqual([...ids, id]);
  });

  test('ignores a purged drawing', async () => {
    const { services, ids, readIds } = await createSketchbook(1);
    await deleteDrawings(services, ids);
    await purgeDrawings(services, ids);

    await undeleteDrawings(services, ids);

    expect(await readIds()).toEqual([]);
  });
});

describe('without Premium', () => {
  test('undeleting works above the free limit, also one drawing at a time', async () => {
    const { services, ids, readIds } = await createSketchbook(40);
    await deleteDrawings(services, [ids[0]]);
    await deleteDrawings(services, [ids[1]]);

    await undeleteDrawings(services, [ids[0]]);
    await undeleteDrawings(services, [ids[1]]);

    expect(await readIds()).toHaveLength(40);
  });

  test('after an addition, none of the drawings returns if they exceed the quota', async () => {
    const { services, artistId, ids, readIds } = await createSketchbook(30);
    await deleteDrawings(services, ids.slice(0, 2));
    await addTestDrawing(services, artistId);

    await expect(undeleteDrawings(services, ids.slice(0, 2))).rejects.toMatchObject({
      reason: 'drawingLimit',
    });
    expect(await readIds()).toHaveLength(29);
  });

  test('after an addition, a drawing can use the last free page', async () => {
    const { services, artistId, ids, readIds } = await createSketchbook(29);
    await deleteDrawings(services, [ids[0]]);
    await addTestDrawing(services, artistId);

    await undeleteDrawings(services, [ids[0]]);

    expect(await readIds()).toHaveLength(30);
  });

  test('two drawings cannot both return to the one free page', async () => {
    const { services, artistId, ids } = await createSketchbook(30);
    await deleteDrawings(services, [ids[0]]);
    const { id } = await addTestDrawing(services, artistId);
    await deleteDrawings(services, [id]);
    await undeleteDrawings(services, [ids[0]]);

    await expect(undeleteDrawings(services, [id])).rejects.toMatchObject({
      reason: 'drawingLimit',
    });
  });
});
