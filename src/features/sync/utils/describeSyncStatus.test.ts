import { describeSyncStatus, findNoticeMessage } from './describeSyncStatus';

const lastSyncAt = new Date(2025, 5, 15, 8, 14).getTime();

test('shows the unsent count and the time of a sync made today', () => {
  const text = describeSyncStatus({ kind: 'offline', itemCount: 2, lastSyncAt }, '2025-06-15');

  expect(text.summary).toMatch(/^2 changes to send · Last synced 8:14\sAM$/);
});

test('adds the date of a sync made on an earlier day', () => {
  const text = describeSyncStatus({ kind: 'upToDate', itemCount: 0, lastSyncAt }, '2025-06-16');

  expect(text.summary).toMatch(/^Last synced Jun 15, 2025, 8:14\sAM$/);
});

test.each([
  ['offline', 'Waiting for connection'],
  ['unavailable', 'Waiting for connection'],
  ['throttled', 'Waiting for connection'],
  ['quotaExceeded', 'Waiting for connection'],
  ['awaitingFiles', 'Waiting for photos or voice notes'],
])('the title for %s is %s', (kind, expected) => {
  expect(describeSyncStatus({ kind, itemCount: 1, lastSyncAt }, '2025-06-15').title).toBe(expected);
});

test('gives the reason for waiting when iCloud is full', () => {
  const status = { kind: 'quotaExceeded', itemCount: 1, lastSyncAt };

  expect(describeSyncStatus(status, '2025-06-15').reason).toMatch(/^iCloud is full\./);
});

test('makes no claim about what a different account has received before', () => {
  const status = { kind: 'accountChanged', itemCount: 0, lastSyncAt };

  expect(describeSyncStatus(status, '2025-06-15').reason).toBe(
    'This device now uses a different iCloud account. Sync won’t use it until you agree.',
  );
});

test.each([
  ['quotaExceeded', 'Not syncing: iCloud is full'],
  ['signedOut', 'Not syncing: signed out of iCloud'],
  ['offline', null],
  ['throttled', null],
])('the notice for %s is %s', (kind, expected) => {
  expect(findNoticeMessage(kind)).toBe(expected);
});
