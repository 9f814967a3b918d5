import { union } from 'es-toolkit/array';
import { pick } from 'es-toolkit/object';

import { getFieldTimestamp, PURGED_VALUES } from '@/lib/database/syncedFields';

import { isPurged, type SyncRecord } from '../schema';

export const DELETION_FIELDS: ('deleted' | 'deletedAt')[] = ['deleted', 'deletedAt'];

/** The fields of a group are valid only together, so all of them come from the same side. */
const FIELD_GROUPS = [['avatarKind', 'avatarRef'], ['drawnAt', 'drawnPrecision'], DELETION_FIELDS];

/** The fields that a purge writes. */
const PURGE_FIELDS = ['purgedAt', ...Object.keys(PURGED_VALUES)];

/** Returns the later value of each field. The order of the arguments has no effect. */
export function mergeRecords(first: SyncRecord, second: SyncRecord): SyncRecord {
  const fieldNames = union(Object.keys(first.fields), Object.keys(second.fields));
  const secondFieldNames = fieldNames.filter(
    (fieldName) => selectSource(first, second, fieldName) === second,
  );

  return {
    ...first,
    fields: { ...first.fields, ...pick(second.fields, secondFieldNames) },
    fieldUpdatedAt: { ...first.fieldUpdatedAt, ...pick(second.fieldUpdatedAt, secondFieldNames) },
  } as SyncRecord;
}

function selectSource(first: SyncRecord, second: SyncRecord, fieldName: string): SyncRecord {
  if (isPurged(first) !== isPurged(second) && PURGE_FIELDS.includes(fieldName)) {
    return isPurged(first) ? resolvePurge(first, second) : resolvePurge(second, first);
  }
  return selectLaterRecord(first, second, fieldName);
}

/**
 * A purge completes one deletion, so its own time is irrelevant: it stands exactly when that
 * deletion does. A restore therefore keeps its text however late another device purged.
 */
function resolvePurge(purged: SyncRecord, unpurged: SyncRecord): SyncRecord {
  return selectLaterRecord(purged, unpurged, 'deleted');
}

/** Settles equal timestamps by comparing values, and returns `first` if those are equal too. */
function selectLaterRecord(first: SyncRecord, second: SyncRecord, fieldName: string): SyncRecord {
  const group = FIELD_GROUPS.find((fieldNames) => fieldNames.includes(fieldName)) ?? [fieldName];
  const timeDifference = getLatestTimestamp(first, group) - getLatestTimestamp(second, group);
  if (timeDifference !== 0) return timeDifference > 0 ? first : second;
  return serializeValues(first, group) >= serializeValues(second, group) ? first : second;
}

function getLatestTimestamp(record: SyncRecord, fieldNames: string[]): number {
  return Math.max(...fieldNames.map((fieldName) => getFieldTimestamp(record, fieldName)));
}

function serializeValues(record: SyncRecord, fieldNames: string[]): string {
  return fieldNames.map((fieldName) => JSON.stringify(record.fields[fieldName])).join();
}
