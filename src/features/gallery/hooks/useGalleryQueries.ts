import { PAGE_ORDER_FIELDS } from '@/features/drawings';
import type { FieldName } from '@/lib/database/changes';
import type { Artist } from '@/lib/database/schema/records';
import { useDatabaseQuery } from '@/lib/query/useDatabaseQuery';

import { galleryQueryKeys } from '../queryKeys';
import { listRecentlyDeletedIds, readGalleryResults } from '../services/galleryQueries';
import type { GalleryQuery, GalleryResults } from '../types';

const QUERIED_FIELDS: FieldName<'drawings'>[] = [
  ...PAGE_ORDER_FIELDS,
  'favorite',
  'needsReview',
  'searchText',
  'drawnAt',
  'drawnPrecision',
];

/** Returns the previous query's results while `query` loads. */
export function useGalleryResults(artist: Artist, query: GalleryQuery): GalleryResults | undefined {
  return useDatabaseQuery({
    queryKey: galleryQueryKeys.results(artist, query),
    dependencies: [{ table: 'drawings', fields: QUERIED_FIELDS }],
    read: (context) => readGalleryResults(context, artist, query),
    keepsPreviousResult: true,
  });
}

export function useRecentlyDeletedIds(): string[] | undefined {
  return useDatabaseQuery({
    queryKey: galleryQueryKeys.recentlyDeleted,
    dependencies: [{ table: 'drawings', fields: ['deleted', 'deletedAt', 'purgedAt'] }],
    read: listRecentlyDeletedIds,
  });
}
