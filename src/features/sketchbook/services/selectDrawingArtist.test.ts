import { createTestServices } from '@dev/testing/createTestServices';
import { addTestDrawing, createTwoArtists } from '@dev/testing/fixtures';

import { findActiveArtist } from '@/features/artists';
import { deleteDrawings } from '@/features/drawings';

import { selectDrawingArtist } from './selectDrawingArtist';

async function createInactiveArtistDrawing() {
  const { services, mia } = await createTwoArtists();
  const drawing = await addTestDrawing(services, mia.id);
  return { services, drawingId: drawing.id };
}

describe('selectDrawingArtist', () => {
  test('makes the drawing’s artist active', async () => {
    const { services, drawingId } = await createInactiveArtistDrawing();

    await selectDrawingArtist(services, drawingId);

    expect(await services.database.read(findActiveArtist)).toMatchObject({ name: 'Mia' });
  });

  test('keeps the active artist for a deleted drawing', async () => {
    const { services, drawingId } = await createInactiveArtistDrawing();
    await deleteDrawings(services, [drawingId]);

    await selectDrawingArtist(services, drawingId);

    expect(await services.database.read(findActiveArtist)).toMatchObject({ name: 'Leo' });
  });

  test('returns false for an unknown drawingId', async () => {
    expect(await selectDrawingArtist(createTestServices(), 'unknown')).toBe(false);
  });
});
