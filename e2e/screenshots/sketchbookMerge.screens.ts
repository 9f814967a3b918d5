import { getNameField, openArtistSwitcher } from '../support/artists';
import { getPageImage } from '../support/sketchbook';
import { expect, test } from './test';

test('merge sketchbooks', async ({ app, page, saveScreenshot }) => {
  await app.setPremium(true);
  await app.loadSketchbook({ drawings: 3 });
  await app.openLink('/artists/new');
  await getNameField(app).fill('Mia Rose');
  await app.getButton('Save').tap();
  await openArtistSwitcher(app);
  await app.getButton('Edit Mia Rose').tap();
  await expect(app.getText('Edit artist')).toBeVisible();
  await app.setPremium(false);
  await saveScreenshot('merge-read-only-artist');

  await app.getButton(/^Merge sketchbooks/).tap();
  await saveScreenshot('merge-picker');
  await page.getByRole('dialog').locator(app.getButton('Mia')).tap();
  await saveScreenshot('merge-confirmation');
  await app.answerAlert('Merge');
  await expect(getPageImage(app)).toBeVisible();
  await saveScreenshot('merge-undo');
});
