import type { OpenCv } from '@/lib/services/openCv';
import type { Quadrilateral } from '@/shared/types/geometry';

import {
  denormalizeCorners,
  getSides,
  isValidCrop,
  normalizeCorners,
  orderFromTopLeft,
} from '../geometry/quadrilateral';
import { removeStrokes, resizeImage } from '../imaging/matOperations';
import type { MatImage } from '../types';
import { enhanceImage } from './enhanceImage';
import { findCandidates } from './findCandidates';
import { findSegments } from './findSegments';
import { getHysteresisBonus } from './getHysteresisBonus';
import { groupIntoLines } from './groupIntoLines';
import { attachSupport } from './lineSupport';
import { refineCorners } from './refineCorners';
import { scoreCandidate } from './scoreCandidate';
import { selectSheet } from './selectSheet';
import { traceEdges } from './traceEdges';

/** The long side of the working image. Lengths in every stage before refinement are its pixels. */
const WORKING_LENGTH = 240;
const STROKE_KERNEL_WIDTH = 5;
/** The maximum error of an unrefined side, in pixels of the working image. */
const REFINEMENT_RADIUS = 2.5;

interface DetectionSettings {
  /** The long side of a second image that keeps thin edges, or null to skip it. */
  detailLength: number | null;
  lineCount: number;
  /** The long side of the image on which the corners are refined. */
  refinementLength: number;
  /** The number of positions at which each side is refined. */
  probeCount: number;
}

export const PHOTO_SETTINGS: DetectionSettings = {
  detailLength: 360,
  lineCount: 40,
  refinementLength: 960,
  probeCount: 24,
};

export const FRAME_SETTINGS: DetectionSettings = {
  detailLength: null,
  lineCount: 16,
  refinementLength: 480,
  probeCount: 10,
};

/** Returns the approximate normalized corners of the sheet. docs/detection.md has the stages. */
function locateSheet(
  openCv: OpenCv,
  image: MatImage,
  settings: DetectionSettings,
  previousCorners?: Quadrilateral,
): Quadrilateral | null {
  'worklet';
  const workingImage = resizeImage(openCv, image, WORKING_LENGTH);
  const surfaceMat = enhanceImage(
    openCv,
    removeStrokes(openCv, workingImage.mat, STROKE_KERNEL_WIDTH),
  );
  const surfaces = openCv.matToBuffer(surfaceMat, 'uint8');

  let chains = traceEdges(openCv, surfaceMat, 1);
  if (settings.detailLength) {
    // Removing strokes also removes the thin shadow that outlines white paper on a white surface.
    const detailMat = enhanceImage(openCv, resizeImage(openCv, image, settings.detailLength).mat);
    chains = chains.concat(traceEdges(openCv, detailMat, WORKING_LENGTH / settings.detailLength));
  }

  const segments = findSegments(chains, surfaces);
  const lines = groupIntoLines(segments, settings.lineCount);
  const previousOutline = previousCorners && denormalizeCorners(previousCorners, workingImage);
  const lineSets = previousOutline ? [lines, getSides(previousOutline)] : [lines];
  const candidates = lineSets
    .map((lineSet) => lineSet.map((line) => attachSupport(line, segments)))
    .flatMap((supportedLines) => findCandidates(supportedLines, workingImage))
    .flatMap((candidate) => {
      const bonus = previousOutline ? getHysteresisBonus(candidate.corners, previousOutline) : 0;
      return scoreCandidate(candidate, workingImage, bonus) ?? [];
    });

  const corners = selectSheet(candidates, openCv.matToBuffer(workingImage.mat, 'uint8'));
  return corners && normalizeCorners(corners, workingImage);
}

/**
 * Returns the normalized corners of the sheet in the BGR `image`, or null if there is no convincing
 * sheet. A corner that the image cuts off is outside 0–1. `previousCorners` is the result for the
 * preceding live frame.
 */
export function detectPaperCorners(
  openCv: OpenCv,
  image: MatImage,
  settings: DetectionSettings,
  previousCorners?: Quadrilateral,
): Quadrilateral | null {
  'worklet';
  const reducedImage = resizeImage(openCv, image, settings.refinementLength);
  const approximateCorners = locateSheet(openCv, reducedImage, settings, previousCorners);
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
