import {
  getShotCounter,
  openCapture,
  NO_PAPER_SWAP,
  waitForFrames,
  waitForShotCount,
} from './support/capture';
import { calculateImageDifference } from './support/images';
import { buyPremium, getPaywallHeading } from './support/paywall';
import { pickSamplePhotos } from './support/photoImport';
import { getCurrentPage, getPageCounter, getPageImage, turnPage } from './support/sketchbook';
import { expect, test } from './support/test';

/** Twice the number of frames that an automatic shot needs. */
const OBSERVED_FRAME_COUNT = 18;

/** The first paper that the simulated camera shows. */
const FIRST_PAPER_PATH = require.resolve('../dev/samples/drawings/butterfly.jpg');

/** Fails for a page that is uncropped, skewed, stretched or rotated. */
async function expectPageToMatchFirstPaper(app) {
  const image = getPageImage(app);
  await expect(image).toBeVisible();
  const { width, height } = (await image.boundingBox())!;
  expect(width / height).toBeCloseTo(0.75, 1);
  // A correct crop differs by about 4, and one with a 3% margin of table by about 20.
  expect(await calculateImageDifference(image, FIRST_PAPER_PATH)).toBeLessThan(12);
}

test.describe('with an empty sketchbook', () => {
  test.beforeEach(({ app }) => app.loadSketchbook({ drawings: 0 }));

  test(
    'paper held for 10 s becomes one straightened, cropped page with no tap',
    { tag: '@acceptance-2' },
    async ({ app }) => {
      test.slow();
      await openCapture(app, { ...NO_PAPER_SWAP, 'Camera permission': 'undetermined' });
      await app.getButton('Continue').tap();
      await app.answerAlert('Allow');
      await waitForFrames(app, 100);
      await app.getButton('Done').tap();

      await expect(getPageCounter(app)).toHaveText('1 of 1');
      await expect(app.getButton('Check crop')).toHaveCount(0);
      await expectPageToMatchFirstPaper(app);
    },
  );

  test('a different drawing laid exactly on top gives one more shot', async ({ app }) => {
    await openCapture(app, NO_PAPER_SWAP);
    await waitForShotCount(app, 1);

    await app.runControl('Lay the next paper exactly on top');
    await waitForShotCount(app, 2);
    await app.getButton('Done').tap();

    await expect(getPageCounter(app)).toHaveText('1 of 2');
  });

  test('a hand that rests on captured paper gives no further shot', async ({ app }) => {
    await openCapture(app, NO_PAPER_SWAP);
    await waitForShotCount(app, 1);

    await app.setControl('Camera scene', 'resting hand');
    await expect(app.getText('Looks like the last one')).toBeVisible();
    await app.setControl('Camera scene', 'still paper');
    await waitForFrames(app, OBSERVED_FRAME_COUNT);
    await app.getButton('Done').tap();

    await expect(getPageCounter(app)).toHaveText('1 of 1');
  });

  test('reopening Capture over the last paper gives no further shot', async ({ app }) => {
    await openCapture(app, NO_PAPER_SWAP);
    await waitForShotCount(app, 1);
    await app.getButton('Done').tap();

    await openCapture(app);

    await expect(app.getText('Looks like the last one')).toBeVisible();
    await expect(getShotCounter(app)).toHaveCount(0);
  });

  test('Back from the story returns to the camera with no further shot', async ({ app }) => {
    await openCapture(app, NO_PAPER_SWAP);
    await app.getButton('Add the story').tap();

    await app.getButton('Back').tap();

    await expect(app.getText('Looks like the last one')).toBeVisible();
    await expect(getShotCounter(app)).toHaveText('1');
  });

  test('Retake replaces a blurred page', async ({ app }) => {
    await openCapture(app, { ...NO_PAPER_SWAP, 'Camera fault': 'photo is blurred' });
    await expect(app.getText('That shot looks blurry')).toBeVisible();
    await app.setControl('Camera fault', 'none');

    await app.getButton('Retake').tap();
    await expect(app.getButton('Add the story')).toBeVisible();
    await app.getButton('Done').tap();

    await expect(getPageCounter(app)).toHaveText('1 of 1');
  });

  test('an interrupted camera disables the shutter until it resumes', async ({ app }) => {
    await openCapture(app, { ...NO_PAPER_SWAP, 'Camera state': 'multitasking' });
    await expect(app.getText('The camera needs the whole screen')).toBeVisible();
    await expect(app.getButton('Take photo')).toBeDisabled();

    await app.setControl('Camera state', 'running');

    await waitForShotCount(app, 1);
  });

  test('moving paper gives no shot', async ({ app }) => {
    await openCapture(app, { 'Camera scene': 'moving paper' });
    await expect(app.getText('Hold still…')).toBeVisible();
    await waitForFrames(app, OBSERVED_FRAME_COUNT);
    await app.getButton('Done').tap();

    await expect(app.getText('No drawings yet')).toBeVisible();
  });

  test('only the shutter takes a shot while the frames are frozen', async ({ app }) => {
    await openCapture(app, { ...NO_PAPER_SWAP, 'Camera scene': 'moving paper' });
    await expect(app.getText('Hold still…')).toBeVisible();
    await app.setControl('Camera fault', 'frozen frames');
    await expect(app.getText(/^Can’t auto capture/)).toBeVisible();

    await app.getButton('Take photo').tap();
    await app.getButton('Done').tap();

    await expect(getPageCounter(app)).toHaveText('1 of 1');
  });

  test('12 shots and a restart without Done leave 12 pages', async ({ app }) => {
    test.slow();
    await openCapture(app);
    await waitForShotCount(app, 12);

    await app.restart();

    await expect(getPageCounter(app)).toHaveText(/ of 12$/);
  });

  test('paper whose save failed can be captured again', async ({ app }) => {
    await openCapture(app, { ...NO_PAPER_SWAP, 'Camera fault': 'photo fills the disk' });
    await expect(app.getText('Don’t throw the paper away yet.')).toBeVisible();

    await app.setControl('Camera fault', 'none');
    await app.setControl('Disk is full', false);
    await app.getButton('Capture it again').tap();

    await waitForShotCount(app, 1);
  });

  test('a discarded shot leaves no page', async ({ app }) => {
    await openCapture(app, NO_PAPER_SWAP);
    await getShotCounter(app).tap();
    await app.getButton('Discard').tap();
    await expect(app.getText(/^Discarded/)).toBeVisible();
    await app.getButton('Done').tap();

    await expect(app.getText('No drawings yet')).toBeVisible();
  });

  test('a manual shot gets the date chosen for the session', async ({ app }) => {
    await openCapture(app, { ...NO_PAPER_SWAP, 'Camera scene': 'no paper' });
    await app.page.getByRole('radio', { name: 'Manual' }).tap();
    await app.setControl('Camera scene', 'still paper');
    await app.getButton('Drawn today').tap();
    await app.pickDate('March', 4, 2024);

    await app.getButton('Take photo').tap();
    await app.getButton('Done').tap();

    await expect(getCurrentPage(app)).toContainText('Drawn Mar 4, 2024');
  });

  test('detection stops in the background and resumes in the foreground', async ({ app }) => {
    await openCapture(app, { ...NO_PAPER_SWAP, 'Camera scene': 'moving paper' });
    await expect(app.getText('Hold still…')).toBeVisible();
    await app.setVisibility('hidden');
    await app.setControl('Camera scene', 'still paper');
    await expect(app.getText('Hold the camera above a drawing')).toBeVisible();

    await app.setVisibility('visible');

    await waitForShotCount(app, 1);
  });

  test('a denied camera offers Open Settings and Import', async ({ app }) => {
    await openCapture(app, { 'Camera permission': 'denied' });
    await expect(app.getButton('Open Settings')).toBeVisible();

    await app.getButton('Import').tap();
    await pickSamplePhotos(app, ['Our house']);

    await expect(getPageCounter(app)).toHaveText('1 of 1');
  });

  test('an iPad held flat in landscape saves the page upright', async ({ app }) => {
    await app.page.setViewportSize({ width: 1180, height: 820 });
    await openCapture(app, NO_PAPER_SWAP);
    await waitForShotCount(app, 1);
    await app.getButton('Done').tap();

    await expectPageToMatchFirstPaper(app);
  });
});

