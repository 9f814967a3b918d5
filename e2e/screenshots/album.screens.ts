import { fillCoverFields, openAlbumBuilder, selectAlbumOption } from '../support/album';
import { expect, test } from './test';

test('album builder', async ({ app, saveScreenshot }) => {
  await app.loadSketchbook({ drawings: 24 });
  await openAlbumBuilder(app);
  await expect(app.getText('Cover')).toBeVisible();
  await saveScreenshot('album-cover');

  await app.setPremium(true);
  for (const label of [/^Page 1 /, /^Pages 2–3 /, /^Pages 4–5 /]) {
    await app.getButton('Next pages').tap();
    await expect(app.getText(label)).toBeVisible();
  }
  await app.page.getByTestId('current-spread').tap({ trial: true });
  await saveScreenshot('album-spread');

  await selectAlbumOption(app, 'Portrait');
  await selectAlbumOption(app, 'Print shop');
  await saveScreenshot('album-print-shop');

  await app.getButton(/^Order/).tap();
  await expect(app.getButton('Newest first')).toBeVisible();
  await saveScreenshot('album-order');
  await app.getButton('Newest first').tap();

  await selectAlbumOption(app, 'Landscape');
  await fillCoverFields(app, { Title: 'A year of Mia', Dedication: 'For Grandma, with love' });
  await saveScreenshot('album-cover-editor');
  await app.getButton('Done').tap();

  await app.getButton(/^Drawings/).tap();
  await expect(app.getText('24 selected')).toBeVisible();
  await saveScreenshot('album-drawing-picker');
  await app.getButton('Done').tap();

  // An unanswered request keeps the progress sheet open.
  await app.page.context().route('/print', () => {});
  await selectAlbumOption(app, 'Sending');
  await app.getButton('Create album').tap();
  await expect(app.getText('Creating the album')).toBeVisible();
  await saveScreenshot('album-progress');
});

test('album limits', async ({ app, saveScreenshot }) => {
  await app.setPremium(true);
  const { drawingIds } = await app.loadSketchbook({ drawings: 301 });
  await app.openLink(`/album?ids=${drawingIds.join(',')}`);
  await expect(app.getButton('Create album')).toBeDisabled();
  await saveScreenshot('album-too-many');

  await app.openLink('/album?year=1999');
  await expect(app.getText('No drawings for this album')).toBeVisible();
  await saveScreenshot('album-empty');
});
