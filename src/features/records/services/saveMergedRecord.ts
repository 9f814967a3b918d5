import { eq, sql } from 'drizzle-orm';
import { pick } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';

import { createSearchText, RENDERED_FIELDS } from '@/features/drawings';
import { describeUpdate } from '@/lib/database/changes';
import { RECORD_TABLES, type RecordTable, type RecordTypes } from '@/lib/database/records';
import { startRetention } from '@/lib/database/retention';
import type { Artist, Drawing } from '@/lib/database/schema/records';
import { DELETION_FIELDS, ERASED_PROFILE, SYNCED_FIELDS } from '@/lib/database/syncedFields';
import type { Transaction } from '@/lib/database/types';
import { rotateSize } from '@/shared/utils/imageSize';

import { isPurged, type SyncRecord } from '../schema';
import { keepLosingStory } from './storyVersions';

/** Replaces `local` with `merged`, keeping its timestamps. No access rule applies. */
export async function saveMergedRecord(
  transaction: Transaction,
  local: SyncRecord | null,
  merged: SyncRecord,
): Promise<void> {
  if (!local) return insertRow(transaction, merged);
  await updateRow(transaction, local, merged);
  await keepLosingStory(transaction, local, merged);
}

async function insertRow(
  { db, now, reportChange }: Transaction,
  record: SyncRecord,
): Promise<void> {
  const { table, id } = record;
  const row = {
    id,
    ...pick(record.fields, SYNCED_FIELDS[table]),
    ...getRetentionColumn(record, now),
    ...getInitialDerivedColumns(record),
    fieldUpdatedAt: pick(record.fieldUpdatedAt, SYNCED_FIELDS[table]),
    updatedAt: now,
  };
  await db.insert(RECORD_TABLES[table]).values(row as RecordTypes[RecordTable]);
  reportChange({ table, id });
}

async function updateRow(
  { db, now, reportChange }: Transaction,
  local: SyncRecord,
  merged: SyncRecord,
): Promise<void> {
  const { table: tableName, id } = merged;
  const fieldUpdatedAt = pick(merged.fieldUpdatedAt, SYNCED_FIELDS[tableName]);
  const changedFields = SYNCED_FIELDS[tableName].filter(
    (field) => !isEqual(local.fields[field], merged.fields[field]),
  );
  if (changedFields.length === 0 && isEqual(local.fieldUpdatedAt, fieldUpdatedAt)) return;

  const changesDeletion = DELETION_FIELDS.some((field) => changedFields.includes(field));
  const columns = {
    ...pick(merged.fields, changedFields),
    ...(changesDeletion && getRetentionColumn(merged, now)),
    ...getFormerProfileColumn(local, merged),
    ...getChangedDerivedColumns(merged, changedFields),
  };
  const table = RECORD_TABLES[tableName];
  await db
    .update(table)
    .set({ ...columns, fieldUpdatedAt, updatedAt: sql`max(${now}, ${table.updatedAt} + 1)` })
    .where(eq(table.id, id));
  reportChange(describeUpdate(tableName, columns, id));
}

/** A deletion from elsewhere gets its whole retention here, counted from its arrival. */
function getRetentionColumn(record: SyncRecord, now: number): Partial<Pick<Drawing, 'retention'>> {
  if (isPurged(record)) return {};
  return { retention: record.fields.deleted ? startRetention(now) : null };
}

function getFormerProfileColumn(local: SyncRecord, merged: SyncRecord): Partial<Artist> {
  const erasesName =
    local.fields.name !== ERASED_PROFILE.name && merged.fields.name === ERASED_PROFILE.name;
  if (local.table !== 'artists' || !erasesName) return {};
  return { formerProfile: pick(local.fields, ['name', 'birthday']) };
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
