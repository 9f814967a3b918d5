import type { App } from './App';

export function getNameField(app: App) {
  return app.page.getByRole('textbox', { name: 'Name' });
}
