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

/** In points per second. A slower release ends at the nearest page boundary. */
const MIN_FLING_VELOCITY = 300;

/** Returns the page boundary, on either side of `scrollOffset`, at which a released turn ends. */
export function findSnapOffset(scrollOffset: number, velocityX: number, pageWidth: number): number {
  'worklet';
  const offsetInPages = scrollOffset / pageWidth;
  if (velocityX <= -MIN_FLING_VELOCITY) return Math.floor(offsetInPages) * pageWidth;
  if (velocityX >= MIN_FLING_VELOCITY) return Math.ceil(offsetInPages) * pageWidth;
  return Math.round(offsetInPages) * pageWidth;
}

/**
 * Returns the index in `nextIds` of the page that was at `previousIndex`. If that page is gone,
 * returns the index of the first remaining page that followed it, or else the last index.
 */
export function findRetainedPageIndex(
  previousIds: string[],
  previousIndex: number,
  nextIds: string[],
): number {
  const remainingIds = new Set(nextIds);
  const retainedId = previousIds.slice(previousIndex).find((id) => remainingIds.has(id));
  return retainedId === undefined ? nextIds.length - 1 : nextIds.indexOf(retainedId);
}
