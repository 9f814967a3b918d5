import type { ReactElement, ReactNode } from 'react';
import Animated, {
  clamp,
  interpolate,
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';

import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { useColors } from '@/shared/theme/useColors';

import type { BookLayout, PageSide } from '../utils/bookLayout';
import { PageSurface } from './PageSurface';

/** The viewer's distance from the book, in page widths. */
const PERSPECTIVE_RATIO = 8;

interface TurningPageProps {
  layout: BookLayout;
  side: PageSide;
  /** 1 while the page's spread is the next, 0 when it is open, and -1 when it is the previous. */
  relativeProgress: SharedValue<number>;
  children: ReactNode;
}

/** A page that rotates up to 90° around the binding and receives the shadow of the page above it. */
export function TurningPage({
  layout,
  side,
  relativeProgress,
  children,
}: TurningPageProps): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  const { width } = layout.pageSize;
  const pagesPerSpread = layout.sides.length;
  const liftDirection = side === 'right' ? -1 : 1;
  const boxShadow = `0 0 ${Math.round(width * 0.3)}px ${Math.round(width * 0.16)}px ${colors.backdrop}`;

  /** Returns 0 for a page on this side that lies flat, and 1 for one that is upright. */
  function calculateLift(progress: number): number {
    'worklet';
    return clamp(progress * liftDirection * pagesPerSpread, 0, 1);
  }

  const rotationStyle = useAnimatedStyle(() => {
    const lift = calculateLift(relativeProgress.get());
    // At this angle, the free edge has moved as far as the finger.
    const angle = liftDirection * Math.acos(1 - lift);
    return {
      opacity: lift < 1 ? 1 : 0,
      transform: [{ perspective: width * PERSPECTIVE_RATIO }, { rotateY: `${angle}rad` }],
    };
  });
  const tintStyle = useAnimatedStyle(() => ({
    opacity: interpolate(calculateLift(relativeProgress.get()), [0, 0.5, 1], [0, 0.08, 0.35]),
  }));
  const shadowStyle = useAnimatedStyle(() => {
    const upperPageLift = calculateLift(relativeProgress.get() + liftDirection);
    return {
      opacity: interpolate(upperPageLift, [0.6, 1], [1, 0], 'clamp'),
      transform: [{ translateX: liftDirection * upperPageLift * width }, { scaleY: 1.5 }],
    };
  });

  return (
    <Animated.View style={[styles[side], rotationStyle]}>
      <PageSurface side={side}>
        {children}
        <Animated.View style={[styles.overlay, tintStyle]} />
        <Animated.View style={[styles.overlay, { boxShadow }, shadowStyle]} />
      </PageSurface>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  left: { flex: 1, transformOrigin: 'right' },
  right: { flex: 1, transformOrigin: 'left' },
  overlay: {
    position: 'absolute',
    inset: 0,
    backgroundColor: colors.backdrop,
    pointerEvents: 'none',
  },
}));
