import { groupBy } from 'es-toolkit/array';

import { findActiveArtist } from '@/features/artists';
import {
  type Access,
  assertCanEditArtist,
  canEditArtist,
  getRemainingDrawingCount,
  PremiumRequiredError,
  readAccess,
} from '@/features/premium';
import { findRecord, updateRecords } from '@/lib/database/records';
import type { Drawing } from '@/lib/database/schema/records';
import type { ReadContext, Transaction } from '@/lib/database/types';
import type { Services } from '@/lib/services/types';

import { countDrawings, getDrawings, getNextPosition } from '../services/drawingQueries';
import type { Deletion } from './deleteDrawings';
import { isRecentlyDeleted } from './retention';

/**
 * Restores those of `ids` that are in Recently deleted, or none of them if they exceed the
 * remaining quota. Returns the id of the artist that received each one.
 */
export function undeleteDrawings({ database }: Services, ids: string[]): Promise<string[]> {
  return database.write(async (transaction) => {
    const deletedDrawings = (await getDrawings(transaction, ids)).filter(isRecentlyDeleted);
    await assertRemainingQuota(transaction, deletedDrawings.length);
    return undeleteRecords(transaction, deletedDrawings);
  });
}

/** Needs no quota unless drawings were added since, so it also works above the free limit. */
export function undoDeletion(
  { database }: Services,
  { ids, previousDrawingCount }: Deletion,
): Promise<void> {
  return database.write(async (transaction) => {
    const deletedDrawings = (await getDrawings(transaction, ids)).filter(isRecentlyDeleted);
    if ((await countDrawings(transaction)) + deletedDrawings.length > previousDrawingCount) {
      await assertRemainingQuota(transaction, deletedDrawings.length);
    }
    await undeleteRecords(transaction, deletedDrawings);
  });
}

async function assertRemainingQuota(context: ReadContext, drawingCount: number): Promise<void> {
  if (drawingCount > getRemainingDrawingCount(await readAccess(context))) {
    throw new PremiumRequiredError('drawingLimit');
  }
}

async function undeleteRecords(
  transaction: Transaction,
  deletedDrawings: Drawing[],
): Promise<string[]> {
  const access = await readAccess(transaction);
  const fields = { deleted: false, deletedAt: null, purgedAt: null };
  const receivingArtistIds: string[] = [];

  for (const [ownerId, group] of Object.entries(
    groupBy(deletedDrawings, (drawing) => drawing.artistId),
  )) {
    const artistId = await findReceivingArtistId(transaction, access, ownerId);
    assertCanEditArtist(access, artistId);
    const nextPosition = await getNextPosition(transaction, artistId);
    await updateRecords(transaction, 'drawings', group, (_, index) =>
      artistId === ownerId ? fields : { ...fields, artistId, position: nextPosition + index },
    );
    receivingArtistIds.push(...group.map(() => artistId));
  }
  return receivingArtistIds;
}

/** Returns `ownerId`, or an editable artist's id if that artist is deleted. */
async function findReceivingArtistId(
  context: ReadContext,
  access: Access,
  ownerId: string,
): Promise<string> {
  const owner = await findRecord(context, 'artists', ownerId);
  if (owner && !owner.deleted) return ownerId;

  const activeArtist = await findActiveArtist(context);
  const artistId =
    activeArtist && canEditArtist(access, activeArtist.id) ? activeArtist.id : access.firstArtistId;
  if (artistId === null)
    throw new Error(`no artist exists to receive the drawings of ownerId ${ownerId}`);
  return artistId;
}
