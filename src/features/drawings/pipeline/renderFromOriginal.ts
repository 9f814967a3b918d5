import { isEqual } from 'es-toolkit/predicate';

import { FULL_FRAME_CORNERS, straightenPhoto } from '@/features/scanner';
import type { Drawing } from '@/lib/database/schema/records';
import { hasDocumentFile } from '@/lib/files/documentFiles';
import type { ImageFile } from '@/lib/services/imageNormalizer';
import type { Services } from '@/lib/services/types';
import { UserFacingError } from '@/shared/errors';
import { drawingStrings } from '@/shared/strings/drawings';

import { copyWholePhoto, MAX_IMAGE_DIMENSION } from './pageFiles';
import type { Staging } from './runImageTask';

/** Applies `corners`, then `rotation`. Starting from the original avoids cumulative JPEG loss. */
export async function renderFromOriginal(
  services: Services,
  staging: Staging,
  drawing: Drawing,
): Promise<ImageFile> {
  const { rotation } = drawing;
  await assertHasOriginal(services, drawing);
  const page = await cropOriginal(services, staging, drawing);
  if (rotation === 0) return page;
  return staging.createJpeg(page.uri, { maxDimension: MAX_IMAGE_DIMENSION, rotation });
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

async function cropOriginal(
  services: Services,
  staging: Staging,
  { originalPath, originalWidth, originalHeight, corners }: Drawing,
): Promise<ImageFile> {
  const sourceUri = services.files.getDocumentUri(originalPath);
  const size = { width: originalWidth, height: originalHeight };
  if (isEqual(corners, FULL_FRAME_CORNERS)) {
    return copyWholePhoto(services, staging, { ...size, uri: sourceUri });
  }

  const outputUri = staging.createUri();
  const pageSize = await straightenPhoto(services, { sourceUri, size, corners, outputUri });
  return { ...pageSize, uri: outputUri };
}
