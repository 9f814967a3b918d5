import type Animated from 'react-native-reanimated';
import type { AnimatedRef, SharedValue } from 'react-native-reanimated';

import type { GridLayout } from './gridLayout';

export interface GridViewport {
  scrollRef: AnimatedRef<Animated.ScrollView>;
  scrollOffset: SharedValue<number>;
  layout: GridLayout;
  height: number;
  maxScrollOffset: number;
  itemCount: number;
}

export interface DragRange {
  fromIndex: number;
  toIndex: number;
}

/** Receives a drag across the grid as item indexes. */
export interface GridDragHandler {
  /** `reorder` starts with a long press and moves cells aside. `selection` starts sideways. */
  kind: 'reorder' | 'selection';
  onStart: (index: number) => void;
  /** Called when the pointer enters another cell, by moving or because the grid scrolls. */
  onMove: (index: number) => void;
  /** Called when the drag preview has settled on its cell. */
  onEnd?: (index: number) => void;
}
