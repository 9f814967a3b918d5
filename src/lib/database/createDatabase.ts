import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import { DatabaseOpenError } from '@/shared/errors';

import { applyMigrations } from './applyMigrations';
import type { DatabaseChange } from './changes';
import { runTransaction } from './runTransaction';
import type { CommitListener, Database, SqliteConnection } from './types';

// `synchronous = FULL` makes a commit durable before the app reports the drawing as saved.
const CONNECTION_PRAGMAS = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA busy_timeout = 5000;`;

interface OpenDatabase {
  connection: SqliteConnection;
  db: SqliteRemoteDatabase;
}

/** Opens and migrates on first use. After a failure, the next use tries again. */
export function createDatabase(
  openConnection: () => Promise<SqliteConnection>,
  getCurrentTime: () => number,
): Database {
  const mutex = new Mutex();
  const listeners = new Set<CommitListener>();
  let database: OpenDatabase | undefined;

  function runExclusive<Result>(
    callback: (database: OpenDatabase) => Promise<Result>,
  ): Promise<Result> {
    return mutex.runExclusive(async () => {
      database ??= await openDatabase(openConnection);
      return callback(database);
    });
  }

  return {
    read: (callback) => runExclusive(({ db }) => callback({ db, now: getCurrentTime() })),

    async write(callback, origin = 'local') {
      const changes: DatabaseChange[] = [];
      const result = await runExclusive(({ connection, db }) =>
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
  };
}

async function openDatabase(
  openConnection: () => Promise<SqliteConnection>,
): Promise<OpenDatabase> {
  try {
    const connection = await openConnection();
    await connection.executeScript(CONNECTION_PRAGMAS);
    await applyMigrations(connection);
    return { connection, db: createQueryBuilder(connection) };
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
