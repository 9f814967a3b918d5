export { saveDrawing } from './saveDrawing';
export { recropDrawing, renderDrawing, rotateDrawing } from './updateImage';
