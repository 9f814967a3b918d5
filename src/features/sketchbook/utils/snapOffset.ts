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
