import { FULL_FRAME_CORNERS, scanPhoto } from '@/features/scanner';
import type { Drawing } from '@/lib/database/schema/records';
import type { StagedFile } from '@/lib/files/commitWithFiles';
import type { ImageFile } from '@/lib/services/imageNormalizer';
import type { Services } from '@/lib/services/types';
import { StorageFullError } from '@/shared/errors';

import { copyWholePhoto, type ImageFields, stagePageFiles } from './pageFiles';
import type { Staging } from './runImageTask';

type ScanFields = Pick<Drawing, 'autoCorners' | 'lightMode'>;

interface FirstPage {
  stagedFiles: StagedFile[];
  pageFields: ImageFields & ScanFields & Pick<Drawing, 'corners'>;
}

/** Turns the original of a new drawing into its page and thumbnail. It only reads `original`. */
export async function renderFirstPage(
  services: Services,
  staging: Staging,
  original: ImageFile,
  focalLength: number | null,
): Promise<FirstPage> {
  const { page, ...scanFields } = await scanOriginal(services, staging, original, focalLength);
  const { stagedFiles, imageFields } = await stagePageFiles(services, staging, page);
  const corners = scanFields.autoCorners ?? FULL_FRAME_CORNERS;
  return { stagedFiles, pageFields: { ...imageFields, ...scanFields, corners } };
}

async function scanOriginal(
  services: Services,
  staging: Staging,
  original: ImageFile,
  focalLength: number | null,
): Promise<ScanFields & { page: ImageFile }> {
  const { uri: sourceUri, ...size } = original;
  const outputUri = staging.createUri();
  try {
    const scan = await scanPhoto(services, { sourceUri, size, focalLength, outputUri });
    const page = { ...scan.size, uri: outputUri };
    return { page, autoCorners: scan.corners, lightMode: scan.lightMode };
  } catch (error) {
    if (error instanceof StorageFullError) throw error;
    // An OpenCV failure must not lose the photo, which is saved whole with `needsReview`.
    console.warn(`scanPhoto failed for sourceUri ${sourceUri}`, error);
    const page = await copyWholePhoto(services, staging, original);
    return { page, autoCorners: null, lightMode: 'original' };
  }
}
