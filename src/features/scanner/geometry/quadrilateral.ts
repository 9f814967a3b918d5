import type { Point, Quadrilateral, Size } from '@/shared/types/geometry';

import {
  createSegment,
  getDistance,
  getOffset,
  intersectLines,
  type Line,
  type Segment,
} from './line';

export const FULL_FRAME_CORNERS: Quadrilateral = [
  { x: 0, y: 0 },
  { x: 1, y: 0 },
  { x: 1, y: 1 },
  { x: 0, y: 1 },
];

/** The minimum normalized distance from a corner to the diagonal between its two neighbors. */
const MIN_CORNER_HEIGHT = 0.03;

/** The result is positive when the vertices are clockwise in image coordinates. */
export function getTriangleArea(first: Point, second: Point, third: Point): number {
  'worklet';
  return (
    ((second.x - first.x) * (third.y - first.y) - (second.y - first.y) * (third.x - first.x)) / 2
  );
}

export function getArea([topLeft, topRight, bottomRight, bottomLeft]: Quadrilateral): number {
  'worklet';
  return (
    getTriangleArea(topLeft, topRight, bottomRight) +
    getTriangleArea(topLeft, bottomRight, bottomLeft)
  );
}

/** Returns the side that starts at each corner. The inside is to the right of every side. */
export function getSides(corners: Quadrilateral): Segment[] {
  'worklet';
  return corners.map((corner, index) => createSegment(corner, corners[(index + 1) % 4]));
}

/** The inverse of `getSides`. */
export function intersectSides(sides: Line[]): Quadrilateral {
  'worklet';
  return sides.map((side, index) => intersectLines(sides[(index + 3) % 4], side)) as Quadrilateral;
}

/** Returns the smallest offset of `point` from four clockwise `sides`: negative outside them. */
export function getInset(sides: Segment[], point: Point): number {
  'worklet';
  return Math.min(
    getOffset(sides[0], point),
    getOffset(sides[1], point),
    getOffset(sides[2], point),
    getOffset(sides[3], point),
  );
}

/** Rotates the clockwise `corners` so that the first side is the one that points most rightward. */
export function orderFromTopLeft(corners: Quadrilateral): Quadrilateral {
  'worklet';
  const directions = getSides(corners).map((side) => side.dx);
  const startIndex = directions.indexOf(Math.max(...directions));
  return corners.map((_, index) => corners[(startIndex + index) % 4]) as Quadrilateral;
}

export function denormalizeCorners(corners: Quadrilateral, size: Size): Quadrilateral {
  'worklet';
  return corners.map(({ x, y }) => ({ x: x * size.width, y: y * size.height })) as Quadrilateral;
}

export function normalizeCorners(corners: Quadrilateral, size: Size): Quadrilateral {
  'worklet';
  return denormalizeCorners(corners, { width: 1 / size.width, height: 1 / size.height });
}

/** Returns the clockwise borders of an image of `size`. */
export function getBorders(size: Size): Segment[] {
  'worklet';
  return getSides(denormalizeCorners(FULL_FRAME_CORNERS, size));
}

/** Returns whether the normalized `corners` are clockwise, convex and not degenerate. */
export function isValidCrop(corners: Quadrilateral): boolean {
  'worklet';
  return corners.every((corner, index) => {
    const previous = corners[(index + 3) % 4];
    const next = corners[(index + 1) % 4];
    const height = (2 * getTriangleArea(previous, corner, next)) / getDistance(previous, next);
    return height >= MIN_CORNER_HEIGHT;
  });
}
