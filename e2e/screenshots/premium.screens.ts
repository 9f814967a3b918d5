import { getSubscribeButton, getSuccessHeading } from '../support/paywall';
import { getCurrentPage } from '../support/sketchbook';
import { expect, test } from './test';

test('from the free limit to Premium', async ({ app, saveScreenshot }) => {
  async function saveStateScreenshot(name: string, text: string | RegExp) {
    await expect(app.getText(text)).toBeVisible();
    await saveScreenshot(`premium-${name}`);
  }

  await app.loadSketchbook({ drawings: 27 });
  await expect(getCurrentPage(app)).toContainText('Our house');
  await saveStateScreenshot('remaining-pages', '3 free pages left');

  await app.loadSketchbook({ drawings: 3 });
  await app.setControl('Pause store requests', true);
  await app.getText(/^No free pages left/).tap();
  await saveStateScreenshot('paywall-loading', 'Getting prices…');

  await app.setControl('Store outcome', 'unreachable');
  await app.setControl('Pause store requests', false);
  await saveStateScreenshot('paywall-unreachable', 'Retry');

  await app.setControl('Store outcome', 'pending');
  await app.getButton('Retry').tap();
  await saveStateScreenshot('paywall', 'Yearly');

  await app.getButton('Restore purchases').tap();
  await saveStateScreenshot('paywall-nothing-to-restore', /^No Premium purchase/);

  await app.setControl('Pause store requests', true);
  await getSubscribeButton(app).tap();
  await saveStateScreenshot('paywall-purchasing', 'Waiting for the App Store…');

  await app.setControl('Pause store requests', false);
  await saveStateScreenshot('paywall-pending', /^Waiting for approval/);

  await app.runControl('Approve the pending purchase');
  await saveStateScreenshot('paywall-success', 'Welcome to Premium');
});

test('from a subscription to Lifetime', async ({ app, saveScreenshot }) => {
  await app.loadSketchbook({ drawings: 12 });
  await app.setPremium(true);
  await app.openLink('/settings');
  await expect(app.getText('Yearly')).toBeVisible();
  await saveScreenshot('premium-settings-subscription');

  await app.getButton('Switch to Lifetime').tap();
  await expect(app.getButton('Buy for $49.99')).toBeVisible();
  await saveScreenshot('premium-paywall-upgrade');

  await app.getButton('Buy for $49.99').tap();
  await expect(getSuccessHeading(app)).toBeVisible();
  await saveScreenshot('premium-paywall-cancel-subscription');

  await app.getButton('Continue').tap();
  await expect(app.getText('Yours for good')).toBeVisible();
  await saveScreenshot('premium-settings-lifetime');
});

test('a failed payment and a lapse', async ({ app, saveScreenshot }) => {
  await app.setPremium(true);
  await app.loadSketchbook({ drawings: 25 });
  await app.loadSketchbook({ artistName: 'Leo', drawings: 5 });
  await app.runControl('Start a grace period');
  await expect(app.getText('Your Premium payment failed')).toBeVisible();
  await saveScreenshot('premium-payment-failed');

  await app.openLink('/settings');
  await expect(app.getText('Your Premium payment failed')).toBeVisible();
  await saveScreenshot('premium-settings-payment-failed');

  await app.setPremium(false);
  await expect(app.getText(/^Premium ended on/)).toBeVisible();
  await saveScreenshot('premium-settings-ended');

  await app.restart();
  await expect(app.getText(/Premium ended/)).toBeVisible();
  await saveScreenshot('premium-ended');
});

test('the Paywall with few drawings and a long name', async ({ app, saveScreenshot }) => {
  await app.openLink('/paywall');
  await expect(getSubscribeButton(app)).toBeVisible();
  await saveScreenshot('premium-paywall-first-run');

  await app.loadSketchbook({ artistName: 'Maximiliana Wolfeschlegelsteinhausen', drawings: 2 });
  await expect(app.getText(/^Room for all that Maximiliana/)).toBeVisible();
  await saveScreenshot('premium-paywall-two-drawings');
});
