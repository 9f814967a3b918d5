import { addDays } from 'date-fns/addDays';
import { addYears } from 'date-fns/addYears';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';

import { artistStrings } from '@/shared/strings/artists';
import {
  type CalendarDate,
  type DatePeriod,
  parseCalendarDate,
  toCalendarDate,
} from '@/shared/utils/calendarDate';

/**
 * Returns the completed months from `birthday` to `drawnAt`, or null if `drawnAt` is earlier.
 * A birthday on the 29th to 31st completes a month on a shorter month's last day.
 */
function calculateAgeInMonths(birthday: CalendarDate | null, drawnAt: CalendarDate): number | null {
  if (birthday === null || drawnAt < birthday) return null;

  const start = parseCalendarDate(birthday);
  const end = parseCalendarDate(drawnAt);
  const monthCount =
    (end.getFullYear() - start.getFullYear()) * 12 + end.getMonth() - start.getMonth();
  const completionDay = Math.min(start.getDate(), getDaysInMonth(end));
  return end.getDate() >= completionDay ? monthCount : monthCount - 1;
}

/** Returns the age line, such as "4 yrs 3 mo", or null if there is no age to show. */
export function formatAge(birthday: CalendarDate | null, drawnAt: CalendarDate): string | null {
  const ageInMonths = calculateAgeInMonths(birthday, drawnAt);
  if (ageInMonths === null) return null;
  return artistStrings.formatAge(Math.floor(ageInMonths / 12), ageInMonths % 12);
}

/** Returns the completed years at `drawnAt`, or null without a birthday or before it. */
export function calculateAgeInYears(
  birthday: CalendarDate | null,
  drawnAt: CalendarDate,
): number | null {
  const ageInMonths = calculateAgeInMonths(birthday, drawnAt);
  return ageInMonths === null ? null : Math.floor(ageInMonths / 12);
}

/** Returns the days on which a child born on `birthday` is `age` years old. */
export function getAgePeriod(birthday: CalendarDate, age: number): DatePeriod {
  const birthDate = parseCalendarDate(birthday);
  return {
    start: toCalendarDate(addYears(birthDate, age)),
    end: toCalendarDate(addDays(addYears(birthDate, age + 1), -1)),
  };
}
