import type { Quadrilateral } from '@/shared/types/geometry';

import { getOffset, getPoint } from '../geometry/line';
import { getInset, getSides, intersectSides } from '../geometry/quadrilateral';
import { type Cell, CELL_LENGTH, findInteriorRegions, getMaterialFraction } from './cells';
import { MAX_TABLE_PAINT_FRACTION } from './inspectContent';

/** A narrower object across the paper's edge is more likely a crayon. */
const MIN_CROSSING_CELL_COUNT = 3;

/** Moves the sides of `corners` outward past the colored parts of a collage that cross them. */
export function includeProtrusions(corners: Quadrilateral, cells: Cell[]): Quadrilateral {
  'worklet';
  const sides = getSides(corners);
  const isOnEdge = (cell: Cell): boolean => Math.abs(getInset(sides, cell)) <= CELL_LENGTH / 2;
  const isOutside = (cell: Cell): boolean => getInset(sides, cell) < -CELL_LENGTH / 2;
  const paintFraction = getMaterialFraction(cells.filter(isOutside), 'paint');
  // A protrusion cannot be distinguished from a colorful placemat or tablecloth.
  if (paintFraction === 0 || paintFraction > MAX_TABLE_PAINT_FRACTION) return corners;

  const protrudingCells = findInteriorRegions(cells.filter(({ material }) => material === 'paint'))
    .filter((region) => region.filter(isOnEdge).length >= MIN_CROSSING_CELL_COUNT)
    .filter((region) => region.some((cell) => getInset(sides, cell) > CELL_LENGTH))
    .flatMap((region) => region.filter(isOutside));
  return intersectSides(
    sides.map((side) => {
      const offset = Math.min(...protrudingCells.map((cell) => getOffset(side, cell)));
      return offset < 0 ? { ...side, ...getPoint(side, 0, offset - CELL_LENGTH) } : side;
    }),
  );
}
