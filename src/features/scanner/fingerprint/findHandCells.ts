import type { Point } from '@/shared/types/geometry';

import { getMedian } from '../geometry/statistics';
import { type Color, getColorDistance } from '../imaging/color';
import { COLOR_GRID_LENGTH, getCellPosition, listNeighborIndexes } from './grid';

/** The cells of table around the paper in the grid that `findHandCells` reads. */
export const MARGIN_CELL_COUNT = 3;
export const PADDED_GRID_LENGTH = COLOR_GRID_LENGTH + 2 * MARGIN_CELL_COUNT;

/** The color distance between nearby cells of one hand. */
const MAX_HAND_COLOR_DISTANCE = 30;
/** Two cells within this distance have the same color. */
const MAX_SAME_COLOR_DISTANCE = 16;
/** A wider gap in one side is not an arm, but paper with the color of the table. */
const MAX_CROSSING_CELL_COUNT = 20;
/** Shading changes a hand's brightness, but changes its ratio of green to red by less than this. */
const MAX_HAND_TINT_DIFFERENCE = 0.08;
/** A hand covers from one fingertip to half of the paper. */
const HAND_CELL_COUNT_RANGE = { min: 6, max: COLOR_GRID_LENGTH ** 2 / 2 };
/** The mask extends this many cells beyond the hand, to its outline and its shadow. */
const OUTLINE_CELL_COUNT = 3;

/** `cell` is relative to the paper, so a cell of the table is outside 0 to `COLOR_GRID_LENGTH`. */
function readCellColor(paddedColors: Uint8Array, { x, y }: Point): Color {
  'worklet';
  const index = ((y + MARGIN_CELL_COUNT) * PADDED_GRID_LENGTH + x + MARGIN_CELL_COUNT) * 3;
  return [paddedColors[index], paddedColors[index + 1], paddedColors[index + 2]];
}

function getTint([, green, red]: Color): number {
  'worklet';
  return green / red;
}

/** Skin of every tone is a reddish orange of moderate saturation. */
function isSkinColor([blue, green, red]: Color): boolean {
  'worklet';
  return green < 0.9 * red && blue < green && blue > 0.2 * red;
}

/** Returns the cell at `position` along a side and `depth` cells inside it. Side 0 is the top. */
function getSideCell(sideIndex: number, position: number, depth: number): Point {
  'worklet';
  const coordinate = sideIndex === 0 || sideIndex === 3 ? depth : COLOR_GRID_LENGTH - 1 - depth;
  return sideIndex % 2 === 0 ? { x: position, y: coordinate } : { x: coordinate, y: position };
}

/** Returns the cells where a skin color continues across a side. Paint ends at the side. */
function findCrossingCells(paddedColors: Uint8Array, sideIndex: number): Point[] {
  'worklet';
  const outsideColors = Array.from({ length: COLOR_GRID_LENGTH }, (_, position) =>
    readCellColor(paddedColors, getSideCell(sideIndex, position, -MARGIN_CELL_COUNT)),
  );
  const tableColor = [0, 1, 2].map((channel) =>
    getMedian(outsideColors.map((color) => color[channel])),
  ) as Color;

  const crossingCells = outsideColors.flatMap((outsideColor, position) => {
    // An arm can have the color of a wooden table. The lower limit rejects brown paint beside wood.
    const hasTableColor = getColorDistance(outsideColor, tableColor) <= MAX_SAME_COLOR_DISTANCE;
    const maxDistance = hasTableColor ? MAX_SAME_COLOR_DISTANCE : MAX_HAND_COLOR_DISTANCE;
    const isContinuous = [1, 0, -1, -2].every((depth) => {
      const color = readCellColor(paddedColors, getSideCell(sideIndex, position, depth));
      return isSkinColor(color) && getColorDistance(color, outsideColor) <= maxDistance;
    });
    return isContinuous ? [getSideCell(sideIndex, position, 0)] : [];
  });
  return crossingCells.length <= MAX_CROSSING_CELL_COUNT ? crossingCells : [];
}

/** Returns the indexes of the skin-colored cells that connect to `startCells` with no edge. */
function fillSkinRegion(paddedColors: Uint8Array, startCells: Point[]): number[] {
  'worklet';
  const readColor = (index: number): Color =>
    readCellColor(paddedColors, getCellPosition(index, COLOR_GRID_LENGTH));
  const tint = getMedian(startCells.map((cell) => getTint(readCellColor(paddedColors, cell))));
  const region = new Set(startCells.map(({ x, y }) => y * COLOR_GRID_LENGTH + x));
  // `forEach` also visits the indexes that are added while it runs.
  region.forEach((index) => {
    const color = readColor(index);
    listNeighborIndexes(index, COLOR_GRID_LENGTH, 1).forEach((neighborIndex) => {
      if (region.has(neighborIndex)) return;
      const neighborColor = readColor(neighborIndex);
      const isSameSkin =
        isSkinColor(neighborColor) &&
        Math.abs(getTint(neighborColor) - tint) <= MAX_HAND_TINT_DIFFERENCE &&
        getColorDistance(color, neighborColor) <= MAX_HAND_COLOR_DISTANCE;
      if (isSameSkin) region.add(neighborIndex);
    });
  });
  return Array.from(region);
}

/**
 * Returns a grid with 1 for each cell of the paper that a hand covers, and 0 for the others.
 * `sideIndexes` are the sides that a hand may cross.
 */
export function findHandCells(paddedColors: Uint8Array, sideIndexes: number[]): Uint8Array {
  'worklet';
  const crossingCells = sideIndexes.flatMap((index) => findCrossingCells(paddedColors, index));
  const region = fillSkinRegion(paddedColors, crossingCells);

  const mask = new Uint8Array(COLOR_GRID_LENGTH ** 2);
  if (region.length < HAND_CELL_COUNT_RANGE.min || region.length > HAND_CELL_COUNT_RANGE.max) {
    return mask;
  }
  region
    .flatMap((index) => listNeighborIndexes(index, COLOR_GRID_LENGTH, OUTLINE_CELL_COUNT))
    .forEach((index) => (mask[index] = 1));
  return mask;
}
