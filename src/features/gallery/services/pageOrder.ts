import { groupBy } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';

import {
  type DrawingChange,
  listDrawingIds,
  matchSketchbook,
  movePage,
  PAGE_ORDER,
  renumberPages,
} from '@/features/drawings';
import { assertCanEditArtist, readAccess } from '@/features/premium';
import { drawings } from '@/lib/database/schema/records';
import type { Transaction } from '@/lib/database/types';
import type { Services } from '@/lib/services/types';

import { applyMoves, type Move } from '../utils/moves';

/** Saves `moves` together. Each changes one position, unless the pages must be renumbered. */
export function saveMoves(
  services: Services,
  artistId: string,
  moves: Move[],
): Promise<DrawingChange[]> {
  return editPageOrder(services, artistId, async (transaction, currentIds) => {
    const changes: DrawingChange[] = [];
    let orderedIds = currentIds;
    for (const move of moves) {
      const fromIndex = orderedIds.indexOf(move.id);
      orderedIds = applyMoves(orderedIds, [move]);
      const toIndex = orderedIds.indexOf(move.id);
      if (toIndex !== fromIndex)
        changes.push(...(await movePage(transaction, orderedIds, toIndex)));
    }
    return mergeChanges(changes);
  });
}

/** Returns one change per drawing, from its first `before` to its last `after`. */
function mergeChanges(changes: DrawingChange[]): DrawingChange[] {
  return Object.values(groupBy(changes, ({ id }) => id)).map((group) => ({
    ...group[0],
    after: group[group.length - 1].after,
  }));
}

/** Puts the oldest drawing first. Drawings with the same date keep their order. */
export function sortByDrawnDate(services: Services, artistId: string): Promise<DrawingChange[]> {
  return editPageOrder(services, artistId, async (transaction, currentIds) => {
    const sortedRows = await transaction.db
      .select({ id: drawings.id })
      .from(drawings)
      .where(matchSketchbook(artistId))
      .orderBy(drawings.drawnAt, ...PAGE_ORDER);
    const sortedIds = sortedRows.map(({ id }) => id);
    return isEqual(sortedIds, currentIds) ? [] : renumberPages(transaction, artistId, sortedIds);
  });
}

function editPageOrder(
  { database }: Services,
  artistId: string,
  writeOrder: (transaction: Transaction, currentIds: string[]) => Promise<DrawingChange[]>,
): Promise<DrawingChange[]> {
  return database.write(async (transaction) => {
    assertCanEditArtist(await readAccess(transaction), artistId);
    return writeOrder(transaction, await listDrawingIds(transaction, artistId));
  });
}
