import {
  addTestArtist,
  addTestDrawing,
  setPhotoAvatar,
  setRecordFields,
} from '@dev/testing/fixtures';
import { listArtistNames, readDocumentText } from '@dev/testing/queries';
import { createSyncedPair, readServerFields, syncDevices } from '@dev/testing/syncFixtures';

import { deleteArtist } from '@/features/artists/services/artistMutations';

async function deleteSecondArtist() {
  const { phone, tablet } = await createSyncedPair();
  const { id } = await addTestArtist(phone, 'Leo');
  await setRecordFields(phone, 'artists', id, { birthday: '2021-03-04' });
  await syncDevices(phone, tablet);
  await deleteArtist(phone, id);
  return { phone, tablet, id };
}

test('deleting an artist removes their name and birthday from iCloud', async () => {
  const { phone, tablet, id } = await deleteSecondArtist();

  await syncDevices(phone, tablet);

  expect(readServerFields(phone, `artists/${id}`)).toMatchObject({ name: '', birthday: null });
});

test('a deleted artist returns with their name when another device has added a drawing', async () => {
  const { phone, tablet, id } = await deleteSecondArtist();
  await addTestDrawing(tablet, id);

  await syncDevices(phone, tablet, phone);

  expect(await listArtistNames(phone)).toEqual(['Mia', 'Leo']);
});

test('the deleting device can also return the name', async () => {
  const { phone, tablet, id } = await deleteSecondArtist();
  await addTestDrawing(tablet, id);

  await syncDevices(tablet, phone, tablet);

  expect(await listArtistNames(tablet)).toEqual(['Mia', 'Leo']);
});

test('a new photo avatar replaces the previous one on the other device and in iCloud', async () => {
  const { phone, tablet, drawing } = await createSyncedPair();

  for (const avatarRef of ['avatars/first.jpg', 'avatars/second.jpg']) {
    await setPhotoAvatar(phone, drawing.artistId, avatarRef);
    await syncDevices(phone, tablet);
  }

  expect(await tablet.files.listFiles(tablet.files.getDocumentUri('avatars'))).toEqual([
    'file:///documents/avatars/second.jpg',
  ]);
  expect(phone.syncStore.zones.primary.listFilePaths()).not.toContain('avatars/first.jpg');
});

test('deleting an artist removes their photo from the other device and from iCloud', async () => {
  const { phone, tablet } = await createSyncedPair();
  const leo = await addTestArtist(phone, 'Leo');
  const avatarRef = 'avatars/leo.jpg';
  await setPhotoAvatar(phone, leo.id, avatarRef);
  await syncDevices(phone, tablet);

  await deleteArtist(phone, leo.id);
  await syncDevices(phone, tablet);

  expect(await readDocumentText(tablet, avatarRef)).toBeNull();
  expect(phone.syncStore.zones.primary.listFilePaths()).not.toContain(avatarRef);
});
