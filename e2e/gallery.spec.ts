import { switchArtist } from './support/artists';
import {
  chooseGalleryOption,
  chooseSelectionOption,
  dragThumbnail,
  expectThumbnailTitles,
  getFilterTab,
  getPeriodButton,
  getThumbnail,
  getThumbnails,
  openGallery,
  searchGallery,
  selectThumbnails,
  startThumbnailDrag,
  swipeThumbnails,
} from './support/gallery';
import { getCurrentPage, getPageCounter, turnPage } from './support/sketchbook';
import { expect, test } from './support/test';
import { getCenter, startTouch } from './support/touch';

const SIX_PAGES = ['A', 'B', 'C', 'D', 'E', 'F'].map((title) => ({ title, favorite: false }));

test(
  'page 5 dragged to the first slot is the first page, also after a restart',
  { tag: '@acceptance-6' },
  async ({ app }) => {
    await app.loadSketchbook({ drawings: SIX_PAGES });
    await openGallery(app);

    await dragThumbnail(app, 4, 0);
    await app.getButton('Done').tap();
    await app.getButton('Back').tap();

    await turnPage(app, 'backward');
    await expect(getPageCounter(app)).toHaveText('1 of 6');
    await expect(getCurrentPage(app).getByText('E', { exact: true })).toBeVisible();
    await app.restart();
    await openGallery(app);
    await expectThumbnailTitles(app, ['E', 'A', 'B', 'C', 'D', 'F']);
  },
);

test(
  'Favorites shows only the 2 starred drawings of 6',
  { tag: '@acceptance-7' },
  async ({ app }) => {
    await app.loadSketchbook({ drawings: SIX_PAGES });
    await getCurrentPage(app).locator(app.getButton('Add to favorites')).tap();
    await turnPage(app);
    await getCurrentPage(app).locator(app.getButton('Add to favorites')).tap();
    await openGallery(app);

    await getFilterTab(app, 'Favorites 2').tap();

    await expectThumbnailTitles(app, ['A', 'B']);
  },
);

test('tapping a search result opens its page', async ({ app }) => {
  await app.loadSketchbook({ drawings: 6 });
  await openGallery(app);
  await searchGallery(app, 'FLOWERS');
  await expectThumbnailTitles(app, ['Spotty']);

  await getThumbnail(app, 'Spotty').tap();

  await expect(getPageCounter(app)).toHaveText('5 of 6');
});

test('a long press lifts the pressed drawing when All opens scrolled', async ({ app }) => {
  const drawings = Array.from({ length: 50 }, (_, index) => ({ title: `Page ${index + 1}` }));
  const { drawingIds } = await app.loadSketchbook({ drawings });
  await app.openLink(`/all?drawingId=${drawingIds[32]}`);

  await startTouch(app.page, await getCenter(getThumbnail(app, 'Page 33')));

  await expect(app.page.getByTestId('drag-preview').getByAltText('Page 33')).toBeVisible();
});

test('Cancel discards the moves', async ({ app }) => {
  await app.loadSketchbook({ drawings: SIX_PAGES });
  await openGallery(app);
  await dragThumbnail(app, 0, 2);
  await expectThumbnailTitles(app, ['B', 'C', 'A', 'D', 'E', 'F']);

  await app.getButton('Cancel').tap();

  await expectThumbnailTitles(app, ['A', 'B', 'C', 'D', 'E', 'F']);
});

test('a failed save keeps the moves for another try', async ({ app }) => {
  await app.loadSketchbook({ drawings: SIX_PAGES });
  await openGallery(app);
  await dragThumbnail(app, 0, 2);
  await app.setControl('Disk is full', true);

  await app.getButton('Done').tap();

  await expect(app.getToast()).toContainText('There isn’t enough space');
  await expectThumbnailTitles(app, ['B', 'C', 'A', 'D', 'E', 'F']);
  await expect(app.getButton('Done')).toBeEnabled();
});

test('a drawing held at the bottom edge scrolls past unmounted rows to the end', async ({
  app,
}) => {
  await app.loadSketchbook({
    drawings: [{ title: 'Dragged' }, ...Array(58).fill({}), { title: 'Last' }],
  });
  await openGallery(app);

  const touch = await startThumbnailDrag(app, 0);
  await touch.moveTo({ x: 330, y: 835 });
  await expect(getThumbnail(app, 'Last')).toBeInViewport({ ratio: 1 });
  await touch.release();

  await expect(getThumbnail(app, 'Dragged')).toHaveAccessibleName(/Page 60 of 60$/);
  expect(await getThumbnails(app).count()).toBeLessThan(40);
});

test('Date applies to every drawing in a swiped range', async ({ app }) => {
  await app.loadSketchbook({ drawings: SIX_PAGES });
  await openGallery(app);
  await app.getButton('Select').tap();

  await swipeThumbnails(app, 2, 4);
  await app.getButton('Date').tap();
  await app.pickDate('March', 5, 2021);

  await expect(app.getToast()).toContainText('3 drawings dated Mar 5, 2021.');
  for (const title of ['C', 'D', 'E']) {
    await expect(getThumbnail(app, title)).toHaveAccessibleName(/Mar 5, 2021/);
  }
});

