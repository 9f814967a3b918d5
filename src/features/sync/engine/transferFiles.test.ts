import { createTestBackup, restoreTestBackup } from '@dev/testing/backupFixtures';
import {
  addTestArtist,
  addTestDrawing,
  addTestDrawings,
  deleteAndPurgeDrawing,
  deleteDocument,
} from '@dev/testing/fixtures';
import { createMinimalMp4, MINIMAL_JPEG, truncateDocument } from '@dev/testing/mediaFixtures';
import { readDocumentBytes, readDocumentText, readDrawing } from '@dev/testing/queries';
import { createSyncDevice, createSyncedPair, syncDevices } from '@dev/testing/syncFixtures';
import { addTestVoiceNote } from '@dev/testing/voiceNoteFixtures';

import { renderOutdatedPages, rotateDrawing } from '@/features/drawings';
import { syncFiles } from '@/lib/database/schema/sync';

import { readSyncStatus } from '../services/syncStatus';
import { runSync } from './runSync';

test('the second device receives the original', async () => {
  const { tablet, drawing } = await createSyncedPair();

  expect(await readDocumentText(tablet, drawing.originalPath)).toBe('\x01\x02\x03');
});

test('a missing original is downloaded again', async () => {
  const { phone, drawing } = await createSyncedPair();
  await deleteDocument(phone, drawing.originalPath);

  await syncDevices(phone);

  expect(await readDocumentText(phone, drawing.originalPath)).toBe('\x01\x02\x03');
});

test('a truncated original is replaced', async () => {
  const { phone, drawing } = await createSyncedPair();
  await phone.files.writeBytes(phone.files.getDocumentUri(drawing.originalPath), Uint8Array.of(1));

  await syncDevices(phone);

  expect(await readDocumentText(phone, drawing.originalPath)).toBe('\x01\x02\x03');
});

test('two runs find every missing original among 101', async () => {
  const { phone, drawing } = await createSyncedPair();
  await addTestDrawings(phone, drawing.artistId, 100);
  await syncDevices(phone);
  await phone.files.deleteDirectory(phone.files.getDocumentUri('originals'));

  await syncDevices(phone, phone);

  expect(await phone.files.listFiles(phone.files.getDocumentUri('originals'))).toHaveLength(101);
});

test('the second device renders a synced rotation', async () => {
  const { phone, tablet, drawing } = await createSyncedPair();
  await rotateDrawing(phone, drawing.id);

  await syncDevices(phone, tablet);

  const { imagePath } = await readDrawing(tablet, drawing.id);
  expect(await readDocumentText(tablet, imagePath)).toBe('\x01\x02\x03 rotated 90');
});

