import { openCapture, NO_PAPER_SWAP } from './support/capture';
import { getNoteField } from './support/editor';
import { buyPremium, getPaywallHeading } from './support/paywall';
import { getCurrentPage, openPageDetail, turnPage } from './support/sketchbook';
import { expect, test } from './support/test';
import {
  advanceRecording,
  getRecordButton,
  openRecordablePage,
  recordVoiceNote,
  selectVoiceNoteOption,
} from './support/voiceNotes';

test.describe('with Premium', () => {
  test.beforeEach(({ app }) => openRecordablePage(app));

  test('recording for 70 s stops at 60 s', { tag: '@acceptance-9' }, async ({ app }) => {
    await getRecordButton(app).tap();
    await expect(app.getButton('Stop recording')).toBeVisible();

    await app.page.clock.runFor(70_000);

    await expect(app.getText('1:00')).toBeVisible();
    await app.runInControlPanel(async (panel) => {
      await expect(panel.getByLabel('Latest voice note (ms)')).toHaveText(/^(59\d{3}|60000)$/);
    });
  });

  test('backgrounding keeps what was recorded', async ({ app }) => {
    await getRecordButton(app).tap();
    await advanceRecording(app, 5);

    await app.setVisibility('hidden');

    await expect(app.getText(/^0:[0-2]\d$/)).toBeVisible();
  });

  test('leaving the screen keeps what was recorded', async ({ app }) => {
    await getRecordButton(app).tap();
    await advanceRecording(app, 5);

    await app.getButton('Back').tap();

    await expect(getCurrentPage(app).locator(app.getButton('Listen'))).toContainText(/0:[0-2]\d/);
  });

  test('changing the page saves the recording to the page where it began', async ({ app }) => {
    await getRecordButton(app).tap();
    await advanceRecording(app, 5);

    await app.getButton('Next page').tap();
    await expect(getRecordButton(app)).toBeVisible();
    await app.getButton('Previous page').tap();

    await expect(app.getButton('Play voice note')).toBeVisible();
  });

  test('a recording survives a lapse and a closed Paywall until the user decides', async ({
    app,
  }) => {
    await getRecordButton(app).tap();
    await advanceRecording(app, 5);
    await app.setPremium(false);
    await app.getButton('Stop recording').tap();
    await app.answerAlert('Retry');
    await app.getButton('Close').tap();

    await app.answerAlert('Retry');
    await buyPremium(app);

    await expect(app.getText(/^0:[0-2]\d$/)).toBeVisible();
  });

  test('turning the page stops playback', async ({ app }) => {
    await recordVoiceNote(app, 45);
    await app.getButton('Back').tap();
    await app.getButton('Listen').tap();
    await expect(app.getButton('Pause')).toBeVisible();

    await turnPage(app, 'forward');
    await turnPage(app, 'backward');

    // A retrying assertion would also pass when the note reaches its end.
    expect(await app.getButton('Listen').isVisible()).toBe(true);
  });

  test('recording again replaces the note', async ({ app }) => {
    await recordVoiceNote(app, 5);

    await selectVoiceNoteOption(app, 'Record again');
    await app.answerAlert('Record');
    await advanceRecording(app, 40);
    await app.getButton('Stop recording').tap();

    await expect(app.getText(/^0:[45]\d$/)).toBeVisible();
  });

  test('a note is deleted after confirmation', async ({ app }) => {
    await recordVoiceNote(app, 5);

    await selectVoiceNoteOption(app, 'Delete voice note');
    await app.answerAlert('Delete');

    await expect(getRecordButton(app)).toBeVisible();
  });

  test('a note whose audio never arrives can be deleted', async ({ app }) => {
    await recordVoiceNote(app, 5);
    await app.runControl('Delete the audio files, as if not synced yet');
    await app.restart();
    await openPageDetail(app);

    await app.getButton(/isn’t on this device.*Delete voice note$/).tap();
    await app.answerAlert('Delete');

    await expect(getRecordButton(app)).toBeVisible();
  });

  test('a note still plays after Premium ends', async ({ app }) => {
    await recordVoiceNote(app, 30);
    await app.setPremium(false);

    await app.getButton('Play voice note').tap();

    await expect(app.page.getByRole('progressbar')).not.toHaveAttribute('aria-valuenow', '0');
  });

  test('a denied microphone is explained, with a link to Settings', async ({ app }) => {
    await app.setControl('Microphone permission', 'undetermined');

    await getRecordButton(app).tap();
    await app.answerAlert('Don’t Allow');

    await expect(app.getButton(/^The microphone is off.*Open Settings$/)).toBeVisible();
  });
});

test.describe('after a shot', () => {
  test.beforeEach(({ app }) => app.loadSketchbook({ drawings: 0 }));

  test('Tell me about it records on the second tap, and Back returns to the camera', async ({
    app,
  }) => {
    await app.setPremium(true);
    await openCapture(app, { ...NO_PAPER_SWAP, 'Microphone permission': 'granted' });

    await app.getButton('Tell me about it').tap();
    await expect(app.getText(/^0:5[0-8] left$/)).toBeVisible();
    await app.getButton('Back').tap();
    await app.getButton('Done').tap();

    await expect(app.getButton('Listen')).toBeVisible();
  });

  test('Add the story focuses the story without Premium', async ({ app }) => {
    await openCapture(app, NO_PAPER_SWAP);

    await app.getButton('Add the story').tap();

    await expect(getNoteField(app)).toBeFocused();
  });
});

test('the locked row opens the Paywall', async ({ app }) => {
  await app.loadSketchbook({ drawings: 1 });
  await openPageDetail(app);

  await app.getButton(/^Voice note/).tap();

  await expect(getPaywallHeading(app)).toBeVisible();
});
