import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import {
  type ColorName,
  fontWeights,
  getMaxFontScale,
  typefaces,
  typography,
} from '@/shared/theme/tokens';
import { useColors } from '@/shared/theme/useColors';

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  /** Defaults to the system font. */
  typeface?: keyof typeof typefaces;
  weight?: keyof typeof fontWeights;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant = 'label',
  typeface,
  weight,
  color = 'textPrimary',
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useColors();

  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[
        typography[variant],
        { color: colors[color] },
        typeface && typefaces[typeface],
        weight && { fontWeight: fontWeights[weight] },
        isCentered && { textAlign: 'center' },
        // iOS does not shrink a line height, so a frame rounded down gives the text a 4-point font.
        textProps.adjustsFontSizeToFit && { lineHeight: undefined },
        style,
      ]}
      {...textProps}
    />
  );
}
