import { pick } from 'es-toolkit/object';
import { z } from 'zod';

import { findRecord, type RecordTable, type RecordTypes } from '@/lib/database/records';
import {
  createPathSchema,
  getFieldTimestamp,
  idSchema,
  PURGED_VALUES,
  SYNCED_FIELDS,
  SYNCED_SHAPES,
  timestampSchema,
} from '@/lib/database/syncedFields';
import { getRecordKey } from '@/lib/database/syncTables';
import { createFieldTimestamps } from '@/lib/database/timestamps';
import type { ReadContext } from '@/lib/database/types';

// The record format of iCloud and of backups. A loose object keeps a newer version's fields.

const artistSchema = z.looseObject(SYNCED_SHAPES.artists);

const artistFieldsSchema = z.discriminatedUnion('avatarKind', [
  artistSchema.extend({ avatarKind: z.literal('preset') }),
  artistSchema.extend({ avatarKind: z.literal('photo'), avatarRef: createPathSchema('avatars') }),
]);
const drawingFieldsSchema = z.looseObject(SYNCED_SHAPES.drawings);
const voiceNoteFieldsSchema = z.looseObject(SYNCED_SHAPES.voiceNotes);

const envelope = { id: idSchema, fieldUpdatedAt: z.record(z.string(), timestampSchema) };

const storedRecordSchema = z.discriminatedUnion('table', [
  z.object({ table: z.literal('artists'), ...envelope, fields: artistFieldsSchema }),
  z.object({ table: z.literal('drawings'), ...envelope, fields: drawingFieldsSchema }),
  z.object({ table: z.literal('voiceNotes'), ...envelope, fields: voiceNoteFieldsSchema }),
]);

export type SyncRecord = z.infer<typeof storedRecordSchema>;

export const syncRecordSchema = storedRecordSchema
  .transform(normalizeTimestamps)
  .transform(omitInvalidPurge);

/** The fields that a purge writes. */
export const PURGE_FIELDS = ['purgedAt', ...Object.keys(PURGED_VALUES)];

/** Gives every known field a timestamp, so that equal records are also structurally equal. */
function normalizeTimestamps(record: SyncRecord): SyncRecord {
  const fieldUpdatedAt = {
    ...createFieldTimestamps(SYNCED_FIELDS[record.table], 0),
    ...record.fieldUpdatedAt,
  };
  return alignDrawnPrecision({ ...record, fieldUpdatedAt });
}

/**
 * Gives `drawnPrecision` the timestamp of `drawnAt`. A version 1 device writes an exact `drawnAt`
 * and passes any earlier precision on unchanged, so a precision with another timestamp is void.
 */
function alignDrawnPrecision(record: SyncRecord): SyncRecord {
  const timestamp = getFieldTimestamp(record, 'drawnAt');
  if (record.table !== 'drawings' || getFieldTimestamp(record, 'drawnPrecision') === timestamp) {
    return record;
  }
  return {
    ...record,
    fields: { ...record.fields, drawnPrecision: 'day' },
    fieldUpdatedAt: { ...record.fieldUpdatedAt, drawnPrecision: timestamp },
  };
}

/** Version 1 could leave a drawing purged but not deleted. That counts as a later undeletion. */
function omitInvalidPurge(record: SyncRecord): SyncRecord {
  if (!isPurged(record) || record.fields.deleted) return record;
  const deleted = getFieldTimestamp(record, 'deleted') + 1;
  return omitPurge({ ...record, fieldUpdatedAt: { ...record.fieldUpdatedAt, deleted } });
}

/** Returns null unless `payload` is a valid record that belongs at `key`. */
export function parsePayload(key: string, payload: string): SyncRecord | null {
  try {
    const record = syncRecordSchema.parse(JSON.parse(payload));
    return getRecordKey(record.table, record.id) === key ? record : null;
  } catch {
    return null;
  }
}

export function toSyncRecord(table: RecordTable, row: RecordTypes[RecordTable]): SyncRecord {
  const fields = pick(row as Record<string, unknown>, SYNCED_FIELDS[table]);
  const { id, fieldUpdatedAt } = row;
  return normalizeTimestamps({ table, id, fields, fieldUpdatedAt } as SyncRecord);
}

export async function findSyncRecord(
  context: ReadContext,
  table: RecordTable,
  id: string,
): Promise<SyncRecord | null> {
  const row = await findRecord(context, table, id);
  return row && toSyncRecord(table, row);
}

export function isPurged(record: SyncRecord): boolean {
  return record.table === 'drawings' && record.fields.purgedAt !== null;
}

/** Turns a tombstone into a plain deletion, whose erased fields lose to any other value. */
export function omitPurge(record: SyncRecord): SyncRecord {
  if (record.table !== 'drawings' || !isPurged(record)) return record;
  return {
    ...record,
    fields: { ...record.fields, purgedAt: null },
    fieldUpdatedAt: { ...record.fieldUpdatedAt, ...createFieldTimestamps(PURGE_FIELDS, 0) },
  };
}
