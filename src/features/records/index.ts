export {
  findSyncRecord,
  isPurged,
  parsePayload,
  type SyncRecord,
  syncRecordSchema,
  toSyncRecord,
} from './schema';
export { type ArtistMerge, mergeArtists, mergeDuplicateArtists } from './services/duplicateArtists';
export { importRecord, revertPurge } from './services/importRecord';
export { findRequiredPath, isFileRequired } from './services/requiredFiles';
export { saveMergedRecord } from './services/saveMergedRecord';
export { includesStory, keepLosingStory, saveStoryVersion } from './services/storyVersions';
export { undeleteArtist, undeleteArtistsWithDrawings } from './services/undeleteArtists';
export { mergeIntoLocal, mergeRecords } from './utils/mergeRecords';
