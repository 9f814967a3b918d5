import { formatCount } from './common';

export const yearInReviewStrings = {
  title: 'Year in Review',
  chartTitle: 'Month by month',
  formatTotalCaption: (drawingCount: number, name: string) =>
    `${drawingCount === 1 ? 'drawing' : 'drawings'} by ${name}`,
  formatBusiestCaption: (drawingCount: number) =>
    `busiest, ${formatCount(drawingCount, 'drawing')}`,
  formatMonthLabel: (monthName: string, drawingCount: number) =>
    `${monthName}, ${formatCount(drawingCount, 'drawing')}`,
  formatEmptyTitle: (year: number) => `No drawings from ${year}`,
  formatEmptyMessage: (name: string) =>
    `${name}’s drawings are counted here by the day they were drawn. You can change that date on any page.`,
  formatShowYear: (year: number) => `See ${year}`,
};
