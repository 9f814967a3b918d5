import {
  getCurrentPage,
  getPageCounter,
  openArtistSwitcher,
  turnPage,
} from '../support/sketchbook';
import { startTouch } from '../support/touch';
import { expect, test } from './test';

test('empty sketchbook and its sheets', async ({ app, saveScreenshot }) => {
  await app.loadSketchbook({ drawings: 0 });
  await expect(app.getText('No drawings yet')).toBeVisible();
  await saveScreenshot('sketchbook-empty');

  await app.getButton('Menu').tap();
  await saveScreenshot('sketchbook-menu');
  await app.getButton('Close').tap();

  await openArtistSwitcher(app);
  await saveScreenshot('sketchbook-switcher-free');
});

test('pages', async ({ app, page, saveScreenshot }) => {
  await app.loadSketchbook({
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
    ],
  });
  await expect(getCurrentPage(app).getByRole('img').first()).toBeVisible();
  await saveScreenshot('sketchbook-page-landscape');
  await turnPage(app);
  await saveScreenshot('sketchbook-page-portrait');

  const { x, y, width } = (await getCurrentPage(app).boundingBox())!;
  const touch = await startTouch(page, { x: x + width * 0.9, y: y + 100 });
  await touch.moveTo({ x: x + width * 0.4, y: y + 100 });
  await saveScreenshot('sketchbook-turning');
  await touch.moveTo({ x, y: y + 100 });
  await touch.release();
  await expect(getPageCounter(app)).toHaveText('3 of 5');

  await turnPage(app);
  await saveScreenshot('sketchbook-page-longest-text');
  await turnPage(app);
  await saveScreenshot('sketchbook-page-downloading');
  await turnPage(app, 'backward');
  await turnPage(app, 'backward');
  await saveScreenshot('sketchbook-page-check-crop');
});

test('read-only artist', async ({ app, saveScreenshot }) => {
  await app.setPremium(true);
  await app.loadSketchbook({ drawings: 3 });
  await app.loadSketchbook({ artistName: 'Maximiliana Wilhelmina Featherstonehaugh', drawings: 1 });
  await app.setPremium(false);
  await expect(getPageCounter(app)).toHaveText('1 of 1');
  await expect(getCurrentPage(app).getByRole('img').first()).toBeVisible();
  await saveScreenshot('sketchbook-read-only');

  await openArtistSwitcher(app);
  await saveScreenshot('sketchbook-switcher-read-only');
});
