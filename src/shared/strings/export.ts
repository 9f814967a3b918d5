import { formatCount } from './common';

const MAX_LISTED_TITLE_COUNT = 5;

/** Keeps a right-to-left `text` from reordering the English line that contains or starts with it. */
export function isolateText(text: string): string {
  return `\u200e\u2068${text}\u2069`;
}

function formatTitleList(titles: string[]): string {
  const items = titles.slice(0, MAX_LISTED_TITLE_COUNT).map((title) => `“${isolateText(title)}”`);
  const remainingCount = titles.length - items.length;
  if (remainingCount > 0) items.push(`${remainingCount.toLocaleString()} more`);
  return items.length === 1 ? items[0] : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

export const exportStrings = {
  title: 'Export',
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

  formatMissingTitle: (count: number) =>
    `${formatCount(count, 'drawing')} ${count === 1 ? 'has' : 'have'} no picture on this device`,
  formatMissingMessage: (titles: string[], availableCount: number) =>
    availableCount > 0
      ? `${formatTitleList(titles)} will be left out. You can go on with ${formatCount(availableCount, 'other drawing')}.`
      : `${formatTitleList(titles)} can’t be sent from here. If you use iCloud sync or have a backup, that may bring the missing ${titles.length === 1 ? 'picture' : 'pictures'} back.`,

  sharePageTitle: 'Share this drawing',
  shareFormats: { card: 'Card', image: 'Drawing only' },
  includeVoiceNote: 'Send the voice note too',
  formatByline: (parts: string[]) => parts.join(' · '),
};
