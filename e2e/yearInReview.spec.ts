import { openMenuItem } from './support/sketchbook';
import { expect, test } from './support/test';

const lastYear = new Date().getFullYear() - 1;

async function openLastYear(app, monthsAndDays) {
  await app.loadSketchbook({
    drawings: monthsAndDays.map((monthAndDay) => ({ drawnAt: `${lastYear}-${monthAndDay}` })),
  });
  await openMenuItem(app, 'Year in Review');
  await app.getButton('Previous year').tap();
}

test(
  'shows the total and the earlier of two busiest months',
  { tag: '@acceptance-8' },
  async ({ app }) => {
    await openLastYear(app, ['05-01', '05-09', '05-31', '03-01', '03-02', '03-31', '06-01']);

    await expect(app.page.getByLabel('7 drawings by Mia')).toBeVisible();
    await expect(app.page.getByLabel('March busiest, 3 drawings')).toBeVisible();
  },
);

test('an empty year offers the latest year with drawings', async ({ app }) => {
  await app.loadSketchbook({ drawings: [{ drawnAt: '2021-07-04' }] });
  await openMenuItem(app, 'Year in Review');
  await expect(app.getText(`No drawings from ${lastYear + 1}`)).toBeVisible();

  await app.getButton('See 2021').tap();

  await expect(app.page.getByLabel('July, 1 drawing')).toBeVisible();
});

for (const timezoneId of ['America/Los_Angeles', 'Pacific/Tongatapu']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('counts the first and last days of a month in that month', async ({ app }) => {
      await openLastYear(app, ['01-01', '01-31']);

      await expect(app.page.getByLabel('January, 2 drawings')).toBeVisible();
    });
  });
}
