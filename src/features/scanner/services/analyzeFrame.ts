import type { OpenCv } from '@/lib/services/openCv';
import type { Quadrilateral } from '@/shared/types/geometry';

import { detectPaperCorners, FRAME_SETTINGS } from '../detection/detectPaperCorners';
import { createFingerprint } from '../fingerprint/createFingerprint';
import { isPaperBlurred } from '../focus/isPaperBlurred';
import { decodeFrame } from '../imaging/decodeImage';
import type { Frame, FrameAnalysis, ScannerServices } from '../types';

interface FrameJobInput extends Frame {
  previousCorners?: Quadrilateral;
}

function runFrameJob(openCv: OpenCv, input: FrameJobInput): FrameAnalysis | null {
  'worklet';
  const image = decodeFrame(openCv, input);
  const corners = detectPaperCorners(openCv, image, FRAME_SETTINGS, input.previousCorners);
  if (!corners) return null;

  const fingerprint = createFingerprint(openCv, image, corners);
  if (fingerprint.handMask.includes(1)) return { corners, fingerprint, defect: 'covered' };
  const defect = isPaperBlurred(openCv, image, corners) ? 'blurred' : null;
  return { corners, fingerprint, defect };
}

/**
 * Detects the paper in a live camera frame of 320 to 480 px, or returns null. `previousCorners`,
 * from the preceding frame, keeps the outline stable on a stack or a low-contrast surface.
 */
export function analyzeFrame(
  { imageJobs }: Pick<ScannerServices, 'imageJobs'>,
  { width, height, bytes }: Frame,
  previousCorners?: Quadrilateral,
): Promise<FrameAnalysis | null> {
  return imageJobs.runJob(runFrameJob, { width, height, bytes, previousCorners });
}
