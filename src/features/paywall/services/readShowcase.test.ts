import { createTestServices } from '@dev/testing/createTestServices';
import { addTestDrawings, createTwoArtists, setRecordFields } from '@dev/testing/fixtures';

import { setActiveArtist } from '@/features/artists';

import { readShowcase } from './readShowcase';

async function createSketchbook(drawingCount: number) {
  const { services, mia, leo } = await createTwoArtists();
  await addTestDrawings(services, leo.id, 1);
  await setActiveArtist(services, mia.id);
  return { services, drawingIds: await addTestDrawings(services, mia.id, drawingCount) };
}

test('has only the active artist’s drawings', async () => {
  const { services, drawingIds } = await createSketchbook(1);

  expect(await services.database.read(readShowcase)).toMatchObject({
    artistName: 'Mia',
    drawings: [{ id: drawingIds[0] }],
  });
});

test('starts with a favorite', async () => {
  const { services, drawingIds } = await createSketchbook(8);
  await setRecordFields(services, 'drawings', drawingIds[3], { favorite: true });

  const { drawings } = await services.database.read(readShowcase);

  expect(drawings.map(({ favorite }) => favorite)).toEqual([true, false, false, false, false]);
});

test('puts a Check crop photo last, even a favorite', async () => {
  const { services, drawingIds } = await createSketchbook(2);
  await setRecordFields(services, 'drawings', drawingIds[0], { favorite: true, needsReview: true });

  const { drawings } = await services.database.read(readShowcase);

  expect(drawings.map(({ needsReview }) => needsReview)).toEqual([false, true]);
});

test('omits a synced drawing that has no image yet', async () => {
  const { services, drawingIds } = await createSketchbook(1);
  await setRecordFields(services, 'drawings', drawingIds[0], { imagePath: null });

  expect((await services.database.read(readShowcase)).drawings).toEqual([]);
});

test('is empty before the first artist exists', async () => {
  expect(await createTestServices().database.read(readShowcase)).toEqual({
    artistName: null,
    drawings: [],
  });
});
