import type { Quadrilateral, Size } from '@/shared/types/geometry';

import { getDistance, getSine } from '../geometry/line';
import { estimatePaperShape } from '../geometry/paperShape';
import { getMean } from '../geometry/statistics';
import { addScaledColor, type Color, getDotProduct } from '../imaging/color';
import type { Candidate, Side } from './findCandidates';
import { getPolarity, getSupport } from './lineSupport';

const SIZE_WEIGHT = 2.6;
const MEAN_SUPPORT_WEIGHT = 0.4;
const LOWEST_SUPPORT_WEIGHT = 1.5;
const CORNER_SUPPORT_WEIGHT = 2.4;
const POLARITY_AGREEMENT_WEIGHT = 0.8;
const BRIGHTNESS_WEIGHT = 0.5;
const OVERSHOOT_WEIGHT = 3;
const INTERIOR_SIDE_WEIGHT = 3;
const BORDER_WEIGHT = 2;
const SKEW_WEIGHT = 7;
const CONVERGENCE_WEIGHT = 3;
const ASPECT_RATIO_WEIGHT = 2;
const MAX_POLARITY_SCORE = POLARITY_AGREEMENT_WEIGHT + BRIGHTNESS_WEIGHT;

/** A candidate with a lower score is discarded. */
const MIN_SCORE = 2;

const HYSTERESIS_BONUS = 1.5;
const MAX_HYSTERESIS_DISTANCE = 4;

const MIN_COMPLETE_SUPPORT = 0.7;
const MIN_COMPLETE_SCORE = 3.5;
const MIN_LIGHT_BRIGHTNESS = 0.4;
const MAX_DARK_BRIGHTNESS = -0.2;

/** The length of edge that is examined before and after each corner. */
const CORNER_LENGTH = 12;
/** Blur extends an edge by up to this length beyond its corner. */
const CORNER_MARGIN = 3;
/** The aspect ratios of Letter, A4 and drawing pads are in this range. */
const MIN_TYPICAL_ASPECT_RATIO = 1.27;
const MAX_TYPICAL_ASPECT_RATIO = 1.5;

export interface ScoredCandidate extends Candidate {
  score: number;
  /** From -1 (darker than its surroundings on every side) to 1 (brighter on every side). */
  brightness: number;
  /** `brightness` in three classes. */
  tone: 'dark' | 'neutral' | 'light';
  /** Whether four edges are visible, except for a thumb or a corner. */
  isComplete: boolean;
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
  const outer = sides.map((side) => getEndSupports(side, -CORNER_MARGIN - CORNER_LENGTH));
  const cornerSupport = getMean(
    inner.map((ends, index) => Math.min(ends[1], inner[(index + 1) % 4][0])),
  );
  const overshoot = getMean(outer.map((ends) => ends[0] + ends[1]));
  // If both of its neighbors continue past a side, that side is a line inside longer paper.
  const interiorSideEvidence = Math.max(
    ...outer.map((ends, index) => Math.min(ends[1], outer[(index + 2) % 4][0])),
  );
  return (
    CORNER_SUPPORT_WEIGHT * cornerSupport -
    OVERSHOOT_WEIGHT * overshoot -
    INTERIOR_SIDE_WEIGHT * interiorSideEvidence
  );
}

/** Returns 0 for standard paper seen from above, and more for a less probable shape. */
function getShapePenalty({ corners, sides }: Candidate, size: Size): number {
  'worklet';
  const { aspectRatio, skewAngle } = estimatePaperShape(corners, size);
  const elongation = Math.max(aspectRatio, 1 / aspectRatio);
  const aspectRatioError = Math.log(
    Math.max(MIN_TYPICAL_ASPECT_RATIO / elongation, elongation / MAX_TYPICAL_ASPECT_RATIO, 1),
  );
  const convergence =
    getSine(sides[0].line, sides[2].line) ** 2 + getSine(sides[1].line, sides[3].line) ** 2;
  return (
    SKEW_WEIGHT * skewAngle +
    CONVERGENCE_WEIGHT * convergence +
    ASPECT_RATIO_WEIGHT * aspectRatioError
  );
}

/** Measures whether the color changes in the same way from outside to inside on all `sides`. */
function comparePolarities(sides: Side[]): { agreement: number; brightness: number } {
  'worklet';
  const polarities = sides.map(({ line, start, end }) => getPolarity(line, start, end));
  const meanPolarity = polarities.reduce<Color>(
    (total, polarity, index) =>
      addScaledColor(total, polarity, sides[index].support / sides.length),
    [0, 0, 0],
  );
  const minProduct = Math.min(
    ...polarities.map(
      (polarity, index) => getDotProduct(polarity, meanPolarity) * sides[index].support,
    ),
  );
  return {
    agreement: minProduct > 0 ? minProduct / Math.hypot(...meanPolarity) : 0,
    brightness: meanPolarity[0],
  };
}

function classifyTone(brightness: number): ScoredCandidate['tone'] {
  'worklet';
  if (brightness >= MIN_LIGHT_BRIGHTNESS) return 'light';
  return brightness <= MAX_DARK_BRIGHTNESS ? 'dark' : 'neutral';
}

/**
 * Returns the score to add if `corners` matches `previousCorners`. A stack has several outlines
 * with similar scores, and without hysteresis consecutive frames alternate between them.
 */
export function getHysteresisBonus(corners: Quadrilateral, previousCorners: Quadrilateral): number {
  'worklet';
  const isMatch = corners.every((corner) =>
    previousCorners.some((previous) => getDistance(corner, previous) <= MAX_HYSTERESIS_DISTANCE),
  );
  return isMatch ? HYSTERESIS_BONUS : 0;
}

/**
 * Rates how closely `candidate` resembles the outline of paper. A clear one scores 6 to 7, plus
 * `bonus`. Returns null as soon as the remaining terms cannot raise the score to `MIN_SCORE`.
 */
export function scoreCandidate(
  candidate: Candidate,
  size: Size,
  bonus: number,
): ScoredCandidate | null {
  'worklet';
  const { sides, support, borderCount } = candidate;
  const sideLength = getMean(sides.map(({ start, end }) => Math.abs(end - start)));
  let score =
    bonus -
    // The first border costs the most, so that a closed outline outranks its open extensions.
    BORDER_WEIGHT * Math.sqrt(borderCount) +
    (SIZE_WEIGHT * sideLength) / Math.max(size.width, size.height) +
    MEAN_SUPPORT_WEIGHT * support +
    LOWEST_SUPPORT_WEIGHT * Math.min(...sides.map((side) => side.support)) +
    scoreCorners(sides);
  if (score + MAX_POLARITY_SCORE < MIN_SCORE) return null;

  score -= getShapePenalty(candidate, size);
  if (score + MAX_POLARITY_SCORE < MIN_SCORE) return null;

  const { agreement, brightness } = comparePolarities(sides.filter(({ line }) => !line.isBorder));
  score += POLARITY_AGREEMENT_WEIGHT * agreement + BRIGHTNESS_WEIGHT * brightness;
  if (score < MIN_SCORE) return null;

  const isComplete =
    borderCount === 0 && support >= MIN_COMPLETE_SUPPORT && score >= MIN_COMPLETE_SCORE;
  return { ...candidate, score, brightness, tone: classifyTone(brightness), isComplete };
}
