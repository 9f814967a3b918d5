import { clamp } from 'es-toolkit/math';
import { useEffect, useEffectEvent, useLayoutEffect, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

import { getRowIndex, type GridLayout } from './gridLayout';
import type { GridViewport } from './types';

const OVERSCAN_ROW_COUNT = 4;
const OVERSCAN_DELAY_MS = 400;

interface GridWindow {
  startIndex: number;
  endIndex: number;
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

/**
 * Returns the range of items to mount. Scrolls to `initialIndex` for each new `listKey`, and keeps
 * the first visible item in view when the layout changes.
 */
export function useGridWindow(
  { scrollRef, scrollOffset, layout, height, maxScrollOffset, itemCount }: GridViewport,
  listKey: string,
  initialIndex: number,
): GridWindow {
  const { columnCount, rowHeight, headerHeight } = layout;
  const initialAnchor = { listKey, index: getInitialAnchorIndex(layout, height, initialIndex) };
  const [anchor, setAnchor] = useState(initialAnchor);
  const [settledListKey, setSettledListKey] = useState<string | null>(null);
  if (anchor.listKey !== listKey) setAnchor(initialAnchor);
  const anchorRow = Math.floor(anchor.index / columnCount);
  const anchorOffset =
    anchorRow === 0 ? 0 : Math.min(headerHeight + anchorRow * rowHeight, maxScrollOffset);

  const scrollToAnchor = useEffectEvent(() => {
    scrollRef.current?.scrollTo({ y: anchorOffset, animated: false });
    // On mount, the scroll event can precede the effect in which `useScrollOffset` subscribes.
    scrollOffset.set(anchorOffset);
  });
  useLayoutEffect(() => scrollToAnchor(), [listKey, columnCount, rowHeight]);

  function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { y } = event.nativeEvent.contentOffset;
    const row = getRowIndex(layout, y);
    if (row !== anchorRow) setAnchor({ listKey, index: row * columnCount });
    const isUserScroll = Math.abs(y - anchorOffset) > 1;
    if (isUserScroll) setSettledListKey(listKey);
  }

  // Overscan rows mount after a scroll or once `listKey` is stable, so typing mounts none.
  useEffect(() => {
    const timer = setTimeout(() => setSettledListKey(listKey), OVERSCAN_DELAY_MS);
    return () => clearTimeout(timer);
  }, [listKey]);

  const overscanRowCount = settledListKey === listKey ? OVERSCAN_ROW_COUNT : 0;
  const visibleRowCount = Math.ceil(height / rowHeight);
  const maxFirstRow = Math.max(0, Math.ceil(itemCount / columnCount) - visibleRowCount);
  const firstRow = clamp(anchorRow, 0, maxFirstRow);

  return {
    startIndex: Math.max(0, firstRow - overscanRowCount) * columnCount,
    endIndex: (firstRow + visibleRowCount + overscanRowCount) * columnCount,
    handleScroll,
  };
}

/** Returns 0 if `index` is on the first screen, or else an index in the row above it. */
function getInitialAnchorIndex(layout: GridLayout, viewportHeight: number, index: number): number {
  const firstScreenItemCount = getRowIndex(layout, viewportHeight) * layout.columnCount;
  return index < firstScreenItemCount ? 0 : Math.max(0, index - layout.columnCount);
}
