import { type ReactElement, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { sizes } from '@/shared/theme/tokens';
import type { CalendarDate } from '@/shared/utils/calendarDate';

import type { GalleryQuery, GalleryResults } from '../types';
import { formatPeriod } from '../utils/galleryQuery';
import { PERIOD_BUTTON_PADDING, PERIOD_BUTTON_WIDTH, PeriodButton } from './PeriodButton';

/** Both fit two lines of text at `maxFontScales.bar`. */
const ROW_HEIGHT = 134;
const SEARCH_ROW_HEIGHT = 62;

/** Returns 0 if there is no period to choose. A search omits the covers, to fit the keyboard. */
export function getPeriodRowHeight({ periods, query }: GalleryResults): number {
  if (periods.length < 2) return 0;
  return query.searchText === null ? ROW_HEIGHT : SEARCH_ROW_HEIGHT;
}

interface PeriodRowProps {
  results: GalleryResults;
  birthday: CalendarDate | null;
  disabled: boolean;
  onSelect: (dates: GalleryQuery['dates']) => void;
}

/** The ages, or the years, that have a matching drawing. A tap on the selected one clears it. */
export function PeriodRow({
  results,
  birthday,
  disabled,
  onSelect,
}: PeriodRowProps): ReactElement | null {
  const scrollRef = useRef<ScrollView>(null);
  const { width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const { dates, searchText } = results.query;
  const selectedYear = dates?.kind === 'period' ? dates.startYear : null;
  const periods = results.periods.filter(
    ({ startYear, matchCount }) => matchCount > 0 || startYear === selectedYear,
  );
  const selectedIndex = periods.findIndex(({ startYear }) => startYear === selectedYear);
  const height = getPeriodRowHeight(results);

  useEffect(() => {
    if (selectedIndex === -1) return;
    const centerX = sizes.screenMargin + (selectedIndex + 0.5) * PERIOD_BUTTON_WIDTH;
    scrollRef.current?.scrollTo({ x: centerX - width / 2, animated: !isMotionReduced });
  }, [selectedIndex, width, isMotionReduced]);

  if (height === 0) return null;

  return (
    <ScrollView
      ref={scrollRef}
      testID="periods"
      horizontal
      scrollsToTop={false}
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.row, { height }]}
      contentContainerStyle={styles.content}
    >
      {periods.map(({ startYear, coverId, matchCount }) => (
        <PeriodButton
          key={startYear}
          label={formatPeriod(startYear, birthday)}
          drawingCount={matchCount}
          coverId={searchText === null ? coverId : null}
          isSelected={startYear === selectedYear}
          disabled={disabled}
          onPress={() =>
            onSelect(startYear === selectedYear ? null : { kind: 'period', startYear })
          }
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  content: { alignItems: 'center', paddingHorizontal: sizes.screenMargin - PERIOD_BUTTON_PADDING },
});
