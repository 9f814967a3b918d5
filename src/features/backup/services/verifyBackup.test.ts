import { setTestPremium } from '@dev/stand-ins/billing/nodeBilling';
import {
  createBackupSource,
  prepareBackupRestore,
  transferBackup,
} from '@dev/testing/backupFixtures';
import { createTestDevice } from '@dev/testing/createTestServices';
import { addTestDrawings } from '@dev/testing/fixtures';
import { MINIMAL_JPEG } from '@dev/testing/mediaFixtures';
import { cancelRunningTask } from '@dev/testing/progress';
import { listArtistNames, listPageIds, readDocumentText, readDrawing } from '@dev/testing/queries';

import { drawings } from '@/lib/database/schema/records';
import { joinUri } from '@/lib/files/fileUris';

import { findFileFault } from './backupFiles';
import { runRestoreBackupFlow } from './backupFlows';

async function replaceText({ files }, uri, pattern, replacement) {
  const text = Buffer.from(await files.readBytes(uri)).toString();
  await files.writeBytes(uri, Buffer.from(text.replace(pattern, replacement)));
}

describe('a backup that is not downloaded', () => {
  test('restores like any other', async () => {
    const { target, drawing, backupUri } = await prepareBackupRestore();
    await target.directoryPicker.evictFiles(backupUri);

    await runRestoreBackupFlow(target);

    expect(target.system.alerts).toEqual([]);
    expect(await readDocumentText(target, drawing.originalPath)).toBe('photo');
  });

  test.each([
    ['the manifest', '', 'It couldn’t be downloaded'],
    ['an original', 'originals', 'Some of it couldn’t be downloaded'],
  ])('names the connection when %s cannot be downloaded', async (_name, path, expected) => {
    const { target, backupUri } = await prepareBackupRestore();
    await target.directoryPicker.evictFiles(joinUri(backupUri, path));
    target.directoryPicker.isOnline = false;

    await runRestoreBackupFlow(target);

    expect(target.system.alerts[0].message).toContain(expected);
  });

  test('can be cancelled while a download hangs', async () => {
    const { target } = await prepareBackupRestore();
    jest
      .spyOn(target.directoryPicker, 'importFile')
      .mockImplementation(() => new Promise(() => setImmediate(cancelRunningTask)));

    await expect(runRestoreBackupFlow(target)).resolves.toBeUndefined();
  });
});

describe('an invalid manifest entry', () => {
  test.each([
    ['an invalid value', '"rotation": 0', '"rotation": 45'],
    ['a path outside the backup', '"originalPath": "', '"originalPath": "../'],
  ])('with %s costs only its drawing', async (_name, pattern, replacement) => {
    const { source, drawing } = await createBackupSource();
    await addTestDrawings(source, drawing.artistId, 2);
    const target = createTestDevice();
    const backupUri = await transferBackup(source, target);
    await replaceText(target, `${backupUri}/manifest.json`, pattern, replacement);

    await runRestoreBackupFlow(target);

    expect(target.system.alerts[1].message).toBe(
      '2 drawings added.\n\nLeft out: 1 drawing that can’t be read from the backup’s list.',
    );
  });

  test('with a file path outside the backup does not read that path', async () => {
    const { target, backupUri } = await prepareBackupRestore();
    await replaceText(target, `${backupUri}/manifest.json`, '"path": "pages', '"path": "../pages');
    const importFile = jest.spyOn(target.directoryPicker, 'importFile');

    await runRestoreBackupFlow(target);

    expect(importFile).not.toHaveBeenCalledWith(expect.stringContaining('..'), expect.anything());
  });

  test('of an artist leaves their drawings in an unnamed sketchbook', async () => {
    const { target, drawing, backupUri } = await prepareBackupRestore();
    await replaceText(target, `${backupUri}/manifest.json`, '"name": "Mia"', '"name": 7');

    await runRestoreBackupFlow(target);

    expect(await listArtistNames(target)).toEqual(['Young artist']);
    expect(await listPageIds(target, drawing.artistId)).toEqual([drawing.id]);
  });
});

describe('an unusable backup', () => {
  test.each([
    ['a newer format version', '"version": 1', '"version": 2', 'newer version of Cornersun'],
    ['a truncated manifest', /.{40}$/s, '', 'manifest.json, can’t be read'],
    ['a million entries', '"entries": [', `"entries": [${'{},'.repeat(1e6)}`, 'over 500 entries'],
    ['a manifest over 8 MB', /$/, ' '.repeat(8e6), '8 MB'],
  ])('with %s changes nothing and names the cause', async (_name, pattern, replacement, cause) => {
    const { target, backupUri } = await prepareBackupRestore();
    await replaceText(target, `${backupUri}/manifest.json`, pattern, replacement);

    await runRestoreBackupFlow(target);

    expect(target.system.alerts).toMatchObject([{ message: expect.stringContaining(cause) }]);
    expect(await listArtistNames(target)).toEqual([]);
  });

  test('without its manifest is reported as incomplete', async () => {
    const { target, backupUri } = await prepareBackupRestore();
    await target.files.deleteFile(`${backupUri}/manifest.json`);

    await runRestoreBackupFlow(target);

    expect(target.system.alerts[0].message).toContain('It’s incomplete');
  });

  test('that exceeds the free space changes nothing', async () => {
    const { target } = await prepareBackupRestore();
    jest.spyOn(target.files, 'getFreeByteCount').mockResolvedValue(10);

    await runRestoreBackupFlow(target);

    expect(target.system.alerts[0].message).toContain('isn’t enough space');
    expect(await listArtistNames(target)).toEqual([]);
  });
});

