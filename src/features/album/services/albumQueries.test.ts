import { addTestDrawings, createTwoArtists, setRecordFields } from '@dev/testing/fixtures';

import { deleteDrawings } from '@/features/drawings';

import { readAlbumSelection } from './albumQueries';

async function createSketchbook(drawingCount) {
  const { services, mia, leo } = await createTwoArtists();
  const ids = await addTestDrawings(services, mia.id, drawingCount);
  const [otherArtistDrawingId] = await addTestDrawings(services, leo.id, 1);
  const readIds = async (source) =>
    (await services.database.read((context) => readAlbumSelection(context, mia.id, source))).ids;
  return { services, ids, otherArtistDrawingId, readIds };
}

test('selects the drawings of a year', async () => {
  const { services, ids, readIds } = await createSketchbook(3);
  await setRecordFields(services, 'drawings', ids[1], { drawnAt: '2024-12-31' });

  expect(await readIds({ year: 2024 })).toEqual([ids[1]]);
});

test('ignores the ids that are not in the sketchbook', async () => {
  const { services, ids, otherArtistDrawingId, readIds } = await createSketchbook(2);
  await deleteDrawings(services, [ids[0]]);

  expect(await readIds({ ids: [...ids, otherArtistDrawingId, 'unknown'] })).toEqual([ids[1]]);
});

test('leaves out the oldest drawing that is no favorite from a sketchbook of 301', async () => {
  const { services, ids, readIds } = await createSketchbook(301);
  await setRecordFields(services, 'drawings', ids[0], { favorite: true });

  expect(await readIds({})).toEqual([ids[0], ...ids.slice(2)]);
});
