import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { commonStrings } from '@/shared/strings/common';
import { maxFontScales, sizes, spacing } from '@/shared/theme/tokens';
import { navigateBack } from '@/shared/utils/navigation';

import { AppText } from './AppText';
import { TextButton } from './TextButton';

interface NavigationHeaderProps {
  title?: string;
  /** Replaces the Back button. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function NavigationHeader({
  title,
  leading,
  trailing,
}: NavigationHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {leading ?? (
          <TextButton
            icon={ChevronLeft}
            label={commonStrings.back}
            weight="medium"
            onPress={navigateBack}
          />
        )}
      </View>
      {title !== undefined && (
        <AppText
          role="heading"
          variant="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontScales.bar}
          style={styles.title}
        >
          {title}
        </AppText>
      )}
      <View style={[styles.side, styles.trailing]}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.headerHeight,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
  },
  side: { flex: 1, minWidth: 88, flexDirection: 'row', alignItems: 'center' },
  trailing: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
});
