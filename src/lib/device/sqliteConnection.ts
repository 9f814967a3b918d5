import { openDatabaseAsync } from 'expo-sqlite';

import type { SqliteConnection } from '@/lib/database/types';

export async function openSqliteConnection(): Promise<SqliteConnection> {
  const database = await openDatabaseAsync('cornersun.db');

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
  };
}
