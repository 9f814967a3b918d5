import { getDisplayTitle } from '@/features/drawings';
import type { Drawing } from '@/lib/database/schema/records';
import type { System } from '@/lib/services/system';
import { commonStrings } from '@/shared/strings/common';
import { exportStrings } from '@/shared/strings/export';

/** Names the `unavailable` drawings to the user. Resolves to true if the export should continue. */
export async function confirmMissingImages(
  system: System,
  { available, unavailable }: { available: Drawing[]; unavailable: Drawing[] },
): Promise<boolean> {
  if (unavailable.length === 0) return true;

  const title = exportStrings.formatMissingTitle(unavailable.length);
  const message = exportStrings.formatMissingMessage(
    unavailable.map(getDisplayTitle),
    available.length,
  );
  if (available.length === 0) {
    await system.showAlert(title, message);
    return false;
  }
  return system.requestConfirmation({
    title,
    message,
    confirmLabel: commonStrings.continue,
    cancelLabel: commonStrings.cancel,
    isDestructive: false,
  });
}
