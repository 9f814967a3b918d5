import { and, eq, inArray } from 'drizzle-orm';
import { isEqual } from 'es-toolkit/predicate';

import { listArtists } from '@/features/artists';
import {
  deleteEmptyDuplicateArtists,
  findSyncRecord,
  getRecordKey,
  isPurged,
  markObsoleteFiles,
  mergeRecords,
  parsePayload,
  relinkVoiceNotes,
  saveMergedRecord,
  type SyncRecord,
} from '@/features/records';
import { serverRecords, syncQueue } from '@/lib/database/schema/sync';
import type { ReadContext, Transaction } from '@/lib/database/types';
import { hasDocumentFile } from '@/lib/files/documentFiles';
import type { FileStore } from '@/lib/services/fileStore';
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

/**
 * Merges the server's current state of `records` into the database. A pulled record, a conflict
 * and an acknowledgement are all handled alike: the record stays in the queue exactly when the
 * result differs from the server's copy, as it does after an edit made during a push.
 */
export async function applyServerRecords(
  transaction: Transaction,
  files: FileStore,
  records: ServerRecord[],
): Promise<void> {
  const mergedRecords: SyncRecord[] = [];
  const addedArtistIds: string[] = [];

  for (const serverRecord of records) {
    const remote = parsePayload(serverRecord.key, serverRecord.payload);
    await saveServerRecord(transaction, serverRecord, remote !== null);
    if (!remote) continue;

    const local = await findSyncRecord(transaction, remote.table, remote.id);
    const merged = local ? await mergeWithServer(files, local, remote) : remote;
    await saveMergedRecord(transaction, local, merged);
    await dequeueRecord(transaction, merged);
    if (isEqual(merged, remote)) await markObsoleteFiles(transaction, merged);
    else await enqueueRecord(transaction, merged);

    mergedRecords.push(merged);
    if (!local && merged.table === 'artists') addedArtistIds.push(merged.id);
  }

  await relinkVoiceNotes(transaction, mergedRecords);
  if (addedArtistIds.length > 0) {
    const localOnlyIds = await listLocalOnlyArtistIds(transaction);
    await deleteEmptyDuplicateArtists(transaction, { localOnlyIds, addedIds: addedArtistIds });
  }
}

/**
 * Once a purge has reached iCloud, the original there can be deleted at any moment. Only a device
 * that has its own copy to upload can therefore revert the purge.
 */
async function mergeWithServer(
  files: FileStore,
  local: SyncRecord,
  remote: SyncRecord,
): Promise<SyncRecord> {
  const isPurgeFinal =
    remote.table === 'drawings' &&
    isPurged(remote) &&
    !(await hasDocumentFile(files, remote.fields.originalPath));
  return isPurgeFinal ? remote : mergeRecords(local, remote);
}

async function saveServerRecord(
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

async function dequeueRecord({ db }: Transaction, { table, id }: SyncRecord): Promise<void> {
  await db.delete(syncQueue).where(and(eq(syncQueue.tableName, table), eq(syncQueue.recordId, id)));
}

async function enqueueRecord({ db }: Transaction, { table, id }: SyncRecord): Promise<void> {
  await db.insert(syncQueue).values({ tableName: table, recordId: id });
}

async function listLocalOnlyArtistIds(context: ReadContext): Promise<string[]> {
  const ids = (await listArtists(context)).map(({ id }) => id);
  const keys = ids.map((id) => getRecordKey('artists', id));
  const syncedArtists = await readServerRecords(context, keys);
  return ids.filter((id) => !syncedArtists.has(getRecordKey('artists', id)));
}
