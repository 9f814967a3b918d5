import { getNameField, openArtistSwitcher } from './support/artists';
import { expect, test } from './support/test';

test('a read-only artist is merged without Premium', async ({ app }) => {
  await app.setPremium(true);
  await app.loadSketchbook({ drawings: 1 });
  await app.openLink('/artists/new');
  await getNameField(app).fill('Mia Rose');
  await app.getButton('Save').tap();
  await openArtistSwitcher(app);
  await app.setPremium(false);

  await app.getButton('Edit Mia Rose').tap();
  await app.getButton(/^Merge sketchbooks/).tap();
  await app.page.getByRole('dialog').locator(app.getButton('Mia')).tap();
  await app.answerAlert('Merge');

  await expect(app.getToast()).toContainText('Sketchbooks merged');
  await expect((await openArtistSwitcher(app)).getByRole('radio')).toHaveCount(1);
});
