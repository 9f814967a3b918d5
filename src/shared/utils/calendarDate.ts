import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** A day in the form YYYY-MM-DD, the same in every time zone. String order is date order. */
export type CalendarDate = string;

/** The days from `start` to `end`, both included. */
export interface DatePeriod {
  start: CalendarDate;
  end: CalendarDate;
}

const [DEVICE_LOCALE] = new Intl.DateTimeFormat().resolvedOptions().locale.split('-u-');

/**
 * The device's region with the calendar in which years are stored and grouped. Hermes passes the
 * `calendar` option to `NSCalendar`, which has no `gregory`, so the locale names the calendar.
 */
export const GREGORIAN_LOCALE = `${DEVICE_LOCALE}-u-ca-gregory-nu-latn`;

const MONTH_OPTIONS = { timeZone: 'UTC', year: 'numeric', month: 'long' } as const;
const SHORT_MONTH_OPTIONS = { ...MONTH_OPTIONS, month: 'short' } as const;
const DATE_OPTIONS = { ...SHORT_MONTH_OPTIONS, day: 'numeric' } as const;
const monthFormat = new Intl.DateTimeFormat(GREGORIAN_LOCALE, MONTH_OPTIONS);
const shortMonthFormat = new Intl.DateTimeFormat(GREGORIAN_LOCALE, SHORT_MONTH_OPTIONS);
const dateFormat = new Intl.DateTimeFormat(GREGORIAN_LOCALE, DATE_OPTIONS);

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

/** Returns the month of `date` in the device's regional format, such as "March 2024". */
export function formatCalendarMonth(date: CalendarDate): string {
  return monthFormat.format(new Date(`${date}T00:00:00Z`));
}

/** Like `formatCalendarMonth`, for a narrow space: "Sep 2024". */
export function formatShortCalendarMonth(date: CalendarDate): string {
  return shortMonthFormat.format(new Date(`${date}T00:00:00Z`));
}

export function getCalendarYear(date: CalendarDate): number {
  return Number(date.slice(0, 4));
}
