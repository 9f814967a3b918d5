import { createTestServices } from '@dev/testing/createTestServices';
import { addTestArtist, addTestDrawing } from '@dev/testing/fixtures';

import { setActiveArtist } from '@/features/artists';

import { scheduleSnapshots } from './scheduleSnapshots';

async function startScheduler() {
  const services = createTestServices();
  const artist = await addTestArtist(services);
  jest.useFakeTimers();
  const scheduler = scheduleSnapshots(services.database);
  return {
    services,
    artist,
    scheduler,
    saveSnapshot: jest.spyOn(services.database, 'saveSnapshot'),
  };
}

afterEach(() => jest.useRealTimers());

test('saves one snapshot 10 s after the first of several commits', async () => {
  const { services, artist, saveSnapshot } = await startScheduler();

  await addTestDrawing(services, artist.id);
  jest.advanceTimersByTime(9000);
  await addTestDrawing(services, artist.id);
  jest.advanceTimersByTime(1000);

  expect(saveSnapshot).toHaveBeenCalledTimes(1);
});

test('without a commit, only the first flushSnapshot saves', async () => {
  const { scheduler, saveSnapshot } = await startScheduler();

  scheduler.flushSnapshot();
  scheduler.flushSnapshot();

  expect(saveSnapshot).toHaveBeenCalledTimes(1);
});

test('after a commit, flushSnapshot saves again at once', async () => {
  const { services, artist, scheduler, saveSnapshot } = await startScheduler();
  scheduler.flushSnapshot();
  await addTestDrawing(services, artist.id);

  scheduler.flushSnapshot();

  expect(saveSnapshot).toHaveBeenCalledTimes(2);
});

test('ignores a commit that changes no record', async () => {
  const { services, artist, saveSnapshot } = await startScheduler();

  await setActiveArtist(services, artist.id);
  jest.runAllTimers();

  expect(saveSnapshot).not.toHaveBeenCalled();
});
