import {
  AudioModule,
  createAudioPlayer,
  type RecordingOptions,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  setIsAudioActiveAsync,
} from 'expo-audio';

import type { Audio, Player, Recorder } from '@/lib/services/audio';

const SILENCE_DECIBELS = -160;

/** Mono AAC, about 480 kB per minute. */
const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};

export function createAudio(): Audio {
  return {
    requestMicrophonePermission: async () => (await requestRecordingPermissionsAsync()).status,
    startRecording,
    startPlayback,
  };
}

/** Each call replaces the whole mode, and an omitted `playsInSilentMode` is false. */
function configureSession(allowsRecording: boolean): Promise<void> {
  return setAudioModeAsync({
    allowsRecording,
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
  });
}

/** Lets other apps' audio resume. Deactivation fails during a phone call, which is harmless. */
async function deactivateSession(): Promise<void> {
  await Promise.allSettled([setIsAudioActiveAsync(false)]);
}

async function startRecording(maxDurationMs: number): Promise<Recorder> {
  await configureSession(true);
  // Unlike `prepareToRecordAsync`, the constructor reads the `ios` options only at the top level.
  const recorder = new AudioModule.AudioRecorder({
    ...RECORDING_OPTIONS,
    ...RECORDING_OPTIONS.ios,
  });

  async function releaseRecorder(): Promise<void> {
    recorder.release();
    await deactivateSession();
  }

  try {
    await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
    recorder.record({ forDuration: maxDurationMs / 1000 });
    if (!recorder.isRecording) throw new Error('recorder.isRecording is false after record()');
  } catch (error) {
    // expo-audio starts every prepared recorder when the app returns to the foreground.
    await releaseRecorder();
    throw error;
  }

  return {
    // `uri` is always set on iOS.
    uri: recorder.uri!,
    getStatus() {
      const { durationMillis, metering = SILENCE_DECIBELS } = recorder.getStatus();
      return {
        isRecording: recorder.isRecording,
        durationMs: durationMillis,
        levelDecibels: metering,
      };
    },
    stop: () => recorder.stop().finally(releaseRecorder),
  };
}

async function startPlayback(uri: string, startPositionMs: number): Promise<Player> {
  await configureSession(false);
  // By default a player deactivates the session 100 ms after it ends, even during a recording.
  const player = createAudioPlayer(uri, { keepAudioSessionActive: true });
  let errorMessage: string | null = null;
  const subscription = player.addListener('playbackStatusUpdate', ({ error }) => {
    errorMessage ??= error;
  });

  async function releasePlayer(): Promise<void> {
    subscription.remove();
    player.pause();
    player.release();
    await deactivateSession();
  }

  try {
    if (startPositionMs > 0) await player.seekTo(startPositionMs / 1000, 0, 0);
    player.play();
  } catch (error) {
    await releasePlayer();
    throw error;
  }

  return {
    getStatus() {
      if (errorMessage) throw new Error(`failed to play ${uri}: ${errorMessage}`);
      return { isPlaying: !player.paused, positionMs: player.currentTime * 1000 };
    },
    stop: releasePlayer,
  };
}
