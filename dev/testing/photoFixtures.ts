import type { Sharp } from 'sharp';

import type { Size } from '@/shared/types/geometry';

import { createTestServices, type TestServices } from './createTestServices';
import { addTestArtist } from './fixtures';
import { renderPaperPhoto } from './testPhotos';

interface SaveFixture {
  services: TestServices;
  /** The argument for `saveDrawing`. */
  request: { sourceUri: string; sourceSize: Size; artistId: string };
}

/** Creates an empty sketchbook, and `photo` as the only file. */
export async function createSaveFixture(photo: Sharp = renderPaperPhoto()): Promise<SaveFixture> {
  const services = createTestServices();
  const sourceUri = services.files.getCacheUri('source.jpg');
  const { data, info } = await photo.jpeg().toBuffer({ resolveWithObject: true });
  await services.files.writeBytes(sourceUri, data);
  const sourceSize = { width: info.width, height: info.height };
  const { id: artistId } = await addTestArtist(services);
  return { services, request: { sourceUri, sourceSize, artistId } };
}
