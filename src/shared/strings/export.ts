import { formatCount } from './common';

export const exportStrings = {
  title: 'Export',
  appName: 'Cornersun',
  emptyTitle: 'Nothing to export yet',
  emptyMessage: 'Capture or import a drawing, then come back to save copies or make an album.',

  allImages: 'All images',
  formatAllImagesHint: (count: number, artistCount: number) =>
    artistCount > 1
      ? `${formatCount(count, 'file')}, by all artists`
      : `Share ${formatCount(count, 'full-size file')}`,
  saveAllToPhotos: 'Save all to Photos',
  saveAllToFiles: 'Save all to Files',
  saveToFilesHint: 'Best for a large collection',
  preparingImages: 'Preparing images',
  savingToPhotos: 'Saving to Photos',
  savingToFiles: 'Saving to Files',
  formatDirectoryName: (timestamp: string) => `Cornersun drawings ${timestamp}`,
  formatSavedCount: (savedCount: number, totalCount: number) =>
    savedCount === totalCount
      ? `Saved ${formatCount(totalCount, 'image')}.`
      : `Saved ${savedCount.toLocaleString()} of ${formatCount(totalCount, 'image')}.`,

  tooManyTitle: 'Too many to send at once',
  formatTooManyMessage: (count: number) =>
    `Most apps can’t take ${formatCount(count, 'image')} in one go. You can save them to a folder in Files and share that instead.`,
  saveToFiles: 'Save to Files',

  photosDeniedTitle: 'Cornersun can’t add to Photos',
  photosDeniedMessage:
    'Allow it to add photos in Settings, or save your drawings to Files instead.',

  formatMissingCount: (count: number) =>
    `${formatCount(count, 'drawing')} ${count === 1 ? 'hasn’t' : 'haven’t'} arrived from iCloud yet`,
  formatContinueMessage: (count: number) =>
    `You can go on with the ${formatCount(count, 'drawing')} on this device, or try again after syncing.`,
  allMissingMessage: 'Try again after syncing.',

  sharePageTitle: 'Share this drawing',
  plainImage: 'Image',
  plainImageHint: 'Just the drawing',
  card: 'Card',
  formatCardHint: (hasAge: boolean) => (hasAge ? 'With name and age' : 'With name and date'),
  formatByline: (name: string, age: string | null) =>
    age === null ? `by ${name}` : `by ${name}, ${age}`,
};

export const albumStrings = {
  title: 'PDF album',
  hint: 'To print or send',
  emptySketchbook: 'This sketchbook is empty',
  scopeLabel: 'Drawings',
  formatScope: (scope: 'all' | 'favorites' | number) =>
    typeof scope === 'number' ? String(scope) : { all: 'All', favorites: 'Favorites' }[scope],
  paperLabel: 'Paper',
  paperNames: { a4: 'A4', letter: 'Letter' },
  layoutHint: 'A cover, then one drawing on each page with its title, date and story.',
  noFavorites: 'No favorites yet',
  noFavoritesHint: 'Tap the star on a page to put it in this album.',
  formatDrawingCount: (count: number) => formatCount(count, 'drawing'),
  formatVolumeCount: (count: number) => `Comes as ${formatCount(count, 'volume')}.`,
  create: 'Create album',
  creating: 'Creating the album',
  failed: 'The album couldn’t be finished. Keep Cornersun open and try again.',

  formatCoverTitle: (name: string) => `${name}’s drawings`,
  formatAgeRange: (firstAge: string, lastAge: string) =>
    firstAge === lastAge ? `Age ${firstAge}` : `From ${firstAge} to ${lastAge}`,
  formatVolume: (volumeNumber: string, volumeCount: number) =>
    `Volume ${volumeNumber} of ${volumeCount}`,
  formatNoteHeading: (drawingNumber: number) => `The story of drawing ${drawingNumber}`,
};
