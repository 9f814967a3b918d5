import type { App } from './App';
import { selectExportOption } from './export';

export function openAlbumBuilder(app: App) {
  return selectExportOption(app, 'PDF album');
}

export function selectAlbumOption(app: App, name: string) {
  return app.page.getByRole('radio', { name }).tap();
}

/** Opens the cover editor and fills the text field of each label in `values`. */
export async function fillCoverFields(app: App, values: Record<string, string>) {
  await app.getButton(/^Cover and dedication/).tap();
  for (const [name, value] of Object.entries(values)) {
    await app.page.getByRole('textbox', { name }).fill(value);
  }
}
