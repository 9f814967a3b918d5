import type { App } from './App';

export function getDirectoryPicker(app: App) {
  return app.page.getByRole('dialog', { name: 'Files', exact: true });
}

/** The subdirectories, then the files, of the directory that the picker shows. */
export function getDirectoryEntries(app: App) {
  return getDirectoryPicker(app).getByRole('listitem');
}

/** Navigates down through `directoryNames` in the open picker. */
export async function browseDirectory(app: App, ...directoryNames: (string | RegExp)[]) {
  for (const name of directoryNames) {
    await getDirectoryEntries(app).locator(app.getButton(name)).tap();
  }
}

/** Picks the directory at `directoryNames`, or the current one if there are none. */
export async function pickDirectory(app: App, ...directoryNames: (string | RegExp)[]) {
  await browseDirectory(app, ...directoryNames);
  await getDirectoryPicker(app).locator(app.getButton('Open')).tap();
}
