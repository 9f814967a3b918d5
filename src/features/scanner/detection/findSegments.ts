import type { MatBuffer } from '@/lib/services/openCv';
import type { Point } from '@/shared/types/geometry';

import { fitLine, getDistance, type Segment } from '../geometry/line';
import { addScaledColor, type Color, getColorDistance, sampleColor } from '../imaging/color';
import { MIN_POINT_COUNT } from './traceEdges';

/** Within this distance of an edge, blur mixes the colors of its two sides. */
export const EDGE_RADIUS = 2.5;
const MAX_DEVIATION = 1.2;
const SAMPLE_COUNT = 4;
const FULL_WEIGHT_CONTRAST = 9;
const FULL_WEIGHT_LENGTH = 14;

export interface EdgeSegment extends Segment {
  points: Point[];
  /** The strength of the evidence for a boundary between two surfaces, from 0 to 1. */
  weight: number;
  /** The direction of the color change from left to right. Its norm is 1 at full contrast. */
  polarity: Color;
}

/** Returns the index of the point farthest from the chord of `points`, or null if they are straight. */
function findSplitIndex(points: Point[]): number | null {
  'worklet';
  const { x, y } = points[0];
  const chordX = points[points.length - 1].x - x;
  const chordY = points[points.length - 1].y - y;
  let maxSquaredProduct = MAX_DEVIATION * MAX_DEVIATION * (chordX * chordX + chordY * chordY);
  let splitIndex: number | null = null;
  for (let index = 1; index < points.length - 1; index++) {
    const point = points[index];
    const crossProduct = (point.y - y) * chordX - (point.x - x) * chordY;
    if (crossProduct * crossProduct > maxSquaredProduct) {
      maxSquaredProduct = crossProduct * crossProduct;
      splitIndex = index;
    }
  }
  return splitIndex;
}

function measureSegment(points: Point[], surfaces: MatBuffer): EdgeSegment {
  'worklet';
  const { x, y, dx, dy } = fitLine(points);
  const length = getDistance(points[0], points[points.length - 1]);
  const segment = { x, y, dx, dy, length };
  const leftColor = sampleColor(surfaces, segment, -EDGE_RADIUS, SAMPLE_COUNT);
  const rightColor = sampleColor(surfaces, segment, EDGE_RADIUS, SAMPLE_COUNT);
  const contrast = getColorDistance(leftColor, rightColor);
  const colorChange = addScaledColor(rightColor, leftColor, -1);
  const polarity = addScaledColor(
    [0, 0, 0],
    colorChange,
    1 / Math.max(contrast, FULL_WEIGHT_CONTRAST),
  );
  const contrastWeight = Math.min(contrast / FULL_WEIGHT_CONTRAST, 1);
  const weight = contrastWeight * Math.min(length / FULL_WEIGHT_LENGTH, 1);
  return { x, y, dx, dy, length, points, weight, polarity };
}

/** Returns the straight parts of the edge `chains`, with their contrast in `surfaces`. */
export function findSegments(chains: Point[][], surfaces: MatBuffer): EdgeSegment[] {
  'worklet';
  const segments: EdgeSegment[] = [];
  const pendingParts = [...chains];
  for (let points = pendingParts.pop(); points; points = pendingParts.pop()) {
    if (points.length < MIN_POINT_COUNT) continue;
    const splitIndex = findSplitIndex(points);
    if (splitIndex === null) {
      segments.push(measureSegment(points, surfaces));
    } else {
      pendingParts.push(points.slice(0, splitIndex + 1), points.slice(splitIndex));
    }
  }
  return segments;
}
