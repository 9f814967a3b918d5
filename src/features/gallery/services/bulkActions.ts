import { getEditableDrawings, getNextPosition, rotateDrawing } from '@/features/drawings';
import { assertCanEditArtist, readAccess } from '@/features/premium';
import { findRecord, updateRecord } from '@/lib/database/records';
import type { Services } from '@/lib/services/types';
import type { TaskControl } from '@/shared/feedback/progress';

/** Adds the drawings, in the order of `ids`, after the last page of `artistId`. */
export function moveDrawingsToArtist(
  { database }: Services,
  ids: string[],
  artistId: string,
): Promise<void> {
  return database.write(async (transaction) => {
    const artist = await findRecord(transaction, 'artists', artistId);
    if (!artist || artist.deleted) throw new Error(`no non-deleted artist has id ${artistId}`);
    assertCanEditArtist(await readAccess(transaction), artistId);

    const firstPosition = await getNextPosition(transaction, artistId);
    for (const [index, drawing] of (await getEditableDrawings(transaction, ids)).entries()) {
      const position = firstPosition + index;
      await updateRecord(transaction, 'drawings', drawing, { artistId, position });
    }
  });
}

/** Rotates one drawing at a time. Those that are finished stay rotated if `signal` aborts. */
export async function rotateDrawings(
  services: Services,
  ids: string[],
  { signal, reportProgress }: TaskControl,
): Promise<void> {
  for (const [index, id] of ids.entries()) {
    if (signal.aborted) return;
    reportProgress(index, ids.length);
    await rotateDrawing(services, id);
  }
}
