import { synthesizeWav } from '@dev/stand-ins/audio/synthesizeWav';
import { createTestServices } from '@dev/testing/createTestServices';
import { addTestArtist, addTestDrawing, setRecordFields } from '@dev/testing/fixtures';
import { addTestVoiceNote } from '@dev/testing/voiceNoteFixtures';

import { playSlide } from './playSlide';

let services;
let drawing;

beforeEach(async () => {
  services = createTestServices();
  drawing = await addTestDrawing(services, (await addTestArtist(services)).id);
});

afterEach(() => jest.useRealTimers());

async function measureSlideMs(abortAfterMs = 60_000) {
  jest.useFakeTimers({ now: 0 });
  const controller = new AbortController();
  setTimeout(() => controller.abort(), abortAfterMs);
  const endTime = playSlide(services, drawing.id, controller.signal).then(() => Date.now());
  await jest.advanceTimersByTimeAsync(60_000);
  return endTime;
}

test('a slide with no words lasts 5 seconds', async () => {
  expect(await measureSlideMs()).toBe(5000);
});

test('a slide lasts long enough to read its story', async () => {
  await setRecordFields(services, 'drawings', drawing.id, { note: 'a'.repeat(200) });

  expect(await measureSlideMs()).toBe(12_000);
});

test('a slide lasts for its voice note and a pause on each side', async () => {
  await addTestVoiceNote(services, drawing.id, synthesizeWav(6000));

  expect(await measureSlideMs()).toBe(7600);
});

test('a voice note that cannot be decoded is skipped', async () => {
  await addTestVoiceNote(services, drawing.id, Uint8Array.of(1));

  expect(await measureSlideMs()).toBe(5000);
});

test('the signal ends a slide during its voice note', async () => {
  await addTestVoiceNote(services, drawing.id, synthesizeWav(6000));

  expect(await measureSlideMs(2050)).toBe(2050);
});
