import { assertPremium, readAccess } from '@/features/premium';
import { artists } from '@/lib/database/schema/records';
import { readSettings, updateSettings } from '@/lib/database/settings';
import type { Transaction } from '@/lib/database/types';
import type { Services } from '@/lib/services/types';

import { clearServerState, updateSyncState } from '../engine/syncState';

/** Turns sync on. The scheduler then starts a sync, also if it was on already. */
export function enableSync({ database }: Services): Promise<void> {
  return database.write(writeSyncEnabled);
}

/** Keeps the local data, the queue and the contents of iCloud. */
export function disableSync({ database }: Services): Promise<void> {
  return database.write((transaction) => updateSettings(transaction, { syncEnabled: false }));
}

/** Turns sync off unless it has delivered an artist, so that a new sketchbook is not uploaded. */
export function disableSyncIfEmpty({ database }: Services): Promise<void> {
  return database.write(async (transaction) => {
    const { syncEnabled } = await readSettings(transaction);
    if (syncEnabled && (await transaction.db.$count(artists)) === 0) {
      await updateSettings(transaction, { syncEnabled: false });
    }
  });
}

/** Records the user's consent to upload everything to a different or emptied iCloud account. */
export function acceptCurrentAccount({ database }: Services): Promise<void> {
  return database.write(async (transaction) => {
    await writeSyncEnabled(transaction);
    await clearServerState(transaction);
    await updateSyncState(transaction, { accountId: null });
    await updateSettings(transaction, { lastSyncAt: null });
  });
}

async function writeSyncEnabled(transaction: Transaction): Promise<void> {
  assertPremium(await readAccess(transaction), 'sync');
  await updateSettings(transaction, { syncEnabled: true });
  await updateSyncState(transaction, { outcome: null });
}
