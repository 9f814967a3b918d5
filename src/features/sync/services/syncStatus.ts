import { and, eq, type SQL } from 'drizzle-orm';
import { createStore } from 'zustand/vanilla';

import { readAccess } from '@/features/premium';
import type { Dependency } from '@/lib/database/changes';
import { serverRecords, syncFiles, type SyncOutcome, syncQueue } from '@/lib/database/schema/sync';
import { readSettings } from '@/lib/database/settings';
import type { ReadContext } from '@/lib/database/types';

import { matchRequiredFiles } from '../engine/fileUsage';
import { readSyncState } from '../engine/syncState';

export type SyncStatusKind =
  | 'premiumEnded'
  | 'syncing'
  | 'upToDate'
  /** Records have arrived whose files no device has uploaded yet. */
  | 'awaitingFiles'
  /** iCloud has records that this version cannot read. */
  | 'updateRequired'
  | Exclude<SyncOutcome, 'success'>;

export interface SyncStatus {
  kind: SyncStatusKind;
  /**
   * For `syncing`, the remaining records and files. For `awaitingFiles`, those files. After a
   * failure, the records and files that remain to be sent.
   */
  itemCount: number;
  lastSyncAt: number | null;
}

/** The last run's failure if the database could not store it. It overrides the stored outcome. */
export const unsavedFailureStore = createStore<{ failure: 'storageFull' | 'failed' | null }>(
  () => ({ failure: null }),
);

export const SYNC_STATUS_DEPENDENCIES: Dependency[] = [
  { table: 'settings', fields: ['syncEnabled', 'lastSyncAt'] },
  { table: 'entitlement' },
  { table: 'syncState', fields: ['outcome'] },
  { table: 'syncFiles' },
  // The queue changes with each of these.
  { table: 'serverRecords' },
  { table: 'artists' },
  { table: 'drawings' },
  { table: 'voiceNotes' },
];

function matchPendingUploads(): SQL | undefined {
  return and(eq(syncFiles.isPending, true), matchRequiredFiles({ isInCloud: false }));
}

/** An awaited file is required, and is neither on this device nor in iCloud. */
function matchAwaitedFiles(): SQL | undefined {
  return and(eq(syncFiles.isPending, false), matchRequiredFiles({ isInCloud: false }));
}

/** Returns null while sync is off. Each count reads an index range that is empty when idle. */
export async function readSyncStatus(context: ReadContext): Promise<SyncStatus | null> {
  const { db } = context;
  const { syncEnabled, lastSyncAt } = await readSettings(context);

  function createStatus(kind: SyncStatusKind, itemCount = 0): SyncStatus {
    return { kind, itemCount, lastSyncAt };
  }

  if (!syncEnabled) return null;
  if (!(await readAccess(context)).isPremium) return createStatus('premiumEnded');

  const { outcome } = await readSyncState(context);
  const queuedCount = await db.$count(syncQueue);
  if (outcome !== null && outcome !== 'success') {
    return createStatus(outcome, queuedCount + (await db.$count(syncFiles, matchPendingUploads())));
  }

  const unreadableCount = await db.$count(serverRecords, eq(serverRecords.isReadable, false));
  if (outcome !== null && unreadableCount > 0) return createStatus('updateRequired');

  const remainingCount = queuedCount + (await db.$count(syncFiles, eq(syncFiles.isPending, true)));
  if (outcome === null || remainingCount > 0) return createStatus('syncing', remainingCount);

  const awaitedCount = await db.$count(syncFiles, matchAwaitedFiles());
  return awaitedCount > 0 ? createStatus('awaitingFiles', awaitedCount) : createStatus('upToDate');
}
