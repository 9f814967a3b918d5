import { INTER_LINEAR, type Mat, type OpenCv } from '@/lib/services/openCv';
import type { Point, Size } from '@/shared/types/geometry';

import { getOffset, getPoint, type Line } from '../geometry/line';
import { getBorders, getInset } from '../geometry/quadrilateral';
import { getFraction, getQuantile } from '../geometry/statistics';
import { measureLocalContrast, resizeMat } from '../imaging/matOperations';
import type { MatImage } from '../types';
import type { SupportedLine } from './lineSupport';

export const CELL_LENGTH = 6;
/** An edge gives a mark to the cells whose centers are within this distance of it. */
export const MARK_RADIUS = 5;
/** Fewer marks than this are crumbs or noise. */
export const MIN_MARK_COUNT = 4;
/** As a fraction of the image's short side. */
const MIN_RULED_LENGTH_RATIO = 0.8;

const WHITE_QUANTILE = 0.95;
/** Keeps the brightest part of a dark table from counting as white. */
const MIN_WHITE_LEVEL = 100;
const MAX_PAPER_SATURATION = 0.35;
/** Separates the hues of wood from red and yellow, as a fraction of the chroma. */
const MAX_PURE_HUE_DEVIATION = 0.2;

// Fractions of the white level.
const MIN_PAPER_BRIGHTNESS = 0.7;
const MIN_COOL_PAINT_BRIGHTNESS = 0.3;
const MIN_VIVID_CHROMA = 0.55;
const MIN_MARK_CONTRAST = 0.1;

/** Exceeds the number of columns, so that `row * ROW_STRIDE + column` identifies a cell. */
const ROW_STRIDE = 1000;
const NEIGHBOR_OFFSETS = [1, ROW_STRIDE - 1, ROW_STRIDE, ROW_STRIDE + 1].flatMap((offset) => [
  offset,
  -offset,
]);

/** A square of the working image, centered on `x`, `y`. */
export interface Cell extends Point {
  column: number;
  row: number;
  isOnBorder: boolean;
  /** Paper is light and neutral, paint is colorful, and background is dark or brown. */
  material: 'paper' | 'paint' | 'background';
  /** A mark is a stroke, a texture or a shape's edge. Grout or a table's edge is a ruled line. */
  detail: 'none' | 'ruledLine' | 'mark';
}

/** The channels are fractions of the white level. */
function classifyColor(blue: number, green: number, red: number): Cell['material'] {
  'worklet';
  const brightness = Math.max(blue, green, red);
  const chroma = brightness - Math.min(blue, green, red);
  const isLight = brightness >= MIN_PAPER_BRIGHTNESS;
  if (chroma <= MAX_PAPER_SATURATION * brightness) return isLight ? 'paper' : 'background';

  const isWarm = red >= green && green >= blue;
  if (!isWarm) return brightness >= MIN_COOL_PAINT_BRIGHTNESS ? 'paint' : 'background';
  // Wood and skin are warm too, but neither vivid nor a light, pure red or yellow.
  const isRedOrYellow = Math.min(red - green, green - blue) < MAX_PURE_HUE_DEVIATION * chroma;
  return chroma >= MIN_VIVID_CHROMA || (isLight && isRedOrYellow) ? 'paint' : 'background';
}

function getChannelMaximums(pixels: Uint8Array): number[] {
  'worklet';
  const maximums: number[] = [];
  for (let index = 0; index < pixels.length; index += 3) {
    maximums.push(Math.max(pixels[index], pixels[index + 1], pixels[index + 2]));
  }
  return maximums;
}

/** Returns whether `line` is a long edge that leaves the image. */
function isRuledLine(line: SupportedLine, size: Size): boolean {
  'worklet';
  if (line.edgeLength < MIN_RULED_LENGTH_RATIO * Math.min(size.width, size.height)) return false;
  const borders = getBorders(size);
  return line.intervals
    .flatMap(({ start, end }) => [start, end])
    .some((position) => getInset(borders, getPoint(line, position, 0)) < CELL_LENGTH);
}

function classifyDetail(center: Point, contrast: number, ruledLines: Line[]): Cell['detail'] {
  'worklet';
  if (contrast < MIN_MARK_CONTRAST) return 'none';
  const isRuled = ruledLines.some((line) => Math.abs(getOffset(line, center)) <= MARK_RADIUS);
  return isRuled ? 'ruledLine' : 'mark';
}

/** Divides the BGR `image` into cells. `strokeFreeMat` is `image` after `removeStrokes`. */
export function classifyCells(
  openCv: OpenCv,
  image: MatImage,
  strokeFreeMat: Mat,
  lines: SupportedLine[],
): Cell[] {
  'worklet';
  const ruledLines = lines.filter((line) => isRuledLine(line, image));
  const width = Math.ceil(image.width / CELL_LENGTH);
  const height = Math.ceil(image.height / CELL_LENGTH);
  const contrastMat = measureLocalContrast(openCv, image.mat, CELL_LENGTH - 1);
  const [colors, channelContrasts] = [strokeFreeMat, contrastMat].map(
    (mat) =>
      openCv.matToBuffer(resizeMat(openCv, mat, { width, height }, INTER_LINEAR), 'uint8').buffer,
  );
  const whiteLevel = Math.max(
    getQuantile(getChannelMaximums(colors), WHITE_QUANTILE),
    MIN_WHITE_LEVEL,
  );

  return getChannelMaximums(channelContrasts).map((contrast, index) => {
    const column = index % width;
    const row = Math.floor(index / width);
    const x = ((column + 0.5) * image.width) / width;
    const y = ((row + 0.5) * image.height) / height;
    return {
      x,
      y,
      column,
      row,
      isOnBorder: column === 0 || row === 0 || column === width - 1 || row === height - 1,
      material: classifyColor(
        colors[3 * index] / whiteLevel,
        colors[3 * index + 1] / whiteLevel,
        colors[3 * index + 2] / whiteLevel,
      ),
      detail: classifyDetail({ x, y }, contrast / whiteLevel, ruledLines),
    };
  });
}

export function getMarks(cells: Cell[]): Cell[] {
  'worklet';
  return cells.filter(({ detail }) => detail === 'mark');
}

export function getMaterialFraction(cells: Cell[], material: Cell['material']): number {
  'worklet';
  return getFraction(cells, (cell) => cell.material === material);
}

/**
 * Groups adjacent `cells` into regions. Omits each region that reaches the border of the image, as
 * a hand, a cable or a tablecloth does.
 */
export function findInteriorRegions(cells: Cell[]): Cell[][] {
  'worklet';
  const getKey = (column: number, row: number): number => row * ROW_STRIDE + column;
  const unvisitedCells = new Map(cells.map((cell) => [getKey(cell.column, cell.row), cell]));
  const regions: Cell[][] = [];
  for (const seed of cells) {
    if (!unvisitedCells.delete(getKey(seed.column, seed.row))) continue;
    const region = [seed];
    // The loop also visits the cells that it appends.
    for (let index = 0; index < region.length; index++) {
      const key = getKey(region[index].column, region[index].row);
      for (const offset of NEIGHBOR_OFFSETS) {
        const neighbor = unvisitedCells.get(key + offset);
        if (!neighbor) continue;
        unvisitedCells.delete(key + offset);
        region.push(neighbor);
      }
    }
    regions.push(region);
  }
  return regions.filter((region) => !region.some(({ isOnBorder }) => isOnBorder));
}
