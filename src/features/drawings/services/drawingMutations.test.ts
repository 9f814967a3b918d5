import { setTestPremium } from '@dev/stand-ins/billing/nodeBilling';
import { createTestServices } from '@dev/testing/createTestServices';
import {
  addTestArtist,
  addTestDrawing,
  addTestDrawings,
  createTwoArtists,
} from '@dev/testing/fixtures';
import { listPageIds, readDrawing } from '@dev/testing/queries';

import { editDrawings, moveDrawingsToArtist } from './drawingMutations';
import { revertChanges } from './undo';

describe('insertDrawing', () => {
  test('gives a new drawing the maximum position plus 1', async () => {
    const services = createTestServices();
    const artist = await addTestArtist(services);
    await addTestDrawings(services, artist.id, 2);

    const drawing = await addTestDrawing(services, artist.id);

    expect(drawing.position).toBe(3);
  });

  test('defaults drawnAt to the saved date', async () => {
    const services = createTestServices();
    const artist = await addTestArtist(services);

    const drawing = await addTestDrawing(services, artist.id);

    expect(drawing.drawnAt).toBe('2025-06-15');
  });

  test('accepts only one of two concurrent drawings when one free page remains', async () => {
    const services = createTestServices();
    const artist = await addTestArtist(services);
    await addTestDrawings(services, artist.id, 29);

    const results = await Promise.allSettled([
      addTestDrawing(services, artist.id),
      addTestDrawing(services, artist.id),
    ]);

    expect(results.map((result) => result.status)).toEqual(['fulfilled', 'rejected']);
  });
});

describe('editDrawings', () => {
  test('derives searchText from the title and the note', async () => {
    const services = createTestServices();
    const { id } = await addTestDrawing(services, (await addTestArtist(services)).id);

    await editDrawings(services, [id], { title: 'Café' });
    await editDrawings(services, [id], { note: 'Zoë’s' });

    const drawing = await readDrawing(services, id);
    expect(drawing.searchText).toBe('cafe zoes ');
  });

  test('rejects an edit to a second artist’s drawing after a lapse', async () => {
    const { services, leo } = await createTwoArtists();
    const { id } = await addTestDrawing(services, leo.id);
    await setTestPremium(services, false);

    await expect(editDrawings(services, [id], { favorite: true })).rejects.toMatchObject({
      reason: 'readOnlyArtist',
    });
  });
});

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

  test('is undone to the previous page order', async () => {
    const { services, mia, leo, miaIds } = await createTwoSketchbooks();
    const changes = await moveDrawingsToArtist(services, [miaIds[0]], leo.id);

    await services.database.write((transaction) => revertChanges(transaction, changes));

    expect(await listPageIds(services, mia.id)).toEqual(miaIds);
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
