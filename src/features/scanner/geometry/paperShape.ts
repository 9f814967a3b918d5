import type { Quadrilateral, Size } from '@/shared/types/geometry';

import { getTriangleArea } from './quadrilateral';

// Focal lengths are in image diagonals. A phone's main camera (28 mm equivalent) has 0.65.
const TYPICAL_FOCAL_LENGTH = 0.65;
const MIN_FOCAL_LENGTH = 0.5;
const MAX_FOCAL_LENGTH = 1.8;
const EXPECTED_FOCAL_LENGTH_WEIGHT = 0.002;
/** The diagonal of a 35 mm film frame, in millimeters. */
const FILM_DIAGONAL = 43.27;

/** A side of the paper in camera space. `z` is in focal lengths. */
interface SideVector {
  x: number;
  y: number;
  z: number;
}

/** Returns the top and left sides of the parallelogram whose projection is `corners`. */
function unprojectSides(corners: Quadrilateral, imageSize: Size): SideVector[] {
  'worklet';
  const diagonal = Math.hypot(imageSize.width, imageSize.height);
  const [topLeft, topRight, bottomRight, bottomLeft] = corners.map(({ x, y }) => ({
    x: (x - imageSize.width / 2) / diagonal,
    y: (y - imageSize.height / 2) / diagonal,
  }));
  // The depth of each corner is proportional to the area of the triangle of the other three.
  const topLeftDepth = getTriangleArea(topRight, bottomRight, bottomLeft);
  return [
    { corner: topRight, depth: getTriangleArea(topLeft, bottomRight, bottomLeft) / topLeftDepth },
    { corner: bottomLeft, depth: getTriangleArea(topLeft, topRight, bottomRight) / topLeftDepth },
  ].map(({ corner, depth }) => ({
    x: corner.x * depth - topLeft.x,
    y: corner.y * depth - topLeft.y,
    z: depth - 1,
  }));
}

/**
 * Solves for the focal length that makes `top` and `left` perpendicular. The equation is singular
 * when either is parallel to the sensor, so it is regularized toward `expectedLength`.
 */
function solveFocalLength([top, left]: SideVector[], expectedLength: number): number {
  'worklet';
  const scale = Math.hypot(top.x, top.y) * Math.hypot(left.x, left.y);
  const planarProduct = (top.x * left.x + top.y * left.y) / scale;
  const depthProduct = (top.z * left.z) / scale;
  const squaredLength =
    (EXPECTED_FOCAL_LENGTH_WEIGHT * expectedLength ** 2 - planarProduct * depthProduct) /
    (EXPECTED_FOCAL_LENGTH_WEIGHT + depthProduct ** 2);
  const minLength = Math.min(MIN_FOCAL_LENGTH, expectedLength);
  const maxLength = Math.max(MAX_FOCAL_LENGTH, expectedLength);
  return Math.min(Math.sqrt(Math.max(squaredLength, minLength ** 2)), maxLength);
}

/**
 * Returns the physical aspect ratio of the area inside `corners`, which are in pixels.
 * `exifFocalLength` is a 35 mm equivalent. It is only an expectation, because cropping a photo
 * changes its focal length and not its metadata.
 */
export function estimateAspectRatio(
  corners: Quadrilateral,
  imageSize: Size,
  exifFocalLength: number | null,
): number {
  'worklet';
  const sides = unprojectSides(corners, imageSize);
  const expectedLength = exifFocalLength ? exifFocalLength / FILM_DIAGONAL : TYPICAL_FOCAL_LENGTH;
  // A corner that the photo's border forms is not a right angle on the paper.
  const isCutOff = corners.some(
    ({ x, y }) => Math.abs(Math.min(x, y, imageSize.width - x, imageSize.height - y)) < 0.5,
  );
  const focalLength = isCutOff ? expectedLength : solveFocalLength(sides, expectedLength);
  const [width, height] = sides.map(({ x, y, z }) => Math.hypot(x, y, z * focalLength));
  return width / height;
}
