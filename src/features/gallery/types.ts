export type GalleryFilter = 'all' | 'favorites' | 'needsReview';

/** A drawing must match every part. */
export interface GalleryQuery {
  filter: GalleryFilter;
  /** Null while the search field is closed. */
  searchText: string | null;
  /** A `Period`, a month in the form YYYY-MM, or null for every date. */
  dates: { kind: 'period'; startYear: number } | { kind: 'month'; month: string } | null;
}

/** One year of a child's age, or a calendar year for an artist without a birthday. */
export interface Period {
  startYear: number;
  coverId: string;
  /** The drawings of this period that match the query's `filter` and `searchText`. */
  matchCount: number;
}

export interface GalleryResults {
  query: GalleryQuery;
  /** In page order. */
  ids: string[];
  /** Every period in which the artist has a drawing, oldest first. */
  periods: Period[];
  /** The totals of the whole sketchbook. */
  filterCounts: Record<GalleryFilter, number>;
}
