import { randomUUID } from 'node:crypto';

import sharp, { type OutputInfo } from 'sharp';

import type { FileStore } from '@/lib/services/fileStore';
import {
  DEFAULT_JPEG_QUALITY,
  type ImageNormalizer,
  type JpegOptions,
  UnreadableImageError,
} from '@/lib/services/imageNormalizer';
import { limitImageSize } from '@/shared/utils/imageSize';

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
  { sourceSize, maxDimension, rotation = 0, quality = DEFAULT_JPEG_QUALITY }: JpegOptions,
): Promise<{ data: Uint8Array; info: OutputInfo }> {
  const image = sharp(source, { autoOrient: true });
  const { autoOrient: decodedSize, space } = await image.metadata();
  // As on the phone, a wrong `sourceSize` distorts the image.
  const { width, height } = limitImageSize(sourceSize ?? decodedSize, maxDimension);
  // sharp reports every 8-bit RGB image as `srgb`, whatever its profile.
  return (space === 'srgb' ? image.keepIccProfile() : image.toColorspace('srgb'))
    .resize(width, height, { fit: 'fill' })
    .rotate(rotation)
    .flatten({ background: 'white' })
    .jpeg({ quality: Math.round(quality * 100) })
    .toBuffer({ resolveWithObject: true });
}
