import { createTestServices } from '@dev/testing/createTestServices';
import { addTestArtist, addTestDrawing, setRecordFields } from '@dev/testing/fixtures';
import { readDrawing } from '@dev/testing/queries';

import { updateArtist } from './artistMutations';

async function readDateAfterBirthdayCorrection(drawnPrecision) {
  const services = createTestServices();
  const artist = await addTestArtist(services);
  const { id } = await addTestDrawing(services, artist.id);
  await updateArtist(services, artist.id, { birthday: '2020-06-10' });
  await setRecordFields(services, 'drawings', id, { drawnAt: '2024-12-09', drawnPrecision });

  await updateArtist(services, artist.id, { birthday: '2019-06-10' });

  return (await readDrawing(services, id)).drawnAt;
}

test('a corrected birthday moves a date that was entered as an age', async () => {
  expect(await readDateAfterBirthdayCorrection('age')).toBe('2023-12-09');
});

test('a corrected birthday keeps an exact date', async () => {
  expect(await readDateAfterBirthdayCorrection('day')).toBe('2024-12-09');
});
