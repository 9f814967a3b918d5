import type { MatBuffer } from '@/lib/services/openCv';
import type { Quadrilateral } from '@/shared/types/geometry';

import { createSegment, getPoint, getPosition, splitSegment, type Segment } from '../geometry/line';
import { getBorders, getInset, getSides, intersectSides } from '../geometry/quadrilateral';
import { getMedian } from '../geometry/statistics';
import { type Color, getColorDistance, sampleColor } from '../imaging/color';

/** Removes the pixels in which blur mixes the paper and the table. */
const BLUR_INSET = 1.5;

/** Returns the offset from `probe` of the largest color change within `searchRadius`. */
function findEdgeOffset(pixels: MatBuffer, probe: Segment, searchRadius: number): number {
  'worklet';
  const colors: Color[] = [];
  for (let offset = -searchRadius - 1; offset <= searchRadius + 1; offset++) {
    colors.push(sampleColor(pixels, probe, offset, 1));
  }
  const contrasts = colors.slice(2).map((color, index) => getColorDistance(color, colors[index]));
  return contrasts.indexOf(Math.max(...contrasts)) - searchRadius;
}

function refineSide(
  pixels: MatBuffer,
  side: Segment,
  searchRadius: number,
  probeCount: number,
): Segment {
  'worklet';
  const probes = splitSegment(side, probeCount);
  const positions = probes.map((probe) => getPosition(side, probe));
  const offsets = probes.map((probe) => findEdgeOffset(pixels, probe, searchRadius));

  // A Theil–Sen fit uses medians, so it ignores the probes that hit a thumb or a stroke.
  const slopes = offsets.flatMap((offset, index) =>
    offsets
      .slice(0, index)
      .map((other, otherIndex) => (offset - other) / (positions[index] - positions[otherIndex])),
  );
  const slope = getMedian(slopes);
  const intercepts = offsets.map((offset, index) => offset - slope * positions[index]);
  const inset = getMedian(intercepts) + BLUR_INSET;
  return createSegment(getPoint(side, 0, inset), getPoint(side, 1, inset + slope));
}

/** Moves each visible side to just inside the strongest edge within `searchRadius` pixels. */
export function refineCorners(
  pixels: MatBuffer,
  corners: Quadrilateral,
  searchRadius: number,
  probeCount: number,
): Quadrilateral {
  'worklet';
  const borders = getBorders({ width: pixels.cols, height: pixels.rows });
  return intersectSides(
    getSides(corners).map((side) => {
      const isVisible = getInset(borders, side) >= 1;
      return isVisible ? refineSide(pixels, side, searchRadius, probeCount) : side;
    }),
  );
}
