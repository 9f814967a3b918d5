import type { Product } from '@/lib/services/billing';

const MONTHS_PER_YEAR = 12;

/** Absorbs the floating-point error that would round an exact percentage down. */
const PERCENT_TOLERANCE = 1e-9;

/**
 * Returns the percentage by which Yearly costs less than 12 months of Monthly, rounded down.
 * Returns null if there is no saving, or if the storefront lacks either product.
 */
export function calculateYearlySaving(products: Product[]): number | null {
  const yearly = products.find(({ id }) => id === 'yearly');
  const monthly = products.find(({ id }) => id === 'monthly');
  if (!yearly || !monthly) return null;

  const savedFraction = 1 - yearly.price / (monthly.price * MONTHS_PER_YEAR);
  const percent = Math.floor(savedFraction * 100 + PERCENT_TOLERANCE);
  return percent > 0 ? percent : null;
}
