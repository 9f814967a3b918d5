import { and, eq, isNotNull } from 'drizzle-orm';

import {
  RECORD_TABLES,
  type RecordTable,
  type RecordTypes,
  updateRecords,
} from '@/lib/database/records';
import { advanceRetention, isExpired } from '@/lib/database/retention';
import { storyVersions } from '@/lib/database/schema/local';
import { ERASED_PROFILE } from '@/lib/database/syncedFields';
import { deleteStoredArtists } from '@/lib/database/syncTables';
import type { Transaction } from '@/lib/database/types';
import type { FileStore } from '@/lib/services/fileStore';
import type { Services } from '@/lib/services/types';

import { deletePurgedFiles, writeTombstones } from './purgeDrawings';

/** Advances every retention, erases what has expired, and completes any interrupted purge. */
export async function purgeExpiredContent(services: Services): Promise<void> {
  const { database, files } = services;
  const purgedCounts = await database.write(async (transaction) => [
    await purgeExpiredDrawings(transaction),
    await purgeExpiredVoiceNotes(transaction, files),
    await purgeExpiredArtists(transaction, files),
    await purgeExpiredStories(transaction),
  ]);
  await deletePurgedFiles(services);
  if (purgedCounts.some((count) => count > 0)) await database.eraseDeletedContent();
}

async function purgeExpiredDrawings(transaction: Transaction): Promise<number> {
  const expiredDrawings = await advanceRetentions(transaction, 'drawings');
  await writeTombstones(transaction, expiredDrawings);
  return expiredDrawings.length;
}

async function purgeExpiredVoiceNotes(transaction: Transaction, files: FileStore): Promise<number> {
  const expiredNotes = await advanceRetentions(transaction, 'voiceNotes');
  for (const { path } of expiredNotes) await files.deleteFile(files.getDocumentUri(path));
  await updateRecords(transaction, 'voiceNotes', expiredNotes, () => ({ retention: null }));
  return expiredNotes.length;
}

/** A version 1 device deletes an artist without erasing the profile, so this erases it too. */
async function purgeExpiredArtists(transaction: Transaction, files: FileStore): Promise<number> {
  const expiredArtists = await advanceRetentions(transaction, 'artists');
  for (const { avatarKind, avatarRef } of expiredArtists) {
    if (avatarKind === 'photo') await files.deleteFile(files.getDocumentUri(avatarRef));
  }
  const namedArtists = expiredArtists.filter(({ name }) => name !== ERASED_PROFILE.name);
  await updateRecords(transaction, 'artists', expiredArtists, () => ({
    retention: null,
    formerProfile: null,
  }));
  await updateRecords(transaction, 'artists', namedArtists, () => ERASED_PROFILE);
  await deleteStoredArtists(
    transaction,
    expiredArtists.map(({ id }) => id),
  );
  return expiredArtists.length;
}

async function purgeExpiredStories({ db, now, reportChange }: Transaction): Promise<number> {
  let expiredCount = 0;
  for (const version of await db.select().from(storyVersions)) {
    const retention = advanceRetention(version.retention, now);
    const condition = eq(storyVersions.id, version.id);
    if (isExpired(retention)) {
      await db.delete(storyVersions).where(condition);
      expiredCount++;
    } else {
      await db.update(storyVersions).set({ retention }).where(condition);
    }
    reportChange({ table: 'storyVersions' });
  }
  return expiredCount;
}

/** Advances the retention of each deleted record in `tableName`, and returns the expired records. */
async function advanceRetentions<Table extends RecordTable>(
  transaction: Transaction,
  tableName: Table,
): Promise<RecordTypes[Table][]> {
  const table = RECORD_TABLES[tableName as RecordTable];
  const rows = await transaction.db
    .select()
    .from(table)
    .where(and(eq(table.deleted, true), isNotNull(table.retention)));
  const records = rows.map((row) => ({
    ...row,
    retention: row.retention && advanceRetention(row.retention, transaction.now),
  })) as RecordTypes[Table][];

  await updateRecords<RecordTable>(transaction, tableName, records, ({ retention }) => ({
    retention,
  }));
  return records.filter(({ retention }) => retention && isExpired(retention));
}
