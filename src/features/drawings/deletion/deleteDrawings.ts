import { eq } from 'drizzle-orm';

import { updateRecord } from '@/lib/database/records';
import { drawings } from '@/lib/database/schema/records';
import type { ReadContext } from '@/lib/database/types';
import type { Services } from '@/lib/services/types';

import { getEditableDrawings } from '../services/drawingMutations';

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
    for (const drawing of await getEditableDrawings(transaction, ids)) {
      if (drawing.deleted) continue;
      await updateRecord(transaction, 'drawings', drawing, {
        deleted: true,
        deletedAt: transaction.now,
      });
    }
    return { ids, previousDrawingCount };
  });
}

export async function countDrawings({ sql }: ReadContext): Promise<number> {
  return sql.$count(drawings, eq(drawings.deleted, false));
}
