import type { OpenCv } from '@/lib/services/openCv';
import type { Quadrilateral, Size } from '@/shared/types/geometry';

import { decodePhoto } from '../imaging/decodeImage';
import { resizeImage } from '../imaging/matOperations';
import type { ScannerServices } from '../types';
import { isPaperBlurred } from './isPaperBlurred';

/** Larger than a live frame, so that it shows blur that the frames did not. */
const MEASURED_LENGTH = 640;

interface PhotoRegion {
  /** The pixel size of the photo. */
  size: Size;
  corners: Quadrilateral;
}

function runBlurJob(openCv: OpenCv, input: PhotoRegion & { jpegBase64: string }): boolean {
  'worklet';
  const photo = decodePhoto(openCv, input.jpegBase64, input.size);
  const length = Math.min(MEASURED_LENGTH, Math.max(photo.width, photo.height));
  return isPaperBlurred(openCv, resizeImage(openCv, photo, length), input.corners);
}

/** Returns whether `region` of the upright JPEG at `uri` is blurred. */
export async function isPhotoBlurred(
  { imageJobs, files }: ScannerServices,
  uri: string,
  region: PhotoRegion,
): Promise<boolean> {
  return imageJobs.runJob(runBlurJob, { ...region, jpegBase64: await files.readBase64(uri) });
}
