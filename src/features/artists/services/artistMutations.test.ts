import { setTestPremium } from '@dev/stand-ins/billing/nodeBilling';
import { createTestServices } from '@dev/testing/createTestServices';
import { addTestArtist, addTestDrawing, createTwoArtists } from '@dev/testing/fixtures';
import { createSyncedPair, syncDevices } from '@dev/testing/syncFixtures';

import { deleteDrawings, undeleteDrawings } from '@/features/drawings';

import { deleteArtist, updateArtist } from './artistMutations';
import { findActiveArtist } from './artistQueries';

describe('createArtist', () => {
  test('trims the name', async () => {
    expect((await addTestArtist(createTestServices(), ' Mia ')).name).toBe('Mia');
  });

  test('rejects a blank name', async () => {
    await expect(addTestArtist(createTestServices(), '  ')).rejects.toMatchObject({
      issues: [{ path: ['name'] }],
    });
  });

  test('rejects a second artist without Premium', async () => {
    const services = createTestServices();
    await addTestArtist(services, 'Mia');

    await expect(addTestArtist(services, 'Leo')).rejects.toMatchObject({
      reason: 'additionalArtist',
    });
  });
});

describe('updateArtist', () => {
  test('keeps the timestamps of the fields that did not change', async () => {
    const { services, leo } = await createTwoArtists();

    await updateArtist(services, leo.id, { name: 'Leon' });

    expect(await services.database.read(findActiveArtist)).toMatchObject({
      name: 'Leon',
      fieldUpdatedAt: { birthday: leo.createdAt, avatarRef: leo.createdAt },
    });
  });

  test('rejects an edit of a second artist after a lapse', async () => {
    const { services, leo } = await createTwoArtists();
    await setTestPremium(services, false);

    await expect(updateArtist(services, leo.id, { name: 'Leon' })).rejects.toMatchObject({
      reason: 'readOnlyArtist',
    });
  });
});

describe('deleteArtist', () => {
  test('removes the name from iCloud', async () => {
    const { phone } = await createSyncedPair();
    const leo = await addTestArtist(phone, 'Leo');
    await syncDevices(phone);

    await deleteArtist(phone, leo.id);
    await syncDevices(phone);

    expect(phone.syncStore.zones.primary.findRecord(`artists/${leo.id}`).payload).not.toContain(
      'Leo',
    );
  });

  test('makes the first artist active after deleting the active artist', async () => {
    const { services, leo } = await createTwoArtists();

    await deleteArtist(services, leo.id);

    expect(await services.database.read(findActiveArtist)).toMatchObject({ name: 'Mia' });
  });

  test('rejects an artist who has a drawing', async () => {
    const { services, leo } = await createTwoArtists();
    await addTestDrawing(services, leo.id);

    await expect(deleteArtist(services, leo.id)).rejects.toThrow('hasDrawings');
  });

  test('rejects the last artist', async () => {
    const { services, mia, leo } = await createTwoArtists();
    await deleteArtist(services, leo.id);

    await expect(deleteArtist(services, mia.id)).rejects.toThrow('lastArtist');
  });

  test('leaves a drawing in Recently deleted, to be undeleted to another artist', async () => {
    const { services, mia, leo } = await createTwoArtists();
    const drawing = await addTestDrawing(services, leo.id);
    await deleteDrawings(services, [drawing.id]);

    await deleteArtist(services, leo.id);

    expect(await undeleteDrawings(services, [drawing.id])).toEqual([mia.id]);
  });
});
