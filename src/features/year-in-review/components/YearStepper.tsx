import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { IconButton } from '@/shared/components/IconButton';
import { commonStrings } from '@/shared/strings/common';
import { spacing } from '@/shared/theme/tokens';

interface YearStepperProps {
  year: number;
  minYear: number;
  maxYear: number;
  onChange: (year: number) => void;
}

export function YearStepper({ year, minYear, maxYear, onChange }: YearStepperProps): ReactElement {
  return (
    <View style={styles.stepper}>
      <IconButton
        icon={ChevronLeft}
        label={commonStrings.previousYear}
        disabled={year <= minYear}
        onPress={() => onChange(year - 1)}
      />
      <AppText role="heading" variant="display" style={styles.year}>
        {year}
      </AppText>
      <IconButton
        icon={ChevronRight}
        label={commonStrings.nextYear}
        disabled={year >= maxYear}
        onPress={() => onChange(year + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    marginBottom: 12,
  },
  year: { fontVariant: ['tabular-nums'] },
});
