import { clamp } from 'es-toolkit/math';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { DrawingImage } from '@/features/drawings';
import type { Drawing } from '@/lib/database/schema/records';
import { useLayoutSize } from '@/shared/hooks/useLayoutSize';

/** For each drawing count, each drawing's steps from the center, from front to back. */
const STEPS_BY_COUNT = [
  [],
  [0],
  [-0.6, 0.6],
  [0, -1, 1],
  [-0.5, 0.5, -1.5, 1.5],
  [0, -1, 1, -2, 2],
];

/** The horizontal distance of one step, as a fraction of the front drawing's bounds. */
const STEP_FRACTION = 0.38;

/** The icon has this size where it fits, and grows to half of a larger card on an iPad. */
const BASE_ICON_SIZE = 104;

/** A thumbnail is sharp up to this size. */
const MAX_THUMBNAIL_SIZE = 170;

interface DrawingFanProps {
  /** At most five. Without any, the fan shows the app's icon. */
  drawings: Drawing[];
}

/** Spreads `drawings` like a hand of cards, as large as fits in the parent. */
export function DrawingFan({ drawings }: DrawingFanProps): ReactElement {
  const [size, handleLayout] = useLayoutSize();
  const steps = STEPS_BY_COUNT[drawings.length];
  const widthInCards = 1 + 2 * STEP_FRACTION * Math.max(0, ...steps);
  const cardSize = size ? Math.min(size.height, size.width / widthInCards) : 0;
  const iconSize = clamp(BASE_ICON_SIZE, cardSize / 2, cardSize);

  const cards = drawings.map((drawing, index) => (
    <DrawingImage
      key={drawing.id}
      drawing={drawing}
      resolution={cardSize > MAX_THUMBNAIL_SIZE ? 'full' : 'thumbnail'}
      bounds={{ width: cardSize, height: cardSize }}
      style={getCardStyle(steps[index], cardSize)}
    />
  ));

  return (
    <View aria-hidden onLayout={handleLayout} style={styles.fan}>
      {size && cards.reverse()}
      {drawings.length === 0 && (
        <Image
          source={require('@assets/images/splash.png')}
          style={{ width: iconSize, height: iconSize }}
        />
      )}
    </View>
  );
}

function getCardStyle(step: number, cardSize: number): ViewStyle {
  return {
    position: 'absolute',
    transform: [
      { translateX: step * STEP_FRACTION * cardSize },
      { translateY: Math.abs(step) * 0.04 * cardSize },
      { rotate: `${step * 5}deg` },
      { scale: 1 - Math.abs(step) * 0.12 },
    ],
  };
}

const styles = StyleSheet.create({
  fan: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
