import initSqlJs from 'sql.js';

import type { SqliteConnection } from '@/lib/database/types';

/** Opens an empty in-memory database on SQLite's WebAssembly build. */
export async function openNodeSqliteConnection(): Promise<SqliteConnection & { close(): void }> {
  const { Database } = await initSqlJs();
  const database = new Database();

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
    close: () => database.close(),
  };
}
