import type { Size } from '@/shared/types/geometry';

import { getFraction, getMean } from '../geometry/statistics';
import {
  type Cell,
  findIsolatedRegions,
  getCellsInside,
  getCellsOutside,
  getMarkFraction,
  getMarks,
  getMaterialFraction,
  getOccupiedSize,
} from './cells';
import { classifyMaterial, getWhiteComponent, isBlack } from './material';
import { getDissimilarity, type Probe } from './probes';
import type { ScoredCandidate } from './rankCandidates';

// In the units of the score. ../ARCHITECTURE.md explains each term.
const SHARED_COLOR_WEIGHT = 45;
const ARTWORK_WEIGHT = 40;
const MARK_DENSITY_WEIGHT = 35;
const PAINTING_WEIGHT = 250;
const MARGIN_WEIGHT = 40;
const FRAME_WEIGHT = 60;

/** The sine of the angle to the image's borders at which the alignment reaches 0. */
const MAX_ALIGNED_SINE = 0.07;
/** The range of channel values that count as one color. */
const COLOR_BIN_WIDTH = 6;
/** An outline that covers less of the image has more than a narrow margin outside it. */
export const MIN_AREA_RATIO_INSIDE_MARGIN = 0.7;
/** The narrowest part of a frame divided by its widest. Paper on a table is rarely so centered. */
const MIN_FRAME_WIDTH_RATIO = 0.7;
/** In cells. */
const MAX_CRAYON_WIDTH = 2.5;

/** Returns 1 if the sides are parallel to the image's borders, as lines in a scan tend to be. */
function measureAlignment(probes: Probe[]): number {
  'worklet';
  const sines = probes.map(({ segment }) => Math.min(Math.abs(segment.dx), Math.abs(segment.dy)));
  return Math.max(1 - getMean(sines) / MAX_ALIGNED_SINE, 0);
}

function getColorKey({ color }: Cell): string {
  'worklet';
  return color.map((value) => Math.floor(value / COLOR_BIN_WIDTH)).join();
}

/** Paper or paint that continues past the outline has a color that also occurs inside it. */
function measureSharedColor(keptCells: Cell[], cutCells: Cell[]): number {
  'worklet';
  const keptColorKeys = new Set(keptCells.map(getColorKey));
  return getFraction(cutCells, (cell) => keptColorKeys.has(getColorKey(cell)));
}

function isWhiterOutside({ innerColor, outerColor }: Probe): boolean {
  'worklet';
  return (
    classifyMaterial(outerColor) === 'paper' &&
    getWhiteComponent(outerColor) > getWhiteComponent(innerColor)
  );
}

function containsWideShape(cells: Cell[]): boolean {
  'worklet';
  return findIsolatedRegions(cells.filter(({ material }) => material !== 'paper')).some(
    (region) => {
      const { width, height } = getOccupiedSize(region);
      return region.length / Math.max(width, height) > MAX_CRAYON_WIDTH;
    },
  );
}

/** Artwork forms isolated marks on paper or paint. The texture of a table reaches the border. */
function measureArtwork({ probes, support }: ScoredCandidate, cutCells: Cell[]): number {
  'worklet';
  const marks = getMarks(cutCells);
  const isolatedFraction = findIsolatedRegions(marks).flat().length / Math.max(marks.length, 1);
  // Around a painted area on white paper, one isolated shape is enough.
  const shapeEvidence = containsWideShape(cutCells) ? getFraction(probes, isWhiterOutside) : 0;
  const pageFraction = 1 - getMaterialFraction(cutCells, 'background');
  // Clutter has marks too, but it also hides edges. The square discounts such partial evidence.
  return (Math.max(isolatedFraction, shapeEvidence) * pageFraction * support) ** 2;
}

/** Paint differs more between opposite sides than along a side. A tablecloth does not. */
function measurePainting(probes: Probe[]): number {
  'worklet';
  const colors = probes.map(({ outerColor }) => outerColor);
  const excesses = colors.map((color, index) => {
    if (classifyMaterial(color) !== 'paint') return 0;
    const oppositeColor = colors[(index + colors.length / 2) % colors.length];
    const nextColor = colors[(index + 1) % colors.length];
    return Math.max(getDissimilarity(color, oppositeColor) - getDissimilarity(color, nextColor), 0);
  });
  // The square discounts a colored object beside one side.
  return getMean(excesses) ** 2;
}

/** Returns the distances from each corner to its two nearest borders: negative outside them. */
function getBorderDistances({ corners }: ScoredCandidate, { width, height }: Size): number[] {
  'worklet';
  return corners.flatMap(({ x, y }) => [Math.min(x, width - x), Math.min(y, height - y)]);
}

/** Whiter paper on all sides is a margin, not a white table, if it is narrow or aligned. */
function measureMargin(outline: ScoredCandidate, size: Size): number {
  'worklet';
  const { areaRatio, probes } = outline;
  if (Math.min(...getBorderDistances(outline, size)) < 1) return 0;
  const isNarrow = areaRatio >= MIN_AREA_RATIO_INSIDE_MARGIN;
  return getFraction(probes, isWhiterOutside) * (isNarrow ? 1 : measureAlignment(probes));
}

/** A black band is a frame, not a black table, if it has one width on all sides. */
function measureFrame(outline: ScoredCandidate, size: Size): number {
  'worklet';
  const widths = getBorderDistances(outline, size);
  if (Math.min(...widths) < MIN_FRAME_WIDTH_RATIO * Math.max(...widths)) return 0;
  return getFraction(outline.probes, ({ outerColor }) => isBlack(outerColor));
}

/** Returns the evidence that cropping to `outline` would cut artwork, in the units of the score. */
export function measureRisk(outline: ScoredCandidate, cells: Cell[], size: Size): number {
  'worklet';
  const { corners, probes, areaRatio } = outline;
  const keptCells = getCellsInside(cells, corners);
  const cutCells = getCellsOutside(cells, corners);
  return (
    // A crop that keeps most of the image gains little, so a doubtful surface counts more.
    SHARED_COLOR_WEIGHT * measureSharedColor(keptCells, cutCells) * areaRatio +
    ARTWORK_WEIGHT * measureArtwork(outline, cutCells) +
    MARK_DENSITY_WEIGHT * getMarkFraction(cutCells) * measureAlignment(probes) +
    PAINTING_WEIGHT * measurePainting(probes) +
    MARGIN_WEIGHT * measureMargin(outline, size) +
    FRAME_WEIGHT * measureFrame(outline, size)
  );
}
