import type { Locator } from '@playwright/test';
import { mean } from 'es-toolkit/math';
import sharp from 'sharp';

/** Returns the file that an `img` element shows. */
export async function readImageBytes(image: Locator) {
  const base64 = await image.evaluate(async (element: HTMLImageElement) => {
    const response = await fetch(element.src);
    return (await response.bytes()).toBase64();
  });
  return Buffer.from(base64, 'base64');
}

/** Returns the mean absolute channel difference, from 0 to 255, with both images at 32 × 32 px. */
export async function calculateImageDifference(image: Locator, expectedPath: string) {
  const [actual, expected] = await Promise.all(
    [await readImageBytes(image), expectedPath].map((source) =>
      sharp(source).resize(32, 32, { fit: 'fill' }).raw().toBuffer(),
    ),
  );
  return mean(Array.from(actual, (value, index) => Math.abs(value - expected[index])));
}
