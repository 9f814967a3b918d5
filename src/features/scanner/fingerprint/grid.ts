import { range } from 'es-toolkit';

import type { Point } from '@/shared/types/geometry';

// A grid is a square array in row-major order, and `length` is the length of its side.

export const COLOR_GRID_LENGTH = 32;
export const STROKE_GRID_LENGTH = 224;
/** The side of a color cell, in pixels of the stroke grid. */
export const PIXELS_PER_CELL = STROKE_GRID_LENGTH / COLOR_GRID_LENGTH;

/** Returns the indexes of the cells at most `radius` rows and columns from the cell at `index`. */
export function listNeighborIndexes(index: number, length: number, radius: number): number[] {
  'worklet';
  const row = Math.floor(index / length);
  const column = index % length;
  const indexes: number[] = [];
  for (let y = Math.max(row - radius, 0); y <= Math.min(row + radius, length - 1); y++) {
    for (let x = Math.max(column - radius, 0); x <= Math.min(column + radius, length - 1); x++) {
      indexes.push(y * length + x);
    }
  }
  return indexes;
}

export function getCellPosition(index: number, length: number): Point {
  'worklet';
  return { x: index % length, y: Math.floor(index / length) };
}

/** The stroke pixels to compare in each color cell. Every second one is enough for a line. */
export const SAMPLE_INDEXES_BY_CELL: number[][] = range(COLOR_GRID_LENGTH ** 2).map((cellIndex) => {
  const cell = getCellPosition(cellIndex, COLOR_GRID_LENGTH);
  return range(0, PIXELS_PER_CELL ** 2, 2).map((pixelIndex) => {
    const { x, y } = getCellPosition(pixelIndex, PIXELS_PER_CELL);
    return (cell.y * PIXELS_PER_CELL + y) * STROKE_GRID_LENGTH + cell.x * PIXELS_PER_CELL + x;
  });
});

/** Returns the number of cells between the cell at `index` and the nearest side of the grid. */
export function getBorderDistance(index: number, length: number): number {
  'worklet';
  const { x, y } = getCellPosition(index, length);
  return Math.min(x, y, length - 1 - x, length - 1 - y);
}

/** Returns `grid` rotated 90° clockwise. A cell can have several values. */
export function rotateGrid(grid: Uint8Array, length: number): Uint8Array {
  const channelCount = grid.length / length ** 2;
  const rotated = new Uint8Array(grid.length);
  let rotatedIndex = 0;
  for (let x = 0; x < length; x++) {
    for (let y = length - 1; y >= 0; y--) {
      for (let channel = 0; channel < channelCount; channel++) {
        rotated[rotatedIndex++] = grid[(y * length + x) * channelCount + channel];
      }
    }
  }
  return rotated;
}
