import { eq } from 'drizzle-orm';

import { artists, drawings } from '@/lib/database/schema/records';
import type { ReadContext } from '@/lib/database/types';

import { type Access, FREE_DRAWING_LIMIT } from '../utils/accessRules';
import { readPremiumStatus } from './entitlement';

export async function readAccess(context: ReadContext): Promise<Access> {
  const { db } = context;
  const { isActive } = await readPremiumStatus(context);
  const countedDrawings = await db
    .select({ id: drawings.id })
    .from(drawings)
    .where(eq(drawings.deleted, false))
    .limit(FREE_DRAWING_LIMIT);
  const artistRows = await db
    .select({ id: artists.id })
    .from(artists)
    .where(eq(artists.deleted, false))
    .orderBy(artists.createdAt, artists.id);

  return {
    isPremium: isActive,
    usedDrawingCount: countedDrawings.length,
    artistCount: artistRows.length,
    firstArtistId: artistRows.at(0)?.id ?? null,
  };
}
