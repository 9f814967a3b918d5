import type { ReactElement } from 'react';

import { NavigationHeader } from '@/shared/components/NavigationHeader';
import { Screen } from '@/shared/components/Screen';

// PLACEHOLDER
export function SketchbookScreen(): ReactElement {
  return (
    <Screen>
      <NavigationHeader title="Sketchbook" />
    </Screen>
  );
}
