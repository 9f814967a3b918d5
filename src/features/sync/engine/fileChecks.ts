import { and, eq, gt } from 'drizzle-orm';

import { syncFiles } from '@/lib/database/schema/sync';
import { requestFileCheck } from '@/lib/database/syncTables';
import { hasCompleteCopy } from '@/lib/files/completeFiles';

import type { SyncSession } from './syncSession';
import { readSyncState, updateSyncState } from './syncState';

/** Keeps a run short however many drawings there are. */
const FILES_PER_RUN = 100;

/**
 * Schedules a transfer for each file that only one of this device and iCloud still has whole. Each
 * run continues after the last path of the previous one.
 */
export async function markChangedFiles({
  services: { database, files },
}: SyncSession): Promise<void> {
  const { lastCheckedPath } = await database.read(readSyncState);
  const batch = await database.read(({ db }) =>
    db
      .select()
      .from(syncFiles)
      .where(and(eq(syncFiles.usage, 'required'), gt(syncFiles.path, lastCheckedPath)))
      .orderBy(syncFiles.path)
      .limit(FILES_PER_RUN),
  );

  const changedPaths: string[] = [];
  for (const { path, byteCount, isInCloud } of batch.filter(({ isPending }) => !isPending)) {
    if (isInCloud !== (await hasCompleteCopy(files, path, byteCount))) changedPaths.push(path);
  }
  await database.write(async (transaction) => {
    for (const path of changedPaths) await requestFileCheck(transaction, path);
    await updateSyncState(transaction, {
      lastCheckedPath: batch.at(FILES_PER_RUN - 1)?.path ?? '',
    });
  }, 'sync');
}
