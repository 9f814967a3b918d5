import { StorageFullError } from '@/shared/errors';

import { isDiskFullError } from './sqliteErrors';
import type { SqliteConnection } from './types';

export async function runTransaction<Result>(
  connection: SqliteConnection,
  callback: () => Promise<Result>,
): Promise<Result> {
  try {
    await connection.executeScript('BEGIN IMMEDIATE');
    const result = await callback();
    await connection.executeScript('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself after some errors. A second rollback would replace `error`.
    if (await connection.isInTransaction()) await connection.executeScript('ROLLBACK');
    throw isDiskFullError(error) ? new StorageFullError(error) : error;
  }
}
