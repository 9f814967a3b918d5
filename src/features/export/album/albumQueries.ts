import { and, between, desc, eq, inArray, isNotNull, isNull, type SQL } from 'drizzle-orm';
import { sql as sqlTemplate } from 'drizzle-orm/sql';
import { range } from 'es-toolkit/math';

import { isInSketchbook, listDrawingIds, PAGE_ORDER } from '@/features/drawings';
import { type Drawing, drawings } from '@/lib/database/schema/records';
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
    listDrawingIds(context, artistId, and(isInScope(scope), condition));
  const availableIds = await listIds(isNotNull(drawings.imagePath));
  const missingIds = await listIds(isNull(drawings.imagePath));
  return {
    volumes: splitIntoVolumes(availableIds),
    availableCount: availableIds.length,
    missingCount: missingIds.length,
  };
}

export function listVolumeDrawings({ sql }: ReadContext, ids: string[]): Promise<Drawing[]> {
  return sql
    .select()
    .from(drawings)
    .where(inArray(drawings.id, ids))
    .orderBy(...PAGE_ORDER);
}

/** Returns the years in which `artistId` has a drawing, latest first. */
export async function listDrawnYears({ sql }: ReadContext, artistId: string): Promise<number[]> {
  const year = sqlTemplate`substr(${drawings.drawnAt}, 1, 4)`.mapWith(Number);
  const rows = await sql
    .selectDistinct({ year })
    .from(drawings)
    .where(isInSketchbook(artistId))
    .orderBy(desc(year));
  return rows.map((row) => row.year);
}

function isInScope(scope: AlbumScope): SQL | undefined {
  if (scope === 'all') return undefined;
  if (scope === 'favorites') return eq(drawings.favorite, true);
  return between(drawings.drawnAt, `${scope}-01-01`, `${scope}-12-31`);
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
