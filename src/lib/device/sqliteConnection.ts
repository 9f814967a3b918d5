import { Directory, File, Paths } from 'expo-file-system';
import { backupDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { SqliteConnection } from '@/lib/database/types';

export const DATABASE_NAME = 'cornersun.db';
export const SNAPSHOT_NAME = 'snapshot.db';
const ARCHIVE_DIRECTORY_NAME = 'archived-databases';

/** SQLite's journals, which belong to the database file of the same name. */
const FILE_SUFFIXES = ['', '-wal', '-shm', '-journal'];

export async function openSqliteConnection(): Promise<SqliteConnection> {
  return createSqliteConnection(await openDatabaseAsync(DATABASE_NAME));
}

export function createSqliteConnection(database: SQLiteDatabase): SqliteConnection {
  return {
    executeScript: (script) => database.execAsync(script),
    async executeStatement(statement, parameters) {
      const preparedStatement = await database.prepareAsync(statement);
      try {
        const result = await preparedStatement.executeForRawResultAsync(parameters);
        return await result.getAllAsync();
      } finally {
        await preparedStatement.finalizeAsync();
      }
    },
    isInTransaction: () => database.isInTransactionAsync(),
    writeSnapshot: () =>
      runWithSnapshot((snapshot) =>
        backupDatabaseAsync({ sourceDatabase: database, destDatabase: snapshot }),
      ),
    loadSnapshot: () =>
      runWithSnapshot((snapshot) =>
        backupDatabaseAsync({ sourceDatabase: snapshot, destDatabase: database }),
      ),
    deleteSnapshot: async () => deleteDatabaseFiles(SNAPSHOT_NAME),
    async archiveDatabase() {
      const archive = new Directory(Paths.document, ARCHIVE_DIRECTORY_NAME, String(Date.now()));
      archive.create({ intermediates: true });
      // The copy comes first, because closing writes the WAL into the database file.
      for (const file of listDatabaseFiles(DATABASE_NAME)) await file.copy(archive);
      await database.closeAsync();
      deleteDatabaseFiles(DATABASE_NAME);
    },
    async deleteArchives() {
      const directory = new Directory(Paths.document, ARCHIVE_DIRECTORY_NAME);
      if (directory.exists) directory.delete();
    },
  };
}

async function runWithSnapshot(
  callback: (snapshot: SQLiteDatabase) => Promise<void>,
): Promise<void> {
  const snapshot = await openDatabaseAsync(SNAPSHOT_NAME, { useNewConnection: true });
  try {
    await callback(snapshot);
  } finally {
    await snapshot.closeAsync();
  }
}

function listDatabaseFiles(databaseName: string): File[] {
  return FILE_SUFFIXES.map(
    (suffix) => new File(Paths.document, 'SQLite', databaseName + suffix),
  ).filter((file) => file.exists);
}

/** `deleteDatabaseAsync` would leave the journals. */
function deleteDatabaseFiles(databaseName: string): void {
  for (const file of listDatabaseFiles(databaseName)) file.delete();
}
