import { expect } from '@playwright/test';

import type { App } from './App';

export function getNameField(app: App) {
  return app.page.getByRole('textbox', { name: 'Name' });
}

/** Opens the Artist switcher and returns it when it has slid into view. */
export async function openArtistSwitcher(app: App) {
  await app.getButton(/, switch artist$/).tap();
  const switcher = app.page.getByRole('dialog', { name: 'Sketchbooks' });
  await expect(switcher).toBeInViewport({ ratio: 0.99 });
  return switcher;
}

export async function switchArtist(app: App, name: string) {
  const switcher = await openArtistSwitcher(app);
  await switcher.getByRole('radio', { name }).tap();
  await expect(switcher).toHaveCount(0);
  await expect(app.getButton(`${name}, switch artist`)).toBeVisible();
}
