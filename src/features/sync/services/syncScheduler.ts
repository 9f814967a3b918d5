import { Mutex } from 'async-mutex';
import { debounce } from 'es-toolkit/function';

import { type DatabaseChange, type Dependency, isAffectedByChanges } from '@/lib/database/changes';
import { SYNCED_FIELDS } from '@/lib/database/syncedFields';
import type { CommitOrigin } from '@/lib/database/types';
import { SyncStoreError } from '@/lib/services/syncStore';
import type { Services } from '@/lib/services/types';

import { runSync, type SyncResult } from '../engine/runSync';

const EDIT_DELAY_MS = 2000;
const POLL_INTERVAL_MS = 60_000;
const MIN_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 300_000;

const SYNC_CONDITIONS: Dependency[] = [
  { table: 'settings', fields: ['syncEnabled'] },
  { table: 'entitlement' },
];

const SYNCED_DATA: Dependency[] = [
  ...Object.entries(SYNCED_FIELDS).map(([table, fields]) => ({ table, fields }) as Dependency),
  { table: 'syncFiles', fields: ['usage'] },
];

export interface SyncScheduler {
  /** Also syncs, so that an edit saved on backgrounding is sent before the app is suspended. */
  setForeground(isForeground: boolean): void;
  stopScheduler(): void;
}

/** Syncs at once, after each edit and network change, and on a timer while in the foreground. */
export function startSyncScheduler(services: Services): SyncScheduler {
  const mutex = new Mutex();
  let abortController = new AbortController();
  let nextRunTimer: ReturnType<typeof setTimeout> | undefined;
  /** Set while the server's retry delay is running. */
  let throttleTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isForeground = true;
  let isStopped = false;

  /** Replaces any current run, so an edit never waits behind thousands of file transfers. */
  function requestSync(): void {
    clearTimeout(nextRunTimer);
    abortController.abort();
    abortController = new AbortController();
    const { signal } = abortController;

    void mutex.runExclusive(async () => {
      if (signal.aborted || throttleTimer !== undefined) return;
      // `runSync` rejects only if the database cannot store the outcome.
      const result = await runSync(services, signal).catch((error): SyncResult => ({
        outcome: 'failed',
        error,
      }));
      if (result.outcome === 'failed') console.warn('sync failed', result.error);
      if (!isStopped) scheduleNextRun(result);
    });
  }

  function scheduleNextRun({ outcome, error }: SyncResult): void {
    if (error instanceof SyncStoreError && error.retryAfterMs !== undefined) {
      throttleTimer = setTimeout(endThrottling, error.retryAfterMs);
    } else if (outcome !== 'skipped' && isForeground) {
      failureCount = outcome === 'success' ? 0 : failureCount + 1;
      clearTimeout(nextRunTimer);
      nextRunTimer = setTimeout(requestSync, getNextRunDelay(failureCount));
    }
  }

  function endThrottling(): void {
    throttleTimer = undefined;
    requestSync();
  }

  const requestSyncAfterEdits = debounce(requestSync, EDIT_DELAY_MS);

  function handleCommit(changes: DatabaseChange[], origin: CommitOrigin): void {
    if (origin === 'sync') return;
    if (isAffectedByChanges(SYNC_CONDITIONS, changes)) requestSync();
    else if (isAffectedByChanges(SYNCED_DATA, changes)) requestSyncAfterEdits();
  }

  const unsubscribeFromDatabase = services.database.subscribeToChanges(handleCommit);
  const unsubscribeFromNetwork = services.connectivity.subscribeToChanges(requestSync);
  requestSync();

  return {
    setForeground(value) {
      isForeground = value;
      requestSync();
    },
    stopScheduler() {
      isStopped = true;
      unsubscribeFromDatabase();
      unsubscribeFromNetwork();
      requestSyncAfterEdits.cancel();
      clearTimeout(nextRunTimer);
      clearTimeout(throttleTimer);
      abortController.abort();
    },
  };
}

function getNextRunDelay(failureCount: number): number {
  if (failureCount === 0) return POLL_INTERVAL_MS;
  return Math.min(MIN_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
}
