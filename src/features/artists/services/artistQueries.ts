import { and, eq } from 'drizzle-orm';

import { canEditArtist, readAccess } from '@/features/premium';
import { findRecord } from '@/lib/database/records';
import { type Artist, artists, drawings } from '@/lib/database/schema/records';
import { readSettings } from '@/lib/database/settings';
import type { ReadContext } from '@/lib/database/types';

export type DeletionBlocker = 'lastArtist' | 'hasDrawings';

/** Returns the non-deleted artists, oldest first. */
export function listArtists({ db }: ReadContext): Promise<Artist[]> {
  return db
    .select()
    .from(artists)
    .where(eq(artists.deleted, false))
    .orderBy(artists.createdAt, artists.id);
}

/** Returns the artist with `id`, deleted or not. */
export async function getArtist(context: ReadContext, id: string): Promise<Artist> {
  const artist = await findRecord(context, 'artists', id);
  if (!artist) throw new Error(`no artist has id ${id}`);
  return artist;
}

/** Returns the selected artist, the first artist if that one is deleted, or null before setup. */
export async function findActiveArtist(context: ReadContext): Promise<Artist | null> {
  const { activeArtistId } = await readSettings(context);
  const allArtists = await listArtists(context);
  return allArtists.find((artist) => artist.id === activeArtistId) ?? allArtists.at(0) ?? null;
}

/** Returns the rule that prevents deleting the artist, or null if they can be deleted. */
export async function findDeletionBlocker(
  context: ReadContext,
  artistId: string,
): Promise<DeletionBlocker | null> {
  const allArtists = await listArtists(context);
  if (allArtists.every(({ id }) => id === artistId)) return 'lastArtist';

  const drawingCount = await context.db.$count(
    drawings,
    and(eq(drawings.deleted, false), eq(drawings.artistId, artistId)),
  );
  return drawingCount > 0 ? 'hasDrawings' : null;
}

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
