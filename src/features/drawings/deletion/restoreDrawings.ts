import { findActiveArtist } from '@/features/artists';
import {
  type Access,
  assertCanEditArtist,
  canEditArtist,
  getRemainingDrawingCount,
  PremiumRequiredError,
  readAccess,
} from '@/features/premium';
import { findRecord, updateRecord } from '@/lib/database/records';
import type { Drawing } from '@/lib/database/schema/records';
import type { ReadContext, Transaction } from '@/lib/database/types';
import type { Services } from '@/lib/services/types';

import { getDrawings, getNextPosition } from '../services/drawingQueries';
import { countDrawings, type Deletion } from './deleteDrawings';
import { isRecentlyDeleted } from './retention';

/**
 * Restores those of `ids` that are in Recently deleted, or none of them if they exceed the
 * remaining quota. Returns the id of the artist that received each one.
 */
export function restoreDrawings({ database }: Services, ids: string[]): Promise<string[]> {
  return database.write(async (transaction) => {
    const deletedDrawings = (await getDrawings(transaction, ids)).filter(isRecentlyDeleted);
    await assertRemainingQuota(transaction, deletedDrawings.length);
    return restoreRecords(transaction, deletedDrawings);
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
    await restoreRecords(transaction, deletedDrawings);
  });
}

async function assertRemainingQuota(context: ReadContext, drawingCount: number): Promise<void> {
  if (drawingCount > getRemainingDrawingCount(await readAccess(context))) {
    throw new PremiumRequiredError('drawingLimit');
  }
}

async function restoreRecords(
  transaction: Transaction,
  deletedDrawings: Drawing[],
): Promise<string[]> {
  const access = await readAccess(transaction);
  const artistIds: string[] = [];

  for (const drawing of deletedDrawings) {
    const relocation = await findRelocation(transaction, access, drawing);
    const { artistId } = relocation ?? drawing;
    assertCanEditArtist(access, artistId);
    const fields = { ...relocation, deleted: false, deletedAt: null, purgedAt: null };
    await updateRecord(transaction, 'drawings', drawing, fields);
    artistIds.push(artistId);
  }
  return artistIds;
}

/** Returns the end of an editable sketchbook if the drawing's artist is deleted, or else null. */
async function findRelocation(
  context: ReadContext,
  access: Access,
  drawing: Drawing,
): Promise<Pick<Drawing, 'artistId' | 'position'> | null> {
  const artist = await findRecord(context, 'artists', drawing.artistId);
  if (artist && !artist.deleted) return null;

  const activeArtist = await findActiveArtist(context);
  const artistId =
    activeArtist && canEditArtist(access, activeArtist.id) ? activeArtist.id : access.firstArtistId;
  if (artistId === null) throw new Error(`no artist exists to receive drawing ${drawing.id}`);
  return { artistId, position: await getNextPosition(context, artistId) };
}
