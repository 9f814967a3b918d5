import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { useHasLargeText } from '@/shared/hooks/accessibility';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { radii, sizes, spacing } from '@/shared/theme/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Touchable, type TouchableProps } from './Touchable';

interface ButtonProps extends TouchableProps {
  label: string;
  variant?: 'filled' | 'outlined';
  /** Omitted with large text, which needs the space. */
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  variant = 'filled',
  icon,
  isBusy = false,
  onPress,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const contentColor = variant === 'filled' ? 'textInverse' : 'textPrimary';

  return (
    <Touchable
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      style={[styles.button, styles[variant], style]}
      {...touchableProps}
    >
      {isBusy && <Spinner color={contentColor} />}
      {icon && !isBusy && !hasLargeText && <Icon icon={icon} size={20} color={contentColor} />}
      <AppText weight="bold" color={contentColor} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: sizes.controlHeight,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.sm,
  },
  filled: { backgroundColor: colors.textPrimary },
  outlined: { borderWidth: 1, borderColor: colors.controlBorder },
  label: { flexShrink: 1 },
}));
