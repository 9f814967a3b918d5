import { expect } from '@playwright/test';

import type { App } from './App';
import { openPageDetail } from './sketchbook';
import { dragTouch, getCenter } from './touch';

export function getTitleField(app: App) {
  return app.page.getByRole('textbox', { name: 'Title' });
}

export function getNoteField(app: App) {
  return app.page.getByRole('textbox', { name: /^What .* said$/ });
}

export function getPreviewImage(app: App) {
  return app.getButton('View full screen').locator('img[src*="/pages/"]');
}

export function getCornerHandle(app: App, position: string) {
  return app.page.getByRole('slider', { name: `${position} corner` });
}

export async function dragCorner(app: App, position: string, offsetX: number, offsetY: number) {
  const handle = getCornerHandle(app, position);
  await handle.hover({ trial: true });
  const start = await getCenter(handle);
  await dragTouch(app.page, start, { x: start.x + offsetX, y: start.y + offsetY });
}

/** Opens a page of a second artist after Premium has ended. */
export async function openReadOnlyPage(app: App) {
  await app.setPremium(true);
  await app.loadSketchbook({ drawings: 0 });
  const { drawingIds } = await app.loadSketchbook({ artistName: 'Leo', drawings: 1 });
  await app.setPremium(false);
  await app.openLink(`/drawings/${drawingIds[0]}`);
}

export async function openFirstPage(app: App) {
  await app.loadSketchbook({ drawings: 1 });
  await openPageDetail(app);
  await expect(getTitleField(app)).toBeVisible();
}