test('Sort by date drawn moves earlier drawings to the front in their page order', async ({
  app,
}) => {
  await app.loadSketchbook({
    drawings: [
      { title: 'A', drawnAt: '2022-01-01' },
      { title: 'B', drawnAt: '2022-02-01' },
      { title: 'C', drawnAt: '2021-03-05' },
      { title: 'D', drawnAt: '2021-03-05' },
      { title: 'E', drawnAt: '2021-03-05' },
      { title: 'F', drawnAt: '2022-03-01' },
    ],
  });
  await openGallery(app);

  await chooseGalleryOption(app, 'Sort by date drawn');

  await expectThumbnailTitles(app, ['C', 'D', 'E', 'A', 'B', 'F']);
});

test('Undo returns a sorted sketchbook to its previous order', async ({ app }) => {
  await app.loadSketchbook({
    drawings: [{ title: 'New' }, { title: 'Old', drawnAt: '2020-01-01' }],
  });
  await openGallery(app);
  await chooseGalleryOption(app, 'Sort by date drawn');
  await expectThumbnailTitles(app, ['Old', 'New']);

  await app.getButton('Undo').tap();

  await expectThumbnailTitles(app, ['New', 'Old']);
});

test('selected drawings move to another artist', async ({ app }) => {
  await app.setPremium(true);
  await app.loadSketchbook({ drawings: 1 });
  await app.loadSketchbook({ artistName: 'Leo', drawings: SIX_PAGES });
  await openGallery(app);
  await selectThumbnails(app, ['D', 'B']);

  await chooseSelectionOption(app, 'Move to Mia’s sketchbook');

  await expectThumbnailTitles(app, ['A', 'C', 'E', 'F']);
  await app.restart();
  await switchArtist(app, 'Mia');
  await openGallery(app);
  await expectThumbnailTitles(app, ['Our house', 'B', 'D']);
});

test('a tap in Check crop opens Re-crop', async ({ app }) => {
  await app.loadSketchbook({ drawings: [{}, { needsReview: true }, {}] });
  await openGallery(app);
  await getFilterTab(app, 'Check crop 1').tap();
  await expectThumbnailTitles(app, ['To the moon']);

  await getThumbnail(app, 'To the moon').tap();

  await expect(app.page).toHaveURL(/\/crop\?review=true$/);
});

test('Accept all empties Check crop', async ({ app }) => {
  await app.loadSketchbook({ drawings: [{}, { needsReview: true }, { needsReview: true }] });
  await openGallery(app);
  await getFilterTab(app, 'Check crop 2').tap();

  await app.getButton('Accept all').tap();

  await expect(app.getText('Every crop is checked')).toBeVisible();
});

test('an age, Favorites and a search survive opening a result', async ({ app }) => {
  await app.loadSketchbook({
    birthday: '2019-01-10',
    drawings: [
      { title: 'Small dinosaur', drawnAt: '2023-06-01', favorite: true },
      { title: 'Big dinosaur', drawnAt: '2024-06-01', favorite: true },
      { title: 'Blue dinosaur', drawnAt: '2024-06-01', favorite: false },
      { title: 'Cat', drawnAt: '2024-06-01', favorite: true },
    ],
  });
  await openGallery(app);
  await getPeriodButton(app, 'Age 5').tap();
  await getFilterTab(app, 'Favorites').tap();
  await searchGallery(app, 'dinosaurs');
  await getThumbnail(app, 'Big dinosaur').tap();

  await openGallery(app);

  await expectThumbnailTitles(app, ['Big dinosaur']);
});

test('a link with a month shows the drawings of that month', async ({ app }) => {
  await app.loadSketchbook({ drawings: [{}, { title: 'Spring', drawnAt: '2024-03-05' }] });

  await app.openLink('/all?month=2024-03');

  await expectThumbnailTitles(app, ['Spring']);
});

test('Star clears the selection', async ({ app }) => {
  await app.loadSketchbook({ drawings: SIX_PAGES });
  await openGallery(app);
  await selectThumbnails(app, ['A', 'B']);

  await app.getButton('Star').tap();

  await expect(app.getText('0 selected')).toBeVisible();
});

test('a drag ends the Undo of a sort', async ({ app }) => {
  await app.loadSketchbook({ drawings: [{}, { drawnAt: '2020-01-01' }] });
  await openGallery(app);
  await chooseGalleryOption(app, 'Sort by date drawn');
  await expect(app.getButton('Undo')).toBeVisible();

  await startThumbnailDrag(app, 0);

  // A retrying assertion would also pass when the toast times out.
  expect(await app.getButton('Undo').count()).toBe(0);
});

test('Undo of a deletion in All returns the Sketchbook to its open page', async ({ app }) => {
  await app.loadSketchbook({ drawings: SIX_PAGES });
  await turnPage(app);
  await openGallery(app);
  await selectThumbnails(app, ['B', 'C']);
  await app.getButton('Delete').tap();
  await app.answerAlert('Delete');

  await app.getButton('Undo').tap();

  await app.getButton('Done').tap();
  await app.getButton('Back').tap();
  await expect(getPageCounter(app)).toHaveText('2 of 6');
});
