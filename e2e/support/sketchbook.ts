import { expect } from '@playwright/test';

import type { App } from './App';
import { dragTouch, getCenter } from './touch';

type Direction = 'forward' | 'backward';

/** The previous and the next page are mounted too, so look for a page's content inside this. */
export function getCurrentPage(app: App) {
  return app.page.getByTestId('current-page').filter({ visible: true });
}

/** The full-size image, not the thumbnail. */
export function getPageImage(app: App) {
  return getCurrentPage(app).locator('img[src*="/pages/"]');
}

/** Reads "3 of 12". */
export function getPageCounter(app: App) {
  return app.page.getByTestId('page-counter').filter({ visible: true });
}

export async function swipePage(app: App, direction: Direction) {
  await getCurrentPage(app).first().tap({ trial: true });
  const { width, height } = app.page.viewportSize()!;
  const left = { x: width * 0.2, y: height * 0.4 };
  const right = { x: width * 0.85, y: left.y };
  if (direction === 'forward') await dragTouch(app.page, right, left);
  else await dragTouch(app.page, left, right);
}

/** Turns one page and waits until it has stopped moving. */
export async function turnPage(app: App, direction: Direction = 'forward') {
  const previousCounterText = await getPageCounter(app).innerText();
  await swipePage(app, direction);
  await expect(getPageCounter(app)).not.toHaveText(previousCounterText);
  await getCurrentPage(app).first().tap({ trial: true });
}

export async function dragSliderToEnd(app: App) {
  const slider = app.page.getByRole('slider', { name: 'Page' });
  await dragTouch(app.page, await getCenter(slider), await getCenter(getPageCounter(app)));
}

export function openPageDetail(app: App) {
  return getCurrentPage(app)
    .first()
    .getByRole('button', { name: /^Open / })
    .tap();
}

/** Taps the header's Capture button. An empty sketchbook has a second one. */
export function tapCapture(app: App) {
  return app.page.getByTestId('sketchbook-header').locator(app.getButton('Capture')).tap();
}

export async function openMenuItem(app: App, label: string) {
  const menu = app.page
    .getByRole('dialog', { name: /’s sketchbook$/ })
    .filter({ hasText: 'Year in Review' });
  await app.getButton('Menu').tap();
  await menu.locator(app.getButton(label)).tap();
  await expect(menu).toHaveCount(0);
}
