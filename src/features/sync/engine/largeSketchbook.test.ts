import { addTestArtist, addTestDrawings } from '@dev/testing/fixtures';
import { createSyncDevice, syncDevices } from '@dev/testing/syncFixtures';

import { editDrawings } from '@/features/drawings';

test('with 5,000 drawings, syncing one title sends one record and no file', async () => {
  const phone = await createSyncDevice();
  const ids = await addTestDrawings(phone, (await addTestArtist(phone)).id, 5000);
  await syncDevices(phone);
  const pushChanges = jest.spyOn(phone.syncStore, 'pushChanges');
  const uploadFile = jest.spyOn(phone.syncStore, 'uploadFile');

  await editDrawings(phone, [ids[2500]], { title: 'Cat' });
  await syncDevices(phone);

  expect(phone.syncStore.zones.primary.listFilePaths()).toHaveLength(5000);
  expect(pushChanges.mock.calls).toMatchObject([[[{ key: `drawings/${ids[2500]}` }]]]);
  expect(uploadFile).not.toHaveBeenCalled();
});
