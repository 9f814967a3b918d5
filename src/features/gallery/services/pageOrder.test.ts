import { setTestPremium } from '@dev/stand-ins/billing/nodeBilling';
import { createTestServices } from '@dev/testing/createTestServices';
import {
  addDrawingsWithFields,
  addTestArtist,
  addTestDrawing,
  addTestDrawings,
  createTwoArtists,
} from '@dev/testing/fixtures';
import { listPageIds } from '@dev/testing/queries';
import fc from 'fast-check';

import { deleteDrawings, editDrawings, getDrawings, undeleteDrawings } from '@/features/drawings';

import { undoChanges } from './bulkActions';
import { saveMoves, sortByDrawnDate } from './pageOrder';

/** Creates one drawing at each of the ascending `positions`. */
async function createSketchbook(positions: number[]) {
  const services = createTestServices();
  const { id: artistId } = await addTestArtist(services);
  const fieldSets = positions.map((position) => ({ position }));
  const ids = await addDrawingsWithFields(services, artistId, fieldSets);

  return {
    services,
    artistId,
    ids,
    readOrder: () => listPageIds(services, artistId),
    /** In the order of `ids`. */
    async readPositions() {
      const drawings = await services.database.read((context) => getDrawings(context, ids));
      return drawings.map(({ position }) => position);
    },
  };
}

describe('saveMoves', () => {
  test.each([
    ['the midpoint of its new neighbors', 3, 1, [1, 2, 3, 1.5]],
    ['the minimum minus 1 at the start', 2, 0, [1, 2, 0, 4]],
    ['the maximum plus 1 at the end', 0, 3, [5, 2, 3, 4]],
  ])('gives a moved page %s', async (_title, fromIndex, toIndex, expectedPositions) => {
    const { services, artistId, ids, readPositions } = await createSketchbook([1, 2, 3, 4]);

    await saveMoves(services, artistId, [{ id: ids[fromIndex], toIndex }]);

    expect(await readPositions()).toEqual(expectedPositions);
  });

  test('keeps the position of a page that is dropped where it was', async () => {
    const { services, artistId, ids, readPositions } = await createSketchbook([1, 2, 9]);

    await saveMoves(services, artistId, [{ id: ids[1], toIndex: 1 }]);

    expect(await readPositions()).toEqual([1, 2, 9]);
  });

  test('keeps a gap of exactly 1e-6', async () => {
    const { services, artistId, ids, readPositions } = await createSketchbook([0, 2e-6, 9]);

    await saveMoves(services, artistId, [{ id: ids[2], toIndex: 1 }]);

    expect(await readPositions()).toEqual([0, 2e-6, 1e-6]);
  });

  test('renumbers the pages when the gap would fall below 1e-6', async () => {
    const { services, artistId, ids, readPositions } = await createSketchbook([0, 1.9e-6, 9]);

    await saveMoves(services, artistId, [{ id: ids[2], toIndex: 1 }]);

    expect(await readPositions()).toEqual([7, 9, 8]);
  });

  test('renumbers the pages when the neighbors have equal positions', async () => {
    const { services, artistId, ids, readPositions } = await createSketchbook([7, 7, 9]);

    await saveMoves(services, artistId, [{ id: ids[2], toIndex: 1 }]);

    expect(await readPositions()).toEqual([7, 9, 8]);
  });

  test('ignores the move of a drawing that was deleted meanwhile', async () => {
    const { services, artistId, ids, readPositions } = await createSketchbook([1, 2, 3]);
    await deleteDrawings(services, [ids[2]]);

    await saveMoves(services, artistId, [{ id: ids[2], toIndex: 0 }]);

    expect(await readPositions()).toEqual([1, 2, 3]);
  });

  test('rejects the moves of a read-only artist', async () => {
    const { services, leo } = await createTwoArtists();
    const [id] = await addTestDrawings(services, leo.id, 2);
    await setTestPremium(services, false);

    await expect(saveMoves(services, leo.id, [{ id, toIndex: 1 }])).rejects.toMatchObject({
      reason: 'readOnlyArtist',
    });
  });

  test('stores the expected order after any sequence of moves', async () => {
    const pageCount = 6;
    // Equal and nearly equal positions make renumbering frequent.
    const position = fc.constantFrom(-3, 1, 1 + 1e-6, 1 + 8e-6, 2, 50);
    const positions = fc.array(position, { minLength: pageCount, maxLength: pageCount });
    const pageIndex = fc.nat(pageCount - 1);
    const batches = fc.array(fc.array(fc.tuple(pageIndex, pageIndex)), { maxLength: 4 });

    const property = fc.asyncProperty(positions, batches, async (initialPositions, moveBatches) => {
      const sortedPositions = [...initialPositions].sort((first, second) => first - second);
      const { services, artistId, ids, readOrder } = await createSketchbook(sortedPositions);
      const expectedIds = [...ids];

      for (const batch of moveBatches) {
        const moves = batch.map(([fromIndex, toIndex]) => {
          const [id] = expectedIds.splice(fromIndex, 1);
          expectedIds.splice(toIndex, 0, id);
          return { id, toIndex };
        });
        await saveMoves(services, artistId, moves);

        expect(await readOrder()).toEqual(expectedIds);
      }
    });
    await fc.assert(property, { seed: 4, numRuns: 60 });
  });
});

