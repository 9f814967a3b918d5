import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import path from 'node:path';

import { expect } from '@playwright/test';

import { CLOUD_DIRECTORY, NAMESPACE_COOKIE } from '../../dev/stand-ins/sync-store/cloudRoute';
import type { App } from './App';
import { openMenuItem } from './sketchbook';

const namespaces: string[] = [];

/** Gives `apps` a shared, empty iCloud account that no other test uses. */
export async function assignCloudAccount(...apps: App[]) {
  const namespace = `test-${randomUUID()}`;
  namespaces.push(namespace);
  const cookie = { name: NAMESPACE_COOKIE, value: namespace, domain: 'localhost', path: '/' };
  for (const { page } of apps) await page.context().addCookies([cookie]);
}

export async function deleteCloudAccounts() {
  for (const namespace of namespaces.splice(0)) {
    await rm(path.join(CLOUD_DIRECTORY, namespace), { recursive: true, force: true });
  }
}

export function getSyncToggle(app: App) {
  return app.page.getByRole('switch', { name: 'Sync with iCloud' });
}

/** Starts in the Sketchbook and ends in Settings, after the first sync. */
export async function enableSync(app: App) {
  await app.setPremium(true);
  await openMenuItem(app, 'Settings');
  await getSyncToggle(app).tap();
  await expect(app.getText('Up to date')).toBeVisible();
}

/** Starts a sync without waiting for the timer. */
export async function returnToForeground(app: App) {
  await app.setVisibility('hidden');
  await app.setVisibility('visible');
}

export async function selectExistingSketchbook(app: App, source: 'In iCloud' | 'In a backup') {
  await app.getButton('I already have a sketchbook').tap();
  await app.getButton(new RegExp(`^${source}`)).tap();
}
