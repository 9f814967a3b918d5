import { isNotNull, sql } from 'drizzle-orm';

import { describeUpdate } from '@/lib/database/changes';
import { RECORD_TABLES } from '@/lib/database/records';
import {
  serverRecords,
  syncFiles,
  syncQueue,
  type SyncState,
  syncState,
} from '@/lib/database/schema/sync';
import type { ReadContext, Transaction } from '@/lib/database/types';

export async function readSyncState({ db }: ReadContext): Promise<SyncState> {
  const [row] = await db.select().from(syncState);
  return row;
}

export async function updateSyncState(
  transaction: Transaction,
  fields: Partial<SyncState>,
): Promise<void> {
  await transaction.db.update(syncState).set(fields);
  transaction.reportChange(describeUpdate('syncState', fields));
}

/**
 * Discards the local copy of iCloud's state. The next sync fetches everything, then
 * sends whatever iCloud turns out to lack. No record or file is deleted.
 */
export async function clearServerState(transaction: Transaction): Promise<void> {
  const { db } = transaction;
  await updateSyncState(transaction, { changeToken: null });
  await db.delete(serverRecords);
  await db.update(syncFiles).set({ isInCloud: false, isPending: isNotNull(syncFiles.usage) });
  for (const [tableName, table] of Object.entries(RECORD_TABLES)) {
    await db.run(sql`
      insert or ignore into ${syncQueue} (tableName, recordId)
      select ${tableName}, ${table.id} from ${table}`);
  }
  transaction.reportChange({ table: 'serverRecords' });
}
