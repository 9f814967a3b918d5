import { PAGE_ORDER_FIELDS } from '@/features/drawings';
import type { Drawing } from '@/lib/database/schema/records';
import { useDatabaseQuery } from '@/lib/query/useDatabaseQuery';

import { listReviewQueue } from '../services/listReviewQueue';

export function useReviewQueue(drawing: Drawing): string[] | undefined {
  return useDatabaseQuery({
    queryKey: ['drawings', 'reviewQueue', drawing.id],
    dependencies: [{ table: 'drawings', fields: [...PAGE_ORDER_FIELDS, 'needsReview'] }],
    read: (context) => listReviewQueue(context, drawing),
  });
}
