import { eq } from 'drizzle-orm';

import { preparePages } from '@/features/drawings';
import { drawings } from '@/lib/database/schema/records';
import type { Services } from '@/lib/services/types';
import type { TaskControl } from '@/shared/feedback/progress';

import { findDatabaseFault } from './findDatabaseFault';
import {
  type RecoveredOriginals,
  recoverOrphanOriginals,
  recoverOrphanRecordings,
} from './orphanFiles';

export interface RecoveryResult extends RecoveredOriginals {
  snapshotCount: number;
  recordingCount: number;
}

/** Continues from the snapshot, then adds a drawing for each original that the snapshot lacks. */
export async function recoverDatabase(
  services: Services,
  reportProgress?: TaskControl['reportProgress'],
): Promise<RecoveryResult> {
  const { database } = services;
  // An attempt that failed in a later step has already replaced the database.
  if (await findDatabaseFault(services)) await database.replaceWithSnapshot();

  const rows = await database.read(({ db }) =>
    db
      .select({ id: drawings.id, updatedAt: drawings.updatedAt })
      .from(drawings)
      .where(eq(drawings.deleted, false)),
  );
  // A crop that is newer than the snapshot has deleted the page files that the snapshot names.
  await preparePages(
    services,
    rows.map(({ id }) => id),
  );
  const { recoveredCount, unreadableCount } = await recoverOrphanOriginals(
    services,
    reportProgress,
  );

  const earlierRecoveredCount = rows.filter(({ updatedAt }) => updatedAt === 0).length;
  return {
    snapshotCount: rows.length - earlierRecoveredCount,
    recoveredCount: recoveredCount + earlierRecoveredCount,
    unreadableCount,
    recordingCount: await recoverOrphanRecordings(services),
  };
}
