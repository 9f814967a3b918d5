import { and, desc, eq, isNotNull, isNull, type SQL, sql } from 'drizzle-orm';
import { range } from 'es-toolkit/math';

import { matchDrawnYear, matchSketchbook, listDrawingIds } from '@/features/drawings';
import { drawings } from '@/lib/database/schema/records';
import type { ReadContext } from '@/lib/database/types';

import type { ImageCounts } from '../services/confirmMissingImages';

/** The printer holds a whole volume in memory and draws it on the main thread. */
const MAX_VOLUME_DRAWING_COUNT = 40;

/** A number selects the drawings whose `drawnAt` is in that year. */
export type AlbumScope = 'all' | 'favorites' | number;

export interface AlbumContents extends ImageCounts {
  /** The drawing ids of each volume, in page order. */
  volumes: string[][];
}

export async function readAlbumContents(
  context: ReadContext,
  artistId: string,
  scope: AlbumScope,
): Promise<AlbumContents> {
  const listIds = (condition: SQL): Promise<string[]> =>
    listDrawingIds(context, artistId, and(matchScope(scope), condition));
  const availableIds = await listIds(isNotNull(drawings.imagePath));
  const missingIds = await listIds(isNull(drawings.imagePath));
  return {
    volumes: splitIntoVolumes(availableIds),
    availableCount: availableIds.length,
    missingCount: missingIds.length,
  };
}

/** Returns the years in which `artistId` has a drawing, latest first. */
export async function listDrawnYears({ db }: ReadContext, artistId: string): Promise<number[]> {
  const year = sql`substr(${drawings.drawnAt}, 1, 4)`.mapWith(Number);
  const rows = await db
    .selectDistinct({ year })
    .from(drawings)
    .where(matchSketchbook(artistId))
    .orderBy(desc(year));
  return rows.map((row) => row.year);
}

function matchScope(scope: AlbumScope): SQL | undefined {
  if (scope === 'all') return undefined;
  if (scope === 'favorites') return eq(drawings.favorite, true);
  return matchDrawnYear(scope);
}

/** Volume sizes differ by at most one, so 41 drawings become 21 and 20. */
function splitIntoVolumes(ids: string[]): string[][] {
  const volumeCount = Math.ceil(ids.length / MAX_VOLUME_DRAWING_COUNT);
  const getStartIndex = (volumeIndex: number): number =>
    Math.ceil((volumeIndex * ids.length) / volumeCount);
  return range(volumeCount).map((index) =>
    ids.slice(getStartIndex(index), getStartIndex(index + 1)),
  );
}
