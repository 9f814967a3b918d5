import { getCurrentPage } from '../support/sketchbook';
import { recordVoiceNote } from '../support/voiceNotes';
import { expect, test } from './test';

test('Look together', async ({ app, page, saveScreenshot }) => {
  await page.clock.install();
  await app.restart();
  await app.setPremium(true);
  await app.setControl('Microphone permission', 'granted');
  const longStory = 'She has one wing for going and one for coming home. '.repeat(20);
  await app.loadSketchbook({ drawings: [{}, {}, { title: '', note: '' }, { note: longStory }] });
  await getCurrentPage(app).first().tap();
  await recordVoiceNote(app, 24);
  await app.getButton('Back').tap();
  await app.getButton('Listen').tap({ trial: true });
  await saveScreenshot('sketchbook-page-voice-note');

  await app.getButton('Look together').tap();
  await app.getButton('Play voice note').tap({ trial: true });
  await saveScreenshot('look-together-voice-note');

  const image = page.getByTestId('look-together').getByRole('img', { name: /./ }).last();
  for (const name of ['portrait', 'untitled', 'longest-text']) {
    const previousSource = await image.getAttribute('src');
    await app.getButton('Next page').tap();
    await expect(image).not.toHaveAttribute('src', previousSource!);
    await (await image.elementHandle())!.waitForElementState('stable');
    await saveScreenshot(`look-together-${name}`);
  }
});
