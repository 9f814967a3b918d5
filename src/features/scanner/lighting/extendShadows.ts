import { INTER_AREA, MORPH_GRADIENT, type Mat, type OpenCv } from '@/lib/services/openCv';

import { applyMorphology, mixChannels, removeStrokes, resizeMat } from '../imaging/matOperations';
import { type Grid, measureSteps, MIN_MARK_CONTRAST } from './createGrid';
import { fillOutsideMask } from './estimateBlankPage';
import type { Paper } from './findPaper';
import { TO_OPPONENT } from './logColor';
import {
  clampToPositive,
  combineMats,
  createThresholdMask,
  getMaxChannel,
  intersectMasks,
  scaleMat,
} from './matArithmetic';
import { expandToRegions, labelRegions } from './smoothRegions';

// A bright pigment, such as yellow or pink, reflects almost as much as the paper in one channel,
// its peak channel. That channel therefore shows the light on the artwork.

/** The most that the peak channel changes within an evenly lit cell. */
const MAX_PEAK_STEP = 0.02;
/** The edge of a shadow raises that limit by this fraction of its range across three cells. */
const SHADOW_STEP_FRACTION = 0.45;
/** In cells. It is about the width of a finger's shadow. */
const MIN_SHADOW_WIDTH = 5;
/** A pigment may absorb this fraction of its saturation in its peak channel. */
const PEAK_ABSORPTION_FRACTION = 0.3;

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

/** Returns the blank page of `paper`, with the shadows on it continued across bright artwork. */
export function extendShadows(openCv: OpenCv, grid: Grid, paper: Paper): Mat {
  'worklet';
  const [toLightness] = TO_OPPONENT;
  const reflectance = combineMats(openCv, 'subtract', grid.colors, paper.blankPage);
  const peaks = getMaxChannel(openCv, reflectance);
  const lightness = mixChannels(openCv, reflectance, [toLightness, toLightness, toLightness]);
  const saturation = combineMats(openCv, 'subtract', peaks, lightness);
  const minLitPeaks = scaleMat(openCv, saturation, -PEAK_ABSORPTION_FRACTION, 0);
  const shadowDepth = clampToPositive(openCv, combineMats(openCv, 'subtract', minLitPeaks, peaks));

  const regions = labelRegions(openCv, findSmoothPeakCells(openCv, grid, paper));
  const measurableMask = expandToRegions(openCv, regions, paper.mask);
  const filledDepth = fillOutsideMask(openCv, shadowDepth, measurableMask, grid);
  return combineMats(openCv, 'subtract', paper.blankPage, filledDepth);
}
