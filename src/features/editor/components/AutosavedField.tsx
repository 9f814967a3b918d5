import { type ComponentProps, type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { countGraphemes } from 'unicode-segmenter/grapheme';

import type { Drawing } from '@/lib/database/schema/records';
import { AppText } from '@/shared/components/AppText';
import { LimitedTextInput } from '@/shared/components/LimitedTextInput';
import { commonStrings } from '@/shared/strings/common';
import { sizes, spacing } from '@/shared/theme/tokens';

import { useAutosavedText } from '../hooks/useAutosavedText';
import type { TextField } from '../types';

/** The fraction of `maxLength` from which the length is shown. */
const COUNTER_THRESHOLD = 0.8;

type InputProps = Omit<ComponentProps<typeof LimitedTextInput>, 'value' | 'onChangeText'>;

interface AutosavedFieldProps extends InputProps {
  drawing: Drawing;
  field: TextField;
  /** If false, long text still wraps, but Return ends editing. */
  allowsLineBreaks: boolean;
}

/** A field that grows with its text, so that the enclosing scroll view keeps the caret visible. */
export function AutosavedField({
  drawing,
  field,
  allowsLineBreaks,
  maxLength,
  ...inputProps
}: AutosavedFieldProps): ReactElement {
  const { text, setText, saveDraft } = useAutosavedText(drawing, field);
  const [isFocused, setIsFocused] = useState(false);
  const graphemeCount = countGraphemes(text);

  function handleBlur(): void {
    setIsFocused(false);
    saveDraft();
  }

  return (
    <>
      <LimitedTextInput
        multiline
        scrollEnabled={false}
        value={text}
        maxLength={maxLength}
        returnKeyType={allowsLineBreaks ? 'default' : 'done'}
        submitBehavior={allowsLineBreaks ? 'newline' : 'blurAndSubmit'}
        onChangeText={(value) => setText(allowsLineBreaks ? value : value.replace(/[\r\n]+/g, ' '))}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        style={styles.input}
        {...inputProps}
      />
      {isFocused && graphemeCount >= maxLength * COUNTER_THRESHOLD && (
        <AppText variant="caption" color="textSecondary" style={styles.counter}>
          {commonStrings.formatProgress(graphemeCount, maxLength)}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: sizes.touchTarget, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  counter: { alignSelf: 'flex-end', fontVariant: ['tabular-nums'] },
});
