import { isNotNull, sql as sqlTemplate } from 'drizzle-orm';

import { RECORD_TABLES } from '@/lib/database/records';
import {
  serverRecords,
  syncFiles,
  syncQueue,
  type SyncState,
  syncState,
} from '@/lib/database/schema/sync';
import type { ReadContext, Transaction } from '@/lib/database/types';

export async function readSyncState({ sql }: ReadContext): Promise<SyncState> {
  const [row] = await sql.select().from(syncState);
  return row;
}

export async function updateSyncState(
  transaction: Transaction,
  fields: Partial<SyncState>,
): Promise<void> {
  await transaction.sql.update(syncState).set(fields);
  transaction.reportChange({ table: 'syncState', fields: Object.keys(fields) });
}

/**
 * Discards the local copy of iCloud's state. The next sync fetches everything, then
 * sends whatever iCloud turns out to lack. No record or file is deleted.
 */
export async function clearServerState(transaction: Transaction): Promise<void> {
  const { sql } = transaction;
  await updateSyncState(transaction, { changeToken: null });
  await sql.delete(serverRecords);
  await sql.update(syncFiles).set({ isInCloud: false, isPending: isNotNull(syncFiles.usage) });
  for (const [tableName, table] of Object.entries(RECORD_TABLES)) {
    await sql.run(sqlTemplate`
      insert or ignore into ${syncQueue} (tableName, recordId)
      select ${tableName}, ${table.id} from ${table}`);
  }
  transaction.reportChange({ table: 'serverRecords' });
}
