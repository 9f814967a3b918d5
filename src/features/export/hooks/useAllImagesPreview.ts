import { countDrawings } from '@/features/drawings';
import type { Drawing } from '@/lib/database/schema/records';
import { useDatabaseQuery } from '@/lib/query/useDatabaseQuery';

import { exportQueryKeys } from '../queryKeys';
import { listLatestDrawings } from '../services/imageQueries';

const PREVIEW_DRAWING_COUNT = 4;

interface AllImagesPreview {
  drawingCount: number;
  latestDrawings: Drawing[];
}

export function useAllImagesPreview(): AllImagesPreview | undefined {
  return useDatabaseQuery({
    queryKey: exportQueryKeys.allImages,
    dependencies: [{ table: 'drawings' }],
    read: async (context) => ({
      drawingCount: await countDrawings(context),
      latestDrawings: await listLatestDrawings(context, PREVIEW_DRAWING_COUNT),
    }),
  });
}
