import { createTestServices } from '@dev/testing/createTestServices';
import { addTestArtist, addTestDrawing } from '@dev/testing/fixtures';

import { findRecord, updateRecord } from './records';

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

  expect(drawing.updatedAt).toBe(1001);
});

test('keeps updatedAt when only a derived field changes', async () => {
  const drawing = await updateDrawingSavedAt1000(5000, { thumbPath: 'thumbnails/new.jpg' });

  expect(drawing.updatedAt).toBe(1000);
});
