import { assertCanAddDrawing, readAccess } from '@/features/premium';
import { FULL_FRAME_CORNERS, scanPhoto } from '@/features/scanner';
import type { Drawing } from '@/lib/database/schema/records';
import { commitWithFiles } from '@/lib/files/commitWithFiles';
import type { ImageFile } from '@/lib/services/imageNormalizer';
import type { Services } from '@/lib/services/types';
import { StorageFullError } from '@/shared/errors';
import type { Quadrilateral, Rotation, Size } from '@/shared/types/geometry';

import type { DrawnDate } from '../dates/drawnDate';
import { insertDrawing } from '../services/drawingMutations';
import { copyWholePhoto, MAX_IMAGE_DIMENSION, stagePageFiles } from './pageFiles';
import { runImageTask, type Staging } from './runImageTask';

export interface SaveRequest extends Partial<
  Pick<Drawing, 'id' | 'focalLength' | 'sourceChecksum'>
> {
  /** An image in any format that the device decodes. The caller deletes it. */
  sourceUri: string;
  /** The size that the picker or the camera reported. */
  sourceSize?: Size;
  artistId: string;
  /** Defaults to the saved date. */
  drawnDate?: DrawnDate;
  /** Turns the photo upright before it is stored as the original. */
  rotation?: Rotation;
}

interface DetectedPage extends ImageFile {
  corners: Quadrilateral;
}

export function getOriginalPath(drawingId: string): string {
  return `originals/${drawingId}.jpg`;
}

/** Stores a photo as the last page of a sketchbook. A failure leaves no row and no file. */
export function saveDrawing(
  services: Services,
  {
    id = services.createId(),
    sourceUri,
    sourceSize,
    artistId,
    drawnDate,
    rotation,
    focalLength = null,
    sourceChecksum,
  }: SaveRequest,
): Promise<Drawing> {
  return runImageTask(services, async (staging) => {
    // Fails before the image work. `insertDrawing` repeats the check in the transaction.
    assertCanAddDrawing(await services.database.read(readAccess), artistId);

    const original = await staging.createJpeg(sourceUri, {
      sourceSize,
      maxDimension: MAX_IMAGE_DIMENSION,
      rotation,
    });
    const detectedPage = await detectPage(services, staging, original);
    const page = detectedPage ?? (await copyWholePhoto(services, staging, original));
    const { stagedFiles, imageFields } = await stagePageFiles(services, staging, page);

    const originalFile = { stagedUri: original.uri, path: getOriginalPath(id) };
    return commitWithFiles(services, [originalFile, ...stagedFiles], (transaction) =>
      insertDrawing(transaction, {
        ...imageFields,
        id,
        artistId,
        drawnDate,
        focalLength,
        sourceChecksum,
        originalPath: originalFile.path,
        originalWidth: original.width,
        originalHeight: original.height,
        corners: detectedPage?.corners ?? FULL_FRAME_CORNERS,
        autoCorners: detectedPage?.corners ?? null,
      }),
    );
  });
}

/** Returns the straightened sheet in `original`, or null if none is found. */
async function detectPage(
  services: Services,
  staging: Staging,
  { uri: sourceUri, ...size }: ImageFile,
): Promise<DetectedPage | null> {
  const outputUri = staging.createUri();
  try {
    const page = await scanPhoto(services, { sourceUri, size, outputUri });
    return page && { ...page.size, uri: outputUri, corners: page.corners };
  } catch (error) {
    if (error instanceof StorageFullError) throw error;
    // An OpenCV failure must not lose the photo, which is saved whole with `needsReview`.
    console.warn(`scanPhoto failed for sourceUri ${sourceUri}`, error);
    return null;
  }
}
