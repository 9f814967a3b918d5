import type { ReactElement } from 'react';

import { LookTogetherScreen } from '@/features/look-together';

export default function LookTogetherRoute(): ReactElement {
  return <LookTogetherScreen />;
}
