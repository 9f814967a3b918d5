import type { ReactElement } from 'react';

import { SetupScreen } from '@/features/onboarding';

export default function SetupRoute(): ReactElement {
  return <SetupScreen />;
}
