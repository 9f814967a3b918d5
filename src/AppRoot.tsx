import { ExpoRoot } from 'expo-router';
import { type ReactElement, useEffect } from 'react';

import { AppProviders } from '@/AppProviders';
import type { Services } from '@/lib/services/types';
import { runStartupTasks } from '@/runStartupTasks';

const routeContext = require.context('./app');

interface AppRootProps {
  services: Services;
}

export function AppRoot({ services }: AppRootProps): ReactElement {
  useEffect(() => void runStartupTasks(services), [services]);

  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
