import { openPageDetail } from '../support/sketchbook';
import { expect, test } from './test';

test('date sheet', async ({ app, saveScreenshot }) => {
  await app.loadSketchbook({ birthday: '2020-06-10', drawings: [{ drawnAt: '2024-09-28' }] });
  await openPageDetail(app);
  await app.getButton(/^Drawn/).tap();

  for (const name of ['Age', 'Year', 'Month', 'Day']) {
    await app.page.getByRole('radio', { name, exact: true }).tap();
    await saveScreenshot(`date-${name.toLowerCase()}`);
  }
});

test('date sheet without a birthday', async ({ app, saveScreenshot }) => {
  await app.loadSketchbook({ birthday: null, drawings: [{ drawnAt: '2018-09-28' }] });
  await openPageDetail(app);
  await app.getButton(/^Drawn/).tap();
  await app.page.getByRole('radio', { name: 'Age' }).tap();
  await saveScreenshot('date-add-birthday');

  await app.getButton('Save birthday').tap();
  await app.page.getByRole('radio', { name: 'Day' }).tap();
  await expect(app.getText(/^That’s before Mia’s birthday/)).toBeVisible();
  await saveScreenshot('date-before-birthday');
});
