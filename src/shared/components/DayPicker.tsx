import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/lib/services/context';
import type { DatePickerProps } from '@/lib/services/system';
import { useToday } from '@/shared/hooks/appState';
import { spacing } from '@/shared/theme/tokens';
import { useColors } from '@/shared/theme/useColors';

/** The system's date picker, limited to days up to today. */
export function DayPicker(props: Pick<DatePickerProps, 'value' | 'onChange'>): ReactElement {
  const { DatePicker } = useServices().system;
  const colors = useColors();
  const today = useToday();

  return (
    <View style={styles.picker}>
      <DatePicker maximumDate={today} textColor={colors.textPrimary} {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { alignItems: 'center', marginBottom: spacing.md },
});
