import { getMedian } from '../geometry/statistics';
import type { Fingerprint } from '../types';
import { type Alignment, CELL_PIXEL_OFFSETS, getAlignment } from './alignment';
import {
  COLOR_GRID_LENGTH,
  getCellPosition,
  listNeighborIndexes,
  PIXELS_PER_CELL,
  rotateGrid,
  STROKE_GRID_LENGTH,
} from './grid';

/** Added to each channel, so that noise does not change the color fractions of a black cell. */
const COLOR_OFFSET = 20;
const MAX_RECOLORED_CELL_COUNT = 2;
/** A shadow keeps a cell's color fractions, and more than half of its brightness. */
const COLOR_FEATURES: ColorFeature[] = [
  { tolerance: 0.03, getValue: (blue, green, red) => blue / (blue + green + red) },
  { tolerance: 0.03, getValue: (blue, green, red) => red / (blue + green + red) },
  { tolerance: 1, getValue: (blue, green, red) => Math.log2(blue + green + red) },
];

/** Noise and the edge of a shadow stay below this contrast, and faint pencil is above it. */
const STROKE_NOISE_LEVEL = 5;
/** Exposure, distance and hand shake change a stroke's contrast by less than this factor. */
const MAX_CONTRAST_RATIO = 2;
/** In one block. A pixel is about 1.5 mm of A4 paper. */
const MAX_UNMATCHED_PIXEL_COUNT = 5;

interface ColorFeature {
  tolerance: number;
  getValue: (blue: number, green: number, red: number) => number;
}

/** Returns whether two fingerprints have the same colors and strokes, in any orientation. */
export function isSameContent(first: Fingerprint, second: Fingerprint): boolean {
  let rotated = second;
  for (let turnCount = 0; turnCount < 4; turnCount++) {
    if (turnCount > 0) rotated = rotateFingerprint(rotated);
    if (hasSameColors(first, rotated) && hasSameStrokes(first, rotated)) return true;
  }
  return false;
}

/** Returns whether no area has changed color. Blur does not affect it, and neither do thin lines. */
export function hasSameColors(first: Fingerprint, second: Fingerprint): boolean {
  const alignment = getAlignment(first, second);
  const cellIndexes = alignment.blocks.flat();

  return COLOR_FEATURES.every((feature) => {
    const firstValues = readFeature(first.colors, feature);
    const secondValues = readFeature(second.colors, feature);
    // Exposure and white balance move every cell by about the same amount.
    const drift = getMedian(cellIndexes.map((index) => secondValues[index] - firstValues[index]));
    const recoloredIndexes = cellIndexes.filter(
      (index) =>
        isOutsideNeighborRange(
          firstValues[index] + drift,
          secondValues,
          index,
          feature,
          alignment,
        ) ||
        isOutsideNeighborRange(secondValues[index] - drift, firstValues, index, feature, alignment),
    );
    return recoloredIndexes.length <= MAX_RECOLORED_CELL_COUNT;
  });
}

function readFeature(colors: Uint8Array, { getValue }: ColorFeature): number[] {
  const values: number[] = [];
  for (let index = 0; index < colors.length; index += 3) {
    const blue = colors[index] + COLOR_OFFSET;
    values.push(getValue(blue, colors[index + 1] + COLOR_OFFSET, colors[index + 2] + COLOR_OFFSET));
  }
  return values;
}

/** A misaligned cell is a mix of its neighbors, so its value stays within their range. */
function isOutsideNeighborRange(
  value: number,
  values: number[],
  index: number,
  { tolerance }: ColorFeature,
  { cellRadius }: Alignment,
): boolean {
  if (Math.abs(value - values[index]) <= tolerance) return false;
  const neighbors = listNeighborIndexes(index, COLOR_GRID_LENGTH, cellRadius).map(
    (cell) => values[cell],
  );
  return value < Math.min(...neighbors) - tolerance || value > Math.max(...neighbors) + tolerance;
}

/** Every block must match on its own, so print that two pages share cannot hide a difference. */
function hasSameStrokes(first: Fingerprint, second: Fingerprint): boolean {
  const { blocks, shifts } = getAlignment(first, second);
  return blocks.every(
    (block) =>
      containsStrokes(first.strokes, second.strokes, block, shifts) &&
      containsStrokes(second.strokes, first.strokes, block, shifts),
  );
}

/** Returns whether one shift of `strokes` has a stroke wherever `expected` has one in the cells. */
function containsStrokes(
  strokes: Uint8Array,
  expected: Uint8Array,
  cellIndexes: number[],
  shifts: number[],
): boolean {
  const pixelIndexes = listStrokePixels(expected, cellIndexes);
  return shifts.some((shift) => {
    let unmatchedCount = 0;
    for (const index of pixelIndexes) {
      const maxContrast = MAX_CONTRAST_RATIO * getPeakContrast(strokes, index + shift);
      if (expected[index] > maxContrast + STROKE_NOISE_LEVEL) unmatchedCount++;
      if (unmatchedCount > MAX_UNMATCHED_PIXEL_COUNT) return false;
    }
    return true;
  });
}

function listStrokePixels(strokes: Uint8Array, cellIndexes: number[]): number[] {
  const pixelIndexes: number[] = [];
  for (const cellIndex of cellIndexes) {
    const { x, y } = getCellPosition(cellIndex, COLOR_GRID_LENGTH);
    const origin = (y * STROKE_GRID_LENGTH + x) * PIXELS_PER_CELL;
    for (const offset of CELL_PIXEL_OFFSETS) {
      if (strokes[origin + offset] > STROKE_NOISE_LEVEL) pixelIndexes.push(origin + offset);
    }
  }
  return pixelIndexes;
}

/** Returns the maximum of 2 × 2 pixels, because a shift aligns only to the nearest pixel. */
function getPeakContrast(strokes: Uint8Array, index: number): number {
  const below = index + STROKE_GRID_LENGTH;
  return Math.max(strokes[index], strokes[index + 1], strokes[below], strokes[below + 1]);
}

function rotateFingerprint({ colors, handMask, strokes }: Fingerprint): Fingerprint {
  return {
    colors: rotateGrid(colors, COLOR_GRID_LENGTH),
    handMask: rotateGrid(handMask, COLOR_GRID_LENGTH),
    strokes: rotateGrid(strokes, STROKE_GRID_LENGTH),
  };
}
