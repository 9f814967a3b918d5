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
  /** The selectable years, in any order. */
  years: number[];
  onChange: (year: number) => void;
}

export function YearStepper({ year, years, onChange }: YearStepperProps): ReactElement {
  const earlierYears = years.filter((candidate) => candidate < year);
  const laterYears = years.filter((candidate) => candidate > year);

  return (
    <View style={styles.stepper}>
      <IconButton
        icon={ChevronLeft}
        label={commonStrings.previousYear}
        disabled={earlierYears.length === 0}
        onPress={() => onChange(Math.max(...earlierYears))}
      />
      <AppText role="heading" variant="heading" allowFontScaling={false} style={styles.year}>
        {year}
      </AppText>
      <IconButton
        icon={ChevronRight}
        label={commonStrings.nextYear}
        disabled={laterYears.length === 0}
        onPress={() => onChange(Math.min(...laterYears))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  year: { fontVariant: ['tabular-nums'] },
});
