import { expect } from '@playwright/test';

import type { App } from './App';
import { getCenter, startTouch } from './touch';

const DAY_MS = 86_400_000;

/** Returns the sample fields of a drawing that was deleted `dayCount` days ago. */
export function createDeletedFields(dayCount: number) {
  return {
    deleted: true,
    deletedAt: Date.now() - dayCount * DAY_MS,
    retention: { remainingMs: Math.max(30 - dayCount, 0) * DAY_MS, checkedAt: Date.now() },
  };
}

export async function openGallery(app: App) {
  await app.getButton('All').tap();
  await expect(app.getButton('Select')).toBeVisible();
}

export async function chooseGalleryOption(app: App, label: string) {
  await app.getButton('More options').tap();
  await app.getButton(label).tap();
  await expect(app.getButton('Reorder pages')).toHaveCount(0);
}

export async function openRecentlyDeleted(app: App) {
  await openGallery(app);
  await chooseGalleryOption(app, 'Recently deleted');
}

/** The mounted thumbnails, in grid order. */
export function getThumbnails(app: App) {
  return app.page.getByTestId('thumbnail').filter({ visible: true });
}

export function getThumbnail(app: App, title: string) {
  return getThumbnails(app).and(app.page.getByLabel(new RegExp(`^${title},`)));
}

export function getFilterTab(app: App, name: string) {
  return app.page.getByTestId('filter-tabs').getByRole('button', { name });
}

export function getPeriodButton(app: App, name: string) {
  return app.page.getByTestId('periods').getByRole('button', { name });
}

export function expectThumbnailTitles(app: App, titles: string[]) {
  const readTitles = () =>
    getThumbnails(app).evaluateAll((elements) =>
      elements.map((element) => element.ariaLabel?.split(',')[0]),
    );
  return expect.poll(readTitles).toEqual(titles);
}

export async function searchGallery(app: App, text: string) {
  await app.getButton('Search').tap();
  await app.page.getByRole('searchbox').fill(text);
}

export async function selectThumbnails(app: App, titles: string[]) {
  await app.getButton('Select').tap();
  for (const title of titles) await getThumbnail(app, title).first().tap();
}

export async function chooseSelectionOption(app: App, label: string) {
  await app.getButton('More').tap();
  await app.getButton(label).tap();
}

/** Presses the thumbnail at `index` until it lifts, and returns the touch. */
export async function startThumbnailDrag(app: App, index: number) {
  await getThumbnails(app).nth(index).tap({ trial: true });
  const touch = await startTouch(app.page, await getCenter(getThumbnails(app).nth(index)));
  await expect(app.page.getByTestId('drag-preview')).toBeVisible();
  return touch;
}

export async function dragThumbnail(app: App, fromIndex: number, toIndex: number) {
  const touch = await startThumbnailDrag(app, fromIndex);
  await touch.moveTo(await getCenter(getThumbnails(app).nth(toIndex)));
  await touch.release();
  await expect(app.page.getByTestId('drag-preview')).toHaveCount(0);
}

/** In Select mode, swipes sideways from one thumbnail and continues to another. */
export async function swipeThumbnails(app: App, fromIndex: number, toIndex: number) {
  const start = await getCenter(getThumbnails(app).nth(fromIndex));
  const touch = await startTouch(app.page, start);
  await touch.moveTo({ x: start.x + 40, y: start.y });
  await touch.moveTo(await getCenter(getThumbnails(app).nth(toIndex)));
  await touch.release();
}
