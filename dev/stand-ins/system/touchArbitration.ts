import type { Point } from '@/shared/types/geometry';

const TOUCH_SLOP = 10;

/**
 * Gives the app's drags the two guarantees that iOS gives them: only a view that can scroll in
 * that direction takes a touch away, and a drag does not end in a tap.
 */
export function installTouchArbitration(root: HTMLElement): void {
  let start: Point = { x: 0, y: 0 };
  let hasDragged = false;

  root.addEventListener('pointerdown', ({ clientX, clientY }) => {
    start = { x: clientX, y: clientY };
  });

  root.addEventListener('pointerup', ({ clientX, clientY }) => {
    hasDragged = Math.hypot(clientX - start.x, clientY - start.y) > TOUCH_SLOP;
  });

  function handleTouchMove(event: TouchEvent): void {
    const { clientX, clientY } = event.touches[0];
    const isHorizontal = Math.abs(clientX - start.x) > Math.abs(clientY - start.y);
    if (event.cancelable && !hasScrollableAncestor(event, isHorizontal)) event.preventDefault();
  }

  // The listener is on the touched element, whose events stop bubbling if it unmounts.
  root.addEventListener(
    'touchstart',
    ({ target }) =>
      (target as HTMLElement).addEventListener('touchmove', handleTouchMove, { passive: false }),
    { passive: false },
  );

  root.addEventListener(
    'click',
    (event) => {
      // A click from the keyboard has a `detail` of 0.
      if (hasDragged && event.detail > 0) event.stopPropagation();
    },
    { capture: true },
  );
}

function hasScrollableAncestor(event: Event, isHorizontal: boolean): boolean {
  return event.composedPath().some((target) => {
    if (!(target instanceof Element)) return false;
    const { overflowX, overflowY } = getComputedStyle(target);
    return ['auto', 'scroll'].includes(isHorizontal ? overflowX : overflowY);
  });
}
