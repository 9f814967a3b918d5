export { deleteDrawings } from './deleteDrawings';
export { deletePurgedFiles } from './deletePurgedFiles';
export { purgeDrawings, purgeExpiredDrawings } from './purgeDrawings';
export { undeleteDrawings } from './undeleteDrawings';
export { countRemainingDays, IS_RECENTLY_DELETED, isRecentlyDeleted } from './retention';
export { useDeleteDrawings } from './useDeleteDrawings';
export { useStorageCleanup } from './useStorageCleanup';
