export const drawingStrings = {
  untitled: 'Untitled drawing',
  addTitle: 'Add a title',
  checkCrop: 'Check crop',
  addFavorite: 'Add to favorites',
  removeFavorite: 'Remove from favorites',
  imagePending: 'This drawing is still on its way from iCloud.',
  formatSavedDate: (date: string) => `Saved ${date}`,
  formatDrawnDate: (date: string) => `Drawn ${date}`,
};
