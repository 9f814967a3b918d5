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
const MIN_SIDE_SUPPORT = 0.2;
// The mean support of the visible sides.
const MIN_CLOSED_SUPPORT = 0.4;
const MIN_OPEN_SUPPORT = 0.7;
/** Lower than the minimum for a crop, so that small paper outranks a larger false outline. */
const MIN_CANDIDATE_AREA_RATIO = 0.15;

/** The part of `line` between two positions. */
export interface Side {
  line: SupportedLine;
  start: number;
  end: number;
  /** From 0 to 1. A side on the border of the image counts as 1. */
  support: number;
}

/** Clockwise. The side at each index starts at the corner with that index. */
export interface Candidate {
  corners: Quadrilateral;
  sides: Side[];
  /** The number of sides on the border of the image. An outline with none is closed. */
  borderCount: number;
  /** The mean support of the other sides, from 0 to 1. */
  support: number;
  /** The area as a fraction of the image's area. */
  areaRatio: number;
}

interface LineNode {
  line: SupportedLine;
  index: number;
  /** The result of `findCornerPosition` for the line at each index. */
  cornerPositions: (number | null)[];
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

/** Returns null unless `sides` have enough support and enclose a large convex region. */
function createCandidate(sides: Side[], imageArea: number): Candidate | null {
  'worklet';
  let borderCount = 0;
  let supportSum = 0;
  for (let index = 0; index < 4; index++) {
    if (sides[index].line.isBorder) borderCount++;
    else supportSum += sides[index].support;
  }
  const support = supportSum / (4 - borderCount);
  const minSupport = borderCount === 0 ? MIN_CLOSED_SUPPORT : MIN_OPEN_SUPPORT;
  if (borderCount === 4 || support < minSupport) return null;
  const area = getCornerArea(sides[0], sides[1]) + getCornerArea(sides[2], sides[3]);
  const areaRatio = Math.abs(area) / imageArea;
  if (areaRatio < MIN_CANDIDATE_AREA_RATIO) return null;
  const isConvex = sides.every(
    (side, index) => getCornerArea(side, sides[(index + 1) % 4]) * area > 0,
  );
  if (!isConvex) return null;

  const clockwiseSides = area > 0 ? sides : sides.map(reverseSide).reverse();
  const corners = clockwiseSides.map(({ line, start }) => getPoint(line, start, 0));
  return {
    corners: corners as Quadrilateral,
    sides: clockwiseSides,
    borderCount,
    support,
    areaRatio,
  };
}

/** Returns null without both corners, or below `MIN_SIDE_LENGTH` or `MIN_SIDE_SUPPORT`. */
function createSide(
  { line, cornerPositions }: LineNode,
  previousIndex: number,
  nextIndex: number,
): Side | null {
  'worklet';
  const start = cornerPositions[previousIndex];
  const end = cornerPositions[nextIndex];
  if (start === null || end === null || Math.abs(end - start) < MIN_SIDE_LENGTH) return null;
  const support = line.isBorder ? 1 : getSupport(line, start, end);
  return support < MIN_SIDE_SUPPORT ? null : { line, start, end, support };
}

/** Returns the four sides of each quadrilateral in which `left` and `right` are opposite. */
function connectOppositeLines(nodes: LineNode[], left: LineNode, right: LineNode): Side[][] {
  'worklet';
  const connectors: { index: number; side: Side }[] = [];
  for (let index = 0; index < nodes.length; index++) {
    if (left.cornerPositions[index] === null || right.cornerPositions[index] === null) continue;
    const side = createSide(nodes[index], left.index, right.index);
    if (side) connectors.push({ index, side });
  }

  const quadrilaterals: Side[][] = [];
  for (const [connectorIndex, top] of connectors.entries()) {
    // Requiring `top` to have the lowest of the four indexes finds each quadrilateral once.
    if (top.index > right.index) break;
    for (const bottom of connectors.slice(connectorIndex + 1)) {
      const rightSide = createSide(right, top.index, bottom.index);
      if (!rightSide) continue;
      const leftSide = createSide(left, bottom.index, top.index);
      if (!leftSide || !canBeOpposite(top.side.line, bottom.side.line)) continue;
      quadrilaterals.push([top.side, rightSide, reverseSide(bottom.side), leftSide]);
    }
  }
  return quadrilaterals;
}

/** Returns every large convex quadrilateral that has part of an edge on each of four `lines`. */
export function findCandidates(lines: SupportedLine[], size: Size): Candidate[] {
  'worklet';
  const nodes = lines.map((line, index) => ({
    line,
    index,
    cornerPositions: lines.map((other) => findCornerPosition(line, other, size)),
  }));
  const quadrilaterals = nodes.flatMap((right) =>
    nodes
      .slice(right.index + 1)
      .filter((left) => canBeOpposite(left.line, right.line))
      .flatMap((left) => connectOppositeLines(nodes, left, right)),
  );
  return quadrilaterals.flatMap((sides) => createCandidate(sides, size.width * size.height) ?? []);
}
