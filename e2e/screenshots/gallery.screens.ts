import {
  chooseGalleryOption,
  createDeletedFields,
  getFilterTab,
  getThumbnail,
  getThumbnails,
  openGallery,
  openRecentlyDeleted,
  searchGallery,
  selectThumbnails,
  startThumbnailDrag,
} from '../support/gallery';
import { getCenter } from '../support/touch';
import { expect, test } from './test';

test('browsing and reordering', async ({ app, saveScreenshot }) => {
  const lastDrawings = [{ title: '', needsReview: true }, { needsReview: true }];
  await app.loadSketchbook({ drawings: [...Array(22).fill({}), ...lastDrawings] });
  await openGallery(app);
  await expect(getThumbnails(app)).toHaveCount(24);
  await saveScreenshot('gallery-all');

  await getFilterTab(app, 'Check crop').tap();
  await expect(getThumbnails(app)).toHaveCount(2);
  await saveScreenshot('gallery-check-crop');

  await searchGallery(app, 'house');
  await expect(getThumbnails(app)).toHaveCount(4);
  await saveScreenshot('gallery-search');

  await app.page.getByRole('searchbox').fill('unicorn');
  await expect(app.getText('No drawings found')).toBeVisible();
  await saveScreenshot('gallery-no-matches');

  await app.getButton('Show all drawings').tap();
  await app.getButton('More options').tap();
  await saveScreenshot('gallery-menu');

  await app.getButton('Reorder pages').tap();
  const touch = await startThumbnailDrag(app, 7);
  const target = await getCenter(getThumbnails(app).nth(3));
  await touch.moveTo({ x: target.x + 36, y: target.y + 24 });
  await saveScreenshot('gallery-reorder');
});

test('selecting', async ({ app, saveScreenshot }) => {
  await app.setPremium(true);
  await app.loadSketchbook({ artistName: 'Leo', drawings: 0 });
  await app.loadSketchbook({ drawings: 12 });
  await openGallery(app);
  await selectThumbnails(app, ['To the moon', 'All of us', 'Butterfly', 'Spotty']);
  await saveScreenshot('gallery-select');

  await app.getButton('Date').tap();
  await expect(app.getText(/^When did/)).toBeVisible();
  await saveScreenshot('gallery-select-date');

  await app.getButton('Close').tap({ position: { x: 100, y: 100 } });
  await app.getButton('Move').tap();
  await expect(app.getButton('Leo')).toBeVisible();
  await saveScreenshot('gallery-select-move');

  await app.getButton('Close').tap({ position: { x: 100, y: 100 } });
  await app.getButton('Done').tap();
  await app.setPremium(false);
  await expect(app.getText(/^Read-only/)).toBeVisible();
  await saveScreenshot('gallery-read-only');
});

test('empty states', async ({ app, saveScreenshot }) => {
  await app.loadSketchbook({ drawings: 0 });
  await openGallery(app);
  await saveScreenshot('gallery-empty');

  await getFilterTab(app, 'Favorites').tap();
  await saveScreenshot('gallery-no-favorites');

  await chooseGalleryOption(app, 'Recently deleted');
  await expect(app.getText('Nothing here')).toBeVisible();
  await saveScreenshot('gallery-deleted-empty');
});

test('Recently deleted', async ({ app, saveScreenshot }) => {
  await app.setPremium(true);
  await app.loadSketchbook({ artistName: 'Leo', drawings: [9, 29].map(createDeletedFields) });
  await app.loadSketchbook({
    drawings: [{}, {}, ...[0, 0, 2, 14, 21, 27].map(createDeletedFields)],
  });
  await openRecentlyDeleted(app);
  await expect(getThumbnails(app)).toHaveCount(8);
  await saveScreenshot('gallery-deleted');

  await getThumbnail(app, 'Spotty').tap();
  await expect(app.page.getByRole('dialog').getByRole('img').first()).toBeVisible();
  await saveScreenshot('gallery-deleted-drawing');

  await app.getButton('Close').tap();
  await selectThumbnails(app, ['Spotty', 'Butterfly']);
  await saveScreenshot('gallery-deleted-select');
});
