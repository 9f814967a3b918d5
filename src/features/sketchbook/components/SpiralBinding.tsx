import { range } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { radii, shadows } from '@/shared/theme/tokens';

const RING_SPACING = 36;

interface SpiralBindingProps {
  height: number;
}

export function SpiralBinding({ height }: SpiralBindingProps): ReactElement {
  const styles = useStyles();

  return (
    <View aria-hidden style={styles.binding}>
      {range(Math.floor(height / RING_SPACING)).map((ringIndex) => (
        <View key={ringIndex} style={styles.ring}>
          <View style={styles.hole} />
          <View style={styles.wire} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  binding: {
    position: 'absolute',
    top: 22,
    bottom: 22,
    left: -11,
    justifyContent: 'space-between',
    pointerEvents: 'none',
  },
  ring: { width: 29, alignItems: 'flex-end', justifyContent: 'center' },
  hole: {
    width: 10,
    height: 10,
    borderRadius: radii.full,
    backgroundColor: colors.backdrop,
    opacity: 0.45,
  },
  wire: {
    position: 'absolute',
    left: 0,
    right: 3,
    height: 4,
    borderRadius: radii.full,
    backgroundColor: colors.controlBorder,
    boxShadow: shadows.image,
  },
}));
