import { range } from 'es-toolkit/math';

import {
  chooseGalleryOption,
  createDeletedFields,
  getFilterTab,
  getPeriodButton,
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

/** Six drawings at each age from 2 to 6. */
const FIVE_YEARS = {
  birthday: '2019-03-10',
  drawings: range(30).map((index) => ({
    drawnAt: `${2021 + Math.floor(index / 6)}-09-28`,
    needsReview: index === 7 || index === 20,
  })),
};

test('browsing and reordering', async ({ app, saveScreenshot }) => {
  await app.loadSketchbook(FIVE_YEARS);
  await openGallery(app);
  await expect(getThumbnails(app).nth(14)).toBeVisible();
  await saveScreenshot('gallery-all');

  await getFilterTab(app, 'Check crop').tap();
  await expect(getThumbnails(app)).toHaveCount(2);
  await saveScreenshot('gallery-check-crop');

  await app.getButton('Accept all').tap();
  await app.getButton('Show all drawings').tap();
  await getPeriodButton(app, 'Age 4').tap();
  await expect(getThumbnails(app)).toHaveCount(6);
  await saveScreenshot('gallery-age');

  await searchGallery(app, 'houses');
  await expect(getThumbnails(app)).not.toHaveCount(6);
  await saveScreenshot('gallery-search');

  await app.page.getByRole('searchbox').fill('unicorn');
  await expect(app.getText('No drawings found')).toBeVisible();
  await saveScreenshot('gallery-no-matches');

  await app.getButton('Search all drawings').tap();
  await app.getButton('Cancel').tap();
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
  await app.loadSketchbook(FIVE_YEARS);
  await openGallery(app);
  await selectThumbnails(app, ['To the moon', 'All of us', 'Butterfly', 'Spotty']);
  await saveScreenshot('gallery-select');

  await app.getButton('Date').tap();
  await expect(app.getText(/^When did/)).toBeVisible();
  await saveScreenshot('gallery-select-date');

  await app.getButton('Close').tap({ position: { x: 100, y: 100 } });
  await app.getButton('More').tap();
  await expect(app.getButton('Move to Leo’s sketchbook')).toBeVisible();
  await saveScreenshot('gallery-select-more');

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
