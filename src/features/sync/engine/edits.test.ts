import { createTestBackup, restoreTestBackup } from '@dev/testing/backupFixtures';
import {
  addTestArtist,
  addTestDrawing,
  addTestDrawings,
  deleteAndPurgeDrawing,
  deleteDocument,
} from '@dev/testing/fixtures';
import { readDocumentText, readDrawing } from '@dev/testing/queries';
import {
  createSyncDevice,
  createSyncedPair,
  editServerRecord,
  interceptNextPush,
  readServerFields,
  syncDevices,
} from '@dev/testing/syncFixtures';
import { addTestVoiceNote } from '@dev/testing/voiceNoteFixtures';
import { millisecondsInDay } from 'date-fns/constants';

import { editDrawings, renderOutdatedPages, rotateDrawing } from '@/features/drawings';
import { syncFiles } from '@/lib/database/schema/sync';

import { readSyncStatus } from '../services/syncStatus';
import { runSync } from './runSync';

describe('records', () => {
  test('a star on one device and a note on the other both survive', async () => {
    const { phone, tablet, drawing } = await createSyncedPair();
    await editDrawings(phone, [drawing.id], { note: 'The door is blue' });
    await editDrawings(tablet, [drawing.id], { favorite: true });

    await syncDevices(phone, tablet, phone);

    const expected = { note: 'The door is blue', favorite: true };
    expect(await readDrawing(phone, drawing.id)).toMatchObject(expected);
    expect(await readDrawing(tablet, drawing.id)).toMatchObject(expected);
  });

  test('an edit made during a push is sent', async () => {
    const { phone, tablet, drawing } = await createSyncedPair();
    await editDrawings(phone, [drawing.id], { title: 'Our' });
    interceptNextPush(phone, () => editDrawings(phone, [drawing.id], { title: 'Our house' }));

    await syncDevices(phone, tablet);

    expect((await readDrawing(tablet, drawing.id)).title).toBe('Our house');
  });

  test('a version conflict is merged and sent in the same run', async () => {
    const { phone, tablet, drawing } = await createSyncedPair();
    await editDrawings(phone, [drawing.id], { title: 'Cat' });
    await editDrawings(tablet, [drawing.id], { favorite: true });
    interceptNextPush(phone, () => syncDevices(tablet));

    await syncDevices(phone, tablet);

    expect(await readDrawing(tablet, drawing.id)).toMatchObject({ title: 'Cat', favorite: true });
  });

  test('a synced title can be searched for', async () => {
    const { phone, tablet, drawing } = await createSyncedPair();
    await editDrawings(phone, [drawing.id], { title: 'Café' });

    await syncDevices(phone, tablet);

    expect((await readDrawing(tablet, drawing.id)).searchText).toContain('cafe');
  });

  test('a synced star reports a change of that field only', async () => {
    const { phone, tablet, drawing } = await createSyncedPair();
    await editDrawings(phone, [drawing.id], { favorite: true });
    const changes = [];
    tablet.database.subscribeToChanges((commit) => changes.push(...commit));

    await syncDevices(phone, tablet);

    expect(changes.filter(({ table }) => table === 'drawings')).toEqual([
      { table: 'drawings', id: drawing.id, fields: ['favorite'] },
    ]);
  });
});

describe('after one edit with a clock that was a year ahead', () => {
  test.each([{ favorite: true }, { note: 'From the future' }])(
    'of %j, the newer of two stories wins',
    async (edit) => {
      const { phone, tablet, drawing } = await createSyncedPair();
      phone.clock.now += 365 * millisecondsInDay;
      await editDrawings(phone, [drawing.id], edit);
      phone.clock.now -= 365 * millisecondsInDay;
      await syncDevices(phone, tablet);
      await editDrawings(phone, [drawing.id], { note: 'Old' });
      await editDrawings(phone, [drawing.id], { note: 'Older' });
      tablet.clock.now += 60_000;
      await editDrawings(tablet, [drawing.id], { note: 'Newer' });

      await syncDevices(phone, tablet, phone);

      expect((await readDrawing(phone, drawing.id)).note).toBe('Newer');
    },
  );
});

