import { createTestServices } from '@dev/testing/createTestServices';
import { addTestArtist, addTestDrawings } from '@dev/testing/fixtures';

import { editDrawings } from '@/features/drawings';

import { createDrawingLoader } from './createDrawingLoader';

test('batches concurrent calls into one read', async () => {
  const services = createTestServices();
  const ids = await addTestDrawings(services, (await addTestArtist(services)).id, 3);
  const readSpy = jest.spyOn(services.database, 'read');

  const drawings = await Promise.all(ids.map(createDrawingLoader(services.database)));

  expect(drawings.map(({ position }) => position)).toEqual([1, 2, 3]);
  expect(readSpy).toHaveBeenCalledTimes(1);
});

test('reads the current row for a later call', async () => {
  const services = createTestServices();
  const [id] = await addTestDrawings(services, (await addTestArtist(services)).id, 1);
  const loadDrawing = createDrawingLoader(services.database);
  await loadDrawing(id);

  await editDrawings(services, [id], { title: 'Spotty' });

  expect(await loadDrawing(id)).toMatchObject({ title: 'Spotty' });
});
