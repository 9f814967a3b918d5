import type { Quadrilateral } from '@/shared/types/geometry';

import { getDistance } from '../geometry/line';
import type { ScoredCandidate } from './scoreCandidate';

const MAX_CORNER_DISTANCE = 4;
const HYSTERESIS_SCORE = 1.5;

/**
 * Raises the score of the candidates that match `previousCorners`. A stack has several outlines
 * with similar scores, and without hysteresis consecutive frames alternate between them.
 */
export function favorPreviousOutline(
  candidates: ScoredCandidate[],
  previousCorners: Quadrilateral,
): ScoredCandidate[] {
  'worklet';
  return candidates.map((candidate) => {
    const isMatch = candidate.corners.every((corner) =>
      previousCorners.some((previous) => getDistance(corner, previous) <= MAX_CORNER_DISTANCE),
    );
    return isMatch ? { ...candidate, score: candidate.score + HYSTERESIS_SCORE } : candidate;
  });
}
