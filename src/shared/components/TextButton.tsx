import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, maxFontScales, sizes, spacing } from '@/shared/theme/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface TextButtonProps extends TouchableProps {
  label: string;
  icon?: LucideIcon;
  color?: ColorName;
  weight?: 'medium' | 'semibold';
}

export function TextButton({
  label,
  icon,
  color,
  weight = 'semibold',
  style,
  ...touchableProps
}: TextButtonProps): ReactElement {
  return (
    <Touchable style={[styles.button, style]} {...touchableProps}>
      {icon && <Icon icon={icon} size={20} color={color} />}
      <AppText weight={weight} color={color} maxFontSizeMultiplier={maxFontScales.bar}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: spacing.sm,
  },
});
