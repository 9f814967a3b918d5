import { getCurrentPage, openPageDetail } from './support/sketchbook';
import { expect, test } from './support/test';

test('dating by age asks for a missing birthday, then shows only the age', async ({ app }) => {
  await app.restartAtTime('2027-01-09T12:00:00Z');
  await app.loadSketchbook({ birthday: null, drawings: 1 });
  await openPageDetail(app);
  await app.getButton(/^Drawn/).tap();

  await app.page.getByRole('radio', { name: 'Age' }).tap();
  await app.getButton('Save birthday').tap();
  await app.page.getByRole('radio', { name: /^3/ }).tap();
  await app.getButton('Use “About age 3”').tap();
  await app.getButton('Back').tap();

  await expect(getCurrentPage(app)).toContainText('About age 3 · Saved Jan 9, 2027');
});

test.describe('in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('a page keeps the date on which it was saved in Berlin', async ({ app }) => {
    const savedAt = Date.parse('2025-06-15T06:00:00+02:00');
    await app.loadSketchbook({ drawings: [{ savedAt, savedOn: '2025-06-15' }] });

    await expect(getCurrentPage(app)).toContainText('Saved Jun 15, 2025');
  });
});

test.describe('in Thailand', () => {
  test.use({ locale: 'th-TH' });

  test('a page shows the Gregorian year', async ({ app }) => {
    await app.loadSketchbook({ drawings: [{ drawnAt: '2024-04-15' }] });

    await expect(getCurrentPage(app)).toContainText('2024');
  });
});
