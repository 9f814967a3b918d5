import { CV_32F, INTER_AREA, INTER_LINEAR, type Mat, type OpenCv } from '@/lib/services/openCv';

import { createEmptyMat, resizeMat } from '../imaging/matOperations';
import type { MatImage } from '../types';

const EXPOSURE_GRID_SIZE = { width: 8, height: 8 };
const TARGET_BRIGHTNESS = 220;
const MAX_EXPOSURE_GAIN = 2.5;
/** White paper and a light table often differ in tint more than in brightness. */
const CHROMA_GAIN = 1.2;
const BLUR_KERNEL_WIDTH = 3;

/** Returns `image` with a long side of `longSide` pixels. */
export function resizeImage(openCv: OpenCv, image: MatImage, longSide: number): MatImage {
  'worklet';
  const scale = longSide / Math.max(image.width, image.height);
  const width = Math.max(Math.round(image.width * scale), 1);
  const height = Math.max(Math.round(image.height * scale), 1);
  const interpolation = scale < 0.5 ? INTER_AREA : INTER_LINEAR;
  return { mat: resizeMat(openCv, image.mat, { width, height }, interpolation), width, height };
}

function estimateExposureGain(openCv: OpenCv, bgr: Mat): number {
  'worklet';
  const grid = resizeMat(openCv, bgr, EXPOSURE_GRID_SIZE, INTER_LINEAR);
  const maxBrightness = Math.max(...openCv.matToBuffer(grid, 'uint8').buffer);
  return Math.min(Math.max(TARGET_BRIGHTNESS / maxBrightness, 1), MAX_EXPOSURE_GAIN);
}

/** Converts `bgr` to luma, blue–yellow and red–green channels with normal exposure and less noise. */
export function enhanceImage(openCv: OpenCv, bgr: Mat): Mat {
  'worklet';
  const luma = estimateExposureGain(openCv, bgr);
  const chroma = luma * CHROMA_GAIN;
  const coefficients = [
    [0.2 * luma, 0.5 * luma, 0.3 * luma, 0],
    [chroma, -chroma / 2, -chroma / 2, 128],
    [0, -chroma, chroma, 128],
  ];
  const converted = createEmptyMat(openCv);
  openCv.invoke(
    'transform',
    bgr,
    converted,
    openCv.createObject('mat', 3, 4, CV_32F, coefficients.flat()),
  );
  const blurred = createEmptyMat(openCv);
  const kernelSize = openCv.createObject('size', BLUR_KERNEL_WIDTH, BLUR_KERNEL_WIDTH);
  openCv.invoke('GaussianBlur', converted, blurred, kernelSize, 0);
  return blurred;
}
