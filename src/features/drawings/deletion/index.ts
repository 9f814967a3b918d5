export { deleteDrawings } from './deleteDrawings';
export { purgeDrawings } from './purgeDrawings';
export { purgeExpiredContent } from './purgeExpiredContent';
export { isRecentlyDeleted, matchRecentlyDeleted } from './recentlyDeleted';
export { undeleteDrawings } from './undeleteDrawings';
export { useDeleteDrawings } from './useDeleteDrawings';
export { useStorageCleanup } from './useStorageCleanup';
