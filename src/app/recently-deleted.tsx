import type { ReactElement } from 'react';

import { RecentlyDeletedScreen } from '@/features/gallery';

export default function RecentlyDeletedRoute(): ReactElement {
  return <RecentlyDeletedScreen />;
}
