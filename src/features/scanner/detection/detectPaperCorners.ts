import { INTER_AREA, type OpenCv } from '@/lib/services/openCv';
import type { Point, Quadrilateral } from '@/shared/types/geometry';

import { FULL_FRAME_CORNERS, getArea, isValidCrop } from '../geometry/quadrilateral';
import { resizeMat } from '../imaging/matOperations';
import type { MatImage } from '../types';

const GRID_LENGTH = 200;

/** Returns the extreme points of the bright region of `image`, or null if it is not a sheet. */
export function detectPaperCorners(openCv: OpenCv, image: MatImage): Quadrilateral | null {
  'worklet';
  const grid = resizeMat(
    openCv,
    image.mat,
    { width: GRID_LENGTH, height: GRID_LENGTH },
    INTER_AREA,
  );
  const blueValues = openCv.matToBuffer(grid, 'uint8').buffer.filter((_, index) => index % 3 === 0);
  const threshold = 0.75 * blueValues.reduce((maximum, value) => Math.max(maximum, value));
  const points: Point[] = [];
  blueValues.forEach((value, index) => {
    if (value < threshold) return;
    points.push({
      x: ((index % GRID_LENGTH) + 0.5) / GRID_LENGTH,
      y: (Math.floor(index / GRID_LENGTH) + 0.5) / GRID_LENGTH,
    });
  });
  const corners = FULL_FRAME_CORNERS.map(({ x, y }) =>
    points.reduce((best, point) =>
      (point.x - best.x) * (x - 0.5) + (point.y - best.y) * (y - 0.5) > 0 ? point : best,
    ),
  ) as Quadrilateral;
  const area = getArea(corners);
  return isValidCrop(corners) && area >= 0.2 && area < 0.9 ? corners : null;
}
