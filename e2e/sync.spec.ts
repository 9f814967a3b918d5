import type { App } from './support/App';
import { getNameField, openArtistSwitcher } from './support/artists';
import { getTitleField } from './support/editor';
import { buyPremium } from './support/paywall';
import { getCurrentPage, getPageImage, openMenuItem, openPageDetail } from './support/sketchbook';
import {
  assignCloudAccount,
  deleteCloudAccounts,
  enableSync,
  getSyncToggle,
  returnToForeground,
  selectExistingSketchbook,
} from './support/sync';
import { expect, test } from './support/test';
import { toggleSwitch } from './support/touch';

test.afterAll(deleteCloudAccounts);

async function editTitle(app: App, title: string) {
  await openPageDetail(app);
  await getTitleField(app).fill(title);
  await getTitleField(app).blur();
  await app.page.goBack();
  await expect(getCurrentPage(app)).toContainText(title);
}

test(
  'a title edited in airplane mode waits for a connection, then reaches the second device',
  { tag: '@acceptance-12' },
  async ({ app: phone, launchOtherDevice }) => {
    const tablet = await launchOtherDevice();
    await assignCloudAccount(phone, tablet);
    await phone.loadSketchbook({ drawings: [{ title: 'Our house' }] });
    await enableSync(phone);
    await tablet.setPremium(true);
    await selectExistingSketchbook(tablet, 'In iCloud');
    await expect(getCurrentPage(tablet)).toContainText('Our house');

    await phone.getButton('Back').tap();
    await phone.setControl('Airplane mode', true);
    await editTitle(phone, 'Grandma’s house');
    await openMenuItem(phone, 'Settings');
    await expect(phone.getText('Waiting for connection')).toBeVisible();
    await expect(phone.getText(/^1 change to send · Last synced/)).toBeVisible();

    await phone.setControl('Airplane mode', false);
    await expect(phone.getText('Up to date')).toBeVisible();
    await returnToForeground(tablet);
    await expect(getCurrentPage(tablet)).toContainText('Grandma’s house');
  },
);

test('a second device restores its purchase and receives the pages', async ({
  app: phone,
  launchOtherDevice,
}) => {
  const tablet = await launchOtherDevice();
  await assignCloudAccount(phone, tablet);
  await phone.loadSketchbook({ drawings: 1 });
  await enableSync(phone);
  await tablet.runControl('Add a purchase to restore');

  await selectExistingSketchbook(tablet, 'In iCloud');
  await tablet.getButton('Restore purchases').tap();

  await expect(getPageImage(tablet)).toBeVisible();
  await expect((await openArtistSwitcher(tablet)).getByRole('radio')).toHaveText([/Mia/]);
});

test.describe('on one device', () => {
  test.beforeEach(({ app }) => assignCloudAccount(app));

  test('first run reports that iCloud has no sketchbook', async ({ app }) => {
    await app.setPremium(true);

    await selectExistingSketchbook(app, 'In iCloud');

    await expect(app.getText('No sketchbook in iCloud yet')).toBeVisible();
  });

  test('backing out of the search at first run leaves sync off', async ({ app }) => {
    await app.setPremium(true);
    await selectExistingSketchbook(app, 'In iCloud');
    await app.getButton('Back').tap();
    await app.page.touchscreen.tap(195, 100);

    await getNameField(app).fill('Mia');
    await app.getButton('Start Mia’s sketchbook').tap();
    await openMenuItem(app, 'Settings');

    await expect(getSyncToggle(app)).not.toBeChecked();
  });

  test('the toggle does not slide back while sync starts', async ({ app }) => {
    await app.loadSketchbook({ drawings: 1 });
    await app.setPremium(true);
    await openMenuItem(app, 'Settings');

    expect(await toggleSwitch(getSyncToggle(app))).toBe(true);
  });

  test('the toggle opens the Paywall, and a purchase turns sync on', async ({ app }) => {
    await app.loadSketchbook({ drawings: 1 });
    await openMenuItem(app, 'Settings');

    await getSyncToggle(app).tap();
    await buyPremium(app);

    await expect(app.getText('Up to date')).toBeVisible();
  });

  test('the queue survives a restart', async ({ app }) => {
    await app.loadSketchbook({ drawings: 1 });
    await enableSync(app);
    await app.getButton('Back').tap();
    await app.setControl('Airplane mode', true);
    await editTitle(app, 'Cat');

    await app.openLink('/settings');

    await expect(app.getText(/^1 change to send/)).toBeVisible();
  });

  test('another account pauses sync until the parent agrees', async ({ app }) => {
    await app.loadSketchbook({ drawings: 1 });
    await enableSync(app);
    await app.setControl('iCloud account', 'secondary');
    await returnToForeground(app);
    await expect(app.getText('Sync is paused')).toBeVisible();

    await app.getButton('Sync with this account').tap();
    await app.answerAlert('Upload');

    await expect(app.getText('Up to date')).toBeVisible();
  });
});
