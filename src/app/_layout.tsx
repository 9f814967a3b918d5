import { SplashScreen } from 'expo-router';
import type { ReactElement } from 'react';

import { RecoveryGate } from '@/features/recovery';
import { RootNavigator } from '@/RootNavigator';

export { ErrorScreen as ErrorBoundary } from '@/shared/components/ErrorScreen';

void SplashScreen.preventAutoHideAsync();

export default function RootLayout(): ReactElement {
  return (
    <RecoveryGate>
      <RootNavigator />
    </RecoveryGate>
  );
}
