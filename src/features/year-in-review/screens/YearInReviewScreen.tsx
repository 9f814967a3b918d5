import type { ReactElement } from 'react';

import { NavigationHeader } from '@/shared/components/NavigationHeader';
import { Screen } from '@/shared/components/Screen';

// PLACEHOLDER
export function YearInReviewScreen(): ReactElement {
  return (
    <Screen>
      <NavigationHeader title="YearInReview" />
    </Screen>
  );
}
