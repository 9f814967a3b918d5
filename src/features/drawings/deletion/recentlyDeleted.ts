import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';

import { type Drawing, drawings } from '@/lib/database/schema/records';
import type { Transaction } from '@/lib/database/types';

/** Returns whether `drawing` is deleted and this device still has its content. */
export function isRecentlyDeleted(drawing: Drawing): boolean {
  return drawing.deleted && drawing.purgedAt === null;
}

/** The SQL form of `isRecentlyDeleted`. */
export function matchRecentlyDeleted(): SQL | undefined {
  return and(eq(drawings.deleted, true), isNull(drawings.purgedAt));
}

/** Records that a drawing was added, after which undeleting an earlier one is an addition too. */
export async function endFreeUndeletion({ db }: Transaction): Promise<void> {
  await db
    .update(drawings)
    .set({ retention: sql`json_set(${drawings.retention}, '$.needsQuota', json('true'))` })
    .where(and(matchRecentlyDeleted(), isNull(sql`${drawings.retention} ->> 'needsQuota'`)));
}
