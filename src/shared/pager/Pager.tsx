import { type ReactElement, type ReactNode, type Ref, useImperativeHandle, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import {
  clamp,
  Easing,
  ReduceMotion,
  type SharedValue,
  useAnimatedReaction,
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

import { CAROUSEL_SLOTS, findSnapOffset, getSlotPageOffset } from './pagePositions';

/** The horizontal distance at which a touch becomes a page turn instead of a tap. */
export const MIN_SWIPE_DISTANCE = 10;

const SNAP_TIMING = {
  duration: 420,
  easing: Easing.out(Easing.cubic),
  // With Reduce Motion, the slide replaces the rotation and must still run to its end.
  reduceMotion: ReduceMotion.Never,
};

export interface PagerHandle {
  /** Animates to the next or previous page. Does nothing if there is none. */
  turnPage: (step: 1 | -1) => void;
}

interface PagerProps {
  ref?: Ref<PagerHandle>;
  /** The width must not change while the pager is mounted. */
  size: Size;
  pageIndex: number;
  pageCount: number;
  /** `relativeProgress` is 1 for the next page, 0 for the current and -1 for the previous. */
  renderPage: (pageIndex: number, relativeProgress: SharedValue<number>) => ReactNode;
  /** A worklet that replaces the default slide. */
  getPageStyle?: (relativeProgress: number) => ViewStyle;
  style?: StyleProp<ViewStyle>;
  onPageChange: (pageIndex: number) => void;
}

/** Turns through `pageCount` pages with a looping carousel of three reused items. */
export function Pager({
  ref,
  size,
  pageIndex,
  pageCount,
  renderPage,
  getPageStyle,
  style,
  onPageChange,
}: PagerProps): ReactElement {
  const { system } = useServices();
  const scrollOffset = useSharedValue(0);
  const [turnCount, setTurnCount] = useState(0);

  const { width } = size;
  // A jump changes which page lies at scroll offset 0. It never moves the carousel.
  const originPageIndex = pageIndex - turnCount;
  const maxScrollOffset = originPageIndex * width;
  const minScrollOffset = maxScrollOffset - (pageCount - 1) * width;

  useImperativeHandle(ref, () => ({
    turnPage(step) {
      const offset = clamp(-(turnCount + step) * width, minScrollOffset, maxScrollOffset);
      scrollOffset.set(withTiming(offset, SNAP_TIMING));
    },
  }));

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
      .maxPointers(1)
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

  function renderSlot({ item, relativeProgress }: CarouselRenderItemInfo<number>): ReactElement {
    const index = pageIndex + getSlotPageOffset(item, turnCount);

    return (
      <View style={[styles.slot, index !== pageIndex && styles.inactive]}>
        {index >= 0 && index < pageCount && renderPage(index, relativeProgress)}
      </View>
    );
  }

  return (
    <Carousel
      loop
      data={CAROUSEL_SLOTS}
      itemSize={width}
      scrollOffsetValue={scrollOffset}
      itemAnimation={getPageStyle}
      renderItem={renderSlot}
      onConfigurePanGesture={configurePanGesture}
      style={[size, style]}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  slot: { flex: 1 },
  inactive: { pointerEvents: 'none' },
  content: { overflow: 'visible' },
});
