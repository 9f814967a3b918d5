import type { Mat, OpenCv } from '@/lib/services/openCv';

import { getQuantile } from '../geometry/statistics';
import { blurMat } from '../imaging/matOperations';
import { getCenterDistance, type Grid, readColors } from './createGrid';
import { fitFalloff } from './estimateBlankPage';
import { extendShadows } from './extendShadows';
import { LIT_QUANTILE, type Paper } from './findPaper';
import { getLightness } from './logColor';
import { combineMats } from './matArithmetic';

/** Paper that is this much darker than the light's falloff explains is in a shadow. */
const MIN_SHADOW_DEPTH = 0.13;
/** Pencil shading explains a depth of up to this many times its grain. */
const SHADING_DEPTH_PER_GRAIN = 4;
/** A shadow enters the page from outside, so it crosses the margin. Shading rarely does. */
const MARGIN_CENTER_DISTANCE = 0.75;
const MIN_SHADOW_COVERAGE = 0.008;
/** In cells. Light without a shadow has no detail that this blur removes. */
const EVEN_LIGHT_BLUR_WIDTH = 91;

/** `residual` is the blank page minus the light's falloff. */
function hasShadow(openCv: OpenCv, grid: Grid, paper: Paper, residual: Mat): boolean {
  'worklet';
  const lightnesses = readColors(openCv, residual, paper.sampleIndices).map(getLightness);
  const maxLightness = getQuantile(lightnesses, LIT_QUANTILE) - MIN_SHADOW_DEPTH;
  const shadowIndices = paper.sampleIndices.filter((cellIndex, sampleNumber) => {
    const shadingDepth = SHADING_DEPTH_PER_GRAIN * grid.grain[cellIndex];
    const isDark = lightnesses[sampleNumber] + shadingDepth < maxLightness;
    return isDark && getCenterDistance(grid, cellIndex) >= MARGIN_CENTER_DISTANCE;
  });
  return shadowIndices.length > MIN_SHADOW_COVERAGE * grid.sampleIndices.length;
}

/**
 * Returns the blank page of `paper` with its shadows extended. If it has none, its detail comes from
 * shading and pale washes, and is removed so that the correction does not erase them.
 */
export function refineBlankPage(openCv: OpenCv, grid: Grid, paper: Paper): Mat {
  'worklet';
  const falloff = fitFalloff(openCv, grid, paper.sampleIndices);
  const residual = combineMats(openCv, 'subtract', paper.blankPage, falloff);
  if (hasShadow(openCv, grid, paper, residual)) return extendShadows(openCv, grid, paper);
  return combineMats(openCv, 'add', falloff, blurMat(openCv, residual, EVEN_LIGHT_BLUR_WIDTH));
}
