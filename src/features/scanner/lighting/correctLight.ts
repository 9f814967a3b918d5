import { CV_8U, INTER_LINEAR, type Mat, type OpenCv } from '@/lib/services/openCv';

import { createEmptyMat, resizeMat } from '../imaging/matOperations';
import type { MatImage } from '../types';
import { assessPaper } from './assessPaper';
import { calculateGain, type LightOptions } from './calculateGain';
import { createGrid } from './createGrid';
import { findPaper } from './findPaper';
import { GAMMA, PIXEL_OFFSET, PIXEL_RANGE } from './logColor';
import { mapMat, scaleMat } from './matArithmetic';
import { refineBlankPage } from './refineBlankPage';

/** The 8-bit divisor that leaves a pixel unchanged. Larger divisors darken. */
const UNIT_DIVISOR = 224;

/** Applies the grid-sized log `gain` to `page` in place, with 8-bit images only. */
function applyGain(openCv: OpenCv, page: MatImage, gain: Mat): void {
  'worklet';
  const inverseGain = mapMat(openCv, 'exp', scaleMat(openCv, gain, -1 / GAMMA, 0));
  const cellDivisors = createEmptyMat(openCv);
  openCv.invoke('convertTo', inverseGain, cellDivisors, CV_8U, UNIT_DIVISOR, 0);
  const divisors = resizeMat(openCv, cellDivisors, page, INTER_LINEAR);

  // A gain scales `pixelValue + PIXEL_OFFSET`, which is compressed to fit in 8 bits.
  const { mat } = page;
  const compression = 255 / PIXEL_RANGE;
  openCv.invoke('convertTo', mat, mat, CV_8U, compression, PIXEL_OFFSET * compression);
  openCv.invoke('divide', mat, divisors, mat, UNIT_DIVISOR);
  openCv.invoke('convertTo', mat, mat, CV_8U, 1 / compression, -PIXEL_OFFSET);
}

/** Corrects the exposure, color cast and shadows of `page` in place. See docs/lighting.md. */
export function correctLight(openCv: OpenCv, page: MatImage, options: LightOptions): void {
  'worklet';
  const grid = createGrid(openCv, page);
  const paper = findPaper(openCv, grid);
  const assessment = assessPaper(openCv, grid, paper, options.isKnownPaper);
  if (assessment.isCleanScan) return;
  const blankPage = refineBlankPage(openCv, grid, paper);
  const gain = calculateGain(openCv, grid, { ...paper, blankPage }, assessment, options);
  if (gain) applyGain(openCv, page, gain);
}
