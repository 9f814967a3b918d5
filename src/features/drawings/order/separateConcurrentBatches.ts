import { eq, gte } from 'drizzle-orm';
import { groupBy } from 'es-toolkit/array';

import { type ReceivedDrawing, receivedDrawings } from '@/lib/database/schema/local';
import { type Drawing, drawings } from '@/lib/database/schema/records';
import { getFieldTimestamp } from '@/lib/database/syncedFields';
import type { Transaction } from '@/lib/database/types';

import { getDrawings, getNextPosition } from '../services/drawingQueries';
import { updateDrawings } from '../services/undo';
import { listUnpurgedDrawings } from './positions';

/** Adds a newly inserted drawing to the batch that `separateConcurrentBatches` examines next. */
export async function markAsReceived({ db }: Transaction, entry: ReceivedDrawing): Promise<void> {
  await db.insert(receivedDrawings).values(entry);
}

/**
 * Two devices that add drawings offline give them the same positions, which interleaves the two
 * batches. This moves the batch that started later after the other. Call it once `source` has
 * delivered all of its drawings.
 */
export async function separateConcurrentBatches(
  transaction: Transaction,
  source: ReceivedDrawing['source'],
): Promise<void> {
  const entries = await transaction.db
    .delete(receivedDrawings)
    .where(eq(receivedDrawings.source, source))
    .returning();
  const receivedIds = entries.map(({ drawingId }) => drawingId);
  const receivedIdSet = new Set(receivedIds);
  const isReceived = ({ id }: Drawing): boolean => receivedIdSet.has(id);
  const batches = groupBy(await getDrawings(transaction, receivedIds), ({ artistId }) => artistId);

  for (const [artistId, batch] of Object.entries(batches)) {
    const minPosition = Math.min(...batch.map(({ position }) => position));
    const condition = gte(drawings.position, minPosition);
    const orderedDrawings = await listUnpurgedDrawings(transaction, artistId, condition);
    const firstPosition = await getNextPosition(transaction, artistId);
    await updateDrawings(transaction, findLaterBatch(orderedDrawings, isReceived), (_, index) => ({
      position: firstPosition + index,
    }));
  }
}

/** The batches start where a received and a local drawing have the same position. */
function findLaterBatch(
  orderedDrawings: Drawing[],
  isReceived: (drawing: Drawing) => boolean,
): Drawing[] {
  const startIndex = orderedDrawings.findIndex((drawing, index) => {
    const previous = orderedDrawings[index - 1];
    return (
      index > 0 &&
      previous.position === drawing.position &&
      isReceived(previous) !== isReceived(drawing) &&
      // Two drags to the same gap also give equal positions.
      [previous, drawing].some(hasInitialPosition)
    );
  });
  if (startIndex === -1) return [];

  const isBatchReceived = isReceived(orderedDrawings[startIndex]);
  return orderedDrawings
    .slice(startIndex)
    .filter((drawing) => isReceived(drawing) === isBatchReceived);
}

function hasInitialPosition(drawing: Drawing): boolean {
  return getFieldTimestamp(drawing, 'position') === getFieldTimestamp(drawing, 'savedAt');
}
