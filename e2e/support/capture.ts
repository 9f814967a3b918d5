import { expect } from '@playwright/test';

import type { App } from './App';
import { tapCapture } from './sketchbook';

/** Detection is CPU-bound, so only the test's own timeout limits a wait for it. */
const NO_TIMEOUT = { timeout: 0 };

/** Control panel settings that keep one piece of paper on the table. */
export const NO_PAPER_SWAP = { 'Swap paper after each shot': false };

/** Grants the camera permission, applies control panel settings and opens Capture. */
export async function openCapture(app: App, controls: Record<string, boolean | string> = {}) {
  for (const [label, value] of Object.entries({ 'Camera permission': 'granted', ...controls })) {
    await app.setControl(label, value);
  }
  await tapCapture(app);
}

/** Its text is the number of shots saved in this session. It is absent before the first. */
export function getShotCounter(app: App) {
  return app.getButton(/^\d+ drawings? saved$/);
}

export async function waitForShotCount(app: App, shotCount: number) {
  await expect(getShotCounter(app)).toHaveText(String(shotCount), NO_TIMEOUT);
}

/** Waits until the app has read `frameCount` more frames. It reads at most ten per second. */
export async function waitForFrames(app: App, frameCount: number) {
  const preview = app.page.locator('[data-frame-count]');
  const readFrameCount = async () => Number(await preview.getAttribute('data-frame-count'));
  const expectedCount = (await readFrameCount()) + frameCount;
  await expect.poll(readFrameCount, NO_TIMEOUT).toBeGreaterThanOrEqual(expectedCount);
}
