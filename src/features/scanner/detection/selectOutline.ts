import type { MatBuffer } from '@/lib/services/openCv';

import { getInset, getSides } from '../geometry/quadrilateral';
import { getFraction } from '../geometry/statistics';
import { type Cell, getCellsInside, getCellsOutside, getMarks } from './cells';
import { EDGE_RADIUS } from './findSegments';
import {
  containsDrawing,
  isFilledByDrawing,
  isMostlyBackground,
  resemblesScan,
} from './inspectContent';
import { isWhiterOutside, measureRisk, MIN_AREA_RATIO_INSIDE_MARGIN } from './measureRisk';
import type { ScoredCandidate } from './rankCandidates';

const MIN_CLOSED_SCORE = -7;
/** Any few edges form an open outline with the borders, so it needs more evidence. */
const MIN_OPEN_SCORE = 1;
const MIN_AREA_RATIO = 0.2;
/** Smaller paper that leaves a live frame is badly aimed, not tightly framed. */
const MIN_LIVE_OPEN_AREA_RATIO = 0.6;
/** All four edges are in view, except for a thumb or a corner. */
const MIN_COMPLETE_SUPPORT = 0.9;

export function isComplete({ support }: ScoredCandidate): boolean {
  'worklet';
  return support >= MIN_COMPLETE_SUPPORT;
}

/** Returns the first of `ranking`, or the backing, margin or frame around it. */
function includeBacking(ranking: ScoredCandidate[]): ScoredCandidate {
  'worklet';
  const [best] = ranking;
  const enclosesBest = ({ corners }: ScoredCandidate): boolean =>
    best.corners.every((corner) => getInset(getSides(corners), corner) >= EDGE_RADIUS);
  return ranking.filter(isComplete).find(enclosesBest) ?? best;
}

function getMinScore({ borderCount }: ScoredCandidate): number {
  'worklet';
  return borderCount === 0 ? MIN_CLOSED_SCORE : MIN_OPEN_SCORE;
}

function isPaper(outline: ScoredCandidate, getCells: () => Cell[]): boolean {
  'worklet';
  if (outline.areaRatio < MIN_AREA_RATIO) return false;
  if (outline.borderCount < 2) return true;
  // The corner or the edge of a table also forms an outline with the borders.
  const cells = getCellsInside(getCells(), outline.corners);
  return outline.borderCount === 2 ? containsDrawing(cells) : isFilledByDrawing(cells);
}

/** Returns whether an outline that was not safe to crop to can still be paper on a table. */
function mayBePaper(outline: ScoredCandidate, cells: Cell[]): boolean {
  'worklet';
  const { corners, areaRatio, probes } = outline;
  if (areaRatio < MIN_AREA_RATIO) return false;
  const outerCells = getCellsOutside(cells, corners);
  if (isMostlyBackground(outerCells)) return true;
  if (areaRatio >= MIN_AREA_RATIO_INSIDE_MARGIN) return false;
  const isLightPaper = isComplete(outline) && getFraction(probes, isWhiterOutside) < 0.5;
  return (
    isLightPaper || getMarks(getCellsInside(cells, corners)).length > getMarks(outerCells).length
  );
}

/** Returns whether a photo with no outline is its own page: a scan, or filled by the paper. */
export function isFilledByPaper(ranking: ScoredCandidate[], cells: Cell[]): boolean {
  'worklet';
  const bestClosedOutline = ranking.find(({ borderCount }) => borderCount === 0);
  return (
    resemblesScan(cells) &&
    ![ranking[0], bestClosedOutline].some((outline) => outline && mayBePaper(outline, cells))
  );
}

/** Returns the outline to which a photo can be cropped, or null. `ranking` has the best first. */
export function selectPhotoOutline(
  ranking: ScoredCandidate[],
  cells: Cell[],
  pixels: MatBuffer,
): ScoredCandidate | null {
  'worklet';
  if (ranking.length === 0) return null;
  const outline = includeBacking(ranking);
  if (!isPaper(outline, () => cells)) return null;
  if (outline.borderCount === 3) {
    // A single edge can be a horizon, a painted band or a shadow, so it only trims a scan.
    const isTrim = getCellsOutside(cells, outline.corners).length === 0;
    if (!isTrim || !isFilledByPaper(ranking, cells)) return null;
  }
  return outline.score - measureRisk(outline, cells, pixels) >= getMinScore(outline)
    ? outline
    : null;
}

/**
 * Returns the outline that triggers the shutter, or null. It ignores the risk, because the photo is
 * detected again before it is cropped. Most frames need no call to `getCells`.
 */
export function selectLiveOutline(
  ranking: ScoredCandidate[],
  getCells: () => Cell[],
): ScoredCandidate | null {
  'worklet';
  if (ranking.length === 0) return null;
  const [outline] = ranking;
  if (outline.borderCount > 0 && outline.areaRatio < MIN_LIVE_OPEN_AREA_RATIO) return null;
  return outline.score >= getMinScore(outline) && isPaper(outline, getCells) ? outline : null;
}
