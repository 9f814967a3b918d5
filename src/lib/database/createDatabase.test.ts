import {
  createDatabaseFiles,
  openNodeSqliteConnection,
} from '@dev/stand-ins/database/nodeSqliteConnection';

import { DatabaseOpenError, StorageFullError } from '@/shared/errors';

import { createDatabase } from './createDatabase';
import generated from './migrations/migrations';
import { readSettings, updateSettings } from './settings';
import { DatabaseCorruptError } from './sqliteErrors';

function openDatabase(connection) {
  return createDatabase(async () => connection, Date.now);
}

function writeArtistId(database, activeArtistId) {
  return database.write((transaction) => updateSettings(transaction, { activeArtistId }));
}

async function readArtistId(database) {
  return (await database.read(readSettings)).activeArtistId;
}

function writeThenFail(database) {
  return database.write(async (transaction) => {
    await updateSettings(transaction, { activeArtistId: 'uncommitted' });
    throw new Error('injected failure');
  });
}

describe('opening', () => {
  test('keeps the rows of an already migrated database', async () => {
    const connection = await openNodeSqliteConnection();
    await writeArtistId(openDatabase(connection), 'stored');

    expect(await readArtistId(openDatabase(connection))).toBe('stored');
  });

  test('does not read every page of an already migrated database', async () => {
    const connection = await openNodeSqliteConnection();
    await readArtistId(openDatabase(connection));
    const executeStatement = jest.spyOn(connection, 'executeStatement');

    await readArtistId(openDatabase(connection));

    expect(executeStatement).not.toHaveBeenCalledWith(expect.stringContaining('quick_check'), []);
  });

  test('tries again on the next use after a failure', async () => {
    const openConnection = jest
      .fn(openNodeSqliteConnection)
      .mockRejectedValueOnce(new Error('unable to open database file'));
    const database = createDatabase(openConnection, Date.now);

    await expect(readArtistId(database)).rejects.toThrow(DatabaseOpenError);
    await expect(readArtistId(database)).resolves.toBeNull();
  });

  test('rejects a database from a newer version without changing it', async () => {
    const connection = await openNodeSqliteConnection();
    await writeArtistId(openDatabase(connection), 'stored');
    await connection.executeScript('PRAGMA user_version = 99');

    await expect(writeArtistId(openDatabase(connection), 'new')).rejects.toThrow('received 99');
    expect(await connection.executeStatement('SELECT activeArtistId FROM settings', [])).toEqual([
      ['stored'],
    ]);
  });
});

describe('write', () => {
  test('rolls back when the callback throws', async () => {
    const database = openDatabase(await openNodeSqliteConnection());

    await expect(writeThenFail(database)).rejects.toThrow('injected failure');
    expect(await readArtistId(database)).toBeNull();
  });

  test('commits a transaction that overlaps a failing one', async () => {
    const database = openDatabase(await openNodeSqliteConnection());

    await Promise.allSettled([writeArtistId(database, 'committed'), writeThenFail(database)]);

    expect(await readArtistId(database)).toBe('committed');
  });

  test('converts SQLITE_FULL to StorageFullError', async () => {
    const connection = await openNodeSqliteConnection();
    const database = openDatabase(connection);
    await readArtistId(database);
    await connection.executeScript('PRAGMA max_page_count = 1');

    await expect(writeArtistId(database, 'x'.repeat(100_000))).rejects.toThrow(StorageFullError);
  });

  test('notifies subscribers of committed changes only', async () => {
    const database = openDatabase(await openNodeSqliteConnection());
    const listener = jest.fn();
    database.subscribeToChanges(listener);

    await Promise.allSettled([writeThenFail(database), writeArtistId(database, 'committed')]);

    expect(listener.mock.calls).toEqual([
      [[{ table: 'settings', fields: ['activeArtistId'] }], 'local'],
    ]);
  });
});

describe('corruption', () => {
  async function failNextWrite(message, value) {
    const connection = await openNodeSqliteConnection();
    const database = openDatabase(connection);
    await readArtistId(database);
    jest.spyOn(connection, 'executeStatement').mockRejectedValueOnce(new Error(message));
    await Promise.allSettled([writeArtistId(database, value)]);
    return database;
  }

  test('blocks every later write', async () => {
    const database = await failNextWrite('Error code 11: database disk image is malformed', 'a');

    await expect(writeArtistId(database, 'b')).rejects.toThrow(DatabaseCorruptError);
  });

  test('is not inferred from the parameters of a failed statement', async () => {
    const database = await failNextWrite('database is locked', 'file is not a database');

    await expect(readArtistId(database)).resolves.toBeNull();
  });
});

describe('deleted text', () => {
  const SECRET = 'secret story '.repeat(2000);

  test.each(['database', 'snapshot'])('is erased from the %s', async (fileName) => {
    const files = createDatabaseFiles();
    const connection = await openNodeSqliteConnection(files);
    const database = openDatabase(connection);
    await writeArtistId(database, SECRET);
    await database.saveSnapshot();
    await writeArtistId(database, null);

    await database.eraseDeletedContent();

    connection.close();
    expect(Buffer.from(files[fileName]).includes('secret story')).toBe(false);
  });

  test('of an earlier release is erased by the upgrade', async () => {
    const files = createDatabaseFiles();
    const connection = await openNodeSqliteConnection(files);
    await connection.executeScript(`
      ${Object.values(generated.migrations).slice(0, 3).join('\n')}
      PRAGMA user_version = 3;
      UPDATE settings SET activeArtistId = '${SECRET.repeat(5)}';
      UPDATE settings SET activeArtistId = NULL;`);

    await readArtistId(openDatabase(connection));

    connection.close();
    expect(Buffer.from(files.database).includes('secret story')).toBe(false);
  });
});

test('saveSnapshot replaces a snapshot that is not a database', async () => {
  const files = { ...createDatabaseFiles(), snapshot: new Uint8Array(4096).fill(7) };

  await openDatabase(await openNodeSqliteConnection(files)).saveSnapshot();

  expect(Buffer.from(files.snapshot).toString('latin1', 0, 15)).toBe('SQLite format 3');
});
