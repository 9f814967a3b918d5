import { groupBy, range, sortBy } from 'es-toolkit';

import type { Fingerprint } from '../types';
import {
  COLOR_GRID_LENGTH,
  getBorderDistance,
  getCellPosition,
  PIXELS_PER_CELL,
  STROKE_GRID_LENGTH,
} from './grid';

/** The side of a block, in cells. */
const BLOCK_LENGTH = 5;
/** Blocks overlap, because each half of a small drawing could match with a shift of its own. */
const BLOCK_OFFSETS = [0, 2];

/** The parts of two fingerprints that can be compared, and how far each part may have moved. */
export interface Alignment {
  cellIndexes: number[];
  /** The `cellIndexes` of each block. */
  blocks: number[][];
  /** The maximum movement, in cells. */
  cellRadius: number;
  /** Every possible movement as an index offset in the stroke grid, the smallest first. */
  shifts: number[];
}

/** Allows for curled paper and for errors in the corners. */
const WHOLE_PAPER_ALIGNMENT = createAlignment(1);
/** Also allows for a camera that drifts. */
const PARTIAL_PAPER_ALIGNMENT = createAlignment(3);

/** The result omits the cells that a hand covers in either fingerprint. */
export function getAlignment(first: Fingerprint, second: Fingerprint): Alignment {
  const isPartial = first.isPartial || second.isPartial;
  const alignment = isPartial ? PARTIAL_PAPER_ALIGNMENT : WHOLE_PAPER_ALIGNMENT;
  const isVisible = (index: number): boolean =>
    first.handMask[index] === 0 && second.handMask[index] === 0;
  return {
    ...alignment,
    cellIndexes: alignment.cellIndexes.filter(isVisible),
    blocks: alignment.blocks.map((block) => block.filter(isVisible)),
  };
}

function createAlignment(cellRadius: number): Alignment {
  // The content of an outer cell can be table, or can have moved out of the other fingerprint.
  const cellIndexes = range(COLOR_GRID_LENGTH ** 2).filter(
    (index) => getBorderDistance(index, COLOR_GRID_LENGTH) >= cellRadius,
  );
  const blocks = BLOCK_OFFSETS.flatMap((offset) => groupIntoBlocks(cellIndexes, offset));
  // The outermost two pixels can contain the paper's edge.
  const shifts = listShifts(cellRadius * PIXELS_PER_CELL - 2);
  return { cellIndexes, blocks, cellRadius, shifts };
}

function groupIntoBlocks(cellIndexes: number[], offset: number): number[][] {
  const cellsByBlock = groupBy(cellIndexes, (index) => {
    const { x, y } = getCellPosition(index, COLOR_GRID_LENGTH);
    return `${Math.ceil((x + offset) / BLOCK_LENGTH)},${Math.ceil((y + offset) / BLOCK_LENGTH)}`;
  });
  return Object.values(cellsByBlock);
}

function listShifts(maxShift: number): number[] {
  const coordinates = range(-maxShift, maxShift + 1);
  const points = coordinates.flatMap((y) => coordinates.map((x) => ({ x, y })));
  return sortBy(points, [({ x, y }) => Math.hypot(x, y)]).map(
    ({ x, y }) => y * STROKE_GRID_LENGTH + x,
  );
}
