import { chunk, sum, zipWith } from 'es-toolkit';

import { getQuantile } from '../geometry/statistics';

const VALUES_PER_CELL = 3;
/** This fraction of the cells is assumed to be blank, so that their detail is sensor noise. */
const BLANK_CELL_FRACTION = 0.1;
const NOISE_MARGIN = 4;
/** The edge of a soft shadow has about this much detail, and a pale stroke five times as much. */
const SHADOW_DETAIL = 10;
/** Exposure, focus and hand shake change a cell's detail by less than this factor. */
const MAX_DETAIL_RATIO = 2;
/** Added to the total detail, so that two frames of a blank sheet do not differ by their noise. */
const DETAIL_REGULARIZATION = 150;
const MAX_UNMATCHED_DETAIL_FRACTION = 0.1;
const MAX_CELL_COLOR_DISTANCE = 0.05;
const MAX_RECOLORED_CELL_FRACTION = 0.04;

/** Returns the detail of each cell that noise and shadows do not explain. */
function getDetails(cells: number[][]): number[] {
  const details = cells.map(([detail]) => detail);
  const noiseLevel = getQuantile(details, BLANK_CELL_FRACTION) + NOISE_MARGIN;
  return details.map((detail) => Math.max(detail - Math.max(noiseLevel, SHADOW_DETAIL), 0));
}

/** The result is relative to the total detail, so sparse drawings differ as much as dense ones. */
function calculateUnmatchedDetailFraction(firstCells: number[][], secondCells: number[][]): number {
  const firstDetails = getDetails(firstCells);
  const secondDetails = getDetails(secondCells);
  const unmatchedDetails = zipWith(firstDetails, secondDetails, (first, second) => {
    const maxMatchedDetail = MAX_DETAIL_RATIO * Math.min(first, second) + NOISE_MARGIN;
    return Math.max(Math.max(first, second) - maxMatchedDetail, 0);
  });
  return sum(unmatchedDetails) / (sum(firstDetails) + sum(secondDetails) + DETAIL_REGULARIZATION);
}

function calculateRecoloredCellFraction(firstCells: number[][], secondCells: number[][]): number {
  const recoloredCells = firstCells.filter(([, firstBlue, firstRed], index) => {
    const [, secondBlue, secondRed] = secondCells[index];
    return Math.hypot(firstBlue - secondBlue, firstRed - secondRed) > MAX_CELL_COLOR_DISTANCE;
  });
  return recoloredCells.length / firstCells.length;
}

/** Returns whether two fingerprints from `analyzeFrame` show the same sheet. */
export function isSameContent(firstFingerprint: number[], secondFingerprint: number[]): boolean {
  const firstCells = chunk(firstFingerprint, VALUES_PER_CELL);
  const secondCells = chunk(secondFingerprint, VALUES_PER_CELL);
  return (
    calculateUnmatchedDetailFraction(firstCells, secondCells) <= MAX_UNMATCHED_DETAIL_FRACTION &&
    calculateRecoloredCellFraction(firstCells, secondCells) <= MAX_RECOLORED_CELL_FRACTION
  );
}
