import { createSwitches } from '@dev/control-panel/createSwitches';
import { isBrowserOnline } from '@dev/stand-ins/connectivity/browserConnectivity';
import type { CloudKitResponse } from '@modules/cloud-sync';

import { adaptCloudSync } from '@/lib/device/syncStore';
import type { FileStore } from '@/lib/services/fileStore';
import type { SyncStore } from '@/lib/services/syncStore';

import { createFakeCloudSync } from './fakeCloudSync';
import type { CloudSwitches, CloudZone } from './types';

export const cloudSwitches = createSwitches<CloudSwitches>('cloud', {
  account: 'primary',
  condition: 'normal',
});

export function createBrowserSyncStore(files: FileStore): SyncStore {
  return adaptCloudSync(
    createFakeCloudSync({
      files,
      isOnline: isBrowserOnline,
      getSwitches: cloudSwitches.getState,
      getZone: createZoneClient,
    }),
  );
}

/** Forwards each call to the dev server's `FakeZone` for `account`. */
export function createZoneClient(account: string): CloudZone {
  async function callServer<Value>(
    method: keyof CloudZone,
    parameters: object = {},
  ): Promise<CloudKitResponse<Value>> {
    // Under Playwright, the page retains every request and response body that is not a Blob.
    try {
      const response = await fetch(`/cloud/${account}/${method}`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: new Blob([JSON.stringify(parameters)]),
      });
      const body = await response.blob();
      return JSON.parse(await body.text());
    } catch (error) {
      return { error: { code: 'unavailable', message: String(error) } };
    }
  }

  return {
    createZone: () => callServer('createZone'),
    deleteZone: () => callServer('deleteZone'),
    expireTokens: () => callServer('expireTokens'),
    saveRecords: (changes) => callServer('saveRecords', { changes }),
    fetchChanges: (token) => callServer('fetchChanges', { token }),
    writeFile: (path, bytes) => callServer('writeFile', { path, base64: bytes.toBase64() }),
    async readFile(path) {
      const response = await callServer<string>('readFile', { path });
      return 'error' in response ? response : { value: Uint8Array.fromBase64(response.value) };
    },
    deleteFile: (path) => callServer('deleteFile', { path }),
  };
}
