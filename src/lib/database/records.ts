import { eq, sql as sqlTemplate } from 'drizzle-orm';
import { memoize } from 'es-toolkit/function';
import { mapValues } from 'es-toolkit/object';

import { artists, drawings, voiceNotes } from './schema/records';
import type { Artist, Drawing, VoiceNote } from './schema/records';
import type { ReadContext, Transaction } from './types';

export const RECORD_TABLES = { artists, drawings, voiceNotes };

export interface RecordTypes {
  artists: Artist;
  drawings: Drawing;
  voiceNotes: VoiceNote;
}

export type RecordTable = keyof RecordTypes;

export type RecordFields<Table extends RecordTable> = Omit<
  RecordTypes[Table],
  'updatedAt' | 'fieldUpdatedAt'
>;

/** The fields that have a timestamp in `fieldUpdatedAt` and are included in sync and backups. */
export const SYNCED_FIELDS = {
  artists: ['name', 'birthday', 'avatarKind', 'avatarRef', 'createdAt', 'deleted'],
  drawings: [
    'artistId',
    'position',
    'originalPath',
    'originalWidth',
    'originalHeight',
    'corners',
    'autoCorners',
    'rotation',
    'title',
    'note',
    'drawnAt',
    'savedAt',
    'favorite',
    'needsReview',
    'voiceNoteId',
    'deleted',
    'deletedAt',
    'purgedAt',
  ],
  voiceNotes: ['drawingId', 'path', 'durationMs', 'createdAt', 'deleted'],
} as const satisfies { [Table in RecordTable]: (keyof RecordTypes[Table])[] };

/** Every visible item looks up its record, and building the query costs more than running it. */
const getLookupQueries = memoize((sql: ReadContext['sql']) =>
  mapValues(RECORD_TABLES, (table) =>
    sql
      .select()
      .from(table)
      .where(eq(table.id, sqlTemplate.placeholder('id')))
      .prepare(),
  ),
);

/** Returns the record with `id`, deleted or not, or null if there is none. */
export async function findRecord<Table extends RecordTable>(
  { sql }: ReadContext,
  tableName: Table,
  id: string,
): Promise<RecordTypes[Table] | null> {
  const [record] = await getLookupQueries(sql)[tableName].all({ id });
  return (record as RecordTypes[Table] | undefined) ?? null;
}

export async function insertRecord<Table extends RecordTable>(
  transaction: Transaction,
  tableName: Table,
  fields: RecordFields<Table>,
): Promise<RecordTypes[Table]> {
  const updatedAt = transaction.now;
  const fieldUpdatedAt = createFieldTimestamps(tableName, fields, updatedAt);
  const record = { ...fields, updatedAt, fieldUpdatedAt } as RecordTypes[Table];

  await transaction.sql.insert(RECORD_TABLES[tableName as RecordTable]).values(record);
  transaction.reportChange({ table: tableName, id: record.id });
  return record;
}

/**
 * Writes `fields` to `record`, which must have been read in `transaction`. Each synced field gets
 * a timestamp later than all of the record's others, even if the clock has moved back.
 */
export async function updateRecord<Table extends RecordTable>(
  transaction: Transaction,
  tableName: Table,
  record: RecordTypes[Table],
  fields: Partial<RecordFields<Table>>,
): Promise<void> {
  const table = RECORD_TABLES[tableName as RecordTable];
  const timestamp = Math.max(transaction.now, record.updatedAt + 1);
  const fieldUpdatedAt = {
    ...record.fieldUpdatedAt,
    ...createFieldTimestamps(tableName, fields, timestamp),
  };
  const updatedAt = Math.max(...Object.values(fieldUpdatedAt));

  await transaction.sql
    .update(table)
    .set({ ...fields, updatedAt, fieldUpdatedAt })
    .where(eq(table.id, record.id));
  transaction.reportChange({ table: tableName, id: record.id, fields: Object.keys(fields) });
}

function createFieldTimestamps(
  tableName: RecordTable,
  fields: object,
  timestamp: number,
): Record<string, number> {
  const syncedFields = SYNCED_FIELDS[tableName].filter((field) => field in fields);
  return Object.fromEntries(syncedFields.map((field) => [field, timestamp]));
}
