import BookHeart from 'lucide-react-native/icons/book-heart';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { openAlbumBuilder } from '@/features/export';
import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { ToastSlot } from '@/shared/feedback/ToastSlot';
import { yearInReviewStrings } from '@/shared/strings/yearInReview';
import { sizes, spacing } from '@/shared/theme/tokens';

import type { YearReview } from '../types';
import { MonthGrid } from './MonthGrid';
import { YearCover } from './YearCover';
import { YearTotals } from './YearTotals';

/** The covers and the chart grow to fill the window, and scroll when they do not fit. */
export function YearSummaryView({ artistName, ages, summary }: YearReview): ReactElement {
  const { width, height } = useWindowDimensions();
  const { year, drawingCount, unknownMonth } = summary;
  const yearCoverId = unknownMonth.drawingCount === drawingCount ? unknownMonth.coverId : null;
  const hasColumns = width > height && yearCoverId === null;

  return (
    <>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <AppText role="heading" variant="display" typeface="title">
          {yearInReviewStrings.formatHeading(artistName)}
        </AppText>
        {ages !== null && <AppText color="textSecondary">{ages}</AppText>}
        <View style={[styles.sections, hasColumns && styles.row]}>
          <View style={[styles.covers, hasColumns && styles.coversColumn]}>
            {yearCoverId === null ? (
              <MonthGrid summary={summary} />
            ) : (
              <YearCover id={yearCoverId} />
            )}
          </View>
          <View style={[yearCoverId === null && styles.totals, hasColumns && styles.totalsColumn]}>
            <YearTotals summary={summary} />
          </View>
        </View>
      </ScrollView>
      <ToastSlot />
      <View style={styles.footer}>
        <Button
          icon={BookHeart}
          label={yearInReviewStrings.formatMakeAlbum(year)}
          onPress={() => openAlbumBuilder({ year })}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.sm },
  sections: { flexGrow: 1, gap: spacing.md, marginTop: spacing.md },
  row: { flexDirection: 'row', gap: spacing.lg },
  covers: { flexGrow: 4 },
  totals: { flexGrow: 1 },
  coversColumn: { flexBasis: 0, flexGrow: 2 },
  totalsColumn: { flexBasis: 0 },
  footer: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: sizes.screenMargin,
    paddingVertical: spacing.sm,
  },
});
