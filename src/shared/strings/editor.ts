export const pageDetailStrings = {
  previousPage: 'Previous page',
  nextPage: 'Next page',
  titleLabel: 'Title',
  formatNoteLabel: (artistName: string) => `What ${artistName} said`,
  formatNotePlaceholder: (artistName: string) => `What did ${artistName} say about it?`,
  drawn: 'Drawn',
  formatAgeAndDate: (age: string | null, date: string | null) =>
    [age, date].filter((part) => part !== null).join(' · '),
  artist: 'Artist',
  moveTitle: 'Move to another sketchbook',
  formatMoved: (artistName: string) => `Moved to ${artistName}’s sketchbook.`,
  viewFullScreen: 'View full screen',
  recrop: 'Re-crop',
  unsavedTitles: { title: 'The title couldn’t be saved', note: 'The story couldn’t be saved' },
  premiumEnded: 'Premium has ended, so this sketchbook is read-only.',
};

export const missingDrawingStrings = {
  deletedTitle: 'This drawing was deleted',
  deletedMessage: 'It’s still in Recently deleted, where you can restore it.',
  openRecentlyDeleted: 'Open Recently deleted',
  notFoundTitle: 'This drawing isn’t here',
  notFoundMessage: 'It was deleted for good, or it hasn’t reached this device yet.',
  openSketchbook: 'Go to the sketchbook',
};

export const cropStrings = {
  hint: 'Drag each corner to a corner of the paper.',
  noPaperHint: 'No paper edges were found. Drag the corners, or save the whole photo.',
  resetToAuto: 'Reset to auto',
  wholePhoto: 'Whole photo',
  skip: 'Skip',
  reviewFinished: 'All crops are checked.',
  pendingTitle: 'The photo isn’t here yet',
  cornerLabels: [
    'Top left corner',
    'Top right corner',
    'Bottom right corner',
    'Bottom left corner',
  ],
  formatCornerValue: (leftPercent: number, topPercent: number) =>
    `${leftPercent}% from the left, ${topPercent}% from the top`,
  moveLeft: 'Move left',
  moveRight: 'Move right',
  moveUp: 'Move up',
  moveDown: 'Move down',
};
