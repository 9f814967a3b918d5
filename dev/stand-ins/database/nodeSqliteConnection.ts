import initSqlJs from 'sql.js';

import type { SqliteConnection } from '@/lib/database/types';

/** The content of a device's database files. Null means that the file does not exist. */
export interface DatabaseFiles {
  /** Read when a connection opens, and written when it closes. */
  database: Uint8Array | null;
  snapshot: Uint8Array | null;
  archives: Uint8Array[];
}

export function createDatabaseFiles(): DatabaseFiles {
  return { database: null, snapshot: null, archives: [] };
}

/** Opens `files.database` in memory, on SQLite's WebAssembly build. */
export async function openNodeSqliteConnection(
  files: DatabaseFiles = createDatabaseFiles(),
): Promise<SqliteConnection & { close(): void }> {
  const { Database } = await initSqlJs();
  const openCopy = (bytes: Uint8Array | null): initSqlJs.Database =>
    new Database(bytes && Uint8Array.from(bytes));
  let openedBytes = files.database;
  let database = openCopy(openedBytes);

  /** `export` reopens the database, which resets its pragmas. */
  function exportDatabase(): Uint8Array {
    const [{ values }] = database.exec('PRAGMA secure_delete');
    const bytes = database.export();
    database.run(`PRAGMA secure_delete = ${values[0][0]}`);
    return bytes;
  }

  return {
    async executeScript(script) {
      database.run(script);
    },
    async executeStatement(statement, parameters) {
      const preparedStatement = database.prepare(statement, parameters);
      try {
        const rows: unknown[][] = [];
        while (preparedStatement.step()) rows.push(preparedStatement.get());
        return rows;
      } finally {
        preparedStatement.free();
      }
    },
    // sql.js does not expose sqlite3_get_autocommit, but BEGIN fails inside a transaction.
    async isInTransaction() {
      try {
        database.run('BEGIN; ROLLBACK');
        return false;
      } catch {
        return true;
      }
    },
    async writeSnapshot() {
      // Like SQLite's backup API, this fails if the destination is not a database.
      const previousSnapshot = openCopy(files.snapshot);
      try {
        previousSnapshot.run('PRAGMA user_version');
      } finally {
        previousSnapshot.close();
      }
      files.snapshot = exportDatabase();
    },
    async loadSnapshot() {
      database.close();
      openedBytes = files.snapshot;
      database = openCopy(openedBytes);
    },
    async deleteSnapshot() {
      files.snapshot = null;
    },
    async archiveDatabase() {
      try {
        files.archives.push(database.export());
      } catch {
        // `export` fails for a file with an unreadable schema, which no statement can have changed.
        files.archives.push(openedBytes!);
      }
      files.database = null;
      database.close();
    },
    async deleteArchives() {
      files.archives = [];
    },
    close() {
      files.database = database.export();
      database.close();
    },
  };
}
