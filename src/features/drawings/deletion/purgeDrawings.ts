import { and, eq, inArray, isNotNull } from 'drizzle-orm';
import { compact } from 'es-toolkit/array';

import { updateRecords } from '@/lib/database/records';
import { storyVersions } from '@/lib/database/schema/local';
import { type Drawing, drawings, voiceNotes } from '@/lib/database/schema/records';
import { PURGED_VALUES } from '@/lib/database/syncedFields';
import { purgeStoredPayloads } from '@/lib/database/syncTables';
import type { Transaction } from '@/lib/database/types';
import type { Services } from '@/lib/services/types';

import { getDrawings } from '../services/drawingQueries';
import { isRecentlyDeleted } from './recentlyDeleted';

/**
 * Erases those of `ids` that are in Recently deleted from this device, and from iCloud at the next
 * sync. Other devices keep their copies until their own retention ends.
 */
export async function purgeDrawings(services: Services, ids: string[]): Promise<void> {
  await services.database.write(async (transaction) =>
    writeTombstones(transaction, await getDrawings(transaction, ids)),
  );
  await deletePurgedFiles(services);
  await services.database.eraseDeletedContent();
}

/**
 * Erases the text of those of `candidates` that are in Recently deleted. It writes neither `deleted`
 * nor a voice note, because those timestamps would outrank an undeletion on another device.
 */
export async function writeTombstones(
  transaction: Transaction,
  candidates: Drawing[],
): Promise<void> {
  const purgedDrawings = candidates.filter(isRecentlyDeleted);
  const ids = purgedDrawings.map(({ id }) => id);
  const fields = { ...PURGED_VALUES, purgedAt: transaction.now, searchText: '' };
  await updateRecords(transaction, 'drawings', purgedDrawings, () => fields);
  await transaction.db.delete(storyVersions).where(inArray(storyVersions.drawingId, ids));
  await purgeStoredPayloads(transaction, ids);
}

/**
 * Deletes the images and audio of purged drawings. The transaction keeps a sync from undeleting a
 * drawing meanwhile, and `retention` is cleared last, so the next call repeats interrupted work.
 */
export function deletePurgedFiles({ database, files }: Services): Promise<void> {
  return database.write(async (transaction) => {
    const { db } = transaction;
    const purgedDrawings = await db
      .select()
      .from(drawings)
      .where(
        and(
          eq(drawings.deleted, true),
          isNotNull(drawings.purgedAt),
          isNotNull(drawings.retention),
        ),
      );

    for (const { id, originalPath, imagePath, thumbPath } of purgedDrawings) {
      const notes = await db.select().from(voiceNotes).where(eq(voiceNotes.drawingId, id));
      const paths = compact([originalPath, imagePath, thumbPath, ...notes.map(({ path }) => path)]);
      for (const path of paths) await files.deleteFile(files.getDocumentUri(path));
    }
    // An undeletion on another device can still bring a row back, to be rendered again.
    const fields = { imagePath: null, thumbPath: null, needsRender: true, retention: null };
    await updateRecords(transaction, 'drawings', purgedDrawings, () => fields);
  });
}
