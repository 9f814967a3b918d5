import { openMenuItem } from './support/sketchbook';
import { expect, test } from './support/test';
import { TIME_ZONE_IDS } from './support/timeZones';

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

    await expect(app.page.getByLabel('7 drawings by Mia')).toBeVisible();
    await expect(app.page.getByLabel('March busiest, 3 drawings')).toBeVisible();
  },
);

test('an empty year offers the latest year with drawings', async ({ app }) => {
  await openYearInReview(app, ['2021-07-04']);
  await expect(app.getText('No drawings from 2025')).toBeVisible();

  await app.getButton('See 2021').tap();

  await expect(app.page.getByLabel('July, 1 drawing')).toBeVisible();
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
