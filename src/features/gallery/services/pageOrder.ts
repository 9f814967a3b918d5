import { difference, intersection } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';

import {
  getDrawing,
  getDrawings,
  matchSketchbook,
  listDrawingIds,
  PAGE_ORDER,
} from '@/features/drawings';
import { assertCanEditArtist, readAccess } from '@/features/premium';
import { updateRecord, updateRecords } from '@/lib/database/records';
import { drawings } from '@/lib/database/schema/records';
import type { Transaction } from '@/lib/database/types';
import type { Services } from '@/lib/services/types';

import { applyMoves, type Move } from '../utils/moves';

const MIN_POSITION_GAP = 1e-6;

/** Saves `moves` together. Each changes one position, unless the pages must be renumbered. */
export function saveMoves(services: Services, artistId: string, moves: Move[]): Promise<void> {
  return editPageOrder(services, artistId, async (transaction, currentIds) => {
    let orderedIds = currentIds;
    for (const move of moves) {
      const fromIndex = orderedIds.indexOf(move.id);
      orderedIds = applyMoves(orderedIds, [move]);
      const toIndex = orderedIds.indexOf(move.id);
      if (toIndex !== fromIndex) await writePosition(transaction, orderedIds, toIndex);
    }
  });
}

/**
 * Puts the oldest drawing first. Drawings with the same date keep their order. Returns the
 * previous order for `restorePageOrder`, or null if the pages were already sorted.
 */
export function sortByDrawnDate(services: Services, artistId: string): Promise<string[] | null> {
  return editPageOrder(services, artistId, async (transaction, currentIds) => {
    const sortedRows = await transaction.db
      .select({ id: drawings.id })
      .from(drawings)
      .where(matchSketchbook(artistId))
      .orderBy(drawings.drawnAt, ...PAGE_ORDER);
    const sortedIds = sortedRows.map(({ id }) => id);
    if (isEqual(sortedIds, currentIds)) return null;

    await renumberPages(transaction, sortedIds);
    return currentIds;
  });
}

/** Returns to the order of `previousIds`. Drawings that were added since stay at the end. */
export function restorePageOrder(
  services: Services,
  artistId: string,
  previousIds: string[],
): Promise<void> {
  return editPageOrder(services, artistId, (transaction, currentIds) =>
    renumberPages(transaction, [
      ...intersection(previousIds, currentIds),
      ...difference(currentIds, previousIds),
    ]),
  );
}

function editPageOrder<Result>(
  { database }: Services,
  artistId: string,
  writeOrder: (transaction: Transaction, currentIds: string[]) => Promise<Result>,
): Promise<Result> {
  return database.write(async (transaction) => {
    assertCanEditArtist(await readAccess(transaction), artistId);
    return writeOrder(transaction, await listDrawingIds(transaction, artistId));
  });
}

/** Gives the drawing at `index` a position between those of its neighbors in `orderedIds`. */
async function writePosition(
  transaction: Transaction,
  orderedIds: string[],
  index: number,
): Promise<void> {
  async function findPosition(id: string | undefined): Promise<number | null> {
    return id === undefined ? null : (await getDrawing(transaction, id)).position;
  }

  const position = calculatePosition(
    await findPosition(orderedIds[index - 1]),
    await findPosition(orderedIds[index + 1]),
  );
  if (position === null) return renumberPages(transaction, orderedIds);

  const drawing = await getDrawing(transaction, orderedIds[index]);
  await updateRecord(transaction, 'drawings', drawing, { position });
}

/** Returns null if the neighbors are too close, as when two devices chose the same position. */
function calculatePosition(previous: number | null, next: number | null): number | null {
  if (next === null) return (previous ?? 0) + 1;
  if (previous === null) return next - 1;
  const midpoint = (previous + next) / 2;
  return midpoint - previous < MIN_POSITION_GAP ? null : midpoint;
}

async function renumberPages(transaction: Transaction, orderedIds: string[]): Promise<void> {
  const positions = new Map(orderedIds.map((id, index) => [id, index + 1]));
  const movedDrawings = (await getDrawings(transaction, orderedIds)).filter(
    ({ id, position }) => position !== positions.get(id),
  );
  await updateRecords(transaction, 'drawings', movedDrawings, ({ id }) => ({
    position: positions.get(id),
  }));
}
