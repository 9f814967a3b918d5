import type { System } from '@/lib/services/system';
import { commonStrings } from '@/shared/strings/common';
import { exportStrings } from '@/shared/strings/export';

export interface ImageCounts {
  availableCount: number;
  /** The drawings whose `imagePath` is null. */
  missingCount: number;
}

/** Reports any missing images to the user. Resolves to true if the export should continue. */
export async function confirmMissingImages(
  system: System,
  { availableCount, missingCount }: ImageCounts,
): Promise<boolean> {
  if (missingCount === 0) return availableCount > 0;

  const title = exportStrings.formatMissingCount(missingCount);
  if (availableCount === 0) {
    await system.showAlert(title, exportStrings.allMissingMessage);
    return false;
  }
  return system.requestConfirmation({
    title,
    message: exportStrings.formatContinueMessage(availableCount),
    confirmLabel: commonStrings.continue,
    cancelLabel: commonStrings.cancel,
    isDestructive: false,
  });
}
