import type { OpenCv } from '@/lib/services/openCv';
import type { Quadrilateral } from '@/shared/types/geometry';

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
import { type Cell, classifyCells, STROKE_KERNEL_WIDTH } from './cells';
import { normalizeExposure, separateTints } from './enhanceImage';
import { findCandidates } from './findCandidates';
import { EDGE_RADIUS, type EdgeSegment, findSegments } from './findSegments';
import { groupIntoLines } from './groupIntoLines';
import { includeProtrusions } from './includeProtrusions';
import { attachSupport, createBorderLine } from './lineSupport';
import { rankCandidates, type ScoredCandidate } from './rankCandidates';
import { refineCorners } from './refineCorners';
import { isFilledByPaper, selectLiveOutline, selectPhotoOutline } from './selectOutline';
import { traceEdges } from './traceEdges';

/** The long side of the working image. Lengths in every stage before refinement are its pixels. */
const WORKING_LENGTH = 240;

interface DetectionSettings {
  /** Whether the result triggers the shutter instead of cropping a photo. */
  isLive: boolean;
  /** The long side of a second image that keeps thin edges, or null to skip it. */
  detailLength: number | null;
  lineCount: number;
  /** The number of candidates that get a full score. */
  candidateCount: number;
  /** The long side of the image on which the corners are refined. */
  refinementLength: number;
  /** The number of positions at which each side is refined. */
  probeCount: number;
}

export const PHOTO_SETTINGS: DetectionSettings = {
  isLive: false,
  detailLength: 360,
  lineCount: 40,
  candidateCount: 40,
  refinementLength: 960,
  probeCount: 24,
};

export const FRAME_SETTINGS: DetectionSettings = {
  isLive: true,
  detailLength: null,
  lineCount: 12,
  candidateCount: 4,
  refinementLength: 480,
  probeCount: 10,
};

/** Copies of the input with normal exposure. */
interface WorkingImages {
  workingImage: MatImage;
  strokeFreeImage: MatImage;
  detailImage: MatImage | null;
}

function prepareImages(
  openCv: OpenCv,
  image: MatImage,
  detailLength: number | null,
): WorkingImages {
  'worklet';
  const createCopy = (longSide: number): MatImage =>
    normalizeExposure(openCv, resizeImage(openCv, image, longSide));
  const workingImage = createCopy(WORKING_LENGTH);
  const strokeFreeMat = removeStrokes(openCv, workingImage.mat, STROKE_KERNEL_WIDTH);
  return {
    workingImage,
    strokeFreeImage: { ...workingImage, mat: strokeFreeMat },
    detailImage: detailLength ? createCopy(detailLength) : null,
  };
}

function findEdgeSegments(
  openCv: OpenCv,
  { strokeFreeImage, detailImage }: WorkingImages,
): EdgeSegment[] {
  'worklet';
  const surfaceMat = separateTints(openCv, strokeFreeImage.mat);
  let chains = traceEdges(openCv, surfaceMat, 1);
  if (detailImage) {
    // Removing strokes also removes the thin shadow that outlines white paper on a white surface.
    const scale = WORKING_LENGTH / Math.max(detailImage.width, detailImage.height);
    chains = chains.concat(traceEdges(openCv, separateTints(openCv, detailImage.mat), scale));
  }
  return findSegments(chains, openCv.matToBuffer(surfaceMat, 'uint8'));
}

/** Returns the most probable outlines of the paper, best first. */
function findOutlines(
  openCv: OpenCv,
  images: WorkingImages,
  { lineCount, candidateCount }: DetectionSettings,
  previousCorners?: Quadrilateral,
): ScoredCandidate[] {
  'worklet';
  const { workingImage, strokeFreeImage } = images;
  const segments = findEdgeSegments(openCv, images);
  const previousOutline = previousCorners && denormalizeCorners(previousCorners, workingImage);
  const previousLines = previousOutline ? getSides(previousOutline) : [];
  const borderLines = getBorders(workingImage).map(createBorderLine);
  const candidates = [groupIntoLines(segments, lineCount), previousLines]
    .map((lines) => lines.map((line) => attachSupport(line, segments)))
    .flatMap((lines) => findCandidates([...lines, ...borderLines], workingImage));
  const strokeFreePixels = openCv.matToBuffer(strokeFreeImage.mat, 'uint8');
  return rankCandidates(candidates, strokeFreePixels, candidateCount, previousOutline);
}

/** Returns the approximate normalized corners of the paper. ../ARCHITECTURE.md has the stages. */
function locatePaper(
  openCv: OpenCv,
  image: MatImage,
  settings: DetectionSettings,
  previousCorners?: Quadrilateral,
): Quadrilateral | null {
  'worklet';
  const images = prepareImages(openCv, image, settings.detailLength);
  const { workingImage, strokeFreeImage, detailImage } = images;
  const ranking = findOutlines(openCv, images, settings, previousCorners);
  const getCells = (): Cell[] =>
    classifyCells(openCv, strokeFreeImage, detailImage ?? workingImage);
  if (settings.isLive) {
    const outline = selectLiveOutline(ranking, getCells);
    return outline && normalizeCorners(outline.corners, workingImage);
  }

  const cells = getCells();
  const outline = selectPhotoOutline(ranking, cells, workingImage);
  if (!outline) return isFilledByPaper(ranking, cells) ? FULL_FRAME_CORNERS : null;
  return normalizeCorners(includeProtrusions(outline, cells), workingImage);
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
    Math.round((EDGE_RADIUS * settings.refinementLength) / WORKING_LENGTH),
    settings.probeCount,
  );
  const corners = normalizeCorners(orderFromTopLeft(pixelCorners), reducedImage);
  return isValidCrop(corners) ? corners : null;
}
