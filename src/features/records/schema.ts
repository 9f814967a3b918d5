import { pick } from 'es-toolkit/object';
import { z } from 'zod';

import { findRecord, type RecordTable, type RecordTypes } from '@/lib/database/records';
import {
  createPathSchema,
  getFieldTimestamp,
  idSchema,
  SYNCED_FIELDS,
  SYNCED_SHAPES,
  timestampSchema,
} from '@/lib/database/syncedFields';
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

export const syncRecordSchema = storedRecordSchema.transform(alignDrawnPrecision);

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

/** Returns the name of the record in iCloud. */
export function getRecordKey(table: RecordTable, id: string): string {
  return `${table}/${id}`;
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
  return alignDrawnPrecision({ table, id, fields, fieldUpdatedAt } as SyncRecord);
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
