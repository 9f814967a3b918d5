import { openPageDetail } from '../support/sketchbook';
import { advanceRecording, getRecordButton, openRecordablePage } from '../support/voiceNotes';
import { expect, test } from './test';

test('voice note states', async ({ app, saveScreenshot }) => {
  async function saveRowScreenshot(name: string, text: string | RegExp) {
    await app.getText(text).evaluate((element) => element.scrollIntoView({ block: 'center' }));
    await saveScreenshot(`voice-notes-${name}`);
  }

  await app.loadSketchbook({ drawings: 0 });
  await openRecordablePage(app, 'Leo');
  await saveRowScreenshot('empty', 'Record a voice note');

  await getRecordButton(app).tap();
  await advanceRecording(app, 20);
  await app.page.clock.runFor(3000);
  await saveRowScreenshot('recording', 'Recording');

  await app.getButton('Stop recording').tap();
  await app.getButton('Play voice note').tap();
  await expect(app.getText(/^0:(?!00)\d\d \/ /)).toBeVisible();
  await app.page.clock.fastForward(7000);
  await saveRowScreenshot('playing', 'Voice note');

  await app.getButton('Record again').tap();
  await app.answerAlert('Record');
  await advanceRecording(app, 1);
  await app.page.clock.runFor(5000);
  await saveRowScreenshot('recording-again', 'Recording');
  await app.getButton('Cancel and keep the earlier voice note').tap();

  await app.setControl('Microphone permission', 'denied');
  await app.getButton('Record again').tap();
  await app.answerAlert('Record');
  await saveRowScreenshot('denied', 'The microphone is off');

  await app.getButton('Back').tap();
  await expect(app.getButton('Listen')).toBeVisible();
  await saveScreenshot('voice-notes-listen');

  await app.setPremium(false);
  await openPageDetail(app);
  await saveRowScreenshot('read-only', 'Voice note');

  await app.runControl('Delete the audio files, as if not synced yet');
  await app.restart();
  await openPageDetail(app);
  await saveRowScreenshot('pending', /hasn’t arrived/);
});

test('locked voice note row', async ({ app, saveScreenshot }) => {
  await app.loadSketchbook({ drawings: 1 });
  await openPageDetail(app);
  await app.getButton(/^Voice note/).scrollIntoViewIfNeeded();
  await saveScreenshot('voice-notes-locked');
});