describe('a readable manifest that differs from its checksum', () => {
  test('is named before anything changes', async () => {
    const { target, backupUri } = await prepareBackupRestore();
    await replaceText(target, `${backupUri}/manifest.json`, 'door is blue', 'door is glue');
    target.system.confirmationResult = false;

    await runRestoreBackupFlow(target);

    expect(target.system.alerts[0].message).toContain('Its list of drawings has changed');
    expect(await listArtistNames(target)).toEqual([]);
  });

  test.each([
    ['Windows line endings', /\n/g, '\r\n'],
    ['a byte order mark', /^/, '\ufeff'],
    ['a time zone offset', 'Z"', '+00:00"'],
    ['a final newline', /$/, '\n'],
  ])('by %s is restored if the parent agrees', async (_name, pattern, replacement) => {
    const { target, drawing, backupUri } = await prepareBackupRestore();
    await replaceText(target, `${backupUri}/manifest.json`, pattern, replacement);

    await runRestoreBackupFlow(target);

    expect((await readDrawing(target, drawing.id)).title).toBe('Our house 🏠');
  });
});

describe('a backup with a damaged or missing file', () => {
  test('names the drawing before anything changes', async () => {
    const { target, voiceNote, backupUri } = await prepareBackupRestore();
    await replaceText(target, `${backupUri}/${voiceNote.path}`, 'audio', 'audix');
    target.system.confirmationResult = false;

    await runRestoreBackupFlow(target);

    expect(target.system.alerts[0].message).toContain(
      'The voice note is missing for “Our house 🏠”.',
    );
    expect(await listArtistNames(target)).toEqual([]);
  });

  test('restores only the intact files if the parent agrees', async () => {
    const { target, drawing, voiceNote, backupUri } = await prepareBackupRestore();
    await replaceText(target, `${backupUri}/${voiceNote.path}`, 'audio', 'audix');

    await runRestoreBackupFlow(target);

    expect(await readDocumentText(target, drawing.originalPath)).toBe('photo');
    expect(await readDocumentText(target, voiceNote.path)).toBeNull();
  });

  test('restores without manifest.sha256', async () => {
    const { target, drawing, backupUri } = await prepareBackupRestore();
    await target.files.deleteFile(`${backupUri}/manifest.sha256`);

    await runRestoreBackupFlow(target);

    expect(await readDocumentText(target, drawing.originalPath)).toBe('photo');
  });

  test('does not count a drawing without a picture as added', async () => {
    const { target, backupUri } = await prepareBackupRestore();
    await target.files.deleteDirectory(`${backupUri}/originals`);
    await target.files.deleteDirectory(`${backupUri}/pages`);

    await runRestoreBackupFlow(target);

    expect(target.system.alerts[1].message).toBe(
      'No drawings were added.\n\nThere’s no picture for “Our house 🏠”.',
    );
  });

  test('restores the page image of a drawing whose original is damaged', async () => {
    const { target, drawing, backupUri } = await prepareBackupRestore();
    await replaceText(target, `${backupUri}/${drawing.originalPath}`, 'photo', 'phot0');

    await runRestoreBackupFlow(target);

    const { imagePath } = await readDrawing(target, drawing.id);
    expect(await readDocumentText(target, imagePath)).toBe('photo');
  });
});

test('a truncated file is damaged even if it has the listed checksum', async () => {
  const { target, drawing, backupUri } = await prepareBackupRestore();
  const uri = `${backupUri}/${drawing.originalPath}`;
  await target.files.writeBytes(uri, MINIMAL_JPEG.slice(0, 3));
  const sha256 = await target.files.getFileChecksum(uri);
  const file = { path: drawing.originalPath, byteCount: 3, sha256 };

  expect(await findFileFault(target, backupUri, file)).toBe('damaged');
});

describe('a backup with a missing manifest part', () => {
  let target;

  beforeAll(async () => {
    const { source, drawing } = await createBackupSource();
    await setTestPremium(source, true);
    await addTestDrawings(source, drawing.artistId, 500);
    target = createTestDevice();
    const backupUri = await transferBackup(source, target);
    await target.files.deleteFile(`${backupUri}/manifests/manifest-2.json`);
    await runRestoreBackupFlow(target);
  });

  test('reports the count of restorable drawings', () => {
    expect(target.system.alerts[0].message).toContain('498 of 501 drawings can be restored');
  });

  test('restores the drawings of the other parts', async () => {
    expect(await target.database.read(({ db }) => db.$count(drawings))).toBe(498);
  });
});
