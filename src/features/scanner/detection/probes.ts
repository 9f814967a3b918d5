import type { MatBuffer } from '@/lib/services/openCv';

import { createSegment, getPoint, type Segment, splitSegment } from '../geometry/line';
import { type Color, getColorDistance, sampleColor } from '../imaging/color';
import type { Side } from './findCandidates';
import { EDGE_RADIUS } from './findSegments';

const PROBES_PER_SIDE = 8;
/** Shading and texture produce color distances up to this one on a single surface. */
export const SURFACE_COLOR_TOLERANCE = 28;

/** The colors on a line that crosses a side at a right angle. */
export interface Probe {
  /** The part of the side whose center the probe crosses. */
  segment: Segment;
  innerColor: Color;
  outerColor: Color;
  /** The color at the border of the image, beyond `outerColor`. */
  borderColor: Color;
}

/** Returns the probes of each of `sides` that is in view. */
export function sampleProbes(sides: Side[], pixels: MatBuffer): Probe[][] {
  'worklet';
  const borderOffset = -Math.max(pixels.cols, pixels.rows);
  return sides
    .filter(({ line }) => !line.isBorder)
    .map(({ line, start, end }) => createSegment(getPoint(line, start, 0), getPoint(line, end, 0)))
    .map((side) =>
      splitSegment(side, PROBES_PER_SIDE).map((segment) => ({
        segment,
        innerColor: sampleColor(pixels, segment, EDGE_RADIUS, 1),
        outerColor: sampleColor(pixels, segment, -EDGE_RADIUS, 1),
        borderColor: sampleColor(pixels, segment, borderOffset, 1),
      })),
    );
}

/** Returns 0 for equal colors, 0.5 at `SURFACE_COLOR_TOLERANCE` and nearly 1 for distant colors. */
export function getDissimilarity(first: Color, second: Color): number {
  'worklet';
  const distance = getColorDistance(first, second);
  return distance / (distance + SURFACE_COLOR_TOLERANCE);
}
