import { formatCount } from './common';

const MAX_LISTED_NAME_COUNT = 3;

export const photoStrings = {
  unreadable: 'This file is damaged or isn’t a photo that Cornersun can open.',
  formatTooLarge: (maxMegapixels: number) =>
    `This photo is too large. Cornersun opens photos of up to ${maxMegapixels} megapixels.`,
  loadFailed:
    'A photo couldn’t be loaded, and may still be in iCloud. Check your connection, or open it in Photos first, then try again.',
  damagedOriginal:
    'This page can’t be changed, because its original photo is damaged. Sync or a backup with a good copy will repair it.',
  repeatedlyInterrupted: 'Cornersun closed several times while saving this photo.',

  importing: 'Importing photos',
  resumingImport: 'Finishing your import',
  interruptedTitle: 'Your last import didn’t finish',
  interruptedMessage:
    'Cornersun closed during the import. If any photos are missing, import them again. Those that are already here will be skipped.',
  formatHiddenCount: (drawingCount: number) => `+${drawingCount}`,
  importFailed: 'None of your photos were imported',
  formatFailureTitle: (photoCount: number) =>
    `${formatCount(photoCount, 'photo')} couldn’t be imported`,
  formatPhotoName: (photoNumber: number) => `Photo ${photoNumber}`,
  formatNameList(names: string[]): string {
    const listedNames = names.slice(0, MAX_LISTED_NAME_COUNT).join(', ');
    const unlistedCount = names.length - MAX_LISTED_NAME_COUNT;
    return unlistedCount > 0 ? `${listedNames} and ${unlistedCount} more` : listedNames;
  },
  formatAdded: (savedCount: number, pickedCount: number) =>
    savedCount === pickedCount
      ? `Added ${formatCount(savedCount, 'drawing')}.`
      : `Added ${savedCount} of ${formatCount(pickedCount, 'photo')}.`,
  formatBlocked: (photoCount: number, cause: string) => `${photoCount} didn’t fit. ${cause}`,
  formatDrawingLimit: (drawingLimit: number) => `The free plan holds ${drawingLimit} drawings.`,
  readOnlySketchbook: 'Adding to this sketchbook needs Premium.',
  formatSkipped: (photoCount: number) =>
    `${photoCount} ${photoCount === 1 ? 'was' : 'were'} already here.`,
  formatUncropped: (pageCount: number) => `${formatCount(pageCount, 'new page')} to check.`,

  formatDuplicatesTitle: (photoCount: number) =>
    `${formatCount(photoCount, 'photo')} ${photoCount === 1 ? 'is' : 'are'} already in this sketchbook`,
  formatDuplicatesMessage: (photoCount: number) =>
    `Cornersun skipped ${photoCount === 1 ? 'it' : 'them'}, so that no drawing appears twice.`,
  addAnyway: 'Add anyway',
  skip: 'Skip',

  formatResumedShots: (drawingCount: number) =>
    `Added ${formatCount(drawingCount, 'drawing')} that hadn’t finished saving.`,
  formatUnsavedShotsTitle: (drawingCount: number) =>
    `${formatCount(drawingCount, 'drawing')} you photographed ${drawingCount === 1 ? 'isn’t' : 'aren’t'} saved yet`,
  retriesAtLaunch: 'Cornersun can try again the next time it starts.',
  keepForLater: 'Keep for later',

  formatOlderDatesTitle: (photoCount: number) =>
    photoCount === 1 ? 'Use the photo’s date?' : 'Use the photos’ dates?',
  formatOlderDatesMessage: (photoCount: number, oldestDate: string) =>
    photoCount === 1
      ? `One photo was taken on ${oldestDate}. Its drawing can be dated that day.`
      : `${photoCount} photos were taken earlier, as far back as ${oldestDate}. Each drawing can be dated the day of its photo.`,
  formatUseDates: (photoCount: number) => (photoCount === 1 ? 'Use date' : 'Use dates'),
  declineDates: 'No thanks',
  datesNotSaved: 'The dates couldn’t be saved',
};
