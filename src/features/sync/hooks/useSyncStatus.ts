import { useStore } from 'zustand';

import { useDatabaseQuery } from '@/lib/query/useDatabaseQuery';

import { syncQueryKeys } from '../queryKeys';
import {
  readSyncStatus,
  SYNC_STATUS_DEPENDENCIES,
  type SyncStatus,
  unsavedFailureStore,
} from '../services/syncStatus';

/** Returns null while sync is off. */
export function useSyncStatus(): SyncStatus | null | undefined {
  const { failure } = useStore(unsavedFailureStore);
  const status = useDatabaseQuery({
    queryKey: syncQueryKeys.status,
    dependencies: SYNC_STATUS_DEPENDENCIES,
    read: readSyncStatus,
  });
  return status && failure ? { ...status, kind: failure } : status;
}
