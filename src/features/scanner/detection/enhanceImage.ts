import { INTER_LINEAR, type Mat, type OpenCv } from '@/lib/services/openCv';

import { blurMat, mixChannels, resizeMat } from '../imaging/matOperations';
import type { MatImage } from '../types';

/** The channel value of the brightest surface after `normalizeExposure`. */
export const WHITE_LEVEL = 230;
const EXPOSURE_GRID_SIZE = { width: 8, height: 8 };
/** Keeps the brightest part of a dark table from becoming white. */
const MAX_EXPOSURE_GAIN = 2.5;
/** White paper and a light table often differ in tint more than in brightness. */
const CHROMA_GAIN = 1.3;
const BLUR_KERNEL_WIDTH = 5;

export function normalizeExposure(openCv: OpenCv, image: MatImage): MatImage {
  'worklet';
  const grid = resizeMat(openCv, image.mat, EXPOSURE_GRID_SIZE, INTER_LINEAR);
  const maxBrightness = Math.max(...openCv.matToBuffer(grid, 'uint8').buffer);
  const gain = Math.min(WHITE_LEVEL / maxBrightness, MAX_EXPOSURE_GAIN);
  const mat = mixChannels(openCv, image.mat, [
    [gain, 0, 0],
    [0, gain, 0],
    [0, 0, gain],
  ]);
  return { ...image, mat };
}

/** Converts `bgr` to luma, blue–yellow and red–green channels with less noise. */
export function separateTints(openCv: OpenCv, bgr: Mat): Mat {
  'worklet';
  const converted = mixChannels(openCv, bgr, [
    [0.2, 0.5, 0.3, 0],
    [CHROMA_GAIN, -CHROMA_GAIN / 2, -CHROMA_GAIN / 2, 128],
    [0, -CHROMA_GAIN, CHROMA_GAIN, 128],
  ]);
  return blurMat(openCv, converted, BLUR_KERNEL_WIDTH);
}
