import { millisecondsInDay } from 'date-fns/constants';
import { and, eq, isNull } from 'drizzle-orm';
import { clamp } from 'es-toolkit/math';

import { type Drawing, drawings } from '@/lib/database/schema/records';

/** The deletion and settings strings and PRIVACY.md state this value too. */
const RETENTION_DAYS = 30;

export const RETENTION_MS = RETENTION_DAYS * millisecondsInDay;

/** The SQL form of `isRecentlyDeleted`. */
export const IS_RECENTLY_DELETED = and(eq(drawings.deleted, true), isNull(drawings.purgedAt));

/** Returns whether `drawing` is deleted and can still be restored. */
export function isRecentlyDeleted(drawing: Drawing): boolean {
  return drawing.deleted && drawing.purgedAt === null;
}

/** Returns the days until the purge, rounded up, from 1 to `RETENTION_DAYS`. */
export function countRemainingDays(deletedAt: number, now: number): number {
  return clamp(Math.ceil((deletedAt + RETENTION_MS - now) / millisecondsInDay), 1, RETENTION_DAYS);
}
