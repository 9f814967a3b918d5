import type { Point } from '@/shared/types/geometry';

/** An infinite line through `x`, `y` with the unit direction `dx`, `dy`. */
export interface Line extends Point {
  dx: number;
  dy: number;
}

/** The part of a line that is centered on `x`, `y`. */
export interface Segment extends Line {
  length: number;
}

export function getDistance(start: Point, end: Point): number {
  'worklet';
  return Math.hypot(end.x - start.x, end.y - start.y);
}

export function createSegment(start: Point, end: Point): Segment {
  'worklet';
  const length = getDistance(start, end);
  return {
    x: (start.x + end.x) / 2,
    y: (start.y + end.y) / 2,
    dx: (end.x - start.x) / length,
    dy: (end.y - start.y) / length,
    length,
  };
}

/** Returns the total least squares line through `points`. */
export function fitLine(points: Point[]): Line {
  'worklet';
  let sumX = 0;
  let sumY = 0;
  let sumXY = 0;
  let sumSquareDifference = 0;
  for (let index = 0; index < points.length; index++) {
    const point = points[index];
    sumX += point.x;
    sumY += point.y;
    sumXY += point.x * point.y;
    sumSquareDifference += point.x * point.x - point.y * point.y;
  }
  const x = sumX / points.length;
  const y = sumY / points.length;
  const angle = Math.atan2(2 * (sumXY - x * sumY), sumSquareDifference - x * sumX + y * sumY) / 2;
  return { x, y, dx: Math.cos(angle), dy: Math.sin(angle) };
}

/** Returns the signed distance along `line` from its origin to the projection of `point`. */
export function getPosition(line: Line, point: Point): number {
  'worklet';
  return (point.x - line.x) * line.dx + (point.y - line.y) * line.dy;
}

/** Returns the distance from `line` to `point`, positive to the right of its direction. */
export function getOffset(line: Line, point: Point): number {
  'worklet';
  return (point.y - line.y) * line.dx - (point.x - line.x) * line.dy;
}

/** The inverse of `getPosition` and `getOffset`. */
export function getPoint(line: Line, position: number, offset: number): Point {
  'worklet';
  return {
    x: line.x + position * line.dx - offset * line.dy,
    y: line.y + position * line.dy + offset * line.dx,
  };
}

/** Divides `segment` into `partCount` consecutive parts of equal length. */
export function splitSegment(segment: Segment, partCount: number): Segment[] {
  'worklet';
  const length = segment.length / partCount;
  return Array.from({ length: partCount }, (_, index) => {
    const { x, y } = getPoint(segment, (index + 0.5) * length - segment.length / 2, 0);
    return { x, y, dx: segment.dx, dy: segment.dy, length };
  });
}

/** Returns the sine of the clockwise angle from `first` to `second`. */
export function getSine(first: Line, second: Line): number {
  'worklet';
  return first.dx * second.dy - first.dy * second.dx;
}

export function getCosine(first: Line, second: Line): number {
  'worklet';
  return first.dx * second.dx + first.dy * second.dy;
}

/** Returns the distance from `line` to the farther end of `segment`. */
export function getMaxOffset(line: Line, segment: Segment): number {
  'worklet';
  return (
    Math.abs(getOffset(line, segment)) + (Math.abs(getSine(line, segment)) * segment.length) / 2
  );
}

export function intersectLines(first: Line, second: Line): Point {
  'worklet';
  return getPoint(first, getOffset(second, first) / getSine(first, second), 0);
}
