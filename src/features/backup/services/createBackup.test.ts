import { createBackupSource, PICKED_URI } from '@dev/testing/backupFixtures';
import { NOOP_TASK_CONTROL } from '@dev/testing/progress';

import { deleteDrawings, purgeDrawings } from '@/features/drawings';
import { StorageFullError } from '@/shared/errors';

import { runBackupFlow } from './backupFlows';
import { createBackup } from './createBackup';
import { readManifest } from './readManifest';

const BACKUP_URI = 'file:///picked/Cornersun%20Backup%202025-06-15%2012.00';

function listPickedFiles({ files }) {
  return files.listAllFiles().filter((uri) => uri.startsWith(PICKED_URI));
}

test('writes originals, pages, audio, avatars and the manifest to a dated directory', async () => {
  const { source, drawing, voiceNote } = await createBackupSource();

  await createBackup(source, PICKED_URI, NOOP_TASK_CONTROL);

  expect(listPickedFiles(source)).toEqual([
    `${BACKUP_URI}/avatars/mia.jpg`,
    `${BACKUP_URI}/manifest.json`,
    `${BACKUP_URI}/manifest.sha256`,
    `${BACKUP_URI}/originals/${drawing.id}.jpg`,
    `${BACKUP_URI}/pages/${drawing.id}.jpg`,
    `${BACKUP_URI}/voice-notes/${voiceNote.id}.m4a`,
  ]);
});

test('lists each title, note and date in the manifest', async () => {
  const { source } = await createBackupSource();

  await createBackup(source, PICKED_URI, NOOP_TASK_CONTROL);

  const { entries } = await readManifest(source.files, BACKUP_URI);
  expect(entries[1].record.fields).toMatchObject({
    title: 'Our house 🏠',
    note: 'The door is blue',
    drawnAt: '2025-06-15',
  });
});

test('omits a purged drawing and its voice note', async () => {
  const { source, drawing } = await createBackupSource();
  await deleteDrawings(source, [drawing.id]);
  await purgeDrawings(source, [drawing.id]);

  await createBackup(source, PICKED_URI, NOOP_TASK_CONTROL);

  const { entries } = await readManifest(source.files, BACKUP_URI);
  expect(entries.map(({ record }) => record.table)).toEqual(['artists']);
});

test('gives a second backup in the same minute its own directory', async () => {
  const { source } = await createBackupSource();
  await createBackup(source, PICKED_URI, NOOP_TASK_CONTROL);

  const { backupUri } = await createBackup(source, PICKED_URI, NOOP_TASK_CONTROL);

  expect(backupUri).toBe(`${BACKUP_URI}%20(2)`);
});

test('reports the count of files that have not arrived', async () => {
  const { source, drawing } = await createBackupSource();
  await source.files.deleteFile(source.files.getDocumentUri(drawing.originalPath));

  await runBackupFlow(source);

  expect(source.system.alerts).toEqual([
    {
      title: 'Backup saved without some files',
      message: expect.stringContaining('missing 1 file.'),
    },
  ]);
});

test('leaves no file when cancelled', async () => {
  const { source } = await createBackupSource();
  const abortController = new AbortController();
  const control = { signal: abortController.signal, reportProgress: () => abortController.abort() };

  expect(await createBackup(source, PICKED_URI, control)).toBeNull();
  expect(listPickedFiles(source)).toEqual([]);
});

test('leaves no file when the destination is full', async () => {
  const { source } = await createBackupSource();
  jest.spyOn(source.files, 'copyFile').mockRejectedValue(new StorageFullError());

  await expect(createBackup(source, PICKED_URI, NOOP_TASK_CONTROL)).rejects.toThrow(
    StorageFullError,
  );
  expect(listPickedFiles(source)).toEqual([]);
});

test('marks a backup as incomplete if its cleanup also fails', async () => {
  const { source } = await createBackupSource();
  jest.spyOn(source.files, 'getFileChecksum').mockRejectedValue(new Error('drive removed'));
  jest.spyOn(source.files, 'deleteDirectory').mockRejectedValue(new Error('drive removed'));

  await expect(createBackup(source, PICKED_URI, NOOP_TASK_CONTROL)).rejects.toThrow(
    'drive removed',
  );

  expect(listPickedFiles(source)).toContain(`${BACKUP_URI}/INCOMPLETE.txt`);
  await expect(readManifest(source.files, BACKUP_URI)).rejects.toThrow('problem: incomplete');
});
