import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { getMaxFontScale, typefaces, typography } from '@/shared/theme/tokens';
import { useColors } from '@/shared/theme/useColors';
import { limitTextEdit } from '@/shared/utils/limitTextEdit';

interface LimitedTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  value: string;
  /** In graphemes. The native limit counts UTF-16 code units, so it is not used. */
  maxLength: number;
  variant?: keyof typeof typography;
  /** Defaults to the system font. */
  typeface?: keyof typeof typefaces;
  onChangeText: (text: string) => void;
}

export function LimitedTextInput({
  value,
  maxLength,
  variant = 'body',
  typeface,
  onChangeText,
  style,
  ...inputProps
}: LimitedTextInputProps): ReactElement {
  const colors = useColors();
  // A line height moves the text of a single-line iOS field off its vertical center.
  const lineHeight = inputProps.multiline ? typography[variant].lineHeight : undefined;

  return (
    <TextInput
      value={value}
      onChangeText={(text) => onChangeText(limitTextEdit(value, text, maxLength))}
      placeholderTextColor={colors.textSecondary}
      selectionColor={colors.controlBorder}
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[
        { ...typography[variant], lineHeight, color: colors.textPrimary },
        typeface && typefaces[typeface],
        style,
      ]}
      {...inputProps}
    />
  );
}
