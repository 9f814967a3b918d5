import { randomUUID } from 'node:crypto';

import sharp, { type OutputInfo } from 'sharp';

import type { FileStore } from '@/lib/services/fileStore';
import {
  DEFAULT_JPEG_QUALITY,
  type ImageNormalizer,
  type JpegOptions,
  UnreadableImageError,
} from '@/lib/services/imageNormalizer';

export function createNodeImageNormalizer(files: FileStore): ImageNormalizer {
  return {
    async createJpeg(sourceUri, options) {
      const source = await files.readBytes(sourceUri);
      const { data, info } = await convertToJpeg(source, options).catch((error) => {
        throw new UnreadableImageError(sourceUri, error);
      });
      const uri = files.getCacheUri(`ImageManipulator/${randomUUID()}.jpg`);
      await files.writeBytes(uri, data);
      return { uri, width: info.width, height: info.height };
    },
  };
}

async function convertToJpeg(
  source: Uint8Array,
  { maxDimension, rotation = 0, quality = DEFAULT_JPEG_QUALITY }: JpegOptions,
): Promise<{ data: Uint8Array; info: OutputInfo }> {
  const image = sharp(source, { autoOrient: true });
  // sharp reports every 8-bit RGB image as `srgb`, whatever its profile.
  const isRgb = (await image.metadata()).space === 'srgb';
  return (isRgb ? image.keepIccProfile() : image.toColorspace('srgb'))
    .resize(maxDimension, maxDimension, { fit: 'inside', withoutEnlargement: true })
    .rotate(rotation)
    .flatten({ background: 'white' })
    .jpeg({ quality: Math.round(quality * 100) })
    .toBuffer({ resolveWithObject: true });
}
