import { getCosine, getMaxOffset, getPosition, getSine, type Line } from '../geometry/line';
import { addScaledColor, type Color } from '../imaging/color';
import type { EdgeSegment } from './findSegments';

const MAX_SINE = 0.25;
const MAX_OFFSET = 2;
const BIN_LENGTH = 2;
/** The bins extend beyond the working image's diagonal on both sides of a line's origin. */
const BIN_COUNT = 360;

/** A line with the edge segments that lie on it. */
export interface SupportedLine extends Line {
  segments: EdgeSegment[];
  /** For each bin along the line, the sum of the segment weights in all earlier bins. */
  cumulativeWeights: Float32Array;
}

function getBinIndex(position: number): number {
  'worklet';
  return Math.min(Math.max(Math.round(position / BIN_LENGTH) + BIN_COUNT / 2, 0), BIN_COUNT);
}

/** Collects the segments on `line`, so that `getSupport` takes constant time. */
export function attachSupport(line: Line, allSegments: EdgeSegment[]): SupportedLine {
  'worklet';
  const segments = allSegments.filter(
    (segment) =>
      Math.abs(getSine(line, segment)) <= MAX_SINE && getMaxOffset(line, segment) <= MAX_OFFSET,
  );
  const weights = new Float32Array(BIN_COUNT);
  for (const segment of segments) {
    const center = getPosition(line, segment);
    const radius = (segment.length + BIN_LENGTH) / 2;
    const endIndex = getBinIndex(center + radius);
    for (let index = getBinIndex(center - radius); index < endIndex; index++) {
      weights[index] = Math.max(weights[index], segment.weight);
    }
  }
  const cumulativeWeights = new Float32Array(BIN_COUNT + 1);
  for (let index = 0; index < BIN_COUNT; index++) {
    cumulativeWeights[index + 1] = cumulativeWeights[index] + weights[index];
  }
  return { x: line.x, y: line.y, dx: line.dx, dy: line.dy, segments, cumulativeWeights };
}

/** Returns the weighted fraction of `line` between two positions that has an edge, from 0 to 1. */
export function getSupport(line: SupportedLine, start: number, end: number): number {
  'worklet';
  const weight =
    line.cumulativeWeights[getBinIndex(end)] - line.cumulativeWeights[getBinIndex(start)];
  return (weight * BIN_LENGTH) / (end - start);
}

/** Returns the mean direction of the color change from left to right, going from `start` to `end`. */
export function getPolarity(line: SupportedLine, start: number, end: number): Color {
  'worklet';
  let polaritySum: Color = [0, 0, 0];
  let weightSum = Number.EPSILON;
  for (const segment of line.segments) {
    const center = getPosition(line, segment);
    const overlap =
      Math.min(center + segment.length / 2, Math.max(start, end)) -
      Math.max(center - segment.length / 2, Math.min(start, end));
    if (overlap <= 0) continue;
    polaritySum = addScaledColor(
      polaritySum,
      segment.polarity,
      overlap * segment.weight * getCosine(line, segment),
    );
    weightSum += overlap * segment.weight;
  }
  return addScaledColor([0, 0, 0], polaritySum, Math.sign(end - start) / weightSum);
}
