import { getNameField, openArtistSwitcher } from '../support/artists';
import { RECENT_PHOTOS, selectSamplePhotos } from '../support/photoImport';
import { expect, test } from './test';

test('artist setup', async ({ app, page, saveScreenshot }) => {
  await expect(app.getText('Who is the artist?')).toBeVisible();
  await saveScreenshot('artists-setup');

  await app.getButton('Start a sketchbook').tap();
  await expect(app.getText('Enter a name for the artist.')).toBeVisible();
  await saveScreenshot('artists-setup-error');

  await getNameField(app).fill('Mia');
  await app.getButton('Add birthday').tap();
  await saveScreenshot('artists-setup-birthday');

  await app.pickDate('January', 10, 2020);
  const photoOption = page.getByRole('radio', { name: 'Choose a photo' });
  await photoOption.tap();
  await selectSamplePhotos(app, [RECENT_PHOTOS[2]]);
  await expect(photoOption.locator('img')).toBeVisible();
  await saveScreenshot('artists-setup-complete');
});

test('add and edit', async ({ app, page, saveScreenshot }) => {
  await app.setPremium(true);
  await app.loadSketchbook({ drawings: 1 });
  await openArtistSwitcher(app);
  await app.getButton('Add artist').tap();
  await getNameField(app).fill('Leo');
  await page.getByRole('radio', { name: 'Turtle' }).tap();
  await saveScreenshot('artists-add');

  await app.getButton('Cancel').tap();
  await saveScreenshot('artists-discard');
  await app.answerAlert('Keep editing');
  await app.getButton('Save').tap();

  await openArtistSwitcher(app);
  await app.getButton('Edit Mia').tap();
  await expect(app.getText('Delete artist')).toBeVisible();
  await saveScreenshot('artists-edit');
  await app.getButton('Cancel').tap();

  await openArtistSwitcher(app);
  await app.getButton('Edit Leo').tap();
  await app.getButton('Delete artist').tap();
  await saveScreenshot('artists-delete');
});
