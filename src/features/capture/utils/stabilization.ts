import { type FrameAnalysis, isSameContent } from '@/features/scanner';

/** The distance that a corner may move from its anchor, as a fraction of the frame. */
const MAX_CORNER_DRIFT = 0.025;
/** The detector may miss the sheet for this long before the sheet counts as removed. */
const MAX_DROPOUT_MS = 300;
/** Caps the time credited to one frame, so that two frames around a stall are not stable. */
const MAX_FRAME_INTERVAL_MS = 250;

export interface FrameSample {
  timestampMs: number;
  sheet: FrameAnalysis | null;
}

export interface Stabilization {
  /** The latest detection, kept through a dropout. */
  sheet: FrameAnalysis | null;
  /** The detection at the start of the current stable period. */
  anchor: FrameAnalysis | null;
  stableDurationMs: number;
  /** The time since the latest detection. */
  missingDurationMs: number;
  /** The consecutive polls that produced no new frame. */
  stalePollCount: number;
  /** The timestamp of the latest frame. */
  timestampMs: number | null;
}

export const INITIAL_STABILIZATION: Stabilization = {
  sheet: null,
  anchor: null,
  stableDurationMs: 0,
  missingDurationMs: 0,
  stalePollCount: 0,
  timestampMs: null,
};

/** Returns the state after one poll of the camera. `sample` is null if there was no frame. */
export function updateStabilization(
  state: Stabilization,
  sample: FrameSample | null,
): Stabilization {
  if (!sample || sample.timestampMs === state.timestampMs) {
    return { ...state, stalePollCount: state.stalePollCount + 1 };
  }

  const { timestampMs, sheet } = sample;
  const elapsedMs = timestampMs - (state.timestampMs ?? timestampMs);
  const resetState = { ...INITIAL_STABILIZATION, timestampMs };

  if (!sheet) {
    const missingDurationMs = state.missingDurationMs + elapsedMs;
    return missingDurationMs > MAX_DROPOUT_MS
      ? { ...resetState, missingDurationMs }
      : { ...state, timestampMs, stalePollCount: 0, missingDurationMs };
  }
  if (!state.anchor || !matchesAnchor(sheet, state.anchor)) {
    return { ...resetState, sheet, anchor: sheet };
  }
  const stableDurationMs = state.stableDurationMs + Math.min(elapsedMs, MAX_FRAME_INTERVAL_MS);
  return { ...resetState, sheet, anchor: state.anchor, stableDurationMs };
}

/** Content counts too: a hand or the next sheet can cover the paper without moving its corners. */
function matchesAnchor(sheet: FrameAnalysis, anchor: FrameAnalysis): boolean {
  const hasSameCorners = sheet.corners.every(({ x, y }, index) => {
    const anchorCorner = anchor.corners[index];
    return Math.hypot(x - anchorCorner.x, y - anchorCorner.y) <= MAX_CORNER_DRIFT;
  });
  return hasSameCorners && isSameContent(sheet.fingerprint, anchor.fingerprint);
}
