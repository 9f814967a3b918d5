import { MORPH_GRADIENT, type Mat, type OpenCv } from '@/lib/services/openCv';

import { applyMorphology, createEmptyMat, mixChannels } from '../imaging/matOperations';
import type { Grid } from './createGrid';
import { TO_OPPONENT, UNBOUNDED } from './logColor';
import { combineMats, createRangeMask, intersectMasks } from './matArithmetic';

// The most that evenly lit paper changes: in lightness within a cell, and in hue across three cells.
const MAX_LIGHTNESS_STEP = 0.07;
const MAX_WARMTH_RANGE = 0.06;
const MAX_TINT_RANGE = 0.036;
// The edge of a shadow raises those limits by these fractions of its range of lightness.
const SHADOW_STEP_FRACTION = 0.55;
const SHADOW_WARMTH_FRACTION = 0.3;
const SHADOW_TINT_FRACTION = 0.15;
// A mask takes in a region if it covers this fraction of the region or this many of its cells.
const MIN_OVERLAP_FRACTION = 0.15;
const SUFFICIENT_OVERLAP_CELL_COUNT = 90;
const NO_REGION = 0;

/**
 * Connected areas in which color changes only gradually. Paint and crayon have edges and grain, and
 * light has neither, so a region is one surface even where a shadow falls on it.
 */
export interface SmoothRegions {
  /** The region of each cell, or `NO_REGION`. */
  labels: Int32Array;
  /** Indexed by label. */
  cellCounts: Int32Array;
}

function findSmoothCells(openCv: OpenCv, grid: Grid): Mat {
  'worklet';
  const [toLightness] = TO_OPPONENT;
  const opponent = mixChannels(openCv, grid.colors, TO_OPPONENT);
  const ranges = applyMorphology(openCv, opponent, MORPH_GRADIENT, 3);
  const excess = combineMats(
    openCv,
    'add',
    mixChannels(openCv, grid.steps, [toLightness, [0, 0, 0], [0, 0, 0]]),
    mixChannels(openCv, ranges, [
      [-SHADOW_STEP_FRACTION, 0, 0],
      [-SHADOW_WARMTH_FRACTION, 1, 0],
      [-SHADOW_TINT_FRACTION, 0, 1],
    ]),
  );
  return createRangeMask(
    openCv,
    excess,
    [-UNBOUNDED, -UNBOUNDED, -UNBOUNDED],
    [MAX_LIGHTNESS_STEP, MAX_WARMTH_RANGE, MAX_TINT_RANGE],
  );
}

/** Makes a region of each connected area of `regionMask`. */
export function labelRegions(openCv: OpenCv, regionMask: Mat): SmoothRegions {
  'worklet';
  const labelMat = createEmptyMat(openCv);
  openCv.invoke('connectedComponents', regionMask, labelMat);

  const labels = openCv.matToBuffer(labelMat, 'int32').buffer;
  const cellCount = labels.length;
  const cellCounts = new Int32Array(cellCount + 1);
  for (let index = 0; index < cellCount; index++) cellCounts[labels[index]]++;
  cellCounts[NO_REGION] = 0;
  return { labels, cellCounts };
}

export function findSmoothRegions(openCv: OpenCv, grid: Grid): SmoothRegions {
  'worklet';
  const regionMask = intersectMasks(openCv, findSmoothCells(openCv, grid), grid.unmarkedMask);
  return labelRegions(openCv, regionMask);
}

/** Returns `mask` with the whole of each region that it overlaps enough. */
export function expandToRegions(openCv: OpenCv, regions: SmoothRegions, mask: Mat): Mat {
  'worklet';
  const { labels, cellCounts } = regions;
  const { rows, cols, buffer: cells } = openCv.matToBuffer(mask, 'uint8');
  const cellCount = rows * cols;
  const overlaps = new Int32Array(cellCounts.length);
  for (let index = 0; index < cellCount; index++) {
    if (cells[index] !== 0) overlaps[labels[index]]++;
  }
  overlaps[NO_REGION] = 0;

  for (let index = 0; index < cellCount; index++) {
    if (cells[index] !== 0) continue;
    const label = labels[index];
    const overlap = overlaps[label];
    if (
      overlap > SUFFICIENT_OVERLAP_CELL_COUNT ||
      overlap > MIN_OVERLAP_FRACTION * cellCounts[label]
    ) {
      cells[index] = 255;
    }
  }
  return openCv.bufferToMat('uint8', rows, cols, 1, cells);
}

/** Returns the mask of the largest region, or null if it covers less than `minCoverage`. */
export function findLargestRegion(
  openCv: OpenCv,
  grid: Grid,
  { labels, cellCounts }: SmoothRegions,
  minCoverage: number,
): Mat | null {
  'worklet';
  const largestLabel = grid.sampleIndices
    .map((index) => labels[index])
    .reduce((largest, label) => (cellCounts[label] > cellCounts[largest] ? label : largest));
  if (cellCounts[largestLabel] < minCoverage * labels.length) return null;
  const cells = new Uint8Array(labels.map((label) => (label === largestLabel ? 255 : 0)));
  return openCv.bufferToMat('uint8', grid.height, grid.width, 1, cells);
}
