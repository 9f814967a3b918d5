import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { maxFontScales, radii, sizes, spacing } from '@/shared/theme/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface NoticeProps {
  icon?: LucideIcon;
  message: string;
  actionLabel: string;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

/** A quiet bar that states a lasting condition and leads to its remedy. */
export function Notice({ icon, message, actionLabel, style, onPress }: NoticeProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={style}>
      <Touchable onPress={() => onPress()} style={styles.notice}>
        {icon && <Icon icon={icon} size={sizes.smallIcon} />}
        <View style={styles.content}>
          <AppText
            variant="caption"
            maxFontSizeMultiplier={maxFontScales.bar}
            style={styles.message}
          >
            {message}
          </AppText>
          <View style={styles.action}>
            <AppText variant="caption" weight="semibold" maxFontSizeMultiplier={maxFontScales.bar}>
              {actionLabel}
            </AppText>
            <Icon icon={ChevronRight} size={16} />
          </View>
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  notice: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: 12,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.surfaceInset,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: 2,
  },
  message: { flexGrow: 1, flexShrink: 1 },
  action: { flexDirection: 'row', alignItems: 'center', gap: 2 },
}));
