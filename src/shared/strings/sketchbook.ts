import { formatCount } from './common';

export const sketchbookStrings = {
  all: 'All',
  capture: 'Capture',
  menu: 'Menu',
  formatTitle: (name: string) => `${name}’s sketchbook`,

  emptyTitle: 'No drawings yet',
  formatEmptyMessage: (name: string) =>
    `Lay one of ${name}’s drawings flat and hold the camera above it.`,

  blankPageTitle: 'The next one goes here',

  pageSlider: 'Page',
  formatPageRange: (first: number, last: number, total: number) =>
    `${first.toLocaleString()}–${last.toLocaleString()} of ${total.toLocaleString()}`,
  formatOpenLabel: (title: string) => `Open ${title}`,
  formatQuotation: (text: string) => `“${text}”`,

  switcherTitle: 'Sketchbooks',
  readOnly: 'Read-only',
  addArtistLocked: 'More sketchbooks with Premium',
  formatSwitcherLabel: (name: string) => `${name}, switch artist`,
  formatEditLabel: (name: string) => `Edit ${name}`,
  formatDrawingCount: (count: number) =>
    count === 0 ? 'No drawings' : formatCount(count, 'drawing'),
};

export const lookTogetherStrings = {
  title: 'Look together',
  holdToLeave: 'Hold to leave',
  leave: 'Leave Look together',
  startSlideshow: 'Start slideshow',
  stopSlideshow: 'Stop slideshow',
  previousPage: 'Previous page',
  nextPage: 'Next page',
};
