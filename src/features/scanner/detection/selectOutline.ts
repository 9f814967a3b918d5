import type { Size } from '@/shared/types/geometry';

import { getInset, getSides } from '../geometry/quadrilateral';
import { getFraction } from '../geometry/statistics';
import { type Cell, getCellsInside, getCellsOutside, getMarks } from './cells';
import { EDGE_RADIUS } from './findSegments';
import {
  containsDrawing,
  isBlank,
  isFilledByDrawing,
  isMostlyBackground,
  resemblesScan,
} from './inspectContent';
import { classifyMaterial } from './material';
import { measureRisk, MIN_AREA_RATIO_INSIDE_MARGIN } from './measureRisk';
import type { Probe } from './probes';
import type { ScoredCandidate } from './rankCandidates';

const MIN_CLOSED_SCORE = -5;
/** Any few edges form an outline with the borders, so it needs more evidence. */
const MIN_OPEN_SCORE = -2;
/** Higher than `MIN_OPEN_SCORE`, because no risk is subtracted. */
const MIN_LIVE_OPEN_SCORE = 2;
/** The highest score of a table that has grain or objects on it. A blank one can score more. */
const MAX_TABLE_SCORE = 5;
/** An outline with a lower score is no reason to flag a scan. */
const MIN_PLAUSIBLE_SCORE = -7;

const MIN_AREA_RATIO = 0.2;
/** Smaller paper that leaves a live frame is badly aimed, not tightly framed. */
const MIN_LIVE_OPEN_AREA_RATIO = 0.6;
/** An outline that covers this much of the photo only trims it. */
const MIN_TRIM_AREA_RATIO = 0.9;
/** All four edges are in view, except for a thumb or a corner. */
const MIN_COMPLETE_SUPPORT = 0.9;

export function isComplete({ support }: ScoredCandidate): boolean {
  'worklet';
  return support >= MIN_COMPLETE_SUPPORT;
}

function isTrim({ areaRatio }: ScoredCandidate): boolean {
  'worklet';
  return areaRatio >= MIN_TRIM_AREA_RATIO;
}

/** A single edge can be a horizon, a painted band or a shadow, so it only trims plain table. */
function hasEnoughEdges(outline: ScoredCandidate, cells: Cell[]): boolean {
  'worklet';
  if (outline.borderCount < 3) return true;
  const isTable = ({ outerColor }: Probe): boolean => classifyMaterial(outerColor) === 'background';
  return (
    isTrim(outline) &&
    getFraction(outline.probes, isTable) > 0.5 &&
    getMarks(getCellsOutside(cells, outline.corners)).length === 0
  );
}

/** Returns `best`, or the backing, margin or frame around it. */
function includeBacking(best: ScoredCandidate, ranking: ScoredCandidate[]): ScoredCandidate {
  'worklet';
  const enclosesBest = ({ corners }: ScoredCandidate): boolean =>
    best.corners.every((corner) => getInset(getSides(corners), corner) >= EDGE_RADIUS);
  return ranking.filter(isComplete).find(enclosesBest) ?? best;
}

/** The corner or the edge of a table also forms an outline with the borders. */
function mayBeTable({ corners, borderCount, score }: ScoredCandidate, cells: Cell[]): boolean {
  'worklet';
  return borderCount >= 2 && (score <= MAX_TABLE_SCORE || isBlank(getCellsInside(cells, corners)));
}

/** Returns the outline to which a photo can be cropped, or null. `ranking` has the best first. */
export function selectPhotoOutline(
  ranking: ScoredCandidate[],
  cells: Cell[],
  size: Size,
): ScoredCandidate | null {
  'worklet';
  const best = ranking.find((candidate) => hasEnoughEdges(candidate, cells));
  if (!best) return null;
  const outline = includeBacking(best, ranking);
  if (outline.areaRatio < MIN_AREA_RATIO || mayBeTable(outline, cells)) return null;
  const minScore = outline.borderCount === 0 ? MIN_CLOSED_SCORE : MIN_OPEN_SCORE;
  return outline.score - measureRisk(outline, cells, size) >= minScore ? outline : null;
}

/** Returns whether an outline that was not safe to crop to can still be paper on a table. */
function mayBePaper(outline: ScoredCandidate, cells: Cell[]): boolean {
  'worklet';
  const { corners, areaRatio, score } = outline;
  if (score < MIN_PLAUSIBLE_SCORE || areaRatio < MIN_AREA_RATIO || isTrim(outline)) return false;
  const outerCells = getCellsOutside(cells, corners);
  if (isMostlyBackground(outerCells)) return true;
  if (areaRatio >= MIN_AREA_RATIO_INSIDE_MARGIN) return false;
  return getMarks(getCellsInside(cells, corners)).length > getMarks(outerCells).length;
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
  const { corners, areaRatio, borderCount, score } = outline;
  if (areaRatio < (borderCount === 0 ? MIN_AREA_RATIO : MIN_LIVE_OPEN_AREA_RATIO)) return null;
  if (score < (borderCount === 0 ? MIN_CLOSED_SCORE : MIN_LIVE_OPEN_SCORE)) return null;
  if (borderCount < 2) return outline;

  // The corner or the edge of an empty table must not trigger the shutter.
  const cells = getCellsInside(getCells(), corners);
  const hasDrawing = borderCount === 2 ? containsDrawing(cells) : isFilledByDrawing(cells);
  return hasDrawing ? outline : null;
}
