import type { Point } from '@/shared/types/geometry';

/** The normalized distance of one accessibility action. */
const STEP_DISTANCE = 0.01;

/** The direction away from the photo's center, by corner index. */
const OUTWARD_DIRECTIONS: Point[] = [
  { x: -1, y: -1 },
  { x: 1, y: -1 },
  { x: 1, y: 1 },
  { x: -1, y: 1 },
];

/** Returns `corner` after a VoiceOver action. `increment` enlarges the crop along its diagonal. */
export function getAdjustedPoint(corner: Point, cornerIndex: number, actionName: string): Point {
  const outward = OUTWARD_DIRECTIONS[cornerIndex];
  const directions: Record<string, Point> = {
    increment: outward,
    decrement: { x: -outward.x, y: -outward.y },
    moveLeft: { x: -1, y: 0 },
    moveRight: { x: 1, y: 0 },
    moveUp: { x: 0, y: -1 },
    moveDown: { x: 0, y: 1 },
  };
  const direction = directions[actionName];
  return { x: corner.x + direction.x * STEP_DISTANCE, y: corner.y + direction.y * STEP_DISTANCE };
}
