import { setTestPremium } from '@dev/stand-ins/billing/nodeBilling';
import { createTestServices } from '@dev/testing/createTestServices';
import { addTestArtist, addTestDrawing } from '@dev/testing/fixtures';
import { createMinimalMp4 } from '@dev/testing/mediaFixtures';
import { listCacheFiles } from '@dev/testing/queries';
import { addTestVoiceNote } from '@dev/testing/voiceNoteFixtures';

import { voiceNotes } from '@/lib/database/schema/records';
import { StorageFullError } from '@/shared/errors';

import { recordVoiceNote } from './recordVoiceNote';

let services;
let drawing;

beforeEach(async () => {
  services = createTestServices();
  await setTestPremium(services, true);
  drawing = await addTestDrawing(services, (await addTestArtist(services)).id);
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

function startRecording(endReason = 'stopped') {
  const stop = new AbortController();
  const onProgress = jest.fn();
  const options = { stopSignal: stop.signal, getEndReason: () => endReason, onProgress };
  return { stop, onProgress, result: recordVoiceNote(services, drawing.id, options) };
}

async function recordForDuration(durationMs, endReason = 'stopped') {
  const { stop, result } = startRecording(endReason);
  await jest.advanceTimersByTimeAsync(durationMs);
  stop.abort();
  return result;
}

async function listSavedDurations() {
  const rows = await services.database.read(({ db }) => db.select().from(voiceNotes));
  return rows.filter((row) => !row.deleted).map((row) => row.durationMs);
}

test('saves the recording when it is stopped', async () => {
  await recordForDuration(4250);

  expect(await listSavedDurations()).toEqual([4250]);
});

test('stops automatically at 60 s', async () => {
  const { result } = startRecording();
  await jest.advanceTimersByTimeAsync(70_000);
  await result;

  expect(await listSavedDurations()).toEqual([60_000]);
});

test('keeps the last duration read before the recorder stops at its limit and reads 0', async () => {
  const { result } = startRecording();
  await jest.advanceTimersByTimeAsync(59_900);
  // The synchronous variant delays the next poll until after the recorder has stopped.
  jest.advanceTimersByTime(200);
  await result;

  expect(await listSavedDurations()).toEqual([59_900]);
});

test('limits a duration that the recorder overran to 60 s', async () => {
  const { result } = startRecording();
  await jest.advanceTimersByTimeAsync(59_900);
  jest.advanceTimersByTime(130);
  await result;

  expect(await listSavedDurations()).toEqual([60_000]);
});

test('saves what was recorded before an interruption', async () => {
  const { result } = startRecording();
  await jest.advanceTimersByTimeAsync(2950);
  services.audio.isInterrupted = true;
  await jest.advanceTimersByTimeAsync(10_000);
  await result;

  expect(await listSavedDurations()).toEqual([3000]);
});

test('replaces an earlier note', async () => {
  await addTestVoiceNote(services, drawing.id);

  await recordForDuration(2000);

  expect(await listSavedDurations()).toEqual([2000]);
});

test('reports the duration and one level for each poll', async () => {
  const { stop, onProgress, result } = startRecording();
  await jest.advanceTimersByTimeAsync(1000);
  stop.abort();
  await result;

  expect(onProgress).toHaveBeenNthCalledWith(3, {
    durationMs: 200,
    levels: [0, expect.closeTo(0.68), expect.closeTo(0.84)],
  });
});

test('leaves no file in the cache', async () => {
  await recordForDuration(1000);

  expect(listCacheFiles(services)).toEqual([]);
});

test('keeps the earlier note when the new recording is cancelled', async () => {
  await addTestVoiceNote(services, drawing.id);

  await recordForDuration(5000, 'cancelled');

  expect(await listSavedDurations()).toEqual([24_000]);
});

test('keeps the earlier note when the new recording is too short', async () => {
  await addTestVoiceNote(services, drawing.id);

  await expect(recordForDuration(300)).rejects.toThrow('durationMs must be at least 500');

  expect(await listSavedDurations()).toEqual([24_000]);
});

test('keeps the earlier note when the recorder could not finish its file', async () => {
  await addTestVoiceNote(services, drawing.id);
  const { writeBytes } = services.files;
  jest
    .spyOn(services.files, 'writeBytes')
    .mockImplementationOnce((uri) => writeBytes(uri, createMinimalMp4(['ftyp', 'mdat'])));

  await expect(recordForDuration(2000)).rejects.toThrow('is missing or truncated');

  expect(await listSavedDurations()).toEqual([24_000]);
});

test('saves the same recording when the user retries a failed save', async () => {
  jest.spyOn(services.files, 'moveFile').mockRejectedValueOnce(new StorageFullError());
  services.system.confirmationResult = false;

  await recordForDuration(2000);

  expect(services.system.alerts).toMatchObject([{ title: 'The voice note isn’t saved yet' }]);
  expect(await listSavedDurations()).toEqual([2000]);
});

test('does not start on a full disk', async () => {
  jest.spyOn(services.files, 'getFreeByteCount').mockResolvedValue(1000);

  await expect(startRecording().result).rejects.toThrow(StorageFullError);
});

test('explains that the microphone is unavailable during a call', async () => {
  services.audio.isInterrupted = true;

  await expect(startRecording().result).rejects.toMatchObject({
    userMessage: 'The microphone isn’t available. If you’re on a call, try again afterwards.',
  });
});
