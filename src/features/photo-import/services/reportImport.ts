import { groupBy } from 'es-toolkit/array';

import type { Services } from '@/lib/services/types';
import { getUserMessage } from '@/shared/errors';
import { showToast } from '@/shared/feedback/toast';
import { drawingStrings } from '@/shared/strings/drawings';
import { photoStrings } from '@/shared/strings/photos';

import type { ImportFailure, ImportResult } from '../types';
import { offerPhotoDates } from './offerPhotoDates';

/**
 * Shows the failures, the offer of older dates and the summary. Each waits for the answer to the
 * one before, and the toast is last because it alone disappears unanswered.
 */
export async function reportImport(
  services: Services,
  result: ImportResult,
  openCropReview: (drawingId: string) => void,
): Promise<void> {
  const { imported, failures } = result;
  if (failures.length > 0) {
    const title = photoStrings.formatFailureTitle(failures.length);
    await services.system.showAlert(title, formatFailures(failures));
  }
  if (imported.length > 0) {
    await offerPhotoDates(services, imported);
    services.system.playHaptic('success');
    showSummary(result, openCropReview);
  }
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

function showSummary(
  { pickedCount, imported }: ImportResult,
  openCropReview: (drawingId: string) => void,
): void {
  const addedMessage = photoStrings.formatAdded(imported.length, pickedCount);
  const uncropped = imported.filter(({ drawing }) => drawing.needsReview);
  if (uncropped.length === 0) {
    showToast(addedMessage);
    return;
  }
  showToast(`${addedMessage}\n${photoStrings.formatUncropped(uncropped.length)}`, {
    label: drawingStrings.checkCrop,
    onPress: () => openCropReview(uncropped[0].drawing.id),
  });
}
