import type { App } from './support/App';
import { dragCorner, getCornerHandle, getPreviewImage, openFirstPage } from './support/editor';
import { readImageBytes } from './support/images';
import { pickSamplePhotos } from './support/photoImport';
import { getCurrentPage, openPageDetail } from './support/sketchbook';
import { expect, test } from './support/test';

/** Opens Re-crop from Page detail, saves the result of `adjustCorners` and returns the new image. */
async function recropPage(app: App, adjustCorners: () => Promise<void>) {
  const previousUri = await getPreviewImage(app).getAttribute('src');
  await app.getButton('Re-crop').tap();
  await adjustCorners();
  await app.getButton('Save').tap();
  await expect(getPreviewImage(app)).not.toHaveAttribute('src', previousUri!);
  return readImageBytes(getPreviewImage(app));
}

test('Reset to auto undoes a saved re-crop', { tag: '@acceptance-11' }, async ({ app }) => {
  await app.loadSketchbook({ drawings: 0 });
  await app.getButton('Import').tap();
  await pickSamplePhotos(app, ['Our house']);
  await openPageDetail(app);
  const automaticPage = await readImageBytes(getPreviewImage(app));

  const adjustedPage = await recropPage(app, () => dragCorner(app, 'Top left', 60, 40));
  expect(adjustedPage.equals(automaticPage)).toBe(false);

  const resetPage = await recropPage(app, () => app.getButton('Reset to auto').tap());
  expect(resetPage.equals(automaticPage)).toBe(true);
});

test('Whole photo moves the corners to those of the photo', async ({ app }) => {
  await openFirstPage(app);
  await app.getButton('Re-crop').tap();

  await app.getButton('Whole photo').tap();

  await expect(getCornerHandle(app, 'Top right')).toHaveAttribute(
    'aria-valuetext',
    '100% from the left, 0% from the top',
  );
});

test('Re-crop shows the corners of a rotated page the right way up', async ({ app }) => {
  const leftHalf = [
    { x: 0, y: 0 },
    { x: 0.5, y: 0 },
    { x: 0.5, y: 1 },
    { x: 0, y: 1 },
  ];
  const { drawingIds } = await app.loadSketchbook({
    drawings: [{ corners: leftHalf, rotation: 90 }],
  });

  await app.openLink(`/drawings/${drawingIds[0]}/crop`);

  await expect(getCornerHandle(app, 'Bottom right')).toHaveAttribute(
    'aria-valuetext',
    '100% from the left, 50% from the top',
  );
});

test('a crop review shows each flagged page once', async ({ app }) => {
  const { drawingIds } = await app.loadSketchbook({
    drawings: [{ needsReview: true }, {}, { needsReview: true }, { needsReview: true }],
  });
  await app.openLink(`/drawings/${drawingIds[2]}/crop?review=true`);

  await expect(app.getText('1 of 3')).toBeVisible();
  await app.getButton('Save').tap();
  await expect(app.getText('2 of 3')).toBeVisible();
  await app.getButton('Save').tap();
  await expect(app.getText('3 of 3')).toBeVisible();
  await app.getButton('Skip').tap();

  await expect(getCurrentPage(app)).toBeVisible();
});

test('a page that a crop review skips stays flagged', async ({ app }) => {
  const { drawingIds } = await app.loadSketchbook({
    drawings: [{ needsReview: true }, { needsReview: true }],
  });
  await app.openLink(`/drawings/${drawingIds[0]}/crop?review=true`);

  await app.getButton('Skip').tap();
  await expect(app.getText('2 of 2')).toBeVisible();
  await app.getButton('Skip').tap();

  await expect(getCurrentPage(app)).toContainText('Check crop');
});
