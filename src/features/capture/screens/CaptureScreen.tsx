import type { ReactElement } from 'react';

import { NavigationHeader } from '@/shared/components/NavigationHeader';
import { Screen } from '@/shared/components/Screen';

// PLACEHOLDER
export function CaptureScreen(): ReactElement {
  return (
    <Screen>
      <NavigationHeader title="Capture" />
    </Screen>
  );
}
