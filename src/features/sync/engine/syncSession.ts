import { RECORD_TABLES } from '@/lib/database/records';
import type { SyncOutcome } from '@/lib/database/schema/sync';
import type { ReadContext } from '@/lib/database/types';
import type { SyncStore } from '@/lib/services/syncStore';
import type { Services } from '@/lib/services/types';

import { readSyncState, updateSyncState } from './syncState';

/** One run of sync against one iCloud account. */
export interface SyncSession {
  services: Services;
  accountId: string;
  signal?: AbortSignal;
  /** The first error that did not stop the run. It decides the run's outcome. */
  deferredError?: unknown;
}

/** Stops a run because the device is in a state in which it must not sync. */
export class SyncBlockedError extends Error {
  readonly outcome: SyncOutcome;

  constructor(outcome: SyncOutcome) {
    super(`sync is blocked, outcome: ${outcome}`);
    this.outcome = outcome;
  }
}

/** The first session binds this device to the signed-in account. Only it creates the zone. */
export async function openSession(services: Services, signal?: AbortSignal): Promise<SyncSession> {
  const { connectivity, database, syncStore } = services;
  if (!(await connectivity.isOnline())) throw new SyncBlockedError('offline');

  const boundAccountId = await database.read(findBoundAccountId);
  if (boundAccountId !== null) return { services, accountId: boundAccountId, signal };

  const accountId = await getAccountId(syncStore);
  await syncStore.createZone();
  await database.write((transaction) =>
    updateSyncState(transaction, { accountId, changeToken: null }),
  );
  return { services, accountId, signal };
}

/** A device without records has nothing to disclose, so it follows the signed-in account. */
async function findBoundAccountId(context: ReadContext): Promise<string | null> {
  for (const table of Object.values(RECORD_TABLES)) {
    if ((await context.db.$count(table)) > 0) return (await readSyncState(context)).accountId;
  }
  return null;
}

/** Checks the account before every request, because it can change during a long run. */
export async function sendRequest<Result>(
  session: SyncSession,
  request: (syncStore: SyncStore) => Promise<Result>,
): Promise<Result> {
  const { syncStore } = session.services;
  const accountId = await getAccountId(syncStore);
  if (accountId !== session.accountId) throw new SyncBlockedError('accountChanged');
  assertNotAborted(session);
  return request(syncStore);
}

export function assertNotAborted({ signal }: SyncSession): void {
  if (signal?.aborted) throw new Error('sync was aborted');
}

async function getAccountId(syncStore: SyncStore): Promise<string> {
  const status = await syncStore.getStatus();
  if (status.availability !== 'available') throw new SyncBlockedError(status.availability);
  return status.accountId;
}
