import { updateRecords } from '@/lib/database/records';
import type { Services } from '@/lib/services/types';

import { getEditableDrawings } from '../services/drawingMutations';

/** Moves the drawings with `ids` to Recently deleted. Their files, text and position stay. */
export function deleteDrawings({ database }: Services, ids: string[]): Promise<void> {
  return database.write(async (transaction) => {
    const activeDrawings = (await getEditableDrawings(transaction, ids)).filter(
      ({ deleted }) => !deleted,
    );
    // Writing `purgedAt` tells `mergeIntoLocal` that this deletion reverts no purge.
    const fields = { deleted: true, deletedAt: transaction.now, purgedAt: null };
    await updateRecords(transaction, 'drawings', activeDrawings, () => fields);
  });
}
