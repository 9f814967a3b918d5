import type { MatBuffer } from '@/lib/services/openCv';
import type { Quadrilateral } from '@/shared/types/geometry';

import { getOffset } from '../geometry/line';
import { getArea, getSides } from '../geometry/quadrilateral';
import { addScaledColor, type Color, getColorDistance, sampleColor } from '../imaging/color';
import type { ScoredCandidate } from './scoreCandidate';

const MIN_AREA_RATIO = 0.2;
const MIN_SCORE = 2.5;
/** An outline with this much support is complete except for a thumb or a corner. */
const COMPLETE_SUPPORT = 0.75;
const MAX_DARK_BRIGHTNESS = -0.2;
const MIN_LIGHT_BRIGHTNESS = 0.5;

// Distances from an outline at which colors are compared.
const NEAR_OFFSET = 3;
const FAR_OFFSET = 12;
const MAX_SAME_COLOR_DISTANCE = 15;
const MIN_STROKE_CONTRAST = 50;

/** Returns the mean color `inset` pixels inside `corners`, or outside for a negative `inset`. */
function sampleOutline(surfaces: MatBuffer, corners: Quadrilateral, inset: number): Color {
  'worklet';
  return getSides(corners).reduce<Color>(
    (total, side) => addScaledColor(total, sampleColor(surfaces, side, inset, 12), 1 / 4),
    [0, 0, 0],
  );
}

/** Returns whether `inner` is a light sheet and `outer` a mat, tray or table under it. */
function isSheetOnMat(
  inner: ScoredCandidate,
  outer: ScoredCandidate,
  surfaces: MatBuffer,
): boolean {
  'worklet';
  if (inner.support < COMPLETE_SUPPORT || inner.brightness < MIN_LIGHT_BRIGHTNESS) return false;
  const isContained = getSides(outer.corners).every((side) =>
    inner.corners.every((corner) => getOffset(side, corner) > NEAR_OFFSET),
  );
  if (!isContained) return false;
  const colorAroundSheet = sampleOutline(surfaces, inner.corners, -NEAR_OFFSET);
  const matColor = sampleOutline(surfaces, outer.corners, NEAR_OFFSET);
  return getColorDistance(colorAroundSheet, matColor) <= MAX_SAME_COLOR_DISTANCE;
}

/** Returns whether `candidate` is a filled shape or a border that was drawn on a larger sheet. */
function isDrawnShape(
  { corners, support, brightness }: ScoredCandidate,
  surfaces: MatBuffer,
): boolean {
  'worklet';
  if (brightness <= MAX_DARK_BRIGHTNESS && support < COMPLETE_SUPPORT) return true;
  const [innerColor, borderColor, outerColor] = [NEAR_OFFSET, -NEAR_OFFSET, -FAR_OFFSET].map(
    (inset) => sampleOutline(surfaces, corners, inset),
  );
  return (
    getColorDistance(innerColor, borderColor) >= MIN_STROKE_CONTRAST &&
    getColorDistance(innerColor, outerColor) <= MAX_SAME_COLOR_DISTANCE
  );
}

/** Returns the corners of the candidate that is the sheet, or null if none is convincing. */
export function selectSheet(
  candidates: ScoredCandidate[],
  surfaces: MatBuffer,
): Quadrilateral | null {
  'worklet';
  const ranking = candidates
    .filter((candidate) => candidate.score >= MIN_SCORE)
    .sort((first, second) => second.score - first.score);
  if (ranking.length === 0) return null;

  const sheet = ranking.find((inner) => isSheetOnMat(inner, ranking[0], surfaces)) ?? ranking[0];
  const isLargeEnough = getArea(sheet.corners) >= MIN_AREA_RATIO * surfaces.cols * surfaces.rows;
  return isLargeEnough && !isDrawnShape(sheet, surfaces) ? sheet.corners : null;
}
