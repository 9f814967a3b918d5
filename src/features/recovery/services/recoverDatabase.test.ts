import { setTestPremium } from '@dev/stand-ins/billing/nodeBilling';
import {
  createDatabaseFiles,
  openNodeSqliteConnection,
} from '@dev/stand-ins/database/nodeSqliteConnection';
import { createTestBackup, restoreTestBackup } from '@dev/testing/backupFixtures';
import { createTestServices } from '@dev/testing/createTestServices';
import {
  addTestArtist,
  addTestDrawing,
  deleteAndPurgeDrawing,
  deleteDocument,
} from '@dev/testing/fixtures';
import {
  getToastMessage,
  listAllVoiceNotes,
  listArtistNames,
  listPageIds,
  listVersionTexts,
  readDrawing,
} from '@dev/testing/queries';
import { syncDevices } from '@dev/testing/syncFixtures';
import { renderBlankImage } from '@dev/testing/testPhotos';
import { saveTestRecording } from '@dev/testing/voiceNoteFixtures';

import { editDrawings } from '@/features/drawings';
import { enableSync } from '@/features/sync';
import { createDatabase } from '@/lib/database/createDatabase';
import { DatabaseCorruptError } from '@/lib/database/sqliteErrors';
import { hasDocumentFile } from '@/lib/files/documentFiles';
import { DatabaseOpenError, StorageFullError } from '@/shared/errors';

import { checkStorage } from './checkStorage';
import { deleteOrphanImages } from './orphanFiles';
import { findDatabaseFault, recoverDatabase } from './recoverDatabase';

const PAGE_BYTE_COUNT = 4096;

const overwriteHeader = (bytes) => bytes.slice().fill(7, 0, 100);
const overwritePage = (bytes) => bytes.slice().fill(7, -PAGE_BYTE_COUNT);
const truncateFile = (bytes) => bytes.slice(0, 3 * PAGE_BYTE_COUNT);
const deleteFile = () => null;

/** Creates a sketchbook whose snapshot has the `older` drawing and lacks the `newer` one. */
async function createDevice() {
  const databaseFiles = createDatabaseFiles();
  const services = createTestServices();
  const connection = await openNodeSqliteConnection(databaseFiles);
  services.database = createDatabase(async () => connection, services.getCurrentTime);

  const artist = await addTestArtist(services);
  const jpeg = await renderBlankImage(40, 30).jpeg().toBuffer();
  const older = await addTestDrawing(services, artist.id, jpeg);
  await editDrawings(services, [older.id], { title: 'Spotty' });
  await services.database.saveSnapshot();
  const newer = await addTestDrawing(services, artist.id, jpeg);

  function restartWithFault(changeDatabaseFile) {
    connection.close();
    databaseFiles.database = changeDatabaseFile(databaseFiles.database);
    services.database = createDatabase(
      () => openNodeSqliteConnection(databaseFiles),
      services.getCurrentTime,
    );
  }

  return { services, databaseFiles, artist, jpeg, older, newer, restartWithFault };
}

describe.each([
  ['an overwritten header', overwriteHeader, 'corrupt'],
  ['a truncated file', truncateFile, 'corrupt'],
  ['a missing file', deleteFile, 'missing'],
])('%s', (_name, changeDatabaseFile, kind) => {
  test(`is reported as ${kind}`, async () => {
    const { services, restartWithFault } = await createDevice();
    restartWithFault(changeDatabaseFile);

    expect(await findDatabaseFault(services)).toMatchObject({ kind, originalCount: 2 });
  });

  test('is recovered with every drawing', async () => {
    const { services, artist, older, newer, restartWithFault } = await createDevice();
    restartWithFault(changeDatabaseFile);

    await recoverDatabase(services);

    expect(await listPageIds(services, artist.id)).toEqual([older.id, newer.id]);
  });
});

test('an overwritten page that the launch does not read is found by checkStorage', async () => {
  const { services, restartWithFault } = await createDevice();
  restartWithFault(overwritePage);

  await expect(checkStorage(services)).rejects.toThrow(DatabaseCorruptError);

  expect(await findDatabaseFault(services)).toMatchObject({ kind: 'corrupt' });
});

test('a new installation has no fault', async () => {
  expect(await findDatabaseFault(createTestServices())).toBeNull();
});

test('a locked database is an error and not a fault', async () => {
  const database = createDatabase(() => Promise.reject(new Error('database is locked')), Date.now);

  await expect(findDatabaseFault({ ...createTestServices(), database })).rejects.toThrow(
    DatabaseOpenError,
  );
});

test('a corrupt database never replaces the snapshot', async () => {
  const { services, databaseFiles, restartWithFault } = await createDevice();
  const { snapshot } = databaseFiles;
  restartWithFault(overwritePage);

  await Promise.allSettled([
    services.database.saveSnapshot(),
    services.database.eraseDeletedContent(),
  ]);

  expect(databaseFiles.snapshot).toBe(snapshot);
});

test('the cleanup keeps the original of a lost row', async () => {
  const { services, newer, restartWithFault } = await createDevice();
  restartWithFault(deleteFile);

  await deleteOrphanImages(services);

  expect(await hasDocumentFile(services.files, newer.originalPath)).toBe(true);
});

