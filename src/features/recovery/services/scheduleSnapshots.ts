import { type Dependency, isAffectedByChanges } from '@/lib/database/changes';
import type { Database } from '@/lib/database/types';

/** The longest time from a commit to the snapshot that contains it. */
const SNAPSHOT_DELAY_MS = 10_000;

const DEPENDENCIES: Dependency[] = [
  { table: 'artists' },
  { table: 'drawings' },
  { table: 'voiceNotes' },
  { table: 'settings', fields: ['syncEnabled'] },
];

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
    if (!isAffectedByChanges(DEPENDENCIES, changes)) return;
    timer ??= setTimeout(flushSnapshot, SNAPSHOT_DELAY_MS);
  });

  return {
    flushSnapshot,
    stopScheduler() {
      unsubscribe();
      clearTimeout(timer);
    },
  };
}
