import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useState } from 'react';

import { useActiveArtist } from '@/features/artists';
import type { Artist } from '@/lib/database/schema/records';
import { useDatabaseQuery } from '@/lib/query/useDatabaseQuery';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { IconButton } from '@/shared/components/IconButton';
import { NavigationHeader } from '@/shared/components/NavigationHeader';
import { Screen } from '@/shared/components/Screen';
import { useToday } from '@/shared/hooks/appState';
import { commonStrings } from '@/shared/strings/common';
import { yearInReviewStrings } from '@/shared/strings/yearInReview';
import { getCalendarYear } from '@/shared/utils/calendarDate';
import { navigateBack } from '@/shared/utils/navigation';

import { PosterSheet } from '../components/PosterSheet';
import { YearStepper } from '../components/YearStepper';
import { YearSummaryView } from '../components/YearSummaryView';
import { yearInReviewQueryKeys } from '../queryKeys';
import { listYearSummaries } from '../services/listYearSummaries';
import { formatYearAges, getDefaultYear } from '../utils/yearSummary';

export function YearInReviewScreen(): ReactElement {
  const artist = useActiveArtist();

  return <Screen>{artist ? <ArtistYears artist={artist} /> : <NavigationHeader />}</Screen>;
}

function ArtistYears({ artist }: { artist: Artist }): ReactElement {
  const today = useToday();
  const [selectedYear, setSelectedYear] = useState<number | null>(null);
  const [isPosterOpen, setIsPosterOpen] = useState(false);
  const summaries = useDatabaseQuery({
    queryKey: yearInReviewQueryKeys.summaries(artist.id),
    dependencies: [{ table: 'drawings' }],
    read: (context) => listYearSummaries(context, artist.id),
  });
  if (!summaries) return <NavigationHeader />;

  const drawnYears = summaries.map(({ year }) => year);
  const latestYear = drawnYears.at(-1);
  const year = selectedYear ?? getDefaultYear(today, drawnYears);
  const summary = summaries.find((candidate) => candidate.year === year);
  const ages = formatYearAges(artist.birthday, year, today);

  return (
    <>
      <NavigationHeader
        trailing={
          summary && (
            <IconButton
              icon={Share}
              label={yearInReviewStrings.sharePoster}
              onPress={() => setIsPosterOpen(true)}
            />
          )
        }
      >
        <YearStepper
          year={year}
          years={[...drawnYears, getCalendarYear(today)]}
          onChange={setSelectedYear}
        />
      </NavigationHeader>
      {summary ? (
        <>
          <YearSummaryView artistName={artist.name} ages={ages} summary={summary} />
          <PosterSheet
            artistName={artist.name}
            ages={ages}
            summary={summary}
            isOpen={isPosterOpen}
            onClose={() => setIsPosterOpen(false)}
          />
        </>
      ) : (
        <EmptyState
          icon={CalendarDays}
          title={yearInReviewStrings.formatEmptyTitle(year)}
          message={yearInReviewStrings.formatEmptyMessage(artist.name)}
        >
          {latestYear === undefined ? (
            <Button label={commonStrings.backToSketchbook} onPress={navigateBack} />
          ) : (
            <Button
              label={yearInReviewStrings.formatShowYear(latestYear)}
              onPress={() => setSelectedYear(latestYear)}
            />
          )}
        </EmptyState>
      )}
    </>
  );
}
