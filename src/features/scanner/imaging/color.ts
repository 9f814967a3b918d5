import type { MatBuffer } from '@/lib/services/openCv';

import type { Segment } from '../geometry/line';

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
  const color: Color = [0, 0, 0];
  for (let sampleIndex = 0; sampleIndex < sampleCount; sampleIndex++) {
    const position = length * ((sampleIndex + 0.5) / sampleCount - 0.5);
    const column = Math.min(Math.max(Math.floor(x + position * dx - offset * dy), 0), cols - 1);
    const row = Math.min(Math.max(Math.floor(y + position * dy + offset * dx), 0), rows - 1);
    const byteOffset = (row * cols + column) * 3;
    color[0] += buffer[byteOffset] / sampleCount;
    color[1] += buffer[byteOffset + 1] / sampleCount;
    color[2] += buffer[byteOffset + 2] / sampleCount;
  }
  return color;
}
