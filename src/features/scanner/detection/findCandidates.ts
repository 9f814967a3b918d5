import type { Quadrilateral, Size } from '@/shared/types/geometry';

import { getPosition, getSine, intersectLines, type Line } from '../geometry/line';
import { getArea, intersectSides } from '../geometry/quadrilateral';
import { clamp } from '../geometry/statistics';
import { getSupport, MAX_COLLINEAR_OFFSET, type SupportedLine } from './lineSupport';

/** Lines that meet at 45° to 135° can be adjacent sides. Any others can be opposite sides. */
const MIN_CORNER_SINE = 0.7;
/** The distance that a corner can lie outside the image, as a fraction of the image's size. */
const MAX_CORNER_OVERFLOW = 0.2;
const MIN_SIDE_LENGTH = 40;
const MIN_SIDE_SUPPORT = 0.2;
const MIN_MEAN_SUPPORT = 0.5;

/** The part of `line` that is between two corners and inside the image. */
export interface Side {
  line: SupportedLine;
  start: number;
  end: number;
  /** From 0 to 1. A side on the border of the image has 0. */
  support: number;
}

/** Clockwise. The side at each index follows the corner with that index. */
export interface Candidate {
  corners: Quadrilateral;
  sides: Side[];
  /** The number of sides on the border of the image. An outline with none is closed. */
  borderCount: number;
  /** The support of the whole outline, including its sides on the border. */
  support: number;
  /** The length of the sides as a fraction of the image's perimeter. */
  perimeterRatio: number;
  /** The approximate fraction of the image that is inside the outline. */
  areaRatio: number;
}

interface LineNode {
  line: SupportedLine;
  index: number;
  /** The result of `findSideEnds`. */
  sideEnds: (number | null)[];
}

function canBeAdjacent(line: Line, other: Line): boolean {
  'worklet';
  return Math.abs(getSine(line, other)) >= MIN_CORNER_SINE;
}

/** Returns the positions between which `line` is inside the image and distinct from its border. */
function getVisibleRange({ x, y, dx, dy }: Line, { width, height }: Size): [number, number] {
  'worklet';
  const inset = MAX_COLLINEAR_OFFSET;
  const horizontalLimits = [(inset - x) / dx, (width - inset - x) / dx];
  const verticalLimits = [(inset - y) / dy, (height - inset - y) / dy];
  return [
    Math.max(Math.min(...horizontalLimits), Math.min(...verticalLimits)),
    Math.min(Math.max(...horizontalLimits), Math.max(...verticalLimits)),
  ];
}

/**
 * For each of `lines`, returns the position at which a side on `line` meets it or leaves the image,
 * or null if the two cannot form a corner.
 */
function findSideEnds(line: SupportedLine, lines: Line[], size: Size): (number | null)[] {
  'worklet';
  const [minPosition, maxPosition] = getVisibleRange(line, size);
  return lines.map((other) => {
    if (!canBeAdjacent(line, other)) return null;
    const corner = intersectLines(line, other);
    const overflow =
      Math.max(Math.abs(corner.x / size.width - 0.5), Math.abs(corner.y / size.height - 0.5)) - 0.5;
    if (overflow > MAX_CORNER_OVERFLOW) return null;
    const position = getPosition(line, corner);
    return line.isBorder ? position : clamp(position, minPosition, maxPosition);
  });
}

function reverseSide({ line, start, end, support }: Side): Side {
  'worklet';
  return { line, start: end, end: start, support };
}

function isClockwiseTurn(side: Side, next: Side): boolean {
  'worklet';
  return (side.end - side.start) * (next.end - next.start) * getSine(side.line, next.line) > 0;
}

/** Returns null unless `sides` have `MIN_MEAN_SUPPORT` and enclose a convex region. */
function createCandidate(sides: Side[], { width, height }: Size): Candidate | null {
  'worklet';
  let borderCount = 0;
  let perimeter = 0;
  let visibleLength = 0;
  let edgeLength = 0;
  for (let index = 0; index < 4; index++) {
    const { line, start, end, support } = sides[index];
    const length = Math.abs(end - start);
    perimeter += length;
    edgeLength += support * length;
    if (line.isBorder) borderCount++;
    else visibleLength += length;
  }
  if (edgeLength <= MIN_MEAN_SUPPORT * visibleLength) return null;

  const turns = sides.map((side, index) => isClockwiseTurn(side, sides[(index + 1) % 4]));
  const [isClockwise] = turns;
  if (turns.includes(!isClockwise)) return null;

  const clockwiseSides = isClockwise ? sides : sides.map(reverseSide).reverse();
  const corners = intersectSides(clockwiseSides.map(({ line }) => line));
  const visibleCorners = corners.map(({ x, y }) => ({
    x: clamp(x / width, 0, 1),
    y: clamp(y / height, 0, 1),
  }));
  return {
    corners,
    sides: clockwiseSides,
    borderCount,
    support: edgeLength / perimeter,
    perimeterRatio: perimeter / (2 * (width + height)),
    areaRatio: getArea(visibleCorners as Quadrilateral),
  };
}

/** Returns null without both corners, or below `MIN_SIDE_LENGTH` or `MIN_SIDE_SUPPORT`. */
function createSide(
  { line, sideEnds }: LineNode,
  previousIndex: number,
  nextIndex: number,
): Side | null {
  'worklet';
  const start = sideEnds[previousIndex];
  const end = sideEnds[nextIndex];
  if (start === null || end === null || Math.abs(end - start) < MIN_SIDE_LENGTH) return null;
  const support = getSupport(line, start, end);
  return line.isBorder || support >= MIN_SIDE_SUPPORT ? { line, start, end, support } : null;
}

/** Returns the four sides of each quadrilateral in which `left` and `right` are opposite. */
function connectOppositeLines(nodes: LineNode[], left: LineNode, right: LineNode): Side[][] {
  'worklet';
  const connectors: { index: number; side: Side }[] = [];
  for (let index = 0; index < nodes.length; index++) {
    if (left.sideEnds[index] === null || right.sideEnds[index] === null) continue;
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
      if (!leftSide || canBeAdjacent(top.side.line, bottom.side.line)) continue;
      quadrilaterals.push([top.side, rightSide, reverseSide(bottom.side), leftSide]);
    }
  }
  return quadrilaterals;
}

/** Returns every convex quadrilateral that has part of an edge on each of four `lines`. */
export function findCandidates(lines: SupportedLine[], size: Size): Candidate[] {
  'worklet';
  const nodes = lines.map((line, index) => ({
    line,
    index,
    sideEnds: findSideEnds(line, lines, size),
  }));
  const quadrilaterals = nodes.flatMap((right) =>
    nodes
      .slice(right.index + 1)
      .filter((left) => !canBeAdjacent(left.line, right.line))
      .flatMap((left) => connectOppositeLines(nodes, left, right)),
  );
  return quadrilaterals.flatMap((sides) => createCandidate(sides, size) ?? []);
}
