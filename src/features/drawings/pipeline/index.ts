export { assertHasOriginal } from './renderFromOriginal';
export { renderIfOutdated, renderOutdatedPages } from './renderOutdatedPages';
export { saveDrawing } from './saveDrawing';
export { importPageImage, recropDrawing, renderDrawing, rotateDrawing } from './updateImage';
