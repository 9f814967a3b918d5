export { SyncSettingsSection } from './components/SyncSettingsSection';
export { SyncStatusIcon } from './components/SyncStatusIcon';
export { useAutomaticSync } from './hooks/useAutomaticSync';
export { useSyncStatus } from './hooks/useSyncStatus';
export { findRequiredPath } from './records/fileUsage';
export { DELETION_FIELDS } from './records/mergeRecords';
export {
  deleteEmptyDuplicateArtists,
  mergeDuplicateArtists,
  relinkVoiceNotes,
  undeleteArtistsWithDrawings,
} from './records/repairs';
export { importRecord, revertPurge } from './records/saveMergedRecord';
export {
  createPathSchema,
  hasInvalidPath,
  syncRecordSchema,
  toSyncRecord,
} from './records/syncRecord';
export { enableSync } from './services/syncSettings';
export { describeSyncStatus } from './utils/describeSyncStatus';
