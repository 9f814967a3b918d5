import { desc, eq, inArray, type SQL } from 'drizzle-orm';

import { PAGE_ORDER } from '@/features/drawings';
import { artists, type Drawing, drawings } from '@/lib/database/schema/records';
import type { ReadContext } from '@/lib/database/types';

import { createFileName, padNumber } from '../utils/fileNames';
import type { ImageCounts } from './confirmMissingImages';

/** Every artist's non-deleted drawings, or the drawings with these ids, deleted or not. */
export type ImageSelection = 'all' | string[];

export interface ExportImage {
  imagePath: string;
  fileName: string;
}

interface ImageList extends ImageCounts {
  images: ExportImage[];
}

/** Lists by artist, then in page order. A missing image leaves a gap in the numbering. */
export async function listImages(
  { db }: ReadContext,
  selection: ImageSelection,
): Promise<ImageList> {
  const rows = await db
    .select({
      imagePath: drawings.imagePath,
      title: drawings.title,
      drawnAt: drawings.drawnAt,
      artistName: artists.name,
    })
    .from(drawings)
    // Sync can deliver a drawing before its artist.
    .leftJoin(artists, eq(artists.id, drawings.artistId))
    .where(matchSelection(selection))
    .orderBy(artists.createdAt, drawings.artistId, ...PAGE_ORDER);

  const images = rows.flatMap(({ imagePath, title, drawnAt, artistName }, index) => {
    if (imagePath === null) return [];
    const numberPrefix = rows.length > 1 ? padNumber(index + 1, rows.length) : '';
    const fileName = createFileName([numberPrefix, artistName, drawnAt, title].join(' '), '.jpg');
    return [{ imagePath, fileName }];
  });
  return { images, availableCount: images.length, missingCount: rows.length - images.length };
}

export function listLatestDrawings({ db }: ReadContext, limit: number): Promise<Drawing[]> {
  return db
    .select()
    .from(drawings)
    .where(matchSelection('all'))
    .orderBy(desc(drawings.savedAt))
    .limit(limit);
}

function matchSelection(selection: ImageSelection): SQL {
  return selection === 'all' ? eq(drawings.deleted, false) : inArray(drawings.id, selection);
}
