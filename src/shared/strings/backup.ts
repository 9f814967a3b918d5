import { formatCount } from './common';

const UNCHANGED = 'Nothing on this device has changed.';
const CONNECTION_HINT = 'Check your connection and try again.';

/** Returns "“Cat”", "1 drawing" or "3 drawings, including “Cat”". A title can be empty. */
function formatDrawings(titles: string[]): string {
  const firstTitle = titles.find((title) => title !== '');
  const count = formatCount(titles.length, 'drawing');
  if (firstTitle === undefined) return count;
  return titles.length === 1 ? `“${firstTitle}”` : `${count}, including “${firstTitle}”`;
}

export const backupStrings = {
  backUp: 'Back up to Files',
  backUpHint: 'Drawings, stories and voice notes',
  backingUp: 'Backing up',
  directoryName: 'Cornersun Backup',
  incompleteMarker: 'This backup didn’t finish, so it can’t be restored. Please make a new one.\n',
  formatSaved: (drawingCount: number) => `Backed up ${formatCount(drawingCount, 'drawing')}.`,
  partialTitle: 'Backup saved without some files',
  formatPartial: (fileCount: number) =>
    `Every title and story is in the backup, but ${formatCount(fileCount, 'file')} on this device ${fileCount === 1 ? 'is' : 'are'} missing or damaged. Keep your earlier backups. If sync is on, back up again when it has finished.`,
  failedTitle: 'Couldn’t back up',
  failed:
    'The backup couldn’t be saved there. Check that there’s enough space, or choose another folder.',

  restoreBackup: 'Restore from a backup',
  checking: 'Checking the backup',
  restoringBackup: 'Restoring',
  stopped: 'Restore stopped. Run it again to get the rest.',
  formatNewestTitle: (date: string) => `Restore the backup from ${date}?`,
  formatNewestMessage: (backupCount: number, drawingCount: number) =>
    `That folder has ${formatCount(backupCount, 'backup')}. This is the newest one that can be read, and it has ${formatCount(drawingCount, 'drawing')}.`,
  confirmNewest: 'Restore',

  restoreBackupFailed: 'Couldn’t restore this backup',
  refusals: {
    notABackup:
      'That folder isn’t a Cornersun backup. Open the one whose name starts with “Cornersun Backup”. If it’s a .zip file, tap it in Files first.',
    incomplete: `It’s incomplete: it was interrupted, or only part of it was copied. ${UNCHANGED}`,
    notDownloaded: `It couldn’t be downloaded to this device. ${CONNECTION_HINT}`,
    damaged: `Its list of drawings, manifest.json, can’t be read. It’s damaged, or another app has changed it. ${UNCHANGED}`,
    tooLarge: `Its list of drawings has over 500 entries or 8 MB in one file, which Cornersun never writes. ${UNCHANGED}`,
    newerVersion: `It was made by a newer version of Cornersun. Update the app and try again. ${UNCHANGED}`,
  },

  problemsTitle: 'This backup has a problem',
  faults: {
    notDownloaded: `Some of it couldn’t be downloaded. ${CONNECTION_HINT}`,
    damaged: 'Some of its files are missing or damaged.',
    manifestChanged:
      'Its list of drawings has changed since it was saved, so a title or a story may be different.',
  },
  losses: {
    formatUnlisted: (count: number) =>
      `Left out: ${formatCount(count, 'drawing')} that can’t be read from the backup’s list.`,
    formatPicture: (titles: string[]) => `There’s no picture for ${formatDrawings(titles)}.`,
    formatOriginal: (titles: string[]) =>
      `There’s a page but no original photo for ${formatDrawings(titles)}. Re-crop, Rotate and sync need the original.`,
    formatVoiceNote: (titles: string[]) =>
      `The voice note is missing for ${formatDrawings(titles)}.`,
  },
  formatAvailable: (availableCount: number, drawingCount: number) =>
    `${availableCount.toLocaleString()} of ${formatCount(drawingCount, 'drawing')} can be restored. ${UNCHANGED}`,
  confirmProblems: 'Restore Anyway',

  finishedTitle: 'Backup restored',
  nothingAdded: 'No drawings were added.',
  formatAdded: (count: number) => `${formatCount(count, 'drawing')} added.`,
  formatRepaired: (count: number) => `${formatCount(count, 'drawing')} repaired.`,
  formatDeleted: (count: number) =>
    `You’ll find ${formatCount(count, 'drawing')} in Recently deleted.`,
  formatReturned: (name: string) => `${name}’s sketchbook is back.`,
  formatReadOnly: (name: string) =>
    `Without Premium, ${name}’s sketchbook is read-only. If two sketchbooks belong to one child, you can merge them for free in Edit artist.`,

  formatPurgedTitle: (count: number) => `Bring back ${formatCount(count, 'deleted drawing')}?`,
  formatPurgedMessage: (count: number) =>
    count === 1
      ? 'It was deleted for good, but this backup still has it. You’ll find it in Recently deleted for 30 days.'
      : 'They were deleted for good, but this backup still has them. You’ll find them in Recently deleted for 30 days.',
  revertPurges: 'Bring Back',
  keepPurges: 'Leave Deleted',
};
