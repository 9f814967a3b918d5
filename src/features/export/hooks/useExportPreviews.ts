import { countDrawings, getDrawings } from '@/features/drawings';
import type { Dependency } from '@/lib/database/changes';
import type { Drawing } from '@/lib/database/schema/records';
import { useDatabaseQuery } from '@/lib/query/useDatabaseQuery';

import { type AlbumScope, listDrawnYears, readAlbumContents } from '../album/albumQueries';
import { listLatestDrawings } from '../services/imageQueries';

const PREVIEW_DRAWING_COUNT = 4;
const DEPENDENCIES: Dependency[] = [{ table: 'drawings' }];

interface AllImagesPreview {
  drawingCount: number;
  latestDrawings: Drawing[];
}

export interface AlbumPreview {
  drawingCount: number;
  volumeCount: number;
  firstVolumeDrawings: Drawing[];
  drawnYears: number[];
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

export function useAlbumPreview(artistId: string, scope: AlbumScope): AlbumPreview | undefined {
  return useDatabaseQuery({
    queryKey: ['export', 'album', artistId, scope],
    dependencies: DEPENDENCIES,
    keepsPreviousResult: true,
    async read(context) {
      const contents = await readAlbumContents(context, artistId, scope);
      return {
        drawingCount: contents.availableCount + contents.missingCount,
        volumeCount: contents.volumes.length,
        firstVolumeDrawings: await getDrawings(context, contents.volumes.at(0) ?? []),
        drawnYears: await listDrawnYears(context, artistId),
      };
    },
  });
}
