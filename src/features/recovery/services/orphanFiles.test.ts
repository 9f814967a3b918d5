import { setImmediate } from 'node:timers/promises';

import { setTestPremium } from '@dev/stand-ins/billing/nodeBilling';
import { createTestBackup, restoreTestBackup } from '@dev/testing/backupFixtures';
import { createTestServices } from '@dev/testing/createTestServices';
import { addTestDrawing } from '@dev/testing/fixtures';
import {
  getToastMessage,
  listAllVoiceNotes,
  listArtistNames,
  listVersionTexts,
  readDrawing,
} from '@dev/testing/queries';
import { createRecoveryFixture, deleteFile, overwriteHeader } from '@dev/testing/recoveryFixtures';
import { syncDevices } from '@dev/testing/syncFixtures';
import { saveTestRecording } from '@dev/testing/voiceNoteFixtures';

import { createArtist, findActiveArtist, updateArtist } from '@/features/artists';
import { editDrawings } from '@/features/drawings';
import { enableSync } from '@/features/sync';
import { hasDocumentFile } from '@/lib/files/documentFiles';

import { deleteOrphanImages } from './orphanFiles';
import { recoverDatabase } from './recoverDatabase';

async function syncWithPremium(services) {
  await setTestPremium(services, true);
  await enableSync(services);
  await syncDevices(services);
}

test('the cleanup keeps the original of a lost row', async () => {
  const { services, newer, restartWithFault } = await createRecoveryFixture();
  restartWithFault(deleteFile);

  await deleteOrphanImages(services);

  expect(await hasDocumentFile(services.files, newer.originalPath)).toBe(true);
});

test('the cleanup keeps an avatar whose row has not been committed yet', async () => {
  const services = createTestServices();
  const { files } = services;
  const photo = { uri: files.getCacheUri('photo.jpg'), avatarRef: 'avatars/photo.jpg' };
  const profile = { name: 'Mia', birthday: null, avatarKind: 'photo', avatarRef: photo.avatarRef };
  await files.writeBytes(photo.uri, Uint8Array.of(1));
  let cleanup;
  async function moveFile(sourceUri, destinationUri) {
    await files.moveFile(sourceUri, destinationUri);
    cleanup = deleteOrphanImages(services);
    await setImmediate();
  }

  await createArtist({ ...services, files: { ...files, moveFile } }, profile, photo);
  await cleanup;

  expect(await hasDocumentFile(files, photo.avatarRef)).toBe(true);
});

describe('a recording that the snapshot lacks', () => {
  async function saveRecording(services, drawingId, audio) {
    await setTestPremium(services, true);
    await saveTestRecording(services, drawingId, audio);
  }

  test('returns to its page with its duration', async () => {
    const { services, newer, restartWithFault } = await createRecoveryFixture();
    await saveRecording(services, newer.id, 'audio');
    restartWithFault(overwriteHeader);

    await recoverDatabase(services);

    const { voiceNoteId } = await readDrawing(services, newer.id);
    expect(await listAllVoiceNotes(services)).toMatchObject([
      { id: voiceNoteId, durationMs: 24_000 },
    ]);
  });

  test('becomes an earlier version if the page has another one', async () => {
    const { services, older, restartWithFault } = await createRecoveryFixture();
    await saveRecording(services, older.id, 'first');
    await services.database.saveSnapshot();
    await saveRecording(services, older.id, 'second');
    restartWithFault(overwriteHeader);

    await recoverDatabase(services);

    expect(await listVersionTexts(services, older.id)).toEqual(['second']);
  });
});

describe('a drawing that was recovered from its original', () => {
  test('gets its story back from iCloud', async () => {
    const { services, newer, restartWithFault } = await createRecoveryFixture();
    await editDrawings(services, [newer.id], { note: 'He eats flowers' });
    await syncWithPremium(services);
    restartWithFault(deleteFile);
    await recoverDatabase(services);

    await syncWithPremium(services);

    expect((await readDrawing(services, newer.id)).note).toBe('He eats flowers');
  });

  test('is reported as repaired by a backup', async () => {
    const { services, restartWithFault } = await createRecoveryFixture();
    const backup = await createTestBackup(services);
    restartWithFault(deleteFile);
    await recoverDatabase(services);

    await restoreTestBackup(services, backup);

    expect(getToastMessage()).toBe('Backup restored. 1 drawing repaired.');
  });
});

describe('the Recovered sketchbook', () => {
  async function recoverWithoutSnapshot({ services, databaseFiles, restartWithFault }) {
    databaseFiles.snapshot = null;
    restartWithFault(deleteFile);
    await recoverDatabase(services);
  }

  test('is removed once iCloud has taken back all its drawings', async () => {
    const fixture = await createRecoveryFixture();
    await syncWithPremium(fixture.services);
    await recoverWithoutSnapshot(fixture);

    await syncWithPremium(fixture.services);

    expect(await listArtistNames(fixture.services)).toEqual(['Mia']);
  });

  test('is no longer active once a backup has taken back all its drawings', async () => {
    const fixture = await createRecoveryFixture();
    const backup = await createTestBackup(fixture.services);
    await recoverWithoutSnapshot(fixture);

    await restoreTestBackup(fixture.services, backup);

    expect((await fixture.services.database.read(findActiveArtist)).name).toBe('Mia');
  });

  test('stays if it has a drawing that the backup lacks', async () => {
    const fixture = await createRecoveryFixture();
    const { services, artist, jpeg } = fixture;
    const backup = await createTestBackup(services);
    await addTestDrawing(services, artist.id, jpeg);
    await recoverWithoutSnapshot(fixture);

    await restoreTestBackup(services, backup);

    expect(await listArtistNames(services)).toEqual(['Mia', 'Recovered']);
  });

  test('stays if the user has renamed it', async () => {
    const fixture = await createRecoveryFixture();
    const { services } = fixture;
    const backup = await createTestBackup(services);
    await recoverWithoutSnapshot(fixture);
    const { id } = await services.database.read(findActiveArtist);
    await updateArtist(services, id, { name: 'Leo' });

    await restoreTestBackup(services, backup);

    expect(await listArtistNames(services)).toEqual(['Mia', 'Leo']);
  });
});
