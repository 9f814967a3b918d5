import type { App } from './App';
import { readSharedFile } from './shareSheet';
import { openMenuItem, openPageDetail } from './sketchbook';

export function getExportSheet(app: App) {
  return app.page.getByRole('dialog', { name: 'Export' });
}

export function getAlbumSheet(app: App) {
  return app.page.getByRole('dialog', { name: 'PDF album' });
}

/** Opens the Export sheet from the Sketchbook and taps the option that contains `name`. */
export async function selectExportOption(app: App, name: string) {
  await openMenuItem(app, 'Export');
  await getExportSheet(app).getByRole('button', { name }).tap();
}

export function selectAlbumOption(app: App, name: string) {
  return getAlbumSheet(app).getByRole('radio', { name }).tap();
}

/** Creates an album from the Sketchbook and returns the bytes of its first volume. */
export async function createAlbum(app: App, ...optionNames: string[]) {
  await selectExportOption(app, 'PDF album');
  for (const name of optionNames) await selectAlbumOption(app, name);
  await app.getButton('Create album').tap();
  return readSharedFile(app);
}

/** Opens the current page's share options from the Sketchbook and returns them. */
export async function openSharePageSheet(app: App) {
  await openPageDetail(app);
  await app.getButton('Share').tap();
  return app.page.getByRole('dialog', { name: 'Share this drawing' });
}
