import { setTestPremium } from '@dev/stand-ins/billing/nodeBilling';
import { createBackupSource, transferBackup } from '@dev/testing/backupFixtures';
import { addTestArtist, addTestDrawings } from '@dev/testing/fixtures';
import {
  createSyncDevice,
  createTestDevice,
  listArtistNames,
  readDocument,
  readDrawing,
  syncDevices,
} from '@dev/testing/syncFixtures';

import { findActiveArtist } from '@/features/artists';
import { deleteDrawings, editDrawings, listDrawingIds, purgeDrawings } from '@/features/drawings';
import { StorageFullError } from '@/shared/errors';

import { runRestoreFlow } from './backupFlows';

async function prepareRestore(target = createTestDevice()) {
  const { source, drawing, voiceNote } = await createBackupSource();
  const backupUri = await transferBackup(source, target);
  return { target, drawing, voiceNote, backupUri };
}

function listPageIds({ database }, artistId) {
  return database.read((context) => listDrawingIds(context, artistId));
}

async function replaceText({ files }, uri, pattern, replacement) {
  const text = Buffer.from(await files.readBytes(uri)).toString();
  await files.writeBytes(uri, Buffer.from(text.replace(pattern, replacement)));
}

describe('an intact backup', () => {
  test('restores the text, the page, the audio and the avatar', async () => {
    const { target, drawing, voiceNote } = await prepareRestore();

    await runRestoreFlow(target);

    const restored = await readDrawing(target, drawing.id);
    expect(restored).toMatchObject({ title: 'Our house 🏠', voiceNoteId: voiceNote.id });
    expect(await readDocument(target, restored.imagePath)).toBe('photo');
    expect(await readDocument(target, voiceNote.path)).toBe('audio');
    expect(await readDocument(target, 'avatars/mia.jpg')).toBe('avatar');
  });

  test('duplicates nothing when restored twice', async () => {
    const { target, drawing } = await prepareRestore();
    await runRestoreFlow(target);
    const expectedFiles = target.files.listAllFiles();

    await runRestoreFlow(target);

    expect(await listPageIds(target, drawing.artistId)).toEqual([drawing.id]);
    expect(target.files.listAllFiles()).toEqual(expectedFiles);
  });

  test('does not undo a newer edit', async () => {
    const { source, drawing } = await createBackupSource();
    await transferBackup(source, source);
    await editDrawings(source, [drawing.id], { title: 'Newer' });

    await runRestoreFlow(source);

    expect((await readDrawing(source, drawing.id)).title).toBe('Newer');
  });

  test('does not bring back the files of a drawing that was purged since', async () => {
    const { source, drawing } = await createBackupSource();
    await transferBackup(source, source);
    await deleteDrawings(source, [drawing.id]);
    await purgeDrawings(source, [drawing.id]);

    await runRestoreFlow(source);

    expect(await readDocument(source, drawing.originalPath)).toBeNull();
  });

  test('replaces an empty artist of the same name on a fresh install', async () => {
    const { target, drawing } = await prepareRestore();
    await addTestArtist(target, 'Mia');

    await runRestoreFlow(target);

    expect(await listArtistNames(target)).toEqual(['Mia']);
    expect((await target.database.read(findActiveArtist)).id).toBe(drawing.artistId);
  });

  test('restores every manifest part, beyond the free limit', async () => {
    const { source, drawing } = await createBackupSource();
    await setTestPremium(source, true);
    await addTestDrawings(source, drawing.artistId, 500);
    const target = createTestDevice();
    await transferBackup(source, target);

    await runRestoreFlow(target);

    expect(await listPageIds(target, drawing.artistId)).toHaveLength(501);
  });

  test('is uploaded by the next sync', async () => {
    const { target } = await prepareRestore(await createSyncDevice());

    await runRestoreFlow(target);
    await syncDevices(target);

    expect(target.syncStore.zones.primary.listFilePaths()).toHaveLength(3);
  });

  test('saves no record whose file could not be copied', async () => {
    const { target } = await prepareRestore();
    jest.spyOn(target.files, 'copyFile').mockRejectedValue(new StorageFullError());

    await runRestoreFlow(target);

    expect(await listArtistNames(target)).toEqual([]);
  });
});

describe('an unusable backup', () => {
  test.each([
    ['a newer format version', '"version": 1', '"version": 2', 'newer version of Cornersun'],
    ['a truncated manifest', /.{40}$/s, '', 'list of drawings is damaged'],
    ['a changed character', 'door is blue', 'door is glue', 'list of drawings is damaged'],
    ['a record path outside it', '"originalPath": "', '"originalPath": "../', 'outside its own'],
    ['a file path outside it', '"path": "pages', '"path": "../pages', 'outside its own'],
  ])('with %s changes nothing and names the cause', async (_name, pattern, replacement, cause) => {
    const { target, backupUri } = await prepareRestore();
    await replaceText(target, `${backupUri}/manifest.json`, pattern, replacement);

    await runRestoreFlow(target);

    expect(target.system.alerts).toMatchObject([{ message: expect.stringContaining(cause) }]);
    expect(await listArtistNames(target)).toEqual([]);
  });

  test('without its manifest is reported as incomplete', async () => {
    const { target, backupUri } = await prepareRestore();
    await target.files.deleteFile(`${backupUri}/manifest.json`);

    await runRestoreFlow(target);

    expect(target.system.alerts[0].message).toContain('It’s incomplete');
  });

  test('that exceeds the free space changes nothing', async () => {
    const { target } = await prepareRestore();
    jest.spyOn(target.files, 'getFreeByteCount').mockResolvedValue(10);

    await runRestoreFlow(target);

    expect(target.system.alerts[0].message).toContain('isn’t enough space');
    expect(await listArtistNames(target)).toEqual([]);
  });
});

describe('a backup with a damaged file', () => {
  async function prepareDamagedRestore() {
    const { target, drawing, voiceNote, backupUri } = await prepareRestore();
    await replaceText(target, `${backupUri}/${voiceNote.path}`, 'audio', 'audix');
    return { target, drawing, voiceNote };
  }

  test('names the file before anything changes', async () => {
    const { target, voiceNote } = await prepareDamagedRestore();
    target.system.confirms = false;

    await runRestoreFlow(target);

    expect(target.system.alerts[0].message).toContain(voiceNote.path);
    expect(await listArtistNames(target)).toEqual([]);
  });

  test('restores only the intact files if the parent agrees', async () => {
    const { target, drawing, voiceNote } = await prepareDamagedRestore();

    await runRestoreFlow(target);

    expect(await readDocument(target, drawing.originalPath)).toBe('photo');
    expect(await readDocument(target, voiceNote.path)).toBeNull();
  });
});
