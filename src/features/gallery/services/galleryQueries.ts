import { and, count, desc, eq, inArray, type SQL, sql } from 'drizzle-orm';
import { sumBy } from 'es-toolkit/math';

import {
  listDrawingIds,
  matchRecentlyDeleted,
  matchSearchWords,
  matchSketchbook,
  PAGE_ORDER,
} from '@/features/drawings';
import { type Artist, drawings } from '@/lib/database/schema/records';
import type { ReadContext } from '@/lib/database/types';
import { type CalendarDate, getCalendarYear } from '@/shared/utils/calendarDate';

import type { GalleryFilter, GalleryQuery, GalleryResults } from '../types';

/** With `= true`, SQLite would choose an index that does not cover the other conditions. */
const FILTER_CONDITIONS: Record<GalleryFilter, SQL> = {
  all: sql`true`,
  favorites: sql`${drawings.favorite}`,
  needsReview: sql`${drawings.needsReview}`,
};

export async function readGalleryResults(
  context: ReadContext,
  { id: artistId, birthday }: Artist,
  query: GalleryQuery,
): Promise<GalleryResults> {
  const condition = and(FILTER_CONDITIONS[query.filter], matchSearchWords(query.searchText ?? ''));
  const rows = await context.db
    .select({
      startYear: selectStartYear(birthday).as('startYear'),
      drawingCount: count(),
      favoriteCount: selectCount(FILTER_CONDITIONS.favorites),
      reviewCount: selectCount(FILTER_CONDITIONS.needsReview),
      matchCount: selectCount(condition),
      // SQLite takes a bare column from the row that has the maximum: here, a cropped favorite.
      coverRank: sql`max(${drawings.favorite} - 2 * ${drawings.needsReview})`,
      coverId: drawings.id,
    })
    .from(drawings)
    .where(matchSketchbook(artistId))
    .groupBy(({ startYear }) => startYear)
    .orderBy(({ startYear }) => startYear);

  return {
    query,
    ids: await listDrawingIds(context, artistId, and(condition, matchDates(query, birthday))),
    periods: rows.filter(({ startYear }) => !birthday || startYear >= getCalendarYear(birthday)),
    filterCounts: {
      all: sumBy(rows, ({ drawingCount }) => drawingCount),
      favorites: sumBy(rows, ({ favoriteCount }) => favoriteCount),
      needsReview: sumBy(rows, ({ reviewCount }) => reviewCount),
    },
  };
}

function selectCount(condition: SQL | undefined): SQL<number> {
  return sql`count(*) filter (where ${condition})`;
}

/** Returns the year of the last birthday, or without `birthday` the last January 1, by `drawnAt`. */
function selectStartYear(birthday: CalendarDate | null): SQL<number> {
  const leapYearDay = birthday?.slice('YYYY-'.length) ?? '01-01';
  const commonYearDay = leapYearDay === '02-29' ? '02-28' : leapYearDay;
  const year = sql`cast(${drawings.drawnAt} as integer)`;
  const firstDay = sql`iif(${year} % 4 = 0, ${leapYearDay}, ${commonYearDay})`;
  return sql`(${year} - (substr(${drawings.drawnAt}, 6) < ${firstDay}))`;
}

function matchDates({ dates }: GalleryQuery, birthday: CalendarDate | null): SQL | undefined {
  if (dates === null) return undefined;
  if (dates.kind === 'period') return eq(selectStartYear(birthday), dates.startYear);
  return and(
    eq(sql`substr(${drawings.drawnAt}, 1, 7)`, dates.month),
    inArray(drawings.drawnPrecision, ['month', 'day']),
  );
}

/** Returns Recently deleted for all artists, the latest deletion first. */
export async function listRecentlyDeletedIds({ db }: ReadContext): Promise<string[]> {
  const rows = await db
    .select({ id: drawings.id })
    .from(drawings)
    .where(matchRecentlyDeleted())
    .orderBy(desc(drawings.deletedAt), ...PAGE_ORDER);
  return rows.map(({ id }) => id);
}
