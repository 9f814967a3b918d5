import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { AppProviders } from '@/AppProviders';
import type { Services } from '@/lib/services/types';

const routeContext = require.context('./app');

interface AppRootProps {
  services: Services;
}

export function AppRoot({ services }: AppRootProps): ReactElement {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
