import { and, eq, exists, or } from 'drizzle-orm';
import { pick } from 'es-toolkit/object';

import { findRecord, updateRecord } from '@/lib/database/records';
import { artists, drawings } from '@/lib/database/schema/records';
import { ERASED_PROFILE } from '@/lib/database/syncedFields';
import type { Transaction } from '@/lib/database/types';
import { deletionStrings } from '@/shared/strings/deletion';

import type { SyncRecord } from '../schema';

/**
 * Undeletes each artist that one device deleted while another gave them a drawing. A version 1
 * device does the same but leaves the name erased, so this also completes its undeletions.
 */
export async function undeleteArtistsWithDrawings(transaction: Transaction): Promise<void> {
  const { db } = transaction;
  const visibleDrawings = db
    .select({ id: drawings.id })
    .from(drawings)
    .where(and(eq(drawings.deleted, false), eq(drawings.artistId, artists.id)));
  const returningArtists = await db
    .select()
    .from(artists)
    .where(
      or(
        and(eq(artists.deleted, true), exists(visibleDrawings)),
        and(eq(artists.deleted, false), eq(artists.name, ERASED_PROFILE.name)),
      ),
    );

  for (const artist of returningArtists) {
    const { name, birthday, formerProfile } = artist;
    await updateRecord(transaction, 'artists', artist, {
      deleted: false,
      name: name || formerProfile?.name || deletionStrings.unnamedArtist,
      birthday: birthday ?? formerProfile?.birthday ?? null,
      formerProfile: null,
    });
  }
}

/** Undeletes the artist of a backup's `record`, if they are deleted, with the backup's profile. */
export async function undeleteArtist(transaction: Transaction, record: SyncRecord): Promise<void> {
  const artist = await findRecord(transaction, 'artists', record.id);
  if (record.table !== 'artists' || !artist?.deleted) return;

  await updateRecord(transaction, 'artists', artist, {
    ...pick(record.fields, ['name', 'birthday', 'avatarKind', 'avatarRef']),
    ...artist.formerProfile,
    deleted: false,
    formerProfile: null,
  });
}
