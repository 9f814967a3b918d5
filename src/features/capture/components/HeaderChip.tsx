import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { Touchable } from '@/shared/components/Touchable';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { maxFontScales, radii, sizes, spacing } from '@/shared/theme/tokens';

interface HeaderChipProps {
  label: string;
  accessibilityLabel: string;
  leading?: ReactNode;
  /** Without it, the chip only shows its value. */
  onPress?: () => void;
}

/** A setting of the session, in Capture's header. */
export function HeaderChip({
  label,
  accessibilityLabel,
  leading,
  onPress,
}: HeaderChipProps): ReactElement {
  const styles = useStyles();
  const chip = (
    <View style={[styles.chip, leading !== undefined && styles.chipWithLeading]}>
      {leading}
      <AppText
        weight="semibold"
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontScales.bar}
        style={styles.label}
      >
        {label}
      </AppText>
      {onPress && <Icon icon={ChevronDown} size={16} />}
    </View>
  );

  return onPress ? (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.target}>
      {chip}
    </Touchable>
  ) : (
    <View accessible aria-label={accessibilityLabel} style={styles.target}>
      {chip}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: {
    minHeight: sizes.touchTarget,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: 3,
  },
  chip: {
    minHeight: sizes.chipHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 12,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceInset,
  },
  chipWithLeading: { paddingLeft: spacing.xs },
  label: { flexShrink: 1, maxWidth: 140 },
}));
