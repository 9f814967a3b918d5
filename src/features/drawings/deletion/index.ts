export { deleteDrawings } from './deleteDrawings';
export { deletePurgedFiles } from './deletePurgedFiles';
export { purgeDrawings, purgeExpiredDrawings } from './purgeDrawings';
export { restoreDrawings } from './restoreDrawings';
export { countRemainingDays, IS_RECENTLY_DELETED, isRecentlyDeleted } from './retention';
export { useDeleteDrawings } from './useDeleteDrawings';
export { useStorageCleanup } from './useStorageCleanup';
