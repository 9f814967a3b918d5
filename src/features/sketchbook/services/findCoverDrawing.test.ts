import { createTestServices } from '@dev/testing/createTestServices';
import { addDrawingsWithFields, addTestArtist } from '@dev/testing/fixtures';

import { findCoverDrawing } from './findCoverDrawing';

test.each([
  ['the last page', [{}, {}], 1],
  ['a favorite before a later page', [{ favorite: true }, {}], 0],
  ['a checked crop before a favorite', [{}, { favorite: true, needsReview: true }], 0],
  ['no page whose image has not arrived', [{}, { thumbPath: null }], 0],
  ['no deleted page', [{}, { deleted: true }], 0],
])('returns %s', async (_description, pages, expectedIndex) => {
  const services = createTestServices();
  const artist = await addTestArtist(services);
  const ids = await addDrawingsWithFields(
    services,
    artist.id,
    pages.map((fields) => ({ favorite: false, ...fields })),
  );

  const drawing = await services.database.read((context) => findCoverDrawing(context, artist.id));

  expect(drawing.id).toBe(ids[expectedIndex]);
});
