import type { Quadrilateral } from '@/shared/types/geometry';

import { getOffset, getPoint } from '../geometry/line';
import { getInset, getSides, intersectSides } from '../geometry/quadrilateral';
import { getColorDistance, getMedianColor } from '../imaging/color';
import { type Cell, CELL_LENGTH, findIsolatedRegions, getCellsOutside } from './cells';
import type { ScoredCandidate } from './rankCandidates';
import { isComplete } from './selectOutline';

/** The color distance from the table at which a cell belongs to an object. */
const MIN_OBJECT_CONTRAST = 110;

/** Returns the cells of the objects that extend from `corners` onto an otherwise clear table. */
function findProtrudingCells(corners: Quadrilateral, cells: Cell[]): Cell[] {
  'worklet';
  const tableCells = getCellsOutside(cells, corners);
  const tableColor = getMedianColor(tableCells.map(({ color }) => color));
  const objectCells = tableCells.filter(
    ({ color, strokeContrast }) =>
      Math.max(strokeContrast, getColorDistance(color, tableColor)) >= MIN_OBJECT_CONTRAST,
  );
  const sides = getSides(corners);
  const touchesPaper = (cell: Cell): boolean => getInset(sides, cell) >= -2 * CELL_LENGTH;
  // A spiral binding, a shadow or the next paper of a stack lies mostly along the edge.
  const protrudingCells = findIsolatedRegions(objectCells)
    .filter((region) => region.some(touchesPaper))
    .filter((region) => region.filter(touchesPaper).length <= region.length / 2)
    .flat();
  return protrudingCells.length > objectCells.length / 2 ? protrudingCells : [];
}

/** Moves the sides of `outline` outward past the parts of a collage that extend beyond them. */
export function includeProtrusions(outline: ScoredCandidate, cells: Cell[]): Quadrilateral {
  'worklet';
  if (!isComplete(outline)) return outline.corners;
  const protrudingCells = findProtrudingCells(outline.corners, cells);
  return intersectSides(
    getSides(outline.corners).map((side) => {
      const offset = Math.min(...protrudingCells.map((cell) => getOffset(side, cell)));
      return offset < 0 ? { ...side, ...getPoint(side, 0, offset - CELL_LENGTH) } : side;
    }),
  );
}
