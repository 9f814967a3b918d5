import type { App } from './support/App';
import { openArtistSwitcher } from './support/artists';
import {
  getNoteField,
  getPreviewImage,
  getTitleField,
  openFirstPage,
  openReadOnlyPage,
} from './support/editor';
import { createDeletedFields } from './support/gallery';
import { getCurrentPage, getPageCounter, getPageImage, openPageDetail } from './support/sketchbook';
import { expect, test } from './support/test';
import { dragTouch, getCenter } from './support/touch';

async function swipePreviewLeft(app: App) {
  const { x, y } = await getCenter(getPreviewImage(app));
  await dragTouch(app.page, { x: x + 100, y }, { x: x - 100, y });
}

async function getPreviewWidth(app: App) {
  return Math.round((await getPreviewImage(app).boundingBox())!.width);
}

test(
  'a changed drawn date changes the age on the page',
  { tag: '@acceptance-5' },
  async ({ app }) => {
    await app.loadSketchbook({ birthday: null, drawings: 1 });
    await openArtistSwitcher(app);
    await app.getButton('Edit Mia').tap();
    await app.getButton('Add birthday').tap();
    await app.pickDate('January', 10, 2020);
    await app.getButton('Save').tap();
    await openPageDetail(app);

    await app.getButton(/^Drawn/).tap();
    await app.pickDate('April', 15, 2024);
    await app.getButton('Back').tap();

    await expect(getCurrentPage(app)).toContainText('4 yrs 3 mo');
  },
);

test('a right-to-left note typed just before leaving is saved', async ({ app }) => {
  await openFirstPage(app);

  await getNoteField(app).fill('הוא עף אל סבתא');
  // Like the swipe back, this closes the screen without a blur.
  await app.page.goBack();

  await expect(getCurrentPage(app)).toContainText('הוא עף אל סבתא');
});

test('leaving with a note that cannot be saved asks before it is discarded', async ({ app }) => {
  await openFirstPage(app);
  await app.setControl('Disk is full', true);
  await getNoteField(app).fill('It can fly.');

  await app.page.goBack();

  await expect(app.getAlert()).toContainText('The story couldn’t be saved');
});

test('an emoji that is the 80th character of a title stays whole', async ({ app }) => {
  await app.loadSketchbook({ drawings: [{ title: '' }] });
  await openPageDetail(app);

  await getTitleField(app).fill(`${'a'.repeat(79)}👨‍👩‍👧🦕`);

  await expect(getTitleField(app)).toHaveValue(`${'a'.repeat(79)}👨‍👩‍👧`);
});

test('Add a title opens the page with the title focused', async ({ app }) => {
  await app.loadSketchbook({ drawings: [{ title: '' }] });

  await app.getButton('Add a title').tap();

  await expect(getTitleField(app)).toBeFocused();
});

test('Return in the title moves to the story', async ({ app }) => {
  await openFirstPage(app);

  await getTitleField(app).press('Enter');

  await expect(getNoteField(app)).toBeFocused();
});

test.describe('changing the page', () => {
  test.beforeEach(async ({ app }) => {
    await app.loadSketchbook({ drawings: [{ title: 'First' }, { title: 'Second' }] });
    await openPageDetail(app);
  });

  test('saves each title to the drawing that it was typed for', async ({ app }) => {
    await getTitleField(app).fill('Cat');
    await app.getButton('Next page').tap();
    await expect(getTitleField(app)).toHaveValue('Second');
    await getTitleField(app).fill('Whale');

    await app.getButton('Previous page').tap();
    await expect(getTitleField(app)).toHaveValue('Cat');
    await app.getButton('Next page').tap();
    await expect(getTitleField(app)).toHaveValue('Whale');
  });

  test('a swipe keeps the focus in the title', async ({ app }) => {
    await getTitleField(app).tap();

    await swipePreviewLeft(app);

    await expect(getTitleField(app)).toHaveValue('Second');
    await expect(getTitleField(app)).toBeFocused();
  });

  test('does not happen when a swipe pans the zoomed drawing', async ({ app }) => {
    const { x, y } = await getCenter(getPreviewImage(app));
    await app.page.mouse.dblclick(x, y);
    await expect.poll(() => getPreviewWidth(app)).toBe(855);

    await swipePreviewLeft(app);

    await expect.poll(async () => (await getCenter(getPreviewImage(app))).x).toBeLessThan(x - 100);
    await expect(getTitleField(app)).toHaveValue('First');
  });

  test('Back returns to the page that was shown last', async ({ app }) => {
    await app.getButton('Next page').tap();
    await expect(getTitleField(app)).toHaveValue('Second');

    await app.getButton('Back').tap();

    await expect(getCurrentPage(app)).toContainText('Second');
    await expect(getCurrentPage(app)).toBeInViewport({ ratio: 0.9 });
  });
});

test.describe('the Artist row', () => {
  test.beforeEach(async ({ app }) => {
    await app.setPremium(true);
    await app.loadSketchbook({ artistName: 'Leo', drawings: 1 });
    await openFirstPage(app);
    await app.getButton(/^Artist/).tap();
    await app.getButton('Leo').tap();
  });

  test('moves the drawing to the end of another sketchbook', async ({ app }) => {
    await expect(app.getButton(/^Artist/)).toContainText('Leo');
    await expect(app.page.getByRole('heading', { name: '2 of 2' })).toBeVisible();
    await app.getButton('Back').tap();

    await expect(getPageCounter(app)).toHaveText('2 of 2');
  });

  test('offers Undo after a move', async ({ app }) => {
    await app.getButton('Undo').tap();

    await expect(app.getButton(/^Artist/)).toContainText('Mia');
  });
});

test('a double tap zooms the drawing', async ({ app }) => {
  await openFirstPage(app);
  const { x, y } = await getCenter(getPreviewImage(app));

  await app.page.mouse.dblclick(x, y);

  await expect.poll(() => getPreviewWidth(app)).toBe(855);
});

test('Rotate turns a landscape page to portrait', async ({ app }) => {
  await openFirstPage(app);

  await app.getButton('Rotate').tap();
  await app.getButton('Back').tap();

  await expect
    .poll(() =>
      getPageImage(app).evaluate(
        (element: HTMLImageElement) => element.naturalWidth / element.naturalHeight,
      ),
    )
    .toBeCloseTo(0.75, 1);
});

test('Undo after Delete turns back to the undeleted page', async ({ app }) => {
  await app.loadSketchbook({ drawings: 3 });
  await openPageDetail(app);
  await app.getButton('Delete').tap();
  await app.answerAlert('Delete');
  await expect(getPageCounter(app)).toHaveText('1 of 2');

  await app.getButton('Undo').tap();

  await expect(getPageCounter(app)).toHaveText('1 of 3');
});

test('a link to a deleted drawing leads to Recently deleted', async ({ app }) => {
  const { drawingIds } = await app.loadSketchbook({ drawings: [createDeletedFields(0)] });

  await app.openLink(`/drawings/${drawingIds[0]}`);
  await app.getButton('Open Recently deleted').tap();

  await expect(app.page.getByRole('heading', { name: 'Recently deleted' })).toBeVisible();
});

test('a page of a read-only artist is marked as not editable', async ({ app }) => {
  await openReadOnlyPage(app);

  await expect(app.getText(/^Read-only/)).toBeVisible();
  await expect(getTitleField(app)).not.toBeEditable();
});
