import { formatCount } from './common';
import { isolateText } from './export';

export const yearInReviewStrings = {
  title: 'Year in Review',
  formatHeading: (name: string) => `${isolateText(name)}’s year in drawings`,
  formatAges: (firstAge: number, lastAge: number) =>
    firstAge === lastAge ? `Age ${firstAge}` : `From age ${firstAge} to ${lastAge}`,
  formatTotalCaption: (drawingCount: number) => (drawingCount === 1 ? 'drawing' : 'drawings'),
  formatBusiestCaption: (drawingCount: number) =>
    `busiest, ${formatCount(drawingCount, 'drawing')}`,
  formatMonthLabel: (monthName: string, drawingCount: number) =>
    `${monthName}, ${formatCount(drawingCount, 'drawing')}`,
  formatShortMonth: (monthName: string) => monthName.slice(0, 3),
  formatUnknownMonthCount: (drawingCount: number) =>
    `The total includes ${formatCount(drawingCount, 'drawing')} with no month.`,
  noMonths: 'Give a drawing a month to see this year month by month.',
  formatMakeAlbum: (year: number) => `Make the ${year} album`,

  sharePoster: 'Share this year',
  formatPosterTitle: (name: string, year: number) => `${isolateText(name)}’s ${year}`,
  formatPosterName: (name: string, year: number) => `${name} ${year} in drawings`,
  formatPosterTotal: (drawingCount: number) => `A year in ${formatCount(drawingCount, 'drawing')}`,
  formatPosterBusiest: (monthName: string) => `${monthName} was the busiest month`,

  formatEmptyTitle: (year: number) => `No drawings from ${year}`,
  formatEmptyMessage: (name: string) =>
    `${isolateText(name)}’s drawings are counted here by when they were drawn. You can change that date on any page.`,
  formatShowYear: (year: number) => `See ${year}`,
};
