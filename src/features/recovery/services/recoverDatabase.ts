import { eq } from 'drizzle-orm';

import { preparePages } from '@/features/drawings';
import { artists, drawings } from '@/lib/database/schema/records';
import { DatabaseCorruptError } from '@/lib/database/sqliteErrors';
import type { ReadContext } from '@/lib/database/types';
import { listDocumentPaths } from '@/lib/files/documentFiles';
import type { Services } from '@/lib/services/types';
import type { TaskControl } from '@/shared/feedback/progress';

import {
  type RecoveredOriginals,
  recoverOrphanOriginals,
  recoverOrphanRecordings,
} from './orphanFiles';

export interface DatabaseFault {
  kind: 'corrupt' | 'missing';
  originalCount: number;
  thumbPaths: string[];
}

export interface RecoveryResult extends RecoveredOriginals {
  snapshotCount: number;
  recordingCount: number;
}

/** Returns null for an intact database and for a new installation. */
export async function findDatabaseFault({
  database,
  files,
}: Services): Promise<DatabaseFault | null> {
  let kind: DatabaseFault['kind'] = 'missing';
  try {
    if (await database.read(hasRecords)) return null;
  } catch (error) {
    // A lock, a full disk or a newer schema is no reason to replace the database.
    if (!(error instanceof DatabaseCorruptError)) throw error;
    kind = 'corrupt';
  }

  // SQLite creates a missing file, so only the originals show that there was a database before.
  const originalCount = (await listDocumentPaths(files, 'originals')).length;
  if (kind === 'missing' && originalCount === 0) return null;
  return { kind, originalCount, thumbPaths: await listDocumentPaths(files, 'thumbnails') };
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

async function hasRecords({ db }: ReadContext): Promise<boolean> {
  return (await db.$count(artists)) > 0 || (await db.$count(drawings)) > 0;
}
