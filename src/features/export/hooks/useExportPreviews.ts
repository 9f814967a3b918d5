import { countDrawings } from '@/features/drawings';
import type { Dependency } from '@/lib/database/changes';
import type { Drawing } from '@/lib/database/schema/records';
import { useDatabaseQuery } from '@/lib/query/useDatabaseQuery';

import { listLatestDrawings } from '../services/imageQueries';

const PREVIEW_DRAWING_COUNT = 4;
const DEPENDENCIES: Dependency[] = [{ table: 'drawings' }];

interface AllImagesPreview {
  drawingCount: number;
  latestDrawings: Drawing[];
}

export function useAllImagesPreview(): AllImagesPreview | undefined {
  return useDatabaseQuery({
    queryKey: ['export', 'allImages'],
    dependencies: DEPENDENCIES,
    read: async (context) => ({
      drawingCount: await countDrawings(context),
      latestDrawings: await listLatestDrawings(context, PREVIEW_DRAWING_COUNT),
    }),
  });
}
