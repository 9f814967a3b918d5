import { expect } from '@playwright/test';

import type { App } from './App';
import { pickDirectory } from './directoryPicker';
import { getNoteField } from './editor';
import { openMenuItem, openPageDetail } from './sketchbook';

/** Makes the page's story an earlier version through a backup. Goes from Sketchbook to Page detail. */
export async function replaceBackedUpStory(app: App, story: string) {
  await openMenuItem(app, 'Settings');
  await app.getButton(/^Back up to Files/).tap();
  await pickDirectory(app);
  await expect(app.getToast()).toContainText('Backed up');
  await app.getButton('Back').tap();

  await openPageDetail(app);
  await getNoteField(app).fill(story);
  await app.getButton('Back').tap();

  await openMenuItem(app, 'Settings');
  await app.getButton('Restore from a backup').tap();
  await pickDirectory(app, /^Cornersun Backup/);
  await expect(app.getToast()).toBeVisible();
  await app.getButton('Back').tap();
  await openPageDetail(app);
}

export function getVersionsRow(app: App) {
  return app.getButton(/^Earlier versions/);
}
