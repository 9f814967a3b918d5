import { INTER_AREA, type OpenCv } from '@/lib/services/openCv';
import type { Quadrilateral, Size } from '@/shared/types/geometry';

import {
  blurMat,
  createEmptyMat,
  mixChannels,
  resizeImage,
  resizeMat,
  warpToRectangle,
} from '../imaging/matOperations';
import type { Fingerprint, MatImage } from '../types';
import { findHandCells, MARGIN_CELL_COUNT, PADDED_GRID_LENGTH } from './findHandCells';
import { COLOR_GRID_LENGTH, STROKE_GRID_LENGTH } from './grid';

/** The long side of the image that the colors are sampled from. */
const COLOR_IMAGE_LENGTH = 120;
/** Without this blur, the warp would skip pixels, and thin strokes with them. */
const ANTIALIAS_KERNEL_WIDTH = 3;
/** Wider than a stroke, and narrower than the edge of a shadow. */
const BACKGROUND_KERNEL_WIDTH = 9;
/** A side closer to the frame's border than this fraction has no table beside it. */
const MIN_FRAME_MARGIN = 0.02;
const SIDE_INDEXES = [0, 1, 2, 3];

function hasTableBesideSide(corners: Quadrilateral, sideIndex: number): boolean {
  'worklet';
  const start = corners[sideIndex];
  const end = corners[(sideIndex + 1) % 4];
  const x = (start.x + end.x) / 2;
  const y = (start.y + end.y) / 2;
  return Math.min(x, y, 1 - x, 1 - y) > MIN_FRAME_MARGIN;
}

function getSquareSize(length: number): Size {
  'worklet';
  return { width: length, height: length };
}

/** Returns the mean colors of the paper and of `MARGIN_CELL_COUNT` cells around it. */
function readPaddedColors(openCv: OpenCv, image: MatImage, corners: Quadrilateral): Uint8Array {
  'worklet';
  const margin = MARGIN_CELL_COUNT / COLOR_GRID_LENGTH;
  const paddedCorners = corners.map(({ x, y }, index) => {
    const opposite = corners[(index + 2) % 4];
    return { x: x + (x - opposite.x) * margin, y: y + (y - opposite.y) * margin };
  }) as Quadrilateral;
  const reduced = resizeImage(openCv, image, COLOR_IMAGE_LENGTH);
  const warpedSize = getSquareSize(2 * PADDED_GRID_LENGTH);
  const warped = warpToRectangle(openCv, reduced, paddedCorners, warpedSize);
  const cells = resizeMat(openCv, warped, getSquareSize(PADDED_GRID_LENGTH), INTER_AREA);
  return openCv.matToBuffer(cells, 'uint8').buffer;
}

function removeMargin(paddedColors: Uint8Array): Uint8Array {
  'worklet';
  const rowLength = COLOR_GRID_LENGTH * 3;
  const colors = new Uint8Array(COLOR_GRID_LENGTH * rowLength);
  for (let row = 0; row < COLOR_GRID_LENGTH; row++) {
    const start = ((row + MARGIN_CELL_COUNT) * PADDED_GRID_LENGTH + MARGIN_CELL_COUNT) * 3;
    colors.set(paddedColors.subarray(start, start + rowLength), row * rowLength);
  }
  return colors;
}

function readStrokes(openCv: OpenCv, image: MatImage, corners: Quadrilateral): Uint8Array {
  'worklet';
  const gray = mixChannels(openCv, image.mat, [[1 / 3, 1 / 3, 1 / 3]]);
  const smoothImage = { ...image, mat: blurMat(openCv, gray, ANTIALIAS_KERNEL_WIDTH) };
  const paper = warpToRectangle(openCv, smoothImage, corners, getSquareSize(STROKE_GRID_LENGTH));
  const strokes = createEmptyMat(openCv);
  openCv.invoke('subtract', blurMat(openCv, paper, BACKGROUND_KERNEL_WIDTH), paper, strokes);
  return openCv.matToBuffer(strokes, 'uint8').buffer;
}

/** Summarizes the content of the paper inside the normalized `corners`, for `isSameContent`. */
export function createFingerprint(
  openCv: OpenCv,
  image: MatImage,
  corners: Quadrilateral,
): Fingerprint {
  'worklet';
  const paddedColors = readPaddedColors(openCv, image, corners);
  const sideIndexes = SIDE_INDEXES.filter((index) => hasTableBesideSide(corners, index));
  const isPartial = sideIndexes.length < SIDE_INDEXES.length;
  const handMask = findHandCells(paddedColors, sideIndexes);
  return {
    colors: removeMargin(paddedColors),
    handMask,
    possibleHandMask: isPartial ? findHandCells(paddedColors, SIDE_INDEXES) : handMask,
    strokes: readStrokes(openCv, image, corners),
    isPartial,
  };
}
