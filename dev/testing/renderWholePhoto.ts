import sharp from 'sharp';

import { FULL_FRAME_CORNERS, straightenPhoto } from '@/features/scanner';
import { DEFAULT_LIGHT_MODE, type PageSettings } from '@/features/scanner/rendering/renderPage';
import { createNodeImageJobs } from '@dev/stand-ins/opencv/nodeImageJobs';

import { createMemoryFileStore } from './memoryFileStore';

const SOURCE_URI = 'file:///photo.jpg';
const OUTPUT_URI = 'file:///page.jpg';

/** Returns the page that the scanner renders from `jpeg`, which is already cropped to the paper. */
export async function renderWholePhoto(
  jpeg: Buffer,
  settings: Partial<PageSettings> = {},
): Promise<Uint8Array> {
  const files = createMemoryFileStore();
  await files.writeBytes(SOURCE_URI, jpeg);
  const { width, height } = await sharp(jpeg).metadata();
  await straightenPhoto(
    { files, imageJobs: createNodeImageJobs(files) },
    {
      sourceUri: SOURCE_URI,
      size: { width, height },
      outputUri: OUTPUT_URI,
      corners: FULL_FRAME_CORNERS,
      focalLength: null,
      lightMode: DEFAULT_LIGHT_MODE,
      isKnownPaper: true,
      ...settings,
    },
  );
  return files.readBytes(OUTPUT_URI);
}
