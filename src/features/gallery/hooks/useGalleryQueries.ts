import { useQuery, useQueryClient, type UseQueryOptions } from '@tanstack/react-query';
import { memoize, noop } from 'es-toolkit/function';

import { getDrawings, PAGE_ORDER_FIELDS } from '@/features/drawings';
import type { FieldName } from '@/lib/database/changes';
import type { Drawing } from '@/lib/database/schema/records';
import type { Database } from '@/lib/database/types';
import { useDatabaseQuery } from '@/lib/query/useDatabaseQuery';
import { useServices } from '@/lib/services/context';

import { createDrawingLoader } from '../services/createDrawingLoader';
import {
  countDrawingsInFilter,
  listRecentlyDeletedIds,
  searchDrawingIds,
} from '../services/galleryQueries';
import type { GalleryFilter, GalleryQuery } from '../utils/galleryQuery';

const FILTER_FIELDS: Record<GalleryFilter, FieldName<'drawings'>[]> = {
  all: PAGE_ORDER_FIELDS,
  favorites: [...PAGE_ORDER_FIELDS, 'favorite'],
  needsReview: [...PAGE_ORDER_FIELDS, 'needsReview'],
};

/** Short, so that scrolling does not leave thousands of rows for each commit to check. */
const CELL_CACHE_TIME_MS = 10_000;
/** One screen of cells on the largest phone. */
const PRELOADED_CELL_COUNT = 21;

const getDrawingLoader = memoize(createDrawingLoader);

interface Matches {
  query: GalleryQuery;
  ids: string[];
}

function getCellQueryOptions(database: Database, id: string): UseQueryOptions<Drawing> {
  return {
    queryKey: ['gallery', 'drawing', id],
    queryFn: () => getDrawingLoader(database)(id),
    meta: { dependencies: [{ table: 'drawings', id }] },
    gcTime: CELL_CACHE_TIME_MS,
    throwOnError: true,
  };
}

/** Returns the previous query's matches while `query` loads, and null with no filter or search. */
export function useMatches(artistId: string, query: GalleryQuery): Matches | null | undefined {
  const { database } = useServices();
  const queryClient = useQueryClient();
  // An empty search runs too, which loads the search index before the first keystroke.
  const isSearching = query.searchText !== null;
  const fields = [...FILTER_FIELDS[query.filter], ...(isSearching ? ['searchText' as const] : [])];

  return useDatabaseQuery({
    queryKey: ['gallery', 'matches', artistId, query],
    dependencies: [{ table: 'drawings', fields }],
    async read(context) {
      if (!isSearching && query.filter === 'all') return null;
      const ids = await searchDrawingIds(context, artistId, query);
      // With their rows cached, the first matches appear without a frame of empty tiles.
      for (const drawing of await getDrawings(context, ids.slice(0, PRELOADED_CELL_COUNT))) {
        const options = { ...getCellQueryOptions(database, drawing.id), initialData: drawing };
        queryClient.query(options).catch(noop);
      }
      return { query, ids };
    },
    keepsPreviousResult: true,
  });
}

export function useFilterCount(artistId: string, filter: GalleryFilter): number | undefined {
  return useDatabaseQuery({
    queryKey: ['gallery', 'count', artistId, filter],
    dependencies: [{ table: 'drawings', fields: FILTER_FIELDS[filter] }],
    read: (context) => countDrawingsInFilter(context, artistId, filter),
  });
}

export function useRecentlyDeletedIds(): string[] | undefined {
  return useDatabaseQuery({
    queryKey: ['gallery', 'recentlyDeleted'],
    dependencies: [{ table: 'drawings', fields: ['deleted', 'deletedAt', 'purgedAt'] }],
    read: listRecentlyDeletedIds,
  });
}

/** Like `useDrawing`, but the cells that mount together share one read and appear together. */
export function useCellDrawing(id: string): Drawing | undefined {
  const { database } = useServices();
  return useQuery(getCellQueryOptions(database, id)).data;
}
