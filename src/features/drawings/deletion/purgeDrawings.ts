import { and, eq, lte } from 'drizzle-orm';
import { pickBy } from 'es-toolkit/object';

import { getNextTimestamp, updateRecord } from '@/lib/database/records';
import { type Drawing, drawings, voiceNotes } from '@/lib/database/schema/records';
import type { Transaction } from '@/lib/database/types';
import type { Services } from '@/lib/services/types';

import { createSearchText } from '../schema';
import { getDrawings } from '../services/drawingQueries';
import { deletePurgedFiles } from './deletePurgedFiles';
import { IS_RECENTLY_DELETED, isRecentlyDeleted, RETENTION_MS } from './retention';

/** Permanently deletes those of `ids` that are in Recently deleted. */
export async function purgeDrawings(services: Services, ids: string[]): Promise<void> {
  await services.database.write(async (transaction) => {
    const deletedDrawings = (await getDrawings(transaction, ids)).filter(isRecentlyDeleted);
    for (const drawing of deletedDrawings) await purgeRecord(transaction, drawing);
  });
  await deletePurgedFiles(services);
}

/** Purges the drawings whose retention period has ended, and completes any interrupted purge. */
export async function purgeExpiredDrawings(services: Services): Promise<void> {
  const expiredDrawings = await services.database.read(({ sql, now }) =>
    sql
      .select({ id: drawings.id })
      .from(drawings)
      .where(and(IS_RECENTLY_DELETED, lte(drawings.deletedAt, now - RETENTION_MS))),
  );
  const expiredIds = expiredDrawings.map(({ id }) => id);
  await (expiredIds.length > 0 ? purgeDrawings(services, expiredIds) : deletePurgedFiles(services));
}

/**
 * Writes with the timestamp of the deletion instead of the current time. Any restore that wins
 * over the deletion in a sync therefore also wins over the purge, however late it arrives.
 */
async function purgeRecord(transaction: Transaction, drawing: Drawing): Promise<void> {
  const timestamp = drawing.fieldUpdatedAt.deleted;
  // Text that another device edited after the deletion stays: a timestamp must never decrease.
  const clearedText = pickBy(
    { title: '', note: '' },
    (_text, field) => drawing.fieldUpdatedAt[field] < timestamp,
  );
  const fields = {
    ...clearedText,
    searchText: createSearchText({ ...drawing, ...clearedText }),
    purgedAt: transaction.now,
  };
  await updateRecord(transaction, 'drawings', drawing, fields, timestamp);

  const liveVoiceNotes = await transaction.sql
    .select()
    .from(voiceNotes)
    .where(and(eq(voiceNotes.drawingId, drawing.id), eq(voiceNotes.deleted, false)));
  for (const voiceNote of liveVoiceNotes) {
    const voiceNoteTimestamp = getNextTimestamp(timestamp, voiceNote);
    await updateRecord(transaction, 'voiceNotes', voiceNote, { deleted: true }, voiceNoteTimestamp);
  }
}
