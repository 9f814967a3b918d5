import { and, desc } from 'drizzle-orm';
import { intersection } from 'es-toolkit/array';

import { getDrawings, listDrawingIds, matchDrawnYear, matchSketchbook } from '@/features/drawings';
import type { AlbumSource } from '@/features/export';
import { type Drawing, drawings } from '@/lib/database/schema/records';
import type { ReadContext } from '@/lib/database/types';

import { MAX_DRAWING_COUNT } from '../utils/formats';

export interface AlbumSelection {
  /** In page order. A selection that the user made can exceed `MAX_DRAWING_COUNT`. */
  ids: string[];
  /** The rows of the first `MAX_DRAWING_COUNT` of `ids`. */
  drawings: Drawing[];
  sketchbookCount: number;
}

/** Ignores the ids in `source` that the sketchbook of `artistId` does not have. */
export async function readAlbumSelection(
  context: ReadContext,
  artistId: string,
  source: AlbumSource,
): Promise<AlbumSelection> {
  const sketchbookIds = await listDrawingIds(context, artistId);
  const sourceIds = source.ids ?? (await listDefaultIds(context, artistId, source.year));
  const ids = intersection(sketchbookIds, sourceIds);
  return {
    ids,
    drawings: await getDrawings(context, ids.slice(0, MAX_DRAWING_COUNT)),
    sketchbookCount: sketchbookIds.length,
  };
}

/** If there are too many drawings for one album, prefers favorites, then the latest. */
async function listDefaultIds(
  { db }: ReadContext,
  artistId: string,
  year?: number,
): Promise<string[]> {
  const rows = await db
    .select({ id: drawings.id })
    .from(drawings)
    .where(and(matchSketchbook(artistId), year === undefined ? undefined : matchDrawnYear(year)))
    .orderBy(desc(drawings.favorite), desc(drawings.drawnAt), desc(drawings.position))
    .limit(MAX_DRAWING_COUNT);
  return rows.map(({ id }) => id);
}
