import { eq, sql } from 'drizzle-orm';
import { memoize } from 'es-toolkit/function';
import { mapValues, pick } from 'es-toolkit/object';

import { describeUpdate } from './changes';
import { startRetention } from './retention';
import { artists, drawings, voiceNotes } from './schema/records';
import type { Artist, Drawing, VoiceNote } from './schema/records';
import { ERASED_PROFILE, getFieldGroup, getLatestTimestamp, SYNCED_FIELDS } from './syncedFields';
import { createFieldTimestamps, getNextTimestamp } from './timestamps';
import type { ReadContext, Transaction } from './types';

export const RECORD_TABLES = { artists, drawings, voiceNotes };

export interface RecordTypes {
  artists: Artist;
  drawings: Drawing;
  voiceNotes: VoiceNote;
}

export type RecordTable = keyof RecordTypes;

type Timestamps = Pick<RecordTypes[RecordTable], 'updatedAt' | 'fieldUpdatedAt'>;

export type RecordFields<Table extends RecordTable> = Omit<RecordTypes[Table], keyof Timestamps>;

/** Every visible item looks up its record, and building the query costs more than running it. */
const getLookupQueries = memoize((db: ReadContext['db']) =>
  mapValues(RECORD_TABLES, (table) =>
    db
      .select()
      .from(table)
      .where(eq(table.id, sql.placeholder('id')))
      .prepare(),
  ),
);

/** Returns the record with `id`, deleted or not, or null if there is none. */
export async function findRecord<Table extends RecordTable>(
  { db }: ReadContext,
  tableName: Table,
  id: string,
): Promise<RecordTypes[Table] | null> {
  const [record] = await getLookupQueries(db)[tableName].all({ id });
  return (record as RecordTypes[Table] | undefined) ?? null;
}

export async function insertRecord<Table extends RecordTable>(
  transaction: Transaction,
  tableName: Table,
  fields: Omit<(typeof RECORD_TABLES)[Table]['$inferInsert'], keyof Timestamps>,
): Promise<RecordTypes[Table]> {
  const updatedAt = transaction.now;
  const fieldUpdatedAt = createFieldTimestamps(SYNCED_FIELDS[tableName], updatedAt);
  const [record] = await transaction.db
    .insert(RECORD_TABLES[tableName as RecordTable])
    .values({ ...fields, updatedAt, fieldUpdatedAt } as RecordTypes[RecordTable])
    .returning();
  transaction.reportChange({ table: tableName, id: record.id });
  return record as RecordTypes[Table];
}

/** Writes `fields` to `record`, which must have been read in `transaction`. */
export async function updateRecord<Table extends RecordTable>(
  transaction: Transaction,
  tableName: Table,
  record: RecordTypes[Table],
  fields: Partial<RecordFields<Table>>,
): Promise<void> {
  const table = RECORD_TABLES[tableName as RecordTable];
  const columns = getUpdatedColumns(transaction, tableName, record, fields);
  await transaction.db.update(table).set(columns).where(eq(table.id, record.id));
  transaction.reportChange(describeUpdate(tableName, fields, record.id));
}

/**
 * Like `updateRecord` for each of `records`, in one statement. `getFields` must return the same
 * field names for every record.
 */
export async function updateRecords<Table extends RecordTable>(
  transaction: Transaction,
  tableName: Table,
  records: RecordTypes[Table][],
  getFields: (record: RecordTypes[Table], index: number) => Partial<RecordFields<Table>>,
): Promise<void> {
  if (records.length === 0) return;

  const table = RECORD_TABLES[tableName as RecordTable];
  const columnsById: Record<string, Record<string, unknown>> = {};
  for (const [index, record] of records.entries()) {
    const fields = getFields(record, index);
    columnsById[record.id] = getUpdatedColumns(transaction, tableName, record, fields);
    transaction.reportChange(describeUpdate(tableName, fields, record.id));
  }

  // json_each makes a row of each entry, and ->> reads one of the entry's properties as a SQL value.
  await transaction.db
    .update(table)
    .set(mapValues(columnsById[records[0].id], (_, name) => sql`entry.value ->> ${name}`))
    .from(sql`json_each(${JSON.stringify(columnsById)}) as entry`)
    .where(eq(table.id, sql`entry.key`));
}

/** Deletes `artist` and erases their profile from the record. The caller deletes a photo avatar. */
export function writeArtistTombstone(transaction: Transaction, artist: Artist): Promise<void> {
  const formerProfile = pick(artist, ['name', 'birthday']);
  return updateRecord(transaction, 'artists', artist, {
    ...ERASED_PROFILE,
    deleted: true,
    formerProfile,
  });
}

/** Returns `fields` with their new timestamps, and with the retention that `deleted` implies. */
function getUpdatedColumns(
  { now }: Transaction,
  tableName: RecordTable,
  record: Timestamps,
  fields: Record<string, unknown>,
): Record<string, unknown> {
  const syncedFields = SYNCED_FIELDS[tableName].filter((field) => field in fields);
  if (syncedFields.length === 0) return fields;

  const previousTimestamp = getLatestTimestamp(record, syncedFields.flatMap(getFieldGroup));
  const timestamps = createFieldTimestamps(syncedFields, getNextTimestamp(previousTimestamp, now));
  return {
    ...fields,
    ...('deleted' in fields && { retention: fields.deleted ? startRetention(now) : null }),
    updatedAt: Math.max(now, record.updatedAt + 1),
    fieldUpdatedAt: { ...record.fieldUpdatedAt, ...timestamps },
  };
}
