import { openArtistSwitcher } from '../support/artists';
import { getCurrentPage, getPageCounter, turnPage } from '../support/sketchbook';
import { startTouch } from '../support/touch';
import { expect, test } from './test';

test('empty sketchbook and its sheets', async ({ app, saveScreenshot }) => {
  await app.loadSketchbook({ drawings: 0 });
  await expect(app.getText('No drawings yet')).toBeVisible();
  await saveScreenshot('sketchbook-empty');

  await app.getButton('Menu').tap();
  await saveScreenshot('sketchbook-menu');
  await app.getButton('Close').tap({ position: { x: 10, y: 10 } });

  await openArtistSwitcher(app);
  await saveScreenshot('sketchbook-switcher-free');
});

test('pages', async ({ app, page, saveScreenshot }) => {
  const { drawingIds } = await app.loadSketchbook({
    drawings: [
      {},
      {},
      { title: '', note: '', needsReview: true },
      {
        title: 'The butterfly who flew all the way to Grandma’s house and back before breakfast',
        note: 'She has one wing for going and one for coming home. '.repeat(20),
        drawnAt: '2025-03-04',
      },
      { imagePath: null, thumbPath: null, voiceNoteId: 'not-synced', needsReview: true },
      { title: '', note: '' },
    ],
  });
  const names = ['landscape', 'portrait', 'check-crop', 'longest-text', 'downloading', 'untitled'];
  for (const [index, name] of names.entries()) {
    await app.openLink(`/?drawingId=${drawingIds[index]}`);
    await expect(getPageCounter(app)).toHaveText(new RegExp(`${index + 1}.* of`));
    await getCurrentPage(app).first().tap({ trial: true });
    await saveScreenshot(`sketchbook-page-${name}`);
  }

  await turnPage(app, 'backward');
  const { width, height } = page.viewportSize()!;
  const touch = await startTouch(page, { x: width * 0.2, y: height / 2 });
  await touch.moveTo({ x: width * 0.45, y: height / 2 });
  await saveScreenshot('sketchbook-turning-early');
  await touch.moveTo({ x: width * 0.9, y: height / 2 });
  await saveScreenshot('sketchbook-turning-late');
});

test('shelf and toast', async ({ app, saveScreenshot }) => {
  await app.setPremium(true);
  await app.loadSketchbook({ drawings: 8 });
  await app.loadSketchbook({ artistName: 'Leo', drawings: 1 });
  await app.loadSketchbook({ artistName: 'Ava', drawings: 5 });
  const switcher = await openArtistSwitcher(app);
  await expect(switcher.locator('img')).toHaveCount(3);
  await saveScreenshot('sketchbook-switcher');
  await app.getButton('Close').tap({ position: { x: 10, y: 10 } });

  await getCurrentPage(app).first().tap();
  await app.getButton('Delete').tap();
  await app.answerAlert('Delete');
  await expect(getPageCounter(app)).toContainText('of 4');
  await expect(app.getButton('Undo')).toBeEnabled();
  await saveScreenshot('sketchbook-toast');
});

test('read-only artist', async ({ app, saveScreenshot }) => {
  await app.setPremium(true);
  await app.loadSketchbook({ drawings: 3 });
  await app.loadSketchbook({ artistName: 'Maximiliana Wilhelmina Featherstonehaugh', drawings: 1 });
  await app.setPremium(false);
  await expect(getPageCounter(app)).toHaveText('1 of 1');
  await expect(getCurrentPage(app).getByRole('img').first()).toBeVisible();
  await saveScreenshot('sketchbook-read-only');

  const switcher = await openArtistSwitcher(app);
  await expect(switcher.locator('img')).toHaveCount(2);
  await saveScreenshot('sketchbook-switcher-read-only');
});
