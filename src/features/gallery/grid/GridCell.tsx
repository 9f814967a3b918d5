import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { getCellOrigin, type GridLayout } from './gridLayout';

const MOVE_DURATION_MS = 200;

export interface GridItem {
  id: string;
  index: number;
  tileSize: number;
}

export type RenderGridItem = (item: GridItem) => ReactNode;

interface GridCellProps {
  id: string;
  index: number;
  /** Differs from `index` while a dragged item displaces this one. */
  cellIndex: number;
  layout: GridLayout;
  renderItem: RenderGridItem;
}

/** Positions one item, and slides it to its new cell when `cellIndex` changes. */
export function GridCell({
  id,
  index,
  cellIndex,
  layout,
  renderItem,
}: GridCellProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const { x, y } = getCellOrigin(layout, cellIndex);

  return (
    <Animated.View
      testID="grid-cell"
      style={[
        styles.cell,
        {
          width: layout.tileSize,
          transform: [{ translateX: x }, { translateY: y }],
          transitionProperty: 'transform',
          transitionDuration: isMotionReduced ? 0 : MOVE_DURATION_MS,
        },
      ]}
    >
      {renderItem({ id, index, tileSize: layout.tileSize })}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  cell: { position: 'absolute', top: 0, left: 0 },
});
