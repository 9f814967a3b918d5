import type { Artist } from '@/lib/database/schema/records';

import type { GalleryQuery } from './types';

export const galleryQueryKeys = {
  results: ({ id, birthday }: Artist, query: GalleryQuery) =>
    ['gallery', 'results', id, birthday, query] as const,
  recentlyDeleted: ['gallery', 'recentlyDeleted'],
  /** The mutation key of each write that `SavingIndicator` reports. */
  bulkWrite: ['gallery', 'bulkWrite'],
};
