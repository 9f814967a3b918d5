import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { premiumStrings } from '@/shared/strings/premium';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { maxFontScales, radii, spacing } from '@/shared/theme/tokens';

export function PremiumBadge(): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.badge}>
      <Icon icon={Lock} size={13} color="textOnHighlight" />
      <AppText
        variant="caption"
        weight="semibold"
        color="textOnHighlight"
        maxFontSizeMultiplier={maxFontScales.bar}
      >
        {premiumStrings.title}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.full,
    backgroundColor: colors.highlight,
  },
}));
