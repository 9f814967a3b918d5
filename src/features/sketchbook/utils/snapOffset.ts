/** How long the release velocity is assumed to carry the page. */
const MOMENTUM_SECONDS = 0.6;

/** Returns the page boundary, on either side of `scrollOffset`, at which a released turn ends. */
export function findSnapOffset(scrollOffset: number, velocityX: number, pageWidth: number): number {
  'worklet';
  const lowerOffset = Math.floor(scrollOffset / pageWidth) * pageWidth;
  const upperOffset = Math.ceil(scrollOffset / pageWidth) * pageWidth;
  const projectedOffset = scrollOffset + velocityX * MOMENTUM_SECONDS;
  return projectedOffset < (lowerOffset + upperOffset) / 2 ? lowerOffset : upperOffset;
}
