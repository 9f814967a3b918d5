import {
  createNativeError,
  createPermissionResponse,
  installNativeModule,
} from '@dev/testing/nativeModules';

const VOICE_NOTE_URI = 'file:///Documents/voice-notes/note.m4a';

let nativeRecorder;
let nativePlayer;

// The shapes are those of expo-audio's AudioModule.swift, AudioRecorder.swift and AudioPlayer.swift.
class AudioRecorder extends expo.SharedObject {
  isRecording = false;
  uri = 'file:///Caches/ExpoAudio/constructed.m4a';
  release = jest.fn();

  constructor(options) {
    super();
    this.constructorOptions = options;
    nativeRecorder = this;
  }

  /** With options, the Swift replaces its AVAudioRecorder, and with it the file. */
  async prepareToRecordAsync(options) {
    if (options) this.uri = 'file:///Caches/ExpoAudio/prepared.m4a';
    this.isMeteringEnabled = options.isMeteringEnabled;
  }

  record({ forDuration }) {
    this.durationLimitSeconds = forDuration;
    this.isRecording = true;
  }

  /** `isRecording` here is the module's own state, which ignores AVAudioRecorder's. */
  getStatus() {
    const status = { canRecord: true, isRecording: true, durationMillis: 1500, url: this.uri };
    return this.isMeteringEnabled ? { ...status, metering: -23 } : status;
  }

  async stop() {
    this.isRecording = false;
  }
}

class AudioPlayer extends expo.SharedObject {
  paused = true;
  currentTime = 0;
  release = jest.fn();

  constructor(_source, _updateInterval, keepAudioSessionActive) {
    super();
    this.keepAudioSessionActive = keepAudioSessionActive;
    nativePlayer = this;
  }

  async seekTo(seconds) {
    this.currentTime = seconds;
  }

  play() {
    this.paused = false;
  }

  pause() {
    this.paused = true;
  }
}

const nativeModule = installNativeModule('ExpoAudio', {
  AudioPlayer,
  AudioRecorder,
  requestRecordingPermissionsAsync: async () => createPermissionResponse('denied'),
  setAudioModeAsync: jest.fn(),
  setIsAudioActiveAsync: jest.fn(),
});
const { createAudio } = jest.requireActual('./audio');

function createSessionError(functionName) {
  return createNativeError(functionName, 'ERR_AUDIO_STATE', 'Session activation failed');
}

afterEach(() => jest.restoreAllMocks());

describe('recording', () => {
  test('reports a denied microphone permission', async () => {
    expect(await createAudio().requestMicrophonePermission()).toBe('denied');
  });

  test('sets playsInSilentMode, without which the Swift rejects allowsRecording', async () => {
    await createAudio().startRecording(60_000);

    expect(nativeModule.setAudioModeAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({ allowsRecording: true, playsInSilentMode: true }),
    );
  });

  test('gives the constructor the iOS format at the top level', async () => {
    await createAudio().startRecording(60_000);

    expect(nativeRecorder.constructorOptions).toMatchObject({
      extension: '.m4a',
      outputFormat: 'aac ',
    });
  });

  test('passes the duration limit in seconds', async () => {
    await createAudio().startRecording(60_000);

    expect(nativeRecorder.durationLimitSeconds).toBe(60);
  });

  test('returns the URI of the prepared file', async () => {
    const recorder = await createAudio().startRecording(60_000);

    expect(recorder.uri).toBe('file:///Caches/ExpoAudio/prepared.m4a');
  });

  test('reports the duration and the input level', async () => {
    const recorder = await createAudio().startRecording(60_000);

    expect(recorder.getStatus()).toEqual({
      isRecording: true,
      durationMs: 1500,
      levelDecibels: -23,
    });
  });

  test('reports a stop by the system, which the native status misses', async () => {
    const recorder = await createAudio().startRecording(60_000);

    nativeRecorder.isRecording = false;

    expect(recorder.getStatus().isRecording).toBe(false);
  });

  test('releases a recorder that did not start, so that a foreground cannot start it', async () => {
    jest.spyOn(AudioRecorder.prototype, 'record').mockImplementation(() => {});

    await expect(createAudio().startRecording(60_000)).rejects.toThrow('isRecording is false');

    expect(nativeRecorder.release).toHaveBeenCalledTimes(1);
  });

  test('stop resolves when a phone call prevents deactivating the session', async () => {
    const recorder = await createAudio().startRecording(60_000);
    nativeModule.setIsAudioActiveAsync.mockRejectedValueOnce(
      createSessionError('setIsAudioActiveAsync'),
    );

    await expect(recorder.stop()).resolves.toBeUndefined();
  });
});

describe('playback', () => {
  test('starts at startPositionMs', async () => {
    const player = await createAudio().startPlayback(VOICE_NOTE_URI, 2500);

    expect(player.getStatus()).toEqual({ isPlaying: true, positionMs: 2500 });
  });

  test('a player does not deactivate the session by itself', async () => {
    await createAudio().startPlayback(VOICE_NOTE_URI, 0);

    expect(nativePlayer.keepAudioSessionActive).toBe(true);
  });

  test('keeps a decoding error, although later status events have none', async () => {
    const player = await createAudio().startPlayback(VOICE_NOTE_URI, 0);

    nativePlayer.emit('playbackStatusUpdate', { isLoaded: false, error: 'Cannot Open' });
    nativePlayer.emit('playbackStatusUpdate', { isLoaded: false, error: null });

    expect(() => player.getStatus()).toThrow('Cannot Open');
  });

  test('releases a player that cannot activate the session', async () => {
    jest.spyOn(AudioPlayer.prototype, 'play').mockImplementation(() => {
      throw createSessionError('play');
    });

    await expect(createAudio().startPlayback(VOICE_NOTE_URI, 0)).rejects.toThrow('activation');

    expect(nativePlayer.release).toHaveBeenCalledTimes(1);
  });

  test('stop deactivates the session, so that other apps resume', async () => {
    const player = await createAudio().startPlayback(VOICE_NOTE_URI, 0);
    nativeModule.setIsAudioActiveAsync.mockClear();

    await player.stop();

    expect(nativeModule.setIsAudioActiveAsync).toHaveBeenCalledWith(false);
  });
});
