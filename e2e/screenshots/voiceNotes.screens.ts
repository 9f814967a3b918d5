import { openPageDetail } from '../support/sketchbook';
import {
  advanceRecording,
  getRecordButton,
  openRecordablePage,
  selectVoiceNoteOption,
} from '../support/voiceNotes';
import { expect, test } from './test';

test('voice note states', async ({ app, saveScreenshot }) => {
  async function saveRowScreenshot(name: string, text: string | RegExp) {
    await expect(app.getText(text)).toBeVisible();
    await saveScreenshot(`voice-notes-${name}`);
  }

  await app.loadSketchbook({ drawings: 0 });
  await openRecordablePage(app, 'Leo');
  await saveRowScreenshot('empty', 'Record a voice note');

  await getRecordButton(app).tap();
  await advanceRecording(app, 20);
  await app.page.clock.runFor(3000);
  await saveRowScreenshot('recording', / left$/);

  await app.getButton('Stop recording').tap();
  await app.getButton('Play voice note').tap();
  await expect(app.page.getByRole('progressbar')).not.toHaveAttribute('aria-valuenow', '0');
  await app.page.clock.fastForward(7000);
  await saveRowScreenshot('playing', /^0:\d\d$/);

  await selectVoiceNoteOption(app, 'Record again');
  await app.answerAlert('Record');
  await advanceRecording(app, 1);
  await app.page.clock.runFor(5000);
  await saveRowScreenshot('recording-again', / left$/);
  await app.getButton('Cancel and keep the earlier voice note').tap();

  await app.setControl('Microphone permission', 'denied');
  await selectVoiceNoteOption(app, 'Record again');
  await app.answerAlert('Record');
  await saveRowScreenshot('denied', 'The microphone is off');

  await app.getButton('Back').tap();
  await expect(app.getButton('Listen')).toBeVisible();
  await saveScreenshot('voice-notes-listen');

  await app.setPremium(false);
  await openPageDetail(app);
  await saveRowScreenshot('read-only', /^0:\d\d$/);

  await app.runControl('Delete the audio files, as if not synced yet');
  await app.restart();
  await openPageDetail(app);
  await saveRowScreenshot('pending', /isn’t on this device/);
});

test('locked voice note row', async ({ app, saveScreenshot }) => {
  await app.loadSketchbook({ drawings: 1 });
  await openPageDetail(app);
  await expect(app.getButton(/^Voice note/)).toBeVisible();
  await saveScreenshot('voice-notes-locked');
});
