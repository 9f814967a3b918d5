import { isAffectedByChanges } from '@/lib/database/changes';
import { RECORD_TABLES } from '@/lib/database/records';
import type { Database } from '@/lib/database/types';

/** The longest time from a commit to the snapshot that contains it. */
const SNAPSHOT_DELAY_MS = 10_000;

interface SnapshotScheduler {
  /** Saves a scheduled snapshot now. */
  flushSnapshot(): void;
  stopScheduler(): void;
}

/** Saves a snapshot shortly after each commit to a record or the sync switch. */
export function scheduleSnapshots(database: Database): SnapshotScheduler {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function flushSnapshot(): void {
    if (timer === undefined) return;
    clearTimeout(timer);
    timer = undefined;
    database.saveSnapshot().catch((error) => console.warn('saveSnapshot failed', error));
  }

  const unsubscribe = database.subscribeToChanges((changes) => {
    const changesRecord = changes.some(({ table }) => table in RECORD_TABLES);
    const changesSwitch = isAffectedByChanges(
      [{ table: 'settings', fields: ['syncEnabled'] }],
      changes,
    );
    if (changesRecord || changesSwitch) timer ??= setTimeout(flushSnapshot, SNAPSHOT_DELAY_MS);
  });

  return {
    flushSnapshot,
    stopScheduler() {
      unsubscribe();
      clearTimeout(timer);
    },
  };
}
