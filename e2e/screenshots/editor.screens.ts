import { getCornerHandle, getPreviewImage, openReadOnlyPage } from '../support/editor';
import { getCenter, startTouch } from '../support/touch';
import { expect, test } from './test';

const LONGEST_TITLE =
  'The very long dinosaur who ate all of the flowers in Grandma’s garden on Tuesday';

test('page detail', async ({ app, saveScreenshot }) => {
  const states = {
    default: {},
    empty: { title: '', note: '' },
    'longest-text': { title: LONGEST_TITLE, note: 'And then we all went home. '.repeat(74) },
    'right-to-left': { title: 'הפרפר שלי', note: 'הוא עף אל סבתא.', drawnAt: '2025-11-14' },
    'image-pending': { imagePath: null, thumbPath: null },
  };
  const { drawingIds } = await app.loadSketchbook({ drawings: Object.values(states) });

  for (const [index, state] of Object.keys(states).entries()) {
    await app.openLink(`/drawings/${drawingIds[index]}`);
    await expect(app.getText('Voice note')).toBeVisible();
    await saveScreenshot(`editor-detail-${state}`);
  }
});

test('zoom, rotation, deletion and missing drawings', async ({ app, saveScreenshot }) => {
  const { drawingIds } = await app.loadSketchbook({ drawings: 1 });
  await app.openLink(`/drawings/${drawingIds[0]}`);

  await app.getButton('View full screen').tap();
  await expect(app.page.getByRole('dialog')).toHaveCSS('opacity', '1');
  await saveScreenshot('editor-full-screen');
  await app.getButton('Close').tap();

  await app.getButton('Rotate').tap();
  await expect(getPreviewImage(app)).not.toHaveJSProperty('naturalWidth', 1400);
  await saveScreenshot('editor-rotated');

  await app.getButton('Re-crop').tap();
  await expect(getCornerHandle(app, 'Top left')).toBeVisible();
  await saveScreenshot('editor-crop-rotated');
  await app.getButton('Cancel').tap();

  await app.getButton('Delete').tap();
  await app.answerAlert('Delete');
  await expect(app.getToast()).toBeVisible();
  await app.openLink(`/drawings/${drawingIds[0]}`);
  await expect(app.getText('This drawing was deleted')).toBeVisible();
  await saveScreenshot('editor-deleted');

  await app.openLink('/drawings/unknown');
  await expect(app.getText('This drawing isn’t here')).toBeVisible();
  await saveScreenshot('editor-not-found');
});

test('moving to another artist', async ({ app, saveScreenshot }) => {
  const artistName = 'Maximiliana Alexandrina Rose';
  await app.setPremium(true);
  await app.loadSketchbook({ artistName, drawings: 0 });
  const { drawingIds } = await app.loadSketchbook({ drawings: 1 });
  await app.openLink(`/drawings/${drawingIds[0]}`);

  await app.getButton(/^Artist/).tap();
  await expect(app.getButton(artistName)).toBeInViewport({ ratio: 1 });
  await saveScreenshot('editor-artist-picker');

  await app.getButton(artistName).tap();
  await expect(app.page.getByRole('dialog')).toBeHidden();
  await expect(app.getToast()).toBeVisible();
  await expect(app.getButton(/^Artist/)).toContainText(artistName);
  await expect(app.page.getByRole('heading', { name: '1 of 1' })).toBeVisible();
  await app.getButton(/^Artist/).scrollIntoViewIfNeeded();
  await saveScreenshot('editor-moved');
});

test('read-only page', async ({ app, saveScreenshot }) => {
  await openReadOnlyPage(app);
  await expect(app.getButton('Rotate')).toBeDisabled();
  await saveScreenshot('editor-detail-read-only');
});

test('re-crop', async ({ app, saveScreenshot }) => {
  const { drawingIds } = await app.loadSketchbook({
    drawings: [
      { originalPath: 'originals/not-synced.jpg', imagePath: null, thumbPath: null },
      {},
      {},
      {},
    ],
  });
  await app.openLink(`/drawings/${drawingIds[0]}/crop`);
  await expect(app.getText('The photo isn’t here yet')).toBeVisible();
  await saveScreenshot('editor-crop-pending');

  await app.openLink(`/drawings/${drawingIds[3]}/crop`);
  await expect(getCornerHandle(app, 'Top left')).toBeVisible();
  await saveScreenshot('editor-crop');

  for (const position of ['Bottom right', 'Top left']) {
    const start = await getCenter(getCornerHandle(app, position));
    const touch = await startTouch(app.page, start);
    await touch.moveTo({ x: start.x - 2, y: start.y - 2 });
    await expect(app.page.getByTestId('magnifier')).toHaveCSS('opacity', '1');
    await saveScreenshot(`editor-crop-magnifier-${position.split(' ')[0].toLowerCase()}`);
    await touch.release();
  }
});
