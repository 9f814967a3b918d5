import { type FrameAnalysis, hasSameColors, isSameContent } from '@/features/scanner';

import type { PaperView, ReferenceShot } from '../types';

/** The distance that a corner may move from its anchor, as a fraction of the frame. */
const MAX_CORNER_DRIFT = 0.025;
/** The detector may miss the paper for this long before the paper counts as removed. */
const MAX_DROPOUT_MS = 300;
/** Caps the time credited to one frame, so that two frames around a stall are not stable. */
const MAX_FRAME_INTERVAL_MS = 250;
/** A change in one restarts the stable period, so that one misread frame cannot cause a shot. */
const COMPARISON_FIELDS = ['match', 'referenceShotId', 'isRetake'] as const;

export interface FrameSample {
  timestampMs: number;
  paper: FrameAnalysis | null;
}

/**
 * How the paper in view relates to the reference shot. `tracked` paper has been in view ever since
 * that shot. `similar` paper only looks like it, and could be another drawing.
 */
type PaperMatch = 'tracked' | 'similar' | 'different';

export interface Stabilization {
  /** The latest detection, kept through a dropout. */
  paper: PaperView | null;
  /** The detection at the start of the current stable period. */
  anchor: PaperView | null;
  match: PaperMatch;
  referenceShotId: string | undefined;
  isRetake: boolean;
  /** The timestamp since which the paper has not left the view, changed or been touched. */
  trackingStartMs: number;
  stableDurationMs: number;
  /** The time since the latest detection. */
  missingDurationMs: number;
  /** The consecutive polls that produced no new frame. */
  stalePollCount: number;
  /** The timestamp of the latest frame. */
  timestampMs: number | null;
}

export const INITIAL_STABILIZATION: Stabilization = {
  paper: null,
  anchor: null,
  match: 'different',
  referenceShotId: undefined,
  isRetake: false,
  trackingStartMs: Infinity,
  stableDurationMs: 0,
  missingDurationMs: 0,
  stalePollCount: 0,
  timestampMs: null,
};

/** Returns the state after one poll of the camera. `sample` is null if there was no frame. */
export function updateStabilization(
  state: Stabilization,
  sample: FrameSample | null,
  reference: ReferenceShot | null,
): Stabilization {
  if (!sample || sample.timestampMs === state.timestampMs) {
    return { ...state, stalePollCount: state.stalePollCount + 1 };
  }

  const { timestampMs } = sample;
  const elapsedMs = timestampMs - (state.timestampMs ?? timestampMs);
  const resetState = { ...INITIAL_STABILIZATION, timestampMs };

  if (!sample.paper) {
    const missingDurationMs = state.missingDurationMs + elapsedMs;
    return missingDurationMs > MAX_DROPOUT_MS
      ? { ...resetState, missingDurationMs }
      : { ...state, timestampMs, stalePollCount: 0, missingDurationMs };
  }

  const shotPaper = reference?.shot.paper ?? null;
  const paper = { ...trackHand(sample.paper, state, shotPaper), timestampMs };
  const { anchor } = state;
  const isUnchanged = anchor !== null && hasSameSurface(paper, anchor);
  const trackingStartMs = isUnchanged ? state.trackingStartMs : timestampMs;
  const nextState = {
    ...resetState,
    paper,
    anchor: paper,
    trackingStartMs,
    match: matchPaper(paper, shotPaper, trackingStartMs),
    referenceShotId: reference?.shot.id,
    isRetake: reference?.role === 'retake',
  };
  const isStable =
    isUnchanged &&
    hasSameCorners(paper, anchor) &&
    COMPARISON_FIELDS.every((field) => nextState[field] === state[field]);
  if (!isStable) return nextState;

  const stableDurationMs = state.stableDurationMs + Math.min(elapsedMs, MAX_FRAME_INTERVAL_MS);
  return { ...nextState, anchor, stableDurationMs };
}

/** Returns `paper` with any hand that only the earlier frames reveal. */
function trackHand(
  paper: FrameAnalysis,
  state: Stabilization,
  shotPaper: PaperView | null,
): FrameAnalysis {
  if (paper.defect === 'covered' || !state.paper) return paper;
  if (hasUnchangedHand(paper, state.paper)) return { ...state.paper, corners: paper.corners };
  if (!shotPaper || state.match === 'different') return paper;

  // Skin color at the frame's border is a hand if it is all that has changed on the captured paper.
  const { fingerprint } = paper;
  const maskedFingerprint = { ...fingerprint, handMask: fingerprint.possibleHandMask };
  const hasHand =
    fingerprint.possibleHandMask.includes(1) &&
    !isSameContent(fingerprint, shotPaper.fingerprint) &&
    isSameContent(maskedFingerprint, shotPaper.fingerprint);
  return hasHand ? { ...paper, fingerprint: maskedFingerprint, defect: 'covered' } : paper;
}

/** A hand in `previous` is still there if the paper looks the same without that hand's mask. */
function hasUnchangedHand({ fingerprint }: FrameAnalysis, previous: FrameAnalysis): boolean {
  return (
    previous.defect === 'covered' &&
    isSameContent(fingerprint, { ...previous.fingerprint, handMask: fingerprint.handMask })
  );
}

function hasSameCorners(paper: PaperView, anchor: PaperView): boolean {
  return paper.corners.every(({ x, y }, index) => {
    const anchorCorner = anchor.corners[index];
    return Math.hypot(x - anchorCorner.x, y - anchorCorner.y) <= MAX_CORNER_DRIFT;
  });
}

/** A hand that arrives or moves the paper can bring the next drawing, even in the same colors. */
function hasSameSurface(paper: PaperView, anchor: PaperView): boolean {
  const isHandResting = anchor.defect === 'covered' && hasSameCorners(paper, anchor);
  if (paper.defect === 'covered' && !isHandResting) return false;
  return hasSameColors(paper.fingerprint, anchor.fingerprint);
}

function matchPaper(
  paper: PaperView,
  shotPaper: PaperView | null,
  trackingStartMs: number,
): PaperMatch {
  if (!shotPaper) return 'different';

  const isTracked = trackingStartMs <= shotPaper.timestampMs;
  // Blur removes the strokes, so only tracking can identify blurred paper.
  const isBlurred = paper.defect === 'blurred' || shotPaper.defect === 'blurred';
  if (isBlurred) return isTracked ? 'tracked' : 'different';

  if (!isSameContent(paper.fingerprint, shotPaper.fingerprint)) return 'different';
  if (isTracked) return 'tracked';
  // The part that a hand hid in the shot can be the only difference between two drawings.
  const hasUncomparedPart = shotPaper.defect === 'covered' && paper.defect !== 'covered';
  return hasUncomparedPart ? 'different' : 'similar';
}
