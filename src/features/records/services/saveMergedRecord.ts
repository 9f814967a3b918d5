import { eq } from 'drizzle-orm';
import { pick } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';

import { createSearchText, getDrawing } from '@/features/drawings';
import { describeUpdate } from '@/lib/database/changes';
import { RECORD_TABLES, type RecordTable, type RecordTypes } from '@/lib/database/records';
import type { Drawing } from '@/lib/database/schema/records';
import { SYNCED_FIELDS } from '@/lib/database/syncedFields';
import type { Transaction } from '@/lib/database/types';
import { rotateSize } from '@/shared/utils/imageSize';

import { markRequiredFiles } from './fileUsage';
import { mergeRecords } from '../utils/mergeRecords';
import { findSyncRecord, type SyncRecord } from '../schema';

const RENDERED_FIELDS: (keyof Drawing)[] = ['corners', 'rotation', 'lightMode', 'focalLength'];

/** Merges `record` with this device's copy, if there is one, and saves the result. */
export async function importRecord(
  transaction: Transaction,
  record: SyncRecord,
): Promise<{ merged: SyncRecord; isNew: boolean }> {
  const local = await findSyncRecord(transaction, record.table, record.id);
  const merged = local ? mergeRecords(local, record) : record;
  await saveMergedRecord(transaction, local, merged);
  return { merged, isNew: local === null };
}

/**
 * Returns a purged drawing to Recently deleted, with the text of `record`. A purge completes one
 * deletion, so a later deletion reverts it on every device.
 */
export async function revertPurge(transaction: Transaction, record: SyncRecord): Promise<void> {
  const { updatedAt } = await getDrawing(transaction, record.id);
  const timestamp = Math.max(transaction.now, updatedAt + 1);
  await importRecord(transaction, {
    ...record,
    fields: { ...record.fields, deleted: true, deletedAt: transaction.now },
    fieldUpdatedAt: { ...record.fieldUpdatedAt, deleted: timestamp, deletedAt: timestamp },
  } as SyncRecord);
}

/** Replaces `local` with `merged`, keeping its timestamps. No access rule applies. */
export async function saveMergedRecord(
  transaction: Transaction,
  local: SyncRecord | null,
  merged: SyncRecord,
): Promise<void> {
  if (local) await updateRow(transaction, local, merged);
  else await insertRow(transaction, merged);
  await markRequiredFiles(transaction, local, merged);
}

async function insertRow({ db, reportChange }: Transaction, record: SyncRecord): Promise<void> {
  const { table, id } = record;
  const row = {
    id,
    ...pick(record.fields, SYNCED_FIELDS[table]),
    ...getTimestampColumns(record),
    ...getInitialDerivedColumns(record),
  };
  await db.insert(RECORD_TABLES[table]).values(row as RecordTypes[RecordTable]);
  reportChange({ table, id });
}

async function updateRow(
  { db, reportChange }: Transaction,
  local: SyncRecord,
  merged: SyncRecord,
): Promise<void> {
  const { table, id } = merged;
  const timestampColumns = getTimestampColumns(merged);
  const changedFields = SYNCED_FIELDS[table].filter(
    (field) => !isEqual(local.fields[field], merged.fields[field]),
  );
  const hasSameTimestamps = isEqual(local.fieldUpdatedAt, timestampColumns.fieldUpdatedAt);
  if (changedFields.length === 0 && hasSameTimestamps) return;

  const columns = {
    ...pick(merged.fields, changedFields),
    ...getChangedDerivedColumns(merged, changedFields),
  };
  await db
    .update(RECORD_TABLES[table])
    .set({ ...columns, ...timestampColumns } as Partial<RecordTypes[RecordTable]>)
    .where(eq(RECORD_TABLES[table].id, id));
  reportChange(describeUpdate(table, columns, id));
}

function getTimestampColumns(record: SyncRecord): Pick<Drawing, 'fieldUpdatedAt' | 'updatedAt'> {
  const fieldUpdatedAt = pick(record.fieldUpdatedAt, SYNCED_FIELDS[record.table]);
  return { fieldUpdatedAt, updatedAt: Math.max(0, ...Object.values(fieldUpdatedAt)) };
}

/** Until the page is rendered, its placeholder has the proportions of the rotated original. */
function getInitialDerivedColumns({ table, fields }: SyncRecord): Partial<Drawing> {
  if (table !== 'drawings') return {};
  const originalSize = { width: fields.originalWidth, height: fields.originalHeight };
  const imageSize = rotateSize(originalSize, fields.rotation);
  return {
    imagePath: null,
    thumbPath: null,
    imageWidth: imageSize.width,
    imageHeight: imageSize.height,
    needsRender: true,
    searchText: createSearchText(fields),
  };
}

function getChangedDerivedColumns(
  { table, fields }: SyncRecord,
  changedFields: string[],
): Partial<Drawing> {
  if (table !== 'drawings') return {};
  const columns: Partial<Drawing> = {};
  if (changedFields.includes('title') || changedFields.includes('note')) {
    columns.searchText = createSearchText(fields);
  }
  if (RENDERED_FIELDS.some((field) => changedFields.includes(field))) {
    columns.needsRender = true;
  }
  return columns;
}
