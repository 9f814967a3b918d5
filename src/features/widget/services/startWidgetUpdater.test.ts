import { createTestServices, type TestServices } from '@dev/testing/createTestServices';
import { addTestArtist, addTestDrawing, setRecordFields } from '@dev/testing/fixtures';

import { setActiveArtist } from '@/features/artists';
import { deleteDrawings, editDrawings } from '@/features/drawings';
import type { Drawing } from '@/lib/database/schema/records';

import { startWidgetUpdater } from './startWidgetUpdater';

let services: TestServices;
let drawing: Drawing;
let updater: ReturnType<typeof startWidgetUpdater>;

beforeEach(async () => {
  services = createTestServices();
  drawing = await addTestDrawing(services, (await addTestArtist(services)).id);
  jest.useFakeTimers();
  updater = startWidgetUpdater(services);
});

afterEach(() => {
  updater.stopUpdates();
  jest.useRealTimers();
});

/** Advances the timers by `durationMs` and returns the number of updates in that time. */
async function countUpdates(durationMs: number) {
  await jest.advanceTimersByTimeAsync(durationMs);
  return services.widgetStorage.savedSchedules.splice(0).length;
}

function replaceImage() {
  return setRecordFields(services, 'drawings', drawing.id, { imagePath: 'pages/recropped.jpg' });
}

test('delays the first update until 5 s after launch', async () => {
  expect(await countUpdates(4999)).toBe(0);
  expect(await countUpdates(1)).toBe(1);
});

test('flushUpdate runs the scheduled update at once', async () => {
  updater.flushUpdate();

  expect(await countUpdates(0)).toBe(1);
});

test('updates again after a failed update', async () => {
  jest.spyOn(console, 'warn').mockReturnValueOnce();
  jest.spyOn(services.database, 'read').mockRejectedValueOnce(new Error('disk I/O error'));
  expect(await countUpdates(5000)).toBe(0);

  updater.scheduleUpdate();

  expect(await countUpdates(5000)).toBe(1);
});

describe('after the first update', () => {
  beforeEach(() => countUpdates(5000));

  test.each([
    ['a delete', () => deleteDrawings(services, [drawing.id])],
    ['a retitle', () => editDrawings(services, [drawing.id], { title: 'Cat' })],
    ['a re-crop', replaceImage],
    [
      'a Check crop mark',
      () => setRecordFields(services, 'drawings', drawing.id, { needsReview: true }),
    ],
    ['an artist switch', () => setActiveArtist(services, drawing.artistId)],
  ])('%s causes an update', async (_name, commitChange) => {
    await commitChange();

    expect(await countUpdates(5000)).toBe(1);
  });

  test('a note edit causes no update', async () => {
    await editDrawings(services, [drawing.id], { note: 'It can fly' });

    expect(await countUpdates(5000)).toBe(0);
  });

  test('shots that are 3 s apart cause one update, after the last', async () => {
    await addTestDrawing(services, drawing.artistId);
    await jest.advanceTimersByTimeAsync(3000);
    await addTestDrawing(services, drawing.artistId);

    expect(await countUpdates(4999)).toBe(0);
    expect(await countUpdates(1)).toBe(1);
  });
});
