import { type ImageFile, UnreadableImageError } from '@/lib/services/imageNormalizer';
import { UserFacingError } from '@/shared/errors';
import { photoStrings } from '@/shared/strings/photos';
import type { Rotation, Size } from '@/shared/types/geometry';

/** The phone decodes at full size, which takes up to 8 MB of memory per megapixel. */
const MAX_MEGAPIXELS = 50;

/** Throws a `UserFacingError` for an image that is empty or too large to decode. */
export function assertDecodableSize({ uri, width, height }: ImageFile): void {
  if (width * height === 0) throw new UnreadableImageError(uri);
  // Rounding accepts the 8192 × 6144 photos of "50 MP" cameras.
  const megapixels = Math.round((width * height) / 1e6);
  if (megapixels > MAX_MEGAPIXELS) {
    throw new UserFacingError(
      `image must have at most ${MAX_MEGAPIXELS} megapixels, received ${width} × ${height}`,
      photoStrings.formatTooLarge(MAX_MEGAPIXELS),
    );
  }
}

/** Scales a size down, in whole pixels, until neither side exceeds `maxDimension`. */
export function limitImageSize({ width, height }: Size, maxDimension: number): Size {
  const scale = Math.min(1, maxDimension / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/** Returns a size after a rotation by `degrees`, a multiple of 90. */
export function rotateSize({ width, height }: Size, degrees: number): Size {
  return degrees % 180 === 0 ? { width, height } : { width: height, height: width };
}

/** Returns `rotation` after a further clockwise turn by `degrees`, a multiple of 90 from -360 on. */
export function addRotation(rotation: Rotation, degrees: number): Rotation {
  return ((rotation + degrees + 360) % 360) as Rotation;
}

/** Returns the largest size with the aspect ratio of `content` that fits inside `bounds`. */
export function fitSize(content: Size, bounds: Size): Size {
  const scale = Math.min(bounds.width / content.width, bounds.height / content.height);
  return { width: content.width * scale, height: content.height * scale };
}
