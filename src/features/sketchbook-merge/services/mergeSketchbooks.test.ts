import { setTestPremium } from '@dev/stand-ins/billing/nodeBilling';
import {
  addTestArtist,
  addTestDrawing,
  addTestDrawings,
  createTwoArtists,
  setPhotoAvatar,
  setRecordFields,
} from '@dev/testing/fixtures';
import { listArtistNames, listPageIds, readDocumentText, readDrawing } from '@dev/testing/queries';
import { createSyncedPair, syncDevices } from '@dev/testing/syncFixtures';

import { listArtists } from '@/features/artists';
import { deleteDrawings } from '@/features/drawings';

import { mergeSketchbooks, undoSketchbookMerge } from './mergeSketchbooks';

test('appends a read-only artist’s drawings without Premium', async () => {
  const { services, mia, leo } = await createTwoArtists();
  const leoIds = await addTestDrawings(services, leo.id, 2);
  const miaIds = await addTestDrawings(services, mia.id, 2);
  await setTestPremium(services, false);

  await mergeSketchbooks(services, leo.id, mia.id);

  expect(await listArtistNames(services)).toEqual(['Mia']);
  expect(await listPageIds(services, mia.id)).toEqual([...miaIds, ...leoIds]);
});

test('moves the drawings in Recently deleted too', async () => {
  const { services, mia, leo } = await createTwoArtists();
  const { id } = await addTestDrawing(services, leo.id);
  await deleteDrawings(services, [id]);

  await mergeSketchbooks(services, leo.id, mia.id);

  expect(await readDrawing(services, id)).toMatchObject({ artistId: mia.id, deleted: true });
});

test('Undo separates the sketchbooks without Premium', async () => {
  const { services, mia, leo } = await createTwoArtists();
  const leoIds = await addTestDrawings(services, leo.id, 2);
  await setRecordFields(services, 'artists', leo.id, { birthday: '2021-03-04' });
  await setTestPremium(services, false);

  await undoSketchbookMerge(services, await mergeSketchbooks(services, leo.id, mia.id));

  expect(await services.database.read(listArtists)).toMatchObject([
    { name: 'Mia', birthday: null },
    { name: 'Leo', birthday: '2021-03-04' },
  ]);
  expect(await listPageIds(services, leo.id)).toEqual(leoIds);
});

describe('a drawing dated by age, when the birthdays differ', () => {
  let services, drawing, merge;

  beforeEach(async () => {
    const { mia, leo, ...device } = await createTwoArtists();
    ({ services } = device);
    await setRecordFields(services, 'artists', mia.id, { birthday: '2020-01-20' });
    await setRecordFields(services, 'artists', leo.id, { birthday: '2020-01-10' });
    drawing = await addTestDrawing(services, leo.id);
    const drawnDate = { drawnAt: '2024-07-10', drawnPrecision: 'age' };
    await setRecordFields(services, 'drawings', drawing.id, drawnDate);
    merge = await mergeSketchbooks(services, leo.id, mia.id);
  });

  test('keeps its age', async () => {
    expect((await readDrawing(services, drawing.id)).drawnAt).toBe('2024-07-20');
  });

  test('gets its date back on Undo', async () => {
    await undoSketchbookMerge(services, merge);

    expect((await readDrawing(services, drawing.id)).drawnAt).toBe('2024-07-10');
  });
});

describe('two photo avatars, on another synced device', () => {
  let phone, tablet, merge;

  function readPhotos() {
    return Promise.all(
      ['older', 'newer'].map((name) => readDocumentText(tablet, `avatars/${name}.jpg`)),
    );
  }

  beforeEach(async () => {
    const { drawing, ...devices } = await createSyncedPair();
    ({ phone, tablet } = devices);
    await setPhotoAvatar(phone, drawing.artistId, 'avatars/older.jpg', 'older');
    const duplicate = await addTestArtist(phone, 'Mia Rose');
    await setPhotoAvatar(phone, duplicate.id, 'avatars/newer.jpg', 'newer');
    await syncDevices(phone, tablet);
    merge = await mergeSketchbooks(phone, duplicate.id, drawing.artistId);
    await syncDevices(phone, tablet);
  });

  test('only the newer one stays', async () => {
    expect(await readPhotos()).toEqual([null, 'newer']);
  });

  test('both return on Undo', async () => {
    await undoSketchbookMerge(phone, merge);
    await syncDevices(phone, tablet);

    expect(await readPhotos()).toEqual(['older', 'newer']);
  });
});
