import {
  createDeletedFields,
  expectThumbnailTitles,
  getThumbnail,
  openGallery,
  openRecentlyDeleted,
  selectThumbnails,
} from './support/gallery';
import { getSharedFiles } from './support/shareSheet';
import { expect, test } from './support/test';

test('Undo brings deleted drawings back to their pages', async ({ app }) => {
  await app.loadSketchbook({ drawings: 3 });
  await openGallery(app);
  await selectThumbnails(app, ['Our house', 'All of us']);
  await app.getButton('Delete').tap();
  await app.answerAlert('Delete');
  await expectThumbnailTitles(app, ['To the moon']);

  await app.getButton('Undo').tap();

  await expectThumbnailTitles(app, ['Our house', 'To the moon', 'All of us']);
});

test('Restore returns a drawing to All', async ({ app }) => {
  await app.loadSketchbook({ drawings: [createDeletedFields(10), {}] });
  await openRecentlyDeleted(app);
  await getThumbnail(app, 'Our house').tap();

  await app.getButton('Restore').tap();

  await expect(app.getToast()).toHaveText('Drawing restored to Mia’s sketchbook.');
  await app.getButton('Back').tap();
  await expectThumbnailTitles(app, ['Our house', 'To the moon']);
});

test('Delete now removes a drawing from Recently deleted', async ({ app }) => {
  await app.loadSketchbook({ drawings: [createDeletedFields(1), createDeletedFields(2)] });
  await openRecentlyDeleted(app);
  await selectThumbnails(app, ['Our house']);

  await app.getButton('Delete now').tap();
  await app.answerAlert('Delete');

  await expectThumbnailTitles(app, ['To the moon']);
});

test('a deleted drawing can be shared', async ({ app }) => {
  await app.loadSketchbook({ drawings: [createDeletedFields(1)] });
  await openRecentlyDeleted(app);
  await getThumbnail(app, 'Our house').tap();

  await app.getButton('Share').tap();

  await expect(getSharedFiles(app)).toHaveText([/Our house\.jpg/]);
});

test('a launch purges the drawings that were deleted more than 30 days ago', async ({ app }) => {
  await app.loadSketchbook({ drawings: [createDeletedFields(31), createDeletedFields(29)] });

  await app.openLink('/recently-deleted');

  await expectThumbnailTitles(app, ['To the moon']);
  await expect(getThumbnail(app, 'To the moon')).toHaveText('1 day left');
});
