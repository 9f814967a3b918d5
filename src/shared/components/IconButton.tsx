import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { radii, sizes } from '@/shared/theme/tokens';

import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: LucideIcon;
  /** The accessibility label. */
  label: string;
  variant?: 'plain' | 'surface' | 'filled';
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const styles = useStyles();

  return (
    <Touchable
      aria-label={label}
      style={[styles.button, variant !== 'plain' && styles[variant], style]}
      {...touchableProps}
    >
      <Icon icon={icon} color={variant === 'filled' ? 'textInverse' : 'textPrimary'} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  surface: { backgroundColor: colors.surface },
  filled: { backgroundColor: colors.textPrimary },
}));
