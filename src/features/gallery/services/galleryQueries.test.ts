import { createTestServices } from '@dev/testing/createTestServices';
import { addTestArtist, addTestDrawing, createTwoArtists } from '@dev/testing/fixtures';

import { deleteDrawings, editDrawings, getDrawings } from '@/features/drawings';

import { listRecentlyDeletedIds, searchDrawingIds } from './galleryQueries';

describe('searchDrawingIds', () => {
  const services = createTestServices();
  let artistId: string;

  beforeAll(async () => {
    artistId = (await addTestArtist(services)).id;
    const edits = [
      { title: 'Café', note: 'Open on Sundays' },
      { title: '100% dragon' },
      { title: 'Zoë’s “big” dog' },
      { title: 'snake_case' },
      { title: 'ДОМ' },
      { title: 'בית שלנו' },
      { title: 'Rex 🦖', note: 'A big lizard' },
    ];
    for (const edit of edits) {
      await editDrawings(services, [(await addTestDrawing(services, artistId)).id], edit);
    }
    const { id } = await addTestDrawing(services, artistId);
    await editDrawings(services, [id], { title: 'Ghost' });
    await deleteDrawings(services, [id]);
  });

  test.each([
    ['ignores case and accents', 'CAFE', ['Café']],
    ['ignores case outside the Latin alphabet', 'дом', ['ДОМ']],
    ['matches part of a note', 'sunday', ['Café']],
    ['requires every word, in any order', ' lizard  rex ', ['Rex 🦖']],
    ['returns matches in page order', 'big', ['Zoë’s “big” dog', 'Rex 🦖']],
    ['treats % as text', '%', ['100% dragon']],
    ['treats _ as text', '_', ['snake_case']],
    ['matches a curly apostrophe with a straight one', "zoe's", ['Zoë’s “big” dog']],
    ['matches curly quotes with straight ones', '"big"', ['Zoë’s “big” dog']],
    ['treats SQL as text', "') OR 1=1 --", []],
    ['matches right-to-left text', 'בית', ['בית שלנו']],
    ['matches an emoji', '🦖', ['Rex 🦖']],
    ['excludes deleted drawings', 'ghost', []],
  ])('%s', async (_title, searchText, expectedTitles) => {
    const drawings = await services.database.read(async (context) =>
      getDrawings(
        context,
        await searchDrawingIds(context, artistId, { filter: 'all', searchText }),
      ),
    );

    expect(drawings.map(({ title }) => title)).toEqual(expectedTitles);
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
