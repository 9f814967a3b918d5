import type { Sharp } from 'sharp';

import { createTestServices, type TestServices } from './createTestServices';
import { addTestArtist } from './fixtures';
import { renderSheetPhoto } from './testPhotos';

interface SaveFixture {
  services: TestServices;
  /** The argument for `saveDrawing`. */
  request: { sourceUri: string; artistId: string };
}

/** Creates an empty sketchbook, and `photo` as the only file. */
export async function createSaveFixture(photo: Sharp = renderSheetPhoto()): Promise<SaveFixture> {
  const services = createTestServices();
  const sourceUri = services.files.getCacheUri('source.jpg');
  await services.files.writeBytes(sourceUri, await photo.jpeg().toBuffer());
  return { services, request: { sourceUri, artistId: (await addTestArtist(services)).id } };
}
