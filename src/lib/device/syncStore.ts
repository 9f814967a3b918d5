import type { SyncStore } from '@/lib/services/syncStore';

export function createSyncStore(): SyncStore {
  return {}; // PLACEHOLDER
}
