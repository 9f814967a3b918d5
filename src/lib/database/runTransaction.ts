import { StorageFullError } from '@/shared/errors';

import type { SqliteConnection } from './types';

const SQLITE_FULL_MESSAGE = 'database or disk is full';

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
    throw isSqliteFullError(error) ? new StorageFullError(error) : error;
  }
}

/** Drizzle wraps the driver's error, so the message can be in `error.cause`. */
function isSqliteFullError(error: unknown): boolean {
  return (
    error instanceof Error &&
    (error.message.includes(SQLITE_FULL_MESSAGE) || isSqliteFullError(error.cause))
  );
}
