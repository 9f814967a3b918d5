import { PICKED_URI, prepareBackupRestore, transferBackup } from '@dev/testing/backupFixtures';
import { listArtistNames, readDocumentText, readDrawing } from '@dev/testing/queries';

import { editDrawings } from '@/features/drawings';
import { joinUri } from '@/lib/files/fileUris';

import { runRestoreBackupFlow } from './backupFlows';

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

describe('the directory above a backup', () => {
  test('restores its only backup without a question', async () => {
    const { target } = await prepareBackupRestore();
    await target.files.writeBytes(joinUri(PICKED_URI, 'Taxes/2024.pdf'), Uint8Array.of(0));
    target.directoryPicker.pickedUri = PICKED_URI;

    await runRestoreBackupFlow(target);

    expect(target.system.alerts).toEqual([]);
    expect(await listArtistNames(target)).toEqual(['Mia']);
  });

  test('offers the newest of several backups', async () => {
    const { source, target, drawing } = await prepareBackupRestore();
    source.clock.now = new Date(2025, 6, 4, 12).getTime();
    await editDrawings(source, [drawing.id], { title: 'Newer' });
    await transferBackup(source, target);
    target.directoryPicker.pickedUri = PICKED_URI;

    await runRestoreBackupFlow(target);

    expect(target.system.alerts).toMatchObject([{ title: 'Restore the backup from Jul 4, 2025?' }]);
    expect((await readDrawing(target, drawing.id)).title).toBe('Newer');
  });
});
