export { hasSameColors, isSameContent } from './fingerprint/isSameContent';
export { isPhotoBlurred } from './focus/isPhotoBlurred';
export { FULL_FRAME_CORNERS, isValidCrop } from './geometry/quadrilateral';
export type { LightMode } from './rendering/renderPage';
export { analyzeFrame } from './services/analyzeFrame';
export { scanPhoto, straightenPhoto } from './services/scanPhoto';
export type { Frame, FrameAnalysis, ImageDefect } from './types';
