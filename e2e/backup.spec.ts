import { pickDirectory } from './support/directoryPicker';
import { getCurrentPage, getPageImage, openMenuItem } from './support/sketchbook';
import { selectExistingSketchbook } from './support/sync';
import { expect, test } from './support/test';

test('a free user backs up, reinstalls and restores at first run', async ({ app }) => {
  await app.loadSketchbook({ drawings: [{ title: 'Our house' }] });
  await openMenuItem(app, 'Settings');
  await app.getButton(/^Back up to Files/).tap();
  await pickDirectory(app);
  await expect(app.getToast()).toHaveText('Backed up 1 drawing.');
  await app.runControl('Remove downloads in Files');
  await app.openLink('/reset.html');

  await selectExistingSketchbook(app, 'In a backup');
  await pickDirectory(app, /^Cornersun Backup/);

  await expect(app.getToast()).toHaveText('Backup restored. 1 drawing added.');
  await expect(getCurrentPage(app)).toContainText('Our house');
  await expect(getPageImage(app)).toBeVisible();
});

test('restoring from a directory that is not a backup explains what to pick', async ({ app }) => {
  await app.loadSketchbook({ drawings: 0 });
  await openMenuItem(app, 'Settings');

  await app.getButton('Restore from a backup').tap();
  await pickDirectory(app);

  await expect(app.getAlert()).toContainText('isn’t a Cornersun backup');
});
