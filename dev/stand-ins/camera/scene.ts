import { Mutex } from 'async-mutex';
import { delay } from 'es-toolkit/promise';

import { loadPaperImage, PAPER_COUNT } from './sceneImages';

const ANIMATION_DURATIONS_MS = { paperExit: 450, paperEntry: 650, handPass: 1400 };

export type AnimationName = keyof typeof ANIMATION_DURATIONS_MS;

interface Scene {
  /** The paper on the table, if any. */
  paper: ImageBitmap | null;
  nextPaperIndex: number;
  animation: { name: AnimationName; startedAt: number } | null;
}

export const scene: Scene = { paper: null, nextPaperIndex: 0, animation: null };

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

async function removePaper(): Promise<void> {
  if (scene.paper) await playAnimation('paperExit');
  scene.paper = null;
}

async function loadNextPaper(): Promise<void> {
  scene.paper = await loadPaperImage(scene.nextPaperIndex++);
}

async function addPaper(): Promise<void> {
  await loadNextPaper();
  await playAnimation('paperEntry');
}

export function ensurePaper(): Promise<void> {
  return actionMutex.runExclusive(async () => {
    if (!scene.paper) await addPaper();
  });
}

export function swapPaper(): Promise<void> {
  return actionMutex.runExclusive(async () => {
    await removePaper();
    await addPaper();
  });
}

/** Swaps the paper, but leaves the table empty after the last sample. */
export function advanceStack(): Promise<void> {
  const isLastPaper = scene.nextPaperIndex % PAPER_COUNT === 0;
  return isLastPaper ? actionMutex.runExclusive(removePaper) : swapPaper();
}

/** Replaces the paper between two frames, so that only its content changes. */
export function coverPaper(): Promise<void> {
  return actionMutex.runExclusive(loadNextPaper);
}

export function passHand(): Promise<void> {
  return actionMutex.runExclusive(() => playAnimation('handPass'));
}
