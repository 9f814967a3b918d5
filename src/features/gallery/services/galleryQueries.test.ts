import { createTestServices } from '@dev/testing/createTestServices';
import {
  addDrawingsWithFields,
  addTestArtist,
  addTestDrawing,
  createTwoArtists,
} from '@dev/testing/fixtures';

import { createSearchText, deleteDrawings } from '@/features/drawings';
import type { Drawing } from '@/lib/database/schema/records';

import type { GalleryQuery } from '../types';
import { ALL_DRAWINGS_QUERY } from '../utils/galleryQuery';
import { listRecentlyDeletedIds, readGalleryResults } from './galleryQueries';

describe('readGalleryResults', () => {
  const DINOSAUR = { searchText: createSearchText({ title: 'Dinosaur', note: '' }) };

  async function createSketchbook(birthday: string | null, pages: Partial<Drawing>[]) {
    const services = createTestServices();
    const artist = { ...(await addTestArtist(services)), birthday };
    const ids = await addDrawingsWithFields(services, artist.id, pages);
    const readResults = (query: Partial<GalleryQuery> = {}) =>
      services.database.read((context) =>
        readGalleryResults(context, artist, { ...ALL_DRAWINGS_QUERY, ...query }),
      );
    return { services, ids, readResults };
  }

  test.each([
    ['the birthday', '2020-03-10', '2024-03-09', '2024-03-10', 2024],
    ['January 1 without a birthday', null, '2023-12-31', '2024-01-01', 2024],
    ['a February 29 birthday in a leap year', '2020-02-29', '2024-02-28', '2024-02-29', 2024],
    [
      'February 28 for that birthday in a common year',
      '2020-02-29',
      '2023-02-27',
      '2023-02-28',
      2023,
    ],
  ])('starts a period on %s', async (_title, birthday, lastDay, firstDay, startYear) => {
    const { readResults } = await createSketchbook(birthday, [
      { drawnAt: firstDay },
      { drawnAt: lastDay },
    ]);

    expect((await readResults()).periods).toMatchObject([
      { startYear: startYear - 1 },
      { startYear },
    ]);
  });

  test('gives no age to a drawing from before the birthday', async () => {
    const { readResults } = await createSketchbook('2020-03-10', [{ drawnAt: '2020-03-09' }]);

    expect((await readResults()).periods).toEqual([]);
  });

  test('uses a favorite with a checked crop as the cover', async () => {
    const { ids, readResults } = await createSketchbook(null, [
      { favorite: false },
      { favorite: true, needsReview: true },
      { favorite: true },
      { favorite: false },
    ]);

    expect((await readResults()).periods).toMatchObject([{ coverId: ids[2] }]);
  });

  test('combines an age, Favorites and a search', async () => {
    const { ids, readResults } = await createSketchbook('2019-03-10', [
      { drawnAt: '2024-06-01', favorite: true },
      { drawnAt: '2024-06-01', ...DINOSAUR },
      { drawnAt: '2025-01-01', favorite: true, ...DINOSAUR },
      { drawnAt: '2024-01-01', favorite: true, ...DINOSAUR },
    ]);

    const results = await readResults({
      filter: 'favorites',
      searchText: 'dinosaurs',
      dates: { kind: 'period', startYear: 2024 },
    });

    expect(results.ids).toEqual([ids[2]]);
  });

  test('counts the search matches of each period', async () => {
    const { readResults } = await createSketchbook(null, [
      { drawnAt: '2023-06-01' },
      { drawnAt: '2024-06-01', ...DINOSAUR },
      { drawnAt: '2024-07-01' },
    ]);

    const { periods } = await readResults({ searchText: 'dinosaur' });

    expect(periods).toMatchObject([{ matchCount: 0 }, { matchCount: 1 }]);
  });

  test('lists for a month only the drawings whose month is known', async () => {
    const { ids, readResults } = await createSketchbook('2020-01-01', [
      { drawnAt: '2024-07-31', drawnPrecision: 'day' },
      { drawnAt: '2024-07-16', drawnPrecision: 'month' },
      { drawnAt: '2024-07-01', drawnPrecision: 'year' },
      { drawnAt: '2024-07-01', drawnPrecision: 'age' },
      { drawnAt: '2024-08-01', drawnPrecision: 'day' },
    ]);

    const results = await readResults({ dates: { kind: 'month', month: '2024-07' } });

    expect(results.ids).toEqual([ids[0], ids[1]]);
  });

  test('counts no deleted drawing', async () => {
    const { services, ids, readResults } = await createSketchbook(null, [
      { favorite: true },
      { favorite: true },
      { needsReview: true },
    ]);
    await deleteDrawings(services, [ids[0]]);

    expect((await readResults()).filterCounts).toEqual({ all: 2, favorites: 1, needsReview: 1 });
  });
});

describe('listRecentlyDeletedIds', () => {
  test('lists the drawings of every artist, the latest deletion first', async () => {
    const { services, mia, leo } = await createTwoArtists();
    const first = await addTestDrawing(services, mia.id);
    const second = await addTestDrawing(services, leo.id);
    await deleteDrawings(services, [first.id]);
    await deleteDrawings(services, [second.id]);

    expect(await services.database.read(listRecentlyDeletedIds)).toEqual([second.id, first.id]);
  });
});
