import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useHasLargeText } from '@/shared/hooks/accessibility';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { type ColorName, sizes, spacing } from '@/shared/theme/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface ListItemProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  color?: ColorName;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** A current value or an action's name. It follows `trailing`, or goes under `title` with large text. */
  value?: string;
  hasChevron?: boolean;
  hasSeparator?: boolean;
  disabled?: boolean;
  onPress?: () => void;
}

export function ListItem({
  title,
  subtitle,
  icon,
  color,
  leading,
  trailing,
  value,
  hasChevron = false,
  hasSeparator = true,
  disabled,
  onPress,
}: ListItemProps): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const hasInlineValue = value !== undefined && !hasLargeText;
  const rowStyle = [
    styles.row,
    hasInlineValue && styles.valueRow,
    hasSeparator && styles.separator,
  ];
  const content = (
    <>
      {leading}
      {icon && <Icon icon={icon} color={color} />}
      <View style={hasInlineValue && subtitle === undefined ? styles.valueLabel : styles.text}>
        <AppText weight="medium" color={color}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        )}
        {value !== undefined && hasLargeText && <AppText color="textSecondary">{value}</AppText>}
      </View>
      {trailing}
      {hasInlineValue && (
        <AppText color="textSecondary" style={styles.value}>
          {value}
        </AppText>
      )}
      {hasChevron && <Icon icon={ChevronRight} size={sizes.smallIcon} color="controlBorder" />}
    </>
  );

  return onPress ? (
    <Touchable disabled={disabled} onPress={() => onPress()} style={rowStyle}>
      {content}
    </Touchable>
  ) : (
    <View style={rowStyle}>{content}</View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: sizes.controlHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  valueRow: { gap: spacing.sm },
  separator: { borderBottomWidth: 1, borderBottomColor: colors.separator },
  text: { flex: 1, paddingVertical: spacing.sm },
  valueLabel: { flexGrow: 1, paddingVertical: spacing.sm },
  value: {
    flexShrink: 1,
    paddingVertical: spacing.sm,
    textAlign: 'right',
  },
}));
