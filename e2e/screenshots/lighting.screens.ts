import { chooseSelectionOption, openGallery } from '../support/gallery';
import { expect, test } from './test';

test('light', async ({ app, saveScreenshot }) => {
  const { drawingIds } = await app.loadSketchbook({ drawings: 4 });
  await app.openLink(`/drawings/${drawingIds[3]}`);

  await app.getButton('Light').tap();
  await expect(app.page.locator('img[src*="light-previews"]')).toHaveCount(3);
  for (const label of ['Original', 'Paper color', 'Clean']) {
    await app.page.getByRole('radio', { name: label }).tap();
    await saveScreenshot(`light-${label.toLowerCase().replace(' ', '-')}`);
  }

  await app.openLink(`/drawings/${drawingIds[0]}`);
  await app.setControl('Disk is full', true);
  await app.getButton('Light').tap();
  await expect(app.getText(/enough space/)).toBeVisible();
  await saveScreenshot('light-storage-full');
});

test('light for a selection', async ({ app, saveScreenshot }) => {
  await app.loadSketchbook({ drawings: 6 });
  await openGallery(app);
  await app.getButton('Select').tap();
  await app.getButton('Select all').tap();

  await chooseSelectionOption(app, 'Light');
  await expect(app.page.locator('img[src*="light-previews"]')).toHaveCount(3);
  await saveScreenshot('light-selection');
});
