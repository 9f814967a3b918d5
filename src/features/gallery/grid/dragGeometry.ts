import type { DragRange } from './types';

const EDGE_HEIGHT = 72;
/** In points per second, with the pointer at the edge itself. */
const BASE_SPEED = 600;
/** The speed grows by `BASE_SPEED` each second, up to this multiple of it. */
const MAX_SPEED_FACTOR = 8;

/** Returns the scroll velocity, in points per second, for a pointer held at `pointerY`. */
export function calculateEdgeScrollVelocity(
  pointerY: number,
  viewportHeight: number,
  elapsedSeconds: number,
): number {
  'worklet';
  const topDepth = Math.min(Math.max(1 - pointerY / EDGE_HEIGHT, 0), 1);
  const bottomDepth = Math.min(Math.max(1 - (viewportHeight - pointerY) / EDGE_HEIGHT, 0), 1);
  return (bottomDepth - topDepth) * BASE_SPEED * Math.min(1 + elapsedSeconds, MAX_SPEED_FACTOR);
}

/** Returns the index that the item at `index` will have if `move` is completed. */
export function getDisplacedIndex(index: number, move: DragRange | null): number {
  if (!move) return index;
  if (index === move.fromIndex) return move.toIndex;
  if (index > move.fromIndex && index <= move.toIndex) return index - 1;
  if (index < move.fromIndex && index >= move.toIndex) return index + 1;
  return index;
}
