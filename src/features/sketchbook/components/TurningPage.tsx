import type { ReactElement, ReactNode } from 'react';
import Animated, { interpolate, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { useColors } from '@/shared/theme/useColors';

import { PageSurface } from './PageSurface';

/** The viewer's distance from the book, in page widths. */
const PERSPECTIVE_RATIO = 8;

interface TurningPageProps {
  /** 1 under the previous page, 0 when open, and -1 when turned. */
  relativeProgress: SharedValue<number>;
  width: number;
  children: ReactNode;
}

/** A page that rotates around the binding and receives the shadow of the page above it. */
export function TurningPage({ relativeProgress, width, children }: TurningPageProps): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  const boxShadow = `0 0 ${Math.round(width * 0.3)}px ${Math.round(width * 0.16)}px ${colors.backdrop}`;

  const rotationStyle = useAnimatedStyle(() => {
    const coveredFraction = interpolate(relativeProgress.get(), [-1, 0], [0, 1], 'clamp');
    // At this angle, the free edge has moved as far as the finger.
    const angle = -Math.acos(coveredFraction);
    return { transform: [{ perspective: width * PERSPECTIVE_RATIO }, { rotateY: `${angle}rad` }] };
  });
  const tintStyle = useAnimatedStyle(() => ({
    opacity: interpolate(relativeProgress.get(), [-1, -0.5, 0], [0.35, 0.08, 0], 'clamp'),
  }));
  const shadowStyle = useAnimatedStyle(() => ({
    opacity: interpolate(relativeProgress.get(), [0, 0.4], [0, 1], 'clamp'),
    transform: [{ translateX: (relativeProgress.get() - 1) * width }, { scaleY: 1.5 }],
  }));

  return (
    <Animated.View style={[styles.page, rotationStyle]}>
      <PageSurface>
        {children}
        <Animated.View style={[styles.overlay, tintStyle]} />
        <Animated.View style={[styles.overlay, { boxShadow }, shadowStyle]} />
      </PageSurface>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: { flex: 1, transformOrigin: 'left' },
  overlay: {
    position: 'absolute',
    inset: 0,
    backgroundColor: colors.backdrop,
    pointerEvents: 'none',
  },
}));
