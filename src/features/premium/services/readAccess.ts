import { eq } from 'drizzle-orm';

import { artists, drawings } from '@/lib/database/schema/records';
import type { ReadContext } from '@/lib/database/types';

import { type Access, FREE_DRAWING_LIMIT } from '../accessRules';
import { findActiveEntitlement } from './entitlement';

export async function readAccess(context: ReadContext): Promise<Access> {
  const { db } = context;
  const entitlement = await findActiveEntitlement(context);
  const countedDrawings = await db
    .select({ id: drawings.id })
    .from(drawings)
    .where(eq(drawings.deleted, false))
    .limit(FREE_DRAWING_LIMIT);
  const [firstArtist] = await db
    .select({ id: artists.id })
    .from(artists)
    .where(eq(artists.deleted, false))
    .orderBy(artists.createdAt, artists.id)
    .limit(1);

  return {
    isPremium: entitlement !== null,
    usedDrawingCount: countedDrawings.length,
    firstArtistId: firstArtist?.id ?? null,
  };
}
