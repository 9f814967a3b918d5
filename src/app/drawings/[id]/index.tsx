import type { ReactElement } from 'react';

import { PageDetailScreen } from '@/features/editor';

export default function PageDetailRoute(): ReactElement {
  return <PageDetailScreen />;
}
