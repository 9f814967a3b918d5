import { notifyManager, type Query, QueryClient } from '@tanstack/react-query';

import { type DatabaseChange, type Dependency, isAffectedByChanges } from '@/lib/database/changes';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { dependencies?: Dependency[] };
  }
}

// Queries that resolve together then render in one commit. The default timer gives each its own.
// docs/performance.md has the measurement.
notifyManager.setScheduler((notifyObservers) => queueMicrotask(notifyObservers));

interface QueryClientOptions {
  /** Receives the error of each failed mutation that has no `onError` of its own. */
  onMutationError: (error: Error) => void;
}

export function createQueryClient({ onMutationError }: QueryClientOptions): QueryClient {
  return new QueryClient({
    // The default network mode would pause local reads and writes while the device is offline.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity },
      mutations: { networkMode: 'always', onError: (error) => onMutationError(error) },
    },
  });
}

export function invalidateAffectedQueries(
  queryClient: QueryClient,
  changes: DatabaseChange[],
): void {
  function isAffected(query: Query): boolean {
    return isAffectedByChanges(query.meta?.dependencies ?? [], changes);
  }

  // Removing unobserved results keeps a screen from mounting with outdated data.
  queryClient.removeQueries({
    predicate: (query) =>
      query.getObserversCount() === 0 && query.state.status === 'success' && isAffected(query),
  });
  void queryClient.invalidateQueries({ predicate: isAffected });
}
