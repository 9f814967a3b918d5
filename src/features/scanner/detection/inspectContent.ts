import type { MatBuffer } from '@/lib/services/openCv';

import { getOffset, type Segment } from '../geometry/line';
import { getInset, getSides } from '../geometry/quadrilateral';
import { getFraction, getQuantile } from '../geometry/statistics';
import { getColorDistance, sampleMedianColor } from '../imaging/color';
import {
  type Cell,
  CELL_LENGTH,
  findInteriorRegions,
  getMarks,
  getMaterialFraction,
  MARK_RADIUS,
  MIN_MARK_COUNT,
} from './cells';
import type { ScoredCandidate } from './scoreCandidate';

export const MAX_TABLE_PAINT_FRACTION = 0.25;
// Fractions of the cells of a drawing.
const MAX_BACKGROUND_FRACTION = 0.45;
const MIN_CLEAN_FRACTION = 0.05;
const MIN_MARK_FRACTION = 0.04;
const MIN_BOUNDING_BOX_FRACTION = 0.5;
/** The fraction of the marks that their bounding box omits on each side. */
const STRAY_MARK_FRACTION = 0.02;
// Fractions of the cells that a crop removes.
const MAX_MARGIN_BACKGROUND_FRACTION = 0.2;
const MIN_COLORED_PAGE_FRACTION = 0.5;
const DENSE_MARK_FRACTION = 0.4;

/** A crop that keeps this much of the image gains little, so less evidence rejects it. */
const TIGHT_AREA_RATIO = 0.7;

// Distances from a side at which colors are compared.
const EDGE_OFFSET = 1.5;
const SURFACE_OFFSET = 12;

const MAX_SAME_COLOR_DISTANCE = 25;
const MIN_STROKE_CONTRAST = 80;
/** The contrast at `EDGE_OFFSET` as a fraction of the contrast at `SURFACE_OFFSET`. */
const MIN_EDGE_SHARPNESS = 0.45;

/** The appearance of the working image. */
export interface Content {
  pixels: MatBuffer;
  /** Classifies the cells on its first call. Most live frames need none. */
  getCells: () => Cell[];
}

function getRange(values: number[]): number {
  'worklet';
  return getQuantile(values, 1 - STRAY_MARK_FRACTION) - getQuantile(values, STRAY_MARK_FRACTION);
}

export function isMostlyBackground(cells: Cell[]): boolean {
  'worklet';
  return getMaterialFraction(cells, 'background') > MAX_BACKGROUND_FRACTION;
}

/** Returns whether `cells` are safe to cut off. A dark part of a painting also has paint. */
export function isTable(cells: Cell[]): boolean {
  'worklet';
  return (
    isMostlyBackground(cells) && getMaterialFraction(cells, 'paint') <= MAX_TABLE_PAINT_FRACTION
  );
}

/** Rejects wood (background), a carpet (no clean cells) and a blank table (no marks). */
export function containsDrawing(cells: Cell[]): boolean {
  'worklet';
  const isClean = ({ material, detail }: Cell): boolean =>
    material === 'paint' || (material === 'paper' && detail === 'none');
  return (
    !isMostlyBackground(cells) &&
    getFraction(cells, isClean) >= MIN_CLEAN_FRACTION &&
    getMarks(cells).length >= MIN_MARK_FRACTION * cells.length
  );
}

/** Returns whether `cells` contain a drawing whose bounding box covers much of their area. */
export function isFilledByDrawing(cells: Cell[]): boolean {
  'worklet';
  if (!containsDrawing(cells)) return false;
  const marks = getMarks(cells);
  const area = getRange(marks.map(({ x }) => x)) * getRange(marks.map(({ y }) => y));
  return area >= MIN_BOUNDING_BOX_FRACTION * cells.length * CELL_LENGTH ** 2;
}

function getVisibleSides({ corners, sides }: ScoredCandidate): Segment[] {
  'worklet';
  return getSides(corners).filter((_, index) => !sides[index].line.isBorder);
}

