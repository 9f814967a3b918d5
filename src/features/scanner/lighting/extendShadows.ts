import { INTER_AREA, MORPH_GRADIENT, type Mat, type OpenCv } from '@/lib/services/openCv';

import { getQuantile } from '../geometry/statistics';
import { applyMorphology, mixChannels, removeStrokes, resizeMat } from '../imaging/matOperations';
import { type Grid, measureSteps, MIN_MARK_CONTRAST, readColors } from './createGrid';
import { fillOutsideMask, fitFalloff } from './estimateBlankPage';
import { LIT_QUANTILE, type Paper } from './findPaper';
import { getLightness, TO_OPPONENT } from './logColor';
import {
  clampToPositive,
  combineMats,
  createThresholdMask,
  getMaxChannel,
  intersectMasks,
  scaleMat,
  uniteMasks,
} from './matArithmetic';
import { expandToRegions, labelRegions } from './smoothRegions';

// A bright pigment, such as yellow or pink, reflects almost as much as the paper in one channel,
// its peak channel. That channel therefore shows the light on the artwork.

/** Paper that is this much darker than the light's falloff explains is in a shadow. */
const MIN_SHADOW_DEPTH = 0.3;
const MIN_SHADOW_COVERAGE = 0.015;
/** The most that the peak channel changes within an evenly lit cell. */
const MAX_PEAK_STEP = 0.02;
/** The edge of a shadow raises that limit by this fraction of its range across three cells. */
const SHADOW_STEP_FRACTION = 0.45;
/** In cells. It is about the width of a finger's shadow. */
const MIN_SHADOW_WIDTH = 5;
/** A cell whose peak channel is at most this far below the blank page has no shadow left. */
const MAX_EXPLAINED_DEFICIT = 0.05;
/** A pigment may absorb this fraction of its saturation in its peak channel. */
const PEAK_ABSORPTION_FRACTION = 0.3;
const MAX_GRAY_SATURATION = 0.06;
/** A shadow has only the grain of the paper and the sensor. */
const MAX_SHADOW_GRAIN = 0.03;

function hasShadow(openCv: OpenCv, grid: Grid, paper: Paper): boolean {
  'worklet';
  const falloff = fitFalloff(openCv, grid, paper.mask);
  const residual = combineMats(openCv, 'subtract', paper.blankPage, falloff);
  const lightnesses = readColors(openCv, residual, paper.sampleIndices).map(getLightness);
  const maxLightness = getQuantile(lightnesses, LIT_QUANTILE) - MIN_SHADOW_DEPTH;
  const shadowSampleCount = lightnesses.filter((lightness) => lightness < maxLightness).length;
  return shadowSampleCount > MIN_SHADOW_COVERAGE * grid.sampleIndices.length;
}

/** Returns the mask of the cells whose peak channel is smooth. The edge of dark paint is not. */
function findSmoothPeakCells(openCv: OpenCv, grid: Grid, paper: Paper): Mat {
  'worklet';
  const pixelPeaks = [
    [1, 0, 0, -paper.color[0]],
    [0, 1, 0, -paper.color[1]],
    [0, 0, 1, -paper.color[2]],
  ]
    .map((coefficients) => mixChannels(openCv, grid.pixelColors, [coefficients]))
    .reduce((peaks, channel) => combineMats(openCv, 'max', peaks, channel));
  const cellPeaks = resizeMat(openCv, pixelPeaks, grid, INTER_AREA);

  const steps = measureSteps(openCv, pixelPeaks, grid);
  const ranges = applyMorphology(openCv, cellPeaks, MORPH_GRADIENT, 3);
  const maxSteps = scaleMat(openCv, ranges, SHADOW_STEP_FRACTION, MAX_PEAK_STEP);
  const excess = combineMats(openCv, 'subtract', steps, maxSteps);
  const smoothMask = createThresholdMask(openCv, excess, 0);

  const background = removeStrokes(openCv, cellPeaks, MIN_SHADOW_WIDTH);
  const contrast = combineMats(openCv, 'subtract', background, cellPeaks);
  const outsideStrokes = createThresholdMask(openCv, contrast, MIN_MARK_CONTRAST);
  return intersectMasks(openCv, smoothMask, outsideStrokes);
}

/** Returns `mask` without pencil shading, which is a gray mark with grain. */
function excludeShading(openCv: OpenCv, grid: Grid, saturation: Mat, mask: Mat): Mat {
  'worklet';
  const saturationChannel = mixChannels(openCv, saturation, [[1, 0, 0]]);
  const grayMask = createThresholdMask(openCv, saturationChannel, MAX_GRAY_SATURATION);
  const withoutGrain = createThresholdMask(openCv, grid.grain, MAX_SHADOW_GRAIN);
  const plainMask = uniteMasks(openCv, grid.unmarkedMask, withoutGrain);
  const shadingMask = combineMats(openCv, 'subtract', grayMask, plainMask);
  return combineMats(openCv, 'subtract', mask, shadingMask);
}

/** Returns the blank page of `paper`, with the shadows on it continued across bright artwork. */
export function extendShadows(openCv: OpenCv, grid: Grid, paper: Paper): Mat {
  'worklet';
  // Without a shadow on the bare paper, a soft dark area in the artwork is more likely blended paint.
  if (!hasShadow(openCv, grid, paper)) return paper.blankPage;

  const [toLightness] = TO_OPPONENT;
  const reflectance = combineMats(openCv, 'subtract', grid.colors, paper.blankPage);
  const peaks = getMaxChannel(openCv, reflectance);
  const lightness = mixChannels(openCv, reflectance, [toLightness, toLightness, toLightness]);
  const saturation = combineMats(openCv, 'subtract', peaks, lightness);
  const minLitPeaks = scaleMat(openCv, saturation, -PEAK_ABSORPTION_FRACTION, 0);
  const shadowDepth = clampToPositive(openCv, combineMats(openCv, 'subtract', minLitPeaks, peaks));

  const deficit = mixChannels(openCv, peaks, [[-1, 0, 0]]);
  const explainedMask = createThresholdMask(openCv, deficit, MAX_EXPLAINED_DEFICIT);
  const seedMask = uniteMasks(openCv, paper.mask, explainedMask);
  const smoothMask = findSmoothPeakCells(openCv, grid, paper);
  const regions = labelRegions(openCv, excludeShading(openCv, grid, saturation, smoothMask));
  const measurableMask = expandToRegions(openCv, regions, seedMask);

  const filledDepth = fillOutsideMask(openCv, shadowDepth, measurableMask, grid);
  return combineMats(openCv, 'subtract', paper.blankPage, filledDepth);
}
