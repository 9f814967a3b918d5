import { and, desc, isNotNull } from 'drizzle-orm';

import { findActiveArtist } from '@/features/artists';
import { matchSketchbook } from '@/features/drawings';
import { type Drawing, drawings } from '@/lib/database/schema/records';
import type { ReadContext } from '@/lib/database/types';

const MAX_DRAWING_COUNT = 5;

/** The child and the drawings that the Paywall shows. */
export interface Showcase {
  /** Null at first run. */
  artistName: string | null;
  /** Favorites first, then the most recently saved. "Check crop" photos come last. */
  drawings: Drawing[];
}

export async function readShowcase(context: ReadContext): Promise<Showcase> {
  const artist = await findActiveArtist(context);
  if (!artist) return { artistName: null, drawings: [] };

  const rows = await context.db
    .select()
    .from(drawings)
    .where(and(matchSketchbook(artist.id), isNotNull(drawings.imagePath)))
    .orderBy(drawings.needsReview, desc(drawings.favorite), desc(drawings.savedAt))
    .limit(MAX_DRAWING_COUNT);
  return { artistName: artist.name, drawings: rows };
}
