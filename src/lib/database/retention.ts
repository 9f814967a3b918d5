import { millisecondsInDay, millisecondsInWeek } from 'date-fns/constants';
import { clamp } from 'es-toolkit/math';

/** The deletion and settings strings and PRIVACY.md state this value too. */
const RETENTION_DAYS = 30;

/** This device's countdown to erasing something that was deleted or replaced. It never syncs. */
export interface Retention {
  remainingMs: number;
  /** The clock's reading when `remainingMs` was calculated. */
  checkedAt: number;
  /** Set on a deleted drawing once another drawing has been added. */
  needsQuota?: boolean;
}

export function startRetention(now: number): Retention {
  return { remainingMs: RETENTION_DAYS * millisecondsInDay, checkedAt: now };
}

/**
 * Subtracts the time since `checkedAt`. A wrong date cannot be told from a long absence, so one
 * interval counts as at most a week, and the countdown always stops at the start of its last day.
 */
export function advanceRetention(retention: Retention, now: number): Retention {
  const { remainingMs, checkedAt } = retention;
  const elapsedMs = clamp(now - checkedAt, -millisecondsInWeek, millisecondsInWeek);
  const minimumMs = remainingMs > millisecondsInDay ? millisecondsInDay : 0;
  return {
    ...retention,
    remainingMs: Math.max(remainingMs - elapsedMs, minimumMs),
    checkedAt: now,
  };
}

export function isExpired({ remainingMs }: Retention): boolean {
  return remainingMs === 0;
}

/** Returns the remaining days, rounded up, from 1 to `RETENTION_DAYS`. */
export function countRemainingDays(retention: Retention, now: number): number {
  const { remainingMs } = advanceRetention(retention, now);
  return clamp(Math.ceil(remainingMs / millisecondsInDay), 1, RETENTION_DAYS);
}
