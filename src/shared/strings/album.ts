import { formatCount } from './common';

export const albumStrings = {
  title: 'PDF album',
  hint: 'To print or send',
  make: 'Make an album',
  emptySketchbook: 'This sketchbook is empty',
  emptyTitle: 'No drawings for this album',
  emptyMessage: 'Capture or import a drawing, then come back to make an album.',

  cover: 'Cover',
  previousPages: 'Previous pages',
  nextPages: 'Next pages',
  formatPageRange: (first: number, last: number, pageCount: number) =>
    first === last ? `Page ${first} of ${pageCount}` : `Pages ${first}–${last} of ${pageCount}`,

  drawings: 'Drawings',
  coverAndDedication: 'Cover and dedication',
  coverDrawing: 'Drawing on the cover',
  coverTitle: 'Title',
  dedication: 'Dedication',
  dedicationPlaceholder: 'Add a few words for the first page',
  order: 'Order',
  orders: {
    oldestFirst: 'By date drawn',
    newestFirst: 'Newest first',
    sketchbook: 'As in the sketchbook',
  },
  shape: 'Shape',
  shapes: { square: 'Square', portrait: 'Portrait', landscape: 'Landscape' },
  paperFormats: { a4: 'A4', letter: 'Letter' },
  purpose: 'Made for',
  purposes: { sending: 'Sending', homePrinter: 'Home printer', printShop: 'Print shop' },

  formatOneFile: (megabytes: number) => `One file, about ${megabytes} MB`,
  formatTwoFiles: (megabytes: number) => `The pages and a cover file, about ${megabytes} MB`,
  formatWithPremium: (summary: string) => `${summary} · With Premium`,
  formatTooMany: (maxCount: number) => `An album holds up to ${formatCount(maxCount, 'drawing')}.`,
  chooseFewer: 'Choose fewer',
  create: 'Create album',
  creating: 'Creating the album',
  failed: 'The album couldn’t be finished. Keep Cornersun open and try again.',

  formatLowResolutionTitle: (count: number) => `${formatCount(count, 'picture')} may print blurry`,
  formatLowResolutionMessage: (names: string[]) =>
    `Below 150 pixels per inch at this size:\n${names.join('\n')}`,
  formatNameOnPage: (name: string, pageNumber: number) =>
    `${name} (${pageNumber === 0 ? 'cover' : `page ${pageNumber}`})`,

  formatDefaultTitle: (name: string) => `${name}’s drawings`,
  formatAgeRange: (firstAge: number, lastAge: number) => `Age ${firstAge} to ${lastAge}`,
  fileSuffixes: { album: ' - Album', pages: ' - Pages', cover: ' - Cover' },
};
