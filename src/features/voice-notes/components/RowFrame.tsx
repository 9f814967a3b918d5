import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { type ColorName, maxFontScales, radii, sizes, spacing } from '@/shared/theme/tokens';
import { useColors } from '@/shared/theme/useColors';

const ROW_PADDING = (sizes.controlHeight - sizes.touchTarget) / 2;

interface RowFrameProps {
  children?: ReactNode;
  /** An icon button at the end of the row. */
  action?: ReactNode;
}

/** Gives every state of the row the same shape, so the screen does not shift between them. */
export function RowFrame({ children, action }: RowFrameProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.frame}>
      <View style={[styles.content, !action && styles.endPadding]}>{children}</View>
      {action}
    </View>
  );
}

interface RowIconProps {
  icon: LucideIcon;
  /** Fills the circle and makes the icon solid. Without it, both are muted. */
  fill?: ColorName;
}

export function RowIcon({ icon, fill }: RowIconProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();

  return (
    <View style={[styles.circle, { backgroundColor: colors[fill ?? 'surfaceRaised'] }]}>
      {fill ? (
        <Icon icon={icon} size={16} color="textInverse" fill="textInverse" />
      ) : (
        <Icon icon={icon} size={20} />
      )}
    </View>
  );
}

interface RowTimeProps {
  children: string;
}

export function RowTime({ children }: RowTimeProps): ReactElement {
  const styles = useStyles();

  return (
    <AppText
      variant="caption"
      color="textSecondary"
      maxFontSizeMultiplier={maxFontScales.bar}
      style={styles.time}
    >
      {children}
    </AppText>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    minHeight: sizes.controlHeight,
    flexDirection: 'row',
    alignItems: 'center',
    padding: ROW_PADDING,
    borderRadius: sizes.controlHeight / 2,
    backgroundColor: colors.surfaceInset,
  },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12 },
  endPadding: { paddingRight: spacing.md },
  circle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  time: { fontVariant: ['tabular-nums'] },
}));
