import { isExists } from 'date-fns/isExists';
import { compact, minBy, uniq } from 'es-toolkit/array';

import { type CalendarDate, toCalendarDate } from '@/shared/utils/calendarDate';

const MONTH_NAMES =
  'jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|' +
  'sept?(?:ember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?';
const MONTH_PREFIXES = MONTH_NAMES.split('|').map((pattern) => pattern.slice(0, 3));

const YEAR = '(?<!\\d)(?<year>(?:19|20)\\d\\d)';
const MONTH = '(?<month>\\d\\d?)';
const MONTH_NAME = `(?<![a-z])(?<month>${MONTH_NAMES})(?![a-z])`;
const DAY = '(?<!\\d)(?<day>\\d\\d?)(?!\\d)(?:st|nd|rd|th)?';
const SEPARATOR = '(?<separator>[-:/_ ]|\\. ?)';
const SAME_SEPARATOR = '\\k<separator>';
const PUNCTUATION = '[-/_., ]{0,3}';

const DATE_PATTERNS = [
  // 2021:06:07, 2021-06-07, 2021. 6. 7
  `${YEAR}${SEPARATOR}${MONTH}${SAME_SEPARATOR}${DAY}`,
  // 2021年6月7日, 2021년 6월 7일
  `${YEAR}[年년] ?${MONTH}[月월] ?${DAY}`,
  // 20210607, alone or followed by hours, minutes, seconds and milliseconds
  `${YEAR}(?<month>\\d\\d)(?<day>\\d\\d)(?:[0-2]\\d[0-5]\\d(?:[0-5]\\d\\d{0,3})?)?(?!\\d)`,
  // 2021-Jun-07
  `${YEAR}${PUNCTUATION}${MONTH_NAME}${PUNCTUATION}${DAY}`,
  // 7 June 2021
  `${DAY}${PUNCTUATION}${MONTH_NAME}${PUNCTUATION}${YEAR}(?!\\d)`,
  // Jun 7, 2021 and Mon Jun  7 10:15:30 2021
  `${MONTH_NAME}${PUNCTUATION}${DAY}(?: \\d\\d:\\d\\d:\\d\\d)?${PUNCTUATION}${YEAR}(?!\\d)`,
  // 25.06.2021 and 06-25-2021
  `(?<!\\d)(?<first>\\d\\d?)${SEPARATOR}(?<second>\\d\\d?)${SAME_SEPARATOR}${YEAR}(?!\\d)`,
].map((pattern) => new RegExp(pattern, 'i'));

/** Returns the day that `text` contains, or null if it can mean no day or several days. */
export function parseDateText(text: string): CalendarDate | null {
  const dates = uniq(listPossibleDates(text));
  return dates.length === 1 ? dates[0] : null;
}

/** Matches from the left without overlap, so that a year and a time never form a date. */
function listPossibleDates(text: string): CalendarDate[] {
  const matches = compact(DATE_PATTERNS.map((pattern) => pattern.exec(text)));
  const match = minBy(matches, ({ index }) => index);
  if (!match?.groups) return [];

  const { year, month, day, first, second } = match.groups;
  const dates = month
    ? [createDate(year, month, day)]
    : [createDate(year, first, second), createDate(year, second, first)];
  return [...compact(dates), ...listPossibleDates(text.slice(match.index + match[0].length))];
}

/** `month` is a number or an English name. Returns null if the day does not exist. */
function createDate(year: string, month: string, day: string): CalendarDate | null {
  const nameIndex = MONTH_PREFIXES.indexOf(month.slice(0, 3).toLowerCase());
  const fields = [
    Number(year),
    nameIndex >= 0 ? nameIndex : Number(month) - 1,
    Number(day),
  ] as const;
  return isExists(...fields) ? toCalendarDate(new Date(...fields)) : null;
}
