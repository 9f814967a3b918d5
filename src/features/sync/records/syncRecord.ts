import { pick } from 'es-toolkit/object';
import { z } from 'zod';

import {
  findRecord,
  type RecordTable,
  type RecordTypes,
  SYNCED_FIELDS,
} from '@/lib/database/records';
import type { ReadContext } from '@/lib/database/types';

// The record format of iCloud and of backups. A loose object keeps a newer version's fields.

const INVALID_PATH_MESSAGE = 'path must be a file name inside its directory';

/** Accepts only a plain file name directly inside `directory`. */
export function createPathSchema(directory: string): z.ZodString {
  return z.string().regex(new RegExp(`^${directory}/[\\w-]+\\.\\w+$`), INVALID_PATH_MESSAGE);
}

export function hasInvalidPath(error: z.ZodError): boolean {
  return error.issues.some(({ message }) => message === INVALID_PATH_MESSAGE);
}

const idSchema = z.string().regex(/^[\w-]+$/);
const timestampSchema = z.int();
const pointSchema = z.looseObject({ x: z.number(), y: z.number() });
const cornersSchema = z.tuple([pointSchema, pointSchema, pointSchema, pointSchema]);

const artistFields = {
  name: z.string(),
  birthday: z.iso.date().nullable(),
  createdAt: timestampSchema,
  deleted: z.boolean(),
};

const artistFieldsSchema = z.discriminatedUnion('avatarKind', [
  z.looseObject({ ...artistFields, avatarKind: z.literal('preset'), avatarRef: z.string() }),
  z.looseObject({
    ...artistFields,
    avatarKind: z.literal('photo'),
    avatarRef: createPathSchema('avatars'),
  }),
]);

const drawingFieldsSchema = z.looseObject({
  artistId: idSchema,
  position: z.number(),
  originalPath: createPathSchema('originals'),
  originalWidth: z.int().positive(),
  originalHeight: z.int().positive(),
  corners: cornersSchema,
  autoCorners: cornersSchema.nullable(),
  rotation: z.literal([0, 90, 180, 270]),
  title: z.string(),
  note: z.string(),
  drawnAt: z.iso.date(),
  savedAt: timestampSchema,
  favorite: z.boolean(),
  needsReview: z.boolean(),
  voiceNoteId: idSchema.nullable(),
  deleted: z.boolean(),
  deletedAt: timestampSchema.nullable(),
  purgedAt: timestampSchema.nullable(),
});

const voiceNoteFieldsSchema = z.looseObject({
  drawingId: idSchema,
  path: createPathSchema('voice-notes'),
  durationMs: z.number().nonnegative(),
  createdAt: timestampSchema,
  deleted: z.boolean(),
});

const envelope = { id: idSchema, fieldUpdatedAt: z.record(z.string(), timestampSchema) };

export const syncRecordSchema = z.discriminatedUnion('table', [
  z.object({ table: z.literal('artists'), ...envelope, fields: artistFieldsSchema }),
  z.object({ table: z.literal('drawings'), ...envelope, fields: drawingFieldsSchema }),
  z.object({ table: z.literal('voiceNotes'), ...envelope, fields: voiceNoteFieldsSchema }),
]);

export type SyncRecord = z.infer<typeof syncRecordSchema>;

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
  return { table, id: row.id, fields, fieldUpdatedAt: row.fieldUpdatedAt } as SyncRecord;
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
