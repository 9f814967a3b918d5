import { isSameContent } from '@/features/scanner';

import type { CaptureMode, Shot } from '../types';
import type { Stabilization } from './stabilization';

const REQUIRED_STABLE_DURATION_MS = 800;
const NO_PAPER_TIMEOUT_MS = 3000;
/** Three seconds at the poll interval. Frames also pause briefly during each photo. */
const MAX_STALE_POLL_COUNT = 30;

export type CaptureStatus =
  | 'noFrames'
  | 'searching'
  | 'noPaper'
  | 'holding'
  | 'manual'
  | 'exposing'
  | 'saving'
  | 'saved'
  | 'discarded';

interface CaptureInput {
  stabilization: Stabilization;
  mode: CaptureMode;
  lastShot: Shot | undefined;
}

/** Returns the status of `lastShot` only while its sheet is in view. */
export function getCaptureStatus({ stabilization, mode, lastShot }: CaptureInput): CaptureStatus {
  const { sheet, stalePollCount, missingDurationMs } = stabilization;
  if (stalePollCount >= MAX_STALE_POLL_COUNT) return 'noFrames';
  if (!sheet) return missingDurationMs >= NO_PAPER_TIMEOUT_MS ? 'noPaper' : 'searching';

  const isLastShot =
    lastShot?.fingerprint && isSameContent(sheet.fingerprint, lastShot.fingerprint);
  if (isLastShot && lastShot.status !== 'failed') return lastShot.status;
  return mode === 'auto' ? 'holding' : 'manual';
}

/** Returns the progress toward an automatic shot, from 0 to 1. */
export function getHoldProgress(input: CaptureInput): number {
  if (input.lastShot?.status === 'exposing') return 1;
  if (getCaptureStatus(input) !== 'holding') return 0;
  return Math.min(input.stabilization.stableDurationMs / REQUIRED_STABLE_DURATION_MS, 1);
}

export function shouldTakeShot(input: CaptureInput): boolean {
  const { stalePollCount, missingDurationMs, stableDurationMs } = input.stabilization;
  const isSheetInLatestPoll = stalePollCount === 0 && missingDurationMs === 0;
  return (
    isSheetInLatestPoll &&
    stableDurationMs >= REQUIRED_STABLE_DURATION_MS &&
    getCaptureStatus(input) === 'holding'
  );
}
