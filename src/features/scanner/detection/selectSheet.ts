import type { MatBuffer } from '@/lib/services/openCv';
import type { Quadrilateral } from '@/shared/types/geometry';

import { getOffset, splitSegment } from '../geometry/line';
import { getArea, getSides } from '../geometry/quadrilateral';
import { getMedian } from '../geometry/statistics';
import { type Color, getColorDistance, sampleColor } from '../imaging/color';
import type { ScoredCandidate } from './scoreCandidate';

const MIN_SHEET_AREA_RATIO = 0.2;
/** Most dark quadrilaterals are drawn shapes or objects, so a dark sheet needs more evidence. */
const MIN_DARK_SCORE = 4.1;
/** An outline with this much support is complete except for a thumb or a corner. */
const COMPLETE_SUPPORT = 0.75;
const MAX_DARK_BRIGHTNESS = -0.1;
const MIN_LIGHT_BRIGHTNESS = 0.5;

// Distances from an outline at which colors are compared.
const NEAR_OFFSET = 3;
const FAR_OFFSET = 12;
const STROKE_OFFSETS = [-1.5, 0, 1.5];
const SAMPLES_PER_SIDE = 8;

const MAX_SAME_COLOR_DISTANCE = 25;
const MIN_DIFFERENT_COLOR_DISTANCE = 80;

/** Returns the median color `inset` pixels inside `corners`, or outside for a negative `inset`. */
function sampleOutline(pixels: MatBuffer, corners: Quadrilateral, inset: number): Color {
  'worklet';
  const colors = getSides(corners)
    .flatMap((side) => splitSegment(side, SAMPLES_PER_SIDE))
    .map((part) => sampleColor(pixels, part, inset, 1));
  return [0, 1, 2].map((channel) => getMedian(colors.map((color) => color[channel]))) as Color;
}

function containsOutline(outer: Quadrilateral, inner: Quadrilateral): boolean {
  'worklet';
  return getSides(outer).every((side) =>
    inner.every((corner) => getOffset(side, corner) > NEAR_OFFSET),
  );
}

/** Returns whether `corners` follows a stroke that has the same paper on both sides. */
function isDrawnBorder(corners: Quadrilateral, pixels: MatBuffer): boolean {
  'worklet';
  const paperColor = sampleOutline(pixels, corners, FAR_OFFSET);
  const getContrast = (inset: number): number =>
    getColorDistance(paperColor, sampleOutline(pixels, corners, inset));
  return (
    [-FAR_OFFSET, -FAR_OFFSET / 2].some((inset) => getContrast(inset) <= MAX_SAME_COLOR_DISTANCE) &&
    STROKE_OFFSETS.some((inset) => getContrast(inset) >= MIN_DIFFERENT_COLOR_DISTANCE)
  );
}

/** Returns whether `inner` is a light sheet and `outer` a placemat, tray or table under it. */
function isSheetOnBackground(
  inner: ScoredCandidate,
  outer: ScoredCandidate,
  pixels: MatBuffer,
): boolean {
  'worklet';
  const isLightSheet =
    inner.support >= COMPLETE_SUPPORT && inner.brightness >= MIN_LIGHT_BRIGHTNESS;
  if (!isLightSheet || !containsOutline(outer.corners, inner.corners)) return false;
  const backgroundColor = sampleOutline(pixels, outer.corners, NEAR_OFFSET);
  const colorAroundSheet = sampleOutline(pixels, inner.corners, -NEAR_OFFSET);
  const sheetColor = sampleOutline(pixels, inner.corners, FAR_OFFSET);
  return (
    getColorDistance(backgroundColor, colorAroundSheet) <= MAX_SAME_COLOR_DISTANCE &&
    getColorDistance(backgroundColor, sheetColor) >= MIN_DIFFERENT_COLOR_DISTANCE
  );
}

/** Returns the first of `ranking`, unless the sheet is another outline around or inside it. */
function resolveNestedOutlines(
  ranking: ScoredCandidate[],
  pixels: MatBuffer,
): ScoredCandidate | undefined {
  'worklet';
  const [best] = ranking;
  if (!best) return undefined;
  if (isDrawnBorder(best.corners, pixels)) {
    return ranking.find(
      ({ corners }) => containsOutline(corners, best.corners) && !isDrawnBorder(corners, pixels),
    );
  }
  return ranking.find((inner) => isSheetOnBackground(inner, best, pixels)) ?? best;
}

function isIncompleteDarkShape({ brightness, score, support }: ScoredCandidate): boolean {
  'worklet';
  return (
    brightness <= MAX_DARK_BRIGHTNESS && (score < MIN_DARK_SCORE || support < COMPLETE_SUPPORT)
  );
}

/** Returns the corners of the candidate that is the sheet, or null if none has enough evidence. */
export function selectSheet(
  candidates: ScoredCandidate[],
  pixels: MatBuffer,
): Quadrilateral | null {
  'worklet';
  const ranking = [...candidates].sort((first, second) => second.score - first.score);
  const sheet = resolveNestedOutlines(ranking, pixels);
  if (!sheet) return null;

  const isLargeEnough = getArea(sheet.corners) >= MIN_SHEET_AREA_RATIO * pixels.cols * pixels.rows;
  return isLargeEnough && !isIncompleteDarkShape(sheet) ? sheet.corners : null;
}
