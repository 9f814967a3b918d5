import { getVersionsRow, replaceBackedUpStory } from '../support/versions';
import { openRecordablePage, recordVoiceNote, selectVoiceNoteOption } from '../support/voiceNotes';
import { expect, test } from './test';

test('Earlier versions', async ({ app, saveScreenshot }) => {
  await openRecordablePage(app);
  await recordVoiceNote(app, 24);
  await selectVoiceNoteOption(app, 'Delete voice note');
  await app.answerAlert('Delete');
  await getVersionsRow(app).scrollIntoViewIfNeeded();
  await saveScreenshot('versions-row');

  await app.getButton('Back').tap();
  await replaceBackedUpStory(app, 'It is our house.');
  await getVersionsRow(app).tap();
  await app.getButton('Play this voice note').tap();
  await expect(app.getButton('Stop this voice note')).toContainText('0:21');
  await saveScreenshot('versions-sheet');
});
