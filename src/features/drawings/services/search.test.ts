import { createTestServices } from '@dev/testing/createTestServices';
import { addTestArtist, addTestDrawing, setRecordFields } from '@dev/testing/fixtures';
import { readDrawing } from '@dev/testing/queries';

import { editDrawings } from './drawingMutations';
import { listDrawingIds } from './drawingQueries';
import { matchSearchWords, rebuildSearchText } from './search';

async function createTitledDrawing(title: string, note = '') {
  const services = createTestServices();
  const { id, artistId } = await addTestDrawing(services, (await addTestArtist(services)).id);
  await editDrawings(services, [id], { title, note });

  async function isFoundBy(query: string) {
    const ids = await services.database.read((context) =>
      listDrawingIds(context, artistId, matchSearchWords(query)),
    );
    return ids.includes(id);
  }
  return { services, id, isFoundBy };
}

describe('matchSearchWords', () => {
  test.each([
    ['CAFE', 'Café'],
    ['dino', 'Dinosaur'],
    ['trex', 'T-Rex'],
    ['t-rex', 'T. rex'],
    ["zoe's", 'Zoë’s dog'],
    ['dinosaurs', 'A dinosaur!'],
    ['dinosaur', 'Dinosaurs'],
    ['foxes', 'Fox'],
    ['horses', 'Horse'],
    ['butterflies', 'Butterfly'],
    ['butterfly', 'Butterflies'],
    ['wolves', 'Wolf'],
    ['leaf', 'Leaves'],
    ['らいおん', 'ライオン'],
    ['4', '４さい'],
    ['اسد', 'أسد'],
    ['🦖', 'Rex 🦖'],
  ])('%s finds %s', async (query, title) => {
    const { isFoundBy } = await createTitledDrawing(title);

    expect(await isFoundBy(query)).toBe(true);
  });

  test.each([
    ['cars', 'Carrot'],
    ['toes', 'To the moon'],
    ['red dog', 'Red cat'],
    ['ぱん', 'ごはん'],
    ["') OR 1=1 --", 'Horse'],
  ])('%s does not find %s', async (query, title) => {
    const { isFoundBy } = await createTitledDrawing(title);

    expect(await isFoundBy(query)).toBe(false);
  });

  test('finds words of the title and the note in any order', async () => {
    const { isFoundBy } = await createTitledDrawing('Rex', 'A big lizard');

    expect(await isFoundBy(' lizard  rex ')).toBe(true);
  });
});

describe('rebuildSearchText', () => {
  async function createOutdatedDrawing() {
    const drawing = await createTitledDrawing('T-Rex');
    await setRecordFields(drawing.services, 'drawings', drawing.id, { searchText: 't-rex\n' });
    return drawing;
  }

  test('applies the current rules to text that version 1 stored', async () => {
    const { services, isFoundBy } = await createOutdatedDrawing();

    await rebuildSearchText(services);

    expect(await isFoundBy('trex')).toBe(true);
  });

  test('changes no field timestamp', async () => {
    const { services, id } = await createOutdatedDrawing();
    const { fieldUpdatedAt } = await readDrawing(services, id);

    await rebuildSearchText(services);

    expect(await readDrawing(services, id)).toMatchObject({ fieldUpdatedAt });
  });

  test('writes nothing at the next launch', async () => {
    const { services } = await createOutdatedDrawing();
    await rebuildSearchText(services);
    const listener = jest.fn();
    services.database.subscribeToChanges(listener);

    await rebuildSearchText(services);

    expect(listener).not.toHaveBeenCalled();
  });
});
