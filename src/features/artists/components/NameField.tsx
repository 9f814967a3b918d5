import { type ReactElement, useEffect, useRef } from 'react';
import { AccessibilityInfo, type TextInput } from 'react-native';

import { MAX_NAME_LENGTH } from '@/lib/database/syncedFields';
import { AppText } from '@/shared/components/AppText';
import { LimitedTextInput } from '@/shared/components/LimitedTextInput';
import { artistStrings } from '@/shared/strings/artists';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { fontWeights, sizes, spacing } from '@/shared/theme/tokens';

interface NameFieldProps {
  name: string;
  /** Each increase focuses the field, which also scrolls it into view. */
  errorCount: number;
  onChange: (name: string) => void;
}

export function NameField({ name, errorCount, onChange }: NameFieldProps): ReactElement {
  const styles = useStyles();
  const inputRef = useRef<TextInput>(null);

  useEffect(() => {
    if (errorCount === 0) return;
    inputRef.current?.focus();
    AccessibilityInfo.announceForAccessibility(artistStrings.nameRequired);
  }, [errorCount]);

  return (
    <>
      <LimitedTextInput
        ref={inputRef}
        aria-label={artistStrings.name}
        placeholder={artistStrings.namePlaceholder}
        value={name}
        maxLength={MAX_NAME_LENGTH}
        variant="heading"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={onChange}
        style={[
          styles.input,
          name === '' && styles.emptyInput,
          errorCount > 0 && styles.invalidInput,
        ]}
      />
      {errorCount > 0 && (
        <AppText variant="caption" color="destructive" style={styles.error}>
          {artistStrings.nameRequired}
        </AppText>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    minHeight: sizes.touchTarget,
    borderBottomWidth: 1,
    borderBottomColor: colors.textPrimary,
    fontWeight: fontWeights.regular,
  },
  emptyInput: { fontWeight: fontWeights.light },
  invalidInput: { borderBottomColor: colors.destructive },
  error: { marginTop: spacing.xs },
}));
