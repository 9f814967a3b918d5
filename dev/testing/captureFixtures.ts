import type { CaptureMode, PaperView, ReferenceShot, Shot } from '@/features/capture/types';
import {
  type CaptureStatus,
  getCaptureStatus,
  getHoldProgress,
  shouldTakeShot,
} from '@/features/capture/utils/autoCapture';
import {
  type FrameSample,
  INITIAL_STABILIZATION,
  updateStabilization,
} from '@/features/capture/utils/stabilization';
import type { FrameAnalysis } from '@/features/scanner';

/** The scanner's analysis of one frame, or null if it found no paper. */
type Detection = FrameAnalysis | null;

interface CaptureOptions {
  mode?: CaptureMode;
  /** Overrides the fields of each shot, which is otherwise saved immediately. */
  shotState?: object;
  reference?: ReferenceShot | null;
}

interface CaptureResult {
  shotTimesMs: number[];
  status: CaptureStatus;
  progress: number;
}

export function movePaper(paper: FrameAnalysis, offsetX: number): FrameAnalysis {
  const corners = paper.corners.map(({ x, y }) => ({ x: x + offsetX, y }));
  return { ...paper, corners: corners as FrameAnalysis['corners'] };
}

export function repeatFrame(paper: Detection, frameCount: number): Detection[] {
  return Array(frameCount).fill(paper);
}

/** Gives each detection a timestamp 100 ms after the previous one. */
export function createSamples(...papers: (Detection | Detection[])[]): FrameSample[] {
  return papers.flat().map((paper, index) => ({ paper, timestampMs: index * 100 }));
}

/** Polls each sample in turn. A null sample is a poll without a frame. */
export function runCapture(
  samples: (FrameSample | null)[],
  { mode = 'auto', shotState, reference = null }: CaptureOptions = {},
): CaptureResult {
  let stabilization = INITIAL_STABILIZATION;
  const shotTimesMs: number[] = [];
  for (const sample of samples) {
    stabilization = updateStabilization(stabilization, sample, reference);
    if (!shouldTakeShot(stabilization)) continue;
    const paper = stabilization.paper!;
    shotTimesMs.push(paper.timestampMs);
    reference = { shot: { ...createShot(paper), ...shotState }, role: 'last' };
  }
  const status = getCaptureStatus(stabilization, mode, reference);
  return { shotTimesMs, status, progress: getHoldProgress(stabilization) };
}

/** Returns a shot of `view` that was taken before the first sample. */
export function createReference(view: FrameAnalysis, role: ReferenceShot['role']): ReferenceShot {
  return { shot: createShot({ ...view, timestampMs: -1000 }), role };
}

function createShot(paper: PaperView): Shot {
  const id = String(paper.timestampMs);
  return { id, paper, status: 'saved', defect: paper.defect, drawing: { deleted: false } } as Shot;
}
