import { Mutex } from 'async-mutex';
import { debounce } from 'es-toolkit/function';

import { type DatabaseChange, type Dependency, isAffectedByChanges } from '@/lib/database/changes';
import { SYNCED_FIELDS } from '@/lib/database/syncedFields';
import type { CommitOrigin } from '@/lib/database/types';
import { SyncStoreError } from '@/lib/services/syncStore';
import type { Services } from '@/lib/services/types';
import { StorageFullError } from '@/shared/errors';

import { runSync, type SyncResult } from '../engine/runSync';
import { unsavedFailureStore } from './syncStatus';

const EDIT_DELAY_MS = 2000;
const POLL_INTERVAL_MS = 60_000;
const MIN_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 300_000;

/** The toggle and Retry both write this field. */
const USER_REQUEST: Dependency[] = [{ table: 'settings', fields: ['syncEnabled'] }];
const ENTITLEMENT: Dependency[] = [{ table: 'entitlement' }];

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
  /** Set while the server's retry delay is running. Only a request by the user ends it early. */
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

    void services.syncStore.runWithBackgroundTime(() =>
      mutex.runExclusive(async () => {
        if (signal.aborted || throttleTimer !== undefined) return;
        const result = await runSyncAndKeepFailure(services, signal);
        if (result.outcome === 'failed') console.warn('sync failed', result.error);
        if (!isStopped) scheduleNextRun(result);
      }),
    );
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
    // This waits for the current run, which can still start a delay.
    void mutex.runExclusive(() => {
      clearTimeout(throttleTimer);
      throttleTimer = undefined;
    });
    requestSync();
  }

  const requestSyncAfterEdits = debounce(requestSync, EDIT_DELAY_MS);

  function handleCommit(changes: DatabaseChange[], origin: CommitOrigin): void {
    if (origin === 'sync') return;
    if (isAffectedByChanges(USER_REQUEST, changes)) {
      endThrottling();
    } else if (isAffectedByChanges(ENTITLEMENT, changes)) {
      requestSync();
    } else if (isAffectedByChanges(SYNCED_DATA, changes)) {
      requestSyncAfterEdits();
      // In the background, the app would be suspended before the delay ends.
      if (!isForeground) requestSyncAfterEdits.flush();
    }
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

/** `runSync` rejects only if the database cannot store the outcome, as on a full disk. */
async function runSyncAndKeepFailure(services: Services, signal: AbortSignal): Promise<SyncResult> {
  try {
    const result = await runSync(services, signal);
    if (!signal.aborted) unsavedFailureStore.setState({ failure: null });
    return result;
  } catch (error) {
    const failure = error instanceof StorageFullError ? 'storageFull' : 'failed';
    unsavedFailureStore.setState({ failure });
    return { outcome: failure, error };
  }
}

function getNextRunDelay(failureCount: number): number {
  if (failureCount === 0) return POLL_INTERVAL_MS;
  return Math.min(MIN_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
}
