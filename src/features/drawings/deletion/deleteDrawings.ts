import { updateRecords } from '@/lib/database/records';
import type { Services } from '@/lib/services/types';

import { getEditableDrawings } from '../services/drawingMutations';
import { countDrawings } from '../services/drawingQueries';

/** What `undoDeletion` needs. */
export interface Deletion {
  ids: string[];
  /** The non-deleted drawings of all artists before the deletion. */
  previousDrawingCount: number;
}

/** Moves the drawings with `ids` to Recently deleted. Their files, text and position stay. */
export function deleteDrawings({ database }: Services, ids: string[]): Promise<Deletion> {
  return database.write(async (transaction) => {
    const previousDrawingCount = await countDrawings(transaction);
    const activeDrawings = (await getEditableDrawings(transaction, ids)).filter(
      ({ deleted }) => !deleted,
    );
    const fields = { deleted: true, deletedAt: transaction.now };
    await updateRecords(transaction, 'drawings', activeDrawings, () => fields);
    return { ids, previousDrawingCount };
  });
}
