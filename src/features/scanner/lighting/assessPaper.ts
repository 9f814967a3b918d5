import type { OpenCv } from '@/lib/services/openCv';

import { getFraction, getQuantile } from '../geometry/statistics';
import { getCenterDistance, type Grid, readColors } from './createGrid';
import type { Paper } from './findPaper';
import {
  convertToPixelValue,
  getLightness,
  getRampValue,
  getWhiteness,
  HIGHLIGHT_QUANTILE,
  type Ramp,
} from './logColor';

/** A little white is enough to measure the light. A colored area must be large to be the paper. */
const SMALL_COVERAGE: Ramp = { zeroAt: 0.005, oneAt: 0.04 };
const LARGE_COVERAGE: Ramp = { zeroAt: 0.15, oneAt: 0.35 };
/** Black paper reflects too little to measure the light. */
const MEASURABLE_LIGHTNESS: Ramp = { zeroAt: -3, oneAt: -2.5 };
/** Neutral paper that is much darker than what is drawn on it is gray. */
const WHITE_LIGHTNESS_DEFICIT: Ramp = { zeroAt: 0.8, oneAt: 0.5 };
/** Paper varies by fewer pixel values than this in a scan, and by more in a photo. */
const MAX_SCAN_UNEVENNESS = 4;
/** A scanner renders white and cream paper with a channel at least this bright. */
const MIN_SCANNED_WHITE = Math.log(0.88);
// A backdrop, such as a table or a wall, has an object in front of its middle and no strokes on it.
const MIDDLE_CENTER_DISTANCE = 1 / 3;
const MAX_BACKDROP_MIDDLE_COVERAGE = 0.8;
const MAX_BACKDROP_STROKE_FRACTION = 0.025;
const MIN_STROKE_GRAIN = 0.06;

/** How far the correction can rely on a `Paper`. Each confidence is from 0 to 1. */
export interface Assessment {
  /** That it is bare paper and not paint, so that its unevenness is light. */
  paperConfidence: number;
  /** That it is white paper, so that all of its color is a cast. */
  whiteConfidence: number;
  isCleanScan: boolean;
}

function isCleanScan(openCv: OpenCv, paper: Paper, whiteConfidence: number): boolean {
  'worklet';
  const lightness = getLightness(paper.color);
  // Sparse paper is too smudged to show whether its light is even.
  if (paper.coverage < LARGE_COVERAGE.oneAt) return lightness >= MIN_SCANNED_WHITE;
  if (whiteConfidence > 0 && Math.max(...paper.color) < MIN_SCANNED_WHITE) return false;
  const lightnesses = readColors(openCv, paper.blankPage, paper.sampleIndices).map(getLightness);
  const [darkest, brightest] = [0.05, 0.95].map((fraction) =>
    convertToPixelValue(getQuantile(lightnesses, fraction)),
  );
  return brightest - darkest < MAX_SCAN_UNEVENNESS;
}

function isBackdrop(grid: Grid, paper: Paper): boolean {
  'worklet';
  const [paperCount, totalCount] = [paper, grid].map(
    ({ sampleIndices }) =>
      sampleIndices.filter((index) => getCenterDistance(grid, index) < MIDDLE_CENTER_DISTANCE)
        .length,
  );
  const strokeFraction = getFraction(
    paper.sampleIndices,
    (index) => grid.grain[index] > MIN_STROKE_GRAIN,
  );
  return (
    paperCount < MAX_BACKDROP_MIDDLE_COVERAGE * totalCount &&
    strokeFraction < MAX_BACKDROP_STROKE_FRACTION
  );
}

export function assessPaper(
  openCv: OpenCv,
  grid: Grid,
  paper: Paper,
  isKnownPaper: boolean,
): Assessment {
  'worklet';
  if (!isKnownPaper && isBackdrop(grid, paper)) {
    return { paperConfidence: 0, whiteConfidence: 0, isCleanScan: false };
  }

  const lightness = getLightness(paper.color);
  const pageLightnesses = readColors(openCv, grid.colors, grid.sampleIndices).map(getLightness);
  const deficit = getQuantile(pageLightnesses, HIGHLIGHT_QUANTILE) - lightness;
  const whiteScore = getWhiteness(paper.color) * getRampValue(deficit, WHITE_LIGHTNESS_DEFICIT);
  const lightnessScore = getRampValue(lightness, MEASURABLE_LIGHTNESS);
  const smallAreaScore = lightnessScore * getRampValue(paper.coverage, SMALL_COVERAGE);
  const largeAreaScore = lightnessScore * getRampValue(paper.coverage, LARGE_COVERAGE);

  // Without known paper, a small white area is any object and a large colored one is the table.
  const whiteConfidence = whiteScore * (isKnownPaper ? smallAreaScore : largeAreaScore);
  return {
    paperConfidence: Math.max(whiteConfidence, isKnownPaper ? largeAreaScore : 0),
    whiteConfidence,
    isCleanScan: isCleanScan(openCv, paper, whiteConfidence),
  };
}
