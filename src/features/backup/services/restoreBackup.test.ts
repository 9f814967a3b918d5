import { setTestPremium } from '@dev/stand-ins/billing/nodeBilling';
import {
  createBackupSource,
  prepareBackupRestore,
  transferBackup,
} from '@dev/testing/backupFixtures';
import { createTestDevice } from '@dev/testing/createTestServices';
import {
  addTestArtist,
  addTestDrawing,
  addTestDrawings,
  setRecordFields,
} from '@dev/testing/fixtures';
import { listArtistNames, listPageIds, readDocumentText, readDrawing } from '@dev/testing/queries';
import { createSyncDevice, syncDevices } from '@dev/testing/syncFixtures';
import { millisecondsInDay } from 'date-fns/constants';

import { findActiveArtist, listArtists } from '@/features/artists';
import { deleteDrawings, editDrawings } from '@/features/drawings';
import { StorageFullError } from '@/shared/errors';

import { runRestoreBackupFlow } from './backupFlows';

describe('an intact backup', () => {
  test('restores the text, the page, the audio and the avatar', async () => {
    const { target, drawing, voiceNote } = await prepareBackupRestore();

    await runRestoreBackupFlow(target);

    const restored = await readDrawing(target, drawing.id);
    expect(restored).toMatchObject({ title: 'Our house 🏠', voiceNoteId: voiceNote.id });
    expect(await readDocumentText(target, restored.imagePath)).toBe('photo');
    expect(await readDocumentText(target, voiceNote.path)).toBe('audio');
    expect(await readDocumentText(target, 'avatars/mia.jpg')).toBe('avatar');
  });

  test('duplicates nothing when restored twice', async () => {
    const { target, drawing } = await prepareBackupRestore();
    await runRestoreBackupFlow(target);
    const expectedFiles = target.files.listAllFiles();

    await runRestoreBackupFlow(target);

    expect(await listPageIds(target, drawing.artistId)).toEqual([drawing.id]);
    expect(target.files.listAllFiles()).toEqual(expectedFiles);
  });

  test('does not undo a newer edit', async () => {
    const { source, drawing } = await createBackupSource();
    await transferBackup(source, source);
    await editDrawings(source, [drawing.id], { title: 'Newer' });

    await runRestoreBackupFlow(source);

    expect((await readDrawing(source, drawing.id)).title).toBe('Newer');
  });

  test('does not delete a drawing that is in this device’s sketchbook', async () => {
    const { source, target, drawing } = await prepareBackupRestore();
    await runRestoreBackupFlow(target);
    await deleteDrawings(source, [drawing.id]);
    await transferBackup(source, target);

    await runRestoreBackupFlow(target);

    expect(await listPageIds(target, drawing.artistId)).toEqual([drawing.id]);
  });

  test('replaces an empty artist of the same name on a fresh install', async () => {
    const { target, drawing } = await prepareBackupRestore();
    await addTestArtist(target, 'Mia');

    await runRestoreBackupFlow(target);

    expect(await listArtistNames(target)).toEqual(['Mia']);
    expect((await target.database.read(findActiveArtist)).id).toBe(drawing.artistId);
  });

  test('restores every manifest part, beyond the free limit', async () => {
    const { source, drawing } = await createBackupSource();
    await setTestPremium(source, true);
    await addTestDrawings(source, drawing.artistId, 500);
    const target = createTestDevice();
    await transferBackup(source, target);

    await runRestoreBackupFlow(target);

    expect(await listPageIds(target, drawing.artistId)).toHaveLength(501);
  });

  test('is uploaded by the next sync', async () => {
    const { target } = await prepareBackupRestore(await createSyncDevice());

    await runRestoreBackupFlow(target);
    await syncDevices(target);

    expect(target.syncStore.zones.primary.listFilePaths()).toHaveLength(3);
  });

  test('continues when sync downloads the file that it is copying', async () => {
    const { target, backupUri } = await prepareBackupRestore();
    const avatarUri = `${backupUri}/avatars/mia.jpg`;
    const { importFile } = target.directoryPicker;
    let readCount = 0;
    jest.spyOn(target.directoryPicker, 'importFile').mockImplementation(async (uri, stagedUri) => {
      // The first read verifies the file, and the second copies it.
      if (uri === avatarUri && ++readCount === 2) {
        await importFile(uri, target.files.getDocumentUri('avatars/mia.jpg'));
      }
      return importFile(uri, stagedUri);
    });

    await runRestoreBackupFlow(target);

    expect(target.system.alerts).toEqual([]);
    expect(await listArtistNames(target)).toEqual(['Mia']);
  });

  test('saves no record whose file could not be copied', async () => {
    const { target } = await prepareBackupRestore();
    jest.spyOn(target.files, 'moveFile').mockRejectedValue(new StorageFullError());

    await runRestoreBackupFlow(target);

    expect(await listArtistNames(target)).toEqual([]);
  });
});

test('a sketchbook that the backup makes read-only is named, with the remedy', async () => {
  const { target } = await prepareBackupRestore();
  target.clock.now += millisecondsInDay;
  await addTestArtist(target, 'Mia Rose');

  await runRestoreBackupFlow(target);

  expect(target.system.alerts[0].message).toMatch(/Mia Rose’s sketchbook is read-only.*merge them/);
});

describe('a device with its own drawings by an artist of the same name', () => {
  test('ends with one sketchbook, in which those drawings come last', async () => {
    const { target, drawing } = await prepareBackupRestore();
    const ownIds = await addTestDrawings(target, (await addTestArtist(target, 'Mia')).id, 2);

    await runRestoreBackupFlow(target);

    expect(await listArtistNames(target)).toEqual(['Mia']);
    expect(await listPageIds(target, drawing.artistId)).toEqual([drawing.id, ...ownIds]);
  });

  test('keeps a birthday that the backup lacks', async () => {
    const { target } = await prepareBackupRestore();
    const { id } = await addTestArtist(target, 'Mia');
    await setRecordFields(target, 'artists', id, { birthday: '2020-01-10' });
    await addTestDrawing(target, id);

    await runRestoreBackupFlow(target);

    expect(await target.database.read(listArtists)).toMatchObject([{ birthday: '2020-01-10' }]);
  });

  test('keeps an avatar that is newer than the backup’s', async () => {
    const { target } = await prepareBackupRestore();
    target.clock.now += millisecondsInDay;
    const { id } = await addTestArtist(target, 'Mia');
    await setRecordFields(target, 'artists', id, { avatarKind: 'preset', avatarRef: 'rocket' });

    await runRestoreBackupFlow(target);

    expect(await target.database.read(listArtists)).toMatchObject([{ avatarRef: 'rocket' }]);
  });

  test('prefers the backup’s avatar to the preselected one', async () => {
    const { target } = await prepareBackupRestore();
    target.clock.now += millisecondsInDay;
    await addTestArtist(target, 'Mia');

    await runRestoreBackupFlow(target);

    expect(await target.database.read(listArtists)).toMatchObject([{ avatarKind: 'photo' }]);
  });

  test('keeps both artists if their birthdays differ', async () => {
    const { source, drawing } = await createBackupSource();
    await setRecordFields(source, 'artists', drawing.artistId, { birthday: '2018-05-02' });
    const target = createTestDevice();
    const { id } = await addTestArtist(target, 'Mia');
    await setRecordFields(target, 'artists', id, { birthday: '2020-01-10' });
    await addTestDrawing(target, id);
    await transferBackup(source, target);

    await runRestoreBackupFlow(target);

    expect(await listArtistNames(target)).toEqual(['Mia', 'Mia']);
  });
});
