import { desc, eq, inArray } from 'drizzle-orm';

import { PAGE_ORDER } from '@/features/drawings';
import { artists, type Drawing, drawings } from '@/lib/database/schema/records';
import type { ReadContext } from '@/lib/database/types';

import type { ImageSelection } from '../types';

/** Lists by artist, then in page order. */
export async function listSelectedIds(
  { db }: ReadContext,
  selection: ImageSelection,
): Promise<string[]> {
  const rows = await db
    .select({ id: drawings.id })
    .from(drawings)
    .leftJoin(artists, eq(artists.id, drawings.artistId))
    .where(selection === 'all' ? eq(drawings.deleted, false) : inArray(drawings.id, selection))
    .orderBy(artists.createdAt, drawings.artistId, ...PAGE_ORDER);
  return rows.map(({ id }) => id);
}

export function listLatestDrawings({ db }: ReadContext, limit: number): Promise<Drawing[]> {
  return db
    .select()
    .from(drawings)
    .where(eq(drawings.deleted, false))
    .orderBy(desc(drawings.savedAt))
    .limit(limit);
}
