import { UserFacingError } from '@/shared/errors';
import { photoStrings } from '@/shared/strings/photos';
import type { Rotation, Size } from '@/shared/types/geometry';

export const DEFAULT_JPEG_QUALITY = 0.9;

export interface ImageFile extends Size {
  uri: string;
}

export interface JpegOptions {
  /**
   * The size of the source after its EXIF orientation. Pass it wherever it is known: without it,
   * the phone holds a full-size bitmap until the next garbage collection.
   */
  sourceSize?: Size;
  /** The limit for the longer side, in pixels. A smaller image is not enlarged. */
  maxDimension: number;
  /** Applied after the source's EXIF orientation. */
  rotation?: Rotation;
  /** From 0 to 1. */
  quality?: number;
}

export interface ImageNormalizer {
  /**
   * Writes a new, upright RGB JPEG to the cache directory, and the caller deletes it. Transparency
   * becomes white, Display P3 is kept and EXIF metadata is dropped. Rejects with
   * `UnreadableImageError` or `StorageFullError`.
   */
  createJpeg(sourceUri: string, options: JpegOptions): Promise<ImageFile>;
}

export class UnreadableImageError extends UserFacingError {
  constructor(sourceUri: string, cause?: unknown) {
    super(`failed to decode sourceUri ${sourceUri}`, photoStrings.unreadable, cause);
  }
}
