import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import { DatabaseOpenError } from '@/shared/errors';

import { applyMigrations } from './applyMigrations';
import type { DatabaseChange } from './changes';
import { runTransaction } from './runTransaction';
import { assertIntegrity, DatabaseCorruptError, isCorruptionError } from './sqliteErrors';
import type { CommitListener, Database, SqliteConnection } from './types';

// `synchronous = FULL` makes a commit durable before the app reports the drawing as saved.
// `secure_delete` overwrites deleted content with zeros.
const CONNECTION_PRAGMAS = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA secure_delete = ON;
  PRAGMA busy_timeout = 5000;`;

/**
 * Opens and migrates on first use. After a failure, the next use tries again. After a sign of
 * corruption, every call rejects until `replaceWithSnapshot`, so nothing writes to a corrupt file.
 */
export function createDatabase(
  openConnection: () => Promise<SqliteConnection>,
  getCurrentTime: () => number,
): Database {
  const mutex = new Mutex();
  const listeners = new Set<CommitListener>();
  let state: { connection?: SqliteConnection; db?: SqliteRemoteDatabase; corruption?: Error } = {};

  async function getConnection(): Promise<SqliteConnection> {
    state.connection ??= await openConnection();
    return state.connection;
  }

  function runExclusive<Result>(
    callback: (connection: SqliteConnection, db: SqliteRemoteDatabase) => Promise<Result>,
  ): Promise<Result> {
    return mutex.runExclusive(async () => {
      if (state.corruption) throw state.corruption;
      try {
        state.db ??= await prepareDatabase(getConnection);
        return await callback(await getConnection(), state.db);
      } catch (error) {
        if (isCorruptionError(error)) state.corruption = new DatabaseCorruptError(error);
        throw state.corruption ?? error;
      }
    });
  }

  async function archiveDatabase(): Promise<void> {
    await (await getConnection()).archiveDatabase();
    state = {};
  }

  return {
    read: (callback) => runExclusive((_, db) => callback({ db, now: getCurrentTime() })),

    async write(callback, origin = 'local') {
      const changes: DatabaseChange[] = [];
      const result = await runExclusive((connection, db) =>
        runTransaction(connection, () =>
          callback({ db, now: getCurrentTime(), reportChange: (change) => changes.push(change) }),
        ),
      );
      listeners.forEach((listener) => listener(changes, origin));
      return result;
    },

    subscribeToChanges(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    assertIntegrity: () => runExclusive(assertIntegrity),

    saveSnapshot: () => runExclusive(saveSnapshot),

    eraseDeletedContent: () => runExclusive(eraseDeletedContent),

    replaceWithSnapshot: () =>
      mutex.runExclusive(async () => {
        await archiveDatabase();
        const connection = await getConnection();
        try {
          await connection.loadSnapshot();
          await assertIntegrity(connection);
        } catch (error) {
          if (!isCorruptionError(error)) throw error;
          await archiveDatabase();
        }
      }),
  };
}

async function prepareDatabase(
  getConnection: () => Promise<SqliteConnection>,
): Promise<SqliteRemoteDatabase> {
  try {
    const connection = await getConnection();
    await connection.executeScript(CONNECTION_PRAGMAS);
    await applyMigrations(connection);
    return createQueryBuilder(connection);
  } catch (error) {
    throw new DatabaseOpenError(error);
  }
}

function createQueryBuilder(connection: SqliteConnection): SqliteRemoteDatabase {
  return drizzle(async (statement, parameters, method) => {
    const rows = await connection.executeStatement(statement, parameters);
    return { rows: method === 'get' ? rows[0] : rows };
  });
}

async function saveSnapshot(connection: SqliteConnection): Promise<void> {
  await assertIntegrity(connection);
  // A database that loses its WAL must not be older than the snapshot that it then replaces.
  await connection.executeScript('PRAGMA wal_checkpoint(TRUNCATE)');
  try {
    await connection.writeSnapshot();
  } catch (error) {
    // The database is intact, so the corrupt file is the previous snapshot.
    if (!isCorruptionError(error)) throw error;
    await connection.deleteSnapshot();
    await connection.writeSnapshot();
  }
}

async function eraseDeletedContent(connection: SqliteConnection): Promise<void> {
  await assertIntegrity(connection);
  await connection.executeScript('PRAGMA wal_checkpoint(TRUNCATE)');
  await connection.deleteArchives();
  // Deleting first erases the content even if the disk has no room for a new snapshot.
  await connection.deleteSnapshot();
  await connection.writeSnapshot().catch((error) => console.warn('writeSnapshot failed', error));
}
