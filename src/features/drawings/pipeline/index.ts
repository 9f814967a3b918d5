export { assertHasOriginal } from './renderFromOriginal';
export { saveDrawing } from './saveDrawing';
export { importPageImage, recropDrawing, renderDrawing, rotateDrawing } from './updateImage';
