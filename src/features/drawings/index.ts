export { DrawingDates } from './components/DrawingDates';
export { DrawingImage } from './components/DrawingImage';
export { FavoriteButton } from './components/FavoriteButton';
export { calculateAgeInYears, getAgePeriod } from './dates/age';
export {
  createDrawnDate,
  createExactDate,
  type DrawnDate,
  formatDrawnAge,
  formatDrawnCalendarDate,
  formatDrawnDate,
  getDrawnPeriod,
} from './dates/drawnDate';
export { DrawnDateSheet } from './dates/DrawnDateSheet';
export * from './deletion';
export { useDrawing, useDrawingIds, useEditDrawing } from './hooks/useDrawings';
export { listUnpurgedDrawings, movePage, renumberPages } from './order/positions';
export { separateConcurrentBatches } from './order/separateConcurrentBatches';
export * from './pipeline';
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
