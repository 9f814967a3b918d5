import { pickDirectory } from '../support/directoryPicker';
import {
  getAlbumSheet,
  getExportSheet,
  openSharePageSheet,
  selectAlbumOption,
  selectExportOption,
} from '../support/export';
import { closeShareSheet, getSharedFiles } from '../support/shareSheet';
import { openMenuItem } from '../support/sketchbook';
import { expect, test } from './test';

const MISSING_IMAGE = { imagePath: null, thumbPath: null };

test('all images', async ({ app, saveScreenshot }) => {
  await app.loadSketchbook({ drawings: 0 });
  await openMenuItem(app, 'Export');
  await expect(app.getText('Nothing to export yet')).toBeVisible();
  await saveScreenshot('export-empty');

  await app.loadSketchbook({ drawings: 12 });
  await expect(app.getText('Share 12 full-size files')).toBeVisible();
  await expect(app.getText('To print or send')).toBeVisible();
  await saveScreenshot('export-options');

  await getExportSheet(app).getByRole('button', { name: 'All images' }).tap();
  await expect(getSharedFiles(app)).toHaveCount(12);
  await saveScreenshot('export-share-sheet');
  await closeShareSheet(app);

  await selectExportOption(app, 'Save all to Photos');
  await app.answerAlert('Don’t Allow');
  await expect(app.getButton('Open Settings')).toBeVisible();
  await saveScreenshot('export-photos-denied');
  await app.answerAlert('Cancel');

  await app.loadSketchbook({ drawings: [MISSING_IMAGE, MISSING_IMAGE] });
  await selectExportOption(app, 'Save all to Files');
  await expect(app.getButton('Continue')).toBeVisible();
  await saveScreenshot('export-missing-images');

  await app.answerAlert('Continue');
  await pickDirectory(app);
  await expect(app.getToast()).toBeVisible();
  await saveScreenshot('export-saved');
});

test('album', async ({ app, saveScreenshot }) => {
  await app.setPremium(true);
  await app.loadSketchbook({ drawings: Array(50).fill({ favorite: false }) });
  await selectExportOption(app, 'PDF album');
  await expect(getAlbumSheet(app)).toContainText('2 volumes');
  await saveScreenshot('export-album');

  await selectAlbumOption(app, 'Favorites');
  await expect(app.getButton('Create album')).toBeDisabled();
  await saveScreenshot('export-album-no-favorites');

  // An unanswered request keeps the progress sheet open.
  await app.page.context().route('/print', () => {});
  await selectAlbumOption(app, 'All');
  await app.getButton('Create album').tap();
  await expect(app.getText('25 of 50')).toBeVisible();
  await saveScreenshot('export-album-progress');
});

const SHARED_PAGES = {
  'export-share-page': { drawings: [{}, { position: 0 }] },
  'export-share-page-long-text': {
    artistName: 'Maximiliana Wilhelmina Featherstonehaugh',
    drawings: [
      { title: 'The house where the whole family lives with eleven cats and one very shy dragon' },
    ],
  },
};

for (const [name, sketchbook] of Object.entries(SHARED_PAGES)) {
  test(name, async ({ app, saveScreenshot }) => {
    await app.loadSketchbook(sketchbook);
    await expect(await openSharePageSheet(app)).toBeVisible();
    await saveScreenshot(name);
  });
}
