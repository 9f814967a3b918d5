import sharp from 'sharp';

import { getThumbnails } from './support/gallery';
import { getSharedFiles, readSharedFile } from './support/shareSheet';
import { openMenuItem } from './support/sketchbook';
import { expect, test, TIME_ZONE_IDS } from './support/test';

async function openYearInReview(app, drawnDates) {
  await app.restartAtTime('2025-08-15T12:00:00Z');
  await app.loadSketchbook({ drawings: drawnDates.map((drawnAt) => ({ drawnAt })) });
  await openMenuItem(app, 'Year in Review');
}

test(
  'shows the total and the earlier of two busiest months',
  { tag: '@acceptance-8' },
  async ({ app }) => {
    await openYearInReview(app, [
      '2025-05-01',
      '2025-05-09',
      '2025-05-31',
      '2025-03-01',
      '2025-03-02',
      '2025-03-31',
      '2025-06-01',
    ]);

    await expect(app.page.getByLabel('7 drawings', { exact: true })).toBeVisible();
    await expect(app.page.getByLabel('March busiest, 3 drawings')).toBeVisible();
  },
);

test('an empty year offers the latest year with drawings', async ({ app }) => {
  await openYearInReview(app, ['2021-07-04']);
  await expect(app.getText('No drawings from 2025')).toBeVisible();

  await app.getButton('See 2021').tap();

  await expect(app.page.getByLabel('July, 1 drawing')).toBeVisible();
});

test('skips the years that have no drawing', async ({ app }) => {
  await openYearInReview(app, ['2021-07-04', '2025-03-01']);

  await app.getButton('Previous year').tap();

  await expect(app.getButton('Make the 2021 album')).toBeVisible();
});

test('the cover of a month opens its drawings', async ({ app }) => {
  await openYearInReview(app, ['2025-03-01', '2025-03-31', '2025-04-01']);

  await app.getButton('March, 2 drawings').tap();

  await expect(getThumbnails(app)).toHaveCount(2);
});

test('shares a poster that contains the cover', async ({ app }) => {
  await openYearInReview(app, ['2025-03-01']);

  await app.getButton('Share this year').tap();
  await app.getButton('Share').tap();

  await expect(getSharedFiles(app)).toHaveText(['Mia 2025 in drawings.jpg']);
  const poster = sharp(await readSharedFile(app));
  const center = await poster.extract({ left: 340, top: 500, width: 400, height: 400 }).toBuffer();
  // The poster's plain background has an entropy of 0.
  expect((await sharp(center).stats()).entropy).toBeGreaterThan(4);
});

for (const [offsetName, timezoneId] of Object.entries(TIME_ZONE_IDS)) {
  test.describe(`in ${offsetName}`, () => {
    test.use({ timezoneId });

    test('counts the first and last days of a month in that month', async ({ app }) => {
      await openYearInReview(app, ['2024-01-01', '2024-01-31']);

      await app.getButton('Previous year').tap();

      await expect(app.page.getByLabel('January, 2 drawings')).toBeVisible();
    });
  });
}
