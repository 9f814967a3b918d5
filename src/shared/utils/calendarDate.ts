import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** A day in the form YYYY-MM-DD, the same in every time zone. String order is date order. */
export type CalendarDate = string;

const dateFormat = new Intl.DateTimeFormat(undefined, {
  year: 'numeric',
  month: 'short',
  day: 'numeric',
  timeZone: 'UTC',
});

/** Returns the local day that contains `time`, a Date or epoch milliseconds. */
export function toCalendarDate(time: Date | number): CalendarDate {
  return formatISO(time, { representation: 'date' });
}

/** Returns the start of `date` in the local time zone. */
export function parseCalendarDate(date: CalendarDate): Date {
  return parseISO(date);
}

/** Returns `date` in the device's regional format, such as "Jan 9, 2027". */
export function formatCalendarDate(date: CalendarDate): string {
  return dateFormat.format(new Date(`${date}T00:00:00Z`));
}
