import { setTestPremium } from '@dev/stand-ins/billing/nodeBilling';
import {
  createBackupSource,
  PICKED_URI,
  prepareBackupRestore,
  transferBackup,
} from '@dev/testing/backupFixtures';
import { addTestDrawings } from '@dev/testing/fixtures';
import { listArtistNames, readDocumentText, readDrawing } from '@dev/testing/queries';
import { createTestDevice } from '@dev/testing/syncFixtures';

import { drawings } from '@/lib/database/schema/records';
import { joinUri } from '@/lib/files/joinUri';

import { runRestoreBackupFlow } from './backupFlows';

async function replaceText({ files }, uri, pattern, replacement) {
  const text = Buffer.from(await files.readBytes(uri)).toString();
  await files.writeBytes(uri, Buffer.from(text.replace(pattern, replacement)));
}

describe('a copied backup', () => {
  test('restores under another name, beside the files that a computer adds', async () => {
    const { target, drawing, backupUri } = await prepareBackupRestore();
    const copyUri = joinUri(PICKED_URI, 'Mia’s art #2 (100%) - Copy');
    for (const uri of target.files.listAllFiles()) {
      await target.files.moveFile(uri, uri.replace(backupUri, copyUri));
    }
    for (const path of ['.DS_Store', '._manifest.json', 'originals/Thumbs.db']) {
      await target.files.writeBytes(joinUri(copyUri, path), Uint8Array.of(0));
    }
    target.directoryPicker.pickedUri = copyUri;

    await runRestoreBackupFlow(target);

    expect(target.system.alerts).toEqual([]);
    expect(await readDocumentText(target, drawing.originalPath)).toBe('photo');
  });

  test('restores when a cloud drive has kept the deleted INCOMPLETE.txt', async () => {
    const { target, drawing, backupUri } = await prepareBackupRestore();
    await target.files.writeBytes(`${backupUri}/INCOMPLETE.txt`, Uint8Array.of(0));

    await runRestoreBackupFlow(target);

    expect(target.system.alerts).toEqual([]);
    expect(await readDocumentText(target, drawing.originalPath)).toBe('photo');
  });
});

describe('an unusable backup', () => {
  test.each([
    ['a newer format version', '"version": 1', '"version": 2', 'newer version of Cornersun'],
    ['a truncated manifest', /.{40}$/s, '', 'manifest.json, can’t be read'],
    ['a record path outside it', '"originalPath": "', '"originalPath": "../', 'outside its own'],
    ['a file path outside it', '"path": "pages', '"path": "../pages', 'outside its own'],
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

    expect(target.system.alerts[0].message).toContain('manifest.json');
    expect(await listArtistNames(target)).toEqual([]);
  });

  test.each([
    ['Windows line endings', /\n/g, '\r\n'],
    ['a byte order mark', /^/, '\ufeff'],
    ['a final newline', /$/, '\n'],
  ])('by %s is restored if the parent agrees', async (_name, pattern, replacement) => {
    const { target, drawing, backupUri } = await prepareBackupRestore();
    await replaceText(target, `${backupUri}/manifest.json`, pattern, replacement);

    await runRestoreBackupFlow(target);

    expect((await readDrawing(target, drawing.id)).title).toBe('Our house 🏠');
  });
});

describe('a backup with a damaged or missing file', () => {
  test('names the file before anything changes', async () => {
    const { target, voiceNote, backupUri } = await prepareBackupRestore();
    await replaceText(target, `${backupUri}/${voiceNote.path}`, 'audio', 'audix');
    target.system.confirmationResult = false;

    await runRestoreBackupFlow(target);

    expect(target.system.alerts[0].message).toContain(voiceNote.path);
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

  test('restores the page image of a drawing whose original is damaged', async () => {
    const { target, drawing, backupUri } = await prepareBackupRestore();
    await replaceText(target, `${backupUri}/${drawing.originalPath}`, 'photo', 'phot0');

    await runRestoreBackupFlow(target);

    const { imagePath } = await readDrawing(target, drawing.id);
    expect(await readDocumentText(target, imagePath)).toBe('photo');
  });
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
