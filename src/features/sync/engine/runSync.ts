import { readAccess } from '@/features/premium';
import type { SyncOutcome } from '@/lib/database/schema/sync';
import { readSettings, updateSettings } from '@/lib/database/settings';
import type { ReadContext } from '@/lib/database/types';
import { hasErrorCode, SyncStoreError } from '@/lib/services/syncStore';
import type { Services } from '@/lib/services/types';
import { StorageFullError } from '@/shared/errors';

import { pullRecords } from './pullRecords';
import { pushRecords } from './pushRecords';
import { openSession, SyncBlockedError, type SyncSession } from './syncSession';
import { updateSyncState } from './syncState';
import { deleteObsoleteFiles, downloadFiles, uploadFiles } from './transferFiles';

const SYNC_STEPS = [pullRecords, pushRecords, deleteObsoleteFiles, uploadFiles, downloadFiles];

export interface SyncResult {
  /** `skipped` means that sync is off, Premium has ended or `signal` aborted the run. */
  outcome: SyncOutcome | 'skipped';
  error?: unknown;
}

/**
 * Syncs once and stores the outcome. Every step commits its progress, so a run can stop at any
 * point. Runs must not overlap.
 */
export async function runSync(services: Services, signal?: AbortSignal): Promise<SyncResult> {
  if (!(await services.database.read(isSyncAllowed))) return { outcome: 'skipped' };

  try {
    await exchangeChanges(await openSession(services, signal));
    await saveOutcome(services, 'success');
    return { outcome: 'success' };
  } catch (error) {
    if (signal?.aborted) return { outcome: 'skipped', error };
    const outcome = classifyError(error);
    await saveOutcome(services, outcome);
    return { outcome, error };
  }
}

async function isSyncAllowed(context: ReadContext): Promise<boolean> {
  return (await readSettings(context)).syncEnabled && (await readAccess(context)).isPremium;
}

async function exchangeChanges(session: SyncSession): Promise<void> {
  for (const runStep of SYNC_STEPS) {
    try {
      await runStep(session);
    } catch (error) {
      // A full iCloud still accepts deletions and serves downloads.
      if (!hasErrorCode(error, 'quotaExceeded')) throw error;
      session.deferredError = error;
    }
  }
  if (session.deferredError) throw session.deferredError;
}

function classifyError(error: unknown): SyncOutcome {
  if (error instanceof SyncBlockedError) return error.outcome;
  if (error instanceof StorageFullError) return 'storageFull';
  if (!(error instanceof SyncStoreError)) return 'failed';

  switch (error.code) {
    case 'tokenExpired':
    case 'notFound':
    case 'rejected':
      return 'unavailable';
    default:
      return error.code;
  }
}

function saveOutcome({ database }: Services, outcome: SyncOutcome): Promise<void> {
  return database.write(async (transaction) => {
    await updateSyncState(transaction, { outcome });
    if (outcome === 'success') await updateSettings(transaction, { lastSyncAt: transaction.now });
  });
}
