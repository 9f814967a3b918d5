import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { createQueryClient, invalidateAffectedQueries } from '@/lib/query/queryClient';
import { ServicesContext } from '@/lib/services/context';
import type { Services } from '@/lib/services/types';
import { presentError } from '@/shared/feedback/presentError';

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

export function AppProviders({ services, children }: AppProvidersProps): ReactElement {
  const [queryClient] = useState(() => createQueryClient({ onMutationError: presentError }));

  useEffect(
    () =>
      services.database.subscribeToChanges((changes) =>
        invalidateAffectedQueries(queryClient, changes),
      ),
    [services, queryClient],
  );

  return (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}
