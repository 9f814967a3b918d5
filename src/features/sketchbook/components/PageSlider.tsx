import type { ReactElement } from 'react';
import { type AccessibilityActionEvent, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useServices } from '@/lib/services/context';
import { AppText } from '@/shared/components/AppText';
import { useLayoutSize } from '@/shared/hooks/useLayoutSize';
import { sketchbookStrings } from '@/shared/strings/sketchbook';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { maxFontScales, radii, sizes, spacing } from '@/shared/theme/tokens';

import { formatSpreadCounter } from '../utils/bookLayout';

const THUMB_SIZE = 16;
const COUNTER_CHARACTER_WIDTH = 7;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface PageSliderProps {
  pageIndex: number;
  pageCount: number;
  pagesPerSpread: number;
  onPageChange: (pageIndex: number) => void;
  onScrubbingChange: (isScrubbing: boolean) => void;
}

export function PageSlider({
  pageIndex,
  pageCount,
  pagesPerSpread,
  onPageChange,
  onScrubbingChange,
}: PageSliderProps): ReactElement {
  const styles = useStyles();
  const { system } = useServices();
  const [sliderSize, handleLayout] = useLayoutSize();
  const dragFraction = useSharedValue<number | null>(null);

  const spreadIndex = Math.floor(pageIndex / pagesPerSpread);
  const lastIndex = Math.ceil(pageCount / pagesPerSpread) - 1;
  const lastFullIndex = Math.max(0, Math.floor(pageCount / pagesPerSpread) - 1);
  const thumbRange = sliderSize ? sliderSize.width - THUMB_SIZE : 0;
  const counterText = formatSpreadCounter(spreadIndex, pagesPerSpread, pageCount);
  // Reserving the longest text's width keeps the track's length constant during a drag.
  const counterWidth =
    formatSpreadCounter(lastFullIndex, pagesPerSpread, pageCount).length * COUNTER_CHARACTER_WIDTH;

  function selectSpread(index: number): void {
    if (index !== spreadIndex) system.playHaptic('selection');
    onPageChange(index * pagesPerSpread);
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const step = nativeEvent.actionName === 'increment' ? 1 : -1;
    selectSpread(clamp(spreadIndex + step, 0, lastIndex));
  }

  function moveThumb({ x }: { x: number }): void {
    'worklet';
    const fraction = clamp((x - THUMB_SIZE / 2) / thumbRange, 0, 1);
    dragFraction.set(fraction);
    scheduleOnRN(selectSpread, Math.round(fraction * lastIndex));
  }

  const dragGesture = Gesture.Pan()
    .minDistance(0)
    .onBegin(moveThumb)
    .onStart(() => scheduleOnRN(onScrubbingChange, true))
    .onUpdate(moveThumb)
    .onFinalize(() => {
      dragFraction.set(null);
      scheduleOnRN(onScrubbingChange, false);
    });

  const thumbStyle = useAnimatedStyle(() => {
    const fraction = dragFraction.get();
    const spreadOffset = (spreadIndex / Math.max(1, lastIndex)) * thumbRange;
    return {
      transform: [
        { translateX: fraction === null ? withTiming(spreadOffset) : fraction * thumbRange },
        { scale: fraction === null ? 1 : 1.4 },
      ],
    };
  });

  return (
    <View style={styles.row}>
      {lastIndex > 0 && (
        <GestureDetector gesture={dragGesture}>
          <View
            accessible
            accessibilityRole="adjustable"
            aria-label={sketchbookStrings.pageSlider}
            aria-valuetext={counterText}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={handleAccessibilityAction}
            onLayout={handleLayout}
            style={styles.slider}
          >
            <View style={styles.track} />
            <Animated.View style={[styles.thumb, thumbStyle]} />
          </View>
        </GestureDetector>
      )}
      <AppText
        testID="page-counter"
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={maxFontScales.bar}
        style={[styles.counter, { minWidth: counterWidth }]}
      >
        {counterText}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flex: 1,
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
  slider: { flex: 1, height: sizes.touchTarget, justifyContent: 'center' },
  track: { height: 3, borderRadius: radii.full, backgroundColor: colors.separator },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.textPrimary,
  },
  counter: { textAlign: 'right', fontVariant: ['tabular-nums'] },
}));
