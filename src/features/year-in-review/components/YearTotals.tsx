import { sum } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { commonStrings } from '@/shared/strings/common';
import { yearInReviewStrings } from '@/shared/strings/yearInReview';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { radii, spacing } from '@/shared/theme/tokens';

import { findBusiestMonth } from '../utils/findBusiestMonth';

interface YearTotalsProps {
  artistName: string;
  monthlyCounts: number[];
}

export function YearTotals({ artistName, monthlyCounts }: YearTotalsProps): ReactElement {
  const styles = useStyles();
  const totalCount = sum(monthlyCounts);
  const busiestMonth = findBusiestMonth(monthlyCounts);

  return (
    <View style={styles.row}>
      <Statistic
        value={totalCount.toLocaleString()}
        caption={yearInReviewStrings.formatTotalCaption(totalCount, artistName)}
      />
      <View style={styles.separator} />
      <Statistic
        value={commonStrings.monthNames[busiestMonth.monthIndex]}
        caption={yearInReviewStrings.formatBusiestCaption(busiestMonth.drawingCount)}
      />
    </View>
  );
}

interface StatisticProps {
  value: string;
  caption: string;
}

function Statistic({ value, caption }: StatisticProps): ReactElement {
  const styles = useStyles();

  return (
    <View accessible aria-label={`${value} ${caption}`} style={styles.cell}>
      <AppText variant="title" numberOfLines={1} adjustsFontSizeToFit isCentered>
        {value}
      </AppText>
      <AppText variant="caption" color="textSecondary" isCentered>
        {caption}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    paddingVertical: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  cell: { flex: 1, paddingHorizontal: spacing.xs },
  separator: { width: 1, backgroundColor: colors.separator },
}));