test('three drawings add three pages saved today', { tag: '@acceptance-3' }, async ({ app }) => {
  await app.restartAtTime('2026-03-02T12:00:00Z');
  await app.loadSketchbook({ drawings: 2 });
  await openCapture(app, NO_PAPER_SWAP);
  await waitForShotCount(app, 1);
  await app.runControl('Next paper');
  await waitForShotCount(app, 2);
  await app.runControl('Next paper');
  await waitForShotCount(app, 3);

  await app.getButton('Done').tap();

  await expect(getPageCounter(app)).toHaveText('3 of 5');
  await expect(getCurrentPage(app)).toContainText('Saved Mar 2, 2026');
  await turnPage(app);
  await expect(getCurrentPage(app)).toContainText('Saved Mar 2, 2026');
  await turnPage(app);
  await expect(getCurrentPage(app)).toContainText('Saved Mar 2, 2026');
});

test('the artist chip chooses the sketchbook of the next shot', async ({ app }) => {
  await app.setPremium(true);
  await app.loadSketchbook({ drawings: 2 });
  await app.loadSketchbook({ artistName: 'Leo', drawings: 0 });
  await openCapture(app, NO_PAPER_SWAP);
  await waitForShotCount(app, 1);

  await app.getButton('Leo’s sketchbook').tap();
  await app.getButton('Mia').tap();
  await app.runControl('Next paper');
  await waitForShotCount(app, 2);
  await app.getButton('Done').tap();

  await expect(getPageCounter(app)).toHaveText('3 of 3');
});

test('a failed shot at the free limit offers only Premium, which saves it', async ({ app }) => {
  await app.setPremium(true);
  await app.loadSketchbook({ drawings: 30 });
  await openCapture(app, { ...NO_PAPER_SWAP, 'Camera fault': 'photo fills the disk' });
  await expect(app.getButton('Try saving again')).toBeVisible();
  await app.setControl('Disk is full', false);
  await app.setPremium(false);
  await expect(app.getButton('Capture it again')).toHaveCount(0);

  await app.getButton('Get Premium').tap();
  await buyPremium(app);

  await waitForShotCount(app, 1);
});

test('capture stops at the free limit and continues after a purchase', async ({ app }) => {
  await app.loadSketchbook({ drawings: 29 });
  await openCapture(app, NO_PAPER_SWAP);
  await expect(getPaywallHeading(app)).toBeVisible();

  await buyPremium(app);
  await expect(app.getText('Looks like the last one')).toBeVisible();
  await app.runControl('Next paper');
  await waitForShotCount(app, 2);
  await app.getButton('Done').tap();

  await expect(getPageCounter(app)).toHaveText('30 of 31');
});

test('a link to Capture at the free limit opens the Paywall, not the camera', async ({ app }) => {
  await app.loadSketchbook({ drawings: 30 });
  await app.setControl('Camera permission', 'granted');

  await app.openLink('/capture');

  await expect(getPaywallHeading(app)).toBeVisible();
  await app.getButton('Close').tap();
  await expect(app.page.getByRole('heading', { name: 'No free pages left' })).toBeVisible();
});
