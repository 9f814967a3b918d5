import type { Color } from '../imaging/color';
import { WHITE_LEVEL } from './enhanceImage';

// Every color in this file is BGR, after `normalizeExposure`.

const MAX_PAPER_SATURATION = 0.35;
const MIN_PAPER_BRIGHTNESS = 0.7;
const MAX_BLACK_BRIGHTNESS = 0.3;
const MIN_WARM_PAINT_CHROMA = 0.55;

/** Paper is light and neutral, paint is colorful, and background is dark or brown. */
export type Material = 'paper' | 'paint' | 'background';

/** Returns about 1 for white or a vivid color, and 0 for black. */
export function getBrightness(color: Color): number {
  'worklet';
  return Math.max(color[0], color[1], color[2]) / WHITE_LEVEL;
}

/** Returns about 1 for white, and 0 for black or a vivid color. */
export function getWhiteComponent(color: Color): number {
  'worklet';
  return Math.min(color[0], color[1], color[2]) / WHITE_LEVEL;
}

export function isBlack(color: Color): boolean {
  'worklet';
  return getBrightness(color) < MAX_BLACK_BRIGHTNESS;
}

export function classifyMaterial(color: Color): Material {
  'worklet';
  const brightness = getBrightness(color);
  const chroma = brightness - getWhiteComponent(color);
  if (chroma <= MAX_PAPER_SATURATION * brightness) {
    return brightness >= MIN_PAPER_BRIGHTNESS ? 'paper' : 'background';
  }
  const [blue, green, red] = color;
  // Wood and skin are warm too, but not vivid.
  const isWarm = red >= green && green >= blue;
  const isPaint = isWarm ? chroma >= MIN_WARM_PAINT_CHROMA : !isBlack(color);
  return isPaint ? 'paint' : 'background';
}
