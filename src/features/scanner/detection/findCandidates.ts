import type { Quadrilateral, Size } from '@/shared/types/geometry';

import { getPoint, getPosition, getSine, intersectLines } from '../geometry/line';
import { getSupport, type SupportedLine } from './lineSupport';

/** Adjacent sides meet at 45° to 135°. */
const MIN_CORNER_SINE = 0.7;
/** Opposite sides converge by at most 37°. */
const MAX_OPPOSITE_SINE = 0.6;
/** The distance that a corner can lie outside the image, as a fraction of the image's size. */
const MAX_CORNER_OVERFLOW = 0.15;
const MIN_SIDE_LENGTH = 45;
const MIN_SIDE_SUPPORT = 0.15;
const MIN_MEAN_SUPPORT = 1 / 3;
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
  /** The mean support of the sides, from 0 to 1. */
  support: number;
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

function reverseSide({ line, start, end, support }: Side): Side {
  'worklet';
  return { line, start: end, end: start, support };
}

/** Returns the area of the triangle on two consecutive sides, positive for a clockwise turn. */
function getCornerArea(side: Side, next: Side): number {
  'worklet';
  return ((side.end - side.start) * (next.end - next.start) * getSine(side.line, next.line)) / 2;
}

/** Returns null unless `sides` have enough support and enclose a convex region of `minArea`. */
function createCandidate(sides: Side[], minArea: number): Candidate | null {
  'worklet';
  const support = (sides[0].support + sides[1].support + sides[2].support + sides[3].support) / 4;
  if (support < MIN_MEAN_SUPPORT) return null;
  const area = getCornerArea(sides[0], sides[1]) + getCornerArea(sides[2], sides[3]);
  if (Math.abs(area) < minArea) return null;
  const isConvex = sides.every(
    (side, index) => getCornerArea(side, sides[(index + 1) % 4]) * area > 0,
  );
  if (!isConvex) return null;

  const clockwiseSides = area > 0 ? sides : sides.map(reverseSide).reverse();
  const corners = clockwiseSides.map(({ line, start }) => getPoint(line, start, 0));
  return { corners: corners as Quadrilateral, sides: clockwiseSides, support };
}

/** Returns null if a corner is missing, or if the side is too short or has too little edge. */
function createSide(line: SupportedLine, start: number | null, end: number | null): Side | null {
  'worklet';
  if (start === null || end === null || Math.abs(end - start) < MIN_SIDE_LENGTH) return null;
  const support = getSupport(line, start, end);
  return support < MIN_SIDE_SUPPORT ? null : { line, start, end, support };
}

/**
 * Returns the four sides of each quadrilateral in which the lines at the indexes `second` and
 * `fourth` are opposite. `cornerPositions[a][b]` is the position on line a of its corner with b.
 */
function connectOppositeLines(
  lines: SupportedLine[],
  cornerPositions: (number | null)[][],
  second: number,
  fourth: number,
): Side[][] {
  'worklet';
  const secondPositions = cornerPositions[second];
  const fourthPositions = cornerPositions[fourth];
  const connectors: { index: number; side: Side }[] = [];
  for (let index = 0; index < lines.length; index++) {
    if (secondPositions[index] === null || fourthPositions[index] === null) continue;
    const positions = cornerPositions[index];
    const side = createSide(lines[index], positions[fourth], positions[second]);
    if (side) connectors.push({ index, side });
  }

  const quadrilaterals: Side[][] = [];
  for (const [offset, { index: first, side: firstSide }] of connectors.entries()) {
    // Requiring `first` to be the lowest of the four indexes finds each quadrilateral once.
    if (first > second) break;
    for (const { index: third, side: thirdSide } of connectors.slice(offset + 1)) {
      const secondSide = createSide(lines[second], secondPositions[first], secondPositions[third]);
      if (!secondSide) continue;
      const fourthSide = createSide(lines[fourth], fourthPositions[third], fourthPositions[first]);
      if (!fourthSide || !canBeOpposite(lines[first], lines[third])) continue;
      quadrilaterals.push([firstSide, secondSide, reverseSide(thirdSide), fourthSide]);
    }
  }
  return quadrilaterals;
}

/** Returns every large convex quadrilateral that has part of an edge on each of four `lines`. */
export function findCandidates(lines: SupportedLine[], size: Size): Candidate[] {
  'worklet';
  const cornerPositions = lines.map((line) =>
    lines.map((other) => findCornerPosition(line, other, size)),
  );
  const quadrilaterals: Side[][] = [];
  for (let second = 1; second < lines.length; second++) {
    for (let fourth = second + 1; fourth < lines.length; fourth++) {
      if (!canBeOpposite(lines[second], lines[fourth])) continue;
      quadrilaterals.push(...connectOppositeLines(lines, cornerPositions, second, fourth));
    }
  }
  const minArea = MIN_CANDIDATE_AREA_RATIO * size.width * size.height;
  return quadrilaterals.flatMap((sides) => createCandidate(sides, minArea) ?? []);
}
