import {
  COLOR_GRAY2BGR,
  CV_32F,
  CV_32FC3,
  DECOMP_NORMAL,
  INTER_LINEAR,
  type Mat,
  type OpenCv,
} from '@/lib/services/openCv';
import type { Size } from '@/shared/types/geometry';

import {
  blurMat,
  convertColor,
  createEmptyMat,
  mixChannels,
  resizeMat,
} from '../imaging/matOperations';
import { type Grid, listSamplesInMask, readColors } from './createGrid';
import { getLightness, TO_OPPONENT } from './logColor';
import { clampToMax, combineMats, scaleMat } from './matArithmetic';

/** Keeps the falloff nearly flat when the paper is too small an area to determine it. */
const FALLOFF_REGULARIZATION = 0.006;
/** Above 1, a gap takes more from the paper beside it than from the whole page. */
const COARSE_WEIGHT_SCALE = 2;
/** In cells. The light's color is blurred this much so that it cannot follow a pale wash. */
const CAST_BLUR_WIDTH = 31;

/** Returns x, y and x² + y² for each cell, with x and y from -0.5 to 0.5. */
function createFalloffTerms(openCv: OpenCv, size: Size): Mat {
  'worklet';
  const knotCount = 12;
  const terms = [];
  for (let row = 0; row < knotCount; row++) {
    for (let column = 0; column < knotCount; column++) {
      const x = (column + 0.5) / knotCount - 0.5;
      const y = (row + 0.5) / knotCount - 0.5;
      terms.push(x, y, x * x + y * y);
    }
  }
  const knots = openCv.createObject('mat', knotCount, knotCount, CV_32FC3, terms);
  return resizeMat(openCv, knots, size, INTER_LINEAR);
}

/** Fits a slope and a vignette to the lightness of the paper, by ridge regression. */
export function fitFalloff(openCv: OpenCv, grid: Grid, paperMask: Mat): Mat {
  'worklet';
  const indices = listSamplesInMask(openCv, grid, paperMask);
  const terms = createFalloffTerms(openCv, grid);
  const penalty = Math.sqrt(FALLOFF_REGULARIZATION * indices.length);
  const matrix = [
    [penalty, 0, 0, 0],
    [0, penalty, 0, 0],
    [0, 0, penalty, 0],
  ].flat();
  for (const term of readColors(openCv, terms, indices)) matrix.push(term[0], term[1], term[2], 1);
  const targets = [0, 0, 0].concat(readColors(openCv, grid.colors, indices).map(getLightness));

  const solution = createEmptyMat(openCv);
  openCv.invoke(
    'solve',
    openCv.createObject('mat', targets.length, 4, CV_32F, matrix),
    openCv.createObject('mat', targets.length, 1, CV_32F, targets),
    solution,
    DECOMP_NORMAL,
  );
  const coefficients = Array.from(openCv.matToBuffer(solution, 'float32').buffer);
  return mixChannels(openCv, terms, [coefficients, coefficients, coefficients]);
}

/** Pull-push interpolation: keeps `values` inside `mask` and fills the rest from coarser copies. */
export function fillOutsideMask(openCv: OpenCv, values: Mat, mask: Mat, size: Size): Mat {
  'worklet';
  const weights = scaleMat(openCv, convertColor(openCv, mask, COLOR_GRAY2BGR), 1 / 255, 0);
  const finerLevels = [];
  let level = { values, weights, size };
  while (level.size.width > 1 || level.size.height > 1) {
    finerLevels.unshift(level);
    const halfSize = {
      width: Math.ceil(level.size.width / 2),
      height: Math.ceil(level.size.height / 2),
    };
    const weightedValues = combineMats(openCv, 'multiply', level.values, level.weights);
    const [valueSums, weightSums] = [weightedValues, level.weights].map((mat) =>
      resizeMat(openCv, blurMat(openCv, mat, 5), halfSize, INTER_LINEAR),
    );
    level = {
      values: combineMats(openCv, 'divide', valueSums, scaleMat(openCv, weightSums, 1, 1e-9)),
      weights: clampToMax(openCv, scaleMat(openCv, weightSums, COARSE_WEIGHT_SCALE, 0), 1),
      size: halfSize,
    };
  }

  let filled = level.values;
  for (const finer of finerLevels) {
    const coarse = resizeMat(openCv, filled, finer.size, INTER_LINEAR);
    const detail = combineMats(openCv, 'subtract', finer.values, coarse);
    const weightedDetail = combineMats(openCv, 'multiply', detail, finer.weights);
    filled = combineMats(openCv, 'add', coarse, weightedDetail);
  }
  return filled;
}

/** Blurs the warmth and tint of `colors` and keeps their lightness. */
function blurCast(openCv: OpenCv, colors: Mat): Mat {
  'worklet';
  const [toLightness] = TO_OPPONENT;
  const blurred = blurMat(openCv, colors, CAST_BLUR_WIDTH);
  const detail = combineMats(openCv, 'subtract', colors, blurred);
  const lightnessDetail = mixChannels(openCv, detail, [toLightness, toLightness, toLightness]);
  return combineMats(openCv, 'add', blurred, lightnessDetail);
}

/** Returns the log colors that the grid would have under the same light with nothing drawn on it. */
export function estimateBlankPage(openCv: OpenCv, grid: Grid, paperMask: Mat): Mat {
  'worklet';
  // Interpolation alone would not continue the falloff under paint that reaches the page's edge.
  const falloff = fitFalloff(openCv, grid, paperMask);
  const residual = combineMats(openCv, 'subtract', grid.colors, falloff);
  const filled = fillOutsideMask(openCv, residual, paperMask, grid);
  return blurCast(openCv, combineMats(openCv, 'add', filled, falloff));
}
