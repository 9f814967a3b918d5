import type { App } from './App';
import { openMenuItem, openPageDetail } from './sketchbook';

export function getExportSheet(app: App) {
  return app.page.getByRole('dialog', { name: 'Export' });
}

/** Opens the Export sheet from the Sketchbook and taps the option that contains `name`. */
export async function selectExportOption(app: App, name: string) {
  await openMenuItem(app, 'Export');
  await getExportSheet(app).getByRole('button', { name }).tap();
}

/** Opens the current page's share options from the Sketchbook and returns them. */
export async function openSharePageSheet(app: App) {
  await openPageDetail(app);
  await app.getButton('Share').tap();
  return app.page.getByRole('dialog', { name: 'Share this drawing' });
}
