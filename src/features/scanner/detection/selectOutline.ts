import { getInset, getSides } from '../geometry/quadrilateral';
import { type Cell, getMarks, MARK_RADIUS, MIN_MARK_COUNT } from './cells';
import {
  containsDrawing,
  type Content,
  cutsArtwork,
  isDrawnBorder,
  isFilledByDrawing,
  isMostlyBackground,
  isTable,
} from './inspectContent';
import type { ScoredCandidate } from './scoreCandidate';

const MIN_PAPER_AREA_RATIO = 0.2;
/** Smaller paper that leaves a live frame is badly aimed, not tightly framed. */
const MIN_LIVE_OPEN_AREA_RATIO = 0.6;
const MIN_PAPER_SCORE = 2.8;
/** The score that an outline gains by enclosing the best one and its margin. */
const ENCLOSURE_BONUS = 1.2;
/** An outline that reaches more borders than the best one must be this much brighter. */
const MIN_BRIGHTNESS_GAIN = 0.3;
const MIN_OUTER_SUPPORT = 0.6;
/** The support that each side needs to replace a complete outline. */
const MIN_OUTER_SIDE_SUPPORT = 0.45;

/** Sides within this distance of each other are the same edge. */
const SIDE_TOLERANCE = 3;
// Ratios of the area of an outer outline to that of an inner one.
const MIN_ENCLOSURE_RATIO = 1.05;
const MIN_PLACEMAT_RATIO = 1.5;

/** An outline up to this fraction of the image is evidence against a scan. */
const MAX_SMALL_OUTLINE_AREA_RATIO = 0.65;

function isLightPaper({ isComplete, tone }: ScoredCandidate): boolean {
  'worklet';
  return isComplete && tone === 'light';
}

/** A negative `minGap` lets the two outlines share sides. */
function enclosesOutline(outer: ScoredCandidate, inner: ScoredCandidate, minGap: number): boolean {
  'worklet';
  if (outer.areaRatio < MIN_ENCLOSURE_RATIO * inner.areaRatio) return false;
  const outerSides = getSides(outer.corners);
  return inner.corners.every((corner) => getInset(outerSides, corner) >= minGap);
}

/** Returns the cells between two outlines that are more than `clearance` from both. */
function getCellsBetween(
  outer: ScoredCandidate,
  inner: ScoredCandidate,
  clearance: number,
  content: Content,
): Cell[] {
  'worklet';
  const outerSides = getSides(outer.corners);
  const innerSides = getSides(inner.corners);
  return content
    .getCells()
    .filter(
      (cell) => getInset(innerSides, cell) < -clearance && getInset(outerSides, cell) > clearance,
    );
}

/** Returns whether `outer` is a wide, undecorated surface under the light paper `inner`. */
function isPlacemat(outer: ScoredCandidate, inner: ScoredCandidate, content: Content): boolean {
  'worklet';
  return (
    isLightPaper(inner) &&
    outer.areaRatio >= MIN_PLACEMAT_RATIO * inner.areaRatio &&
    enclosesOutline(outer, inner, SIDE_TOLERANCE) &&
    getMarks(getCellsBetween(outer, inner, MARK_RADIUS, content)).length < MIN_MARK_COUNT
  );
}

/** Returns whether the edges of `outer` are strong enough to prefer it to `inner`. */
function canReplaceOutline(outer: ScoredCandidate, inner: ScoredCandidate): boolean {
  'worklet';
  // A white margin is brighter than the table, and the paint inside it is darker than the margin.
  const brightnessGain = Math.max(outer.brightness - inner.brightness, 0);
  if (outer.score + ENCLOSURE_BONUS + brightnessGain < inner.score) return false;
  if (outer.borderCount > inner.borderCount) {
    return outer.borderCount < 3 && brightnessGain >= MIN_BRIGHTNESS_GAIN;
  }
  const hasWeakSide = outer.sides.some(({ support }) => support < MIN_OUTER_SIDE_SUPPORT);
  return outer.support >= MIN_OUTER_SUPPORT && !(inner.isComplete && hasWeakSide);
}

/** Returns whether `outer` adds a backing, a margin or more of the drawing to `inner`. */
function extendsArtwork(outer: ScoredCandidate, inner: ScoredCandidate, content: Content): boolean {
  'worklet';
  if (outer.isComplete && enclosesOutline(outer, inner, SIDE_TOLERANCE)) {
    return !isPlacemat(outer, inner, content);
  }
  return (
    !isLightPaper(inner) &&
    enclosesOutline(outer, inner, -SIDE_TOLERANCE) &&
    !isTable(getCellsBetween(outer, inner, 0, content))
  );
}

/** Returns the first of `ranking`, unless the paper is another outline inside or around it. */
function resolveNestedOutlines(
  ranking: ScoredCandidate[],
  content: Content,
): ScoredCandidate | undefined {
  'worklet';
  const [best] = ranking;
  if (isDrawnBorder(best, content)) {
    return ranking.find(
      (outer) => enclosesOutline(outer, best, SIDE_TOLERANCE) && !isDrawnBorder(outer, content),
    );
  }
  return (
    ranking.find((inner) => isPlacemat(best, inner, content)) ??
    ranking.find(
      (outer) => canReplaceOutline(outer, best) && extendsArtwork(outer, best, content),
    ) ??
    best
  );
}

function isPaper(outline: ScoredCandidate, content: Content): boolean {
  'worklet';
  const { areaRatio, borderCount, corners, isComplete, tone } = outline;
  if (areaRatio < MIN_PAPER_AREA_RATIO) return false;
  if (isComplete || (borderCount <= 1 && tone === 'light')) return true;
  const sides = getSides(corners);
  const cells = content.getCells().filter((cell) => getInset(sides, cell) > MARK_RADIUS);
  // A white table with a few objects on it also shows one edge and some marks.
  return borderCount === 3 ? isFilledByDrawing(cells) : containsDrawing(cells);
}

/** Returns the candidate that is the paper, or null. `ranking` is sorted by descending score. */
export function selectOutline(
  ranking: ScoredCandidate[],
  content: Content,
  isLive: boolean,
): ScoredCandidate | null {
  'worklet';
  if (ranking.length === 0 || ranking[0].score < MIN_PAPER_SCORE) return null;
  const outline = resolveNestedOutlines(ranking, content);
  if (!outline || !isPaper(outline, content)) return null;
  // A live outline only triggers the shutter. The photo then decides what is safe to cut.
  const isRejected = isLive
    ? outline.borderCount > 0 && outline.areaRatio < MIN_LIVE_OPEN_AREA_RATIO
    : cutsArtwork(outline, content);
  return isRejected ? null : outline;
}

/** Returns whether the whole image is one drawing: a scan, or a photo that the paper fills. */
export function isFilledByPaper(ranking: ScoredCandidate[], content: Content): boolean {
  'worklet';
  const cells = content.getCells();
  const borderCells = cells.filter(({ isOnBorder }) => isOnBorder);
  if (!isFilledByDrawing(cells) || isMostlyBackground(borderCells)) return false;

  const [best] = ranking;
  if (!best || best.areaRatio > MAX_SMALL_OUTLINE_AREA_RATIO) return true;
  // A small outline can be paper on a light table. Only a dark one in a clean margin is paint.
  return best.tone === 'dark' && getMarks(borderCells).length < MIN_MARK_COUNT;
}
