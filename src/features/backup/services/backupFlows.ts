import type { Services } from '@/lib/services/types';
import { getUserMessage } from '@/shared/errors';
import { runWithProgress, type TaskControl, waitForAbort } from '@/shared/feedback/progress';
import { showToast } from '@/shared/feedback/toast';
import { backupStrings } from '@/shared/strings/backup';
import { commonStrings } from '@/shared/strings/common';
import { formatCalendarDate, toCalendarDate } from '@/shared/utils/calendarDate';

import type { RestoredBackupSummary, VerifiedBackup } from '../types';
import { describeGains, describeLosses, describeProblems } from '../utils/describeBackup';
import { type BackupSummary, createBackup } from './createBackup';
import { findBackup, type FoundBackup } from './findBackup';
import { restoreBackup } from './restoreBackup';
import { verifyBackup } from './verifyBackup';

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
  const pickedUri = await services.directoryPicker.pickDirectory();
  if (pickedUri === null) return;

  try {
    const backup = await selectBackup(services, pickedUri);
    if (!backup) return;
    const problems = describeProblems(backup);
    if (problems.length > 0 && !(await confirmProblems(services, backup, problems))) return;
    const purgedCount = backup.purgedIds.size;
    const revertsPurges = purgedCount > 0 && (await confirmRevertingPurges(services, purgedCount));

    const summary = await runWithProgress(backupStrings.restoringBackup, (control) =>
      restoreBackup(services, { ...backup, revertsPurges }, control),
    );
    if (!summary) return showToast(backupStrings.stopped);
    await reportRestoredBackup(services, backup, summary);
  } catch (error) {
    await services.system.showAlert(backupStrings.restoreBackupFailed, getUserMessage(error));
  }
}

/** Resolves to the verified backup at or inside `pickedUri`, or to null if the user cancels. */
async function selectBackup(services: Services, pickedUri: string): Promise<VerifiedBackup | null> {
  const found = await runCheck(() => findBackup(services, pickedUri));
  if (!found || (found.backupCount > 1 && !(await confirmNewest(services, found)))) return null;
  return runCheck((control) => verifyBackup(services, found.backup, control));
}

/** A check changes nothing, so Cancel need not wait for a slow download to end. */
function runCheck<Result>(
  check: (control: TaskControl) => Promise<Result>,
): Promise<Result | null> {
  return runWithProgress(backupStrings.checking, (control) =>
    Promise.race([check(control), waitForAbort(control.signal)]),
  );
}

function confirmNewest(
  { system }: Services,
  { backup, backupCount }: FoundBackup,
): Promise<boolean> {
  const { createdAt, drawingCount } = backup.manifest;
  const date = formatCalendarDate(toCalendarDate(createdAt.getTime()));
  return system.requestConfirmation({
    title: backupStrings.formatNewestTitle(date),
    message: backupStrings.formatNewestMessage(backupCount, drawingCount),
    confirmLabel: backupStrings.confirmNewest,
    cancelLabel: commonStrings.cancel,
    isDestructive: false,
  });
}

/** A backup can be the only copy, so one bad file must not make the others unreachable. */
function confirmProblems(
  { system }: Services,
  backup: VerifiedBackup,
  problems: string[],
): Promise<boolean> {
  return system.requestConfirmation({
    title: backupStrings.problemsTitle,
    message: [
      ...problems,
      backupStrings.formatAvailable(backup.availableCount, backup.manifest.drawingCount),
    ].join('\n\n'),
    confirmLabel: backupStrings.confirmProblems,
    cancelLabel: commonStrings.cancel,
    isDestructive: false,
  });
}

async function reportRestoredBackup(
  { system }: Services,
  { losses }: VerifiedBackup,
  summary: RestoredBackupSummary,
): Promise<void> {
  const gains = describeGains(summary);
  const remarks = [
    ...describeLosses(losses),
    ...summary.readOnlyArtistNames.map(backupStrings.formatReadOnly),
  ];
  if (remarks.length > 0) {
    return system.showAlert(backupStrings.finishedTitle, [gains, ...remarks].join('\n\n'));
  }
  system.playHaptic('success');
  showToast(`${backupStrings.finishedTitle}. ${gains}`);
}

/** A backup is the only remedy for a deletion that the parent notices after the purge. */
function confirmRevertingPurges({ system }: Services, purgedCount: number): Promise<boolean> {
  return system.requestConfirmation({
    title: backupStrings.formatPurgedTitle(purgedCount),
    message: backupStrings.formatPurgedMessage(purgedCount),
    confirmLabel: backupStrings.revertPurges,
    cancelLabel: backupStrings.keepPurges,
    isDestructive: false,
  });
}
