import type { StagedFile } from '@/lib/files/commitWithFiles';
import type { ImageFile } from '@/lib/services/imageNormalizer';
import type { Services } from '@/lib/services/types';

import type { Staging } from './runImageTask';

export const MAX_IMAGE_DIMENSION = 4032;

const THUMBNAIL_OPTIONS = { maxDimension: 512, quality: 0.8 };

export interface ImageFields {
  imagePath: string;
  thumbPath: string;
  imageWidth: number;
  imageHeight: number;
}

interface PageFiles {
  stagedFiles: StagedFile[];
  imageFields: ImageFields;
}

/** Creates the thumbnail of `page`, and gives both files new paths in the documents directory. */
export async function stagePageFiles(
  { createId }: Services,
  staging: Staging,
  page: ImageFile,
): Promise<PageFiles> {
  const thumbnail = await staging.createJpeg(page.uri, { ...THUMBNAIL_OPTIONS, sourceSize: page });
  const fileName = `${createId()}.jpg`;
  const imagePath = `pages/${fileName}`;
  const thumbPath = `thumbnails/${fileName}`;

  return {
    stagedFiles: [
      { stagedUri: page.uri, path: imagePath },
      { stagedUri: thumbnail.uri, path: thumbPath },
    ],
    imageFields: { imagePath, thumbPath, imageWidth: page.width, imageHeight: page.height },
  };
}

/** Returns the page of an uncropped drawing: a copy, which can be replaced like any other page. */
export async function copyWholePhoto(
  { files }: Services,
  staging: Staging,
  original: ImageFile,
): Promise<ImageFile> {
  const uri = staging.createUri();
  await files.copyFile(original.uri, uri);
  return { ...original, uri };
}
