import { and, eq, isNotNull, lte } from 'drizzle-orm';

import { updateRecord } from '@/lib/database/records';
import { drawings, voiceNotes } from '@/lib/database/schema/records';
import { readSettings } from '@/lib/database/settings';
import type { Services } from '@/lib/services/types';

import { RETENTION_MS } from './retention';

/** Deletes the files of purged drawings and deleted voice notes. */
export function deletePurgedFiles({ database, files }: Services): Promise<void> {
  return database.write(async (transaction) => {
    const { sql, now } = transaction;
    const { syncEnabled, lastSyncAt } = await readSettings(transaction);
    const cutoff = syncEnabled ? Math.max(lastSyncAt ?? 0, now - RETENTION_MS) : now;

    const deletedVoiceNotes = await sql
      .select()
      .from(voiceNotes)
      .where(and(eq(voiceNotes.deleted, true), lte(voiceNotes.updatedAt, cutoff)));
    for (const { path } of deletedVoiceNotes) await files.deleteFile(files.getDocumentUri(path));

    const purgedDrawings = await sql
      .select()
      .from(drawings)
      .where(
        and(
          eq(drawings.deleted, true),
          lte(drawings.purgedAt, cutoff),
          isNotNull(drawings.imagePath),
        ),
      );
    for (const drawing of purgedDrawings) {
      for (const path of [drawing.originalPath, drawing.imagePath, drawing.thumbPath]) {
        if (path !== null) await files.deleteFile(files.getDocumentUri(path));
      }
      await updateRecord(transaction, 'drawings', drawing, {
        imagePath: null,
        thumbPath: null,
        needsRender: true,
      });
    }
  });
}
