import { and, eq, ne, sql, type SQL } from 'drizzle-orm';

import { isPurged, type SyncRecord } from '@/features/records';
import { voiceNotes } from '@/lib/database/schema/records';
import { type SyncFile, syncFiles } from '@/lib/database/schema/sync';
import type { Transaction } from '@/lib/database/types';

import { findServerRecord } from './serverRecords';

type FileUsage = Pick<SyncFile, 'path' | 'recordId' | 'usage'>;

/** Returns the condition that selects the required files that iCloud has, or those that it lacks. */
export function matchRequiredFiles({ isInCloud }: Pick<SyncFile, 'isInCloud'>): SQL | undefined {
  return and(eq(syncFiles.usage, 'required'), eq(syncFiles.isInCloud, isInCloud));
}

/**
 * Schedules the transfers that follow from `record`, which iCloud has or is about to get. A file
 * leaves iCloud only if `isSaved`, because until then an undeletion elsewhere can still win.
 */
export async function updateFileUsage(
  transaction: Transaction,
  record: SyncRecord,
  isSaved: boolean,
): Promise<void> {
  for (const file of await listFileUsages(transaction, record)) {
    if (file.usage === 'obsolete' && !isSaved) continue;
    const columns = { ...file, isPending: true };
    await transaction.db
      .insert(syncFiles)
      .values(columns)
      .onConflictDoUpdate({ target: syncFiles.path, set: columns });
    transaction.reportChange({ table: 'syncFiles' });
  }
}

async function listFileUsages(transaction: Transaction, record: SyncRecord): Promise<FileUsage[]> {
  const { db } = transaction;
  const { table, id, fields } = record;
  switch (table) {
    case 'artists': {
      const replacedAvatars = await db
        .select()
        .from(syncFiles)
        .where(
          and(
            sql`${syncFiles.path} glob 'avatars/*'`,
            eq(syncFiles.recordId, id),
            eq(syncFiles.usage, 'required'),
            ne(syncFiles.path, fields.avatarRef),
          ),
        );
      const usages = replacedAvatars.map(({ path }) => describeUsage(path, id, false));
      if (fields.avatarKind === 'photo') usages.push(describeUsage(fields.avatarRef, id, true));
      return usages;
    }
    case 'drawings': {
      const notes = await db
        .select({ id: voiceNotes.id, path: voiceNotes.path })
        .from(voiceNotes)
        .where(and(eq(voiceNotes.drawingId, id), eq(voiceNotes.deleted, false)));
      return [{ id, path: fields.originalPath }, ...notes].map((file) =>
        describeUsage(file.path, file.id, !isPurged(record)),
      );
    }
    case 'voiceNotes': {
      const drawing = await findServerRecord(transaction, 'drawings', fields.drawingId);
      const isDrawingPurged = drawing !== null && isPurged(drawing);
      return [describeUsage(fields.path, id, !fields.deleted && !isDrawingPurged)];
    }
  }
}

function describeUsage(path: string, recordId: string, isRequired: boolean): FileUsage {
  return { path, recordId, usage: isRequired ? 'required' : 'obsolete' };
}
