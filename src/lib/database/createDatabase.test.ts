import { openNodeSqliteConnection } from '@dev/stand-ins/database/nodeSqliteConnection';

import { DatabaseOpenError, StorageFullError } from '@/shared/errors';

import { createDatabase } from './createDatabase';
import { readSettings, updateSettings } from './settings';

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

    expect(listener.mock.calls).toEqual([[[{ table: 'settings', fields: ['activeArtistId'] }]]]);
  });
});
