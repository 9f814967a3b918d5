export const drawingStrings = {
  untitled: 'Untitled drawing',
  addTitle: 'Add a title',
  checkCrop: 'Check crop',
  addFavorite: 'Add to favorites',
  removeFavorite: 'Remove from favorites',
  imagePending: 'This drawing hasn’t arrived from iCloud or your backup yet.',
  formatSavedDate: (date: string) => `Saved ${date}`,
  formatDrawnDate: (date: string) => `Drawn ${date}`,
};
