import { pickDirectory } from '../support/directoryPicker';
import { getExportSheet, openSharePageSheet, selectExportOption } from '../support/export';
import { closeShareSheet, getSharedFiles } from '../support/shareSheet';
import { openMenuItem } from '../support/sketchbook';
import { openRecordablePage, recordVoiceNote } from '../support/voiceNotes';
import { expect, test } from './test';

const MISSING_IMAGE = { imagePath: null, thumbPath: null, originalPath: 'originals/missing.jpg' };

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

const SHARED_PAGES = {
  'export-share-page': { drawings: [{}, { position: 0 }] },
  'export-share-page-long-text': {
    artistName: 'Maximiliana Wilhelmina Featherstonehaugh',
    drawings: [
      {
        title: 'The house where the whole family lives with eleven cats and one very shy dragon',
        note: 'The dragon sleeps in the chimney because it is warm there. '.repeat(12),
      },
    ],
  },
  'export-share-page-right-to-left': {
    artistName: 'ليلى',
    drawings: [{ title: 'بيتنا', note: 'الباب أزرق لأن الأزرق أسرع لون.' }],
  },
  'export-share-page-untitled': { drawings: [{ title: '', note: '', drawnPrecision: 'age' }] },
};

for (const [name, sketchbook] of Object.entries(SHARED_PAGES)) {
  test(name, async ({ app, saveScreenshot }) => {
    await app.loadSketchbook(sketchbook);
    await expect(await openSharePageSheet(app)).toBeVisible();
    await saveScreenshot(name);
  });
}

test('export-share-page-voice-note', async ({ app, saveScreenshot }) => {
  await openRecordablePage(app);
  await recordVoiceNote(app, 3);
  await app.getButton('Share').tap();
  await expect(app.getText('Send the voice note too')).toBeVisible();
  await saveScreenshot('export-share-page-voice-note');

  await app.page.getByRole('radio', { name: 'Drawing only' }).tap();
  await saveScreenshot('export-share-page-drawing-only');
});
