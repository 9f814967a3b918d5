import { Mutex } from 'async-mutex';
import { delay } from 'es-toolkit/promise';

import { loadSheetImage, SHEET_COUNT } from './sceneImages';

const ANIMATION_DURATIONS_MS = { sheetExit: 450, sheetEntry: 650, handPass: 1400 };

export type AnimationName = keyof typeof ANIMATION_DURATIONS_MS;

interface Scene {
  /** The sheet on the table, if any. */
  sheet: ImageBitmap | null;
  nextSheetIndex: number;
  animation: { name: AnimationName; startedAt: number } | null;
}

export const scene: Scene = { sheet: null, nextSheetIndex: 0, animation: null };

const actionMutex = new Mutex();

/** Returns the progress of the animation from 0 to 1, or null if it is not running. */
export function getAnimationProgress(name: AnimationName, timeMs: number): number | null {
  if (scene.animation?.name !== name) return null;
  return Math.min((timeMs - scene.animation.startedAt) / ANIMATION_DURATIONS_MS[name], 1);
}

async function playAnimation(name: AnimationName): Promise<void> {
  scene.animation = { name, startedAt: performance.now() };
  await delay(ANIMATION_DURATIONS_MS[name]);
  scene.animation = null;
}

async function removeSheet(): Promise<void> {
  if (scene.sheet) await playAnimation('sheetExit');
  scene.sheet = null;
}

async function loadNextSheet(): Promise<void> {
  scene.sheet = await loadSheetImage(scene.nextSheetIndex++);
}

async function addSheet(): Promise<void> {
  await loadNextSheet();
  await playAnimation('sheetEntry');
}

export function ensureSheet(): Promise<void> {
  return actionMutex.runExclusive(async () => {
    if (!scene.sheet) await addSheet();
  });
}

export function swapSheet(): Promise<void> {
  return actionMutex.runExclusive(async () => {
    await removeSheet();
    await addSheet();
  });
}

/** Swaps the sheet, but leaves the table empty after the last sample. */
export function advanceStack(): Promise<void> {
  const isLastSheet = scene.nextSheetIndex % SHEET_COUNT === 0;
  return isLastSheet ? actionMutex.runExclusive(removeSheet) : swapSheet();
}

/** Replaces the sheet between two frames, so that only its content changes. */
export function coverSheet(): Promise<void> {
  return actionMutex.runExclusive(loadNextSheet);
}

export function passHand(): Promise<void> {
  return actionMutex.runExclusive(() => playAnimation('handPass'));
}
