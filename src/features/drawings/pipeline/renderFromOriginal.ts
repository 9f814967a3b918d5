import { isEqual } from 'es-toolkit/predicate';

import { FULL_FRAME_CORNERS, straightenPhoto } from '@/features/scanner';
import type { Drawing } from '@/lib/database/schema/records';
import { isCompleteFile } from '@/lib/files/completeFiles';
import { hasDocumentFile } from '@/lib/files/documentFiles';
import type { ImageFile } from '@/lib/services/imageNormalizer';
import type { Services } from '@/lib/services/types';
import { UserFacingError } from '@/shared/errors';
import { drawingStrings } from '@/shared/strings/drawings';
import { photoStrings } from '@/shared/strings/photos';

import { copyWholePhoto, MAX_IMAGE_DIMENSION } from './pageFiles';
import type { Staging } from './runImageTask';

/** Applies the `corners`, `lightMode` and `rotation` of `drawing` to `original`, in that order. */
export async function renderFromOriginal(
  services: Services,
  staging: Staging,
  original: ImageFile,
  drawing: Drawing,
): Promise<ImageFile> {
  const { rotation } = drawing;
  const page = await renderUnrotatedPage(services, staging, original, drawing);
  if (rotation === 0) return page;
  return staging.createJpeg(page.uri, {
    maxDimension: MAX_IMAGE_DIMENSION,
    rotation,
    sourceSize: page,
  });
}

export async function getOriginal(services: Services, drawing: Drawing): Promise<ImageFile> {
  await assertHasOriginal(services, drawing);
  const uri = services.files.getDocumentUri(drawing.originalPath);
  // A decoder can accept a truncated file, and its partial image would replace the intact page.
  if (!(await isCompleteFile(services.files, uri))) {
    throw new UserFacingError(`uri ${uri} is truncated`, photoStrings.damagedOriginal);
  }
  return { uri, width: drawing.originalWidth, height: drawing.originalHeight };
}

/** Sync can deliver a drawing before its original. */
export async function assertHasOriginal(
  { files }: Services,
  { originalPath }: Drawing,
): Promise<void> {
  if (!(await hasDocumentFile(files, originalPath))) {
    throw new UserFacingError(
      `originalPath ${originalPath} does not exist`,
      drawingStrings.imagePending,
    );
  }
}

async function renderUnrotatedPage(
  services: Services,
  staging: Staging,
  original: ImageFile,
  { corners, autoCorners, focalLength, lightMode }: Drawing,
): Promise<ImageFile> {
  const isCropped = !isEqual(corners, FULL_FRAME_CORNERS);
  if (!isCropped && lightMode === 'original') return copyWholePhoto(services, staging, original);

  const { uri: sourceUri, ...size } = original;
  const outputUri = staging.createUri();
  const isKnownPaper = isCropped || autoCorners !== null;
  const settings = { corners, focalLength, lightMode, isKnownPaper };
  const pageSize = await straightenPhoto(services, { ...settings, sourceUri, size, outputUri });
  return { ...pageSize, uri: outputUri };
}
