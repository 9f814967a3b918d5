import { INTER_LINEAR, type Mat, type OpenCv } from '@/lib/services/openCv';

import { blurMat, mixChannels, resizeMat } from '../imaging/matOperations';

const EXPOSURE_GRID_SIZE = { width: 8, height: 8 };
const TARGET_BRIGHTNESS = 220;
const MAX_EXPOSURE_GAIN = 2.5;
/** White paper and a light table often differ in tint more than in brightness. */
const CHROMA_GAIN = 1.2;
const BLUR_KERNEL_WIDTH = 5;

function estimateExposureGain(openCv: OpenCv, bgr: Mat): number {
  'worklet';
  const grid = resizeMat(openCv, bgr, EXPOSURE_GRID_SIZE, INTER_LINEAR);
  const maxBrightness = Math.max(...openCv.matToBuffer(grid, 'uint8').buffer);
  return Math.min(Math.max(TARGET_BRIGHTNESS / maxBrightness, 1), MAX_EXPOSURE_GAIN);
}

/** Converts `bgr` to luma, blue–yellow and red–green channels with normal exposure and less noise. */
export function enhanceImage(openCv: OpenCv, bgr: Mat): Mat {
  'worklet';
  const lumaGain = estimateExposureGain(openCv, bgr);
  const chromaGain = lumaGain * CHROMA_GAIN;
  const converted = mixChannels(openCv, bgr, [
    [0.2 * lumaGain, 0.5 * lumaGain, 0.3 * lumaGain, 0],
    [chromaGain, -chromaGain / 2, -chromaGain / 2, 128],
    [0, -chromaGain, chromaGain, 128],
  ]);
  return blurMat(openCv, converted, BLUR_KERNEL_WIDTH);
}
