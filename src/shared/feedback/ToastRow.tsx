import { type ReactElement, useEffect, useState } from 'react';
import { Pressable, type StyleProp, View, type ViewStyle } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { AppText } from '@/shared/components/AppText';
import { TextButton } from '@/shared/components/TextButton';
import { useHasLargeText } from '@/shared/hooks/accessibility';
import { commonStrings } from '@/shared/strings/common';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { maxFontScales, sizes, spacing } from '@/shared/theme/tokens';

import { dismissToast, type Toast } from './toast';

/** A tap this soon after the toast appears was aimed at what was there before. */
const INPUT_DELAY_MS = 600;

interface ToastRowProps {
  toast: Toast;
  style?: StyleProp<ViewStyle>;
}

export function ToastRow({ toast: { message, action }, style }: ToastRowProps): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const [acceptsInput, setAcceptsInput] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setAcceptsInput(true), INPUT_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  function handleActionPress(): void {
    dismissToast();
    action?.onPress();
  }

  return (
    <View style={[styles.row, style]}>
      <Animated.View
        role="alert"
        entering={FadeIn}
        style={[styles.pill, !hasLargeText && styles.horizontalPill]}
      >
        <Pressable
          role="button"
          accessibilityHint={commonStrings.dismissHint}
          disabled={!acceptsInput}
          onPress={dismissToast}
          style={styles.message}
        >
          <AppText weight="medium" color="textInverse" maxFontSizeMultiplier={maxFontScales.bar}>
            {message}
          </AppText>
        </Pressable>
        {action && (
          <TextButton
            label={action.label}
            color="textInverse"
            disabled={!acceptsInput}
            onPress={handleActionPress}
            style={hasLargeText ? styles.actionBelow : styles.actionBeside}
          />
        )}
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    pointerEvents: 'box-none',
  },
  pill: {
    flexShrink: 1,
    maxWidth: sizes.maxContentWidth,
    borderRadius: 24,
    backgroundColor: colors.textPrimary,
  },
  horizontalPill: { flexDirection: 'row', alignItems: 'center' },
  message: { flexShrink: 1, paddingHorizontal: 20, paddingVertical: 12 },
  actionBelow: {
    justifyContent: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.controlBorder,
  },
  actionBeside: {
    alignSelf: 'stretch',
    paddingLeft: spacing.md,
    paddingRight: 20,
    borderLeftWidth: 1,
    borderLeftColor: colors.controlBorder,
  },
}));
