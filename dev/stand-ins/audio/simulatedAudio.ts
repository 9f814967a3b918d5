import type { Audio, Player, Recorder } from '@/lib/services/audio';
import type { FileStore } from '@/lib/services/fileStore';
import type { PermissionStatus } from '@/lib/services/system';

import { getAmplitude, readWavDurationMs, synthesizeWav } from './synthesizeWav';

/** The phone's recorder runs slightly past its duration limit before it stops. */
const LIMIT_OVERRUN_MS = 40;

/** The operations that differ between the browser and Node. */
interface AudioHost {
  requestMicrophonePermission(): Promise<PermissionStatus>;
  /** Returns whether a phone call holds the audio session. */
  isInterrupted(): boolean;
  /** Starts audible output and returns the function that ends it. */
  startOutput(wav: Uint8Array, startPositionMs: number): () => void;
}

/** Records a synthesized melody. All timing comes from `performance.now`, which tests can fake. */
export function createSimulatedAudio(files: FileStore, host: AudioHost): Audio {
  let isSessionActive = false;

  function activateSession(): void {
    if (isSessionActive) throw new Error('the previous recorder or player was not stopped');
    if (host.isInterrupted()) throw new Error('cannot activate the audio session during a call');
    isSessionActive = true;
  }

  async function startRecording(maxDurationMs: number): Promise<Recorder> {
    activateSession();
    const uri = files.getCacheUri(`ExpoAudio/recording-${crypto.randomUUID()}.m4a`);
    const startedAt = performance.now();
    const limitMs = maxDurationMs + LIMIT_OVERRUN_MS;
    const getDurationMs = (): number => Math.min(performance.now() - startedAt, limitMs);

    return {
      uri,
      getStatus() {
        const durationMs = getDurationMs();
        const isAtLimit = durationMs === limitMs;
        return {
          isRecording: !isAtLimit && !host.isInterrupted(),
          durationMs: isAtLimit ? 0 : durationMs,
          levelDecibels: Math.max(-160, 20 * Math.log10(getAmplitude(durationMs))),
        };
      },
      async stop() {
        // The phone reports no error for a recording that it could not write.
        await Promise.allSettled([files.writeBytes(uri, synthesizeWav(getDurationMs()))]);
        isSessionActive = false;
      },
    };
  }

  async function startPlayback(uri: string, startPositionMs: number): Promise<Player> {
    const wav = await files.readBytes(uri);
    const durationMs = readWavDurationMs(wav);
    activateSession();
    const stopOutput = host.startOutput(wav, startPositionMs);
    const startedAt = performance.now();

    return {
      getStatus() {
        if (durationMs === null) throw new Error(`failed to decode ${uri}`);
        const positionMs = Math.min(startPositionMs + performance.now() - startedAt, durationMs);
        return { isPlaying: positionMs < durationMs && !host.isInterrupted(), positionMs };
      },
      async stop() {
        stopOutput();
        isSessionActive = false;
      },
    };
  }

  return {
    requestMicrophonePermission: host.requestMicrophonePermission,
    startRecording,
    startPlayback,
  };
}
