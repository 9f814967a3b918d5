import { synthesizeWav } from '@dev/stand-ins/audio/synthesizeWav';
import { createTestServices } from '@dev/testing/createTestServices';

import { playVoiceNote } from './playVoiceNote';

const VOICE_NOTE = { path: 'voice-notes/note.m4a' };

let services;

beforeEach(async () => {
  services = createTestServices();
  await writeAudioFile(synthesizeWav(400));
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

function writeAudioFile(bytes) {
  return services.files.writeBytes(services.files.getDocumentUri(VOICE_NOTE.path), bytes);
}

function startPlayback(startPositionMs = 0) {
  const stop = new AbortController();
  const positionsMs = [];
  const result = playVoiceNote(services, VOICE_NOTE, {
    startPositionMs,
    stopSignal: stop.signal,
    onProgress: (positionMs) => positionsMs.push(positionMs),
  });
  return { stop, positionsMs, result };
}

test('plays from the start position to the end of the file', async () => {
  const { positionsMs } = startPlayback(100);
  await jest.advanceTimersByTimeAsync(1000);

  expect(positionsMs).toEqual([100, 200, 300]);
});

test('ends at the stop signal', async () => {
  const { stop, positionsMs } = startPlayback();
  await jest.advanceTimersByTimeAsync(150);
  stop.abort();
  await jest.advanceTimersByTimeAsync(1000);

  expect(positionsMs).toEqual([0, 100]);
});

test('ends when another playback starts', async () => {
  const { positionsMs } = startPlayback();
  await jest.advanceTimersByTimeAsync(150);

  startPlayback();
  await jest.advanceTimersByTimeAsync(1000);

  expect(positionsMs).toEqual([0, 100]);
});

test('waits for a stopped player to release the audio session', async () => {
  const { stop } = startPlayback();
  await jest.advanceTimersByTimeAsync(150);
  stop.abort();

  const { positionsMs } = startPlayback();
  await jest.advanceTimersByTimeAsync(1000);

  expect(positionsMs).toEqual([0, 100, 200, 300]);
});

test('reports a file that cannot be decoded', async () => {
  await writeAudioFile(Uint8Array.of(1, 2, 3));

  await expect(startPlayback().result).rejects.toMatchObject({
    userMessage: 'This voice note couldn’t be played.',
  });
});
