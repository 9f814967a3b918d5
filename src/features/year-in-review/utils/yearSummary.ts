import { compact } from 'es-toolkit/array';

import { calculateAgeInYears } from '@/features/drawings';
import { yearInReviewStrings } from '@/shared/strings/yearInReview';
import { type CalendarDate, getCalendarYear, parseCalendarDate } from '@/shared/utils/calendarDate';

import type { YearSummary } from '../types';

const MAX_COVER_COUNT = 12;

/** Returns the current year or, in January, the previous year if it is among `drawnYears`. */
export function getDefaultYear(today: CalendarDate, drawnYears: number[]): number {
  const year = getCalendarYear(today);
  const isJanuary = parseCalendarDate(today).getMonth() === 0;
  return isJanuary && drawnYears.includes(year - 1) ? year - 1 : year;
}

/** A tie goes to the earlier month. Returns null if no drawing has a known month. */
export function findBusiestMonthIndex({ months }: YearSummary): number | null {
  const counts = months.map(({ drawingCount }) => drawingCount);
  const maxCount = Math.max(...counts);
  return maxCount === 0 ? null : counts.indexOf(maxCount);
}

/** Returns the months' covers in order, followed by that of `unknownMonth` if a month has none. */
export function listCoverIds({ months, unknownMonth }: YearSummary): string[] {
  return compact([...months, unknownMonth].map(({ coverId }) => coverId)).slice(0, MAX_COVER_COUNT);
}

/** Returns "From age 4 to 5" for `year` up to `today`, or null if its first day has no age. */
export function formatYearAges(
  birthday: CalendarDate | null,
  year: number,
  today: CalendarDate,
): string | null {
  const lastDay = year === getCalendarYear(today) ? today : `${year}-12-31`;
  const firstAge = calculateAgeInYears(birthday, `${year}-01-01`);
  const lastAge = calculateAgeInYears(birthday, lastDay);
  if (firstAge === null || lastAge === null) return null;
  return yearInReviewStrings.formatAges(firstAge, lastAge);
}

/** Returns "2026-03" for a `monthIndex` of 2. */
export function formatIsoMonth(year: number, monthIndex: number): string {
  return `${year}-${String(monthIndex + 1).padStart(2, '0')}`;
}
