import { createNativeError, installNativeModule } from '@dev/testing/nativeModules';
import { Directory, File, Paths } from 'expo-file-system';

import { isCorruptionError, isDiskFullError } from '@/lib/database/sqliteErrors';

// The shapes are those of expo-sqlite's SQLiteModule.swift.
const statement = {
  runAsync: jest.fn(async () => ({ lastInsertRowId: 0, changes: 0, firstRowValues: ['a', 1] })),
  getAllAsync: jest.fn(async () => [['b', null]]),
  getColumnNamesAsync: async () => ['id', 'id'],
  finalizeAsync: jest.fn(),
};
const closeDatabase = jest.fn();

const nativeModule = installNativeModule('ExpoSQLite', {
  defaultDatabaseDirectory: '/mock/document/SQLite',
  ensureDatabasePathExistsAsync: async () => {},
  backupDatabaseAsync: jest.fn(),
  NativeStatement: jest.fn(() => statement),
  NativeDatabase: jest.fn((path) => ({
    path,
    initAsync: async () => {},
    prepareAsync: async () => {},
    closeAsync: async () => closeDatabase(path),
  })),
});
const { openSqliteConnection } = jest.requireActual('./sqliteConnection');

function createSqliteError(reason) {
  return createNativeError('runAsync', 'ERR_INTERNAL_SQLITE_ERROR', reason);
}

/** Creates files in SQLite's directory, each with its name as its text. */
function createFiles(names) {
  for (const entry of Paths.document.list()) entry.delete();
  const directory = new Directory(Paths.document, 'SQLite');
  directory.create();
  for (const name of names) new File(directory, name).write(name);
  return directory;
}

function readFiles(directory) {
  return directory.list().map((file) => file.textSync());
}

beforeEach(() => {
  jest.clearAllMocks();
  // In development, the library connects each database to the Expo developer tools.
  jest.replaceProperty(globalThis, '__DEV__', false);
});

describe('executeStatement', () => {
  test('returns every row as an array, also when two columns have one name', async () => {
    const connection = await openSqliteConnection();

    expect(await connection.executeStatement('SELECT', [])).toEqual([
      ['a', 1],
      ['b', null],
    ]);
  });

  test('runs a write only once', async () => {
    const connection = await openSqliteConnection();
    statement.runAsync.mockResolvedValueOnce({
      lastInsertRowId: 1,
      changes: 1,
      firstRowValues: [],
    });

    await connection.executeStatement('INSERT', ['a']);

    expect(statement.getAllAsync).not.toHaveBeenCalled();
  });

  test('finalizes a statement that failed', async () => {
    const connection = await openSqliteConnection();
    statement.runAsync.mockRejectedValueOnce(createSqliteError('Error code 5: database is locked'));

    await Promise.allSettled([connection.executeStatement('INSERT', [])]);

    expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['Error code 11: database disk image is malformed', isCorruptionError],
    ['Error code 26: file is not a database', isCorruptionError],
    ['Error code 13: database or disk is full', isDiskFullError],
  ])('rejects with an error that can be classified for %p', async (reason, isExpectedError) => {
    const connection = await openSqliteConnection();
    statement.runAsync.mockRejectedValueOnce(createSqliteError(reason));

    expect(await connection.executeStatement('INSERT', []).catch(isExpectedError)).toBe(true);
  });
});

test.each([
  ['writeSnapshot', '/mock/document/SQLite/snapshot.db'],
  ['loadSnapshot', '/mock/document/SQLite/cornersun.db'],
])('%s copies to %s', async (methodName, expectedPath) => {
  const connection = await openSqliteConnection();

  await connection[methodName]();

  const [[destination]] = nativeModule.backupDatabaseAsync.mock.calls;
  expect(destination.path).toBe(expectedPath);
});

test('closes the snapshot after a failed copy', async () => {
  const connection = await openSqliteConnection();
  nativeModule.backupDatabaseAsync.mockRejectedValueOnce(createSqliteError('Error code 13'));

  await Promise.allSettled([connection.writeSnapshot()]);

  expect(closeDatabase.mock.calls).toEqual([['/mock/document/SQLite/snapshot.db']]);
});

test.each([
  ['deleteSnapshot', ['cornersun.db', 'cornersun.db-wal']],
  ['archiveDatabase', ['snapshot.db', 'snapshot.db-wal']],
])('%s leaves only %p', async (methodName, expectedNames) => {
  const directory = createFiles([
    'cornersun.db',
    'cornersun.db-wal',
    'snapshot.db',
    'snapshot.db-wal',
  ]);
  const connection = await openSqliteConnection();

  await connection[methodName]();

  expect(readFiles(directory)).toEqual(expectedNames);
});

test('archives the database and its WAL as they were before the close', async () => {
  const directory = createFiles(['cornersun.db', 'cornersun.db-wal']);
  closeDatabase.mockImplementationOnce(() =>
    new File(directory, 'cornersun.db').write('checkpoint'),
  );
  const connection = await openSqliteConnection();

  await connection.archiveDatabase();

  const [archive] = new Directory(Paths.document, 'archived-databases').list();
  expect(readFiles(archive)).toEqual(['cornersun.db', 'cornersun.db-wal']);
});

test('deleteArchives deletes what archiveDatabase has copied', async () => {
  createFiles(['cornersun.db']);
  const connection = await openSqliteConnection();
  await connection.archiveDatabase();

  await connection.deleteArchives();

  expect(new Directory(Paths.document, 'archived-databases').exists).toBe(false);
});
