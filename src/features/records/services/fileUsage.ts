import { and, eq, ne, sql } from 'drizzle-orm';

import { findRecord } from '@/lib/database/records';
import { type VoiceNote, voiceNotes } from '@/lib/database/schema/records';
import { type SyncFile, syncFiles } from '@/lib/database/schema/sync';
import type { ReadContext, Transaction } from '@/lib/database/types';

import { isPurged, type SyncRecord } from '../schema';

/** Returns the original, audio file or photo avatar that `record` needs, or null if none. */
export async function findRequiredPath(
  context: ReadContext,
  record: SyncRecord,
): Promise<string | null> {
  const { table, fields } = record;
  switch (table) {
    case 'artists':
      return fields.avatarKind === 'photo' && !fields.deleted ? fields.avatarRef : null;
    case 'drawings':
      return isPurged(record) ? null : fields.originalPath;
    case 'voiceNotes': {
      const drawing = await findRecord(context, 'drawings', fields.drawingId);
      const isDrawingPurged = drawing !== null && drawing.purgedAt !== null;
      return fields.deleted || isDrawingPurged ? null : fields.path;
    }
  }
}

/** Schedules a check that the files of `record` are both on this device and in iCloud. */
export async function markRequiredFiles(
  transaction: Transaction,
  previous: SyncRecord | null,
  record: SyncRecord,
): Promise<void> {
  const path = await findRequiredPath(transaction, record);
  if (path === null) return;
  await setUsage(transaction, { path, recordId: record.id, usage: 'required' });

  const isPurgeReverted = previous !== null && isPurged(previous);
  if (!isPurgeReverted) return;
  for (const { id, path, deleted } of await listVoiceNotes(transaction, record.id)) {
    if (!deleted) await setUsage(transaction, { path, recordId: id, usage: 'required' });
  }
}

/**
 * Schedules the deletion of the files that `record` no longer needs. `record` must equal the
 * server's copy: until then, another device can still prevent the purge with a restore.
 */
export async function markObsoleteFiles(
  transaction: Transaction,
  record: SyncRecord,
): Promise<void> {
  const { table, id: recordId, fields } = record;
  if (table === 'artists') {
    await markReplacedAvatars(transaction, recordId, fields.avatarRef);
  } else if (table === 'voiceNotes' && fields.deleted) {
    await setUsage(transaction, { path: fields.path, recordId, usage: 'obsolete' });
  } else if (table === 'drawings' && isPurged(record)) {
    await setUsage(transaction, { path: fields.originalPath, recordId, usage: 'obsolete' });
    for (const { id, path } of await listVoiceNotes(transaction, recordId)) {
      await setUsage(transaction, { path, recordId: id, usage: 'obsolete' });
    }
  }
}

async function markReplacedAvatars(
  { db }: Transaction,
  artistId: string,
  currentAvatarRef: string,
): Promise<void> {
  await db
    .update(syncFiles)
    .set({ usage: 'obsolete', isPending: true })
    .where(
      and(
        sql`${syncFiles.path} glob 'avatars/*'`,
        eq(syncFiles.recordId, artistId),
        eq(syncFiles.usage, 'required'),
        ne(syncFiles.path, currentAvatarRef),
      ),
    );
}

async function setUsage(
  { db, reportChange }: Transaction,
  file: Pick<SyncFile, 'path' | 'recordId' | 'usage'>,
): Promise<void> {
  const columns = { ...file, isPending: true };
  await db
    .insert(syncFiles)
    .values(columns)
    .onConflictDoUpdate({ target: syncFiles.path, set: columns });
  reportChange({ table: 'syncFiles' });
}

function listVoiceNotes({ db }: ReadContext, drawingId: string): Promise<VoiceNote[]> {
  return db.select().from(voiceNotes).where(eq(voiceNotes.drawingId, drawingId));
}