describe('a recovery', () => {
  test('archives the corrupt file unchanged', async () => {
    const { services, databaseFiles, restartWithFault } = await createDevice();
    restartWithFault(overwritePage);
    const corruptBytes = Buffer.from(databaseFiles.database);
    await Promise.allSettled([checkStorage(services)]);

    await recoverDatabase(services);

    expect(databaseFiles.archives.map((bytes) => corruptBytes.equals(bytes))).toEqual([true]);
  });

  test('leaves no archive once a drawing has been deleted for good', async () => {
    const { services, databaseFiles, older, restartWithFault } = await createDevice();
    restartWithFault(overwriteHeader);
    await recoverDatabase(services);

    await deleteAndPurgeDrawing(services, older.id);

    expect(databaseFiles.archives).toHaveLength(0);
  });

  test('takes the text from the snapshot', async () => {
    const { services, older, restartWithFault } = await createDevice();
    restartWithFault(overwriteHeader);

    await recoverDatabase(services);

    expect((await readDrawing(services, older.id)).title).toBe('Spotty');
  });

  test('renders a page whose file was replaced after the snapshot', async () => {
    const { services, older, restartWithFault } = await createDevice();
    await deleteDocument(services, older.imagePath);
    restartWithFault(overwriteHeader);

    await recoverDatabase(services);

    const { imagePath } = await readDrawing(services, older.id);
    expect(await hasDocumentFile(services.files, imagePath)).toBe(true);
  });

  test.each([
    ['missing', deleteFile],
    ['corrupt', overwritePage],
  ])('creates a sketchbook if the snapshot is %s', async (_name, changeSnapshot) => {
    const { services, databaseFiles, restartWithFault } = await createDevice();
    databaseFiles.snapshot = changeSnapshot(databaseFiles.snapshot);
    restartWithFault(overwriteHeader);

    await recoverDatabase(services);

    expect(await listArtistNames(services)).toEqual(['Recovered']);
  });

  test('dates a drawing by the modification time of its original', async () => {
    const { services, newer, restartWithFault } = await createDevice();
    services.files.getModificationTime = async () => new Date(2024, 2, 4, 12).getTime();
    restartWithFault(deleteFile);

    await recoverDatabase(services);

    expect((await readDrawing(services, newer.id)).savedOn).toBe('2024-03-04');
  });

  test('gives a drawing without a row timestamps that lose every merge', async () => {
    const { services, newer, restartWithFault } = await createDevice();
    restartWithFault(deleteFile);

    await recoverDatabase(services);

    const { fieldUpdatedAt } = await readDrawing(services, newer.id);
    expect(Math.max(...Object.values(fieldUpdatedAt))).toBe(0);
  });

  test('is not subject to the free limit', async () => {
    const { services, jpeg, restartWithFault } = await createDevice();
    for (let index = 0; index < 30; index++) {
      await services.files.writeBytes(
        services.files.getDocumentUri(`originals/${index}.jpg`),
        jpeg,
      );
    }
    restartWithFault(deleteFile);

    expect(await recoverDatabase(services)).toMatchObject({ snapshotCount: 1, recoveredCount: 31 });
  });

  test('counts an original that cannot be decoded', async () => {
    const { services, artist, restartWithFault } = await createDevice();
    await addTestDrawing(services, artist.id, Uint8Array.of(1, 2, 3));
    restartWithFault(deleteFile);

    expect(await recoverDatabase(services)).toMatchObject({
      recoveredCount: 1,
      unreadableCount: 1,
    });
  });

  test('continues after a full disk without a second archive', async () => {
    const { services, databaseFiles, restartWithFault } = await createDevice();
    restartWithFault(overwriteHeader);
    jest.spyOn(services.files, 'getFreeByteCount').mockResolvedValueOnce(0);
    await expect(recoverDatabase(services)).rejects.toThrow(StorageFullError);

    expect(await recoverDatabase(services)).toMatchObject({ snapshotCount: 1, recoveredCount: 1 });
    expect(databaseFiles.archives).toHaveLength(1);
  });
});

describe('a recording that the snapshot lacks', () => {
  async function saveRecording(services, drawingId, audio) {
    await setTestPremium(services, true);
    await saveTestRecording(services, drawingId, audio);
  }

  test('returns to its page with its duration', async () => {
    const { services, newer, restartWithFault } = await createDevice();
    await saveRecording(services, newer.id, 'audio');
    restartWithFault(overwriteHeader);

    await recoverDatabase(services);

    const { voiceNoteId } = await readDrawing(services, newer.id);
    expect(await listAllVoiceNotes(services)).toMatchObject([
      { id: voiceNoteId, durationMs: 24_000 },
    ]);
  });

  test('becomes an earlier version if the page has another one', async () => {
    const { services, older, restartWithFault } = await createDevice();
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
    const { services, newer, restartWithFault } = await createDevice();
    async function syncWithPremium() {
      await setTestPremium(services, true);
      await enableSync(services);
      await syncDevices(services);
    }
    await editDrawings(services, [newer.id], { note: 'He eats flowers' });
    await syncWithPremium();
    restartWithFault(deleteFile);
    await recoverDatabase(services);

    await syncWithPremium();

    expect((await readDrawing(services, newer.id)).note).toBe('He eats flowers');
  });

  test('is reported as repaired by a backup', async () => {
    const { services, restartWithFault } = await createDevice();
    const backup = await createTestBackup(services);
    restartWithFault(deleteFile);
    await recoverDatabase(services);

    await restoreTestBackup(services, backup);

    expect(getToastMessage()).toBe('Backup restored. 1 drawing repaired.');
  });
});
