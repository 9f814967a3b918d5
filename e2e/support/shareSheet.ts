import { readFile } from 'node:fs/promises';

import type { App } from './App';

export function getShareSheet(app: App) {
  return app.page.getByRole('dialog', { name: 'Share sheet' });
}

/** One link per shared file, whose text is the file's name. */
export function getSharedFiles(app: App) {
  return getShareSheet(app).locator('a[target]');
}

export async function readSharedFile(app: App, index = 0) {
  const downloadPromise = app.page.waitForEvent('download');
  await getShareSheet(app).locator('a[download]').nth(index).tap();
  return readFile(await (await downloadPromise).path());
}

export function closeShareSheet(app: App) {
  return getShareSheet(app).locator(app.getButton('Done')).tap();
}
