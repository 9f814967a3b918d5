import { getQuantile } from '../geometry/statistics';
import { type Color, getDotProduct } from '../imaging/color';

// A log color is the natural logarithm of linear blue, green and red. A pixel value of 255 is 0,
// and a difference of 0.1 is about 10% of light. Light multiplies a color, so it adds to a log color.

// Linear light is close to ((pixelValue + PIXEL_OFFSET) / PIXEL_RANGE) ** GAMMA.
export const PIXEL_OFFSET = 14;
export const PIXEL_RANGE = 255 + PIXEL_OFFSET;
export const GAMMA = 2.4;

/** A bound that no log color, and no difference between two, reaches. */
export const UNBOUNDED = 100;

/**
 * Converts a log color to lightness, warmth and tint. Lamps and daylight differ in warmth (blue to
 * orange), and hardly at all in tint (magenta to green).
 */
export const TO_OPPONENT: Color[] = [
  [1 / 3, 1 / 3, 1 / 3],
  [-1, 0, 1],
  [-1 / 3, 1, -2 / 3],
];

// The casts that white paper has in phone photos. Whiteness fades to 0 over the margin beyond them.
const CAST_WARMTH = { min: -0.56, max: 0.76, margin: 0.06 };
const CAST_TINT = { min: -0.23, max: 0.09, margin: 0.025 };
export const HIGHLIGHT_QUANTILE = 0.98;

/** A soft threshold, whose value changes linearly from 0 to 1. */
export interface Ramp {
  zeroAt: number;
  oneAt: number;
}

export function getRampValue(value: number, { zeroAt, oneAt }: Ramp): number {
  'worklet';
  return Math.min(Math.max((value - zeroAt) / (oneAt - zeroAt), 0), 1);
}

export function convertToPixelValue(logValue: number): number {
  'worklet';
  return PIXEL_RANGE * Math.exp(logValue / GAMMA) - PIXEL_OFFSET;
}

export function getLightness(color: Color): number {
  'worklet';
  return (color[0] + color[1] + color[2]) / 3;
}

/** Returns 1 if light can give white paper the hue of `color`, and 0 if it cannot. */
export function getWhiteness(color: Color): number {
  'worklet';
  const [, warmth, tint] = TO_OPPONENT.map((weights) => getDotProduct(weights, color));
  const scoreRange = (value: number, { min, max, margin }: typeof CAST_TINT): number =>
    getRampValue(Math.max(min - value, value - max), { zeroAt: margin, oneAt: 0 });
  return Math.min(scoreRange(warmth, CAST_WARMTH), scoreRange(tint, CAST_TINT));
}

/** Returns the brightest value of each channel in `colors`, ignoring glints. */
export function getHighlight(colors: Color[]): Color {
  'worklet';
  const channels = [0, 1, 2].map((channel) => colors.map((color) => color[channel]));
  return channels.map((values) => getQuantile(values, HIGHLIGHT_QUANTILE)) as Color;
}
