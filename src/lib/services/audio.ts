import type { PermissionStatus } from './system';

interface RecorderStatus {
  /** False after the duration limit, and while an interruption has paused the recorder. */
  isRecording: boolean;
  /** Reads 0 once the recorder has stopped at the duration limit. */
  durationMs: number;
  /** The average input power, from -160 to 0. */
  levelDecibels: number;
}

export interface Recorder {
  /** An .m4a file in the cache directory, complete after `stop`. The caller deletes it. */
  uri: string;
  getStatus(): RecorderStatus;
  /** Releases the recorder and deactivates the audio session. */
  stop(): Promise<void>;
}

interface PlayerStatus {
  /** False at the end of the file, and after an interruption. */
  isPlaying: boolean;
  positionMs: number;
}

export interface Player {
  /** Throws if the file could not be decoded. */
  getStatus(): PlayerStatus;
  /** Releases the player and deactivates the audio session. */
  stop(): Promise<void>;
}

/** There is one audio session, so stop each recorder or player before starting the next. */
export interface Audio {
  requestMicrophonePermission(): Promise<PermissionStatus>;
  /** When an interruption ends, the recorder resumes by itself, without `maxDurationMs`. */
  startRecording(maxDurationMs: number): Promise<Recorder>;
  startPlayback(uri: string, startPositionMs: number): Promise<Player>;
}
