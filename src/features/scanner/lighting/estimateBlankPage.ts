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

import { addScaledColor, type Color } from '../imaging/color';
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
/** Keeps the shadow color neutral when the paper has no shadow to determine it. */
const SHADOW_COLOR_REGULARIZATION = 0.003;
/** In cells. The light's warmth is blurred this much so that it cannot follow a pale wash. */
const WARMTH_BLUR_WIDTH = 61;
/** The log color that has a warmth of 1, and no lightness or tint. */
const UNIT_WARMTH: Color = [-5 / 9, 1 / 9, 4 / 9];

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

/** Fits a slope and a vignette to each channel of the cells at `indices`, by ridge regression. */
export function fitFalloff(openCv: OpenCv, grid: Grid, indices: number[]): Mat {
  'worklet';
  const terms = createFalloffTerms(openCv, grid);
  const penalty = Math.sqrt(FALLOFF_REGULARIZATION * indices.length);
  const matrix = [
    [penalty, 0, 0, 0],
    [0, penalty, 0, 0],
    [0, 0, penalty, 0],
  ].flat();
  for (const term of readColors(openCv, terms, indices)) matrix.push(term[0], term[1], term[2], 1);
  const penaltyTargets = new Array<number>(9).fill(0);
  const targets = penaltyTargets.concat(...readColors(openCv, grid.colors, indices));
  const rowCount = targets.length / 3;

  const solution = createEmptyMat(openCv);
  openCv.invoke(
    'solve',
    openCv.createObject('mat', rowCount, 4, CV_32F, matrix),
    openCv.createObject('mat', rowCount, 3, CV_32F, targets),
    solution,
    DECOMP_NORMAL,
  );
  const values = openCv.matToBuffer(solution, 'float32').buffer;
  const coefficients = [0, 1, 2].map((channel) =>
    [0, 1, 2, 3].map((term) => values[3 * term + channel]),
  );
  return mixChannels(openCv, terms, coefficients);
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

/**
 * Returns how much each channel of `residuals` changes per unit of lightness, by ridge regression.
 * A shadow is not neutral if a second light, such as a window, fills it.
 */
function fitShadowColor(residuals: Color[]): Color {
  'worklet';
  const prior = SHADOW_COLOR_REGULARIZATION * residuals.length;
  const sums = residuals.reduce(
    (total, residual) => addScaledColor(total, residual, getLightness(residual)),
    [prior, prior, prior],
  );
  return sums.map((sum) => sum / getLightness(sums)) as Color;
}

/** Returns, for each pixel of `colors`, `unitColor` times the pixel's dot product with `weights`. */
function projectColors(openCv: OpenCv, colors: Mat, weights: Color, unitColor: Color): Mat {
  'worklet';
  const coefficients = unitColor.map((value) => weights.map((weight) => weight * value));
  return mixChannels(openCv, colors, coefficients);
}

/** Returns the part of `residual` that light can cause: shadows, and gradual changes of warmth. */
function extractLight(openCv: OpenCv, residual: Mat, paperIndices: number[]): Mat {
  'worklet';
  const [toLightness, toWarmth] = TO_OPPONENT;
  const shadowColor = fitShadowColor(readColors(openCv, residual, paperIndices));
  const shadows = projectColors(openCv, residual, toLightness, shadowColor);
  const remainder = combineMats(openCv, 'subtract', residual, shadows);
  const warmth = projectColors(openCv, remainder, toWarmth, UNIT_WARMTH);
  return combineMats(openCv, 'add', shadows, blurMat(openCv, warmth, WARMTH_BLUR_WIDTH));
}

/** Returns the log colors that the grid would have under the same light with nothing drawn on it. */
export function estimateBlankPage(openCv: OpenCv, grid: Grid, paperMask: Mat): Mat {
  'worklet';
  const paperIndices = listSamplesInMask(openCv, grid, paperMask);
  // Interpolation alone would not continue the falloff under paint that reaches the page's edge.
  const falloff = fitFalloff(openCv, grid, paperIndices);
  const residual = combineMats(openCv, 'subtract', grid.colors, falloff);
  const filled = fillOutsideMask(openCv, residual, paperMask, grid);
  return combineMats(openCv, 'add', falloff, extractLight(openCv, filled, paperIndices));
}
