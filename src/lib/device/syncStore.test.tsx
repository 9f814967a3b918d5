import { installNativeModule } from '@dev/testing/nativeModules';

import { SyncStoreError } from '@/lib/services/syncStore';

// The shapes are those of CloudSyncModule.swift and CloudKitCoding.swift.
const QUOTA_ERROR = { code: 'quotaExceeded', message: 'Quota exceeded', retryAfterMs: 315_000 };

const nativeModule = installNativeModule('CloudSync', {
  getAccountStatus: async () => ({ value: { availability: 'available', accountId: '_0f3a' } }),
  saveRecords: async ([{ key }]) => ({
    value: { records: [], failures: [{ key, error: QUOTA_ERROR }] },
  }),
  uploadFile: async () => ({ error: QUOTA_ERROR }),
  beginBackgroundTask: async () => 'E621E1F8',
  endBackgroundTask: jest.fn(),
});
const syncStore = jest.requireActual('./syncStore').createSyncStore();

test('resolves to the value of a response', async () => {
  expect(await syncStore.getStatus()).toEqual({ availability: 'available', accountId: '_0f3a' });
});

test('rejects with the code and the retry delay of an error response', async () => {
  await expect(syncStore.uploadFile('originals/1.jpg', 'file:///1.jpg')).rejects.toMatchObject({
    code: 'quotaExceeded',
    retryAfterMs: 315_000,
  });
});

test('returns the failure of one record as a SyncStoreError', async () => {
  const result = await syncStore.pushChanges([{ key: 'drawings/1', payload: '{}', version: null }]);

  expect(result.failures).toEqual([{ key: 'drawings/1', error: expect.any(SyncStoreError) }]);
});

test('ends the background task when its work fails', async () => {
  const work = syncStore.runWithBackgroundTime(() => Promise.reject(new Error('injected')));

  await expect(work).rejects.toThrow('injected');
  expect(nativeModule.endBackgroundTask).toHaveBeenCalledWith('E621E1F8');
});
