import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { useHasLargeText } from '@/shared/hooks/accessibility';
import { commonStrings } from '@/shared/strings/common';
import { yearInReviewStrings } from '@/shared/strings/yearInReview';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { radii, spacing } from '@/shared/theme/tokens';

import type { YearSummary } from '../types';
import { findBusiestMonthIndex } from '../utils/yearSummary';
import { MonthlyChart } from './MonthlyChart';

interface YearTotalsProps {
  summary: YearSummary;
}

export function YearTotals({ summary }: YearTotalsProps): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const { drawingCount, months, unknownMonth } = summary;
  const busiestIndex = findBusiestMonthIndex(summary);

  return (
    <View style={styles.panel}>
      <View style={[styles.statistics, !hasLargeText && styles.row]}>
        <Statistic
          value={drawingCount.toLocaleString()}
          caption={yearInReviewStrings.formatTotalCaption(drawingCount)}
        />
        {busiestIndex !== null && (
          <Statistic
            value={commonStrings.monthNames[busiestIndex]}
            caption={yearInReviewStrings.formatBusiestCaption(months[busiestIndex].drawingCount)}
            style={hasLargeText ? undefined : styles.trailing}
          />
        )}
      </View>
      {busiestIndex !== null && <MonthlyChart months={months} busiestIndex={busiestIndex} />}
      {unknownMonth.drawingCount > 0 && (
        <AppText variant="caption" color="textSecondary">
          {busiestIndex === null
            ? yearInReviewStrings.noMonths
            : yearInReviewStrings.formatUnknownMonthCount(unknownMonth.drawingCount)}
        </AppText>
      )}
    </View>
  );
}

interface StatisticProps {
  value: string;
  caption: string;
  style?: ViewStyle;
}

function Statistic({ value, caption, style }: StatisticProps): ReactElement {
  return (
    <View accessible aria-label={`${value} ${caption}`} style={style}>
      <AppText variant="title">{value}</AppText>
      <AppText variant="caption" color="textSecondary">
        {caption}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    flexGrow: 1,
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  statistics: { gap: spacing.sm },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  trailing: { alignItems: 'flex-end' },
}));
