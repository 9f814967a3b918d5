export { CoverThumbnail } from './components/CoverThumbnail';
export { DrawingDates } from './components/DrawingDates';
export { DrawingImage } from './components/DrawingImage';
export { FavoriteButton } from './components/FavoriteButton';
export { calculateAgeInYears, getAgePeriod } from './dates/age';
export {
  createExactDate,
  type DrawnDate,
  formatDrawnAge,
  formatDrawnCalendarDate,
  formatDrawnDate,
  getDrawnPeriod,
} from './dates/drawnDate';
export { DrawnDateSheet } from './dates/DrawnDateSheet';
export { deleteDrawings } from './deletion/deleteDrawings';
export { purgeDrawings } from './deletion/purgeDrawings';
export { purgeExpiredContent } from './deletion/purgeExpiredContent';
export { isRecentlyDeleted, matchRecentlyDeleted } from './deletion/recentlyDeleted';
export { undeleteDrawings } from './deletion/undeleteDrawings';
export { useDeleteDrawings } from './deletion/useDeleteDrawings';
export { useStorageCleanup } from './deletion/useStorageCleanup';
export { useDrawing, useDrawingIds, useEditDrawing } from './hooks/useDrawings';
export { listUnpurgedDrawings, movePage, renumberPages } from './order/positions';
export { markAsReceived, separateConcurrentBatches } from './order/separateConcurrentBatches';
export {
  collectInterruptedSaves,
  completeSave,
  discardSave,
  enqueueSave,
  getQueuedPhotoUri,
  type PendingSave,
} from './pipeline/pendingSaves';
export { preparePages, type RenderedDrawing } from './pipeline/preparePages';
export { renderFirstPage } from './pipeline/renderFirstPage';
export { assertHasOriginal } from './pipeline/renderFromOriginal';
export { type LightPreviews, renderLightPreviews } from './pipeline/renderLightPreviews';
export { renderIfOutdated, renderOutdatedPages } from './pipeline/renderOutdatedPages';
export { runImageTask } from './pipeline/runImageTask';
export { saveDrawing } from './pipeline/saveDrawing';
export {
  editPage,
  importPageImage,
  recropDrawing,
  RENDERED_FIELDS,
  rotateDrawing,
} from './pipeline/updateImage';
export {
  appendToSketchbook,
  createDrawingFields,
  editDrawings,
  getEditableDrawing,
  getEditableDrawings,
  insertDrawing,
  moveDrawingsToArtist,
} from './services/drawingMutations';
export {
  countDrawings,
  getDrawing,
  getDrawings,
  getNextPosition,
  matchDrawnYear,
  matchSketchbook,
  listDrawingIds,
  PAGE_ORDER,
  PAGE_ORDER_FIELDS,
} from './services/drawingQueries';
export {
  createSearchText,
  listSearchWords,
  matchSearchWords,
  rebuildSearchText,
} from './services/search';
export {
  describeChange,
  type DrawingChange,
  offerUndo,
  revertChanges,
  updateDrawings,
} from './services/undo';
export { getDisplayTitle, getImageSize, getSavedDate } from './utils/drawingFields';
export { openCropEditor, openCropReview, openPage } from './utils/navigation';
