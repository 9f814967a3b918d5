import { setTestPremium } from '@dev/stand-ins/billing/nodeBilling';
import { createTestServices } from '@dev/testing/createTestServices';
import { addTestArtist, addTestDrawing } from '@dev/testing/fixtures';

import { deleteDrawings, editDrawings } from '@/features/drawings';

import { readYearSummary } from './readYearSummary';

async function createSketchbook(edits) {
  const services = createTestServices();
  const artist = await addTestArtist(services);
  const ids = [];
  for (const edit of edits) {
    const { id } = await addTestDrawing(services, artist.id);
    await editDrawings(services, [id], edit);
    ids.push(id);
  }
  const readSummary = (year) =>
    services.database.read((context) => readYearSummary(context, artist.id, year));
  return { services, ids, readSummary };
}

test('counts the first and last days of the year and not their neighbors', async () => {
  const dates = ['2023-12-31', '2024-01-01', '2024-12-31', '2025-01-01'];
  const { readSummary } = await createSketchbook(dates.map((drawnAt) => ({ drawnAt })));

  expect((await readSummary(2024)).monthlyCounts).toEqual([1, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 1]);
});

test('excludes deleted drawings', async () => {
  const { services, ids, readSummary } = await createSketchbook([
    { drawnAt: '2024-01-05' },
    { drawnAt: '2024-01-05' },
  ]);

  await deleteDrawings(services, [ids[0]]);

  expect((await readSummary(2024)).monthlyCounts[0]).toBe(1);
});

test('excludes the drawings of other artists', async () => {
  const { services, readSummary } = await createSketchbook([{ drawnAt: '2025-06-01' }]);
  await setTestPremium(services, true);

  await addTestDrawing(services, (await addTestArtist(services, 'Leo')).id);

  expect((await readSummary(2025)).monthlyCounts[5]).toBe(1);
});

test('features favorites before later drawings', async () => {
  const { readSummary } = await createSketchbook([
    { title: 'January', drawnAt: '2024-01-05', favorite: true },
    { title: 'February', drawnAt: '2024-02-05' },
    { title: 'March', drawnAt: '2024-03-05' },
    { title: 'April', drawnAt: '2024-04-05' },
  ]);

  const { featuredDrawings } = await readSummary(2024);

  expect(featuredDrawings.map(({ title }) => title)).toEqual(['January', 'April', 'March']);
});
