import { eq } from 'drizzle-orm';

import { lastViewedPages } from '@/lib/database/schema/local';
import type { ReadContext } from '@/lib/database/types';
import type { Services } from '@/lib/services/types';

export async function findLastViewedDrawingId(
  { db }: ReadContext,
  artistId: string,
): Promise<string | null> {
  const rows = await db
    .select()
    .from(lastViewedPages)
    .where(eq(lastViewedPages.artistId, artistId));
  return rows.at(0)?.drawingId ?? null;
}

export function saveLastViewedPage(
  { database }: Services,
  artistId: string,
  drawingId: string,
): Promise<void> {
  return database.write(async ({ db, reportChange }) => {
    await db
      .insert(lastViewedPages)
      .values({ artistId, drawingId })
      .onConflictDoUpdate({ target: lastViewedPages.artistId, set: { drawingId } });
    reportChange({ table: 'lastViewedPages', id: artistId });
  });
}
