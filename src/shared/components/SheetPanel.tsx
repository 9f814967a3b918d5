import { type ReactElement, type ReactNode, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { ToastSlot } from '@/shared/feedback/ToastSlot';
import { useLayoutSize } from '@/shared/hooks/useLayoutSize';
import { PANEL_TIMING, usePanelTransition } from '@/shared/hooks/usePanelTransition';
import { commonStrings } from '@/shared/strings/common';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { radii, sizes, spacing } from '@/shared/theme/tokens';

import { AppText } from './AppText';

const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;

export interface PanelProps {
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
}: PanelProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { panelRef, openFraction, isOpening } = usePanelTransition(isOpen, onClosed);
  const windowHeight = useWindowDimensions().height;
  const [panelSize, handlePanelLayout] = useLayoutSize();
  const [viewportSize, handleViewportLayout] = useLayoutSize();
  const [contentHeight, setContentHeight] = useState(0);
  const panelHeight = panelSize?.height ?? windowHeight;
  const isScrollable = viewportSize !== null && contentHeight > Math.ceil(viewportSize.height);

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
      else openFraction.set(withTiming(1, PANEL_TIMING));
    });

  const backdropStyle = useAnimatedStyle(() => ({ opacity: openFraction.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - openFraction.get()) * panelHeight }],
  }));

  return (
    <View
      accessibilityViewIsModal
      onAccessibilityEscape={onDismiss}
      style={[
        styles.container,
        isOpening && styles.opening,
        { paddingTop: insets.top + spacing.lg },
      ]}
    >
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
      {isOpen && <ToastSlot priority="sheet" />}
      <GestureDetector gesture={dragGesture}>
        <Animated.View
          ref={panelRef}
          role="dialog"
          aria-label={title}
          onLayout={handlePanelLayout}
          style={[
            styles.panel,
            !isOpen && styles.closing,
            { paddingBottom: Math.max(insets.bottom, spacing.md) },
            slideStyle,
          ]}
        >
          <View style={[styles.handle, !onDismiss && styles.hidden]} />
          <ScrollView
            scrollEnabled={isScrollable}
            onLayout={handleViewportLayout}
            onContentSizeChange={(_width, height) => setContentHeight(height)}
            contentContainerStyle={styles.content}
          >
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
  // The second tap of a double tap must neither dismiss the sheet nor press a moving row.
  opening: { pointerEvents: 'box-only' },
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.backdrop },
  panel: {
    flexShrink: 1,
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
