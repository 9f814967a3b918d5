import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { Touchable } from '@/shared/components/Touchable';
import { sizes, spacing } from '@/shared/theme/tokens';

import { RowFrame, RowIcon } from './RowFrame';

interface PromptRowProps {
  icon: LucideIcon;
  title: string;
  message: string;
  actionLabel?: string;
  trailingIcon?: LucideIcon;
  onPress?: () => void;
}

/** The row for every state that has no playable voice note. */
export function PromptRow({
  icon,
  title,
  message,
  actionLabel,
  trailingIcon,
  onPress,
}: PromptRowProps): ReactElement {
  const row = (
    <RowFrame>
      <RowIcon icon={icon} />
      <View style={styles.text}>
        <AppText weight="medium">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {message}
        </AppText>
        {actionLabel !== undefined && (
          <AppText weight="semibold" style={styles.action}>
            {actionLabel}
          </AppText>
        )}
      </View>
      {trailingIcon && <Icon icon={trailingIcon} size={sizes.smallIcon} color="textSecondary" />}
    </RowFrame>
  );

  return onPress ? <Touchable onPress={() => onPress()}>{row}</Touchable> : row;
}

const styles = StyleSheet.create({
  text: { flex: 1 },
  action: { marginVertical: spacing.xs, textDecorationLine: 'underline' },
});
