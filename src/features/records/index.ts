export {
  findSyncRecord,
  getRecordKey,
  isPurged,
  parsePayload,
  type SyncRecord,
  syncRecordSchema,
  toSyncRecord,
} from './schema';
export { findRequiredPath, markObsoleteFiles } from './services/fileUsage';
export { deleteEmptyDuplicateArtists, mergeDuplicateArtists } from './services/duplicateArtists';
export { relinkVoiceNotes, undeleteArtistsWithDrawings } from './services/repairs';
export { importRecord, revertPurge, saveMergedRecord } from './services/saveMergedRecord';
export { DELETION_FIELDS, mergeRecords } from './utils/mergeRecords';
