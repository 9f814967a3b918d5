import {
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageRef,
  SaveFormat,
} from 'expo-image-manipulator';

import {
  DEFAULT_JPEG_QUALITY,
  type ImageNormalizer,
  UnreadableImageError,
} from '@/lib/services/imageNormalizer';
import type { Size } from '@/shared/types/geometry';
import { limitImageSize } from '@/shared/utils/imageSize';

import { convertWriteError } from './convertWriteError';

export function createImageNormalizer(): ImageNormalizer {
  return {
    async createJpeg(sourceUri, options) {
      const { sourceSize, maxDimension, rotation, quality = DEFAULT_JPEG_QUALITY } = options;
      const context = ImageManipulator.manipulate(sourceUri);
      let output: ImageRef | undefined;
      try {
        // A resize redraws in RGB even at the same size, which converts CMYK and grayscale. It
        // keeps the alpha channel, and the system's JPEG encoder composites that onto white.
        context.resize(limitImageSize(sourceSize ?? (await readSize(context)), maxDimension));
        if (rotation) context.rotate(rotation);
        output = await context.renderAsync();
        const { uri, width, height } = await output.saveAsync({
          format: SaveFormat.JPEG,
          compress: quality,
        });
        return { uri, width, height };
      } catch (error) {
        throw convertWriteError(new UnreadableImageError(sourceUri, error));
      } finally {
        output?.release();
        context.release();
      }
    },
  };
}

async function readSize(context: ImageManipulatorContext): Promise<Size> {
  const image = await context.renderAsync();
  const { width, height } = image;
  image.release();
  return { width, height };
}
