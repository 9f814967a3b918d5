import { and, eq } from 'drizzle-orm';
import { isEqual } from 'es-toolkit/predicate';

import { markAsReceived } from '@/features/drawings';
import {
  findSyncRecord,
  isPurged,
  keepLosingStory,
  mergeIntoLocal,
  mergeRecords,
  parsePayload,
  saveMergedRecord,
  type SyncRecord,
} from '@/features/records';
import { syncQueue } from '@/lib/database/schema/sync';
import { getRecordKey, purgeStoredPayloads } from '@/lib/database/syncTables';
import type { Transaction } from '@/lib/database/types';
import type { RecordChange, ServerRecord } from '@/lib/services/syncStore';

import { updateFileUsage } from './fileUsage';
import { readServerRecords, saveServerRecord } from './serverRecords';

/**
 * Merges the server's current state of `records` into the database. A pulled record, a conflict
 * and the acknowledgement of one of `sentChanges` are all handled alike.
 */
export async function applyServerRecords(
  transaction: Transaction,
  records: ServerRecord[],
  sentChanges: RecordChange[] = [],
): Promise<void> {
  const knownRecords = await readServerRecords(
    transaction,
    records.map(({ key }) => key),
  );
  const seenRecords = [...knownRecords.values(), ...sentChanges];

  for (const serverRecord of records) {
    const remote = parsePayload(serverRecord.key, serverRecord.payload);
    await saveServerRecord(transaction, serverRecord, remote !== null);
    if (!remote) continue;

    const local = await findSyncRecord(transaction, remote.table, remote.id);
    const merged = local ? mergeIntoLocal(local, remote) : remote;
    await saveMergedRecord(transaction, local, merged);
    if (!hasSeenStory(remote, seenRecords)) await keepLosingStory(transaction, remote, merged);
    if (isPurged(merged) && !isPurged(remote)) await purgeStoredPayloads(transaction, [remote.id]);
    await scheduleTransfers(transaction, merged, remote);

    if (!local && merged.table === 'drawings') {
      await markAsReceived(transaction, { drawingId: merged.id, source: 'sync' });
    }
  }
}

/** If this device has had the story of `remote`, a different one here is an edit and no conflict. */
function hasSeenStory(remote: SyncRecord, seenRecords: RecordChange[]): boolean {
  return seenRecords
    .filter(({ key }) => key === getRecordKey(remote.table, remote.id))
    .some(({ key, payload }) => parsePayload(key, payload)?.fields.note === remote.fields.note);
}

/** Keeps `local` in the queue exactly when a push would change `remote`, and schedules its files. */
async function scheduleTransfers(
  transaction: Transaction,
  local: SyncRecord,
  remote: SyncRecord,
): Promise<void> {
  const outgoing = mergeRecords(local, remote);
  const isSaved = isEqual(outgoing, remote);
  await dequeueRecord(transaction, local);
  if (!isSaved) await enqueueRecord(transaction, local);
  await updateFileUsage(transaction, outgoing, isSaved);
}

async function dequeueRecord({ db }: Transaction, { table, id }: SyncRecord): Promise<void> {
  await db.delete(syncQueue).where(and(eq(syncQueue.tableName, table), eq(syncQueue.recordId, id)));
}

async function enqueueRecord({ db }: Transaction, { table, id }: SyncRecord): Promise<void> {
  await db.insert(syncQueue).values({ tableName: table, recordId: id });
}
