import { formatCount } from './common';

export const sketchbookStrings = {
  all: 'All',
  capture: 'Capture',
  menu: 'Menu',
  formatMenuTitle: (name: string) => `${name}’s sketchbook`,

  emptyTitle: 'No drawings yet',
  formatEmptyMessage: (name: string) =>
    `Lay one of ${name}’s drawings flat and hold the camera above it.`,

  pageSlider: 'Page',
  formatOpenLabel: (title: string) => `Open ${title}`,
  formatQuotation: (text: string) => `“${text}”`,

  artists: 'Artists',
  edit: 'Edit',
  readOnly: 'Read-only',
  addArtistLocked: 'More sketchbooks with Premium',
  formatSwitcherLabel: (name: string) => `${name}, switch artist`,
  formatEditLabel: (name: string) => `Edit ${name}`,
  formatDrawingCount: (count: number) =>
    count === 0 ? 'No drawings' : formatCount(count, 'drawing'),
};
