import type { Locator, Page } from '@playwright/test';

import type { Point } from '../../src/shared/types/geometry';

const FRAME_INTERVAL_SECONDS = 0.016;
const MOVE_STEP_COUNT = 12;

/** Returns the center of `locator` once it has stopped moving. */
export async function getCenter(locator: Locator): Promise<Point> {
  await (await locator.elementHandle())!.waitForElementState('stable');
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** Starts a touch at `start`. Explicit timestamps make its velocity independent of CPU load. */
export async function startTouch(page: Page, start: Point) {
  const session = await page.context().newCDPSession(page);
  let timestamp = Date.now() / 1000;
  let current = start;

  async function dispatchTouch(type: 'touchStart' | 'touchMove' | 'touchEnd', points: Point[]) {
    timestamp += FRAME_INTERVAL_SECONDS;
    await session.send('Input.dispatchTouchEvent', { type, touchPoints: points, timestamp });
  }

  await dispatchTouch('touchStart', [start]);
  return {
    async moveTo(end: Point) {
      for (let step = 1; step <= MOVE_STEP_COUNT; step++) {
        const x = current.x + ((end.x - current.x) * step) / MOVE_STEP_COUNT;
        const y = current.y + ((end.y - current.y) * step) / MOVE_STEP_COUNT;
        await dispatchTouch('touchMove', [{ x, y }]);
      }
      current = end;
    },
    release: () => dispatchTouch('touchEnd', []),
  };
}

export async function dragTouch(page: Page, start: Point, end: Point) {
  const touch = await startTouch(page, start);
  await touch.moveTo(end);
  await touch.release();
}

/** Puts fingers down at `frames[0]` and moves them through the later frames. */
export async function startMultiTouch(page: Page, frames: Point[][]) {
  const session = await page.context().newCDPSession(page);
  for (const [index, touchPoints] of frames.entries()) {
    const type = index === 0 ? 'touchStart' : 'touchMove';
    await session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
  return {
    release: () => session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] }),
  };
}

/** Toggles a switch and returns its state after the render that the toggle caused. */
export function toggleSwitch(toggle: Locator) {
  return toggle.evaluate((input: HTMLInputElement) => {
    input.click();
    return input.checked;
  });
}
