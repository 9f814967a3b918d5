import type { Mat, OpenCv } from '@/lib/services/openCv';
import type { Quadrilateral, Size } from '@/shared/types/geometry';

import {
  denormalizeCorners,
  FULL_FRAME_CORNERS,
  getBorders,
  getSides,
  isValidCrop,
  normalizeCorners,
  orderFromTopLeft,
} from '../geometry/quadrilateral';
import { removeStrokes, resizeImage } from '../imaging/matOperations';
import type { MatImage } from '../types';
import { type Cell, classifyCells } from './cells';
import { enhanceImage } from './enhanceImage';
import { findCandidates } from './findCandidates';
import { type EdgeSegment, findSegments } from './findSegments';
import { groupIntoLines } from './groupIntoLines';
import { includeProtrusions } from './includeProtrusions';
import type { Content } from './inspectContent';
import { attachSupport, createBorderLine, type SupportedLine } from './lineSupport';
import { refineCorners } from './refineCorners';
import { getHysteresisBonus, scoreCandidate, type ScoredCandidate } from './scoreCandidate';
import { isFilledByPaper, selectOutline } from './selectOutline';
import { traceEdges } from './traceEdges';

/** The long side of the working image. Lengths in every stage before refinement are its pixels. */
const WORKING_LENGTH = 240;
const STROKE_KERNEL_WIDTH = 5;
/** The maximum error of an unrefined side, in pixels of the working image. */
const REFINEMENT_RADIUS = 2.5;

interface DetectionSettings {
  /** Whether the result triggers the shutter instead of cropping a photo. */
  isLive: boolean;
  /** The long side of a second image that keeps thin edges, or null to skip it. */
  detailLength: number | null;
  lineCount: number;
  /** The long side of the image on which the corners are refined. */
  refinementLength: number;
  /** The number of positions at which each side is refined. */
  probeCount: number;
}

export const PHOTO_SETTINGS: DetectionSettings = {
  isLive: false,
  detailLength: 360,
  lineCount: 40,
  refinementLength: 960,
  probeCount: 24,
};

export const FRAME_SETTINGS: DetectionSettings = {
  isLive: true,
  detailLength: null,
  lineCount: 16,
  refinementLength: 480,
  probeCount: 10,
};

function findEdgeSegments(
  openCv: OpenCv,
  image: MatImage,
  strokeFreeMat: Mat,
  detailLength: number | null,
): EdgeSegment[] {
  'worklet';
  const surfaceMat = enhanceImage(openCv, strokeFreeMat);
  let chains = traceEdges(openCv, surfaceMat, 1);
  if (detailLength) {
    // Removing strokes also removes the thin shadow that outlines white paper on a white surface.
    const detailMat = enhanceImage(openCv, resizeImage(openCv, image, detailLength).mat);
    chains = chains.concat(traceEdges(openCv, detailMat, WORKING_LENGTH / detailLength));
  }
  return findSegments(chains, openCv.matToBuffer(surfaceMat, 'uint8'));
}

/** Returns the outlines that each of `lineSets` forms with the image's borders, best first. */
function rankCandidates(
  lineSets: SupportedLine[][],
  size: Size,
  previousOutline?: Quadrilateral,
): ScoredCandidate[] {
  'worklet';
  const borderLines = getBorders(size).map(createBorderLine);
  return lineSets
    .flatMap((lines) => findCandidates([...lines, ...borderLines], size))
    .flatMap((candidate) => {
      const bonus = previousOutline ? getHysteresisBonus(candidate.corners, previousOutline) : 0;
      return scoreCandidate(candidate, size, bonus) ?? [];
    })
    .sort((first, second) => second.score - first.score);
}

/** Returns the approximate normalized corners of the paper. ../ARCHITECTURE.md has the stages. */
function locatePaper(
  openCv: OpenCv,
  image: MatImage,
  { isLive, detailLength, lineCount }: DetectionSettings,
  previousCorners?: Quadrilateral,
): Quadrilateral | null {
  'worklet';
  const workingImage = resizeImage(openCv, image, WORKING_LENGTH);
  const strokeFreeMat = removeStrokes(openCv, workingImage.mat, STROKE_KERNEL_WIDTH);
  const segments = findEdgeSegments(openCv, image, strokeFreeMat, detailLength);
  const previousOutline = previousCorners && denormalizeCorners(previousCorners, workingImage);
  const [lines, previousLines] = [
    groupIntoLines(segments, lineCount),
    previousOutline ? getSides(previousOutline) : [],
  ].map((lineSet) => lineSet.map((line) => attachSupport(line, segments)));
  const ranking = rankCandidates([lines, previousLines], workingImage, previousOutline);

  let cells: Cell[] | undefined;
  const content: Content = {
    pixels: openCv.matToBuffer(workingImage.mat, 'uint8'),
    getCells: () => (cells ??= classifyCells(openCv, workingImage, strokeFreeMat, lines)),
  };
  const outline = selectOutline(ranking, content, isLive);
  if (isLive) return outline && normalizeCorners(outline.corners, workingImage);
  if (!outline) return isFilledByPaper(ranking, content) ? FULL_FRAME_CORNERS : null;
  return normalizeCorners(includeProtrusions(outline.corners, content.getCells()), workingImage);
}

/**
 * Returns the normalized corners of the paper in the BGR `image`, or null if the evidence is weak.
 * A corner that the image cuts off is outside 0–1, and a side that is out of view lies on the
 * image's border. A photo that the paper fills gives `FULL_FRAME_CORNERS`; a live frame never does.
 * `previousCorners` is the result for the preceding live frame.
 */
export function detectPaperCorners(
  openCv: OpenCv,
  image: MatImage,
  settings: DetectionSettings,
  previousCorners?: Quadrilateral,
): Quadrilateral | null {
  'worklet';
  const reducedImage = resizeImage(openCv, image, settings.refinementLength);
  const approximateCorners = locatePaper(openCv, reducedImage, settings, previousCorners);
  if (!approximateCorners) return null;

  const pixelCorners = refineCorners(
    openCv.matToBuffer(reducedImage.mat, 'uint8'),
    denormalizeCorners(approximateCorners, reducedImage),
    Math.round((REFINEMENT_RADIUS * settings.refinementLength) / WORKING_LENGTH),
    settings.probeCount,
  );
  const corners = normalizeCorners(orderFromTopLeft(pixelCorners), reducedImage);
  return isValidCrop(corners) ? corners : null;
}
