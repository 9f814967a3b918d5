import { openMenuItem } from '../support/sketchbook';
import { expect, test } from './test';

test('Settings and Privacy', async ({ app, saveScreenshot }) => {
  await app.loadSketchbook({ drawings: 1 });
  await openMenuItem(app, 'Settings');
  await expect(app.getText('Your drawings')).toBeVisible();
  await saveScreenshot('settings');

  await app.getButton('Privacy policy').tap();
  await expect(app.getText('We collect nothing')).toBeVisible();
  await saveScreenshot('settings-privacy');
});

test('a database that fails to open', async ({ app, saveScreenshot, violations }) => {
  await app.setControl('Database fails to open', true);
  await app.restart();
  await expect(app.getButton('Retry')).toBeVisible();
  expect(violations.splice(0)).toEqual([expect.stringContaining('failed to open the database')]);
  await saveScreenshot('startup-failed');
});
