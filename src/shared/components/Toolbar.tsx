import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { ToastSlot } from '@/shared/feedback/ToastSlot';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { type ColorName, maxFontScales, sizes, spacing } from '@/shared/theme/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface ToolbarProps {
  children: ReactNode;
}

/** A row of `ToolbarButton`s at the bottom of a screen. A toast appears above it. */
export function Toolbar({ children }: ToolbarProps): ReactElement {
  const styles = useStyles();

  return (
    <>
      <ToastSlot />
      <View style={styles.toolbar}>
        <View style={styles.row}>{children}</View>
      </View>
    </>
  );
}

interface ToolbarButtonProps extends TouchableProps {
  icon: LucideIcon;
  label: string;
  color?: ColorName;
}

export function ToolbarButton({
  icon,
  label,
  color,
  style,
  ...touchableProps
}: ToolbarButtonProps): ReactElement {
  const styles = useStyles();

  return (
    <Touchable style={[styles.button, style]} {...touchableProps}>
      <Icon icon={icon} color={color} />
      <AppText
        variant="caption"
        weight="medium"
        color={color}
        maxFontSizeMultiplier={maxFontScales.bar}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toolbar: { alignItems: 'center', borderTopWidth: 1, borderTopColor: colors.separator },
  row: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    flexDirection: 'row',
    justifyContent: 'space-around',
    paddingVertical: spacing.xs,
  },
  button: {
    minWidth: 64,
    minHeight: sizes.controlHeight,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
}));
