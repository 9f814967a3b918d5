import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { Icon } from '@/shared/components/Icon';
import { Touchable, type TouchableProps } from '@/shared/components/Touchable';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { radii } from '@/shared/theme/tokens';

export const LARGE_BUTTON_SIZE = 76;

interface LargeButtonProps extends Omit<TouchableProps, 'style'> {
  icon: LucideIcon;
  /** The accessibility label. */
  label: string;
  isFilled?: boolean;
}

/** An icon button with a touch target large enough for a toddler. */
export function LargeButton({
  icon,
  label,
  isFilled = false,
  ...touchableProps
}: LargeButtonProps): ReactElement {
  const styles = useStyles();
  const iconColor = isFilled ? 'textOnHighlight' : undefined;

  return (
    <Touchable
      aria-label={label}
      style={[styles.button, isFilled && styles.filled]}
      {...touchableProps}
    >
      <Icon icon={icon} size={34} color={iconColor} fill={iconColor} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: LARGE_BUTTON_SIZE,
    height: LARGE_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  filled: { backgroundColor: colors.highlight },
}));
