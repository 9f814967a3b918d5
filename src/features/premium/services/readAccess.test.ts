import { setTestPremium } from '@dev/stand-ins/billing/nodeBilling';
import { addTestDrawings, createTwoArtists, setRecordFields } from '@dev/testing/fixtures';

import { deleteDrawings } from '@/features/drawings';

import { getRemainingDrawingCount } from '../utils/accessRules';
import { readAccess } from './readAccess';

test('counts the non-deleted drawings of all artists', async () => {
  const { services, mia, leo } = await createTwoArtists();
  const [deletedId] = await addTestDrawings(services, mia.id, 3);
  await addTestDrawings(services, leo.id, 2);
  await deleteDrawings(services, [deletedId]);

  expect(await services.database.read(readAccess)).toMatchObject({ usedDrawingCount: 4 });
});

test('leaves no free page after a lapse with 40 drawings', async () => {
  const { services, mia } = await createTwoArtists();
  await addTestDrawings(services, mia.id, 40);

  await setTestPremium(services, false);

  expect(getRemainingDrawingCount(await services.database.read(readAccess))).toBe(0);
});

test('the first artist is the oldest', async () => {
  const { services, mia } = await createTwoArtists();

  expect(await services.database.read(readAccess)).toMatchObject({ firstArtistId: mia.id });
});

test('the next artist becomes the first when the oldest is deleted', async () => {
  const { services, mia, leo } = await createTwoArtists();

  await setRecordFields(services, 'artists', mia.id, { deleted: true });

  expect(await services.database.read(readAccess)).toMatchObject({ firstArtistId: leo.id });
});
