import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { type ColorName, sizes, spacing } from '@/shared/theme/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ListItemProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  color?: ColorName;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** The current value of the property that `title` names, after `trailing`. */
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
  const rowStyle = [
    styles.row,
    value !== undefined && styles.valueRow,
    hasSeparator && styles.separator,
  ];
  const content = (
    <>
      {leading}
      {icon && <Icon icon={icon} color={color} />}
      <View style={value === undefined ? styles.text : styles.valueLabel}>
        <AppText weight="medium" color={color}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
      {value !== undefined && (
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
