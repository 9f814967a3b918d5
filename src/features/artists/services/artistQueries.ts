import { eq } from 'drizzle-orm';

import { type Artist, artists } from '@/lib/database/schema/records';
import { readSettings } from '@/lib/database/settings';
import type { ReadContext } from '@/lib/database/types';

/** Returns the non-deleted artists, oldest first. */
export function listArtists({ sql }: ReadContext): Promise<Artist[]> {
  return sql
    .select()
    .from(artists)
    .where(eq(artists.deleted, false))
    .orderBy(artists.createdAt, artists.id);
}

/** Returns the selected artist, the first artist if that one is deleted, or null before setup. */
export async function findActiveArtist(context: ReadContext): Promise<Artist | null> {
  const { activeArtistId } = await readSettings(context);
  const allArtists = await listArtists(context);
  return allArtists.find((artist) => artist.id === activeArtistId) ?? allArtists.at(0) ?? null;
}
