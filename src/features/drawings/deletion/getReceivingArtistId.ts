import { findActiveArtist } from '@/features/artists';
import { canEditArtist, readAccess } from '@/features/premium';
import { findRecord } from '@/lib/database/records';
import type { ReadContext } from '@/lib/database/types';

/**
 * Returns `ownerId`, or an editable artist's id if that artist has been deleted or merged. No screen
 * shows the sketchbook of a deleted artist, so a drawing must never be added to it.
 */
export async function getReceivingArtistId(context: ReadContext, ownerId: string): Promise<string> {
  const owner = await findRecord(context, 'artists', ownerId);
  if (owner && !owner.deleted) return ownerId;

  const access = await readAccess(context);
  const activeArtist = await findActiveArtist(context);
  if (activeArtist && canEditArtist(access, activeArtist.id)) return activeArtist.id;
  if (access.firstArtistId !== null) return access.firstArtistId;
  throw new Error(`no artist exists to receive the drawings of ownerId ${ownerId}`);
}
