import { createTestServices } from '@dev/testing/createTestServices';
import { addTestDrawing, deleteAndPurgeDrawing, deleteDocument } from '@dev/testing/fixtures';
import { listArtistNames, listPageIds, readDrawing } from '@dev/testing/queries';
import {
  createRecoveryFixture,
  deleteFile,
  overwriteHeader,
  overwritePage,
  truncateFile,
} from '@dev/testing/recoveryFixtures';

import { createDatabase } from '@/lib/database/createDatabase';
import { DatabaseCorruptError } from '@/lib/database/sqliteErrors';
import { hasDocumentFile } from '@/lib/files/documentFiles';
import { DatabaseOpenError, StorageFullError } from '@/shared/errors';

import { checkStorage } from './checkStorage';
import { findDatabaseFault } from './findDatabaseFault';
import { recoverDatabase } from './recoverDatabase';

describe.each([
  ['an overwritten header', overwriteHeader, 'corrupt'],
  ['a truncated file', truncateFile, 'corrupt'],
  ['a missing file', deleteFile, 'missing'],
])('%s', (_name, applyFault, kind) => {
  test(`is reported as ${kind}`, async () => {
    const { services, restartWithFault } = await createRecoveryFixture();
    restartWithFault(applyFault);

    expect(await findDatabaseFault(services)).toMatchObject({ kind, originalCount: 2 });
  });

  test('is recovered with every drawing', async () => {
    const { services, artist, older, newer, restartWithFault } = await createRecoveryFixture();
    restartWithFault(applyFault);

    await recoverDatabase(services);

    expect(await listPageIds(services, artist.id)).toEqual([older.id, newer.id]);
  });
});

test('an overwritten page that the launch does not read is found by checkStorage', async () => {
  const { services, restartWithFault } = await createRecoveryFixture();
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
  const { services, databaseFiles, restartWithFault } = await createRecoveryFixture();
  const { snapshot } = databaseFiles;
  restartWithFault(overwritePage);

  await Promise.allSettled([
    services.database.saveSnapshot(),
    services.database.eraseDeletedContent(),
  ]);

  expect(databaseFiles.snapshot).toBe(snapshot);
});

describe('a recovery', () => {
  test('archives the corrupt file unchanged', async () => {
    const { services, databaseFiles, restartWithFault } = await createRecoveryFixture();
    restartWithFault(overwritePage);
    const corruptBytes = Buffer.from(databaseFiles.database);
    await Promise.allSettled([checkStorage(services)]);

    await recoverDatabase(services);

    expect(databaseFiles.archives.map((bytes) => corruptBytes.equals(bytes))).toEqual([true]);
  });

  test('leaves no archive once a drawing has been deleted for good', async () => {
    const { services, databaseFiles, older, restartWithFault } = await createRecoveryFixture();
    restartWithFault(overwriteHeader);
    await recoverDatabase(services);

    await deleteAndPurgeDrawing(services, older.id);

    expect(databaseFiles.archives).toHaveLength(0);
  });

  test('takes the text from the snapshot', async () => {
    const { services, older, restartWithFault } = await createRecoveryFixture();
    restartWithFault(overwriteHeader);

    await recoverDatabase(services);

    expect((await readDrawing(services, older.id)).title).toBe('Spotty');
  });

  test('renders a page whose file was replaced after the snapshot', async () => {
    const { services, older, restartWithFault } = await createRecoveryFixture();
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
    const { services, databaseFiles, restartWithFault } = await createRecoveryFixture();
    databaseFiles.snapshot = changeSnapshot(databaseFiles.snapshot);
    restartWithFault(overwriteHeader);

    await recoverDatabase(services);

    expect(await listArtistNames(services)).toEqual(['Recovered']);
  });

  test('dates a drawing by the modification time of its original', async () => {
    const { services, newer, restartWithFault } = await createRecoveryFixture();
    services.files.getModificationTime = async () => new Date(2024, 2, 4, 12).getTime();
    restartWithFault(deleteFile);

    await recoverDatabase(services);

    expect((await readDrawing(services, newer.id)).savedOn).toBe('2024-03-04');
  });

  test('gives a drawing without a row timestamps that lose every merge', async () => {
    const { services, newer, restartWithFault } = await createRecoveryFixture();
    restartWithFault(deleteFile);

    await recoverDatabase(services);

    const { fieldUpdatedAt } = await readDrawing(services, newer.id);
    expect(Math.max(...Object.values(fieldUpdatedAt))).toBe(0);
  });

  test('is not subject to the free limit', async () => {
    const { services, jpeg, restartWithFault } = await createRecoveryFixture();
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
    const { services, artist, restartWithFault } = await createRecoveryFixture();
    await addTestDrawing(services, artist.id, Uint8Array.of(1, 2, 3));
    restartWithFault(deleteFile);

    expect(await recoverDatabase(services)).toMatchObject({
      recoveredCount: 1,
      unreadableCount: 1,
    });
  });

  test('continues after a full disk without a second archive', async () => {
    const { services, databaseFiles, restartWithFault } = await createRecoveryFixture();
    restartWithFault(overwriteHeader);
    jest.spyOn(services.files, 'getFreeByteCount').mockResolvedValueOnce(0);
    await expect(recoverDatabase(services)).rejects.toThrow(StorageFullError);

    expect(await recoverDatabase(services)).toMatchObject({ snapshotCount: 1, recoveredCount: 1 });
    expect(databaseFiles.archives).toHaveLength(1);
  });
});
