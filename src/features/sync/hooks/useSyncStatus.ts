import { useDatabaseQuery } from '@/lib/query/useDatabaseQuery';

import { readSyncStatus, SYNC_STATUS_DEPENDENCIES, type SyncStatus } from '../services/syncStatus';

/** Returns null while sync is off. */
export function useSyncStatus(): SyncStatus | null | undefined {
  return useDatabaseQuery({
    queryKey: ['sync', 'status'],
    dependencies: SYNC_STATUS_DEPENDENCIES,
    read: readSyncStatus,
  });
}
