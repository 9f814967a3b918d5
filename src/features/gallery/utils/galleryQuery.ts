export type GalleryFilter = 'all' | 'favorites' | 'needsReview';

export interface GalleryQuery {
  filter: GalleryFilter;
  /** Null while the search field is closed. */
  searchText: string | null;
}

export const ALL_DRAWINGS_QUERY: GalleryQuery = { filter: 'all', searchText: null };

export function isFiltered({ filter, searchText }: GalleryQuery): boolean {
  return filter !== 'all' || Boolean(searchText?.trim());
}
