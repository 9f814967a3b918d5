import type { Mat, OpenCv } from '@/lib/services/openCv';
import type { Point } from '@/shared/types/geometry';

import { createEmptyMat } from '../imaging/matOperations';

/** An edge starts at a step of about five gray levels, and continues at half of that. */
const CANNY_THRESHOLD = 24;
const EDGE_VALUE = 255;
/** A chain with fewer points has no reliable direction. */
export const MIN_POINT_COUNT = 4;
/** Changes of direction in eighths of a full turn, straightest first. */
const TURNS = [0, 1, 7, 2, 6, 3, 5, 4];

interface EdgeMap {
  pixels: Uint8Array;
  width: number;
  /** The index difference to each of the eight neighbors, clockwise. */
  neighborOffsets: number[];
  /** Converts pixels of this map to output coordinates. */
  scale: number;
}

function createEdgeMap(openCv: OpenCv, image: Mat, scale: number): EdgeMap {
  'worklet';
  const edges = createEmptyMat(openCv);
  openCv.invoke('Canny', image, edges, CANNY_THRESHOLD / 2, CANNY_THRESHOLD);
  const { buffer: pixels, cols: width } = openCv.matToBuffer(edges, 'uint8');

  // With an empty border, every neighbor of an edge pixel is inside the map.
  pixels.fill(0, 0, width).fill(0, -width);
  for (let rowOffset = width; rowOffset < pixels.length; rowOffset += width) {
    pixels[rowOffset - 1] = 0;
    pixels[rowOffset] = 0;
  }
  const neighborOffsets = [1, width + 1, width, width - 1, -1, -width - 1, -width, -width + 1];
  return { pixels, width, neighborOffsets, scale };
}

/** Erases the edge that starts at `startIndex` and returns the center of every second pixel. */
function followEdge(
  { pixels, width, neighborOffsets, scale }: EdgeMap,
  startIndex: number,
): Point[] {
  'worklet';
  const chain: Point[] = [];
  let index = startIndex;
  let direction = 0;
  for (let stepCount = 0; ; stepCount++) {
    pixels[index] = 0;
    if (stepCount % 2 === 1) {
      const column = index % width;
      chain.push({ x: (column + 0.5) * scale, y: ((index - column) / width + 0.5) * scale });
    }
    let turnIndex = 0;
    while (pixels[index + neighborOffsets[(direction + TURNS[turnIndex]) % 8]] === 0) {
      turnIndex++;
      if (turnIndex === TURNS.length) return chain;
    }
    direction = (direction + TURNS[turnIndex]) % 8;
    index += neighborOffsets[direction];
  }
}

/** Returns the edges of `image` as chains of points, with coordinates multiplied by `scale`. */
export function traceEdges(openCv: OpenCv, image: Mat, scale: number): Point[][] {
  'worklet';
  const edgeMap = createEdgeMap(openCv, image, scale);
  const chains: Point[][] = [];
  let index = edgeMap.pixels.indexOf(EDGE_VALUE);
  while (index !== -1) {
    // The first pixel can be in the middle of an edge, so it is followed in both directions.
    const forward = followEdge(edgeMap, index);
    const backward = followEdge(edgeMap, index);
    if (forward.length + backward.length >= MIN_POINT_COUNT) {
      chains.push(backward.reverse().concat(forward));
    }
    index = edgeMap.pixels.indexOf(EDGE_VALUE, index);
  }
  return chains;
}
