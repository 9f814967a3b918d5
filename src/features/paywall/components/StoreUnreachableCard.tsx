import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { paywallStrings } from '@/shared/strings/premium';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { radii, spacing } from '@/shared/theme/tokens';

export function StoreUnreachableCard(): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.card}>
      <Icon icon={WifiOff} size={30} />
      <AppText variant="body" weight="semibold" isCentered>
        {paywallStrings.unreachableTitle}
      </AppText>
      <AppText color="textSecondary" isCentered>
        {paywallStrings.unreachableMessage}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    minHeight: 196,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.md,
    backgroundColor: colors.surfaceInset,
  },
}));
