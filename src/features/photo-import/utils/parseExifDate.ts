import { isValid } from 'date-fns/isValid';

import { type CalendarDate, parseCalendarDate } from '@/shared/utils/calendarDate';

/** A camera whose clock was never set writes zeros or the Unix epoch. */
const UNSET_CLOCK_DATE = '1970-01-01';

/** Returns the day of a `YYYY:MM:DD HH:MM:SS` value, or null if that is not a real date. */
export function parseExifDate(dateTime: string | null): CalendarDate | null {
  const date = dateTime?.match(/^\d{4}:\d{2}:\d{2}/)?.[0].replaceAll(':', '-');
  return date && date > UNSET_CLOCK_DATE && isValid(parseCalendarDate(date)) ? date : null;
}
