import { openGallery } from './support/gallery';
import { expect, test } from './support/test';

test.beforeEach(async ({ app, page }) => {
  await app.loadSketchbook({ drawings: 2 });
  await openGallery(app);
  await app.getButton('More options').tap();
  await app.getButton('Sort by date drawn').tap();
  await expect(app.getToast()).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

// These assertions do not retry, because a toast also disappears at its timeout.

test('a tap on a toast dismisses it', async ({ app }) => {
  await app.getToast().tap();

  expect(await app.getToast().count()).toBe(0);
});

test('opening a sheet dismisses the toast that would cover it', async ({ app, page }) => {
  await app.getButton('More options').tap();
  await expect(page.getByRole('dialog')).toBeVisible();

  expect(await app.getToast().count()).toBe(0);
});
