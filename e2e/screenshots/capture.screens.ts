import {
  getShotCounter,
  openCapture,
  NO_PAPER_SWAP,
  waitForFrames,
  waitForShotCount,
} from '../support/capture';
import { expect, test } from './test';

test('capture during the hold', async ({ app, saveScreenshot }) => {
  await app.page.clock.install();
  await app.restart();
  await app.loadSketchbook({ drawings: 0 });
  await openCapture(app, NO_PAPER_SWAP);
  await waitForShotCount(app, 1);

  await app.page.clock.pauseAt(Date.now() + 60_000);
  await app.runControl('Lay the next paper exactly on top');
  await app.page.clock.runFor(750);
  await expect(app.getText('Hold still…')).toBeVisible();
  await saveScreenshot('capture-holding');
});

test('capture session', async ({ app, saveScreenshot }) => {
  await app.loadSketchbook({ drawings: 0 });
  await openCapture(app, NO_PAPER_SWAP);
  await waitForShotCount(app, 1);
  await waitForFrames(app, 5);
  await saveScreenshot('capture-saved');

  await getShotCounter(app).tap();
  await expect(app.getButton('Discard')).toBeVisible();
  await saveScreenshot('capture-last-shot');
  await app.getButton('Discard').tap();
  await expect(app.getText('Discarded')).toBeVisible();
  await saveScreenshot('capture-discarded');

  await app.getButton('Drawn today').tap();
  await expect(app.getText('When did Mia draw these?')).toBeVisible();
  await saveScreenshot('capture-date');
  await app.pickDate('September', 28, 2024);

  await app.getButton('Turn the light on').tap();
  await app.setControl('Camera scene', 'no paper');
  await expect(app.getText('Try a more contrasting surface')).toBeVisible();
  await saveScreenshot('capture-no-paper');

  await app.setControl('Camera fault', 'no frames');
  await app.setControl('Camera scene', 'still paper');
  await expect(app.getText(/^Can’t auto capture/)).toBeVisible();
  await saveScreenshot('capture-no-frames');

  await app.page.getByRole('radio', { name: 'Manual' }).tap();
  await app.setControl('Camera fault', 'photo fails');
  await app.getButton('Take photo').tap();
  await expect(app.getText('This drawing wasn’t saved')).toBeVisible();
  await saveScreenshot('capture-photo-failed');

  await app.getButton('Capture it again').tap();
  await app.setControl('Camera fault', 'photo fills the disk');
  await app.getButton('Take photo').tap();
  await expect(app.getButton('Try saving again')).toBeVisible();
  await saveScreenshot('capture-save-failed');

  await app.getButton('Try saving again').tap();
  await expect(app.getText('It still couldn’t be saved')).toBeVisible();
  await saveScreenshot('capture-retry-failed');
});

test('capture with Premium', async ({ app, saveScreenshot }) => {
  await app.setPremium(true);
  await app.loadSketchbook({ artistName: 'Maximiliana-Josephine', drawings: 0 });
  await app.loadSketchbook({ drawings: 0 });
  await openCapture(app, NO_PAPER_SWAP);
  await expect(app.getButton('Tell me about it')).toBeVisible();
  await waitForFrames(app, 5);
  await saveScreenshot('capture-tell-me');

  await app.getButton('Mia’s sketchbook').tap();
  await expect(app.getText('Whose drawings are next?')).toBeVisible();
  await saveScreenshot('capture-artists');
  await app.getButton('Maximiliana-Josephine').tap();
  await expect(app.getText('Looks like the last one')).toBeVisible();
  await saveScreenshot('capture-similar');

  await app.setControl('Camera fault', 'photo is blurred');
  await app.runControl('Next paper');
  await waitForShotCount(app, 2);
  await waitForFrames(app, 5);
  await saveScreenshot('capture-blurred');

  await getShotCounter(app).tap();
  await expect(app.getButton('Rotate')).toBeVisible();
  await saveScreenshot('capture-shots');

  await app.setControl('Camera scene', 'no paper');
  await app.page.getByRole('dialog').getByRole('button', { name: 'Retake' }).tap();
  await expect(app.getText('Ready to retake')).toBeVisible();
  await saveScreenshot('capture-retake');

  await app.setControl('Camera state', 'inUse');
  await expect(app.getText('The camera is in use')).toBeVisible();
  await saveScreenshot('capture-interrupted');
});

test('capture without a camera', async ({ app, saveScreenshot }) => {
  await app.loadSketchbook({ drawings: 0 });
  await openCapture(app, { 'Camera permission': 'undetermined', 'Camera fault': 'unavailable' });
  await expect(app.getButton('Continue')).toBeVisible();
  await saveScreenshot('capture-permission');

  await app.getButton('Continue').tap();
  await app.answerAlert('Don’t Allow');
  await expect(app.getButton('Open Settings')).toBeVisible();
  await saveScreenshot('capture-denied');

  await app.setControl('Camera permission', 'granted');
  await app.setVisibility('visible');
  await expect(app.getText('The camera isn’t available')).toBeVisible();
  await saveScreenshot('capture-unavailable');
});

test('capture near the free limit', async ({ app, saveScreenshot }) => {
  await app.loadSketchbook({ drawings: 28 });
  await openCapture(app, NO_PAPER_SWAP);
  await waitForShotCount(app, 1);
  await waitForFrames(app, 5);
  await saveScreenshot('capture-last-free-page');

  await app.runControl('Next paper');
  await app.getButton('Close').tap();
  await expect(app.getButton('Get Premium')).toBeVisible();
  await saveScreenshot('capture-limit');
});

test('capture for a read-only artist', async ({ app, saveScreenshot }) => {
  await app.setPremium(true);
  await app.loadSketchbook({ drawings: 0 });
  await app.loadSketchbook({ artistName: 'Leo', drawings: 0 });
  await app.setPremium(false);
  await app.openLink('/capture');
  await app.getButton('Close').tap();
  await expect(app.getText('This sketchbook is read-only')).toBeVisible();
  await saveScreenshot('capture-read-only');
});
