import type { ImageDefect } from '@/features/scanner';

import type { CaptureMode, ReferenceShot, Shot } from '../types';
import type { Stabilization } from './stabilization';

const HOLD_DURATION_MS = 800;
/** A defect that lasts this long is shot anyway: a hand can be holding curled paper flat. */
const DEFECT_TIMEOUT_MS = 4000;
const NO_PAPER_TIMEOUT_MS = 3000;
/** Three seconds at the poll interval. Frames also pause briefly during each photo. */
const MAX_STALE_POLL_COUNT = 30;

type ShotStatus = Shot['status'] | 'discarded' | `${ImageDefect}Shot`;

export type CaptureStatus =
  | 'noFrames'
  | 'searching'
  | 'noPaper'
  | 'holding'
  | 'manual'
  | 'similar'
  | 'awaitingRetake'
  | ImageDefect
  | ShotStatus;

/** Returns `saved` only for paper that has been in view ever since its shot. */
export function getCaptureStatus(
  stabilization: Stabilization,
  mode: CaptureMode,
  reference: ReferenceShot | null,
): CaptureStatus {
  const { paper, match, stalePollCount, missingDurationMs } = stabilization;
  const shotStatus = reference?.role === 'last' ? getShotStatus(reference.shot) : null;
  if (stalePollCount >= MAX_STALE_POLL_COUNT) return 'noFrames';

  if (needsShot(stabilization)) return paper?.defect ?? (mode === 'auto' ? 'holding' : 'manual');
  if (reference?.role === 'retake') return 'awaitingRetake';
  if (shotStatus && isDefectiveShot(shotStatus) && match !== 'similar') return shotStatus;
  if (!paper) return missingDurationMs >= NO_PAPER_TIMEOUT_MS ? 'noPaper' : 'searching';
  if (shotStatus === 'discarded') return shotStatus;

  const hasNewDefect = paper.defect !== null && paper.defect !== reference?.shot.paper?.defect;
  return shotStatus && match === 'tracked' && !hasNewDefect ? shotStatus : 'similar';
}

export function isDefectiveShot(status: CaptureStatus): boolean {
  return status === 'blurredShot' || status === 'coveredShot';
}

/** Returns whether the paper in view is a new drawing, or the one that a retake waits for. */
export function needsShot({ paper, match, isRetake }: Stabilization): boolean {
  return paper !== null && (isRetake ? match !== 'different' : match === 'different');
}

/** Returns the progress toward an automatic shot, from 0 to 1. */
export function getHoldProgress(stabilization: Stabilization): number {
  if (!needsShot(stabilization)) return 0;
  const { paper, stableDurationMs } = stabilization;
  return Math.min(stableDurationMs / (paper?.defect ? DEFECT_TIMEOUT_MS : HOLD_DURATION_MS), 1);
}

export function shouldTakeShot(stabilization: Stabilization): boolean {
  const { stalePollCount, missingDurationMs } = stabilization;
  const isPaperInLatestPoll = stalePollCount === 0 && missingDurationMs === 0;
  return isPaperInLatestPoll && getHoldProgress(stabilization) === 1;
}

function getShotStatus(shot: Shot): ShotStatus {
  if (shot.status !== 'saved') return shot.status;
  if (shot.drawing.deleted) return 'discarded';
  return shot.defect ? `${shot.defect}Shot` : 'saved';
}
