import { formatCount } from './common';

const UNCHANGED = 'Nothing on this device has changed.';

export const backupStrings = {
  backUp: 'Back up to Files',
  backUpHint: 'Drawings, stories and voice notes',
  backingUp: 'Backing up',
  directoryName: 'Cornersun Backup',
  incompleteMarker: 'This backup didn’t finish, so it can’t be restored. Please make a new one.\n',
  formatSaved: (drawingCount: number) => `Backed up ${formatCount(drawingCount, 'drawing')}`,
  partialTitle: 'Backup saved without some files',
  formatPartial: (fileCount: number) =>
    `Every title and story is in the backup, but this device is still waiting for ${formatCount(fileCount, 'file')} from iCloud. Back up again when sync has finished.`,
  failedTitle: 'Couldn’t back up',
  failed:
    'The backup couldn’t be saved there. Check that there’s enough space, or choose another folder.',

  restore: 'Restore from a backup',
  checking: 'Checking the backup',
  restoring: 'Restoring',
  formatRestored: (addedCount: number) =>
    addedCount === 0
      ? 'Backup restored. It had no new drawings.'
      : `Backup restored. ${formatCount(addedCount, 'drawing')} added.`,
  restoreStopped: 'Restore stopped. Run it again to get the rest.',
  restoreFailedTitle: 'Couldn’t restore this backup',
  problems: {
    notABackup:
      'That folder isn’t a Cornersun backup. Open the one whose name starts with “Cornersun Backup”.',
    incomplete: `It’s incomplete: it was interrupted, or only part of it was copied. ${UNCHANGED}`,
    damaged: `Its list of drawings is damaged. ${UNCHANGED}`,
    newerVersion: `It was made by a newer version of Cornersun. Update the app and try again. ${UNCHANGED}`,
    invalidPath: `It points to a file outside its own folder. ${UNCHANGED}`,
  },
  damagedFilesTitle: 'Part of this backup is damaged',
  formatDamagedFiles: (fileCount: number, firstPath: string) =>
    `${fileCount === 1 ? 'One file is missing or damaged:' : `${formatCount(fileCount, 'file')} are missing or damaged, including`} ${firstPath}. If the backup is in iCloud Drive, download it in Files and try again. ${UNCHANGED}`,
  restoreRemainder: 'Restore the Rest',
};
