import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/shared/theme/tokens';

import { AppText } from './AppText';

interface ListSectionProps {
  title: string;
  children: ReactNode;
}

export function ListSection({ title, children }: ListSectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="caption" weight="semibold" color="textSecondary">
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.lg },
});
