import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import {
  clamp,
  Easing,
  ReduceMotion,
  useAnimatedReaction,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {
  Carousel,
  type CarouselPanGesture,
  type CarouselRenderItemInfo,
} from 'react-native-reanimated-carousel';
import { scheduleOnRN } from 'react-native-worklets';

import { useServices } from '@/lib/services/context';
import type { Size } from '@/shared/types/geometry';

import { CAROUSEL_SLOTS, getSlotPageOffset } from '../utils/carouselSlots';
import { findSnapOffset } from '../utils/snapOffset';
import { PAGE_CORNERS, PageSurface } from './PageSurface';
import { TurningPage } from './TurningPage';

/** The horizontal distance at which a touch becomes a page turn instead of a tap. */
export const MIN_SWIPE_DISTANCE = 10;

const SNAP_TIMING = {
  duration: 380,
  easing: Easing.out(Easing.cubic),
  // With Reduce Motion, the slide replaces the rotation and must still run to its end.
  reduceMotion: ReduceMotion.Never,
};

interface PagerProps {
  /** The width must not change while the pager is mounted. */
  pageSize: Size;
  pageIndex: number;
  pageCount: number;
  renderPage: (pageIndex: number) => ReactNode;
  onPageChange: (pageIndex: number) => void;
}

/** Turns through `pageCount` pages with a looping carousel of three reused items. */
export function Pager({
  pageSize,
  pageIndex,
  pageCount,
  renderPage,
  onPageChange,
}: PagerProps): ReactElement {
  const { system } = useServices();
  const isMotionReduced = useReducedMotion();
  const scrollOffset = useSharedValue(0);
  const [turnCount, setTurnCount] = useState(0);

  const { width } = pageSize;
  // A jump changes which page lies at scroll offset 0. It never moves the carousel.
  const originPageIndex = pageIndex - turnCount;
  const maxScrollOffset = originPageIndex * width;
  const minScrollOffset = maxScrollOffset - (pageCount - 1) * width;

  function handleTurn(nextTurnCount: number): void {
    setTurnCount(nextTurnCount);
    onPageChange(clamp(originPageIndex + nextTurnCount, 0, pageCount - 1));
  }

  useAnimatedReaction(
    () => Math.round(-scrollOffset.get() / width),
    (current, previous) => {
      if (previous !== null && current !== previous) scheduleOnRN(handleTurn, current);
    },
  );

  function handleSnap(): void {
    system.playHaptic('lightImpact');
  }

  /** These callbacks run after the carousel's own, and stop its loop at the first and last page. */
  function configurePanGesture(gesture: CarouselPanGesture): void {
    gesture
      .activeOffsetX([-MIN_SWIPE_DISTANCE, MIN_SWIPE_DISTANCE])
      .onUpdate(() => {
        'worklet';
        scrollOffset.set(clamp(scrollOffset.get(), minScrollOffset, maxScrollOffset));
      })
      .onEnd(({ velocityX }) => {
        'worklet';
        const snapOffset = findSnapOffset(scrollOffset.get(), velocityX, width);
        scrollOffset.set(
          withTiming(snapOffset, SNAP_TIMING, (isFinished) => {
            if (isFinished) scheduleOnRN(handleSnap);
          }),
        );
      });
  }

  function getSlotStyle(relativeProgress: number): ViewStyle {
    'worklet';
    if (isMotionReduced) return { transform: [{ translateX: relativeProgress * width }] };

    const isVisible = Math.abs(relativeProgress) < 0.999;
    return { opacity: isVisible ? 1 : 0, zIndex: isVisible ? 2 - Math.round(relativeProgress) : 0 };
  }

  function renderSlot({ item, relativeProgress }: CarouselRenderItemInfo<number>): ReactElement {
    const index = pageIndex + getSlotPageOffset(item, turnCount);
    const content = index >= 0 && index < pageCount && renderPage(index);

    // iOS sorts sibling layers by depth. As the only child of a native view, the rotated layer is
    // flattened into that view and cannot intersect the other pages or the binding.
    return (
      <View collapsable={false} style={[styles.slot, index !== pageIndex && styles.inactive]}>
        {isMotionReduced ? (
          <PageSurface>{content}</PageSurface>
        ) : (
          <TurningPage relativeProgress={relativeProgress} width={width}>
            {content}
          </TurningPage>
        )}
      </View>
    );
  }

  return (
    <Carousel
      loop
      data={CAROUSEL_SLOTS}
      itemSize={width}
      scrollOffsetValue={scrollOffset}
      itemAnimation={getSlotStyle}
      renderItem={renderSlot}
      onConfigurePanGesture={configurePanGesture}
      style={[pageSize, isMotionReduced ? PAGE_CORNERS : styles.unclipped]}
      contentContainerStyle={styles.unclipped}
    />
  );
}

const styles = StyleSheet.create({
  slot: { flex: 1 },
  inactive: { pointerEvents: 'none' },
  unclipped: { overflow: 'visible' },
});
