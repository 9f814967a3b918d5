import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { commonStrings } from '@/shared/strings/common';
import { yearInReviewStrings } from '@/shared/strings/yearInReview';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { maxFontScales, spacing } from '@/shared/theme/tokens';

import { findBusiestMonth } from '../utils/findBusiestMonth';

const BAR_TO_WINDOW_HEIGHT_RATIO = 0.18;
const MIN_BAR_HEIGHT = 2;

interface MonthlyChartProps {
  monthlyCounts: number[];
}

export function MonthlyChart({ monthlyCounts }: MonthlyChartProps): ReactElement {
  const styles = useStyles();
  const maxBarHeight = useWindowDimensions().height * BAR_TO_WINDOW_HEIGHT_RATIO;
  const busiestMonth = findBusiestMonth(monthlyCounts);

  return (
    <View style={styles.chart}>
      <AppText role="heading" variant="body" weight="semibold">
        {yearInReviewStrings.chartTitle}
      </AppText>
      <View style={styles.columns}>
        {commonStrings.monthNames.map((monthName, monthIndex) => {
          const drawingCount = monthlyCounts[monthIndex];
          const height = (maxBarHeight * drawingCount) / busiestMonth.drawingCount;
          const isBusiest = monthIndex === busiestMonth.monthIndex;
          return (
            <View
              key={monthName}
              accessible
              aria-label={yearInReviewStrings.formatMonthLabel(monthName, drawingCount)}
              style={styles.column}
            >
              {drawingCount > 0 && <ChartLabel text={String(drawingCount)} />}
              <View style={[styles.bar, isBusiest && styles.busiestBar, { height }]} />
              <ChartLabel text={monthName[0]} />
            </View>
          );
        })}
      </View>
    </View>
  );
}

interface ChartLabelProps {
  text: string;
}

function ChartLabel({ text }: ChartLabelProps): ReactElement {
  return (
    <AppText
      variant="caption"
      color="textSecondary"
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={maxFontScales.bar}
    >
      {text}
    </AppText>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chart: { gap: spacing.sm, marginTop: spacing.sm },
  columns: { flexDirection: 'row', alignItems: 'flex-end', marginHorizontal: -spacing.xs },
  column: { flex: 1, alignItems: 'center', gap: spacing.xs },
  bar: {
    width: '72%',
    minHeight: MIN_BAR_HEIGHT,
    borderRadius: 5,
    backgroundColor: colors.controlBorder,
  },
  busiestBar: { backgroundColor: colors.highlight },
}));
