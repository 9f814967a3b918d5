import type { MatBuffer } from '@/lib/services/openCv';

import type { Segment } from '../geometry/line';
import { getMedian } from '../geometry/statistics';

/** Three channel values, or the difference between two colors. */
export type Color = [number, number, number];

export function addScaledColor(base: Color, addend: Color, scale: number): Color {
  'worklet';
  return [base[0] + addend[0] * scale, base[1] + addend[1] * scale, base[2] + addend[2] * scale];
}

export function getDotProduct(first: Color, second: Color): number {
  'worklet';
  return first[0] * second[0] + first[1] * second[1] + first[2] * second[2];
}

export function getColorDistance(first: Color, second: Color): number {
  'worklet';
  return Math.hypot(first[0] - second[0], first[1] - second[1], first[2] - second[2]);
}

function getPixelIndex(coordinate: number, pixelCount: number): number {
  'worklet';
  if (coordinate < 0) return 0;
  return coordinate < pixelCount ? coordinate | 0 : pixelCount - 1;
}

/**
 * Returns the mean of `sampleCount` pixels along `segment`, `offset` pixels to its right. A sample
 * outside the image takes the nearest pixel.
 */
export function sampleColor(
  pixels: MatBuffer,
  segment: Segment,
  offset: number,
  sampleCount: number,
): Color {
  'worklet';
  const { buffer, cols, rows } = pixels;
  const { x, y, dx, dy, length } = segment;
  let firstSum = 0;
  let secondSum = 0;
  let thirdSum = 0;
  for (let sampleIndex = 0; sampleIndex < sampleCount; sampleIndex++) {
    const position = length * ((sampleIndex + 0.5) / sampleCount - 0.5);
    const column = getPixelIndex(x + position * dx - offset * dy, cols);
    const row = getPixelIndex(y + position * dy + offset * dx, rows);
    const byteOffset = (row * cols + column) * 3;
    firstSum += buffer[byteOffset];
    secondSum += buffer[byteOffset + 1];
    thirdSum += buffer[byteOffset + 2];
  }
  return [firstSum / sampleCount, secondSum / sampleCount, thirdSum / sampleCount];
}

/** Returns the median of each channel. */
export function getMedianColor(colors: Color[]): Color {
  'worklet';
  return [0, 1, 2].map((channel) => getMedian(colors.map((color) => color[channel]))) as Color;
}
