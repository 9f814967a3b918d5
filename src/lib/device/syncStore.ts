import {
  type CloudKitError,
  type CloudKitResponse,
  type CloudSyncModule,
  requireCloudSyncModule,
} from '@modules/cloud-sync';

import { type SyncStore, SyncStoreError } from '@/lib/services/syncStore';

export function createSyncStore(): SyncStore {
  return adaptCloudSync(requireCloudSyncModule());
}

export function adaptCloudSync(cloudSync: CloudSyncModule): SyncStore {
  return {
    getStatus: async () => unwrapResponse(await cloudSync.getAccountStatus()),
    async createZone() {
      unwrapResponse(await cloudSync.createZone());
    },
    async pushChanges(changes) {
      const { records, failures } = unwrapResponse(await cloudSync.saveRecords(changes));
      return {
        records,
        failures: failures.map(({ key, error }) => ({ key, error: convertError(error) })),
      };
    },
    pullChanges: async (sinceToken) => unwrapResponse(await cloudSync.fetchChanges(sinceToken)),
    async uploadFile(path, sourceUri) {
      unwrapResponse(await cloudSync.uploadFile(path, sourceUri));
    },
    async downloadFile(path, destinationUri) {
      unwrapResponse(await cloudSync.downloadFile(path, destinationUri));
    },
    async deleteFile(path) {
      unwrapResponse(await cloudSync.deleteFile(path));
    },
    async runWithBackgroundTime(runTask) {
      const key = await cloudSync.beginBackgroundTask();
      try {
        await runTask();
      } finally {
        await cloudSync.endBackgroundTask(key);
      }
    },
  };
}

function unwrapResponse<Value>(response: CloudKitResponse<Value>): Value {
  if ('error' in response) throw convertError(response.error);
  return response.value;
}

function convertError({ code, message, retryAfterMs }: CloudKitError): SyncStoreError {
  return new SyncStoreError(code, message, retryAfterMs);
}
