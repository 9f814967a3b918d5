import { clamp } from 'es-toolkit/math';

import type { Audio, Recorder } from '@/lib/services/audio';
import { UserFacingError } from '@/shared/errors';
import { voiceNoteStrings } from '@/shared/strings/voiceNotes';

import { audioSessionMutex, waitForNextPoll } from './audioSession';

export const MAX_DURATION_MS = 60_000;

/** The input power of a quiet room, which maps to level 0. */
const NOISE_FLOOR_DECIBELS = -50;

export interface Recording {
  uri: string;
  durationMs: number;
}

export interface RecordingProgress {
  durationMs: number;
  /** The input level at each poll so far, from 0 to 1. */
  levels: number[];
}

export interface RecordingOptions {
  stopSignal: AbortSignal;
  onProgress: (progress: RecordingProgress) => void;
}

/** Records until `stopSignal`, an interruption or `MAX_DURATION_MS`. The caller deletes the file. */
export function recordAudio(audio: Audio, options: RecordingOptions): Promise<Recording> {
  return audioSessionMutex.runExclusive(async () => {
    const recorder = await audio.startRecording(MAX_DURATION_MS).catch((error: unknown) => {
      throw new UserFacingError('startRecording failed', voiceNoteStrings.recordingFailed, error);
    });
    const durationMs = await pollRecorder(recorder, options).finally(() => recorder.stop());
    return { uri: recorder.uri, durationMs };
  });
}

/** Returns the longest duration that `recorder` reported, because it reports 0 after its limit. */
async function pollRecorder(
  recorder: Recorder,
  { stopSignal, onProgress }: RecordingOptions,
): Promise<number> {
  let durationMs = 0;
  let levels: number[] = [];

  while (true) {
    const status = recorder.getStatus();
    durationMs = clamp(Math.round(status.durationMs), durationMs, MAX_DURATION_MS);
    if (stopSignal.aborted || !status.isRecording || durationMs === MAX_DURATION_MS) {
      return durationMs;
    }
    levels = [...levels, clamp(1 - status.levelDecibels / NOISE_FLOOR_DECIBELS, 0, 1)];
    onProgress({ durationMs, levels });
    await waitForNextPoll(stopSignal);
  }
}