describe('sortByDrawnDate', () => {
  test('puts the oldest drawing first', async () => {
    const { services, artistId, ids, readOrder } = await createSketchbook([1, 2, 3]);
    await editDrawings(services, [ids[1]], { drawnAt: '2023-12-31' });
    await editDrawings(services, [ids[2]], { drawnAt: '2023-02-01' });

    await sortByDrawnDate(services, artistId);

    expect(await readOrder()).toEqual([ids[2], ids[1], ids[0]]);
  });

  test('keeps the page order of drawings with the same date', async () => {
    const { services, artistId, ids, readOrder } = await createSketchbook([1, 2, 3]);
    await saveMoves(services, artistId, [{ id: ids[1], toIndex: 0 }]);
    await editDrawings(services, [ids[2]], { drawnAt: '2023-02-01' });

    await sortByDrawnDate(services, artistId);

    expect(await readOrder()).toEqual([ids[2], ids[1], ids[0]]);
  });

  test('changes nothing when the pages are already sorted', async () => {
    const { services, artistId } = await createSketchbook([1, 2, 3]);

    expect(await sortByDrawnDate(services, artistId)).toEqual([]);
  });
});

describe('Undo', () => {
  test('returns a page that was moved twice to its first position', async () => {
    const { services, artistId, ids, readPositions } = await createSketchbook([1, 2, 3]);
    const moves = [2, 1].map((toIndex) => ({ id: ids[0], toIndex }));

    await undoChanges(services, await saveMoves(services, artistId, moves));

    expect(await readPositions()).toEqual([1, 2, 3]);
  });

  test('keeps a drawing that was added after the sort at the end', async () => {
    const { services, artistId, ids, readOrder } = await createSketchbook([10, 20]);
    await editDrawings(services, [ids[1]], { drawnAt: '2023-02-01' });
    const changes = await sortByDrawnDate(services, artistId);
    const addedDrawing = await addTestDrawing(services, artistId);

    await undoChanges(services, changes);

    expect(await readOrder()).toEqual([ids[0], ids[1], addedDrawing.id]);
  });
});

describe('undeleted pages', () => {
  /** Creates the pages A to E and deletes `deletedLetters`. A later drawing is written as "+". */
  async function createDeletedPages(deletedLetters: string) {
    const { services, artistId, ids, readOrder } = await createSketchbook([1, 2, 3, 4, 5]);
    const letters = 'ABCDE';
    const deletedIds = ids.filter((_id, index) => deletedLetters.includes(letters[index]));
    await deleteDrawings(services, deletedIds);

    async function undeleteAndReadOrder() {
      await undeleteDrawings(services, deletedIds);
      return (await readOrder()).map((id) => letters[ids.indexOf(id)] ?? '+').join('');
    }
    return { services, artistId, ids, undeleteAndReadOrder };
  }

  test('precede the drawings that were added meanwhile', async () => {
    const { services, artistId, undeleteAndReadOrder } = await createDeletedPages('CDE');

    await addTestDrawings(services, artistId, 3);

    expect(await undeleteAndReadOrder()).toBe('ABCDE+++');
  });

  test.each([
    ['follow their previous page after a sort', 'CD', 'EABCD'],
    ['precede their next page after a sort if they were first', 'AB', 'EABCD'],
  ])('%s', async (_title, deletedLetters, expectedOrder) => {
    const { services, artistId, ids, undeleteAndReadOrder } =
      await createDeletedPages(deletedLetters);
    await editDrawings(services, [ids[4]], { drawnAt: '2023-02-01' });

    await sortByDrawnDate(services, artistId);

    expect(await undeleteAndReadOrder()).toBe(expectedOrder);
  });

  test('return between their neighbors after an undone sort', async () => {
    const { services, artistId, ids, undeleteAndReadOrder } = await createDeletedPages('BC');
    await editDrawings(services, [ids[4]], { drawnAt: '2023-02-01' });

    await undoChanges(services, await sortByDrawnDate(services, artistId));

    expect(await undeleteAndReadOrder()).toBe('ABCDE');
  });

  test.each([
    ['into their gap', 'BC', 4, 1, 'ABCED'],
    ['to the start', 'AB', 4, 0, 'EABCD'],
    ['to the end', 'DE', 0, 2, 'BCDEA'],
  ])(
    'stay together after a drag %s',
    async (_title, deletedLetters, fromIndex, toIndex, expectedOrder) => {
      const { services, artistId, ids, undeleteAndReadOrder } =
        await createDeletedPages(deletedLetters);

      await saveMoves(services, artistId, [{ id: ids[fromIndex], toIndex }]);

      expect(await undeleteAndReadOrder()).toBe(expectedOrder);
    },
  );
});
