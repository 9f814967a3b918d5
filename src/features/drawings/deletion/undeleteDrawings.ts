import { groupBy } from 'es-toolkit/array';

import { getReceivingArtistId } from '@/features/artists';
import { getRemainingDrawingCount, PremiumRequiredError, readAccess } from '@/features/premium';
import { updateRecords } from '@/lib/database/records';
import type { Drawing } from '@/lib/database/schema/records';
import type { Transaction } from '@/lib/database/types';
import type { Services } from '@/lib/services/types';

import { getDrawings, getNextPosition } from '../services/drawingQueries';
import { endFreeUndeletion, isRecentlyDeleted } from './recentlyDeleted';

/**
 * Undeletes those of `ids` that are in Recently deleted, and returns the id of the artist that
 * received each one. That is free, unless a drawing has been added since one of them was deleted:
 * it then needs quota for all of them, and counts as an addition itself.
 */
export function undeleteDrawings({ database }: Services, ids: string[]): Promise<string[]> {
  return database.write(async (transaction) => {
    const access = await readAccess(transaction);
    const deletedDrawings = (await getDrawings(transaction, ids)).filter(isRecentlyDeleted);
    const isAddition = deletedDrawings.some(({ retention }) => retention?.needsQuota);
    if (isAddition && deletedDrawings.length > getRemainingDrawingCount(access)) {
      throw new PremiumRequiredError('drawingLimit');
    }

    const receivingArtistIds: string[] = [];
    const drawingsByOwnerId = groupBy(deletedDrawings, (drawing) => drawing.artistId);
    for (const [ownerId, group] of Object.entries(drawingsByOwnerId)) {
      const artistId = await getReceivingArtistId(transaction, ownerId);
      await returnToSketchbook(transaction, group, artistId);
      receivingArtistIds.push(...group.map(() => artistId));
    }
    if (isAddition) await endFreeUndeletion(transaction);
    return receivingArtistIds;
  });
}

async function returnToSketchbook(
  transaction: Transaction,
  deletedDrawings: Drawing[],
  artistId: string,
): Promise<void> {
  const fields = { deleted: false, deletedAt: null };
  const nextPosition = await getNextPosition(transaction, artistId);
  await updateRecords(transaction, 'drawings', deletedDrawings, (drawing, index) =>
    artistId === drawing.artistId
      ? fields
      : { ...fields, artistId, position: nextPosition + index },
  );
}
