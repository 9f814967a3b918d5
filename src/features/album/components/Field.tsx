import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { spacing } from '@/shared/theme/tokens';

interface FieldProps {
  label: string;
  children: ReactNode;
}

export function Field({ label, children }: FieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <AppText role="heading" variant="caption" weight="semibold" color="textSecondary">
        {label}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm, marginTop: spacing.md },
});
