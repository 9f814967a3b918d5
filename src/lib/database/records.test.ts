import { createTestServices } from '@dev/testing/createTestServices';
import { addTestArtist, addTestDrawing, addTestDrawings } from '@dev/testing/fixtures';

import { getDrawings } from '@/features/drawings';

import { findRecord, updateRecord, updateRecords } from './records';

async function updateDrawingSavedAt1000(now, fields) {
  const services = createTestServices();
  const artist = await addTestArtist(services);
  services.clock.now = 1000;
  const drawing = await addTestDrawing(services, artist.id);
  services.clock.now = now;

  return services.database.write(async (transaction) => {
    await updateRecord(transaction, 'drawings', drawing, fields);
    return findRecord(transaction, 'drawings', drawing.id);
  });
}

test('changes the timestamps of the written fields only', async () => {
  const drawing = await updateDrawingSavedAt1000(5000, { favorite: true });

  expect(drawing.fieldUpdatedAt).toMatchObject({ favorite: 5000, note: 1000 });
});

test('advances the timestamp when the clock has moved back', async () => {
  const drawing = await updateDrawingSavedAt1000(200, { favorite: true });

  expect(drawing.fieldUpdatedAt.favorite).toBe(1001);
});

test('keeps updatedAt when only a derived field changes', async () => {
  const drawing = await updateDrawingSavedAt1000(5000, { thumbPath: 'thumbnails/new.jpg' });

  expect(drawing.updatedAt).toBe(1000);
});

describe('updateRecords', () => {
  async function updateFirstTwoOfThreeDrawings(getFields) {
    const services = createTestServices();
    const artist = await addTestArtist(services);
    services.clock.now = 1000;
    const ids = await addTestDrawings(services, artist.id, 3);
    services.clock.now = 5000;

    return services.database.write(async (transaction) => {
      const drawings = await getDrawings(transaction, ids.slice(0, 2));
      await updateRecords(transaction, 'drawings', drawings, getFields);
      return getDrawings(transaction, ids);
    });
  }

  test('writes its own value to each of the given records only', async () => {
    const drawings = await updateFirstTwoOfThreeDrawings((_, index) => ({ position: 10 + index }));

    expect(drawings.map(({ position }) => position)).toEqual([10, 11, 3]);
  });

  test('changes the timestamps of the written fields only', async () => {
    const [drawing] = await updateFirstTwoOfThreeDrawings(() => ({ favorite: true }));

    expect(drawing.fieldUpdatedAt).toMatchObject({ favorite: 5000, note: 1000 });
  });

  test.each([
    { favorite: true },
    { imagePath: null },
    { title: 'null' },
    { note: '"It’s a 🦖", she said.\n\\ {$.id}' },
  ])('stores %j unchanged', async (fields) => {
    const [drawing] = await updateFirstTwoOfThreeDrawings(() => fields);

    expect(drawing).toMatchObject(fields);
  });
});
