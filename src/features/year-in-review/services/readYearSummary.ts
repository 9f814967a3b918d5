import { and, asc, count, desc, eq, type SQL, sql, sum } from 'drizzle-orm';

import { matchDrawnYear, matchSketchbook } from '@/features/drawings';
import { type Drawing, drawings } from '@/lib/database/schema/records';
import type { ReadContext } from '@/lib/database/types';
import { parseCalendarDate } from '@/shared/utils/calendarDate';

const FEATURED_DRAWING_COUNT = 3;

export interface YearSummary {
  year: number;
  /** Twelve counts, starting with January. */
  monthlyCounts: number[];
  /** The year's latest favorites, followed by its latest other drawings. */
  featuredDrawings: Drawing[];
  /** The year of the artist's earliest drawing, or null if the sketchbook is empty. */
  firstDrawnYear: number | null;
  lastDrawnYear: number | null;
}

export async function readYearSummary(
  context: ReadContext,
  artistId: string,
  year: number,
): Promise<YearSummary> {
  const isInYear = and(matchSketchbook(artistId), matchDrawnYear(year));

  return {
    year,
    monthlyCounts: await countByMonth(context, isInYear),
    featuredDrawings: await listFeaturedDrawings(context, isInYear),
    firstDrawnYear: await findDrawnYear(context, artistId, asc(drawings.drawnAt)),
    lastDrawnYear: await findDrawnYear(context, artistId, desc(drawings.drawnAt)),
  };
}

async function countByMonth({ db }: ReadContext, condition?: SQL): Promise<number[]> {
  // Grouping by day follows the index, so that grouping by month sorts at most 366 rows.
  const days = db
    .select({ drawnAt: drawings.drawnAt, drawingCount: count().as('drawingCount') })
    .from(drawings)
    .where(condition)
    .groupBy(drawings.drawnAt)
    .as('days');
  const months = await db
    .select({
      monthIndex: sql<number>`substr(${days.drawnAt}, 6, 2) - 1`,
      drawingCount: sum(days.drawingCount).mapWith(Number),
    })
    .from(days)
    .groupBy(({ monthIndex }) => monthIndex);

  const monthlyCounts = Array<number>(12).fill(0);
  for (const { monthIndex, drawingCount } of months) monthlyCounts[monthIndex] = drawingCount;
  return monthlyCounts;
}

async function listFeaturedDrawings({ db }: ReadContext, condition?: SQL): Promise<Drawing[]> {
  function listLatest(favorite: boolean, limit: number): Promise<Drawing[]> {
    return db
      .select()
      .from(drawings)
      .where(and(condition, eq(drawings.favorite, favorite)))
      .orderBy(desc(drawings.drawnAt))
      .limit(limit);
  }

  const favorites = await listLatest(true, FEATURED_DRAWING_COUNT);
  return [...favorites, ...(await listLatest(false, FEATURED_DRAWING_COUNT - favorites.length))];
}

async function findDrawnYear(
  { db }: ReadContext,
  artistId: string,
  order: SQL,
): Promise<number | null> {
  const [drawing] = await db
    .select({ drawnAt: drawings.drawnAt })
    .from(drawings)
    .where(matchSketchbook(artistId))
    .orderBy(order)
    .limit(1);
  return drawing ? parseCalendarDate(drawing.drawnAt).getFullYear() : null;
}
