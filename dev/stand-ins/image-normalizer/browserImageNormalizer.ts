import { encodeJpeg } from '@dev/samples/encodeJpeg';
import { parse as parseMetadata } from 'exifr';

import type { FileStore } from '@/lib/services/fileStore';
import {
  DEFAULT_JPEG_QUALITY,
  type ImageNormalizer,
  UnreadableImageError,
} from '@/lib/services/imageNormalizer';
import type { Rotation, Size } from '@/shared/types/geometry';
import { limitImageSize, rotateSize } from '@/shared/utils/imageSize';

export function createBrowserImageNormalizer(files: FileStore): ImageNormalizer {
  return {
    async createJpeg(sourceUri, { maxDimension, rotation = 0, quality = DEFAULT_JPEG_QUALITY }) {
      const source = await files.readBytes(sourceUri);
      const colorSpace = await readColorSpace(source);
      const bitmap = await createImageBitmap(new Blob([source as BlobPart])).catch((error) => {
        throw new UnreadableImageError(sourceUri, error);
      });
      const canvas = drawBitmap(bitmap, limitImageSize(bitmap, maxDimension), rotation, colorSpace);
      bitmap.close();

      const uri = files.getCacheUri(`ImageManipulator/${crypto.randomUUID()}.jpg`);
      await files.writeBytes(uri, await encodeJpeg(canvas, quality));
      return { uri, width: canvas.width, height: canvas.height };
    },
  };
}

async function readColorSpace(source: Uint8Array): Promise<PredefinedColorSpace> {
  const profile = await parseMetadata(source, { tiff: false, icc: true }).catch(() => null);
  return profile?.ProfileDescription?.includes('P3') ? 'display-p3' : 'srgb';
}

function drawBitmap(
  bitmap: ImageBitmap,
  { width, height }: Size,
  rotation: Rotation,
  colorSpace: PredefinedColorSpace,
): OffscreenCanvas {
  const canvasSize = rotateSize({ width, height }, rotation);
  const canvas = new OffscreenCanvas(canvasSize.width, canvasSize.height);
  const context = canvas.getContext('2d', { colorSpace, willReadFrequently: true })!;
  // Chromium would encode transparent pixels as black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.setTransform(
    new DOMMatrix().translate(canvas.width / 2, canvas.height / 2).rotate(rotation),
  );
  context.drawImage(bitmap, -width / 2, -height / 2, width, height);
  return canvas;
}
