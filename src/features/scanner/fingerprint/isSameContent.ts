import { mean, sum } from 'es-toolkit';

const MIN_CORRELATION = 0.85;

function calculateCovariance(first: number[], second: number[]): number {
  const firstMean = mean(first);
  const secondMean = mean(second);
  return sum(first.map((value, index) => (value - firstMean) * (second[index] - secondMean)));
}

/** Returns whether two fingerprints from `analyzeFrame` show the same sheet. */
export function isSameContent(first: number[], second: number[]): boolean {
  const scale = Math.sqrt(calculateCovariance(first, first) * calculateCovariance(second, second));
  return calculateCovariance(first, second) >= MIN_CORRELATION * scale;
}
