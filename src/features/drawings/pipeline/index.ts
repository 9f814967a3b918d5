export { preparePages, type RenderedDrawing } from './preparePages';
export { assertHasOriginal } from './renderFromOriginal';
export { type LightPreviews, renderLightPreviews } from './renderLightPreviews';
export { renderIfOutdated, renderOutdatedPages } from './renderOutdatedPages';
export { saveDrawing } from './saveDrawing';
export {
  editPage,
  importPageImage,
  recropDrawing,
  RENDERED_FIELDS,
  renderDrawing,
  rotateDrawing,
} from './updateImage';
