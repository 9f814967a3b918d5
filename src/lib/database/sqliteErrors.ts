import { UserFacingError } from '@/shared/errors';
import { recoveryStrings } from '@/shared/strings/recovery';

import type { SqliteConnection } from './types';

// expo-sqlite reports SQLite's result only as text.
const DISK_FULL_PATTERN = /database or disk is full/;
const CORRUPTION_PATTERN =
  /disk image is malformed|malformed database schema|file is not a database|unsupported file format/;

export class DatabaseCorruptError extends UserFacingError {
  constructor(cause: unknown) {
    super(`the database is corrupt: ${getRootMessage(cause)}`, recoveryStrings.needsRepair, cause);
  }
}

export function isDiskFullError(error: unknown): boolean {
  return DISK_FULL_PATTERN.test(getRootMessage(error));
}

export function isCorruptionError(error: unknown): boolean {
  return CORRUPTION_PATTERN.test(getRootMessage(error));
}

/** Reads every page of the database, and throws a corruption error if one is invalid. */
export async function assertIntegrity(connection: SqliteConnection): Promise<void> {
  const [[result]] = await connection.executeStatement('PRAGMA quick_check(1)', []);
  if (result !== 'ok') throw new Error(`database disk image is malformed: ${String(result)}`);
}

/** Drizzle wraps the driver's error in one whose message has the parameters, and so users' text. */
function getRootMessage(error: unknown): string {
  return error instanceof Error && error.cause ? getRootMessage(error.cause) : String(error);
}
