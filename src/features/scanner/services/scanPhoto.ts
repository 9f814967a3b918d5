import type { FileStore } from '@/lib/services/fileStore';
import type { OpenCv } from '@/lib/services/openCv';
import type { Quadrilateral, Size } from '@/shared/types/geometry';

import { detectPaperCorners, PHOTO_SETTINGS } from '../detection/detectPaperCorners';
import { isValidCrop } from '../geometry/quadrilateral';
import { decodePhoto } from '../imaging/decodeImage';
import { copyIccProfile } from '../rendering/iccProfile';
import { renderPage } from '../rendering/renderPage';
import type { ScannerServices } from '../types';

interface ScanRequest {
  /** An upright JPEG. */
  sourceUri: string;
  /** The pixel size of `sourceUri`. */
  size: Size;
  /** A .jpg file in an existing directory. */
  outputUri: string;
}

interface StraightenRequest extends ScanRequest {
  corners: Quadrilateral;
}

interface ScannedPage {
  /** Normalized. A corner that the photo cuts off is slightly outside 0–1. */
  corners: Quadrilateral;
  size: Size;
}

type JobInput<Request> = Request & { jpegBase64: string };

function runScanJob(openCv: OpenCv, input: JobInput<ScanRequest>): ScannedPage | null {
  'worklet';
  const photo = decodePhoto(openCv, input.jpegBase64, input.size);
  const corners = detectPaperCorners(openCv, photo, PHOTO_SETTINGS);
  return corners && { corners, size: renderPage(openCv, photo, corners, input.outputUri) };
}

function runStraightenJob(openCv: OpenCv, input: JobInput<StraightenRequest>): Size {
  'worklet';
  const photo = decodePhoto(openCv, input.jpegBase64, input.size);
  return renderPage(openCv, photo, input.corners, input.outputUri);
}

/** OpenCV writes no ICC profile, and Display P3 pixels look desaturated without theirs. */
async function restoreIccProfile(files: FileStore, request: ScanRequest): Promise<void> {
  const sourceJpeg = await files.readBytes(request.sourceUri);
  const pageJpeg = await files.readBytes(request.outputUri);
  await files.writeBytes(request.outputUri, copyIccProfile(sourceJpeg, pageJpeg));
}

/**
 * Detects the sheet in a photo and writes the straightened page to `outputUri`. Returns null and
 * writes nothing if no sheet is detected.
 */
export async function scanPhoto(
  { imageJobs, files }: ScannerServices,
  request: ScanRequest,
): Promise<ScannedPage | null> {
  const jpegBase64 = await files.readBase64(request.sourceUri);
  const page = await imageJobs.runJob(runScanJob, { ...request, jpegBase64 });
  if (page) await restoreIccProfile(files, request);
  return page;
}

/** Writes the straightened region inside `corners` to `outputUri` and returns its size. */
export async function straightenPhoto(
  { imageJobs, files }: ScannerServices,
  request: StraightenRequest,
): Promise<Size> {
  if (!isValidCrop(request.corners)) {
    throw new RangeError(
      `corners must be clockwise and convex, received ${JSON.stringify(request.corners)}`,
    );
  }
  const jpegBase64 = await files.readBase64(request.sourceUri);
  const pageSize = await imageJobs.runJob(runStraightenJob, { ...request, jpegBase64 });
  await restoreIccProfile(files, request);
  return pageSize;
}
