import { delay } from 'es-toolkit/promise';

import { analyzeFrame } from '@/features/scanner';
import type { CameraFeed } from '@/lib/services/camera';
import type { Services } from '@/lib/services/types';
import type { Quadrilateral } from '@/shared/types/geometry';

import type { ReferenceShot } from '../types';
import {
  type FrameSample,
  INITIAL_STABILIZATION,
  type Stabilization,
  updateStabilization,
} from '../utils/stabilization';

/** Starts after each analysis, so that a slow device still has idle time for saving a shot. */
export const POLL_INTERVAL_MS = 100;

interface FrameObserver {
  getReference: () => ReferenceShot | null;
  onUpdate: (stabilization: Stabilization) => void;
}

/** Analyzes the latest frame of `feed`, one frame at a time, until `stopSignal` is aborted. */
export async function watchFrames(
  services: Services,
  feed: CameraFeed,
  stopSignal: AbortSignal,
  { getReference, onUpdate }: FrameObserver,
): Promise<void> {
  let stabilization = INITIAL_STABILIZATION;

  while (!stopSignal.aborted) {
    // A failure counts as a missing frame, so a lasting one ends in the `noFrames` status.
    const sample = await readSample(services, feed, stabilization.paper?.corners).catch(() => null);
    if (stopSignal.aborted) return;

    stabilization = updateStabilization(stabilization, sample, getReference());
    onUpdate(stabilization);
    await delay(POLL_INTERVAL_MS);
  }
}

async function readSample(
  services: Services,
  feed: CameraFeed,
  previousCorners?: Quadrilateral,
): Promise<FrameSample | null> {
  const frame = await feed.readLatestFrame();
  if (!frame) return null;
  const paper = await analyzeFrame(services, frame, previousCorners);
  return { timestampMs: frame.timestampMs, paper };
}
