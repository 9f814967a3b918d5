import type { Quadrilateral } from '@/shared/types/geometry';

import { getDistance } from '../geometry/line';

const MAX_CORNER_DISTANCE = 4;
const HYSTERESIS_BONUS = 1.5;

/**
 * Returns the score to add if `corners` matches `previousCorners`. A stack has several outlines
 * with similar scores, and without hysteresis consecutive frames alternate between them.
 */
export function getHysteresisBonus(corners: Quadrilateral, previousCorners: Quadrilateral): number {
  'worklet';
  const isMatch = corners.every((corner) =>
    previousCorners.some((previous) => getDistance(corner, previous) <= MAX_CORNER_DISTANCE),
  );
  return isMatch ? HYSTERESIS_BONUS : 0;
}
