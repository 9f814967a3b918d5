import { eq, or } from 'drizzle-orm';

import { listDrawingIds, PAGE_ORDER_FIELDS } from '@/features/drawings';
import { type Drawing, drawings } from '@/lib/database/schema/records';
import { useDatabaseQuery } from '@/lib/query/useDatabaseQuery';

import { editorQueryKeys } from '../queryKeys';

/** Returns the artist's other `needsReview` ids: those after `drawing`, then those before it. */
export function useReviewQueue(drawing: Drawing): string[] | undefined {
  return useDatabaseQuery({
    queryKey: editorQueryKeys.reviewQueue(drawing.id),
    dependencies: [{ table: 'drawings', fields: [...PAGE_ORDER_FIELDS, 'needsReview'] }],
    async read(context) {
      const condition = or(eq(drawings.needsReview, true), eq(drawings.id, drawing.id));
      const ids = await listDrawingIds(context, drawing.artistId, condition);
      const index = ids.indexOf(drawing.id);
      return [...ids.slice(index + 1), ...ids.slice(0, Math.max(index, 0))];
    },
  });
}
