import { formatCount } from './common';

export const galleryStrings = {
  formatTitle: (artistName: string) => `${artistName}’s drawings`,
  filters: { all: 'All', favorites: 'Favorites', needsReview: 'Check crop' },
  headings: { all: 'All drawings', favorites: 'Favorites', needsReview: 'Check crop' },
  countedNouns: { all: 'drawing', favorites: 'favorite', needsReview: 'unchecked crop' },
  formatPeriodLabel: (period: string, count: number) =>
    `${period}, ${formatCount(count, 'drawing')}`,
  clearDatesHint: 'Shows drawings from every date',
  search: 'Search',
  searchResults: 'Results',
  favoritesOnly: 'Favorites only',
  searchPlaceholder: 'Titles and stories',
  clearSearch: 'Clear search',
  moreOptions: 'More options',
  favoriteState: 'Favorite',

  empty: {
    all: { title: 'No drawings yet', message: 'Every drawing you add will show up here.' },
    favorites: { title: 'No favorites yet', message: 'Tap the star on a page to keep it here.' },
    needsReview: { title: 'Every crop is checked', message: 'No more pages need a second look.' },
  },
  noMatchesTitle: 'No drawings found',
  formatNoMatches: (searchText: string, scope: string) =>
    `No title or story ${scope ? `in ${scope}` : 'here'} has “${searchText}” in it.`,
  formatEmptyScope: (scope: string) => `There’s nothing in ${scope}.`,
  searchAll: 'Search all drawings',
  showAll: 'Show all drawings',

  acceptCrops: 'Accept all',
  formatCropsAccepted: (count: number) => `${formatCount(count, 'crop')} accepted.`,

  reorder: 'Reorder pages',
  reordered: 'New order saved.',
  reorderTitle: 'Reorder',
  reorderHint: 'Hold a drawing, then drag it to its new place.',
  reorderUnavailable: 'To reorder, show all drawings first.',
  formatPageNumber: (pageNumber: number, pageCount: number) =>
    `Page ${pageNumber.toLocaleString()} of ${pageCount.toLocaleString()}`,
  moveEarlier: 'Move earlier',
  moveLater: 'Move later',
  moveToStart: 'Move to the start',
  moveToEnd: 'Move to the end',

  sort: 'Sort by date drawn',
  sorted: 'Sorted by date drawn.',
  alreadySorted: 'The pages are already in date order.',

  select: 'Select',
  selectAll: 'Select all',
  deselectAll: 'Deselect',
  selectHint: 'Tap drawings, or swipe sideways across several.',
  extendSelection: 'Extend selection to here',
  formatSelectedCount: (count: number) => `${count.toLocaleString()} selected`,
  date: 'Date',
  formatDated: (count: number, date: string) => `${formatCount(count, 'drawing')} dated ${date}.`,
  moreActions: 'More',
  formatMoveTo: (artistName: string) => `Move to ${artistName}’s sketchbook`,
  formatMoved: (count: number, artistName: string) =>
    `${formatCount(count, 'drawing')} moved to ${artistName}’s sketchbook.`,
  rotating: 'Rotating',
  formatRotated: (count: number) => `${formatCount(count, 'drawing')} rotated.`,
  favorite: 'Star',
  formatStarred: (count: number) => `${formatCount(count, 'drawing')} starred.`,
  unfavorite: 'Unstar',
  formatUnstarred: (count: number) => `${formatCount(count, 'drawing')} unstarred.`,
  unchanged: 'No drawings were changed.',
};
