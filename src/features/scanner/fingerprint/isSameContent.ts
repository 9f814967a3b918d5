import { getMedian } from '../geometry/statistics';
import type { Fingerprint } from '../types';
import { type Alignment, getAlignment } from './alignment';
import {
  COLOR_GRID_LENGTH,
  listNeighborIndexes,
  rotateGrid,
  SAMPLE_INDEXES_BY_CELL,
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
const STROKE_NOISE_LEVEL = 2;
/** Exposure, distance and hand shake change a stroke's contrast by less than this factor. */
const MAX_CONTRAST_RATIO = 2.5;
/** The sampled pixels of one block that may differ: about 3 mm of a thin line on A4 paper. */
const MAX_UNMATCHED_PIXEL_COUNT = 1;

interface ColorFeature {
  tolerance: number;
  getValue: (blue: number, green: number, red: number) => number;
}

/** Every frame is compared with the same reference, so its rotations are computed once. */
const rotationCache = new WeakMap<Fingerprint, Fingerprint[]>();

/** Returns whether two fingerprints have the same colors and strokes, in any orientation. */
export function isSameContent(fingerprint: Fingerprint, reference: Fingerprint): boolean {
  return getRotations(reference).some(
    (rotated) => hasSameColors(fingerprint, rotated) && hasSameStrokes(fingerprint, rotated),
  );
}

/** Returns whether no area has changed color. Blur does not affect it, and neither do thin lines. */
export function hasSameColors(first: Fingerprint, second: Fingerprint): boolean {
  const alignment = getAlignment(first, second);
  const { cellIndexes } = alignment;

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
  // The grain of crayon and paint differs from frame to frame, so dense content counts as noisier.
  const noiseLevel = STROKE_NOISE_LEVEL + getMeanContrast(expected, cellIndexes);
  const pixelIndexes = listStrokePixels(expected, cellIndexes, noiseLevel);
  return shifts.some((shift) => {
    let unmatchedCount = 0;
    for (let position = 0; position < pixelIndexes.length; position++) {
      const index = pixelIndexes[position];
      const minContrast = (expected[index] - noiseLevel) / MAX_CONTRAST_RATIO;
      if (!hasContrast(strokes, index + shift, minContrast)) unmatchedCount++;
      if (unmatchedCount > MAX_UNMATCHED_PIXEL_COUNT) return false;
    }
    return true;
  });
}

function getMeanContrast(strokes: Uint8Array, cellIndexes: number[]): number {
  let totalContrast = 0;
  let sampleCount = 0;
  for (const cellIndex of cellIndexes) {
    const sampleIndexes = SAMPLE_INDEXES_BY_CELL[cellIndex];
    for (let position = 0; position < sampleIndexes.length; position++) {
      totalContrast += strokes[sampleIndexes[position]];
    }
    sampleCount += sampleIndexes.length;
  }
  return totalContrast / Math.max(sampleCount, 1);
}

function listStrokePixels(
  strokes: Uint8Array,
  cellIndexes: number[],
  noiseLevel: number,
): number[] {
  const pixelIndexes: number[] = [];
  for (const cellIndex of cellIndexes) {
    const sampleIndexes = SAMPLE_INDEXES_BY_CELL[cellIndex];
    for (let position = 0; position < sampleIndexes.length; position++) {
      const index = sampleIndexes[position];
      if (strokes[index] > noiseLevel) pixelIndexes.push(index);
    }
  }
  return pixelIndexes;
}

/** Reads 2 × 2 pixels, because a shift aligns only to the nearest pixel. */
function hasContrast(strokes: Uint8Array, index: number, minContrast: number): boolean {
  return (
    strokes[index] >= minContrast ||
    strokes[index + 1] >= minContrast ||
    strokes[index + STROKE_GRID_LENGTH] >= minContrast ||
    strokes[index + STROKE_GRID_LENGTH + 1] >= minContrast
  );
}

function getRotations(fingerprint: Fingerprint): Fingerprint[] {
  const rotations = rotationCache.get(fingerprint) ?? [fingerprint];
  while (rotations.length < 4) rotations.push(rotateFingerprint(rotations[rotations.length - 1]));
  rotationCache.set(fingerprint, rotations);
  return rotations;
}

function rotateFingerprint(fingerprint: Fingerprint): Fingerprint {
  const { colors, handMask, possibleHandMask, strokes, isPartial } = fingerprint;
  return {
    colors: rotateGrid(colors, COLOR_GRID_LENGTH),
    handMask: rotateGrid(handMask, COLOR_GRID_LENGTH),
    possibleHandMask: rotateGrid(possibleHandMask, COLOR_GRID_LENGTH),
    strokes: rotateGrid(strokes, STROKE_GRID_LENGTH),
    isPartial,
  };
}
