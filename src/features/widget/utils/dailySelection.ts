import { millisecondsInDay } from 'date-fns/constants';
import { range } from 'es-toolkit/math';

import type { CalendarDate } from '@/shared/utils/calendarDate';

const MAX_SCHEDULED_DAY_COUNT = 30;

/** Returns the number of days from 1970-01-01 to `date`. */
export function getDayNumber(date: CalendarDate): number {
  return Date.parse(`${date}T00:00:00Z`) / millisecondsInDay;
}

/**
 * Returns the id at index `dayNumber mod count` for each day from `firstDate`, and stops before an
 * id would repeat.
 */
export function selectDailyIds(drawingIds: string[], firstDate: CalendarDate): string[] {
  const firstDayNumber = getDayNumber(firstDate);
  const dayCount = Math.min(drawingIds.length, MAX_SCHEDULED_DAY_COUNT);
  return range(dayCount).map((offset) => drawingIds[(firstDayNumber + offset) % drawingIds.length]);
}
