import { getDrawing, markAsReceived } from '@/features/drawings';
import { findRecord, updateRecord } from '@/lib/database/records';
import { startRetention } from '@/lib/database/retention';
import { DELETION_FIELDS, getFieldTimestamp } from '@/lib/database/syncedFields';
import { requestFileCheck } from '@/lib/database/syncTables';
import { createFieldTimestamps, getNextTimestamp } from '@/lib/database/timestamps';
import type { Transaction } from '@/lib/database/types';

import { findSyncRecord, isPurged, type SyncRecord } from '../schema';
import { copyFields, mergeIntoLocal } from '../utils/mergeRecords';
import { findRequiredPath } from './requiredFiles';
import { saveMergedRecord } from './saveMergedRecord';
import { keepLosingStory } from './storyVersions';

/**
 * Merges a backup's `record` into this device's copy. It deletes nothing, and a story or recording
 * that the merge does not select becomes an earlier version.
 */
export async function importRecord(
  transaction: Transaction,
  record: SyncRecord,
): Promise<{ merged: SyncRecord; isNew: boolean }> {
  const local = await findSyncRecord(transaction, record.table, record.id);
  const merged = local ? mergeIntoLocal(local, omitDeletion(record, local)) : record;
  await saveMergedRecord(transaction, local, merged);
  await keepLosingStory(transaction, record, merged);
  if (merged.fields.deleted && !isPurged(merged)) await restartRetention(transaction, merged);
  if (!local && merged.table === 'drawings') {
    await markAsReceived(transaction, { drawingId: merged.id, source: 'backup' });
  }

  const path = await findRequiredPath(transaction, merged);
  if (path !== null) await requestFileCheck(transaction, path);
  return { merged, isNew: local === null };
}

/**
 * Returns a purged drawing to Recently deleted, with the text of `record`. A later deletion that
 * leaves the timestamp of `purgedAt` unchanged reverts the purge on every device.
 */
export async function revertPurge(transaction: Transaction, record: SyncRecord): Promise<void> {
  const drawing = await getDrawing(transaction, record.id);
  const timestamp = getNextTimestamp(getFieldTimestamp(drawing, 'deleted'), transaction.now);
  await importRecord(transaction, {
    ...record,
    fields: { ...record.fields, deleted: true, deletedAt: transaction.now },
    fieldUpdatedAt: {
      ...record.fieldUpdatedAt,
      ...createFieldTimestamps(DELETION_FIELDS, timestamp),
    },
  } as SyncRecord);
}

/** Gives a deleted `record` the deletion fields of `local`, if that is not deleted. */
function omitDeletion(record: SyncRecord, local: SyncRecord): SyncRecord {
  if (!record.fields.deleted || local.fields.deleted) return record;
  return copyFields(record, local, DELETION_FIELDS);
}

async function restartRetention(
  transaction: Transaction,
  { table, id }: SyncRecord,
): Promise<void> {
  const row = await findRecord(transaction, table, id);
  if (row)
    await updateRecord(transaction, table, row, { retention: startRetention(transaction.now) });
}