/** Returns whether `candidate` follows a stroke that has the same paper on both sides. */
export function isDrawnBorder(candidate: ScoredCandidate, { pixels }: Content): boolean {
  'worklet';
  const sides = getVisibleSides(candidate);
  const paperColor = sampleMedianColor(pixels, sides, SURFACE_OFFSET);
  const getContrast = (offset: number): number =>
    getColorDistance(paperColor, sampleMedianColor(pixels, sides, offset));
  return (
    [-SURFACE_OFFSET, -SURFACE_OFFSET / 2].some(
      (offset) => getContrast(offset) <= MAX_SAME_COLOR_DISTANCE,
    ) && [-EDGE_OFFSET, 0, EDGE_OFFSET].some((offset) => getContrast(offset) >= MIN_STROKE_CONTRAST)
  );
}

/** Returns whether the color changes gradually across `side`. */
function isShadowEdge(side: Segment, pixels: MatBuffer): boolean {
  'worklet';
  const [edgeContrast, surfaceContrast] = [EDGE_OFFSET, SURFACE_OFFSET].map((offset) =>
    getColorDistance(
      sampleMedianColor(pixels, [side], offset),
      sampleMedianColor(pixels, [side], -offset),
    ),
  );
  return edgeContrast < MIN_EDGE_SHARPNESS * surfaceContrast;
}

/** Returns whether a complete outline is a painted shape with more of its page around it. */
function isShapeOnPage({ corners, areaRatio, tone }: ScoredCandidate, content: Content): boolean {
  'worklet';
  const sides = getSides(corners);
  const cutCells = content.getCells().filter((cell) => getInset(sides, cell) < -EDGE_OFFSET);
  if (getMaterialFraction(cutCells, 'background') > MAX_MARGIN_BACKGROUND_FRACTION) return false;

  const { cols, rows } = content.pixels;
  const isTight = areaRatio >= TIGHT_AREA_RATIO;
  const isPaintedArea = tone === 'dark' || (tone === 'neutral' && isTight);
  const hasMargin = corners.every(({ x, y }) => Math.min(x, y, cols - x, rows - y) > 0);
  if (isPaintedArea && isTight && hasMargin) return true;

  const marks = getMarks(cutCells).filter((cell) => getInset(sides, cell) < -MARK_RADIUS);
  // Dense marks on a colorful surface are the pattern of a tablecloth.
  const isOnColoredPage =
    getMaterialFraction(cutCells, 'paint') >= MIN_COLORED_PAGE_FRACTION &&
    marks.length < DENSE_MARK_FRACTION * cutCells.length;
  return (
    (isPaintedArea || isOnColoredPage) &&
    findInteriorRegions(marks).some((region) => region.length >= MIN_MARK_COUNT)
  );
}

/** Returns whether the drawing continues beyond a `side` of an incomplete outline. */
function hasArtworkBeyond(side: Segment, candidate: ScoredCandidate, content: Content): boolean {
  'worklet';
  const cutCells = content.getCells().filter((cell) => getOffset(side, cell) < -EDGE_OFFSET);
  const marks = getMarks(cutCells).filter((cell) => getOffset(side, cell) < -MARK_RADIUS);
  // A single edge can be a horizon or a hard shadow, whatever the color beyond it.
  if (candidate.borderCount === 3 && marks.length >= MIN_MARK_COUNT) return true;
  if (cutCells.length === 0 || isTable(cutCells)) return false;
  if (candidate.borderCount > 0) return true;

  const isStrict = candidate.areaRatio >= TIGHT_AREA_RATIO || candidate.tone === 'dark';
  return marks.length >= (isStrict ? MIN_MARK_COUNT : DENSE_MARK_FRACTION * cutCells.length);
}

/** Returns whether cropping to `candidate` would remove part of the artwork or of its paper. */
export function cutsArtwork(candidate: ScoredCandidate, content: Content): boolean {
  'worklet';
  if (candidate.isComplete) return isShapeOnPage(candidate, content);

  const { sides, borderCount, tone } = candidate;
  const visibleSides = getVisibleSides(candidate);
  if (borderCount > 1 && visibleSides.some((side) => isShadowEdge(side, content.pixels))) {
    return true;
  }
  const hasVisibleCorner = sides.some(
    ({ line }, index) => !line.isBorder && !sides[(index + 1) % 4].line.isBorder,
  );
  if (tone === 'light' && hasVisibleCorner) return false;
  return visibleSides.some((side) => hasArtworkBeyond(side, candidate, content));
}
