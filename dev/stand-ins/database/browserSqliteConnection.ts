import { diskSwitches } from '@dev/stand-ins/files/browserFileStore';
import { once } from 'es-toolkit/function';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { SqliteConnection } from '@/lib/database/types';
import {
  createSqliteConnection,
  DATABASE_NAME,
  SNAPSHOT_NAME,
} from '@/lib/device/sqliteConnection';

import { waitForUnlockedFiles } from './waitForUnlockedFiles';

// After the first connection, this page's own worker holds the locks.
const waitForPreviousPage = once(waitForUnlockedFiles);

/**
 * Opens the phone's adapter, which also runs in a browser, with the disk switches applied. The
 * browser build of SQLite has a fixed pool of six files, so it keeps no archived database.
 */
export async function openBrowserSqliteConnection(): Promise<SqliteConnection> {
  if (diskSwitches.getState().isDatabaseUnreadable) throw new Error('unable to open database file');
  await waitForPreviousPage();
  const database = await openDatabaseAsync(DATABASE_NAME);
  const connection = createSqliteConnection(database);

  return {
    ...connection,
    async executeStatement(statement, parameters) {
      const isWrite = /^(insert|update)/i.test(statement);
      if (isWrite && diskSwitches.getState().isFull) throw new Error('database or disk is full');
      return connection.executeStatement(statement, parameters);
    },
    deleteSnapshot: () => deleteDatabaseAsync(SNAPSHOT_NAME),
    async archiveDatabase() {
      await database.closeAsync();
      await deleteDatabaseAsync(DATABASE_NAME);
    },
    deleteArchives: () => Promise.resolve(),
  };
}
