import { COLOR_BGRA2BGR, COLOR_GRAY2BGR, INTER_LINEAR, type OpenCv } from '@/lib/services/openCv';
import type { Size } from '@/shared/types/geometry';

import type { Frame, MatImage } from '../types';
import { convertColor, resizeMat } from './matOperations';

/** Decodes an upright JPEG of `size` to BGR. Throws for invalid data. */
export function decodePhoto(openCv: OpenCv, jpegBase64: string, size: Size): MatImage {
  'worklet';
  const decoded = openCv.base64ToMat(jpegBase64);
  // `matToBuffer` copies every pixel, so the channel count is read from a 1 × 1 image.
  const pixel = resizeMat(openCv, decoded, { width: 1, height: 1 }, INTER_LINEAR);
  const isGrayscale = openCv.matToBuffer(pixel, 'uint8').channels === 1;
  const mat = isGrayscale ? convertColor(openCv, decoded, COLOR_GRAY2BGR) : decoded;
  return { mat, width: size.width, height: size.height };
}

/** Converts a camera frame to BGR. */
export function decodeFrame(openCv: OpenCv, { width, height, bytes }: Frame): MatImage {
  'worklet';
  const byteCount = width * height * 4;
  if (bytes.length !== byteCount) {
    throw new RangeError(`frame.bytes.length must be ${byteCount}, received ${bytes.length}`);
  }
  const bgra = openCv.bufferToMat('uint8', height, width, 4, bytes);
  return { mat: convertColor(openCv, bgra, COLOR_BGRA2BGR), width, height };
}
