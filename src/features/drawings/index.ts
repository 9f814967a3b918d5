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
export * from './pipeline';
export { createSearchText } from './schema';
export {
  appendToSketchbook,
  editDrawings,
  getEditableDrawings,
  insertDrawing,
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
export { getDisplayTitle, getImageSize, getSavedDate } from './utils/drawingFields';
export { openCropEditor, openCropReview } from './utils/openCropEditor';
export { openPage } from './utils/openPage';
