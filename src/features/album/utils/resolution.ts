import { sumBy } from 'es-toolkit/math';

import { getDisplayTitle, getImageSize } from '@/features/drawings';
import { albumStrings } from '@/shared/strings/album';
import { limitImageSize } from '@/shared/utils/imageSize';

import type { AlbumLayout, AlbumPurpose, ImageBox } from '../types';
import { OUTPUT_FORMATS, POINTS_PER_INCH } from './formats';

const MIN_PRINT_PIXELS_PER_INCH = 150;

/** Returns the pixel count that the longer side of `frame` needs for `purpose`. */
export function getMaxDimension({ frame }: ImageBox, purpose: AlbumPurpose): number {
  const inches = Math.max(frame.width, frame.height) / POINTS_PER_INCH;
  return Math.ceil(inches * OUTPUT_FORMATS[purpose].pixelsPerInch);
}

/** Returns the title and page of each image that has too few pixels for its printed size. */
export function listLowResolutionNames({ cover, pages }: AlbumLayout): string[] {
  return [cover, ...pages].flatMap(({ images }, pageNumber) =>
    images
      .filter((image) => getPixelsPerInch(image) < MIN_PRINT_PIXELS_PER_INCH)
      .map(({ drawing }) => albumStrings.formatNameOnPage(getDisplayTitle(drawing), pageNumber)),
  );
}

function getPixelsPerInch({ drawing, frame }: ImageBox): number {
  return drawing.imageWidth / (frame.width / POINTS_PER_INCH);
}

export function estimateMegabytes({ cover, pages }: AlbumLayout, purpose: AlbumPurpose): number {
  const sizes = [cover, ...pages]
    .flatMap(({ images }) => images)
    .map((image) => limitImageSize(getImageSize(image.drawing), getMaxDimension(image, purpose)));
  const pixelCount = sumBy(sizes, ({ width, height }) => width * height);
  return Math.ceil((pixelCount * OUTPUT_FORMATS[purpose].bytesPerPixel) / 1e6);
}
