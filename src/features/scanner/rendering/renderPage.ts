import type { OpenCv } from '@/lib/services/openCv';
import type { Quadrilateral, Size } from '@/shared/types/geometry';

import { denormalizeCorners, getSides } from '../geometry/quadrilateral';
import { estimateSheetShape } from '../geometry/sheetShape';
import { warpToRectangle } from '../imaging/matOperations';
import type { MatImage } from '../types';

const JPEG_QUALITY = 0.9;

/**
 * Returns a size with the sheet's true aspect ratio and the resolution of its nearest side. Its
 * long side never exceeds that of `photoSize`.
 */
function calculatePageSize(corners: Quadrilateral, photoSize: Size): Size {
  'worklet';
  const pixelCorners = denormalizeCorners(corners, photoSize);
  const { aspectRatio } = estimateSheetShape(pixelCorners, photoSize);
  const [top, right, bottom, left] = getSides(pixelCorners).map((side) => side.length);
  const maxHeight = Math.max(photoSize.width, photoSize.height) / Math.max(aspectRatio, 1);
  const height = Math.min(
    Math.max(left, right, top / aspectRatio, bottom / aspectRatio),
    maxHeight,
  );
  return { width: Math.round(height * aspectRatio), height: Math.round(height) };
}

/** Writes the region of `photo` inside the normalized `corners` to `outputUri`, straightened. */
export function renderPage(
  openCv: OpenCv,
  photo: MatImage,
  corners: Quadrilateral,
  outputUri: string,
): Size {
  'worklet';
  const pageSize = calculatePageSize(corners, photo);
  const page = warpToRectangle(openCv, photo, corners, pageSize);
  openCv.saveMatToFile(page, decodeURI(outputUri), 'jpeg', JPEG_QUALITY);
  return pageSize;
}
