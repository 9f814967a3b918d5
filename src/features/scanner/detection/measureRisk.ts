import type { MatBuffer } from '@/lib/services/openCv';

import { getBorders, getInset } from '../geometry/quadrilateral';
import { getFraction, getMean } from '../geometry/statistics';
import { sampleColor } from '../imaging/color';
import {
  type Cell,
  findIsolatedRegions,
  getCellsOutside,
  getMarkFraction,
  getMarks,
  getMaterialFraction,
  getOccupiedSize,
} from './cells';
import { classifyMaterial, getWhiteComponent } from './material';
import { getDissimilarity, type Probe } from './probes';
import type { ScoredCandidate } from './rankCandidates';

// In the units of the score. ../ARCHITECTURE.md explains each term.
const ARTWORK_WEIGHT = 34;
const MARK_DENSITY_WEIGHT = 25;
const MARGIN_WEIGHT = 45;
const PAGE_COLOR_WEIGHT = 10;
const DRAWN_LINE_WEIGHT = 50;
const PAINTING_WEIGHT = 55;

/** An outline that covers less of the surface around it has more than a margin outside it. */
export const MIN_AREA_RATIO_INSIDE_MARGIN = 0.7;
/** In cells. */
const MAX_CRAYON_WIDTH = 2.5;
/** The offsets from a side at which a drawn line can lie. */
const LINE_OFFSETS = [-1.5, 0, 1.5];
/** The offsets from a side that are clear of the widest drawn line. */
const SURFACE_OFFSETS = [-9, 9];

export function isWhiterOutside({ innerColor, outerColor }: Probe): boolean {
  'worklet';
  return (
    classifyMaterial(outerColor) === 'paper' &&
    getWhiteComponent(outerColor) > getWhiteComponent(innerColor)
  );
}

function getPageFraction(cells: Cell[]): number {
  'worklet';
  return 1 - getMaterialFraction(cells, 'background');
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
  if (isolatedFraction === 0 && !containsWideShape(cutCells)) return 0;

  // Around a painted area on white paper, one isolated mark or shape is enough.
  const markEvidence = Math.max(isolatedFraction, getFraction(probes, isWhiterOutside));
  // Clutter has marks too, but it also hides edges. The square discounts such partial evidence.
  return (markEvidence * getPageFraction(cutCells) * support) ** 2;
}

function hasPageColorOutside({ outerColor }: Probe): boolean {
  'worklet';
  return classifyMaterial(outerColor) !== 'background';
}

/** A narrow band of paper around the whole outline is more likely a margin than a white table. */
function measureMargin({ corners, areaRatio, probes }: ScoredCandidate, pixels: MatBuffer): number {
  'worklet';
  const borders = getBorders({ width: pixels.cols, height: pixels.rows });
  const isSurrounded = corners.every((corner) => getInset(borders, corner) >= 1);
  if (!isSurrounded || areaRatio < MIN_AREA_RATIO_INSIDE_MARGIN) return 0;
  return getFraction(probes, isWhiterOutside);
}

/** A drawn line is darker than the surfaces on both of its sides, and the edge of paper is not. */
function measureDrawnLine(probes: Probe[], pixels: MatBuffer): number {
  'worklet';
  const contrasts = probes.map(({ segment }) => {
    const [surfaceWhiteness, lineWhiteness] = [SURFACE_OFFSETS, LINE_OFFSETS].map((offsets) =>
      Math.min(
        ...offsets.map((offset) => getWhiteComponent(sampleColor(pixels, segment, offset, 1))),
      ),
    );
    return surfaceWhiteness - lineWhiteness;
  });
  return Math.max(getMean(contrasts), 0);
}

/** A painting has different colors on opposite sides of a shape. A colored table has one. */
function measurePainting(probes: Probe[]): number {
  'worklet';
  return getMean(
    probes.map(({ outerColor }, index) => {
      if (classifyMaterial(outerColor) !== 'paint') return 0;
      const opposite = probes[(index + probes.length / 2) % probes.length];
      return getDissimilarity(outerColor, opposite.outerColor);
    }),
  );
}

/** Returns the evidence that cropping to `outline` would cut artwork, in the units of the score. */
export function measureRisk(outline: ScoredCandidate, cells: Cell[], pixels: MatBuffer): number {
  'worklet';
  const { corners, probes, areaRatio } = outline;
  const cutCells = getCellsOutside(cells, corners);
  const surfaceRisk =
    MARK_DENSITY_WEIGHT * getMarkFraction(cutCells) * getPageFraction(cutCells) +
    PAGE_COLOR_WEIGHT * getFraction(probes, hasPageColorOutside);
  return (
    // A crop that keeps most of the image gains little, so a doubtful surface counts more.
    areaRatio * surfaceRisk +
    ARTWORK_WEIGHT * measureArtwork(outline, cutCells) +
    MARGIN_WEIGHT * measureMargin(outline, pixels) +
    DRAWN_LINE_WEIGHT * measureDrawnLine(probes, pixels) +
    PAINTING_WEIGHT * measurePainting(probes)
  );
}
