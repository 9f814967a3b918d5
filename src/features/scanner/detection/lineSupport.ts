import { getCosine, getMaxOffset, getPosition, getSine, type Line } from '../geometry/line';
import { addScaledColor, type Color } from '../imaging/color';
import type { EdgeSegment } from './findSegments';

const MAX_SINE = 0.25;
const MAX_OFFSET = 2;
const BIN_LENGTH = 2;

/** An edge segment, projected onto the line that it lies on. */
interface EdgeInterval {
  start: number;
  end: number;
  weight: number;
  /** The color change from the left of the line to its right. */
  polarity: Color;
}

/** A line with the edges that lie on it. */
export interface SupportedLine extends Line {
  /** Whether the line is a border of the image, which stands in for a side that is out of view. */
  isBorder: boolean;
  intervals: EdgeInterval[];
  /** The total length that has an edge of any weight. */
  edgeLength: number;
  /** The position of the first entry of `cumulativeWeights`, in bins. */
  firstBin: number;
  /** For each bin from `firstBin`, the sum of the weights in all earlier bins. */
  cumulativeWeights: number[];
}

function getBin(position: number): number {
  'worklet';
  return Math.round(position / BIN_LENGTH);
}

function projectSegments(line: Line, segments: EdgeSegment[]): EdgeInterval[] {
  'worklet';
  const { x, y, dx, dy } = line;
  const intervals: EdgeInterval[] = [];
  for (let index = 0; index < segments.length; index++) {
    const segment = segments[index];
    // `getOffset`, inlined because it runs for every pair of a line and a segment.
    const offset = (segment.y - y) * dx - (segment.x - x) * dy;
    if (offset > MAX_OFFSET || offset < -MAX_OFFSET) continue;
    if (Math.abs(getSine(line, segment)) > MAX_SINE) continue;
    if (getMaxOffset(line, segment) > MAX_OFFSET) continue;

    const center = getPosition(line, segment);
    intervals.push({
      start: center - segment.length / 2,
      end: center + segment.length / 2,
      weight: segment.weight,
      polarity: addScaledColor([0, 0, 0], segment.polarity, getCosine(line, segment)),
    });
  }
  return intervals;
}

/** Collects the `segments` on `line`, so that `getSupport` takes constant time. */
export function attachSupport(line: Line, segments: EdgeSegment[]): SupportedLine {
  'worklet';
  const intervals = projectSegments(line, segments);
  const firstBin = getBin(Math.min(0, ...intervals.map(({ start }) => start))) - 1;
  const lastBin = getBin(Math.max(0, ...intervals.map(({ end }) => end))) + 1;

  const weights = new Array<number>(lastBin - firstBin).fill(0);
  for (const { start, end, weight } of intervals) {
    const endIndex = getBin(end + BIN_LENGTH / 2) - firstBin;
    for (let index = getBin(start - BIN_LENGTH / 2) - firstBin; index < endIndex; index++) {
      if (weight > weights[index]) weights[index] = weight;
    }
  }
  const cumulativeWeights = [0];
  let edgeLength = 0;
  for (let index = 0; index < weights.length; index++) {
    cumulativeWeights.push(cumulativeWeights[index] + weights[index]);
    if (weights[index] > 0) edgeLength += BIN_LENGTH;
  }
  const { x, y, dx, dy } = line;
  return { x, y, dx, dy, isBorder: false, intervals, edgeLength, firstBin, cumulativeWeights };
}

export function createBorderLine(border: Line): SupportedLine {
  'worklet';
  return { ...attachSupport(border, []), isBorder: true };
}

function getCumulativeWeight(line: SupportedLine, position: number): number {
  'worklet';
  const { firstBin, cumulativeWeights } = line;
  const index = getBin(position) - firstBin;
  if (index < 0) return 0;
  return cumulativeWeights[index < cumulativeWeights.length ? index : cumulativeWeights.length - 1];
}

/** Returns the weighted fraction of `line` between two positions that has an edge, from 0 to 1. */
export function getSupport(line: SupportedLine, start: number, end: number): number {
  'worklet';
  const weight = getCumulativeWeight(line, end) - getCumulativeWeight(line, start);
  return (weight * BIN_LENGTH) / (end - start);
}

/** Returns the mean direction of the color change from left to right, going from `start` to `end`. */
export function getPolarity({ intervals }: SupportedLine, start: number, end: number): Color {
  'worklet';
  const minPosition = Math.min(start, end);
  const maxPosition = Math.max(start, end);
  const polaritySum: Color = [0, 0, 0];
  let weightSum = Number.EPSILON;
  for (let index = 0; index < intervals.length; index++) {
    const interval = intervals[index];
    if (interval.end <= minPosition || interval.start >= maxPosition) continue;
    const overlap = Math.min(interval.end, maxPosition) - Math.max(interval.start, minPosition);
    const weight = overlap * interval.weight;
    polaritySum[0] += interval.polarity[0] * weight;
    polaritySum[1] += interval.polarity[1] * weight;
    polaritySum[2] += interval.polarity[2] * weight;
    weightSum += weight;
  }
  return addScaledColor([0, 0, 0], polaritySum, Math.sign(end - start) / weightSum);
}
