import type { Point } from '@/shared/types/geometry';

import { fitLine, getMaxOffset, getPosition, getCosine, type Line } from '../geometry/line';
import { getDotProduct } from '../imaging/color';
import type { EdgeSegment } from './findSegments';
import { MAX_COLLINEAR_OFFSET, MAX_COLLINEAR_SINE } from './lineSupport';

const SEGMENTS_PER_LINE = 5;
/** The additional offset allowed per group length of extrapolation. */
const EXTRAPOLATION_TOLERANCE = 1.5;

interface SegmentGroup {
  firstSegment: EdgeSegment;
  points: Point[];
  line: Line;
  length: number;
  rank: number;
}

function isNearLine({ firstSegment, line, length }: SegmentGroup, segment: EdgeSegment): boolean {
  'worklet';
  const excessOffset = getMaxOffset(line, segment) - MAX_COLLINEAR_OFFSET;
  if (excessOffset <= 0) return true;
  // The direction of a short group is imprecise. A distant segment with the same polarity, such as
  // the other end of an occluded side, is therefore allowed a larger offset.
  const extrapolation = Math.abs(getPosition(line, segment)) / length;
  if (excessOffset > EXTRAPOLATION_TOLERANCE * extrapolation) return false;
  const similarity =
    getDotProduct(firstSegment.polarity, segment.polarity) * getCosine(firstSegment, segment);
  return similarity > 0;
}

function findCollinearGroup(groups: SegmentGroup[], segment: EdgeSegment): SegmentGroup | null {
  'worklet';
  const { dx, dy } = segment;
  for (let index = 0; index < groups.length; index++) {
    const group = groups[index];
    // `getSine`, inlined because it runs for every pair of a group and a segment.
    const sine = group.line.dx * dy - group.line.dy * dx;
    if (sine <= MAX_COLLINEAR_SINE && sine >= -MAX_COLLINEAR_SINE && isNearLine(group, segment))
      return group;
  }
  return null;
}

/** Merges collinear `segments` and returns the `lineCount` lines with the most evidence. */
export function groupIntoLines(segments: EdgeSegment[], lineCount: number): Line[] {
  'worklet';
  const rankedSegments = segments
    .map((segment) => ({ segment, rank: segment.length * segment.weight }))
    .sort((first, second) => second.rank - first.rank)
    .slice(0, lineCount * SEGMENTS_PER_LINE);

  const groups: SegmentGroup[] = [];
  for (const { segment, rank } of rankedSegments) {
    const { points, length } = segment;
    const match = findCollinearGroup(groups, segment);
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
