import { adaptCloudSync } from '@/lib/device/syncStore';
import type { FileStore } from '@/lib/services/fileStore';
import type { SyncStore } from '@/lib/services/syncStore';

import { createFakeCloudSync } from './fakeCloudSync';
import { FakeZone } from './FakeZone';
import type { CloudSwitches } from './types';

interface NodeSyncStore extends SyncStore, CloudSwitches {
  /** The zone of each account. Devices that hold the same zone sync with each other. */
  zones: Record<'primary' | 'secondary', FakeZone>;
  /** The open background tasks. */
  backgroundTaskKeys: Set<string>;
}

export function createNodeSyncStore(files: FileStore): NodeSyncStore {
  const backgroundTaskKeys = new Set<string>();
  const cloudSync = createFakeCloudSync({
    files,
    backgroundTaskKeys,
    isOnline: () => true,
    getSwitches: () => syncStore,
    getZone: (account) => syncStore.zones[account],
  });
  const syncStore: NodeSyncStore = {
    ...adaptCloudSync(cloudSync),
    backgroundTaskKeys,
    account: 'primary',
    condition: 'normal',
    zones: { primary: new FakeZone(), secondary: new FakeZone() },
  };
  return syncStore;
}
