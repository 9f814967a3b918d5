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

// The casts that white paper has in phone photos. The warmer or cooler a cast is, the more magenta
// it is, whereas pale yellow and pale blue paper are greenish.
const COOL_LIMIT: Ramp = { zeroAt: -0.62, oneAt: -0.56 };
const WARM_LIMIT: Ramp = { zeroAt: 0.82, oneAt: 0.76 };
const TINT_PER_WARMTH = { cool: 0.25, warm: -0.15 };
const TINT_DEVIATION_LIMIT: Ramp = { zeroAt: 0.15, oneAt: 0.12 };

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
  const expectedTint = warmth * (warmth < 0 ? TINT_PER_WARMTH.cool : TINT_PER_WARMTH.warm);
  return Math.min(
    getRampValue(warmth, COOL_LIMIT),
    getRampValue(warmth, WARM_LIMIT),
    getRampValue(Math.abs(tint - expectedTint), TINT_DEVIATION_LIMIT),
  );
}

/** Returns the brightest value of each channel in `colors`, ignoring glints. */
export function getHighlight(colors: Color[]): Color {
  'worklet';
  const channels = [0, 1, 2].map((channel) => colors.map((color) => color[channel]));
  return channels.map((values) => getQuantile(values, HIGHLIGHT_QUANTILE)) as Color;
}
