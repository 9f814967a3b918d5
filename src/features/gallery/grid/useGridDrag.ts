import { useEffect, useState } from 'react';
import { type ComposedGesture, Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  clamp,
  scrollTo,
  type SharedValue,
  useFrameCallback,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Point } from '@/shared/types/geometry';

import { calculateEdgeScrollVelocity } from './dragGeometry';
import { getCellIndex, getCellOrigin } from './gridLayout';
import type { DragRange, GridDragHandler, GridViewport } from './types';

const LONG_PRESS_DURATION_MS = 300;
const DROP_DURATION_MS = 160;
/** A shorter movement is treated as a stationary finger. */
const TOUCH_SLOP = 12;

interface ActiveDrag {
  /** `start` and `pointer` are in viewport coordinates. */
  start: Point;
  pointer: Point;
  /** The pointer's position inside the cell where the drag started. */
  grabOffset: Point;
  index: number;
}

interface GridDrag {
  gesture: ComposedGesture;
  dragRange: DragRange | null;
  /** The top left corner of the drag preview, in viewport coordinates. */
  previewOrigin: SharedValue<Point>;
}

/** Follows the pointer on the UI thread, and calls `handler` only when its cell changes. */
export function useGridDrag(
  { scrollRef, scrollOffset, layout, height, maxScrollOffset, itemCount }: GridViewport,
  handler: GridDragHandler | undefined,
): GridDrag {
  const [dragRange, setDragRange] = useState<DragRange | null>(null);
  const isDragging = dragRange !== null;
  // A swipe activates some distance away from where it began, possibly in the next cell.
  const touchDownPoint = useSharedValue({ x: 0, y: 0 });
  const activeDrag = useSharedValue<ActiveDrag | null>(null);
  const previewOrigin = useSharedValue({ x: 0, y: 0 });
  const edgeScrollSeconds = useSharedValue(0);

  function notifyStart(index: number): void {
    setDragRange({ fromIndex: index, toIndex: index });
    handler?.onStart(index);
  }

  function notifyMove(index: number): void {
    setDragRange((range) => range && { ...range, toIndex: index });
    handler?.onMove(index);
  }

  function notifyEnd(index: number): void {
    setDragRange(null);
    handler?.onEnd?.(index);
  }

  function startDrag({ x, y }: Point): void {
    'worklet';
    const index = getCellIndex(layout, { x, y: y + scrollOffset.get() });
    if (index >= itemCount) return;
    const origin = getCellOrigin(layout, index);
    const grabOffset = { x: x - origin.x, y: y + scrollOffset.get() - origin.y };
    activeDrag.set({ start: { x, y }, pointer: { x, y }, grabOffset, index });
    previewOrigin.set({ x: x - grabOffset.x, y: y - grabOffset.y });
    scheduleOnRN(notifyStart, index);
  }

  function moveDrag({ x, y }: Point): void {
    'worklet';
    const drag = activeDrag.get();
    if (!drag) return;
    const contentPoint = { x, y: clamp(y, 0, height) + scrollOffset.get() };
    const index = Math.min(getCellIndex(layout, contentPoint), itemCount - 1);
    activeDrag.set({ ...drag, pointer: { x, y }, index });
    previewOrigin.set({ x: x - drag.grabOffset.x, y: y - drag.grabOffset.y });
    if (index !== drag.index) scheduleOnRN(notifyMove, index);
  }

  function endDrag(): void {
    'worklet';
    const drag = activeDrag.get();
    if (!drag) return;
    activeDrag.set(null);
    const { x, y } = getCellOrigin(layout, drag.index);
    previewOrigin.set(
      withTiming({ x, y: y - scrollOffset.get() }, { duration: DROP_DURATION_MS }, () =>
        scheduleOnRN(notifyEnd, drag.index),
      ),
    );
  }

  const edgeScroll = useFrameCallback(({ timeSincePreviousFrame }) => {
    const drag = activeDrag.get();
    if (!drag || Math.abs(drag.pointer.y - drag.start.y) < TOUCH_SLOP) return;
    const frameSeconds = (timeSincePreviousFrame ?? 0) / 1000;
    const velocity = calculateEdgeScrollVelocity(drag.pointer.y, height, edgeScrollSeconds.get());
    edgeScrollSeconds.set(velocity === 0 ? 0 : edgeScrollSeconds.get() + frameSeconds);
    if (velocity === 0) return;
    scrollOffset.set(clamp(scrollOffset.get() + velocity * frameSeconds, 0, maxScrollOffset));
    scrollTo(scrollRef, 0, scrollOffset.get(), false);
    moveDrag(drag.pointer);
  }, false);

  useEffect(() => {
    edgeScrollSeconds.set(0);
    edgeScroll.setActive(isDragging);
  }, [edgeScroll, edgeScrollSeconds, isDragging]);

  function createPanGesture(kind: GridDragHandler['kind']): PanGesture {
    return Gesture.Pan()
      .enabled(handler?.kind === kind)
      .maxPointers(1)
      .onTouchesDown(({ allTouches: [touch] }, stateManager) => {
        // An active pan would cancel the header's own taps and horizontal scrolling.
        if (touch.y + scrollOffset.get() < layout.headerHeight) stateManager.fail();
      })
      .onBegin(({ x, y }) => touchDownPoint.set({ x, y }))
      .onStart(() => startDrag(touchDownPoint.get()))
      .onUpdate(moveDrag)
      .onEnd(endDrag);
  }

  const gesture = Gesture.Race(
    createPanGesture('reorder').activateAfterLongPress(LONG_PRESS_DURATION_MS),
    createPanGesture('selection')
      .activeOffsetX([-TOUCH_SLOP, TOUCH_SLOP])
      .failOffsetY([-TOUCH_SLOP, TOUCH_SLOP]),
  );

  return { gesture, dragRange, previewOrigin };
}
