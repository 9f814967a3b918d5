import { getNameField, openArtistSwitcher } from './support/artists';
import { pickSamplePhotos, RECENT_PHOTOS, selectSamplePhotos } from './support/photoImport';
import { getCurrentPage, turnPage } from './support/sketchbook';
import { expect, test, TIME_ZONE_IDS } from './support/test';

test(
  'setup without a birthday gives an empty sketchbook and no age line',
  { tag: '@acceptance-1' },
  async ({ app, page }) => {
    const ageLine = page.getByText(/\d+ (yrs?|mo)\b/);

    await getNameField(app).fill('Mia');
    await app.getButton('Start Mia’s sketchbook').tap();

    await expect(app.getText('No drawings yet')).toBeVisible();
    await expect(ageLine).toHaveCount(0);

    await app.getButton('Import').tap();
    await pickSamplePhotos(app, [RECENT_PHOTOS[0]]);

    await expect(getCurrentPage(app)).toContainText('Saved');
    await expect(ageLine).toHaveCount(0);
  },
);

test('setup asks for a name when it is blank', async ({ app }) => {
  await getNameField(app).fill('  ');

  await app.getButton('Start a sketchbook').tap();

  await expect(app.getText('Enter a name for the artist.')).toBeVisible();
});

test('a photo avatar is shown after a restart', async ({ app, page }) => {
  const photoOption = page.getByRole('radio', { name: 'Choose a photo' });
  await getNameField(app).fill('Mia');
  await photoOption.tap();
  await selectSamplePhotos(app, [RECENT_PHOTOS[0]]);
  await expect(photoOption).toBeChecked();
  await app.getButton('Start Mia’s sketchbook').tap();
  await expect(app.getText('No drawings yet')).toBeVisible();

  await app.restart();

  await expect(app.getButton('Mia, switch artist').locator('img')).toHaveAttribute(
    'src',
    /avatars/,
  );
});

test('an added artist gets a separate sketchbook', async ({ app }) => {
  await app.setPremium(true);
  await app.loadSketchbook({ drawings: 2 });

  await openArtistSwitcher(app);
  await app.getButton('Add artist').tap();
  await getNameField(app).fill('Leo');
  await app.getButton('Save').tap();

  await expect(app.getText('No drawings yet')).toBeVisible();
  const switcher = await openArtistSwitcher(app);
  await expect(switcher.getByRole('radio')).toHaveText([/Mia.*2 drawings/, /Leo.*No drawings/]);
});

test('an added artist starts with a picture that no other artist has', async ({ app, page }) => {
  await app.setPremium(true);
  await app.loadSketchbook({ drawings: 0 });

  await openArtistSwitcher(app);
  await app.getButton('Add artist').tap();

  await expect(page.getByRole('radio', { name: 'Rabbit' })).toBeChecked();
});

test('an edited name is discarded only after a confirmation', async ({ app }) => {
  await app.loadSketchbook({ drawings: 0 });
  await openArtistSwitcher(app);
  await app.getButton('Edit Mia').tap();
  await getNameField(app).fill('Amelia');

  await app.getButton('Cancel').tap();
  await app.answerAlert('Keep editing');
  await expect(getNameField(app)).toHaveValue('Amelia');

  await app.getButton('Cancel').tap();
  await app.answerAlert('Discard');
  await expect(app.getButton('Mia, switch artist')).toBeVisible();
});

test('deleting an artist with unsaved edits returns to the remaining artist', async ({
  app,
  page,
}) => {
  await app.setPremium(true);
  await app.loadSketchbook({ drawings: 0 });
  await app.loadSketchbook({ artistName: 'Leo', drawings: 0 });
  await openArtistSwitcher(app);
  await app.getButton('Edit Leo').tap();
  await page.getByRole('radio', { name: 'Turtle' }).tap();

  await app.getButton('Delete artist').tap();
  await app.answerAlert('Delete');

  await expect(app.getButton('Mia, switch artist')).toBeVisible();
});

for (const [offsetName, timezoneId] of Object.entries(TIME_ZONE_IDS)) {
  test.describe(`in ${offsetName}`, () => {
    test.use({ timezoneId });

    test('the age changes on the birthday', async ({ app }) => {
      // Shifting these dates back by one day would complete the year on the first page.
      await app.loadSketchbook({
        birthday: '2021-03-01',
        drawings: [{ drawnAt: '2024-02-29' }, { drawnAt: '2024-03-01' }],
      });

      await expect(getCurrentPage(app)).toContainText('2 yrs 11 mo · Drawn Feb 29, 2024');
      await turnPage(app);
      await expect(getCurrentPage(app)).toContainText('3 yrs · Drawn Mar 1, 2024');
    });
  });
}
