import { compact } from 'es-toolkit/array';

import { syncStrings } from '@/shared/strings/sync';
import { type CalendarDate, formatCalendarDate, toCalendarDate } from '@/shared/utils/calendarDate';

import type { SyncStatus, SyncStatusKind } from '../services/syncStatus';

interface SyncStatusText {
  title: string;
  /** The cause and the next step, for a status that needs more than `title`. */
  reason?: string;
  /** The count and the last sync time. */
  summary: string;
}

const TITLES: Record<SyncStatusKind, string> = {
  upToDate: syncStrings.upToDate,
  syncing: syncStrings.syncing,
  awaitingFiles: syncStrings.awaitingFiles,
  updateRequired: syncStrings.updateRequired,
  offline: syncStrings.waiting,
  unavailable: syncStrings.waiting,
  throttled: syncStrings.waiting,
  quotaExceeded: syncStrings.waiting,
  signedOut: syncStrings.signedOut,
  premiumEnded: syncStrings.paused,
  restricted: syncStrings.paused,
  storageFull: syncStrings.paused,
  accountChanged: syncStrings.paused,
  zoneDeleted: syncStrings.paused,
  failed: syncStrings.failed,
};

const REASONS: Partial<Record<SyncStatusKind, string>> = syncStrings.reasons;
const NOTICES: Partial<Record<SyncStatusKind, string>> = syncStrings.notices;

/** Returns the Sketchbook's notice for `kind`, or null if sync continues by itself. */
export function findNoticeMessage(kind: SyncStatusKind): string | null {
  return NOTICES[kind] ?? null;
}

export function describeSyncStatus(status: SyncStatus, today: CalendarDate): SyncStatusText {
  const summaryParts = [formatItemCount(status), formatLastSync(status.lastSyncAt, today)];
  return {
    title: TITLES[status.kind],
    reason: REASONS[status.kind],
    summary: compact(summaryParts).join(' · '),
  };
}

function formatItemCount({ kind, itemCount }: SyncStatus): string | null {
  if (itemCount === 0) return null;
  if (kind === 'syncing') return syncStrings.formatRemaining(itemCount);
  if (kind === 'awaitingFiles') return syncStrings.formatAwaited(itemCount);
  return syncStrings.formatUnsent(itemCount);
}

function formatLastSync(lastSyncAt: number | null, today: CalendarDate): string {
  if (lastSyncAt === null) return syncStrings.neverSynced;
  const date = toCalendarDate(lastSyncAt);
  const time = new Date(lastSyncAt).toLocaleTimeString(undefined, {
    hour: 'numeric',
    minute: '2-digit',
  });
  return syncStrings.formatLastSync(date === today ? time : `${formatCalendarDate(date)}, ${time}`);
}
