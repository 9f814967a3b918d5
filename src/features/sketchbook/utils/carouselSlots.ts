/** The carousel's items. They loop, and hold the previous, the current and the next page. */
export const CAROUSEL_SLOTS = [0, 1, 2];

/**
 * Returns the page that `slot` holds, relative to the current page: -1, 0 or 1.
 * `turnCount` is the number of forward turns minus the number of backward turns.
 */
export function getSlotPageOffset(slot: number, turnCount: number): number {
  const distance = slot - turnCount;
  const loopCount = Math.round(distance / CAROUSEL_SLOTS.length);
  return distance - loopCount * CAROUSEL_SLOTS.length;
}
