import type { Services } from '@/lib/services/types';
import { getUserMessage } from '@/shared/errors';
import { runWithProgress } from '@/shared/feedback/progress';
import { showToast } from '@/shared/feedback/toast';
import { backupStrings } from '@/shared/strings/backup';
import { commonStrings } from '@/shared/strings/common';

import { type BackupSummary, createBackup } from './createBackup';
import { restoreBackup } from './restoreBackup';
import { type VerifiedBackup, verifyBackup } from './verifyBackup';

// Failures use alerts, because a toast can disappear before the user has read it.

/** Asks for a directory, writes a backup into it and reports the result. */
export async function runBackupFlow(services: Services): Promise<void> {
  const parentUri = await services.directoryPicker.pickDirectory();
  if (parentUri === null) return;

  try {
    const summary = await runWithProgress(backupStrings.backingUp, (control) =>
      createBackup(services, parentUri, control),
    );
    if (summary) await reportBackup(services, summary);
  } catch (error) {
    console.warn(`backup failed for parentUri ${parentUri}`, error);
    await services.system.showAlert(backupStrings.failedTitle, backupStrings.failed);
  }
}

async function reportBackup(
  { system }: Services,
  { drawingCount, missingFileCount }: BackupSummary,
): Promise<void> {
  if (missingFileCount > 0) {
    const message = backupStrings.formatPartial(missingFileCount);
    return system.showAlert(backupStrings.partialTitle, message);
  }
  system.playHaptic('success');
  showToast(backupStrings.formatSaved(drawingCount));
}

/** Asks for a backup, verifies it, restores it and reports the result. */
export async function runRestoreBackupFlow(services: Services): Promise<void> {
  const backupUri = await services.directoryPicker.pickDirectory();
  if (backupUri === null) return;

  try {
    const backup = await runWithProgress(backupStrings.checking, (control) =>
      verifyBackup(services, backupUri, control),
    );
    if (!backup) return;
    if (backup.damagedPaths.size > 0 && !(await confirmPartialRestore(services, backup))) return;
    const purgedCount = backup.purgedIds.size;
    const revertsPurges = purgedCount > 0 && (await confirmRecovery(services, purgedCount));

    const addedCount = await runWithProgress(backupStrings.restoring, (control) =>
      restoreBackup(services, { ...backup, revertsPurges }, control),
    );
    if (addedCount === null) return showToast(backupStrings.restoreStopped);
    services.system.playHaptic('success');
    showToast(backupStrings.formatRestored(addedCount, revertsPurges ? purgedCount : 0));
  } catch (error) {
    await services.system.showAlert(backupStrings.restoreFailedTitle, getUserMessage(error));
  }
}

/** A backup can be the only copy, so one bad file must not make the others unreachable. */
function confirmPartialRestore(
  { system }: Services,
  { damagedPaths, restorableCount, manifest }: VerifiedBackup,
): Promise<boolean> {
  const [firstPath] = damagedPaths;
  return system.requestConfirmation({
    title: backupStrings.damagedFilesTitle,
    message: [
      backupStrings.formatDamagedFiles(damagedPaths.size, firstPath),
      backupStrings.formatRestorable(restorableCount, manifest.drawingCount),
    ].join('\n\n'),
    confirmLabel: backupStrings.restoreAnyway,
    cancelLabel: commonStrings.cancel,
    isDestructive: false,
  });
}

/** A backup is the only remedy for a deletion that the parent notices after the purge. */
function confirmRecovery({ system }: Services, purgedCount: number): Promise<boolean> {
  return system.requestConfirmation({
    title: backupStrings.formatRecoveryTitle(purgedCount),
    message: backupStrings.formatRecoveryMessage(purgedCount),
    confirmLabel: backupStrings.recover,
    cancelLabel: backupStrings.declineRecovery,
    isDestructive: false,
  });
}
