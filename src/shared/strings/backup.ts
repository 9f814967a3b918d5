import { formatCount } from './common';

const UNCHANGED = 'Nothing on this device has changed.';
const DOWNLOAD_HINT = 'If the backup is in iCloud Drive, download it in Files first.';

export const backupStrings = {
  backUp: 'Back up to Files',
  backUpHint: 'Drawings, stories and voice notes',
  backingUp: 'Backing up',
  directoryName: 'Cornersun Backup',
  incompleteMarker: 'This backup didn’t finish, so it can’t be restored. Please make a new one.\n',
  formatSaved: (drawingCount: number) => `Backed up ${formatCount(drawingCount, 'drawing')}.`,
  partialTitle: 'Backup saved without some files',
  formatPartial: (fileCount: number) =>
    `Every title and story is in the backup, but this device is missing ${formatCount(fileCount, 'file')}. If iCloud is still syncing, back up again when it has finished.`,
  failedTitle: 'Couldn’t back up',
  failed:
    'The backup couldn’t be saved there. Check that there’s enough space, or choose another folder.',

  restore: 'Restore from a backup',
  checking: 'Checking the backup',
  restoring: 'Restoring',
  formatRestored(addedCount: number, recoveredCount: number) {
    const sentences = ['Backup restored.'];
    if (addedCount + recoveredCount === 0) sentences.push('It had no new drawings.');
    if (addedCount > 0) sentences.push(`${formatCount(addedCount, 'drawing')} added.`);
    if (recoveredCount > 0)
      sentences.push(`${formatCount(recoveredCount, 'drawing')} back in Recently deleted.`);
    return sentences.join(' ');
  },
  restoreStopped: 'Restore stopped. Run it again to get the rest.',
  restoreFailedTitle: 'Couldn’t restore this backup',
  problems: {
    notABackup: `That folder isn’t a Cornersun backup. Open the one whose name starts with “Cornersun Backup”. ${DOWNLOAD_HINT}`,
    incomplete: `It’s incomplete: it was interrupted, or only part of it was copied. ${UNCHANGED}`,
    damaged: `Its list of drawings, manifest.json, can’t be read. It’s damaged, or another app has changed it. ${UNCHANGED}`,
    newerVersion: `It was made by a newer version of Cornersun. Update the app and try again. ${UNCHANGED}`,
    invalidPath: `It points to a file outside its own folder. ${UNCHANGED}`,
  },
  damagedFilesTitle: 'Part of this backup may be damaged',
  formatDamagedFiles: (fileCount: number, firstPath: string) =>
    `${fileCount === 1 ? 'One file is missing or has changed:' : `${formatCount(fileCount, 'file')} are missing or have changed, including`} ${firstPath}. ${DOWNLOAD_HINT}`,
  formatRestorable: (restorableCount: number, drawingCount: number) =>
    `${restorableCount.toLocaleString()} of ${formatCount(drawingCount, 'drawing')} can be restored. ${UNCHANGED}`,
  restoreAnyway: 'Restore Anyway',

  formatRecoveryTitle: (count: number) => `Bring back ${formatCount(count, 'deleted drawing')}?`,
  formatRecoveryMessage: (count: number) =>
    count === 1
      ? 'It was deleted for good, but this backup still has it. You’ll find it in Recently deleted for 30 days.'
      : 'They were deleted for good, but this backup still has them. You’ll find them in Recently deleted for 30 days.',
  recover: 'Bring Back',
  declineRecovery: 'Leave Deleted',
};
