import sharp from 'sharp';

import type { Frame } from '@/features/scanner';

/** Decodes an image file or buffer to BGRA pixels with a long side of at most `maxLength`. */
export async function createFrame(image: string | Buffer, maxLength: number): Promise<Frame> {
  const { data, info } = await sharp(image, { autoOrient: true })
    .resize(maxLength, maxLength, { fit: 'inside', withoutEnlargement: true })
    .recomb([
      [0, 0, 1],
      [0, 1, 0],
      [1, 0, 0],
    ])
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, bytes: data };
}
