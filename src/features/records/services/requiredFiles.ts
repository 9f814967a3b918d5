import { eq } from 'drizzle-orm';

import { findRecord } from '@/lib/database/records';
import { artists } from '@/lib/database/schema/records';
import type { ReadContext } from '@/lib/database/types';

import { findSyncRecord, isPurged, type SyncRecord } from '../schema';

/** Returns the original, audio file or photo avatar that this device keeps for `record`, or null. */
export async function findRequiredPath(
  context: ReadContext,
  record: SyncRecord,
): Promise<string | null> {
  const { table, id, fields } = record;
  switch (table) {
    case 'artists':
      return fields.avatarKind === 'photo' ? fields.avatarRef : null;
    case 'drawings':
      return isPurged(record) ? null : fields.originalPath;
    case 'voiceNotes': {
      const drawing = await findRecord(context, 'drawings', fields.drawingId);
      const isDrawingPurged = drawing !== null && drawing.purgedAt !== null;
      const isNotePurged = fields.deleted && !(await findRecord(context, table, id))?.retention;
      return isDrawingPurged || isNotePurged ? null : fields.path;
    }
  }
}

/** Returns whether this device keeps the file at `path`, which the record with `recordId` named. */
export async function isFileRequired(
  context: ReadContext,
  path: string,
  recordId: string,
): Promise<boolean> {
  const record =
    (await findSyncRecord(context, 'drawings', recordId)) ??
    (await findSyncRecord(context, 'voiceNotes', recordId));
  if (record) return (await findRequiredPath(context, record)) === path;

  // Merging two sketchbooks can move an avatar to another artist.
  return (await context.db.$count(artists, eq(artists.avatarRef, path))) > 0;
}
