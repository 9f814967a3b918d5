import { getFraction } from '../geometry/statistics';
import {
  type Cell,
  findIsolatedRegions,
  getMarkFraction,
  getMarks,
  getMaterialFraction,
  getOccupiedSize,
} from './cells';

// Fractions of the cells of a drawing.
const MAX_BACKGROUND_FRACTION = 0.55;
const MIN_MARK_FRACTION = 0.02;
const MIN_CLEAN_FRACTION = 0.2;
const MIN_SPREAD_FRACTION = 0.25;
/** The relative difference between the density of a texture's marks on the border and overall. */
const MAX_TEXTURE_VARIATION = 0.2;
/** Half the contrast of a mark, so that light pencil counts. */
const MIN_FAINT_STROKE_CONTRAST = 36;

/** Returns whether `cells` lack even faint strokes. */
export function isBlank(cells: Cell[]): boolean {
  'worklet';
  const hasStroke = (cell: Cell): boolean => cell.strokeContrast >= MIN_FAINT_STROKE_CONTRAST;
  return getFraction(cells, hasStroke) < MIN_MARK_FRACTION;
}

export function isMostlyBackground(cells: Cell[]): boolean {
  'worklet';
  return getMaterialFraction(cells, 'background') > MAX_BACKGROUND_FRACTION;
}

/** Rejects wood (background) and a blank table (no marks). */
export function containsDrawing(cells: Cell[]): boolean {
  'worklet';
  return !isMostlyBackground(cells) && getMarkFraction(cells) >= MIN_MARK_FRACTION;
}

/** Also rejects a white table with an object on it, whose marks are in few rows and columns. */
export function isFilledByDrawing(cells: Cell[]): boolean {
  'worklet';
  const { width, height } = getOccupiedSize(getMarks(cells));
  return containsDrawing(cells) && width * height >= MIN_SPREAD_FRACTION * cells.length;
}

/** A carpet has marks everywhere. Tiles have no paint, and evenly spread, connected marks. */
function isTexture(cells: Cell[], borderCells: Cell[]): boolean {
  'worklet';
  const isClean = ({ material, hasMark }: Cell): boolean =>
    material === 'paint' || (material === 'paper' && !hasMark);
  if (getFraction(cells, isClean) < MIN_CLEAN_FRACTION) return true;
  const variation = Math.abs(getMarkFraction(borderCells) / getMarkFraction(cells) - 1);
  return (
    variation <= MAX_TEXTURE_VARIATION &&
    getMaterialFraction(cells, 'paint') === 0 &&
    findIsolatedRegions(getMarks(cells)).length === 0
  );
}

/** Returns whether the `cells` of a whole image show a drawing with no table around it. */
export function resemblesScan(cells: Cell[]): boolean {
  'worklet';
  const borderCells = cells.filter(({ isOnBorder }) => isOnBorder);
  return (
    isFilledByDrawing(cells) && !isMostlyBackground(borderCells) && !isTexture(cells, borderCells)
  );
}
