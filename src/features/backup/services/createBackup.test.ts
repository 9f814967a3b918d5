import { createBackupSource, PICKED_URI } from '@dev/testing/backupFixtures';
import {
  addTestDrawings,
  createTwoArtists,
  deleteAndPurgeDrawing,
  deleteDocument,
} from '@dev/testing/fixtures';
import { createMinimalMp4 } from '@dev/testing/mediaFixtures';
import { NOOP_TASK_CONTROL } from '@dev/testing/progress';

import { deleteArtist } from '@/features/artists/services/artistMutations';
import { deleteDrawings, editDrawings, purgeDrawings } from '@/features/drawings';
import { StorageFullError } from '@/shared/errors';

import { runBackupFlow } from './backupFlows';
import { createBackup } from './createBackup';
import { readManifest } from './readManifest';

const BACKUP_URI = 'file:///picked/Cornersun%20Backup%202025-06-15%2012.00';

function listPickedFiles({ files }) {
  return files.listAllFiles().filter((uri) => uri.startsWith(PICKED_URI));
}

async function readEntries(source) {
  return (await readManifest(source, BACKUP_URI)).manifest.entries;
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

  const entries = await readEntries(source);
  expect(entries[1].record.fields).toMatchObject({
    title: 'Our house 🏠',
    note: 'The door is blue',
    drawnAt: '2025-06-15',
  });
});

test('omits a purged drawing and its voice note', async () => {
  const { source, drawing } = await createBackupSource();
  await deleteAndPurgeDrawing(source, drawing.id);

  await createBackup(source, PICKED_URI, NOOP_TASK_CONTROL);

  const entries = await readEntries(source);
  expect(entries.map(({ record }) => record.table)).toEqual(['artists']);
});

test('omits a drawing that is purged while the backup runs', async () => {
  const { source, drawing } = await createBackupSource();
  await deleteDrawings(source, [drawing.id]);
  const { read } = source.database;
  // The first read lists the records.
  jest.spyOn(source.database, 'read').mockImplementationOnce(async (callback) => {
    const keys = await read(callback);
    await purgeDrawings(source, [drawing.id]);
    return keys;
  });

  await createBackup(source, PICKED_URI, NOOP_TASK_CONTROL);

  expect((await readEntries(source)).map(({ record }) => record.table)).toEqual(['artists']);
});

test('counts a truncated recording as missing', async () => {
  const { source, voiceNote } = await createBackupSource();
  const { files } = source;
  await files.writeBytes(files.getDocumentUri(voiceNote.path), createMinimalMp4(['ftyp', 'mdat']));

  const summary = await createBackup(source, PICKED_URI, NOOP_TASK_CONTROL);

  expect(summary.missingFileCount).toBe(1);
});

test('omits a deleted artist', async () => {
  const { services, leo } = await createTwoArtists();
  await deleteArtist(services, leo.id);

  await createBackup(services, PICKED_URI, NOOP_TASK_CONTROL);

  expect((await readEntries(services)).map(({ record }) => record.fields.name)).toEqual(['Mia']);
});

test('splits long stories into manifest files that are within the size limit', async () => {
  const { services, mia } = await createTwoArtists();
  const ids = await addTestDrawings(services, mia.id, 170);
  await editDrawings(services, ids, { note: '👨‍👩‍👧‍👦'.repeat(2000) });

  await createBackup(services, PICKED_URI, NOOP_TASK_CONTROL);

  expect((await readManifest(services, BACKUP_URI)).manifest.continuations).toHaveLength(1);
});

test('writes every file with coordination', async () => {
  const { source } = await createBackupSource();
  jest.spyOn(source.directoryPicker, 'exportFile').mockResolvedValue();

  await createBackup(source, PICKED_URI, NOOP_TASK_CONTROL);

  expect(listPickedFiles(source)).toEqual([]);
});

test('gives a second backup in the same minute its own directory', async () => {
  const { source } = await createBackupSource();
  await createBackup(source, PICKED_URI, NOOP_TASK_CONTROL);

  const { backupUri } = await createBackup(source, PICKED_URI, NOOP_TASK_CONTROL);

  expect(backupUri).toBe(`${BACKUP_URI}%20(2)`);
});

test('reports the count of files that have not arrived', async () => {
  const { source, drawing } = await createBackupSource();
  await deleteDocument(source, drawing.originalPath);

  await runBackupFlow(source);

  expect(source.system.alerts).toEqual([
    {
      title: 'Backup saved without some files',
      message: expect.stringContaining('1 file on this device is missing or damaged.'),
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
  const { exportFile } = source.directoryPicker;
  jest
    .spyOn(source.directoryPicker, 'exportFile')
    .mockImplementationOnce(exportFile)
    .mockRejectedValue(new StorageFullError());

  await expect(createBackup(source, PICKED_URI, NOOP_TASK_CONTROL)).rejects.toThrow(
    StorageFullError,
  );
  expect(listPickedFiles(source)).toEqual([]);
});

test('marks a backup as incomplete if its cleanup also fails', async () => {
  const { source } = await createBackupSource();
  jest.spyOn(source.files, 'getFileChecksum').mockRejectedValueOnce(new Error('drive removed'));
  jest.spyOn(source.directoryPicker, 'deleteEntry').mockRejectedValue(new Error('drive removed'));

  await expect(createBackup(source, PICKED_URI, NOOP_TASK_CONTROL)).rejects.toThrow(
    'drive removed',
  );

  expect(listPickedFiles(source)).toContain(`${BACKUP_URI}/INCOMPLETE.txt`);
  await expect(readManifest(source, BACKUP_URI)).rejects.toThrow('problem: incomplete');
});
