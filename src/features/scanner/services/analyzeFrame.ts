import type { OpenCv } from '@/lib/services/openCv';

import { detectPaperCorners, FRAME_SETTINGS } from '../detection/detectPaperCorners';
import { createFingerprint } from '../fingerprint/createFingerprint';
import { decodeFrame } from '../imaging/decodeImage';
import type { Frame, FrameAnalysis, ScannerServices } from '../types';

function runFrameJob(openCv: OpenCv, frame: Frame): FrameAnalysis | null {
  'worklet';
  const image = decodeFrame(openCv, frame);
  const corners = detectPaperCorners(openCv, image, FRAME_SETTINGS);
  return corners && { corners, fingerprint: createFingerprint(openCv, image, corners) };
}

/** Detects the sheet in a live camera frame of 320 to 480 px. Returns null if there is none. */
export function analyzeFrame(
  { imageJobs }: Pick<ScannerServices, 'imageJobs'>,
  { width, height, bytes }: Frame,
): Promise<FrameAnalysis | null> {
  return imageJobs.run(runFrameJob, { width, height, bytes });
}
