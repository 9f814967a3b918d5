import type { Drawing } from '@/lib/database/schema/records';
import type { OpenCv } from '@/lib/services/openCv';
import type { Quadrilateral, Size } from '@/shared/types/geometry';

import { estimateAspectRatio } from '../geometry/paperShape';
import { denormalizeCorners, getSides } from '../geometry/quadrilateral';
import { warpToRectangle } from '../imaging/matOperations';
import { correctLight } from '../lighting/correctLight';
import type { MatImage } from '../types';

export type LightMode = Drawing['lightMode'];

const JPEG_QUALITY = 0.9;

export const DEFAULT_LIGHT_MODE: LightMode = 'clean';

/** Everything that determines the page that a photo becomes. */
export interface PageSettings {
  /** Normalized. A corner that the photo cuts off is slightly outside 0–1. */
  corners: Quadrilateral;
  /** In millimeters, as a 35 mm equivalent, or null if it is unknown. */
  focalLength: number | null;
  lightMode: LightMode;
  /** Whether the detector or the user found paper inside `corners`. */
  isKnownPaper: boolean;
}

/**
 * Returns a size with the paper's true aspect ratio and the resolution of its nearest side. Its
 * long side never exceeds that of `photoSize`.
 */
function calculatePageSize({ corners, focalLength }: PageSettings, photoSize: Size): Size {
  'worklet';
  const pixelCorners = denormalizeCorners(corners, photoSize);
  const aspectRatio = estimateAspectRatio(pixelCorners, photoSize, focalLength);
  const [top, right, bottom, left] = getSides(pixelCorners).map((side) => side.length);
  const maxHeight = Math.max(photoSize.width, photoSize.height) / Math.max(aspectRatio, 1);
  const height = Math.min(
    Math.max(left, right, top / aspectRatio, bottom / aspectRatio),
    maxHeight,
  );
  return { width: Math.round(height * aspectRatio), height: Math.round(height) };
}

/** Straightens `photo`, corrects its light and writes the page to `outputUri`. */
export function renderPage(
  openCv: OpenCv,
  photo: MatImage,
  settings: PageSettings,
  outputUri: string,
): Size {
  'worklet';
  const { corners, lightMode, isKnownPaper } = settings;
  const pageSize = calculatePageSize(settings, photo);
  const mat = warpToRectangle(openCv, photo, corners, pageSize);
  if (lightMode !== 'original') {
    const keepsPaperColor = lightMode === 'paperColor';
    correctLight(openCv, { ...pageSize, mat }, { keepsPaperColor, isKnownPaper });
  }
  openCv.saveMatToFile(mat, decodeURI(outputUri), 'jpeg', JPEG_QUALITY);
  return pageSize;
}
