import type { OpenCv } from '@/lib/services/openCv';
import type { Quadrilateral } from '@/shared/types/geometry';

import { getQuantile } from '../geometry/statistics';
import type { MatImage } from '../types';

/** The number of rows, and of columns, along which edges are measured. */
const SCAN_LINE_COUNT = 8;
/** An edge's contrast is measured up to this many pixels from its steepest step. */
const EDGE_RADIUS = 6;
/** Smaller steps and contrasts can be noise. */
const MIN_STEP = 5;
const MIN_CONTRAST = 30;
const MIN_EDGE_COUNT = 6;
/** Only the sharpest edges count: soft paint has wide edges, but the paper's own edge does not. */
const SHARPEST_EDGE_FRACTION = 0.15;
/** In pixels. A focused edge is 1 to 2 pixels wide. */
const MAX_SHARP_EDGE_WIDTH = 2.6;

interface PixelRange {
  start: number;
  end: number;
  /** The number of bytes from one pixel of the range to the next. */
  stride: number;
}

/** Returns the pixels on one axis that the normalized `coordinates` and their edges span. */
function getPixelRange(coordinates: number[], length: number, stride: number): PixelRange {
  'worklet';
  return {
    start: Math.max(Math.round(Math.min(...coordinates) * length) - 2 * EDGE_RADIUS, 0),
    end: Math.min(Math.round(Math.max(...coordinates) * length) + 2 * EDGE_RADIUS, length),
    stride,
  };
}

function isSteepestStep(steps: number[], index: number): boolean {
  'worklet';
  for (let offset = 1; offset <= EDGE_RADIUS; offset++) {
    if (steps[index - offset] >= steps[index] || steps[index + offset] > steps[index]) return false;
  }
  return true;
}

/** An edge's width is its contrast divided by its steepest step, so a faint edge can be sharp. */
function measureEdgeWidths(values: number[]): number[] {
  'worklet';
  const steps = values.slice(1).map((value, index) => Math.abs(value - values[index]));
  const widths: number[] = [];
  for (let index = EDGE_RADIUS; index < steps.length - EDGE_RADIUS; index++) {
    const step = steps[index];
    if (step < MIN_STEP || !isSteepestStep(steps, index)) continue;

    const nearValues = values.slice(index - EDGE_RADIUS, index + EDGE_RADIUS + 2);
    const contrast = Math.max(...nearValues) - Math.min(...nearValues);
    if (contrast >= MIN_CONTRAST) widths.push(contrast / step);
  }
  return widths;
}

/** Returns the width of the sharpest edges in the direction of `along`, or 0 for too few edges. */
function measureBlurWidth(bgrPixels: Uint8Array, along: PixelRange, across: PixelRange): number {
  'worklet';
  const lineSpacing = (across.end - across.start) / (SCAN_LINE_COUNT + 1);
  const widths: number[] = [];
  for (let lineNumber = 1; lineNumber <= SCAN_LINE_COUNT; lineNumber++) {
    const lineOffset = Math.floor(across.start + lineNumber * lineSpacing) * across.stride;
    const greenValues: number[] = [];
    for (let position = along.start; position < along.end; position++) {
      greenValues.push(bgrPixels[lineOffset + position * along.stride + 1]);
    }
    widths.push(...measureEdgeWidths(greenValues));
  }
  return widths.length < MIN_EDGE_COUNT ? 0 : getQuantile(widths, SHARPEST_EDGE_FRACTION);
}

/**
 * Returns whether the paper inside the normalized `corners` is out of focus or smeared by motion.
 * Rows and columns are measured separately, because motion blurs only one direction.
 */
export function isPaperBlurred(openCv: OpenCv, image: MatImage, corners: Quadrilateral): boolean {
  'worklet';
  const { buffer } = openCv.matToBuffer(image.mat, 'uint8');
  const xCoordinates = corners.map(({ x }) => x);
  const yCoordinates = corners.map(({ y }) => y);
  const columns = getPixelRange(xCoordinates, image.width, 3);
  const rows = getPixelRange(yCoordinates, image.height, 3 * image.width);
  return (
    measureBlurWidth(buffer, columns, rows) > MAX_SHARP_EDGE_WIDTH ||
    measureBlurWidth(buffer, rows, columns) > MAX_SHARP_EDGE_WIDTH
  );
}
