import { encodeJpeg } from '@dev/samples/encodeJpeg';
import { orientation as readOrientation, parse as parseMetadata } from 'exifr';

import type { FileStore } from '@/lib/services/fileStore';
import {
  DEFAULT_JPEG_QUALITY,
  type ImageNormalizer,
  UnreadableImageError,
} from '@/lib/services/imageNormalizer';
import type { Rotation, Size } from '@/shared/types/geometry';
import { limitImageSize, rotateSize } from '@/shared/utils/imageSize';

const UPRIGHT_ORIENTATION = 1;

export function createBrowserImageNormalizer(files: FileStore): ImageNormalizer {
  return {
    async createJpeg(sourceUri, options) {
      const { sourceSize, maxDimension, rotation = 0, quality = DEFAULT_JPEG_QUALITY } = options;
      const source = await files.readBytes(sourceUri);
      const bitmap = await createImageBitmap(new Blob([source as BlobPart])).catch((error) => {
        throw new UnreadableImageError(sourceUri, error);
      });
      const size = limitImageSize(sourceSize ?? bitmap, maxDimension);
      const isUnchanged =
        rotation === 0 && size.width === bitmap.width && (await isUprightJpeg(source));
      const output = isUnchanged
        ? bitmap
        : drawBitmap(bitmap, size, rotation, await readColorSpace(source));
      const jpeg = await encodeJpeg(output, quality);
      bitmap.close();

      const uri = files.getCacheUri(`ImageManipulator/${crypto.randomUUID()}.jpg`);
      await files.writeBytes(uri, jpeg);
      return { uri, ...rotateSize(size, rotation) };
    },
  };
}

/** Only a 2D canvas applies EXIF orientation and removes transparency. */
async function isUprightJpeg(source: Uint8Array): Promise<boolean> {
  const isJpeg = source[0] === 0xff && source[1] === 0xd8;
  return isJpeg && ((await readOrientation(source)) ?? UPRIGHT_ORIENTATION) === UPRIGHT_ORIENTATION;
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
