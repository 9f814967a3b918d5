import { UserFacingError } from '@/shared/errors';
import { photoStrings } from '@/shared/strings/photos';

import type { ImageFile } from './imageNormalizer';

/** The dates are unparsed local times, usually in the form `YYYY:MM:DD HH:MM:SS`. */
export interface PhotoExif {
  dateTimeOriginal?: string;
  dateTimeDigitized?: string;
  dateTime?: string;
  /** The 35 mm equivalent, in millimeters. */
  focalLength?: number;
}

/** An unconverted copy in the cache directory. Its size is 0 × 0 if the header is unreadable. */
export interface PickedPhoto extends ImageFile {
  fileName: string | null;
  exif: PhotoExif;
}

export interface PhotoPicker {
  /**
   * Resolves to the photos in selection order, or to none if the user cancels. The caller deletes
   * the files. Rejects with `PhotoLoadError` or `StorageFullError` if any one cannot be copied.
   */
  pickPhotos(options: { allowsMultiple: boolean }): Promise<PickedPhoto[]>;
}

export class PhotoLoadError extends UserFacingError {
  constructor(cause?: unknown) {
    super('failed to load a selected photo', photoStrings.loadFailed, cause);
  }
}
