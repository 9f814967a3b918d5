import { and, eq, inArray, isNotNull, sql } from 'drizzle-orm';

import type { RecordTable } from './records';
import { serverRecords, syncFiles } from './schema/sync';
import { PURGED_VALUES } from './syncedFields';
import type { Transaction } from './types';

// The writes to the sync tables that happen outside a sync run.

/** Returns the name of the record in iCloud. */
export function getRecordKey(table: RecordTable, id: string): string {
  return `${table}/${id}`;
}

/** Reports that the file at `path` has appeared or is damaged, so the next sync transfers it. */
export async function requestFileCheck(transaction: Transaction, path: string): Promise<void> {
  await transaction.db
    .update(syncFiles)
    .set({ isPending: isNotNull(syncFiles.usage) })
    .where(eq(syncFiles.path, path));
  transaction.reportChange({ table: 'syncFiles' });
}

/** Removes the fields that a purge erases from the stored copies of the drawings' iCloud records. */
export async function purgeStoredPayloads(
  { db }: Transaction,
  drawingIds: string[],
): Promise<void> {
  const keys = drawingIds.map((id) => getRecordKey('drawings', id));
  const jsonPaths = Object.keys(PURGED_VALUES).map(
    (field) => sql`${`$.fields.${field}`}, ${`$.fieldUpdatedAt.${field}`}`,
  );
  await db
    .update(serverRecords)
    .set({ payload: sql`json_remove(${serverRecords.payload}, ${sql.join(jsonPaths, sql`, `)})` })
    .where(and(inArray(serverRecords.key, keys), sql`json_valid(${serverRecords.payload})`));
}

/** Discards the stored copies of the artists' iCloud records. A push fetches them as conflicts. */
export async function deleteStoredArtists({ db }: Transaction, artistIds: string[]): Promise<void> {
  const keys = artistIds.map((id) => getRecordKey('artists', id));
  await db.delete(serverRecords).where(inArray(serverRecords.key, keys));
}
