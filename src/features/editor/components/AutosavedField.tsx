import { type ComponentProps, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { countGraphemes } from 'unicode-segmenter/grapheme';

import type { Drawing } from '@/lib/database/schema/records';
import { AppText } from '@/shared/components/AppText';
import { LimitedTextInput } from '@/shared/components/LimitedTextInput';
import { commonStrings } from '@/shared/strings/common';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { sizes, spacing } from '@/shared/theme/tokens';

import { useAutosavedText } from '../hooks/useAutosavedText';
import type { TextField } from '../types';

/** The fraction of `maxLength` from which the length is shown. */
const COUNTER_THRESHOLD = 0.8;

type InputProps = Omit<ComponentProps<typeof LimitedTextInput>, 'value' | 'onChangeText'>;

interface AutosavedFieldProps extends InputProps {
  drawing: Drawing;
  field: TextField;
  /** Returns the text that covers the input while it has no focus, or null to show the input. */
  formatBlurredText?: (text: string) => string | null;
  /** With it, long text still wraps, but the field accepts no line break. */
  onReturn?: () => void;
}

/** A field that grows with its text, so that the enclosing scroll view keeps the caret visible. */
export function AutosavedField({
  drawing,
  field,
  formatBlurredText,
  onReturn,
  ...inputProps
}: AutosavedFieldProps): ReactElement {
  const styles = useStyles();
  const { maxLength, variant, typeface } = inputProps;
  const { text, setText, saveDraft } = useAutosavedText(drawing, field);
  const [isFocused, setIsFocused] = useState(false);
  const graphemeCount = countGraphemes(text);
  const overlayText = formatBlurredText && !isFocused ? formatBlurredText(text) : null;

  function handleBlur(): void {
    setIsFocused(false);
    saveDraft();
  }

  return (
    <View>
      <LimitedTextInput
        multiline
        scrollEnabled={false}
        value={text}
        returnKeyType={onReturn ? 'next' : 'default'}
        submitBehavior={onReturn ? 'submit' : 'newline'}
        // `submitBehavior` overrides this. react-native-web has only the older prop.
        blurOnSubmit={onReturn !== undefined}
        onSubmitEditing={onReturn}
        onChangeText={(value) => setText(onReturn ? value.replace(/[\r\n]+/g, ' ') : value)}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        style={[styles.field, overlayText !== null && StyleSheet.absoluteFill]}
        {...inputProps}
      />
      {overlayText !== null && (
        <View aria-hidden style={[styles.field, styles.overlay]}>
          <AppText variant={variant} typeface={typeface}>
            {overlayText}
          </AppText>
        </View>
      )}
      {isFocused && graphemeCount >= maxLength * COUNTER_THRESHOLD && (
        <AppText variant="caption" color="textSecondary" style={styles.counter}>
          {commonStrings.formatProgress(graphemeCount, maxLength)}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    width: '100%',
    minHeight: sizes.touchTarget,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xs,
  },
  overlay: { backgroundColor: colors.background, pointerEvents: 'none' },
  counter: { alignSelf: 'flex-end', fontVariant: ['tabular-nums'] },
}));
