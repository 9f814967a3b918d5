import type { ImageJob } from '@/lib/services/imageJobs';
import type { OpenCv } from '@/lib/services/openCv';
import type { Quadrilateral, Size } from '@/shared/types/geometry';
import { copyIccProfile } from '@/shared/utils/jpegSegments';

import { detectPaperCorners, PHOTO_SETTINGS } from '../detection/detectPaperCorners';
import { FULL_FRAME_CORNERS, isValidCrop } from '../geometry/quadrilateral';
import { decodePhoto } from '../imaging/decodeImage';
import { DEFAULT_LIGHT_MODE, type PageSettings, renderPage } from '../rendering/renderPage';
import type { ScannerServices } from '../types';

interface ScanRequest extends Pick<PageSettings, 'focalLength'> {
  /** An upright JPEG. */
  sourceUri: string;
  /** The pixel size of `sourceUri`. */
  size: Size;
  /** A .jpg file in an existing directory. */
  outputUri: string;
}

type StraightenRequest = ScanRequest & PageSettings;

interface ScannedPage extends Pick<PageSettings, 'lightMode'> {
  /** Normalized, or null if no paper was detected. */
  corners: Quadrilateral | null;
  size: Size;
}

type JobInput<Request> = Request & { jpegBase64: string };

function runScanJob(openCv: OpenCv, input: JobInput<ScanRequest>): ScannedPage {
  'worklet';
  const photo = decodePhoto(openCv, input.jpegBase64, input.size);
  const corners = detectPaperCorners(openCv, photo, PHOTO_SETTINGS);
  const settings: PageSettings = {
    corners: corners ?? FULL_FRAME_CORNERS,
    focalLength: input.focalLength,
    lightMode: DEFAULT_LIGHT_MODE,
    isKnownPaper: corners !== null,
  };
  const size = renderPage(openCv, photo, settings, input.outputUri);
  return { corners, size, lightMode: settings.lightMode };
}

function runStraightenJob(openCv: OpenCv, input: JobInput<StraightenRequest>): Size {
  'worklet';
  const photo = decodePhoto(openCv, input.jpegBase64, input.size);
  return renderPage(openCv, photo, input, input.outputUri);
}

async function runPageJob<Request extends ScanRequest, Result>(
  { imageJobs, files }: ScannerServices,
  job: ImageJob<JobInput<Request>, Result>,
  request: Request,
): Promise<Result> {
  const jpegBase64 = await files.readBase64(request.sourceUri);
  const result = await imageJobs.runJob(job, { ...request, jpegBase64 });

  // OpenCV writes no ICC profile, and Display P3 pixels look desaturated without theirs.
  const sourceJpeg = await files.readBytes(request.sourceUri);
  const pageJpeg = await files.readBytes(request.outputUri);
  await files.writeBytes(request.outputUri, copyIccProfile(sourceJpeg, pageJpeg));
  return result;
}

/**
 * Detects the paper in a photo and writes its page to `outputUri`, with the default light
 * correction. If there is no paper, the page is the whole photo.
 */
export function scanPhoto(services: ScannerServices, request: ScanRequest): Promise<ScannedPage> {
  return runPageJob(services, runScanJob, request);
}

/** Writes the page that the settings in `request` describe to `outputUri` and returns its size. */
export async function straightenPhoto(
  services: ScannerServices,
  request: StraightenRequest,
): Promise<Size> {
  if (!isValidCrop(request.corners)) {
    throw new RangeError(
      `corners must be clockwise and convex, received ${JSON.stringify(request.corners)}`,
    );
  }
  return runPageJob(services, runStraightenJob, request);
}
