import type { MatBuffer } from '@/lib/services/openCv';
import type { Point } from '@/shared/types/geometry';

import { fitLine, getDistance, type Segment } from '../geometry/line';
import { addScaledColor, type Color, getColorDistance, sampleColor } from '../imaging/color';

const MIN_POINT_COUNT = 4;
const MAX_DEVIATION = 1.2;
const MIN_LENGTH = 6;
/** The distance from a segment at which the color on each side is sampled. */
const SAMPLE_OFFSET = 2.5;
const SAMPLE_COUNT = 4;
/** A color distance that compression artifacts alone can produce. */
const NOISE_CONTRAST = 4;
const FULL_WEIGHT_CONTRAST = 15;
const FULL_WEIGHT_LENGTH = 14;
/** The weight with the same color on both sides: a stroke, or the shadow of a sheet on another. */
const MIN_CONTRAST_WEIGHT = 0.15;

export interface EdgeSegment extends Segment {
  points: Point[];
  /** The strength of the evidence for a boundary between two surfaces, from 0 to 1. */
  weight: number;
  /** The direction of the color change from left to right. Its norm approaches 1 with contrast. */
  polarity: Color;
}

/** Splits `chain` at the point farthest from its chord until every part is straight. */
function splitIntoStraightParts(chain: Point[]): Point[][] {
  'worklet';
  const straightParts: Point[][] = [];
  const pendingParts = [chain];
  for (let part = pendingParts.pop(); part; part = pendingParts.pop()) {
    if (part.length < MIN_POINT_COUNT) continue;
    const { x, y } = part[0];
    const chordX = part[part.length - 1].x - x;
    const chordY = part[part.length - 1].y - y;
    let maxCrossProduct = MAX_DEVIATION * Math.hypot(chordX, chordY);
    let splitIndex = 0;
    for (let index = 1; index < part.length - 1; index++) {
      const crossProduct = Math.abs((part[index].y - y) * chordX - (part[index].x - x) * chordY);
      if (crossProduct > maxCrossProduct) {
        maxCrossProduct = crossProduct;
        splitIndex = index;
      }
    }
    if (splitIndex === 0) straightParts.push(part);
    else pendingParts.push(part.slice(0, splitIndex + 1), part.slice(splitIndex));
  }
  return straightParts;
}

function measureSegment(points: Point[], surfaces: MatBuffer): EdgeSegment {
  'worklet';
  const { x, y, dx, dy } = fitLine(points);
  const length = getDistance(points[0], points[points.length - 1]);
  const segment = { x, y, dx, dy, length };
  const leftColor = sampleColor(surfaces, segment, -SAMPLE_OFFSET, SAMPLE_COUNT);
  const rightColor = sampleColor(surfaces, segment, SAMPLE_OFFSET, SAMPLE_COUNT);
  const contrast = getColorDistance(leftColor, rightColor);
  const colorChange = addScaledColor(rightColor, leftColor, -1);
  const polarity = addScaledColor([0, 0, 0], colorChange, 1 / (contrast + NOISE_CONTRAST));
  const contrastWeight = Math.min(MIN_CONTRAST_WEIGHT + contrast / FULL_WEIGHT_CONTRAST, 1);
  const weight = contrastWeight * Math.min(length / FULL_WEIGHT_LENGTH, 1);
  return { x, y, dx, dy, length, points, weight, polarity };
}

/** Returns the straight parts of the edge `chains`, with their contrast in `surfaces`. */
export function findSegments(chains: Point[][], surfaces: MatBuffer): EdgeSegment[] {
  'worklet';
  return chains
    .flatMap(splitIntoStraightParts)
    .filter((points) => getDistance(points[0], points[points.length - 1]) >= MIN_LENGTH)
    .map((points) => measureSegment(points, surfaces));
}
