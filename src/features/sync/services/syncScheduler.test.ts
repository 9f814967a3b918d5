import { addTestDrawings } from '@dev/testing/fixtures';
import { readDrawing } from '@dev/testing/queries';
import { createSyncedPair, syncDevices } from '@dev/testing/syncFixtures';

import { editDrawings } from '@/features/drawings';
import { StorageFullError } from '@/shared/errors';

import { startSyncScheduler } from './syncScheduler';
import { disableSync, enableSync } from './syncSettings';
import { readSyncStatus, unsavedFailureStore } from './syncStatus';

let phone, tablet, drawing, scheduler;
/** Each run checks the network once. */
let isOnline;

beforeEach(async () => {
  ({ phone, tablet, drawing } = await createSyncedPair());
  jest.useFakeTimers();
  isOnline = jest.spyOn(phone.connectivity, 'isOnline');
  scheduler = startSyncScheduler(phone);
  await jest.advanceTimersByTimeAsync(0);
});

afterEach(() => {
  scheduler.stopScheduler();
  jest.useRealTimers();
});

async function countRunsWithin(durationMs: number) {
  isOnline.mockClear();
  await jest.advanceTimersByTimeAsync(durationMs);
  return isOnline.mock.calls.length;
}

test('syncs at launch', () => {
  expect(isOnline).toHaveBeenCalledTimes(1);
});

test('syncs once, 2 seconds after the last of several edits', async () => {
  await editDrawings(phone, [drawing.id], { title: 'C' });
  await jest.advanceTimersByTimeAsync(1000);
  await editDrawings(phone, [drawing.id], { title: 'Cat' });

  expect(await countRunsWithin(1999)).toBe(0);
  expect(await countRunsWithin(30_000)).toBe(1);
});

test('syncs every minute in the foreground', async () => {
  expect(await countRunsWithin(180_000)).toBe(3);
});

test('syncs once on backgrounding and then stops the timer', async () => {
  scheduler.setForeground(false);

  expect(await countRunsWithin(180_000)).toBe(1);
});

test('syncs on a return to the foreground', async () => {
  scheduler.setForeground(true);

  expect(await countRunsWithin(0)).toBe(1);
});

test('sends an offline edit on reconnect', async () => {
  phone.connectivity.setOnline(false);
  await editDrawings(phone, [drawing.id], { title: 'Cat' });
  await jest.advanceTimersByTimeAsync(3000);

  phone.connectivity.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  await syncDevices(tablet);
  expect((await readDrawing(tablet, drawing.id)).title).toBe('Cat');
});

test('doubles the delay after each failure', async () => {
  phone.syncStore.condition = 'unavailable';
  await jest.advanceTimersByTimeAsync(60_000);

  expect(await countRunsWithin(5000)).toBe(1);
  expect(await countRunsWithin(9999)).toBe(0);
  expect(await countRunsWithin(1)).toBe(1);
});

test('sends no request until the server’s retry delay has passed', async () => {
  phone.syncStore.condition = 'throttled';
  await jest.advanceTimersByTimeAsync(60_000);
  await editDrawings(phone, [drawing.id], { title: 'Cat' });

  expect(await countRunsWithin(9999)).toBe(0);
  expect(await countRunsWithin(1)).toBe(1);
});

test('Retry after a full iCloud syncs before the server’s retry delay has passed', async () => {
  phone.syncStore.condition = 'quotaExceeded';
  await editDrawings(phone, [drawing.id], { title: 'Cat' });
  await jest.advanceTimersByTimeAsync(2000);
  phone.syncStore.condition = 'normal';

  await enableSync(phone);
  await jest.advanceTimersByTimeAsync(0);

  expect((await phone.database.read(readSyncStatus)).kind).toBe('upToDate');
});

describe('in the background', () => {
  test('holds a background task for exactly as long as the run lasts', async () => {
    phone.syncStore.condition = 'slow';
    scheduler.setForeground(false);

    await jest.advanceTimersByTimeAsync(1499);
    expect(phone.syncStore.backgroundTaskKeys.size).toBe(1);
    await jest.advanceTimersByTimeAsync(1);
    expect(phone.syncStore.backgroundTaskKeys.size).toBe(0);
  });

  test('sends an edit without the usual delay', async () => {
    scheduler.setForeground(false);
    await jest.advanceTimersByTimeAsync(0);

    await editDrawings(phone, [drawing.id], { title: 'Cat' });
    await jest.advanceTimersByTimeAsync(0);

    await syncDevices(tablet);
    expect((await readDrawing(tablet, drawing.id)).title).toBe('Cat');
  });
});

describe('on a disk too full to store the outcome', () => {
  let write;

  beforeEach(async () => {
    write = jest.spyOn(phone.database, 'write').mockRejectedValue(new StorageFullError());
    await jest.advanceTimersByTimeAsync(60_000);
  });

  test('reports the full disk', () => {
    expect(unsavedFailureStore.getState().failure).toBe('storageFull');
  });

  test('stops reporting it after a run with free space', async () => {
    write.mockRestore();
    await jest.advanceTimersByTimeAsync(5000);

    expect(unsavedFailureStore.getState().failure).toBeNull();
  });
});

describe('during slow uploads', () => {
  beforeEach(async () => {
    phone.syncStore.condition = 'slow';
    await addTestDrawings(phone, drawing.artistId, 20);
    await jest.advanceTimersByTimeAsync(7000);
  });

  test('sends an edit before the remaining files', async () => {
    await editDrawings(phone, [drawing.id], { title: 'Cat' });
    await jest.advanceTimersByTimeAsync(7000);

    await syncDevices(tablet);
    expect((await readDrawing(tablet, drawing.id)).title).toBe('Cat');
    expect(phone.syncStore.zones.primary.listFilePaths().length).toBeLessThan(21);
  });

  test('starts no further upload once sync is turned off', async () => {
    const uploadFile = jest.spyOn(phone.syncStore, 'uploadFile');

    await disableSync(phone);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(uploadFile).not.toHaveBeenCalled();
  });
});
