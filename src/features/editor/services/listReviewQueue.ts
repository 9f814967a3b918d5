import { eq, or } from 'drizzle-orm';

import { listDrawingIds } from '@/features/drawings';
import { type Drawing, drawings } from '@/lib/database/schema/records';
import type { ReadContext } from '@/lib/database/types';

/** Returns the artist's other `needsReview` ids: those after `drawing`, then those before it. */
export async function listReviewQueue(context: ReadContext, drawing: Drawing): Promise<string[]> {
  const condition = or(eq(drawings.needsReview, true), eq(drawings.id, drawing.id));
  const ids = await listDrawingIds(context, drawing.artistId, condition);
  const index = ids.indexOf(drawing.id);
  return [...ids.slice(index + 1), ...ids.slice(0, Math.max(index, 0))];
}
