import type { MatBuffer } from '@/lib/services/openCv';
import type { Quadrilateral, Size } from '@/shared/types/geometry';

import { getDistance, getSine } from '../geometry/line';
import { estimateAspectRatio } from '../geometry/paperShape';
import { getMean } from '../geometry/statistics';
import { getColorDistance } from '../imaging/color';
import type { Candidate, Side } from './findCandidates';
import { EDGE_RADIUS } from './findSegments';
import { getSupport } from './lineSupport';
import { getBrightness, getWhiteComponent } from './material';
import { getDissimilarity, type Probe, sampleProbes, SURFACE_COLOR_TOLERANCE } from './probes';

// ../ARCHITECTURE.md explains each term.
const EDGE_LENGTH_WEIGHT = 19;
const CORNER_SUPPORT_WEIGHT = 5.5;
const OVERSHOOT_WEIGHT = 5.5;
const UNSUPPORTED_CUT_WEIGHT = 21;
const BORDER_WEIGHT = 1.5;
const ASPECT_RATIO_WEIGHT = 11;
const CONVERGENCE_WEIGHT = 20;
const INNER_WHITENESS_WEIGHT = 9;
const OUTER_BRIGHTNESS_WEIGHT = 5.5;
const SEPARATION_WEIGHT = 9;
const OUTER_EDGE_WEIGHT = 9;

const HYSTERESIS_BONUS = 8;

/** The length of edge that is examined before and after each corner. */
const CORNER_LENGTH = 12;
/** Between the aspect ratios of Letter and A4. */
const TYPICAL_ASPECT_RATIO = 4 / 3;

export interface ScoredCandidate extends Candidate {
  score: number;
  /** The probes of all sides that are in view, clockwise. */
  probes: Probe[];
}

/** Returns the support next to the start and the end of `side`, `inset` pixels toward its middle. */
function getEndSupports({ line, start, end }: Side, inset: number): [number, number] {
  'worklet';
  const windowStart = Math.sign(end - start) * inset;
  const windowEnd = Math.sign(end - start) * (inset + CORNER_LENGTH);
  return [
    getSupport(line, start + windowStart, start + windowEnd),
    getSupport(line, end - windowEnd, end - windowStart),
  ];
}

/** Rewards corners where both edges arrive, and penalizes edges that continue past a corner. */
function scoreCorners(sides: Side[]): number {
  'worklet';
  const inner = sides.map((side) => (side.line.isBorder ? [1, 1] : getEndSupports(side, 1)));
  const outer = sides.map((side) => getEndSupports(side, -EDGE_RADIUS - CORNER_LENGTH));
  const cornerSupport = getMean(
    inner.map((ends, index) => Math.min(ends[1], inner[(index + 1) % 4][0])),
  );
  const overshoot = getMean(outer.map((ends) => ends[0] + ends[1]));
  return CORNER_SUPPORT_WEIGHT * cornerSupport - OVERSHOOT_WEIGHT * overshoot;
}

function scoreEdges({ sides, support, perimeterRatio, areaRatio, borderCount }: Candidate): number {
  'worklet';
  return (
    EDGE_LENGTH_WEIGHT * support * perimeterRatio -
    UNSUPPORTED_CUT_WEIGHT * (1 - support) * (1 - areaRatio) -
    BORDER_WEIGHT * borderCount +
    scoreCorners(sides)
  );
}

/** Returns 0 for ordinary paper seen from above, and less for a less probable shape. */
function scoreShape({ corners, sides }: Candidate, size: Size): number {
  'worklet';
  const aspectRatio = estimateAspectRatio(corners, size, null);
  const elongation = Math.max(aspectRatio, 1 / aspectRatio);
  const aspectRatioError = Math.abs(Math.log(elongation / TYPICAL_ASPECT_RATIO));
  const convergence =
    getSine(sides[0].line, sides[2].line) ** 2 + getSine(sides[1].line, sides[3].line) ** 2;
  return -ASPECT_RATIO_WEIGHT * aspectRatioError - CONVERGENCE_WEIGHT * convergence;
}

/** Approaches 1 if only `outerColor` matches `borderColor`, and -1 if only `innerColor` does. */
function getSeparation({ innerColor, outerColor, borderColor }: Probe): number {
  'worklet';
  const innerDistance = getColorDistance(innerColor, borderColor);
  const outerDistance = getColorDistance(outerColor, borderColor);
  return (
    (innerDistance - outerDistance) / (innerDistance + outerDistance + SURFACE_COLOR_TOLERANCE)
  );
}

/** Rewards sides that have paper inside, and outside a table that reaches the image's border. */
function scoreColors(probesBySide: Probe[][]): number {
  'worklet';
  const measureSides = (measureProbe: (probe: Probe) => number): number[] =>
    probesBySide.map((probes) => getMean(probes.map(measureProbe)));
  const innerWhitenesses = measureSides(({ innerColor }) => getWhiteComponent(innerColor));
  const outerBrightnesses = measureSides(({ outerColor }) => getBrightness(outerColor));
  const outerEdges = measureSides((probe) => getDissimilarity(probe.outerColor, probe.borderColor));
  return (
    INNER_WHITENESS_WEIGHT * Math.min(...innerWhitenesses) -
    OUTER_BRIGHTNESS_WEIGHT * getMean(outerBrightnesses) +
    SEPARATION_WEIGHT * getMean(measureSides(getSeparation)) -
    OUTER_EDGE_WEIGHT * Math.max(...outerEdges)
  );
}

/**
 * Returns the score to add if `corners` matches `previousCorners`. A stack has several outlines
 * with similar scores, and without hysteresis consecutive frames alternate between them.
 */
function getHysteresisBonus(corners: Quadrilateral, previousCorners?: Quadrilateral): number {
  'worklet';
  const isMatch = previousCorners?.every((previous) =>
    corners.some((corner) => getDistance(corner, previous) <= EDGE_RADIUS),
  );
  return isMatch ? HYSTERESIS_BONUS : 0;
}

/**
 * Returns the `candidateCount` candidates with the best edges, sorted by descending score. The
 * other terms are too slow to calculate for all `candidates`.
 */
export function rankCandidates(
  candidates: Candidate[],
  strokeFreePixels: MatBuffer,
  candidateCount: number,
  previousCorners?: Quadrilateral,
): ScoredCandidate[] {
  'worklet';
  const size = { width: strokeFreePixels.cols, height: strokeFreePixels.rows };
  return candidates
    .map((candidate) => ({
      candidate,
      edgeScore: scoreEdges(candidate) + getHysteresisBonus(candidate.corners, previousCorners),
    }))
    .sort((first, second) => second.edgeScore - first.edgeScore)
    .slice(0, candidateCount)
    .map(({ candidate, edgeScore }) => {
      const probesBySide = sampleProbes(candidate.sides, strokeFreePixels);
      const score = edgeScore + scoreShape(candidate, size) + scoreColors(probesBySide);
      return { ...candidate, score, probes: probesBySide.flat() };
    })
    .sort((first, second) => second.score - first.score);
}
