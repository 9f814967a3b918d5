import { openGallery } from './support/gallery';
import { getCurrentPage } from './support/sketchbook';
import { expect, test } from './support/test';

test.beforeEach(async ({ app, page }) => {
  await app.loadSketchbook({ drawings: [{ drawnAt: '2025-02-01' }, { drawnAt: '2025-01-01' }] });
  await openGallery(app);
  await app.getButton('More options').tap();
  await app.getButton('Sort by date drawn').tap();
  await expect(app.getToast()).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a toast lies between the Sketchbook’s header and its page', async ({ app }) => {
  await app.getButton('Back').tap();

  await expect(async () => {
    const menuButton = (await app.getButton('Menu').boundingBox())!;
    const toast = (await app.getToast().boundingBox())!;
    expect(toast.y).toBeGreaterThan(menuButton.y + menuButton.height);
    expect(toast.y + toast.height).toBeLessThan((await getCurrentPage(app).boundingBox())!.y);
  }).toPass();
});

// These assertions do not retry, because a toast also disappears at its timeout.

test('a tap on a toast dismisses it', async ({ app }) => {
  await app.getToast().getByRole('button').first().tap();

  expect(await app.getToast().count()).toBe(0);
});

test('opening a sheet dismisses the toast', async ({ app, page }) => {
  await app.getButton('More options').tap();
  await expect(page.getByRole('dialog')).toBeVisible();

  expect(await app.getToast().count()).toBe(0);
});
