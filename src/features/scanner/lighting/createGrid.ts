import {
  INTER_AREA,
  INTER_LINEAR,
  MORPH_DILATE,
  MORPH_GRADIENT,
  type Mat,
  type OpenCv,
} from '@/lib/services/openCv';
import type { Size } from '@/shared/types/geometry';

import type { Color } from '../imaging/color';
import {
  applyMorphology,
  mixChannels,
  removeStrokes,
  resizeImage,
  resizeMat,
} from '../imaging/matOperations';
import type { MatImage } from '../types';
import { GAMMA, PIXEL_OFFSET, PIXEL_RANGE, TO_OPPONENT } from './logColor';
import {
  combineMats,
  createThresholdMask,
  intersectMasks,
  mapMat,
  scaleMat,
  uniteMasks,
} from './matArithmetic';

const LONG_SIDE_CELL_COUNT = 144;
const PIXELS_PER_CELL = 3;
/** Strokes narrower than this many cells are removed from the grid. */
const THIN_STROKE_WIDTH = 3;
/** A dark area narrower than this many cells is a stroke and never a shadow. */
const WIDE_STROKE_WIDTH = 7;
/** A dark area narrower than this many cells is shading if it has grain, which a shadow lacks. */
const SHADING_WIDTH = 15;
export const MIN_MARK_CONTRAST = 0.07;
const MIN_GRAIN_CONTRAST = 0.08;
const SAMPLE_SPACING = 4;

/** The page at low resolution, without its thin strokes. A cell is one pixel of the grid. */
export interface Grid extends Size {
  /** The log color of each cell. */
  colors: Mat;
  /** The log colors before their reduction to cells. */
  pixelColors: Mat;
  /** The sharpest change of log color around any pixel of each cell. */
  steps: Mat;
  /** How much the removed strokes darkened each cell. */
  grain: Float32Array;
  /** The cells that are not part of a wide stroke or of shading. */
  unmarkedMask: Mat;
  /** Evenly spaced cell indices. Statistics use only these, because Hermes has no JIT. */
  sampleIndices: number[];
}

function convertToLogColors(openCv: OpenCv, pixels: Mat): Mat {
  'worklet';
  const normalized = scaleMat(openCv, pixels, 1 / PIXEL_RANGE, PIXEL_OFFSET / PIXEL_RANGE);
  return scaleMat(openCv, mapMat(openCv, 'log', normalized), GAMMA, 0);
}

/** Returns the sharpest change of `pixelColors` around any pixel of each cell. */
export function measureSteps(openCv: OpenCv, pixelColors: Mat, gridSize: Size): Mat {
  'worklet';
  const pixelSteps = applyMorphology(openCv, pixelColors, MORPH_GRADIENT, 3);
  const maxSteps = applyMorphology(openCv, pixelSteps, MORPH_DILATE, PIXELS_PER_CELL);
  return resizeMat(openCv, maxSteps, gridSize, INTER_LINEAR);
}

/** Returns how much darker each cell of `colors` is than `reference`, in one channel. */
function measureContrast(openCv: OpenCv, colors: Mat, reference: Mat): Mat {
  'worklet';
  const difference = combineMats(openCv, 'subtract', reference, colors);
  return mixChannels(openCv, difference, [TO_OPPONENT[0]]);
}

function findUnmarkedCells(openCv: OpenCv, colors: Mat, grain: Mat): Mat {
  'worklet';
  const [outsideStrokes, outsidePatches] = [WIDE_STROKE_WIDTH, SHADING_WIDTH].map((width) => {
    const contrast = measureContrast(openCv, colors, removeStrokes(openCv, colors, width));
    return createThresholdMask(openCv, contrast, MIN_MARK_CONTRAST);
  });
  const withoutGrain = createThresholdMask(openCv, grain, MIN_GRAIN_CONTRAST);
  return intersectMasks(openCv, outsideStrokes, uniteMasks(openCv, outsidePatches, withoutGrain));
}

function listSampleIndices({ width, height }: Size): number[] {
  'worklet';
  const indices = [];
  for (let row = (height >> 1) % SAMPLE_SPACING; row < height; row += SAMPLE_SPACING) {
    for (let column = (width >> 1) % SAMPLE_SPACING; column < width; column += SAMPLE_SPACING) {
      indices.push(row * width + column);
    }
  }
  return indices;
}

export function createGrid(openCv: OpenCv, page: MatImage): Grid {
  'worklet';
  const reduced = resizeImage(openCv, page, LONG_SIDE_CELL_COUNT * PIXELS_PER_CELL);
  const size = {
    width: Math.ceil(reduced.width / PIXELS_PER_CELL),
    height: Math.ceil(reduced.height / PIXELS_PER_CELL),
  };
  const background = removeStrokes(openCv, reduced.mat, THIN_STROKE_WIDTH * PIXELS_PER_CELL);
  const pixelColors = convertToLogColors(openCv, background);
  const colors = resizeMat(openCv, pixelColors, size, INTER_AREA);
  const colorsWithStrokes = convertToLogColors(
    openCv,
    resizeMat(openCv, reduced.mat, size, INTER_AREA),
  );
  const grain = measureContrast(openCv, colorsWithStrokes, colors);
  return {
    ...size,
    colors,
    pixelColors,
    steps: measureSteps(openCv, pixelColors, size),
    grain: openCv.matToBuffer(grain, 'float32').buffer,
    unmarkedMask: findUnmarkedCells(openCv, colors, grain),
    sampleIndices: listSampleIndices(size),
  };
}

/** Returns how far the cell at `index` is from the center: 0 there, and 1 at any side. */
export function getCenterDistance({ width, height }: Size, index: number): number {
  'worklet';
  const x = ((index % width) + 0.5) / width;
  const y = (Math.floor(index / width) + 0.5) / height;
  return 2 * Math.max(Math.abs(x - 0.5), Math.abs(y - 0.5));
}

/** Returns the cells at `indices` of a grid-sized Mat with three float channels. */
export function readColors(openCv: OpenCv, colors: Mat, indices: number[]): Color[] {
  'worklet';
  const values = openCv.matToBuffer(colors, 'float32').buffer;
  return indices.map((index) => [values[3 * index], values[3 * index + 1], values[3 * index + 2]]);
}

/** Returns the sample indices of `grid` that are inside `mask`. */
export function listSamplesInMask(openCv: OpenCv, grid: Grid, mask: Mat): number[] {
  'worklet';
  const values = openCv.matToBuffer(mask, 'uint8').buffer;
  return grid.sampleIndices.filter((index) => values[index] !== 0);
}
