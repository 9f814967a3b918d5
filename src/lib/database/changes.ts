import { intersection } from 'es-toolkit/array';

import type * as localTables from './schema/local';
import type * as recordTables from './schema/records';
import type * as syncTables from './schema/sync';

type Tables = typeof localTables & typeof recordTables & typeof syncTables;
type TableName = keyof Tables;

export type FieldName<Table extends TableName> = keyof Tables[Table]['$inferSelect'];

/** A committed write. An absent `id` means any row, and absent `fields` means every field. */
export type DatabaseChange = {
  [Table in TableName]: { table: Table; id?: string; fields?: readonly FieldName<Table>[] };
}[TableName];

/** The data that a query reads. An absent `id` means any row, and absent `fields` any field. */
export type Dependency = DatabaseChange;

/** Returns the change that results from writing `columns` to the row with `id`. */
export function describeUpdate(table: TableName, columns: object, id?: string): DatabaseChange {
  return { table, id, fields: Object.keys(columns) } as DatabaseChange;
}

export function isAffectedByChanges(
  dependencies: readonly Dependency[],
  changes: readonly DatabaseChange[],
): boolean {
  return dependencies.some((dependency) =>
    changes.some((change) => hasOverlap(dependency, change)),
  );
}

function hasOverlap({ table, id, fields }: Dependency, change: DatabaseChange): boolean {
  if (table !== change.table) return false;
  if (id && change.id && id !== change.id) return false;
  return !fields || !change.fields || intersection<string>(fields, change.fields).length > 0;
}
