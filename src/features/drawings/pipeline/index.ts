export * from './pendingSaves';
export { preparePages, type RenderedDrawing } from './preparePages';
export { renderFirstPage } from './renderFirstPage';
export { assertHasOriginal } from './renderFromOriginal';
export { type LightPreviews, renderLightPreviews } from './renderLightPreviews';
export { renderIfOutdated, renderOutdatedPages } from './renderOutdatedPages';
export { runBetweenImageTasks, runImageTask, waitForImageTasks } from './runImageTask';
export { saveDrawing } from './saveDrawing';
export {
  editPage,
  importPageImage,
  recropDrawing,
  RENDERED_FIELDS,
  renderDrawing,
  rotateDrawing,
} from './updateImage';
