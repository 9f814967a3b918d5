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
  /** Saves the snapshot now, unless it is known to be current. */
  flushSnapshot(): void;
  stopScheduler(): void;
}

/** Saves a snapshot shortly after each commit to a record or the sync switch. */
export function scheduleSnapshots(database: Database): SnapshotScheduler {
  let timer: ReturnType<typeof setTimeout> | undefined;
  // The previous process can have ended between a commit and its snapshot.
  let isCurrent = false;

  function flushSnapshot(): void {
    if (isCurrent) return;
    isCurrent = true;
    clearTimeout(timer);
    timer = undefined;
    database.saveSnapshot().catch((error) => console.warn('saveSnapshot failed', error));
  }

  const unsubscribe = database.subscribeToChanges((changes) => {
    if (!isAffectedByChanges(DEPENDENCIES, changes)) return;
    isCurrent = false;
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
