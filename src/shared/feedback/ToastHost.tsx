import { usePathname } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { AppText } from '@/shared/components/AppText';
import { TextButton } from '@/shared/components/TextButton';
import { Touchable } from '@/shared/components/Touchable';
import { useKeyboardHeight } from '@/shared/hooks/useKeyboardHeight';
import { commonStrings } from '@/shared/strings/common';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { shadows, sizes, spacing } from '@/shared/theme/tokens';

import { dismissToast, toastStore } from './toast';

const MESSAGE_DURATION_MS = 5000;
const ACTION_DURATION_MS = 9000;
/** Keeps the toast above a bottom toolbar or button. */
const BOTTOM_OFFSET = 72;
/** Puts the toast over the page slider instead of the caption, because a swipe still turns pages. */
const SKETCHBOOK_BOTTOM_OFFSET = spacing.sm;

export function ToastHost(): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const bottomOffset = usePathname() === '/' ? SKETCHBOOK_BOTTOM_OFFSET : BOTTOM_OFFSET;
  const { toast, openSheetCount } = useStore(toastStore);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(dismissToast, toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, action } = toast;
  const bottom = Math.max(insets.bottom + bottomOffset, keyboardHeight + spacing.md);
  const position = openSheetCount > 0 ? { top: insets.top + spacing.sm } : { bottom };

  function handleActionPress(): void {
    dismissToast();
    action?.onPress();
  }

  return (
    <View style={[styles.container, position]}>
      <Animated.View key={message} role="alert" entering={FadeInDown} style={styles.pill}>
        <Touchable
          accessibilityHint={commonStrings.dismissHint}
          onPress={dismissToast}
          style={styles.message}
        >
          <AppText weight="medium" color="textInverse">
            {message}
          </AppText>
        </Touchable>
        {action && (
          <TextButton
            label={action.label}
            color="textInverse"
            onPress={handleActionPress}
            style={styles.action}
          />
        )}
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  pill: {
    flexShrink: 1,
    maxWidth: sizes.maxContentWidth,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: 24,
    backgroundColor: colors.textPrimary,
    boxShadow: shadows.raised,
  },
  message: { flexShrink: 1, paddingHorizontal: 20, paddingVertical: 13 },
  action: {
    alignSelf: 'stretch',
    paddingLeft: spacing.md,
    paddingRight: 20,
    borderLeftWidth: 1,
    borderLeftColor: colors.controlBorder,
  },
}));
