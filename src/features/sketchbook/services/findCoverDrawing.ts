import { and, desc, isNotNull } from 'drizzle-orm';

import { matchSketchbook } from '@/features/drawings';
import { type Drawing, drawings } from '@/lib/database/schema/records';
import type { ReadContext } from '@/lib/database/types';

/** Returns the last page that has a thumbnail, preferring a checked crop and then a favorite. */
export async function findCoverDrawing(
  { db }: ReadContext,
  artistId: string,
): Promise<Drawing | null> {
  const rows = await db
    .select()
    .from(drawings)
    .where(and(matchSketchbook(artistId), isNotNull(drawings.thumbPath)))
    .orderBy(drawings.needsReview, desc(drawings.favorite), desc(drawings.position))
    .limit(1);
  return rows.at(0) ?? null;
}
