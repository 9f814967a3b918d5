import { range } from 'es-toolkit/math';

import { commonStrings } from '@/shared/strings/common';
import { drawingStrings } from '@/shared/strings/drawings';
import { type CalendarDate, getCalendarYear, toCalendarDate } from '@/shared/utils/calendarDate';

import { calculateAgeInYears, getAgePeriod } from './age';
import type { DateBounds } from './drawnDate';

/** Reaches a grandparent's own drawings. */
const YEAR_COUNT_WITHOUT_BIRTHDAY = 75;

export interface DateOption {
  /** The first day of the age, year or month. */
  start: CalendarDate;
  label: string;
  caption?: string;
}

/** Returns every age that the child has reached, from 0. */
export function listAgeOptions(birthday: CalendarDate, today: CalendarDate): DateOption[] {
  return range((calculateAgeInYears(birthday, today) ?? 0) + 1).map((age) => {
    const { start, end } = getAgePeriod(birthday, age);
    const caption = drawingStrings.formatYearRange(getCalendarYear(start), getCalendarYear(end));
    return { start, label: String(age), caption };
  });
}

/** Returns the years from this one back to the birthday. */
export function listYearOptions({ birthday, today }: DateBounds): DateOption[] {
  const currentYear = getCalendarYear(today);
  const yearCount = birthday
    ? currentYear - getCalendarYear(birthday) + 1
    : YEAR_COUNT_WITHOUT_BIRTHDAY;
  return range(yearCount).map((index) => {
    const year = currentYear - index;
    return { start: `${year}-01-01`, label: String(year) };
  });
}

/** Returns the months of `year` that have begun. */
export function listMonthOptions(year: number, today: CalendarDate): DateOption[] {
  return commonStrings.monthNames
    .map((label, monthIndex) => ({ start: toCalendarDate(new Date(year, monthIndex)), label }))
    .filter(({ start }) => start <= today);
}
