import {
  appendToSketchbook,
  assertHasOriginal,
  getDrawings,
  getEditableDrawings,
  rotateDrawing,
} from '@/features/drawings';
import { assertCanEditArtist, readAccess } from '@/features/premium';
import { findRecord } from '@/lib/database/records';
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

    await appendToSketchbook(transaction, await getEditableDrawings(transaction, ids), artistId);
  });
}

/** Rotates one drawing at a time. Those that are finished stay rotated if `signal` aborts. */
export async function rotateDrawings(
  services: Services,
  ids: string[],
  { signal, reportProgress }: TaskControl,
): Promise<void> {
  // After a failure midway, the user's retry would rotate the earlier drawings twice.
  for (const drawing of await services.database.read((context) => getDrawings(context, ids))) {
    await assertHasOriginal(services, drawing);
  }

  for (const [index, id] of ids.entries()) {
    if (signal.aborted) return;
    reportProgress(index, ids.length);
    await rotateDrawing(services, id);
  }
}
