import { union } from 'es-toolkit/array';
import { pick } from 'es-toolkit/object';

import { getFieldGroup, getFieldTimestamp, getLatestTimestamp } from '@/lib/database/syncedFields';

import { isPurged, omitPurge, PURGE_FIELDS, type SyncRecord } from '../schema';

/** Returns the later value of each field. The order of the arguments has no effect. */
export function mergeRecords(first: SyncRecord, second: SyncRecord): SyncRecord {
  const fieldNames = union(Object.keys(first.fields), Object.keys(second.fields));
  const secondFieldNames = fieldNames.filter(
    (fieldName) => selectSource(first, second, fieldName) === second,
  );

  return copyFields(first, second, secondFieldNames);
}

/**
 * Returns what this device stores. Only its own purge erases content that it holds, and a second
 * deletion elsewhere does not bring that content back.
 */
export function mergeIntoLocal(local: SyncRecord, incoming: SyncRecord): SyncRecord {
  if (!isPurged(local)) return mergeRecords(local, omitPurge(incoming));

  const merged = mergeRecords(local, incoming);
  return isDeletedByUser(merged) ? copyFields(merged, local, PURGE_FIELDS) : merged;
}

/** `deleteDrawings` writes `purgedAt` together with `deleted`, and `revertPurge` does not. */
function isDeletedByUser(record: SyncRecord): boolean {
  const isOneWrite = getFieldTimestamp(record, 'purgedAt') === getFieldTimestamp(record, 'deleted');
  return record.fields.deleted && !isPurged(record) && isOneWrite;
}

/** Returns `target` with the values and timestamps that `source` has for `fieldNames`. */
export function copyFields(
  target: SyncRecord,
  source: SyncRecord,
  fieldNames: string[],
): SyncRecord {
  return {
    ...target,
    fields: { ...target.fields, ...pick(source.fields, fieldNames) },
    fieldUpdatedAt: { ...target.fieldUpdatedAt, ...pick(source.fieldUpdatedAt, fieldNames) },
  } as SyncRecord;
}

/**
 * A purge completes one deletion, so its own time is irrelevant: it stands exactly when that
 * deletion does. An undeletion therefore keeps its text however late another device purged.
 */
function selectSource(first: SyncRecord, second: SyncRecord, fieldName: string): SyncRecord {
  if (isPurged(first) === isPurged(second) || !PURGE_FIELDS.includes(fieldName)) {
    return selectLaterRecord(first, second, fieldName);
  }
  const [purged, unpurged] = isPurged(first) ? [first, second] : [second, first];
  return selectLaterRecord(purged, unpurged, 'deleted');
}

/** Settles equal timestamps by comparing values, and returns `first` if those are equal too. */
function selectLaterRecord(first: SyncRecord, second: SyncRecord, fieldName: string): SyncRecord {
  const group = getFieldGroup(fieldName);
  const timeDifference = getLatestTimestamp(first, group) - getLatestTimestamp(second, group);
  if (timeDifference !== 0) return timeDifference > 0 ? first : second;
  return serializeValues(first, group) >= serializeValues(second, group) ? first : second;
}

/**
 * Version 1 stores a received `drawnAt` without its precision, which reads as 'day' after an
 * upgrade. Omitting that value makes it lose the tie against the precision that was chosen.
 */
function serializeValues({ fields }: SyncRecord, fieldNames: string[]): string {
  return fieldNames
    .filter((fieldName) => fieldName !== 'drawnPrecision' || fields[fieldName] !== 'day')
    .map((fieldName) => JSON.stringify(fields[fieldName]))
    .join();
}