describe('when a record arrives before its original is uploaded', () => {
  async function syncWithFailedUpload() {
    const phone = await createSyncDevice();
    const tablet = await createSyncDevice(phone);
    const { id } = await addTestDrawing(phone, (await addTestArtist(phone)).id);
    jest.spyOn(phone.syncStore, 'uploadFile').mockRejectedValueOnce(new Error('injected'));
    await runSync(phone);
    await syncDevices(tablet);
    return { phone, tablet, id };
  }

  test('the drawing has no image', async () => {
    const { tablet, id } = await syncWithFailedUpload();

    expect((await readDrawing(tablet, id)).imagePath).toBeNull();
  });

  test('the status is awaitingFiles', async () => {
    const { tablet } = await syncWithFailedUpload();

    expect(await tablet.database.read(readSyncStatus)).toMatchObject({
      kind: 'awaitingFiles',
      itemCount: 1,
    });
  });

  test('the page is rendered after the upload', async () => {
    const { phone, tablet, id } = await syncWithFailedUpload();

    await syncDevices(phone, tablet);

    expect((await readDrawing(tablet, id)).imagePath).toMatch(/^pages\//);
  });
});

test('a device is not up to date until the audio of a voice note has been uploaded', async () => {
  const { phone, tablet, drawing } = await createSyncedPair();
  await addTestVoiceNote(phone, drawing.id);
  jest.spyOn(phone.syncStore, 'uploadFile').mockRejectedValueOnce(new Error('injected'));
  await runSync(phone);

  await syncDevices(tablet);

  expect((await tablet.database.read(readSyncStatus)).kind).toBe('awaitingFiles');
});

test('purging a drawing during the upload of its audio does not fail the sync', async () => {
  const { phone, drawing } = await createSyncedPair();
  await addTestVoiceNote(phone, drawing.id);
  const { uploadFile } = phone.syncStore;
  phone.syncStore.uploadFile = async (path, sourceUri) => {
    await deleteAndPurgeDrawing(phone, drawing.id);
    return uploadFile(path, sourceUri);
  };

  expect((await runSync(phone)).outcome).toBe('success');
});

test('a failed render does not delay the other drawings', async () => {
  const { phone, tablet, drawing } = await createSyncedPair();
  await addTestDrawing(phone, drawing.artistId);
  await addTestDrawing(phone, drawing.artistId);
  await syncDevices(phone);
  jest.spyOn(tablet.imageNormalizer, 'createJpeg').mockRejectedValueOnce(new Error('injected'));

  const { outcome } = await runSync(tablet);

  expect(outcome).toBe('failed');
  expect(await tablet.files.listFiles(tablet.files.getDocumentUri('pages'))).toHaveLength(2);
});

test('an interrupted render is completed without a connection', async () => {
  const { phone, tablet, drawing } = await createSyncedPair();
  await rotateDrawing(phone, drawing.id);
  await syncDevices(phone);
  jest.spyOn(tablet.imageNormalizer, 'createJpeg').mockRejectedValueOnce(new Error('injected'));
  await runSync(tablet);
  tablet.connectivity.setOnline(false);

  await renderOutdatedPages(tablet);

  expect((await readDrawing(tablet, drawing.id)).needsRender).toBe(false);
});

test('downloads stop before they fill the device', async () => {
  const { phone, tablet, drawing } = await createSyncedPair();
  const { originalPath } = await addTestDrawing(phone, drawing.artistId);
  await syncDevices(phone);
  jest.spyOn(tablet.files, 'getFreeByteCount').mockResolvedValue(199_999_999);

  expect((await runSync(tablet)).outcome).toBe('storageFull');
  expect(await readDocumentText(tablet, originalPath)).toBeNull();
});

describe.each([
  ['an original', ({ drawing }) => drawing.originalPath],
  ['a recording', ({ voiceNote }) => voiceNote.path],
])('%s that is truncated before sync has stored its size', (_name, getPath) => {
  async function createDeviceWithFile() {
    const phone = await createSyncDevice();
    const drawing = await addTestDrawing(phone, (await addTestArtist(phone)).id, MINIMAL_JPEG);
    const voiceNote = await addTestVoiceNote(phone, drawing.id, createMinimalMp4());
    const path = getPath({ drawing, voiceNote });
    return { phone, path, expectedBytes: await readDocumentBytes(phone, path) };
  }

  test('is replaced from iCloud after an upgrade from version 1', async () => {
    const { phone, path, expectedBytes } = await createDeviceWithFile();
    await syncDevices(phone);
    await phone.database.write(({ db }) => db.update(syncFiles).set({ byteCount: null }));
    await truncateDocument(phone, path);

    await syncDevices(phone);

    expect(await readDocumentBytes(phone, path)).toEqual(expectedBytes);
  });

  test('is replaced in iCloud if version 1 has uploaded it', async () => {
    const { phone, path, expectedBytes } = await createDeviceWithFile();
    const tablet = await createSyncDevice(phone);
    const zone = phone.syncStore.zones.primary;
    await syncDevices(phone);
    await zone.writeFile(path, expectedBytes.slice(0, -1));
    await syncDevices(tablet);

    await restoreTestBackup(tablet, await createTestBackup(phone));
    await syncDevices(tablet);

    expect(await zone.readFile(path)).toEqual({ value: expectedBytes });
  });

  test('reaches another device whole once a backup has repaired it', async () => {
    const { phone, path, expectedBytes } = await createDeviceWithFile();
    const tablet = await createSyncDevice(phone);
    const backup = await createTestBackup(phone);
    await truncateDocument(phone, path);
    await syncDevices(phone, phone);

    await restoreTestBackup(phone, backup);
    await syncDevices(phone, tablet);

    expect(await readDocumentBytes(tablet, path)).toEqual(expectedBytes);
  });
});
