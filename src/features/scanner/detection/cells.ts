import { INTER_LINEAR, type Mat, MORPH_DILATE, type OpenCv } from '@/lib/services/openCv';
import type { Point, Quadrilateral, Size } from '@/shared/types/geometry';

import { getInset, getSides } from '../geometry/quadrilateral';
import { getFraction } from '../geometry/statistics';
import type { Color } from '../imaging/color';
import { applyMorphology, measureStrokeContrast, resizeMat } from '../imaging/matOperations';
import type { MatImage } from '../types';
import { classifyMaterial, type Material } from './material';

export const CELL_LENGTH = 6;
/** A stroke is narrower than this, in pixels of the image that is filtered. */
export const STROKE_KERNEL_WIDTH = 5;
const MIN_MARK_CONTRAST = 72;
/** A smaller region is a crumb or noise. */
const MIN_REGION_CELL_COUNT = 4;

/** A square of the working image, centered on `x`, `y`. */
export interface Cell extends Point {
  column: number;
  row: number;
  isOnBorder: boolean;
  color: Color;
  material: Material;
  /** The color distance of the cell's strongest stroke. The edge of a wide shape is no stroke. */
  strokeContrast: number;
  hasMark: boolean;
}

function readColors(openCv: OpenCv, mat: Mat, gridSize: Size): Color[] {
  'worklet';
  const { buffer } = openCv.matToBuffer(resizeMat(openCv, mat, gridSize, INTER_LINEAR), 'uint8');
  const colors: Color[] = [];
  for (let index = 0; index < buffer.length; index += 3) {
    colors.push([buffer[index], buffer[index + 1], buffer[index + 2]]);
  }
  return colors;
}

/** Divides `strokeFreeImage` into cells, and finds their marks in `detailImage`. */
export function classifyCells(
  openCv: OpenCv,
  strokeFreeImage: MatImage,
  detailImage: MatImage,
): Cell[] {
  'worklet';
  const width = Math.ceil(strokeFreeImage.width / CELL_LENGTH);
  const height = Math.ceil(strokeFreeImage.height / CELL_LENGTH);
  const contrastMat = measureStrokeContrast(openCv, detailImage.mat, STROKE_KERNEL_WIDTH);
  const detailCellLength = Math.round(detailImage.width / width);
  const maxContrastMat = applyMorphology(openCv, contrastMat, MORPH_DILATE, detailCellLength);
  const contrasts = readColors(openCv, maxContrastMat, { width, height });

  return readColors(openCv, strokeFreeImage.mat, { width, height }).map((color, index) => {
    const column = index % width;
    const row = Math.floor(index / width);
    const strokeContrast = Math.hypot(...contrasts[index]);
    return {
      x: ((column + 0.5) * strokeFreeImage.width) / width,
      y: ((row + 0.5) * strokeFreeImage.height) / height,
      column,
      row,
      isOnBorder: column === 0 || row === 0 || column === width - 1 || row === height - 1,
      color,
      material: classifyMaterial(color),
      strokeContrast,
      hasMark: strokeContrast >= MIN_MARK_CONTRAST,
    };
  });
}

/** Omits the cells that the outline's own edge affects. */
export function getCellsInside(cells: Cell[], corners: Quadrilateral): Cell[] {
  'worklet';
  const sides = getSides(corners);
  return cells.filter((cell) => getInset(sides, cell) > CELL_LENGTH);
}

/** Omits the cells that the outline's own edge affects. */
export function getCellsOutside(cells: Cell[], corners: Quadrilateral): Cell[] {
  'worklet';
  const sides = getSides(corners);
  return cells.filter((cell) => getInset(sides, cell) < -CELL_LENGTH);
}

export function getMarks(cells: Cell[]): Cell[] {
  'worklet';
  return cells.filter(({ hasMark }) => hasMark);
}

export function getMarkFraction(cells: Cell[]): number {
  'worklet';
  return getFraction(cells, ({ hasMark }) => hasMark);
}

export function getMaterialFraction(cells: Cell[], material: Material): number {
  'worklet';
  return getFraction(cells, (cell) => cell.material === material);
}

/** Returns the numbers of columns and rows that have one of `cells`. */
export function getOccupiedSize(cells: Cell[]): Size {
  'worklet';
  return {
    width: new Set(cells.map(({ column }) => column)).size,
    height: new Set(cells.map(({ row }) => row)).size,
  };
}

function getCellKey(column: number, row: number): string {
  'worklet';
  return `${column},${row}`;
}

/** Removes the cells that are connected to `seed` from `unvisitedCells`, and returns them. */
function extractRegion(seed: Cell, unvisitedCells: Map<string, Cell>): Cell[] {
  'worklet';
  const region: Cell[] = [];
  const pendingCells = [seed];
  for (let cell = pendingCells.pop(); cell; cell = pendingCells.pop()) {
    if (!unvisitedCells.delete(getCellKey(cell.column, cell.row))) continue;
    region.push(cell);
    for (let row = cell.row - 1; row <= cell.row + 1; row++) {
      for (let column = cell.column - 1; column <= cell.column + 1; column++) {
        const neighbor = unvisitedCells.get(getCellKey(column, row));
        if (neighbor) pendingCells.push(neighbor);
      }
    }
  }
  return region;
}

/**
 * Groups adjacent `cells` into regions. Omits each region that reaches the border of the image, as
 * a hand, a cable, grout or the pattern of a tablecloth does.
 */
export function findIsolatedRegions(cells: Cell[]): Cell[][] {
  'worklet';
  const unvisitedCells = new Map(cells.map((cell) => [getCellKey(cell.column, cell.row), cell]));
  return cells
    .map((seed) => extractRegion(seed, unvisitedCells))
    .filter((region) => region.length >= MIN_REGION_CELL_COUNT)
    .filter((region) => !region.some(({ isOnBorder }) => isOnBorder));
}
