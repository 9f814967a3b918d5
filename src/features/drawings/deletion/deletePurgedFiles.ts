import { and, eq, gt, isNotNull, lte, not, or, type SQL } from 'drizzle-orm';
import { compact } from 'es-toolkit/array';

import { updateRecord } from '@/lib/database/records';
import { drawings, voiceNotes } from '@/lib/database/schema/records';
import { readSettings } from '@/lib/database/settings';
import { matchUnsynced } from '@/lib/database/syncQueue';
import type { ReadContext } from '@/lib/database/types';
import type { Services } from '@/lib/services/types';

import { RETENTION_MS } from './retention';

/**
 * Deletes the images and audio of purged drawings. The transaction keeps a sync from restoring a
 * drawing meanwhile, and `imagePath` is cleared last, so the next call repeats interrupted work.
 */
export function deletePurgedFiles({ database, files }: Services): Promise<void> {
  return database.write(async (transaction) => {
    const { db } = transaction;
    const condition = await createCleanupCondition(transaction);

    for (const drawing of await db.select().from(drawings).where(condition)) {
      const notes = await db.select().from(voiceNotes).where(eq(voiceNotes.drawingId, drawing.id));
      const imagePaths = compact([drawing.originalPath, drawing.imagePath, drawing.thumbPath]);
      for (const path of [...imagePaths, ...notes.map((note) => note.path)]) {
        await files.deleteFile(files.getDocumentUri(path));
      }
      if (drawing.imagePath === null) continue;
      // A restore from another device can still bring the row back, to be rendered again.
      await updateRecord(transaction, 'drawings', drawing, {
        imagePath: null,
        thumbPath: null,
        needsRender: true,
      });
    }
  });
}

/** Selects the purged drawings that can still have files, and whose files may be deleted now. */
async function createCleanupCondition(context: ReadContext): Promise<SQL | undefined> {
  const { syncEnabled } = await readSettings(context);
  const retentionStart = context.now - RETENTION_MS;
  const isPurged = and(eq(drawings.deleted, true), isNotNull(drawings.purgedAt));
  const isRendered = isNotNull(drawings.imagePath);

  // An unrendered drawing can have an original. With sync on, sync deletes that one.
  return syncEnabled
    ? and(
        isPurged,
        isRendered,
        or(not(matchUnsynced('drawings')), lte(drawings.purgedAt, retentionStart)),
      )
    : and(isPurged, or(isRendered, gt(drawings.purgedAt, retentionStart)));
}
