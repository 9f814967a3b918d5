import { chunk } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import { router } from 'expo-router';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CoverThumbnail } from '@/features/drawings';
import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { Touchable } from '@/shared/components/Touchable';
import { commonStrings } from '@/shared/strings/common';
import { yearInReviewStrings } from '@/shared/strings/yearInReview';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { maxFontScales, radii, spacing } from '@/shared/theme/tokens';

import type { YearSummary } from '../types';
import { formatIsoMonth } from '../utils/yearSummary';

const MONTH_INDEX_ROWS = chunk(range(12), 4);
const MIN_COVER_HEIGHT = 52;

interface MonthGridProps {
  summary: YearSummary;
}

export function MonthGrid({ summary }: MonthGridProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.grid}>
      {MONTH_INDEX_ROWS.map((monthIndexes) => (
        <View key={monthIndexes[0]} style={styles.row}>
          {monthIndexes.map((monthIndex) => (
            <MonthTile key={monthIndex} summary={summary} monthIndex={monthIndex} />
          ))}
        </View>
      ))}
    </View>
  );
}

interface MonthTileProps extends MonthGridProps {
  monthIndex: number;
}

function MonthTile({ summary, monthIndex }: MonthTileProps): ReactElement {
  const styles = useStyles();
  const { drawingCount, coverId } = summary.months[monthIndex];
  const monthName = commonStrings.monthNames[monthIndex];
  const label = yearInReviewStrings.formatMonthLabel(monthName, drawingCount);
  const month = formatIsoMonth(summary.year, monthIndex);
  const content = (
    <>
      <View style={styles.cover}>
        {coverId !== null && <CoverThumbnail drawingId={coverId} style={styles.image} />}
        {coverId === null && drawingCount > 0 && <Icon icon={Images} color="textSecondary" />}
      </View>
      <AppText
        variant="caption"
        weight="semibold"
        color="textSecondary"
        maxFontSizeMultiplier={maxFontScales.bar}
      >
        {yearInReviewStrings.formatShortMonth(monthName)}
      </AppText>
    </>
  );

  return drawingCount > 0 ? (
    <Touchable
      aria-label={label}
      onPress={() => router.navigate({ pathname: '/all', params: { month } })}
      style={styles.tile}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible aria-label={label} style={styles.tile}>
      {content}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexGrow: 1, gap: spacing.sm },
  row: { flexGrow: 1, flexDirection: 'row', gap: spacing.sm },
  tile: { flex: 1, gap: spacing.xs },
  cover: {
    flexGrow: 1,
    minHeight: MIN_COVER_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
    backgroundColor: colors.surfaceInset,
  },
  image: {
    position: 'absolute',
    inset: 0,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.imageOutline,
    borderRadius: radii.sm,
  },
}));
