import type { Mat, OpenCv } from '@/lib/services/openCv';

import { getMean, getQuantile } from '../geometry/statistics';
import { addScaledColor, type Color } from '../imaging/color';
import { mixChannels } from '../imaging/matOperations';
import { type Grid, listSamplesInMask, readColors } from './createGrid';
import { estimateBlankPage } from './estimateBlankPage';
import { getHighlight, getLightness, getWhiteness, TO_OPPONENT, UNBOUNDED } from './logColor';
import { combineMats, createRangeMask, intersectMasks, uniteMasks } from './matArithmetic';
import {
  expandToRegions,
  findLargestRegion,
  findSmoothRegions,
  type SmoothRegions,
} from './smoothRegions';

const SEED_FRACTION = 0.005;
const GROWTH_STEP_COUNT = 3;
// How far a cell of paper can be from the blank page in lightness, warmth and tint.
const MIN_DEVIATION: Color = [-0.14, -0.07, -0.035];
const MAX_DEVIATION: Color = [UNBOUNDED, 0.07, 0.035];
/** The paper's color is taken at this quantile of its lightness, which is outside the shadows. */
export const LIT_QUANTILE = 0.8;
/** Below this coverage of the brightest area, the largest smooth region is also a candidate. */
const CONCLUSIVE_COVERAGE = 0.35;
const MIN_REGION_COVERAGE = 0.25;
/** A white area this large shows the light's color better than colored paper does. */
const MIN_WHITE_COVERAGE = 0.03;
/** A neutral region that is this much darker than the brightest area is gray and not white. */
const MAX_LIGHTNESS_DEFICIT = 0.25;

/** The part of the page that has nothing drawn on it. */
export interface Paper {
  mask: Mat;
  sampleIndices: number[];
  /** Its fraction of the page. */
  coverage: number;
  /** Its log color where it is well lit. */
  color: Color;
  blankPage: Mat;
}

/** Returns the mask of the cells that are closest to the page's highlight in every channel. */
function findBrightestCells(openCv: OpenCv, grid: Grid): Mat {
  'worklet';
  const colors = readColors(openCv, grid.colors, grid.sampleIndices);
  const [blue, green, red] = getHighlight(colors);
  const margins = colors.map((color) =>
    Math.min(color[0] - blue, color[1] - green, color[2] - red),
  );
  // The tolerance keeps the sample at the quantile in the mask despite float rounding.
  const minMargin = getQuantile(margins, 1 - SEED_FRACTION) - 1e-4;
  const lower: Color = [blue + minMargin, green + minMargin, red + minMargin];
  return createRangeMask(openCv, grid.colors, lower, [UNBOUNDED, UNBOUNDED, UNBOUNDED]);
}

function findMatchingCells(openCv: OpenCv, grid: Grid, blankPage: Mat): Mat {
  'worklet';
  const difference = combineMats(openCv, 'subtract', grid.colors, blankPage);
  const deviation = mixChannels(openCv, difference, TO_OPPONENT);
  const mask = createRangeMask(openCv, deviation, MIN_DEVIATION, MAX_DEVIATION);
  return intersectMasks(openCv, mask, grid.unmarkedMask);
}

function getLitColor(colors: Color[]): Color {
  'worklet';
  const mean = [0, 1, 2].map((channel) => getMean(colors.map((color) => color[channel]))) as Color;
  const litLightness = getQuantile(colors.map(getLightness), LIT_QUANTILE);
  return addScaledColor(mean, [1, 1, 1], litLightness - getLightness(mean));
}

/** Alternately estimates the light from the known paper, and adds the cells that it explains. */
function growPaper(openCv: OpenCv, grid: Grid, regions: SmoothRegions, seedMask: Mat): Paper {
  'worklet';
  let mask = expandToRegions(openCv, regions, seedMask);
  let blankPage = estimateBlankPage(openCv, grid, mask);
  for (let step = 0; step < GROWTH_STEP_COUNT; step++) {
    const matchMask = findMatchingCells(openCv, grid, blankPage);
    mask = expandToRegions(openCv, regions, uniteMasks(openCv, seedMask, matchMask));
    blankPage = estimateBlankPage(openCv, grid, mask);
  }

  const sampleIndices = listSamplesInMask(openCv, grid, mask);
  return {
    mask,
    sampleIndices,
    coverage: sampleIndices.length / grid.sampleIndices.length,
    color: getLitColor(readColors(openCv, grid.colors, sampleIndices)),
    blankPage,
  };
}

function selectPaper(brightest: Paper, largest: Paper): Paper {
  'worklet';
  const deficit = getLightness(brightest.color) - getLightness(largest.color);
  if (getWhiteness(largest.color) === 1 && deficit < MAX_LIGHTNESS_DEFICIT) return largest;
  const whiteCoverage = getWhiteness(brightest.color) * brightest.coverage;
  return whiteCoverage >= MIN_WHITE_COVERAGE ? brightest : largest;
}

/** Paper is usually the brightest area. Colored or shadowed paper is the largest smooth one. */
export function findPaper(openCv: OpenCv, grid: Grid): Paper {
  'worklet';
  const regions = findSmoothRegions(openCv, grid);
  const brightest = growPaper(openCv, grid, regions, findBrightestCells(openCv, grid));
  if (brightest.coverage >= CONCLUSIVE_COVERAGE) return brightest;

  const regionMask = findLargestRegion(openCv, grid, regions, MIN_REGION_COVERAGE);
  if (!regionMask) return brightest;
  return selectPaper(brightest, growPaper(openCv, grid, regions, regionMask));
}
