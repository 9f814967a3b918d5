import { range } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { radii, shadows } from '@/shared/theme/tokens';

import type { BookLayout } from '../utils/bookLayout';

const RING_SPACING = 36;
/** How far a ring extends over a page, and beyond the edge of a single page. */
const RING_OVERLAP = 18;
const RING_OVERHANG = 14;

interface SpiralBindingProps {
  layout: BookLayout;
}

export function SpiralBinding({ layout: { pageSize, sides } }: SpiralBindingProps): ReactElement {
  const styles = useStyles();
  const position = sides.includes('left')
    ? { left: pageSize.width - RING_OVERLAP, width: 2 * RING_OVERLAP }
    : { left: -RING_OVERHANG, width: RING_OVERHANG + RING_OVERLAP };

  return (
    <View aria-hidden style={[styles.binding, position]}>
      {range(Math.floor(pageSize.height / RING_SPACING)).map((ringIndex) => (
        <View key={ringIndex} style={styles.ring}>
          {sides.map((side) => (
            <View key={side} style={[styles.hole, { [side]: 0 }]} />
          ))}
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
    justifyContent: 'space-between',
    pointerEvents: 'none',
  },
  ring: { height: 10, justifyContent: 'center' },
  hole: {
    position: 'absolute',
    width: 10,
    height: 10,
    borderRadius: radii.full,
    backgroundColor: colors.backdrop,
    opacity: 0.45,
  },
  wire: {
    height: 4,
    marginHorizontal: 3,
    borderRadius: radii.full,
    backgroundColor: colors.controlBorder,
    boxShadow: shadows.image,
  },
}));
