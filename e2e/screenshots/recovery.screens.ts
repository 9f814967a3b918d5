import { restartWithDatabaseFault } from '../support/recovery';
import { expect, test } from './test';

test('recovery', async ({ app, saveScreenshot }) => {
  await app.loadSketchbook({ drawings: 3 });
  await restartWithDatabaseFault(app, 'Delete the database and its snapshot');
  await expect(app.getButton('Repair sketchbook')).toBeVisible();
  await saveScreenshot('recovery-offer');

  await app.setControl('Disk is full', true);
  await app.getButton('Repair sketchbook').tap();
  await expect(app.getButton('Try again')).toBeVisible();
  await saveScreenshot('recovery-failed');

  await app.setControl('Disk is full', false);
  await app.getButton('Try again').tap();
  await expect(app.getText(/^\d of 3$/)).toBeVisible();
  await saveScreenshot('recovery-progress');

  await app.getButton('Continue').waitFor();
  await saveScreenshot('recovery-done');
});