describe('a drawn date and its precision', () => {
  const YEAR = { drawnAt: '2024-07-02', drawnPrecision: 'year' };

  test('come from the same edit', async () => {
    const { phone, tablet, drawing } = await createSyncedPair();
    const exactDate = { drawnAt: '2023-03-05', drawnPrecision: 'day' };
    await editDrawings(phone, [drawing.id], YEAR);
    tablet.clock.now += 1000;
    await editDrawings(tablet, [drawing.id], exactDate);

    await syncDevices(phone, tablet, phone);

    expect(await readDrawing(phone, drawing.id)).toMatchObject(exactDate);
  });

  test('become an exact date when a version 1 device edits the date', async () => {
    const { phone, drawing } = await createSyncedPair();
    await editDrawings(phone, [drawing.id], YEAR);
    await syncDevices(phone);
    await editServerRecord(phone, `drawings/${drawing.id}`, { drawnAt: '2023-03-05' });

    await syncDevices(phone);

    expect(await readDrawing(phone, drawing.id)).toMatchObject({
      drawnAt: '2023-03-05',
      drawnPrecision: 'day',
    });
  });

  test('both outrank an earlier date from a version 1 device', async () => {
    const { phone, tablet, drawing } = await createSyncedPair();
    await editServerRecord(phone, `drawings/${drawing.id}`, { drawnAt: '2023-03-05' });
    tablet.clock.now += 1000;
    await editDrawings(tablet, [drawing.id], YEAR);

    await syncDevices(tablet, phone);

    expect(await readDrawing(phone, drawing.id)).toMatchObject(YEAR);
  });
});

describe('records from a newer app version', () => {
  test('unknown fields survive a round trip', async () => {
    const { phone, drawing } = await createSyncedPair();
    await editServerRecord(phone, `drawings/${drawing.id}`, { medium: 'crayon' });
    await syncDevices(phone);

    await editDrawings(phone, [drawing.id], { title: 'Cat' });
    await syncDevices(phone);

    const fields = readServerFields(phone, `drawings/${drawing.id}`);
    expect(fields).toMatchObject({ title: 'Cat', medium: 'crayon' });
  });

  test('an unreadable record is not overwritten', async () => {
    const { phone, drawing } = await createSyncedPair();
    await editServerRecord(phone, `drawings/${drawing.id}`, { rotation: 45 });

    await editDrawings(phone, [drawing.id], { title: 'Cat' });
    await syncDevices(phone);

    const fields = readServerFields(phone, `drawings/${drawing.id}`);
    expect(fields).toMatchObject({ title: '', rotation: 45 });
    expect((await phone.database.read(readSyncStatus)).kind).toBe('updateRequired');
  });

  test.each(['../outside.jpg', 'originals/../../outside.jpg', 'SQLite/cornersun.db', '/a.jpg'])(
    'a record with originalPath %s is not applied',
    async (originalPath) => {
      const { phone, drawing } = await createSyncedPair();
      await editServerRecord(phone, `drawings/${drawing.id}`, { originalPath });

      await syncDevices(phone);

      expect((await readDrawing(phone, drawing.id)).originalPath).toBe(drawing.originalPath);
    },
  );
});

describe('files', () => {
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
    await phone.files.writeBytes(
      phone.files.getDocumentUri(drawing.originalPath),
      Uint8Array.of(1),
    );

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
});

describe('an original that is truncated before sync has stored its size', () => {
  const JPEG = Uint8Array.of(0xff, 0xd8, 1, 2, 0xff, 0xd9);

  async function createDeviceWithJpeg() {
    const phone = await createSyncDevice();
    const { originalPath } = await addTestDrawing(phone, (await addTestArtist(phone)).id, JPEG);
    return { phone, uri: phone.files.getDocumentUri(originalPath) };
  }

  test('is replaced from iCloud after an upgrade from version 1', async () => {
    const { phone, uri } = await createDeviceWithJpeg();
    await syncDevices(phone);
    await phone.database.write(({ db }) => db.update(syncFiles).set({ byteCount: null }));
    await phone.files.writeBytes(uri, JPEG.slice(0, 3));

    await syncDevices(phone);

    expect(await phone.files.readBytes(uri)).toEqual(JPEG);
  });

  test('reaches another device whole once a backup has repaired it', async () => {
    const { phone, uri } = await createDeviceWithJpeg();
    const tablet = await createSyncDevice(phone);
    const backup = await createTestBackup(phone);
    await phone.files.writeBytes(uri, JPEG.slice(0, 3));
    await syncDevices(phone, phone);

    await restoreTestBackup(phone, backup);
    await syncDevices(phone, tablet);

    expect(await tablet.files.readBytes(uri)).toEqual(JPEG);
  });
});
