import { getReceivingArtistId } from '@/features/artists';
import { assertCanAddDrawing, readAccess } from '@/features/premium';
import type { Drawing } from '@/lib/database/schema/records';
import { commitWithFiles } from '@/lib/files/commitWithFiles';
import type { Services } from '@/lib/services/types';
import type { Rotation, Size } from '@/shared/types/geometry';

import type { DrawnDate } from '../dates/drawnDate';
import { insertDrawing } from '../services/drawingMutations';
import { MAX_IMAGE_DIMENSION } from './pageFiles';
import { renderFirstPage } from './renderFirstPage';
import { runImageTask } from './runImageTask';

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
    await services.database.read(async (context) =>
      assertCanAddDrawing(await readAccess(context), await getReceivingArtistId(context, artistId)),
    );

    const original = await staging.createJpeg(sourceUri, {
      sourceSize,
      maxDimension: MAX_IMAGE_DIMENSION,
      rotation,
    });
    const { stagedFiles, pageFields } = await renderFirstPage(
      services,
      staging,
      original,
      focalLength,
    );

    const originalFile = { stagedUri: original.uri, path: getOriginalPath(id) };
    return commitWithFiles(services, [originalFile, ...stagedFiles], async (transaction) =>
      insertDrawing(transaction, {
        ...pageFields,
        id,
        artistId: await getReceivingArtistId(transaction, artistId),
        drawnDate,
        focalLength,
        sourceChecksum,
        originalPath: originalFile.path,
        originalWidth: original.width,
        originalHeight: original.height,
      }),
    );
  });
}
