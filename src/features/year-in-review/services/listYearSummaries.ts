import { count, sql } from 'drizzle-orm';
import { groupBy } from 'es-toolkit/array';
import { range, sumBy } from 'es-toolkit/math';

import { matchSketchbook } from '@/features/drawings';
import { drawings } from '@/lib/database/schema/records';
import type { ReadContext } from '@/lib/database/types';
import { getCalendarYear } from '@/shared/utils/calendarDate';

import type { MonthSummary, YearSummary } from '../types';
import { formatIsoMonth } from '../utils/yearSummary';

interface PeriodRow {
  /** "2026-03", or "2026" for the drawings with no known month. */
  period: string;
  drawingCount: number;
  /** Null if no drawing can be the cover. */
  coverRank: string | null;
  coverId: string;
}

const { drawnAt, drawnPrecision, favorite, imagePath, needsReview } = drawings;
const PERIOD = sql<string>`substr(${drawnAt}, 1, iif(${drawnPrecision} in ('day', 'month'), 7, 4))`;
/** Ranks favorites above other drawings, then later above earlier. */
const COVER_RANK = sql`iif(${needsReview} or ${imagePath} is null, null, ${favorite} || ${drawnAt})`;

/** Returns the years that have a drawing, in ascending order. It reads only a covering index. */
export async function listYearSummaries(
  { db }: ReadContext,
  artistId: string,
): Promise<YearSummary[]> {
  const rows = await db
    .select({
      period: PERIOD,
      drawingCount: count(),
      coverRank: sql<string | null>`max(${COVER_RANK})`,
      // SQLite takes a bare column from the row that has the maximum.
      coverId: drawings.id,
    })
    .from(drawings)
    .where(matchSketchbook(artistId))
    .groupBy(PERIOD);

  const rowsByYear = groupBy(rows, ({ period }) => getCalendarYear(period));
  return Object.entries(rowsByYear).map(([year, yearRows]) => ({
    year: Number(year),
    drawingCount: sumBy(yearRows, ({ drawingCount }) => drawingCount),
    months: range(12).map((monthIndex) =>
      getMonthSummary(yearRows, formatIsoMonth(Number(year), monthIndex)),
    ),
    unknownMonth: getMonthSummary(yearRows, year),
  }));
}

function getMonthSummary(rows: PeriodRow[], period: string): MonthSummary {
  const row = rows.find((candidate) => candidate.period === period);
  return { drawingCount: row?.drawingCount ?? 0, coverId: row?.coverRank ? row.coverId : null };
}
