import { eq } from 'drizzle-orm';

import { artists, drawings } from '@/lib/database/schema/records';
import type { ReadContext } from '@/lib/database/types';

import { type Access, FREE_DRAWING_LIMIT, isEntitlementActive } from '../accessRules';
import { readEntitlement } from './entitlementStorage';

export async function readAccess(context: ReadContext): Promise<Access> {
  const { sql, now } = context;
  const entitlement = await readEntitlement(context);
  const countedDrawings = await sql
    .select({ id: drawings.id })
    .from(drawings)
    .where(eq(drawings.deleted, false))
    .limit(FREE_DRAWING_LIMIT);
  const [firstArtist] = await sql
    .select({ id: artists.id })
    .from(artists)
    .where(eq(artists.deleted, false))
    .orderBy(artists.createdAt, artists.id)
    .limit(1);

  return {
    isPremium: isEntitlementActive(entitlement, now),
    usedDrawingCount: countedDrawings.length,
    firstArtistId: firstArtist?.id ?? null,
  };
}
