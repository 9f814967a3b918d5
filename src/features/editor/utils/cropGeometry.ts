import { FULL_FRAME_CORNERS, isValidCrop } from '@/features/scanner';
import type { Point, Quadrilateral, Size } from '@/shared/types/geometry';
import { fitSize } from '@/shared/utils/imageSize';

const BISECTION_STEP_COUNT = 12;

export interface Rectangle extends Point, Size {}

/**
 * Returns the normalized `corners` in the photo turned clockwise by `degrees`, a multiple of 90.
 * They are reordered to start at the top left again.
 */
export function rotateCorners(corners: Quadrilateral, degrees: number): Quadrilateral {
  if (degrees % 360 === 0) return corners;
  const [topRight, bottomRight, bottomLeft, topLeft] = corners.map(({ x, y }) => ({
    x: 1 - y,
    y: x,
  }));
  return rotateCorners([topLeft, topRight, bottomRight, bottomLeft], degrees - 90);
}

/** Returns the normalized area in which corners move: the photo, extended to contain `corners`. */
export function getCropBounds(corners: Point[]): Rectangle {
  const points = [...FULL_FRAME_CORNERS, ...corners];
  const xValues = points.map((point) => point.x);
  const yValues = points.map((point) => point.y);
  const x = Math.min(...xValues);
  const y = Math.min(...yValues);
  return { x, y, width: Math.max(...xValues) - x, height: Math.max(...yValues) - y };
}

/** Returns the photo's frame in `viewport` that centers `bounds` with at least `margin` around. */
export function getPhotoFrame(
  photoSize: Size,
  bounds: Rectangle,
  viewport: Size,
  margin: number,
): Rectangle {
  const boundsSize = fitSize(
    { width: photoSize.width * bounds.width, height: photoSize.height * bounds.height },
    { width: viewport.width - 2 * margin, height: viewport.height - 2 * margin },
  );
  const width = boundsSize.width / bounds.width;
  const height = boundsSize.height / bounds.height;
  return {
    x: (viewport.width - boundsSize.width) / 2 - bounds.x * width,
    y: (viewport.height - boundsSize.height) / 2 - bounds.y * height,
    width,
    height,
  };
}

/** Converts a normalized point to the coordinates of the view that contains `photoFrame`. */
export function toViewPoint({ x, y }: Point, photoFrame: Rectangle): Point {
  'worklet';
  return { x: photoFrame.x + x * photoFrame.width, y: photoFrame.y + y * photoFrame.height };
}

function replaceCorner(corners: Quadrilateral, cornerIndex: number, point: Point): Quadrilateral {
  'worklet';
  return corners.map((corner, index) => (index === cornerIndex ? point : corner)) as Quadrilateral;
}

/** Moves one corner toward `target`, as far as it stays in `bounds` and the crop stays convex. */
export function moveCorner(
  corners: Quadrilateral,
  cornerIndex: number,
  target: Point,
  bounds: Rectangle,
): Quadrilateral {
  'worklet';
  const clampedTarget = {
    x: Math.min(Math.max(target.x, bounds.x), bounds.x + bounds.width),
    y: Math.min(Math.max(target.y, bounds.y), bounds.y + bounds.height),
  };
  const movedCorners = replaceCorner(corners, cornerIndex, clampedTarget);
  if (isValidCrop(movedCorners)) return movedCorners;

  let validPoint = corners[cornerIndex];
  let invalidPoint = clampedTarget;
  for (let step = 0; step < BISECTION_STEP_COUNT; step++) {
    const midpoint = {
      x: (validPoint.x + invalidPoint.x) / 2,
      y: (validPoint.y + invalidPoint.y) / 2,
    };
    if (isValidCrop(replaceCorner(corners, cornerIndex, midpoint))) validPoint = midpoint;
    else invalidPoint = midpoint;
  }
  return replaceCorner(corners, cornerIndex, validPoint);
}
