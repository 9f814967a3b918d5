import type { Mat, OpenCv } from '@/lib/services/openCv';

import { getQuantile } from '../geometry/statistics';
import type { Color } from '../imaging/color';
import { blurMat } from '../imaging/matOperations';
import { type Grid, readColors } from './createGrid';
import type { Paper } from './findPaper';
import { getHighlight, getLightness, getRampValue, getWhiteness } from './logColor';
import { addColor, clampToPositive, combineMats, getMaxChannel, scaleMat } from './matArithmetic';

/** A pixel value of 246, which leaves room above white paper for its grain. */
const PAPER_WHITE = Math.log(0.925);
/** No cell is raised above this. */
const CLIPPING_LIMIT = Math.log(0.96);
// Without white paper the true exposure is unknown, so the highlight is raised only this far.
const HIGHLIGHT_TARGET = Math.log(0.88);
const MAX_EXPOSURE_GAIN = Math.log(1.8);
/** The lightness of paper varies less than this in a scan, and more in any photo. */
const MAX_SCAN_UNEVENNESS = 0.04;
/** A gain below this is not visible. */
const MIN_VISIBLE_GAIN = 0.1;

export interface LightOptions {
  /** Brightens white paper without changing its hue. */
  keepsPaperColor: boolean;
  /** False for a photo in which no paper was detected. It can show anything. */
  isKnownPaper: boolean;
}

/** Each value is from 0 to 1. */
interface Confidence {
  /** That `Paper` is bare paper and not paint. */
  isPaper: number;
  /** That it is white paper, so that all of its color is a cast. */
  isWhitePaper: number;
}

function assessPaper(openCv: OpenCv, grid: Grid, paper: Paper, isKnownPaper: boolean): Confidence {
  'worklet';
  const lightness = getLightness(paper.color);
  const pageLightnesses = readColors(openCv, grid.colors, grid.sampleIndices).map(getLightness);
  // Neutral paper that is much darker than what is drawn on it is gray or black paper.
  const isBrightest = getRampValue(getQuantile(pageLightnesses, 0.98) - lightness, 0.8, 0.5);
  const isLit = getRampValue(lightness, -3, -2.5);
  const isLarge = getRampValue(paper.coverage, 0.15, 0.35);
  const isVisible = getRampValue(paper.coverage, 0.005, 0.04);

  const isWhite = getWhiteness(paper.color) * isBrightest * isLit;
  if (!isKnownPaper) return { isPaper: isWhite * isLarge, isWhitePaper: isWhite * isLarge };
  const isWhitePaper = isWhite * isVisible;
  return { isPaper: Math.max(isWhitePaper, isLarge * isLit), isWhitePaper };
}

/** Returns the gain that makes evenly lit white paper `PAPER_WHITE`. */
function getWhiteningGain(paper: Paper, keepsPaperColor: boolean): Color {
  'worklet';
  const gains = paper.color.map((value) => PAPER_WHITE - value);
  return gains.map((gain) => (keepsPaperColor ? Math.min(...gains) : gain)) as Color;
}

/** Lowers `gain` around each cell that it would overexpose. */
function protectHighlights(openCv: OpenCv, grid: Grid, gain: Mat): Mat {
  'worklet';
  const brightest = getMaxChannel(openCv, combineMats(openCv, 'add', grid.colors, gain));
  const excess = scaleMat(openCv, brightest, 1, -CLIPPING_LIMIT);
  const addedExcess = combineMats(openCv, 'min', excess, getMaxChannel(openCv, gain));
  const reduction = blurMat(openCv, clampToPositive(openCv, addedExcess), 9);
  return combineMats(openCv, 'subtract', gain, reduction);
}

/** A scanner's light is even and has no cast, so bright or colored paper has its true color. */
function isCleanScan(openCv: OpenCv, paper: Paper, confidence: Confidence): boolean {
  'worklet';
  const lightnesses = readColors(openCv, paper.blankPage, paper.sampleIndices).map(getLightness);
  const unevenness = getQuantile(lightnesses, 0.95) - getQuantile(lightnesses, 0.05);
  const isDullWhite = confidence.isWhitePaper > 0 && Math.max(...paper.color) < HIGHLIGHT_TARGET;
  return paper.coverage > 0.35 && unevenness < MAX_SCAN_UNEVENNESS && !isDullWhite;
}

function isGainVisible(openCv: OpenCv, paper: Paper, gain: Mat): boolean {
  'worklet';
  const magnitudes = readColors(openCv, gain, paper.sampleIndices).map((color) =>
    Math.max(Math.abs(color[0]), Math.abs(color[1]), Math.abs(color[2])),
  );
  return getQuantile(magnitudes, 0.9) >= MIN_VISIBLE_GAIN;
}

/** Returns the log gain that corrects each cell, or null if the page needs no correction. */
export function calculateGain(
  openCv: OpenCv,
  grid: Grid,
  paper: Paper,
  { keepsPaperColor, isKnownPaper }: LightOptions,
): Mat | null {
  'worklet';
  const confidence = assessPaper(openCv, grid, paper, isKnownPaper);
  if (isCleanScan(openCv, paper, confidence)) return null;

  const shadowDepth = addColor(openCv, scaleMat(openCv, paper.blankPage, -1, 0), paper.color);
  const shadowGain = scaleMat(openCv, shadowDepth, confidence.isPaper, 0);
  const evenColors = combineMats(openCv, 'add', grid.colors, shadowGain);
  const highlight = getHighlight(readColors(openCv, evenColors, grid.sampleIndices));

  const headroom = Math.max(HIGHLIGHT_TARGET - Math.max(...highlight), 0);
  const exposureGain = isKnownPaper ? Math.min(headroom, MAX_EXPOSURE_GAIN) : 0;
  const uniformGain = getWhiteningGain(paper, keepsPaperColor).map(
    (gain) => confidence.isWhitePaper * gain + (1 - confidence.isWhitePaper) * exposureGain,
  ) as Color;

  const gain = protectHighlights(openCv, grid, addColor(openCv, shadowGain, uniformGain));
  return isGainVisible(openCv, paper, gain) ? gain : null;
}
