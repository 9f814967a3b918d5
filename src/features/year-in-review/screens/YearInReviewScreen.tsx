import type { ReactElement } from 'react';

import { useActiveArtist } from '@/features/artists';
import { NavigationHeader } from '@/shared/components/NavigationHeader';
import { Screen } from '@/shared/components/Screen';
import { yearInReviewStrings } from '@/shared/strings/yearInReview';

import { YearSummaryView } from '../components/YearSummaryView';

export function YearInReviewScreen(): ReactElement {
  const artist = useActiveArtist();

  return (
    <Screen hasBottomInset={false}>
      <NavigationHeader title={yearInReviewStrings.title} />
      {artist && <YearSummaryView artist={artist} />}
    </Screen>
  );
}
