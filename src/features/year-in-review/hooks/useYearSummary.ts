import { useDatabaseQuery } from '@/lib/query/useDatabaseQuery';

import { readYearSummary, type YearSummary } from '../services/readYearSummary';

export function useYearSummary(artistId: string, year: number): YearSummary | undefined {
  return useDatabaseQuery({
    queryKey: ['yearSummary', artistId, year],
    dependencies: [{ table: 'drawings' }],
    read: (context) => readYearSummary(context, artistId, year),
    keepsPreviousResult: true,
  });
}
