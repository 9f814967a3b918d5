import { pickDirectory } from '../support/directoryPicker';
import { getCurrentPage, openMenuItem } from '../support/sketchbook';
import {
  assignCloudAccount,
  deleteCloudAccounts,
  enableSync,
  getSyncToggle,
  returnToForeground,
  selectExistingSketchbook,
} from '../support/sync';
import { expect, test } from './test';

test.beforeEach(({ app }) => assignCloudAccount(app));
test.afterAll(deleteCloudAccounts);

test('sync statuses', async ({ app, saveScreenshot }) => {
  async function saveStatusScreenshot(name: string, text: string | RegExp) {
    await returnToForeground(app);
    await expect(app.getText(text)).toBeVisible();
    await saveScreenshot(`sync-${name}`);
  }

  await app.loadSketchbook({ drawings: 6 });
  await app.setPremium(true);
  await app.setControl('iCloud condition', 'quotaExceeded');
  await openMenuItem(app, 'Settings');
  await saveStatusScreenshot('off', /^One sketchbook on/);
  await getSyncToggle(app).tap();
  await saveStatusScreenshot('quota-exceeded', /^iCloud is full/);
  await app.setControl('iCloud condition', 'slow');
  await app.getButton('Retry').tap();
  await saveStatusScreenshot('syncing', 'Syncing…');
  await app.setControl('iCloud condition', 'normal');
  await saveStatusScreenshot('up-to-date', 'Up to date');
  await app.setControl('Airplane mode', true);
  await saveStatusScreenshot('offline', 'Waiting for connection');
  await app.setControl('Airplane mode', false);
  await app.runControl('Delete the iCloud zone');
  await saveStatusScreenshot('zone-deleted', /^Your sketchbook was removed/);
  await app.setControl('iCloud account', 'signedOut');
  await saveStatusScreenshot('signed-out', 'Signed out of iCloud');
  await app.getButton('Back').tap();
  await expect(getCurrentPage(app)).toBeVisible();
  await saveScreenshot('sync-notice');
  await openMenuItem(app, 'Settings');
  await app.setControl('iCloud account', 'secondary');
  await saveStatusScreenshot('account-changed', /^This device now uses/);
  await app.getButton('Sync with this account').tap();
  await saveStatusScreenshot('account-confirmation', 'Upload to this iCloud account?');
  await app.answerAlert('Cancel');
  await app.setPremium(false);
  await saveStatusScreenshot('premium-ended', /^Premium has ended. Every drawing/);
});

test('existing sketchbook', async ({ app, saveScreenshot }) => {
  await app.getButton('I already have a sketchbook').tap();
  await expect(app.getText('Where is your sketchbook?')).toBeVisible();
  await saveScreenshot('existing-sketchbook-source');
  await app.getButton(/^In iCloud/).tap();
  await expect(app.getButton('Restore purchases')).toBeVisible();
  await saveScreenshot('existing-sketchbook-premium');

  await app.runControl('Add a purchase to restore');
  await app.setControl('Airplane mode', true);
  await app.getButton('Restore purchases').tap();
  await expect(app.getText('Waiting for connection')).toBeVisible();
  await saveScreenshot('existing-sketchbook-offline');
  await app.setControl('Airplane mode', false);
  await expect(app.getText('No sketchbook in iCloud yet')).toBeVisible();
  await expect(app.getToast()).toHaveCount(0);
  await saveScreenshot('existing-sketchbook-not-found');
  await app.setControl('iCloud condition', 'slow');
  await app.getButton('Check again').tap();
  await expect(app.getText('Looking in iCloud…')).toBeVisible();
  await saveScreenshot('existing-sketchbook-searching');
});

test('a page whose file has not arrived', async ({ app, launchOtherDevice, saveScreenshot }) => {
  const phone = await launchOtherDevice();
  await assignCloudAccount(app, phone);
  await phone.loadSketchbook({ drawings: 3 });
  await enableSync(phone);
  await app.page
    .context()
    .route('**/cloud/*/readFile', (route) =>
      route.fulfill({ json: { error: { code: 'notFound', message: 'injected' } } }),
    );

  await app.setPremium(true);
  await selectExistingSketchbook(app, 'In iCloud');
  await expect(getCurrentPage(app)).toBeVisible();
  await saveScreenshot('sync-page-placeholder');
  await openMenuItem(app, 'Settings');
  await expect(app.getText('Waiting for photos or voice notes')).toBeVisible();
  await saveScreenshot('sync-awaiting-files');
});

test('backup', async ({ app, saveScreenshot }) => {
  await app.loadSketchbook({ drawings: 100 });
  await openMenuItem(app, 'Settings');
  await app.getButton(/^Back up to Files/).tap();
  await pickDirectory(app);
  await expect(app.getText('Backing up')).toBeVisible();
  await saveScreenshot('backup-progress');
  await expect(app.getToast()).toBeVisible();
  await saveScreenshot('backup-saved');

  await app.runControl('Remove downloads in Files');
  await app.setControl('Airplane mode', true);
  await app.getButton('Restore from a backup').tap();
  await pickDirectory(app);
  await expect(app.getAlert()).toBeVisible();
  await saveScreenshot('backup-not-downloaded');
});
