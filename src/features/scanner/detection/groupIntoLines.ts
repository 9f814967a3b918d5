import type { Point } from '@/shared/types/geometry';

import {
  fitLine,
  getMaxOffset,
  getPosition,
  getSine,
  getCosine,
  type Line,
} from '../geometry/line';
import { getDotProduct } from '../imaging/color';
import type { EdgeSegment } from './findSegments';

const SEGMENTS_PER_LINE = 5;
/** Texture produces many segments of this length, so only the excess counts toward a rank. */
const NOISE_LENGTH = 4;
const MAX_SINE = 0.2;
const MAX_OFFSET = 2;
/** The additional offset allowed per group length of extrapolation. */
const EXTRAPOLATION_TOLERANCE = 1.5;
const MIN_POLARITY_SIMILARITY = 0.4;

interface SegmentGroup {
  firstSegment: EdgeSegment;
  points: Point[];
  line: Line;
  length: number;
  rank: number;
}

function getRank(segment: EdgeSegment): number {
  'worklet';
  return (segment.length - NOISE_LENGTH) * segment.weight;
}

function isCollinear({ firstSegment, line, length }: SegmentGroup, segment: EdgeSegment): boolean {
  'worklet';
  if (Math.abs(getSine(line, segment)) > MAX_SINE) return false;
  // The direction of a short group is imprecise. A distant segment with the same polarity, such as
  // the other end of an occluded side, is therefore allowed a larger offset.
  const similarity =
    getDotProduct(firstSegment.polarity, segment.polarity) * getCosine(firstSegment, segment);
  const extrapolation =
    similarity >= MIN_POLARITY_SIMILARITY ? Math.abs(getPosition(line, segment)) / length : 0;
  return getMaxOffset(line, segment) <= MAX_OFFSET + EXTRAPOLATION_TOLERANCE * extrapolation;
}

/** Merges collinear `segments` and returns the `lineCount` lines with the most evidence. */
export function groupIntoLines(segments: EdgeSegment[], lineCount: number): Line[] {
  'worklet';
  const rankedSegments = segments
    .map((segment) => ({ segment, rank: getRank(segment) }))
    .sort((first, second) => second.rank - first.rank)
    .slice(0, lineCount * SEGMENTS_PER_LINE);

  const groups: SegmentGroup[] = [];
  for (const { segment, rank } of rankedSegments) {
    const { points, length } = segment;
    const match = groups.find((group) => isCollinear(group, segment));
    if (match) {
      const distance = Math.abs(getPosition(match.line, segment));
      match.length = Math.max(match.length, match.length / 2 + distance);
      match.points = match.points.concat(points);
      match.line = fitLine(match.points);
      match.rank += rank;
    } else {
      groups.push({ firstSegment: segment, points, line: segment, length, rank });
    }
  }
  return groups
    .sort((first, second) => second.rank - first.rank)
    .slice(0, lineCount)
    .map((group) => group.line);
}
