import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { endOfMonth } from 'date-fns/endOfMonth';

import type { Drawing } from '@/lib/database/schema/records';
import { drawingStrings } from '@/shared/strings/drawings';
import {
  type CalendarDate,
  type DatePeriod,
  formatCalendarDate,
  formatCalendarMonth,
  getCalendarYear,
  parseCalendarDate,
  toCalendarDate,
} from '@/shared/utils/calendarDate';

import { calculateAgeInYears, formatAge, getAgePeriod } from './age';

/** A date and how much of it is known. The two fields are always written together. */
export type DrawnDate = Pick<Drawing, 'drawnAt' | 'drawnPrecision'>;
type DatePrecision = DrawnDate['drawnPrecision'];

/** The limits of an artist's dates. */
export interface DateBounds {
  birthday: CalendarDate | null;
  today: CalendarDate;
}

export function createExactDate(drawnAt: CalendarDate): DrawnDate {
  return { drawnAt, drawnPrecision: 'day' };
}

/**
 * Returns the age, year, month or day that contains `date`. Its `drawnAt` is the middle of the part
 * of that period inside `bounds`, so that it sorts between the earlier and the later exact dates.
 */
export function createDrawnDate(
  date: CalendarDate,
  drawnPrecision: DatePrecision,
  { birthday, today }: DateBounds,
): DrawnDate {
  const period = getDrawnPeriod({ drawnAt: date, drawnPrecision }, birthday);
  const start = parseCalendarDate(
    birthday && isInPeriod(birthday, period) ? birthday : period.start,
  );
  const end = parseCalendarDate(isInPeriod(today, period) ? today : period.end);
  const middle = addDays(start, Math.floor(differenceInCalendarDays(end, start) / 2));
  return { drawnAt: toCalendarDate(middle), drawnPrecision };
}

function isInPeriod(date: CalendarDate, { start, end }: DatePeriod): boolean {
  return start <= date && date <= end;
}

/** Returns the days on which the drawing can have been made. */
export function getDrawnPeriod(
  { drawnAt, drawnPrecision }: DrawnDate,
  birthday: CalendarDate | null,
): DatePeriod {
  if (drawnPrecision === 'day') return { start: drawnAt, end: drawnAt };
  if (drawnPrecision === 'month') {
    const end = toCalendarDate(endOfMonth(parseCalendarDate(drawnAt)));
    return { start: `${drawnAt.slice(0, 7)}-01`, end };
  }
  const age = calculateAgeInYears(birthday, drawnAt);
  if (drawnPrecision === 'age' && birthday !== null && age !== null)
    return getAgePeriod(birthday, age);
  const year = getCalendarYear(drawnAt);
  return { start: `${year}-01-01`, end: `${year}-12-31` };
}

/** Returns "4 yrs 3 mo", "About age 4" or "Age 4", or null if the age is unknown. */
export function formatDrawnAge(drawnDate: DrawnDate, birthday: CalendarDate | null): string | null {
  const { drawnAt, drawnPrecision } = drawnDate;
  if (drawnPrecision === 'day') return formatAge(birthday, drawnAt);

  const { start, end } = getDrawnPeriod(drawnDate, birthday);
  const age = calculateAgeInYears(birthday, start);
  if (age === null || age !== calculateAgeInYears(birthday, end)) return null;
  return drawnPrecision === 'age'
    ? drawingStrings.formatApproximateAge(age)
    : drawingStrings.formatWholeAge(age);
}

/** Returns "Apr 15, 2024", "March 2024" or "2024", or null if only the age is known. */
export function formatDrawnCalendarDate(
  drawnDate: DrawnDate,
  birthday: CalendarDate | null,
): string | null {
  const text = formatDrawnDate(drawnDate, birthday);
  return text === formatDrawnAge(drawnDate, birthday) ? null : text;
}

/** Returns the date as the parent entered it: "Apr 15, 2024", "March 2024", "2024" or "About age 4". */
export function formatDrawnDate(drawnDate: DrawnDate, birthday: CalendarDate | null): string {
  const { drawnAt, drawnPrecision } = drawnDate;
  const year = getCalendarYear(drawnAt);
  switch (drawnPrecision) {
    case 'day':
      return formatCalendarDate(drawnAt);
    case 'month':
      return formatCalendarMonth(drawnAt);
    case 'year':
      return String(year);
    case 'age':
      return formatDrawnAge(drawnDate, birthday) ?? drawingStrings.formatApproximateYear(year);
  }
}
