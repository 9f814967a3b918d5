import { diskSwitches } from '@dev/stand-ins/files/browserFileStore';

import type { SqliteConnection } from '@/lib/database/types';
import { openSqliteConnection } from '@/lib/device/sqliteConnection';

/** Opens the phone's adapter, which also runs in a browser, with the disk switches applied. */
export async function openBrowserSqliteConnection(): Promise<SqliteConnection> {
  if (diskSwitches.getState().isDatabaseUnreadable) throw new Error('unable to open database file');
  const connection = await openSqliteConnection();

  return {
    ...connection,
    async executeStatement(statement, parameters) {
      const isWrite = /^(insert|update)/i.test(statement);
      if (isWrite && diskSwitches.getState().isFull) throw new Error('database or disk is full');
      return connection.executeStatement(statement, parameters);
    },
  };
}
