import type { App } from './App';

/** Runs one of the control panel's database faults, each of which restarts the app. */
export async function restartWithDatabaseFault(app: App, label: string) {
  await app.getButton('Open control panel').click();
  await app.getButton(label).click();
}
