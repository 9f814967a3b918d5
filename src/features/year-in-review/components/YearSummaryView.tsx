import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Artist } from '@/lib/database/schema/records';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { useToday } from '@/shared/hooks/useToday';
import { commonStrings } from '@/shared/strings/common';
import { yearInReviewStrings } from '@/shared/strings/yearInReview';
import { parseCalendarDate } from '@/shared/utils/calendarDate';
import { navigateBack } from '@/shared/utils/navigation';

import { useYearSummary } from '../hooks/useYearSummary';
import { FeaturedDrawings } from './FeaturedDrawings';
import { MonthlyChart } from './MonthlyChart';
import { YearStepper } from './YearStepper';
import { YearTotals } from './YearTotals';

interface YearSummaryViewProps {
  artist: Artist;
}

export function YearSummaryView({ artist }: YearSummaryViewProps): ReactElement | null {
  const currentYear = parseCalendarDate(useToday()).getFullYear();
  const [selectedYear, setSelectedYear] = useState(currentYear);
  const summary = useYearSummary(artist.id, selectedYear);
  if (!summary) return null;

  const { year, monthlyCounts, featuredDrawings, firstDrawnYear, lastDrawnYear } = summary;
  return (
    <>
      <YearStepper
        year={selectedYear}
        minYear={firstDrawnYear ?? currentYear}
        maxYear={Math.max(currentYear, lastDrawnYear ?? currentYear)}
        onChange={setSelectedYear}
      />
      {featuredDrawings.length > 0 ? (
        <ScrollContent contentContainerStyle={styles.content}>
          <FeaturedDrawings drawings={featuredDrawings} />
          <YearTotals artistName={artist.name} monthlyCounts={monthlyCounts} />
          <MonthlyChart monthlyCounts={monthlyCounts} />
        </ScrollContent>
      ) : (
        <EmptyState
          icon={CalendarDays}
          title={yearInReviewStrings.formatEmptyTitle(year)}
          message={yearInReviewStrings.formatEmptyMessage(artist.name)}
        >
          {lastDrawnYear === null ? (
            <Button label={commonStrings.backToSketchbook} onPress={navigateBack} />
          ) : (
            <Button
              label={yearInReviewStrings.formatShowYear(lastDrawnYear)}
              onPress={() => setSelectedYear(lastDrawnYear)}
            />
          )}
        </EmptyState>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: 14 },
});
