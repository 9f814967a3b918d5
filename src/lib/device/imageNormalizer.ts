import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';

import {
  DEFAULT_JPEG_QUALITY,
  type ImageNormalizer,
  UnreadableImageError,
} from '@/lib/services/imageNormalizer';
import { limitImageSize } from '@/shared/utils/imageSize';

import { convertWriteError } from './convertWriteError';

export function createImageNormalizer(): ImageNormalizer {
  return {
    async createJpeg(sourceUri, { maxDimension, rotation, quality = DEFAULT_JPEG_QUALITY }) {
      const context = ImageManipulator.manipulate(sourceUri);
      let source: ImageRef | undefined;
      let output: ImageRef | undefined;
      try {
        source = await context.renderAsync();
        // A resize redraws in RGB even at the same size, which converts CMYK and grayscale. It
        // keeps the alpha channel, and the system's JPEG encoder composites that onto white.
        context.resize(limitImageSize(source, maxDimension));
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
        // Garbage collection would free these bitmaps too late for a batch.
        source?.release();
        output?.release();
        context.release();
      }
    },
  };
}
