import type { DatabaseChange } from './types';

/** The data that a query reads. An absent `id` means any row, and absent `fields` any field. */
export type Dependency = DatabaseChange;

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
  return !fields || !change.fields || change.fields.some((field) => fields.includes(field));
}
