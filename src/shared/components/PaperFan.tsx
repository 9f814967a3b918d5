import type { ReactElement, ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import type { Size } from '@/shared/types/geometry';

/** For each item count, each item's steps from the center, from front to back. */
const STEPS_BY_COUNT = [
  [],
  [0],
  [-0.6, 0.6],
  [0, -1.4, 1.4],
  [-0.5, 0.5, -1.5, 1.5],
  [0, -1, 1, -2, 2],
];

/** The horizontal distance of one step, as a fraction of the front item's bounds. */
const STEP_FRACTION = 0.38;

interface PaperFanProps<Item> {
  /** At most five, from front to back. */
  items: Item[];
  bounds: Size;
  renderItem: (item: Item, itemBounds: Size) => ReactNode;
}

/** Overlaps and rotates `items` around the first one, as large as fits in `bounds`. */
export function PaperFan<Item>({ items, bounds, renderItem }: PaperFanProps<Item>): ReactElement {
  const steps = STEPS_BY_COUNT[items.length];
  const widthInItems = 1 + 2 * STEP_FRACTION * Math.max(0, ...steps);
  const length = Math.min(bounds.height, bounds.width / widthInItems);
  const itemBounds = { width: length, height: length };

  const layers = items.map((item, index) => (
    <View key={index} style={getLayerStyle(steps[index], length)}>
      {renderItem(item, itemBounds)}
    </View>
  ));

  return (
    <View aria-hidden accessibilityIgnoresInvertColors style={itemBounds}>
      {layers.reverse()}
    </View>
  );
}

function getLayerStyle(step: number, length: number): ViewStyle {
  const outerEdge = step < 0 ? 'flex-start' : 'flex-end';
  return {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    // At the outer edge, a narrow item stays visible behind a wide one.
    alignItems: step === 0 ? 'center' : outerEdge,
    transform: [
      { translateX: step * STEP_FRACTION * length },
      { translateY: Math.abs(step) * 0.04 * length },
      { rotate: `${step * 5}deg` },
      { scale: 1 - Math.abs(step) * 0.1 },
    ],
  };
}
