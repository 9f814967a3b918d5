import { expect } from '@playwright/test';

import type { App } from './App';
import { openPageDetail } from './sketchbook';

/** Opens a page as a Premium user, with the microphone allowed and a clock that tests advance. */
export async function openRecordablePage(app: App, artistName = 'Mia') {
  await app.page.clock.install();
  await app.restart();
  await app.setPremium(true);
  await app.loadSketchbook({ artistName, drawings: 2 });
  await app.setControl('Microphone permission', 'granted');
  await openPageDetail(app);
}

export function getRecordButton(app: App) {
  return app.getButton(/^Record a voice note/);
}

/** Waits for the recording to start, then skips `seconds`. The clock also runs by itself. */
export async function advanceRecording(app: App, seconds: number) {
  await expect(app.getButton('Stop recording')).toBeVisible();
  await app.page.clock.fastForward(seconds * 1000);
}

export async function recordVoiceNote(app: App, seconds: number) {
  await getRecordButton(app).tap();
  await advanceRecording(app, seconds);
  await app.getButton('Stop recording').tap();
  await expect(app.getButton('Play voice note')).toBeVisible();
}

export async function selectVoiceNoteOption(app: App, option: string) {
  await app.getButton('Voice note options').tap();
  await app.getButton(option).tap();
}
