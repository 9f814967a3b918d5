import type { Quadrilateral, Size } from '@/shared/types/geometry';

import { getPoint, getPosition, getSine, intersectLines } from '../geometry/line';
import { getArea, isValidCrop } from '../geometry/quadrilateral';
import { getSupport, type SupportedLine } from './lineSupport';

/** Adjacent sides meet at 45° to 135°. */
const MIN_CORNER_SINE = 0.7;
/** Opposite sides converge by at most 37°. */
const MAX_OPPOSITE_SINE = 0.6;
/** The distance that a corner can lie outside the image, as a fraction of the image's size. */
const MAX_CORNER_OVERFLOW = 0.15;
const MIN_SIDE_LENGTH = 45;
const MIN_SIDE_SUPPORT = 0.15;
/** Lower than the minimum for a sheet, so that a small sheet outranks a larger false outline. */
const MIN_CANDIDATE_AREA_RATIO = 0.15;

/** The part of `line` between two positions. */
export interface Side {
  line: SupportedLine;
  start: number;
  end: number;
  support: number;
}

/** Clockwise. The side at each index starts at the corner with that index. */
export interface Candidate {
  corners: Quadrilateral;
  sides: Side[];
}

/** Returns the position on `line` of its corner with `other`, or null if they cannot form one. */
function findCornerPosition(line: SupportedLine, other: SupportedLine, size: Size): number | null {
  'worklet';
  if (Math.abs(getSine(line, other)) < MIN_CORNER_SINE) return null;
  const point = intersectLines(line, other);
  const overflow =
    Math.max(Math.abs(point.x / size.width - 0.5), Math.abs(point.y / size.height - 0.5)) - 0.5;
  return overflow > MAX_CORNER_OVERFLOW ? null : getPosition(line, point);
}

function canBeOpposite(line: SupportedLine, other: SupportedLine): boolean {
  'worklet';
  return Math.abs(getSine(line, other)) <= MAX_OPPOSITE_SINE;
}

function getCorners(sides: Side[]): Quadrilateral {
  'worklet';
  return sides.map(({ line, start }) => getPoint(line, start, 0)) as Quadrilateral;
}

function createCandidate(sides: Side[]): Candidate {
  'worklet';
  const corners = getCorners(sides);
  if (getArea(corners) > 0) return { corners, sides };
  const reversedSides = sides
    .map(({ line, start, end, support }) => ({ line, start: end, end: start, support }))
    .reverse();
  return { corners: getCorners(reversedSides), sides: reversedSides };
}

/** Returns every large convex quadrilateral that has part of an edge on each of four `lines`. */
export function findCandidates(lines: SupportedLine[], size: Size): Candidate[] {
  'worklet';
  const cornerPositions = lines.map((line) =>
    lines.map((other) => findCornerPosition(line, other, size)),
  );

  function getSide(previous: number, current: number, next: number): Side | null {
    const start = cornerPositions[current][previous];
    const end = cornerPositions[current][next];
    if (start === null || end === null || Math.abs(end - start) < MIN_SIDE_LENGTH) return null;
    const support = getSupport(lines[current], start, end);
    return support < MIN_SIDE_SUPPORT ? null : { line: lines[current], start, end, support };
  }

  // Each cycle of line indexes is visited once: `first` is its lowest and `second` < `fourth`.
  const candidates: Candidate[] = [];
  for (let first = 0; first < lines.length; first++) {
    for (let second = first + 1; second < lines.length; second++) {
      if (cornerPositions[first][second] === null) continue;
      for (let fourth = second + 1; fourth < lines.length; fourth++) {
        const firstSide = getSide(fourth, first, second);
        if (!firstSide || !canBeOpposite(lines[second], lines[fourth])) continue;
        for (let third = first + 1; third < lines.length; third++) {
          const thirdSide = getSide(second, third, fourth);
          if (!thirdSide || !canBeOpposite(lines[first], lines[third])) continue;
          const secondSide = getSide(first, second, third);
          const fourthSide = secondSide && getSide(third, fourth, first);
          if (fourthSide)
            candidates.push(createCandidate([firstSide, secondSide, thirdSide, fourthSide]));
        }
      }
    }
  }
  const minArea = MIN_CANDIDATE_AREA_RATIO * size.width * size.height;
  return candidates.filter(({ corners }) => getArea(corners) >= minArea && isValidCrop(corners));
}
