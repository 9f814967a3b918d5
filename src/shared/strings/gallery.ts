import { formatCount } from './common';

export const galleryStrings = {
  title: 'All drawings',
  filters: { all: 'All', favorites: 'Favorites', needsReview: 'Check crop' },
  search: 'Search',
  searchPlaceholder: 'Search titles and stories',
  clearSearch: 'Clear search',
  moreOptions: 'More options',
  favoriteState: 'Favorite',

  empty: {
    all: { title: 'No drawings yet', message: 'Every drawing you add will show up here.' },
    favorites: { title: 'No favorites yet', message: 'Tap the star on a page to keep it here.' },
    needsReview: { title: 'Every crop is checked', message: 'No more pages need a second look.' },
  },
  noMatchesTitle: 'No drawings found',
  formatNoMatches: (searchText: string) => `No title or story here has “${searchText}” in it.`,
  showAll: 'Show all drawings',

  reorder: 'Reorder pages',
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
  move: 'Move',
  moveTitle: 'Move to another artist',
  formatMoved: (count: number, artistName: string) =>
    `${formatCount(count, 'drawing')} moved to ${artistName}’s sketchbook.`,
  rotating: 'Rotating',
  favorite: 'Star',
  unfavorite: 'Unstar',
};
