import { pick } from 'es-toolkit/object';

import { findActiveArtist } from '@/features/artists';
import {
  type Access,
  assertCanEditArtist,
  canEditArtist,
  getRemainingDrawingCount,
  PremiumRequiredError,
  readAccess,
} from '@/features/premium';
import { findRecord, getNextTimestamp, SYNCED_FIELDS, updateRecord } from '@/lib/database/records';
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

/** Rewrites every synced field, so that each is newer than a purge made on another device. */
async function restoreRecords(
  transaction: Transaction,
  deletedDrawings: Drawing[],
): Promise<string[]> {
  const access = await readAccess(transaction);
  const artistIds: string[] = [];

  for (const drawing of deletedDrawings) {
    const destination = await findDestination(transaction, access, drawing);
    assertCanEditArtist(access, destination.artistId);
    const timestamp = getNextTimestamp(transaction.now, drawing);
    const fields = {
      ...pick(drawing, SYNCED_FIELDS.drawings),
      ...destination,
      deleted: false,
      deletedAt: null,
    };
    await updateRecord(transaction, 'drawings', drawing, fields, timestamp);
    if (drawing.voiceNoteId) await rewriteVoiceNote(transaction, drawing.voiceNoteId, timestamp);
    artistIds.push(destination.artistId);
  }
  return artistIds;
}

/** Returns the drawing's former page or, if its artist is deleted, the end of an editable book. */
async function findDestination(
  context: ReadContext,
  access: Access,
  drawing: Drawing,
): Promise<Pick<Drawing, 'artistId' | 'position'>> {
  const artist = await findRecord(context, 'artists', drawing.artistId);
  if (artist && !artist.deleted) return pick(drawing, ['artistId', 'position']);

  const activeArtist = await findActiveArtist(context);
  const artistId =
    activeArtist && canEditArtist(access, activeArtist.id) ? activeArtist.id : access.firstArtistId;
  if (artistId === null) throw new Error(`no artist exists to receive drawing ${drawing.id}`);
  return { artistId, position: await getNextPosition(context, artistId) };
}

async function rewriteVoiceNote(
  transaction: Transaction,
  voiceNoteId: string,
  minTimestamp: number,
): Promise<void> {
  const voiceNote = await findRecord(transaction, 'voiceNotes', voiceNoteId);
  if (!voiceNote) return;
  const timestamp = getNextTimestamp(minTimestamp, voiceNote);
  await updateRecord(transaction, 'voiceNotes', voiceNote, { deleted: false }, timestamp);
}
