import { inArray } from 'drizzle-orm';

import { parsePayload, type SyncRecord } from '@/features/records';
import type { RecordTable } from '@/lib/database/records';
import { serverRecords } from '@/lib/database/schema/sync';
import { getRecordKey } from '@/lib/database/syncTables';
import type { ReadContext, Transaction } from '@/lib/database/types';
import type { ServerRecord } from '@/lib/services/syncStore';

/** Returns the last known server state of those of `keys` that have one. */
export async function readServerRecords(
  { db }: ReadContext,
  keys: string[],
): Promise<Map<string, ServerRecord>> {
  if (keys.length === 0) return new Map();
  const rows = await db.select().from(serverRecords).where(inArray(serverRecords.key, keys));
  return new Map(rows.map((row) => [row.key, row]));
}

/** Returns the last known server state of one record, or null if it is unknown or unreadable. */
export async function findServerRecord(
  context: ReadContext,
  table: RecordTable,
  id: string,
): Promise<SyncRecord | null> {
  const key = getRecordKey(table, id);
  const serverRecord = (await readServerRecords(context, [key])).get(key);
  return serverRecord ? parsePayload(key, serverRecord.payload) : null;
}

export async function saveServerRecord(
  { db, reportChange }: Transaction,
  { key, payload, version }: ServerRecord,
  isReadable: boolean,
): Promise<void> {
  const columns = { payload, version, isReadable };
  await db
    .insert(serverRecords)
    .values({ key, ...columns })
    .onConflictDoUpdate({ target: serverRecords.key, set: columns });
  reportChange({ table: 'serverRecords' });
}
