import type { ReactElement, ReactNode } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedRef,
  useAnimatedStyle,
  useScrollOffset,
} from 'react-native-reanimated';

import { useLayoutSize } from '@/shared/hooks/useLayoutSize';
import type { Size } from '@/shared/types/geometry';

import { getDisplacedIndex } from './dragGeometry';
import { GridCell, type RenderGridItem } from './GridCell';
import { calculateGridLayout, getContentHeight } from './gridLayout';
import type { GridDragHandler } from './types';
import { useGridDrag } from './useGridDrag';
import { useGridWindow } from './useGridWindow';

export interface VirtualGridProps {
  ids: string[];
  /** Identifies the list that `ids` holds. A new key scrolls to `initialIndex`. */
  listKey?: string;
  initialIndex?: number;
  /** Scrolls with the grid, above its first row. */
  header?: ReactNode;
  headerHeight?: number;
  bottomInset: number;
  dragHandler?: GridDragHandler;
  renderItem: RenderGridItem;
  /** Its result follows the finger during a drag. */
  renderDragPreview?: (tileSize: number) => ReactNode;
}

/** Fills its parent with a scrolling grid that mounts only the rows near the screen. */
export function VirtualGrid(props: VirtualGridProps): ReactElement {
  const [size, handleLayout] = useLayoutSize();

  return (
    <View onLayout={handleLayout} style={styles.container}>
      {size && <MeasuredGrid {...props} size={size} />}
    </View>
  );
}

function MeasuredGrid({
  ids,
  listKey = '',
  initialIndex = 0,
  header,
  headerHeight,
  bottomInset,
  dragHandler,
  renderItem,
  renderDragPreview,
  size: { width, height },
}: VirtualGridProps & { size: Size }): ReactElement {
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const scrollOffset = useScrollOffset(scrollRef);
  const windowDimensions = useWindowDimensions();
  const layout = calculateGridLayout({ ...windowDimensions, width }, ids.length, headerHeight);
  const contentHeight = getContentHeight(layout, ids.length) + bottomInset;
  const maxScrollOffset = Math.max(0, contentHeight - height);
  const viewport = {
    scrollRef,
    scrollOffset,
    layout,
    height,
    maxScrollOffset,
    itemCount: ids.length,
  };
  const { startIndex, endIndex, handleScroll } = useGridWindow(viewport, listKey, initialIndex);
  const { gesture, dragRange, previewOrigin } = useGridDrag(viewport, dragHandler);
  const pendingMove = dragHandler?.kind === 'reorder' ? dragRange : null;

  const previewStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: previewOrigin.get().x }, { translateY: previewOrigin.get().y }],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View style={styles.container}>
        <Animated.ScrollView
          ref={scrollRef}
          testID="grid"
          scrollEnabled={dragRange === null}
          scrollEventThrottle={16}
          automaticallyAdjustKeyboardInsets
          keyboardShouldPersistTaps="handled"
          onScroll={handleScroll}
          onScrollBeginDrag={Keyboard.dismiss}
          contentContainerStyle={{ height: contentHeight }}
        >
          {header}
          {ids.slice(startIndex, endIndex).map((id, offset) => (
            <GridCell
              key={id}
              id={id}
              index={startIndex + offset}
              cellIndex={getDisplacedIndex(startIndex + offset, pendingMove)}
              layout={layout}
              renderItem={renderItem}
            />
          ))}
        </Animated.ScrollView>
        <Animated.View aria-hidden style={[styles.preview, previewStyle]}>
          {renderDragPreview?.(layout.tileSize)}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  preview: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
