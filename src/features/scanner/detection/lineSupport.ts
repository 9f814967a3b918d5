import { getMaxOffset, getPosition, getSine, type Line } from '../geometry/line';
import type { EdgeSegment } from './findSegments';

// A segment lies on a line if its direction and both of its ends are within these tolerances.
export const MAX_COLLINEAR_SINE = 0.22;
export const MAX_COLLINEAR_OFFSET = 2;
const BIN_LENGTH = 2;

/** A line with the weights of the edge segments that lie on it. */
export interface SupportedLine extends Line {
  /** Whether the line is a border of the image, which stands in for a side that is out of view. */
  isBorder: boolean;
  /** The position of the first entry of `cumulativeWeights`, in bins. */
  firstBin: number;
  /** For each bin from `firstBin`, the sum of the weights in all earlier bins. */
  cumulativeWeights: number[];
}

/** The bins of a line that an edge segment covers. `endBin` is exclusive. */
interface EdgeInterval {
  startBin: number;
  endBin: number;
  weight: number;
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
    if (offset > MAX_COLLINEAR_OFFSET || offset < -MAX_COLLINEAR_OFFSET) continue;
    if (Math.abs(getSine(line, segment)) > MAX_COLLINEAR_SINE) continue;
    if (getMaxOffset(line, segment) > MAX_COLLINEAR_OFFSET) continue;

    const center = getPosition(line, segment);
    const radius = (segment.length + BIN_LENGTH) / 2;
    intervals.push({
      startBin: getBin(center - radius),
      endBin: getBin(center + radius),
      weight: segment.weight,
    });
  }
  return intervals;
}

/** Collects the `segments` on `line`, so that `getSupport` takes constant time. */
export function attachSupport(line: Line, segments: EdgeSegment[]): SupportedLine {
  'worklet';
  const intervals = projectSegments(line, segments);
  const firstBin = Math.min(0, ...intervals.map(({ startBin }) => startBin));
  const binCount = Math.max(0, ...intervals.map(({ endBin }) => endBin)) - firstBin;

  const weights = new Array<number>(binCount).fill(0);
  for (const { startBin, endBin, weight } of intervals) {
    for (let index = startBin - firstBin; index < endBin - firstBin; index++) {
      if (weight > weights[index]) weights[index] = weight;
    }
  }
  const cumulativeWeights = [0];
  for (let index = 0; index < binCount; index++) {
    cumulativeWeights.push(cumulativeWeights[index] + weights[index]);
  }
  const { x, y, dx, dy } = line;
  return { x, y, dx, dy, isBorder: false, firstBin, cumulativeWeights };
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
