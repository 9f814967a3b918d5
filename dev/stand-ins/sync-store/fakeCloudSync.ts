import type { CloudKitError, CloudKitResponse, CloudSyncModule } from '@modules/cloud-sync';
import { delay } from 'es-toolkit/promise';

import type { FileStore } from '@/lib/services/fileStore';

import type { CloudSwitches, CloudZone } from './types';

const SLOW_RESPONSE_MS = 1500;
const THROTTLE_DELAY_MS = 10_000;
const QUOTA_DELAY_MS = 315_000;

const OFFLINE: CloudKitError = { code: 'offline', message: 'network connection was lost' };

const REQUEST_ERRORS: Partial<Record<CloudSwitches['condition'], CloudKitError>> = {
  unavailable: { code: 'unavailable', message: 'service is unavailable' },
  throttled: { code: 'throttled', message: 'rate limited', retryAfterMs: THROTTLE_DELAY_MS },
};

const SAVE_ERRORS: Partial<Record<CloudSwitches['condition'], CloudKitError>> = {
  quotaExceeded: { code: 'quotaExceeded', message: 'quota exceeded', retryAfterMs: QUOTA_DELAY_MS },
  recordFailures: { code: 'rejected', message: 'server rejected the record' },
};

interface FakeDevice {
  files: FileStore;
  /** Receives the key of each background task for as long as it is open. */
  backgroundTaskKeys?: Set<string>;
  isOnline(): boolean;
  getSwitches(): CloudSwitches;
  getZone(account: 'primary' | 'secondary'): CloudZone;
}

/** The device side of the fake, with the interface of the Swift module. It injects the faults. */
export function createFakeCloudSync(device: FakeDevice): CloudSyncModule {
  const { files, backgroundTaskKeys } = device;
  let backgroundTaskCount = 0;

  async function sendRequest<Value>(
    request: (zone: CloudZone) => Promise<CloudKitResponse<Value>>,
  ): Promise<CloudKitResponse<Value>> {
    const { account, condition } = device.getSwitches();
    if (condition === 'slow') await delay(SLOW_RESPONSE_MS);
    if (!device.isOnline()) return { error: OFFLINE };
    if (account === 'signedOut' || account === 'restricted') {
      return { error: { code: 'signedOut', message: 'not authenticated' } };
    }
    const error = REQUEST_ERRORS[condition];
    return error ? { error } : request(device.getZone(account));
  }

  function sendWrite<Value>(
    request: (zone: CloudZone, saveError?: CloudKitError) => Promise<CloudKitResponse<Value>>,
  ): Promise<CloudKitResponse<Value>> {
    const { condition } = device.getSwitches();
    return sendRequest(async (zone) => {
      const response = await request(zone, SAVE_ERRORS[condition]);
      return condition === 'lostResponses' ? { error: OFFLINE } : response;
    });
  }

  return {
    async getAccountStatus() {
      const { account } = device.getSwitches();
      return account === 'signedOut' || account === 'restricted'
        ? { value: { availability: account } }
        : { value: { availability: 'available', accountId: account } };
    },
    createZone: () => sendWrite((zone) => zone.createZone()),
    saveRecords: (changes) =>
      sendWrite(async (zone, error) => {
        if (!error) return zone.saveRecords(changes);
        const failureCount = error.code === 'rejected' ? 1 : changes.length;
        const response = await zone.saveRecords(changes.slice(failureCount));
        const failures = changes.slice(0, failureCount).map(({ key }) => ({ key, error }));
        if ('value' in response) response.value.failures.push(...failures);
        return response;
      }),
    fetchChanges: (token) => sendRequest((zone) => zone.fetchChanges(token)),
    uploadFile: (path, sourceUri) =>
      sendWrite(async (zone, error) =>
        error ? { error } : zone.writeFile(path, await files.readBytes(sourceUri)),
      ),
    downloadFile: (path, destinationUri) =>
      sendRequest(async (zone) => {
        const response = await zone.readFile(path);
        if ('error' in response) return response;
        await files.writeBytes(destinationUri, response.value);
        return { value: null };
      }),
    deleteFile: (path) => sendWrite((zone) => zone.deleteFile(path)),
    async beginBackgroundTask() {
      const key = `task-${++backgroundTaskCount}`;
      backgroundTaskKeys?.add(key);
      return key;
    },
    async endBackgroundTask(key) {
      backgroundTaskKeys?.delete(key);
    },
  };
}
