import type { ReactElement } from 'react';

import { YearInReviewScreen } from '@/features/year-in-review';

export default function YearInReviewRoute(): ReactElement {
  return <YearInReviewScreen />;
}
