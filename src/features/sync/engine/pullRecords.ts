import { isNotNull, ne } from 'drizzle-orm';

import { listArtists } from '@/features/artists';
import { separateConcurrentBatches } from '@/features/drawings';
import { mergeDuplicateArtists, undeleteArtistsWithDrawings } from '@/features/records';
import { syncFiles } from '@/lib/database/schema/sync';
import { getRecordKey } from '@/lib/database/syncTables';
import type { ReadContext, Transaction } from '@/lib/database/types';
import { type ChangePage, hasErrorCode } from '@/lib/services/syncStore';

import { applyServerRecords } from './applyServerRecords';
import { readServerRecords } from './serverRecords';
import { sendRequest, type SyncSession } from './syncSession';
import { clearServerState, readSyncState, updateSyncState } from './syncState';

/** Merges every change that iCloud has received since the stored token. */
export async function pullRecords(session: SyncSession): Promise<void> {
  try {
    await pullPages(session);
  } catch (error) {
    if (!hasErrorCode(error, 'tokenExpired')) throw error;
    await session.services.database.write(clearServerState);
    await pullPages(session);
  }
}

async function pullPages(session: SyncSession): Promise<void> {
  const { database } = session.services;

  let hasMore = true;
  while (hasMore) {
    const { changeToken, outcome } = await database.read(readSyncState);
    const page = await sendRequest(session, (syncStore) => syncStore.pullChanges(changeToken));
    await database.write(async (transaction) => {
      await applyPage(transaction, page);
      // These rules span several records, and the pages of a pull are unordered.
      if (!page.hasMore) {
        await undeleteArtistsWithDrawings(transaction);
        await separateConcurrentBatches(transaction, 'sync');
        await mergeDuplicateArtists(transaction, await listSyncedArtistIds(transaction));
      }
      // iCloud has answered, so the status must stop showing the previous run's failure.
      if (outcome !== 'success') await updateSyncState(transaction, { outcome: null });
    }, 'sync');
    hasMore = page.hasMore;
  }
}

/** The token commits with the rows, so a crash skips no page. */
async function applyPage(transaction: Transaction, page: ChangePage): Promise<void> {
  const keys = page.records.map(({ key }) => key);
  const knownRecords = await readServerRecords(transaction, keys);
  // A skipped record can have a newer version. The conflict at its next push then stores that.
  const changedRecords = page.records.filter(
    ({ key, payload }) => knownRecords.get(key)?.payload !== payload,
  );

  await applyServerRecords(transaction, changedRecords);
  await setCloudPresence(transaction, page.uploadedPaths, true);
  await setCloudPresence(transaction, page.deletedPaths, false);
  await updateSyncState(transaction, { changeToken: page.token });
}

async function setCloudPresence(
  { db, reportChange }: Transaction,
  paths: string[],
  isInCloud: boolean,
): Promise<void> {
  if (paths.length === 0) return;
  await db
    .insert(syncFiles)
    .values(paths.map((path) => ({ path, isInCloud })))
    .onConflictDoUpdate({
      target: syncFiles.path,
      set: { isInCloud, isPending: isNotNull(syncFiles.usage) },
      setWhere: ne(syncFiles.isInCloud, isInCloud),
    });
  reportChange({ table: 'syncFiles', fields: ['isInCloud', 'isPending'] });
}

async function listSyncedArtistIds(context: ReadContext): Promise<string[]> {
  const ids = (await listArtists(context)).map(({ id }) => id);
  const keys = ids.map((id) => getRecordKey('artists', id));
  const syncedArtists = await readServerRecords(context, keys);
  return ids.filter((id) => syncedArtists.has(getRecordKey('artists', id)));
}
