import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { useServices } from '@/lib/services/context';
import { useLayoutSize } from '@/shared/hooks/useLayoutSize';
import { commonStrings } from '@/shared/strings/common';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { radii, sizes, spacing } from '@/shared/theme/tokens';

import { AppText } from './AppText';

const SLIDE_TIMING = { duration: 240, easing: Easing.out(Easing.cubic) };
const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;

interface SheetPanelProps {
  isOpen: boolean;
  title?: string;
  hasDraggableContent?: boolean;
  onDismiss?: () => void;
  onClosed: () => void;
  children: ReactNode;
}

/** The animated backdrop and panel of a `BottomSheet`. */
export function SheetPanel({
  isOpen,
  title,
  hasDraggableContent = false,
  onDismiss,
  onClosed,
  children,
}: SheetPanelProps): ReactElement {
  const styles = useStyles();
  const { system } = useServices();
  const panelRef = useRef<View>(null);
  const insets = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height - insets.top - spacing.lg;
  const [panelSize, handleLayout] = useLayoutSize();
  const panelHeight = panelSize?.height ?? maxHeight;
  const isScrollable = Math.ceil(panelHeight) >= Math.floor(maxHeight);
  const openFraction = useSharedValue(0);

  const handleSlideEnd = useEffectEvent((hasOpened: boolean) => {
    if (!hasOpened) onClosed();
    else if (panelRef.current) system.moveAccessibilityFocus(panelRef.current);
  });

  useEffect(() => {
    const notifySlideEnd = (): void => handleSlideEnd(isOpen);
    openFraction.set(
      withTiming(isOpen ? 1 : 0, SLIDE_TIMING, (isFinished) => {
        if (isFinished) scheduleOnRN(notifySlideEnd);
      }),
    );
  }, [isOpen, openFraction]);

  const dragGesture = Gesture.Pan()
    .enabled(isOpen && onDismiss !== undefined)
    // When the content handles drags, only the strip with the handle drags the sheet.
    .hitSlop(isScrollable || hasDraggableContent ? { top: 0, height: sizes.touchTarget } : 0)
    .activeOffsetY(10)
    .onUpdate((event) => {
      openFraction.set(clamp(1 - event.translationY / panelHeight, 0, 1));
    })
    .onEnd((event) => {
      const isDismissal =
        event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY;
      if (isDismissal && onDismiss) scheduleOnRN(onDismiss);
      else openFraction.set(withTiming(1, SLIDE_TIMING));
    });

  const backdropStyle = useAnimatedStyle(() => ({ opacity: openFraction.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - openFraction.get()) * panelHeight }],
  }));

  return (
    <View accessibilityViewIsModal onAccessibilityEscape={onDismiss} style={styles.container}>
      <Animated.View style={[styles.backdrop, backdropStyle]}>
        {onDismiss && (
          <Pressable
            role="button"
            aria-label={commonStrings.close}
            onPress={() => onDismiss()}
            style={StyleSheet.absoluteFill}
          />
        )}
      </Animated.View>
      <GestureDetector gesture={dragGesture}>
        <Animated.View
          ref={panelRef}
          role="dialog"
          aria-label={title}
          onLayout={handleLayout}
          style={[
            styles.panel,
            !isOpen && styles.closing,
            { maxHeight, paddingBottom: Math.max(insets.bottom, spacing.md) },
            slideStyle,
          ]}
        >
          <View style={[styles.handle, !onDismiss && styles.hidden]} />
          <ScrollView scrollEnabled={isScrollable} contentContainerStyle={styles.content}>
            {title !== undefined && (
              <AppText role="heading" variant="heading" style={styles.title}>
                {title}
              </AppText>
            )}
            {children}
          </ScrollView>
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'flex-end',
    overflow: 'hidden',
  },
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.backdrop },
  panel: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    backgroundColor: colors.surface,
  },
  closing: { pointerEvents: 'none' },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginVertical: 10,
    borderRadius: radii.full,
    backgroundColor: colors.controlBorder,
    opacity: 0.5,
  },
  hidden: { opacity: 0 },
  content: { paddingHorizontal: sizes.screenMargin },
  title: { marginBottom: spacing.sm },
}));
