import { eq, gt } from 'drizzle-orm';
import { isEqual } from 'es-toolkit/predicate';

import { findSyncRecord, mergeRecords, parsePayload } from '@/features/records';
import { serverRecords, syncQueue } from '@/lib/database/schema/sync';
import { getRecordKey } from '@/lib/database/syncTables';
import type { ReadContext } from '@/lib/database/types';
import type { PushResult, RecordChange, ServerRecord } from '@/lib/services/syncStore';

import { applyServerRecords } from './applyServerRecords';
import { readServerRecords } from './serverRecords';
import { sendRequest, type SyncSession } from './syncSession';

/** CloudKit accepts about 400 records and 2 MB in one request. */
const BATCH_SIZE = 100;

interface Batch {
  changes: RecordChange[];
  /** The queued records that the server already has in their current state. */
  unchangedRecords: ServerRecord[];
  lastSequence: number;
}

/**
 * Sends the queue in order. A conflict moves its record to the end, so the same run sends the
 * merged result. A rejected record stays at its index for the next run.
 */
export async function pushRecords(session: SyncSession): Promise<void> {
  const { database } = session.services;

  let batch = await database.read((context) => readBatch(context, 0));
  while (batch) {
    const { changes, unchangedRecords, lastSequence } = batch;
    const { records, failures } = await sendChanges(session, changes);
    await database.write(
      (transaction) => applyServerRecords(transaction, [...unchangedRecords, ...records], changes),
      'sync',
    );
    await handleFailures(session, failures);
    batch = await database.read((context) => readBatch(context, lastSequence));
  }
}

/** Returns null if the queue has no entry after `afterSequence`. */
async function readBatch(context: ReadContext, afterSequence: number): Promise<Batch | null> {
  const entries = await context.db
    .select()
    .from(syncQueue)
    .where(gt(syncQueue.sequence, afterSequence))
    .orderBy(syncQueue.sequence)
    .limit(BATCH_SIZE);
  const lastEntry = entries.at(-1);
  if (!lastEntry) return null;

  const keys = entries.map(({ tableName, recordId }) => getRecordKey(tableName, recordId));
  const knownRecords = await readServerRecords(context, keys);
  const batch: Batch = { changes: [], unchangedRecords: [], lastSequence: lastEntry.sequence };

  for (const { tableName, recordId } of entries) {
    const key = getRecordKey(tableName, recordId);
    const local = await findSyncRecord(context, tableName, recordId);
    if (!local) throw new Error(`queued record ${key} has no row`);

    const knownRecord = knownRecords.get(key);
    if (!knownRecord) {
      batch.changes.push({ key, payload: JSON.stringify(local), version: null });
      continue;
    }

    const remote = parsePayload(key, knownRecord.payload);
    // An unreadable record stays queued, because a push would overwrite a newer version's data.
    if (!remote) continue;

    // The merge adds the fields that only a newer version has.
    const merged = mergeRecords(local, remote);
    if (isEqual(merged, remote)) batch.unchangedRecords.push(knownRecord);
    else batch.changes.push({ key, payload: JSON.stringify(merged), version: knownRecord.version });
  }
  return batch;
}

async function sendChanges(session: SyncSession, changes: RecordChange[]): Promise<PushResult> {
  if (changes.length === 0) return { records: [], failures: [] };
  return sendRequest(session, (syncStore) => syncStore.pushChanges(changes));
}

/** Throws an error that the next batch would get too, such as a full quota. */
async function handleFailures(
  session: SyncSession,
  failures: PushResult['failures'],
): Promise<void> {
  for (const { key, error } of failures) {
    if (error.code === 'notFound') {
      // Without its stored version, the record is sent as a new one.
      await session.services.database.write(({ db }) =>
        db.delete(serverRecords).where(eq(serverRecords.key, key)),
      );
    } else if (error.code !== 'rejected') {
      throw error;
    }
    session.deferredError ??= error;
  }
}
