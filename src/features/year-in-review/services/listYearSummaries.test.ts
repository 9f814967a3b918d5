import { createTestServices } from '@dev/testing/createTestServices';
import { addDrawingsWithFields, addTestArtist } from '@dev/testing/fixtures';

import { listYearSummaries } from './listYearSummaries';

/** Adds one drawing per entry of `fieldSets`, dated 2024-01-05 by default. */
async function summarizeDrawings(fieldSets) {
  const services = createTestServices();
  const artist = await addTestArtist(services);
  const ids = await addDrawingsWithFields(
    services,
    artist.id,
    fieldSets.map((fields) => ({ drawnAt: '2024-01-05', ...fields })),
  );
  const summaries = await services.database.read((context) =>
    listYearSummaries(context, artist.id),
  );
  return { ids, summaries };
}

function getMonthlyCounts({ months }) {
  return months.map(({ drawingCount }) => drawingCount);
}

test('lists only the years that have a drawing, in ascending order', async () => {
  const { summaries } = await summarizeDrawings([{}, { drawnAt: '2019-07-04' }]);

  expect(summaries.map(({ year }) => year)).toEqual([2019, 2024]);
});

test('counts the first and last days of the year and not their neighbors', async () => {
  const dates = ['2023-12-31', '2024-01-01', '2024-12-31', '2025-01-01'];

  const { summaries } = await summarizeDrawings(dates.map((drawnAt) => ({ drawnAt })));

  expect(getMonthlyCounts(summaries[1])).toEqual([1, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 1]);
});

test.each([
  ['a deleted drawing', { deleted: true }],
  ['the drawing of another artist', { artistId: 'leo' }],
])('excludes %s', async (_description, fields) => {
  const { summaries } = await summarizeDrawings([{}, fields]);

  expect(summaries[0].drawingCount).toBe(1);
});

test.each(['year', 'age'])('counts a drawing dated by %s in no month', async (drawnPrecision) => {
  const { summaries } = await summarizeDrawings([
    { drawnPrecision: 'month' },
    { drawnAt: '2024-07-01', drawnPrecision },
  ]);

  expect(summaries[0]).toMatchObject({ drawingCount: 2, unknownMonth: { drawingCount: 1 } });
  expect(getMonthlyCounts(summaries[0])).toEqual([1, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0]);
});

describe('the cover of a month', () => {
  test('is its latest drawing', async () => {
    const { ids, summaries } = await summarizeDrawings([{}, { drawnAt: '2024-01-20' }, {}]);

    expect(summaries[0].months[0].coverId).toBe(ids[1]);
  });

  test('is a favorite before a later drawing', async () => {
    const { ids, summaries } = await summarizeDrawings([
      { drawnAt: '2024-01-20' },
      { favorite: true },
    ]);

    expect(summaries[0].months[0].coverId).toBe(ids[1]);
  });

  test.each([
    ['needs a crop review', { needsReview: true, favorite: true }],
    ['has no page', { imagePath: null }],
  ])('is null if its only drawing %s', async (_description, fields) => {
    const { summaries } = await summarizeDrawings([fields]);

    expect(summaries[0].months[0]).toEqual({ drawingCount: 1, coverId: null });
  });
});
