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

/** The parts of two fingerprints that can be compared, and how far each part may have moved. */
export interface Alignment {
  /** The cell indexes of each block. */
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
  const blocks = alignment.blocks.map((block) =>
    block.filter((index) => first.handMask[index] === 0 && second.handMask[index] === 0),
  );
  return { ...alignment, blocks };
}

function createAlignment(cellRadius: number): Alignment {
  // The content of an outer cell can be table, or can have moved out of the other fingerprint.
  const innerCellIndexes = range(COLOR_GRID_LENGTH ** 2).filter(
    (index) => getBorderDistance(index, COLOR_GRID_LENGTH) >= cellRadius,
  );
  const cellsByBlock = groupBy(innerCellIndexes, (index) => {
    const { x, y } = getCellPosition(index, COLOR_GRID_LENGTH);
    return `${Math.ceil(x / BLOCK_LENGTH)},${Math.ceil(y / BLOCK_LENGTH)}`;
  });
  // The outermost two pixels can contain the paper's edge.
  const shifts = listShifts(cellRadius * PIXELS_PER_CELL - 2);
  return { blocks: Object.values(cellsByBlock), cellRadius, shifts };
}

function listShifts(maxShift: number): number[] {
  const coordinates = range(-maxShift, maxShift + 1);
  const points = coordinates.flatMap((y) => coordinates.map((x) => ({ x, y })));
  return sortBy(points, [({ x, y }) => Math.hypot(x, y)]).map(
    ({ x, y }) => y * STROKE_GRID_LENGTH + x,
  );
}
