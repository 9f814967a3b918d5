import { type ReactElement, type RefObject, useState } from 'react';
import {
  type LayoutChangeEvent,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';

import { usePanelTransition } from '@/shared/hooks/usePanelTransition';
import { commonStrings } from '@/shared/strings/common';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { radii, shadows, spacing } from '@/shared/theme/tokens';

import type { PanelProps } from './SheetPanel';

const PANEL_WIDTH = 320;

interface PopoverPanelProps extends PanelProps {
  anchorRef: RefObject<View | null>;
}

/** A panel under its anchor, or above an anchor in the lower half of the window. */
export function PopoverPanel({
  anchorRef,
  isOpen,
  title,
  onDismiss,
  onClosed,
  children,
}: PopoverPanelProps): ReactElement {
  const styles = useStyles();
  const [position, setPosition] = useState<ViewStyle | null>(null);
  const { panelRef, openFraction } = usePanelTransition(isOpen, onClosed);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: openFraction.get() }));

  function handleWindowLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    anchorRef.current?.measureInWindow((x, y, width, height) => {
      const opensDownward = y < layout.height / 2;
      const offset = (opensDownward ? y + height : layout.height - y) + spacing.sm;
      setPosition({
        [opensDownward ? 'top' : 'bottom']: offset,
        left: clamp(x + width - PANEL_WIDTH, spacing.md, layout.width - PANEL_WIDTH - spacing.md),
        maxHeight: layout.height - offset - spacing.xl,
      });
    });
  }

  return (
    <View
      accessibilityViewIsModal
      onAccessibilityEscape={onDismiss}
      onLayout={handleWindowLayout}
      style={StyleSheet.absoluteFill}
    >
      <Pressable
        role="button"
        aria-label={commonStrings.close}
        onPress={() => onDismiss?.()}
        style={StyleSheet.absoluteFill}
      />
      {position && (
        <Animated.View
          ref={panelRef}
          role="dialog"
          aria-label={title}
          style={[styles.panel, !isOpen && styles.closing, position, fadeStyle]}
        >
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        </Animated.View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    position: 'absolute',
    width: PANEL_WIDTH,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: radii.md,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  closing: { pointerEvents: 'none' },
  content: { paddingHorizontal: spacing.md },
}));
