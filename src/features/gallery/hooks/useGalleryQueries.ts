import { PAGE_ORDER_FIELDS } from '@/features/drawings';
import { useDatabaseQuery } from '@/lib/query/useDatabaseQuery';

import {
  countDrawingsInFilter,
  listRecentlyDeletedIds,
  searchDrawingIds,
} from '../services/galleryQueries';
import { type GalleryFilter, type GalleryQuery, isFiltered } from '../types';

const FILTER_FIELDS: Record<GalleryFilter, string[]> = {
  all: PAGE_ORDER_FIELDS,
  favorites: [...PAGE_ORDER_FIELDS, 'favorite'],
  needsReview: [...PAGE_ORDER_FIELDS, 'needsReview'],
};

/** Returns the ids that match `query`, or null if it matches every drawing. */
export function useMatchingIds(artistId: string, query: GalleryQuery): string[] | null | undefined {
  const searchFields = query.searchText ? ['searchText'] : [];

  return useDatabaseQuery({
    queryKey: ['gallery', 'ids', artistId, query],
    dependencies: [
      { table: 'drawings', fields: [...FILTER_FIELDS[query.filter], ...searchFields] },
    ],
    read: async (context) =>
      isFiltered(query) ? searchDrawingIds(context, artistId, query) : null,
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
