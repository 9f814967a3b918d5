import { getAgePeriod, listSearchWords } from '@/features/drawings';
import { formatCount } from '@/shared/strings/common';
import { drawingStrings } from '@/shared/strings/drawings';
import { galleryStrings } from '@/shared/strings/gallery';
import {
  type CalendarDate,
  formatCalendarMonth,
  getCalendarYear,
} from '@/shared/utils/calendarDate';

import type { GalleryQuery, GalleryResults } from '../types';

export const ALL_DRAWINGS_QUERY: GalleryQuery = { filter: 'all', searchText: null, dates: null };

export function hasSearchWords({ searchText }: GalleryQuery): boolean {
  return listSearchWords(searchText ?? '').length > 0;
}

export function isFiltered(query: GalleryQuery): boolean {
  return query.filter !== 'all' || query.dates !== null || hasSearchWords(query);
}

/** Returns "Age 4", or "2024" without a `birthday`. */
export function formatPeriod(startYear: number, birthday: CalendarDate | null): string {
  if (birthday === null) return String(startYear);
  return drawingStrings.formatWholeAge(startYear - getCalendarYear(birthday));
}

/** Returns "Age 4", "2024" or "March 2026". */
export function formatDates(
  dates: NonNullable<GalleryQuery['dates']>,
  birthday: CalendarDate | null,
): string {
  if (dates.kind === 'month') return formatCalendarMonth(`${dates.month}-01`);
  return formatPeriod(dates.startYear, birthday);
}

export function formatResultsTitle(query: GalleryQuery, birthday: CalendarDate | null): string {
  if (query.dates) return formatDates(query.dates, birthday);
  return hasSearchWords(query)
    ? galleryStrings.searchResults
    : galleryStrings.headings[query.filter];
}

/** Returns "41 drawings" or "3 favorites", followed by the years of a selected age. */
export function formatResultsCount(
  { query: { filter, dates }, ids }: GalleryResults,
  birthday: CalendarDate | null,
): string {
  const count = formatCount(ids.length, galleryStrings.countedNouns[filter]);
  if (dates?.kind !== 'period' || birthday === null) return count;

  const { end } = getAgePeriod(birthday, dates.startYear - getCalendarYear(birthday));
  return `${count} · ${drawingStrings.formatYearRange(dates.startYear, getCalendarYear(end))}`;
}
