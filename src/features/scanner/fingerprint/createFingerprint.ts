import { INTER_AREA, type Mat, type OpenCv } from '@/lib/services/openCv';
import type { Quadrilateral } from '@/shared/types/geometry';

import {
  blurMat,
  createEmptyMat,
  mixChannels,
  resizeImage,
  resizeMat,
  warpToRectangle,
} from '../imaging/matOperations';
import type { MatImage } from '../types';

const SHEET_SIZE = { width: 120, height: 120 };
const GRID_LENGTH = 20;
const GRID_SIZE = { width: GRID_LENGTH, height: GRID_LENGTH };
const BLUR_KERNEL_WIDTH = 3;
/** Keeps a pale pencil stroke above the rounding error of a cell's 8-bit mean. */
const DETAIL_GAIN = 6;
/** Added to each channel, so that noise does not change the color fractions of a black cell. */
const COLOR_OFFSET = 10;

/** Returns the magnitude of fine detail: high at strokes, and near 0 for a soft shadow. */
function extractDetail(openCv: OpenCv, sheet: Mat): Mat {
  'worklet';
  const difference = createEmptyMat(openCv);
  openCv.invoke('absdiff', sheet, blurMat(openCv, sheet, BLUR_KERNEL_WIDTH), difference);
  return mixChannels(openCv, difference, [[DETAIL_GAIN, DETAIL_GAIN, DETAIL_GAIN]]);
}

/**
 * Divides the straightened sheet into a grid and returns three numbers for each cell: its detail,
 * and the blue and red fractions of its color. Border cells can contain table, so they are omitted.
 */
export function createFingerprint(
  openCv: OpenCv,
  image: MatImage,
  corners: Quadrilateral,
): number[] {
  'worklet';
  // A warp directly from the frame would skip pixels, and thin strokes with them.
  const reducedImage = resizeImage(openCv, image, 2 * SHEET_SIZE.width);
  const sheet = warpToRectangle(openCv, reducedImage, corners, SHEET_SIZE);
  const [colors, details] = [sheet, extractDetail(openCv, sheet)].map(
    (mat) => openCv.matToBuffer(resizeMat(openCv, mat, GRID_SIZE, INTER_AREA), 'uint8').buffer,
  );

  const fingerprint: number[] = [];
  for (let row = 1; row < GRID_LENGTH - 1; row++) {
    for (let column = 1; column < GRID_LENGTH - 1; column++) {
      const index = row * GRID_LENGTH + column;
      const blue = colors[index * 3] + COLOR_OFFSET;
      const green = colors[index * 3 + 1] + COLOR_OFFSET;
      const red = colors[index * 3 + 2] + COLOR_OFFSET;
      const total = blue + green + red;
      fingerprint.push(details[index], blue / total, red / total);
    }
  }
  return fingerprint;
}
