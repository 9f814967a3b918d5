import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { Touchable } from '@/shared/components/Touchable';
import { useHasLargeText } from '@/shared/hooks/accessibility';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { maxFontScales, radii, sizes, spacing } from '@/shared/theme/tokens';

interface HeaderChipProps {
  label: string;
  accessibilityLabel: string;
  /** Replaces the chevron. A chip with an avatar is the one that shrinks in a narrow header. */
  avatar?: ReactElement;
  /** Without it, the chip only shows its value. */
  onPress?: () => void;
}

/** A setting of the session, in Capture's header. */
export function HeaderChip({
  label,
  accessibilityLabel,
  avatar,
  onPress,
}: HeaderChipProps): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const targetStyle = [styles.target, avatar && styles.shrinkable];
  const chip = (
    <View style={[styles.chip, avatar && styles.chipWithAvatar]}>
      {avatar}
      <AppText
        weight="semibold"
        numberOfLines={1}
        adjustsFontSizeToFit={!avatar}
        maxFontSizeMultiplier={maxFontScales.bar}
        style={styles.label}
      >
        {label}
      </AppText>
      {!avatar && !hasLargeText && <Icon icon={ChevronDown} size={16} />}
    </View>
  );

  return onPress ? (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={targetStyle}>
      {chip}
    </Touchable>
  ) : (
    <View accessible aria-label={accessibilityLabel} style={targetStyle}>
      {chip}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: 3,
  },
  shrinkable: { flexShrink: 1 },
  chip: {
    minHeight: sizes.chipHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 12,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceInset,
  },
  chipWithAvatar: { gap: 6, paddingLeft: spacing.xs },
  label: { flexShrink: 1, maxWidth: 100 },
}));
