import type { Mat, OpenCv } from '@/lib/services/openCv';

import { getQuantile } from '../geometry/statistics';
import { addScaledColor, type Color } from '../imaging/color';
import { blurMat } from '../imaging/matOperations';
import type { Assessment } from './assessPaper';
import { type Grid, readColors } from './createGrid';
import type { Paper } from './findPaper';
import { getHighlight, getRampValue, type Ramp } from './logColor';
import { addColor, clampToPositive, combineMats, getMaxChannel, scaleMat } from './matArithmetic';

/** A pixel value of 246, which leaves room above white paper for its grain. */
const PAPER_WHITE = Math.log(0.925);
/** No cell is raised above this. */
const CLIPPING_LIMIT = Math.log(0.96);
/** Without white paper the true exposure is unknown, so the page is raised by at most this. */
const MAX_EXPOSURE_GAIN = Math.log(1.9);
/** Artwork that is brighter than the paper by more than this limits the exposure of the page. */
const BASE_HIGHLIGHT_EXCESS = 0.22;
const TRUSTED_COVERAGE: Ramp = { zeroAt: 0.25, oneAt: 0.6 };
// A page is corrected only if enough of its paper would change visibly.
const MIN_VISIBLE_GAIN = 0.1;
const MIN_VISIBLE_PAPER_FRACTION = 0.1;

export interface LightOptions {
  /** Brightens white paper without changing its hue. */
  keepsPaperColor: boolean;
  /** False for a photo in which no paper was detected. It can show anything. */
  isKnownPaper: boolean;
}

/** Returns the gain that makes evenly lit white paper `PAPER_WHITE`. */
function getWhiteningGain(paper: Paper, highlight: Color, keepsPaperColor: boolean): Color {
  'worklet';
  // Artwork much brighter than a small neutral area shows that the area is gray, such as a wall.
  // Beside a large one, it is fluorescent paint.
  const allowedExcess = BASE_HIGHLIGHT_EXCESS + getRampValue(paper.coverage, TRUSTED_COVERAGE);
  const excess = Math.max(...addScaledColor(highlight, paper.color, -1));
  const target = PAPER_WHITE - Math.max(excess - allowedExcess, 0);
  const gains = paper.color.map((value) => target - value);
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

function isGainVisible(openCv: OpenCv, paper: Paper, gain: Mat): boolean {
  'worklet';
  const magnitudes = readColors(openCv, gain, paper.sampleIndices).map((color) =>
    Math.max(Math.abs(color[0]), Math.abs(color[1]), Math.abs(color[2])),
  );
  return getQuantile(magnitudes, 1 - MIN_VISIBLE_PAPER_FRACTION) >= MIN_VISIBLE_GAIN;
}

/** Returns the log gain that corrects each cell, or null if the page needs no correction. */
export function calculateGain(
  openCv: OpenCv,
  grid: Grid,
  paper: Paper,
  { paperConfidence, whiteConfidence }: Assessment,
  { keepsPaperColor, isKnownPaper }: LightOptions,
): Mat | null {
  'worklet';
  const shadowDepth = addColor(openCv, scaleMat(openCv, paper.blankPage, -1, 0), paper.color);
  const shadowGain = scaleMat(openCv, shadowDepth, paperConfidence, 0);
  const evenColors = combineMats(openCv, 'add', grid.colors, shadowGain);
  const highlight = getHighlight(readColors(openCv, evenColors, grid.sampleIndices));

  const headroom = Math.max(PAPER_WHITE - Math.max(...highlight), 0);
  const exposureGain = isKnownPaper ? Math.min(headroom, MAX_EXPOSURE_GAIN) : 0;
  const uniformGain = getWhiteningGain(paper, highlight, keepsPaperColor).map(
    (gain) => whiteConfidence * gain + (1 - whiteConfidence) * exposureGain,
  ) as Color;

  const gain = protectHighlights(openCv, grid, addColor(openCv, shadowGain, uniformGain));
  return isGainVisible(openCv, paper, gain) ? gain : null;
}
