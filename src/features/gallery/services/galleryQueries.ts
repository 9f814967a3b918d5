import { and, desc, eq, type SQL, sql } from 'drizzle-orm';

import {
  IS_RECENTLY_DELETED,
  matchSketchbook,
  listDrawingIds,
  PAGE_ORDER,
} from '@/features/drawings';
import { drawings } from '@/lib/database/schema/records';
import type { ReadContext } from '@/lib/database/types';
import { normalizeSearchText } from '@/shared/utils/normalizeSearchText';

import type { GalleryFilter, GalleryQuery } from '../utils/galleryQuery';

const FILTER_CONDITIONS: Record<GalleryFilter, SQL | undefined> = {
  all: undefined,
  favorites: eq(drawings.favorite, true),
  needsReview: eq(drawings.needsReview, true),
};

/** Returns, in page order, the drawings in `filter` that contain every word of `searchText`. */
export function searchDrawingIds(
  context: ReadContext,
  artistId: string,
  { filter, searchText }: GalleryQuery,
): Promise<string[]> {
  const words = searchText === null ? [] : normalizeSearchText(searchText).split(/\s+/);
  // Unlike LIKE, instr gives no character a special meaning. An empty word matches every row.
  const wordConditions = words.map((word) => sql`instr(${drawings.searchText}, ${word})`);
  return listDrawingIds(context, artistId, and(FILTER_CONDITIONS[filter], ...wordConditions));
}

export async function countDrawingsInFilter(
  { db }: ReadContext,
  artistId: string,
  filter: GalleryFilter,
): Promise<number> {
  return db.$count(drawings, and(matchSketchbook(artistId), FILTER_CONDITIONS[filter]));
}

/** Returns the restorable drawings of all artists, the latest deletion first. */
export async function listRecentlyDeletedIds({ db }: ReadContext): Promise<string[]> {
  const rows = await db
    .select({ id: drawings.id })
    .from(drawings)
    .where(IS_RECENTLY_DELETED)
    .orderBy(desc(drawings.deletedAt), ...PAGE_ORDER);
  return rows.map(({ id }) => id);
}
