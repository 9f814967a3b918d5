import { and, lte } from 'drizzle-orm';

import { updateRecords } from '@/lib/database/records';
import { drawings } from '@/lib/database/schema/records';
import { PURGED_VALUES } from '@/lib/database/syncedFields';
import type { Services } from '@/lib/services/types';

import { getDrawings } from '../services/drawingQueries';
import { deletePurgedFiles } from './deletePurgedFiles';
import { IS_RECENTLY_DELETED, isRecentlyDeleted, RETENTION_MS } from './retention';

/**
 * Permanently deletes those of `ids` that are in Recently deleted. It writes neither `deleted` nor
 * a voice note, because those timestamps would win over a restore made on another device.
 */
export async function purgeDrawings(services: Services, ids: string[]): Promise<void> {
  await services.database.write(async (transaction) => {
    const deletedDrawings = (await getDrawings(transaction, ids)).filter(isRecentlyDeleted);
    const fields = { ...PURGED_VALUES, purgedAt: transaction.now, searchText: '' };
    await updateRecords(transaction, 'drawings', deletedDrawings, () => fields);
  });
  await deletePurgedFiles(services);
}

/** Purges the drawings whose retention period has ended, and completes any interrupted purge. */
export async function purgeExpiredDrawings(services: Services): Promise<void> {
  const expiredDrawings = await services.database.read(({ db, now }) =>
    db
      .select({ id: drawings.id })
      .from(drawings)
      .where(and(IS_RECENTLY_DELETED, lte(drawings.deletedAt, now - RETENTION_MS))),
  );
  const expiredIds = expiredDrawings.map(({ id }) => id);
  if (expiredIds.length > 0) await purgeDrawings(services, expiredIds);
  else await deletePurgedFiles(services);
}
