import type { Locator } from '@playwright/test';
import sharp from 'sharp';

import { getPreviewImage } from './support/editor';
import { chooseSelectionOption, getThumbnails, openGallery } from './support/gallery';
import { readImageBytes } from './support/images';
import { expect, test } from './support/test';

/** Polls, because a render replaces the file of `image`. */
function expectWhitePaper(image: Locator, isWhite: boolean) {
  return expect(async () => {
    const { dominant } = await sharp(await readImageBytes(image)).stats();
    expect(dominant.b > 230).toBe(isWhite);
  }).toPass({ timeout: 60_000 });
}

test('Light returns a page to the light of its photo', async ({ app }) => {
  const { drawingIds } = await app.loadSketchbook({ drawings: 1 });
  await app.openLink(`/drawings/${drawingIds[0]}`);

  await app.getButton('Light').tap();
  await app.page.getByRole('radio', { name: 'Original' }).tap();
  await app.getButton('Use “Original”').tap();

  await expectWhitePaper(getPreviewImage(app), false);
});

test('Undo reverts a change of light on a selection', async ({ app }) => {
  await app.loadSketchbook({ drawings: 2 });
  await openGallery(app);
  const firstImage = getThumbnails(app).first().locator('img').last();
  await app.getButton('Select').tap();
  await app.getButton('Select all').tap();
  await chooseSelectionOption(app, 'Light');
  await app.page.getByRole('radio', { name: 'Original' }).tap();
  await app.getButton('Apply to 2 drawings').tap();
  await expectWhitePaper(firstImage, false);

  await app.getButton('Undo').tap();

  await expectWhitePaper(firstImage, true);
});
