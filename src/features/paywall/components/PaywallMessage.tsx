import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { maxFontScales, radii, sizes, spacing } from '@/shared/theme/tokens';

interface PaywallMessageProps {
  text: string;
}

export function PaywallMessage({ text }: PaywallMessageProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.message}>
      <Icon icon={Info} size={sizes.smallIcon} color="textOnHighlight" />
      <AppText
        variant="caption"
        weight="medium"
        color="textOnHighlight"
        maxFontSizeMultiplier={maxFontScales.bar}
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  message: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 12,
    paddingVertical: spacing.sm,
    borderRadius: radii.sm,
    backgroundColor: colors.highlight,
  },
  text: { flex: 1 },
}));
