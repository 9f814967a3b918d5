import { readAccess } from '@/features/premium';
import { useServices } from '@/lib/services/context';
import type { Services } from '@/lib/services/types';
import { presentError } from '@/shared/feedback/presentError';
import { commonStrings } from '@/shared/strings/common';
import { deletionStrings } from '@/shared/strings/deletion';

import { getEditableDrawings } from '../services/drawingMutations';
import { offerUndo } from '../services/undo';
import { deleteDrawings } from './deleteDrawings';
import { undeleteDrawings } from './undeleteDrawings';

/**
 * The returned function confirms, deletes and offers Undo. It resolves to true if it deleted.
 * `onUndone` is called when Undo has undeleted the drawings.
 */
export function useDeleteDrawings(
  onUndone?: (ids: string[]) => void,
): (ids: string[]) => Promise<boolean> {
  const services = useServices();

  return (ids) =>
    deleteWithConfirmation(services, ids, onUndone).catch((error) => {
      presentError(error);
      return false;
    });
}

export async function deleteWithConfirmation(
  services: Services,
  ids: string[],
  onUndone?: (ids: string[]) => void,
): Promise<boolean> {
  // A read-only drawing opens the Paywall before the confirmation instead of after it.
  await services.database.read((context) => getEditableDrawings(context, ids.slice(0, 1)));
  const { isPremium } = await services.database.read(readAccess);

  const isConfirmed = await services.system.requestConfirmation({
    title: deletionStrings.formatDeleteTitle(ids.length),
    message: deletionStrings.formatDeleteMessage(ids.length, isPremium),
    confirmLabel: commonStrings.delete,
    cancelLabel: commonStrings.cancel,
    isDestructive: true,
  });
  if (!isConfirmed) return false;

  await deleteDrawings(services, ids);
  offerUndo(services, deletionStrings.formatDeleted(ids.length), async () => {
    await undeleteDrawings(services, ids);
    onUndone?.(ids);
  });
  return true;
}
