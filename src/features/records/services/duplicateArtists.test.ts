import { addTestArtist, addTestDrawings } from '@dev/testing/fixtures';
import { listArtistNames, listPageIds } from '@dev/testing/queries';
import {
  createSyncDevice,
  createSyncedPair,
  syncDevices,
  syncFirstPage,
} from '@dev/testing/syncFixtures';

/** iCloud has Mia with `drawingCount` drawings. The unsynced `newDevice` has `name` with one. */
async function startOnNewDevice(name, drawingCount = 1) {
  const phone = await createSyncDevice();
  const mia = await addTestArtist(phone, 'Mia');
  const syncedIds = await addTestDrawings(phone, mia.id, drawingCount);
  await syncDevices(phone);
  const newDevice = await createSyncDevice(phone);
  const localIds = await addTestDrawings(newDevice, (await addTestArtist(newDevice, name)).id, 1);
  return { phone, newDevice, mia, pageIds: [...syncedIds, ...localIds] };
}

test.each([
  ['Mia', ['Mia']],
  ['mia', ['Mia']],
  ['Mía', ['Mia', 'Mía']],
  ['Mia Rose', ['Mia', 'Mia Rose']],
])('starting %s on a new device gives the artists %j', async (name, expected) => {
  const { phone, newDevice } = await startOnNewDevice(name);

  await syncDevices(newDevice, phone);

  expect((await listArtistNames(phone)).sort()).toEqual(expected);
});

test('the new device’s pages come last, even if its first pull is interrupted', async () => {
  const { phone, newDevice, mia, pageIds } = await startOnNewDevice('Mia', 120);
  await syncFirstPage(newDevice);

  await syncDevices(newDevice, phone);

  expect(await listPageIds(phone, mia.id)).toEqual(pageIds);
});

test('an artist added beside a synced one of the same name stays separate', async () => {
  const { phone } = await createSyncedPair();
  await addTestArtist(phone, 'Mia');

  await syncDevices(phone);

  expect(await listArtistNames(phone)).toEqual(['Mia', 'Mia']);
});
