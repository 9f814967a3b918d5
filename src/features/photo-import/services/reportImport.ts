import { compact, groupBy } from 'es-toolkit/array';

import { openCropReview } from '@/features/drawings';
import { FREE_DRAWING_LIMIT, type PaywallReason } from '@/features/premium';
import type { Services } from '@/lib/services/types';
import { getUserMessage } from '@/shared/errors';
import { showToast } from '@/shared/feedback/toast';
import { drawingStrings } from '@/shared/strings/drawings';
import { photoStrings } from '@/shared/strings/photos';

import type { ImportFailure, ImportResult } from '../types';
import { askForDates } from './dateQuestions';

/**
 * Shows the failures, the questions about dates and the summary. Each waits for the answer to the
 * one before, and the toast is last because it alone disappears unanswered.
 */
export async function reportImport(services: Services, result: ImportResult): Promise<void> {
  const { imported, failures, blocked } = result;
  if (failures.length > 0) {
    const title = photoStrings.formatFailureTitle(failures.length);
    await services.system.showAlert(title, formatFailures(failures));
  }
  if (imported.length > 0) {
    services.system.playHaptic('success');
    await askForDates(services, imported);
  }
  if (imported.length > 0 || blocked) showSummary(result);
}

export function describeAccessRule(reason: PaywallReason): string {
  return reason === 'drawingLimit'
    ? photoStrings.formatDrawingLimit(FREE_DRAWING_LIMIT)
    : photoStrings.readOnlySketchbook;
}

/** Returns one paragraph per cause, with the names of its photos. */
function formatFailures(failures: ImportFailure[]): string {
  const failuresByMessage = groupBy(failures, ({ error }) => getUserMessage(error));
  return Object.entries(failuresByMessage)
    .map(([message, group]) => {
      const photoNames = photoStrings.formatNameList(group.map(({ photoName }) => photoName));
      return `${photoNames}\n${message}`;
    })
    .join('\n\n');
}

function showSummary({ pickedCount, imported, duplicates, blocked }: ImportResult): void {
  const uncropped = imported.filter(({ drawing }) => drawing.needsReview);
  const message = compact([
    photoStrings.formatAdded(imported.length, pickedCount),
    blocked && photoStrings.formatBlocked(blocked.saves.length, describeAccessRule(blocked.reason)),
    duplicates.length > 0 && photoStrings.formatSkipped(duplicates.length),
    uncropped.length > 0 && photoStrings.formatUncropped(uncropped.length),
  ]).join('\n');
  const reviewAction = {
    label: drawingStrings.checkCrop,
    onPress: () => openCropReview(uncropped[0].drawing.id),
  };
  showToast(message, uncropped.length > 0 ? reviewAction : undefined);
}
