import type { FileStore } from '@/lib/services/fileStore';
import type { SyncStore } from '@/lib/services/syncStore';

export function createNodeSyncStore(_files: FileStore): SyncStore {
  return {}; // PLACEHOLDER
}
