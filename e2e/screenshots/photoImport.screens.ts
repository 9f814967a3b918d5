import { getCornerHandle } from '../support/editor';
import {
  OLDER_PHOTOS,
  PHOTO_WITHOUT_PAPER,
  pickFiles,
  pickSamplePhotos,
  RECENT_PHOTOS,
  selectSamplePhotos,
} from '../support/photoImport';
import { expect, test } from './test';

test('import', async ({ app, saveScreenshot }) => {
  await app.loadSketchbook({ drawings: 0 });
  await app.getButton('Import').tap();
  await selectSamplePhotos(app, [PHOTO_WITHOUT_PAPER, ...RECENT_PHOTOS, ...OLDER_PHOTOS]);
  await saveScreenshot('import-picker');

  await app.getButton('Add').tap();
  await expect(app.getText(/^\d of 6$/)).toBeVisible();
  await saveScreenshot('import-progress');

  await expect(app.getButton('Use dates')).toBeVisible();
  await saveScreenshot('import-older-dates');

  await app.answerAlert('Use dates');
  await expect(app.getToast()).toBeVisible();
  await saveScreenshot('import-summary');

  await app.getToast().locator(app.getButton('Check crop')).tap();
  await expect(getCornerHandle(app, 'Top left')).toBeVisible();
  await saveScreenshot('import-crop-review');
});

test('import failures', async ({ app, saveScreenshot }) => {
  await app.loadSketchbook({ drawings: 0 });
  await app.getButton('Import').tap();
  await pickFiles(app, [{ fileName: 'IMG_0412.JPG', bytes: Buffer.from('not an image') }]);
  await expect(app.getButton('OK')).toBeVisible();
  await saveScreenshot('import-unreadable');
  await app.answerAlert('OK');

  await app.setControl('Photos fail to download', true);
  await app.getButton('Import').tap();
  await pickSamplePhotos(app, RECENT_PHOTOS);
  await expect(app.getButton('OK')).toBeVisible();
  await saveScreenshot('import-download-failed');
});
