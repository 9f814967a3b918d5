// es-toolkit has these functions, but a worklet cannot call them.

export function clamp(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

export function getMean(values: number[]): number {
  'worklet';
  return values.reduce((total, value) => total + value, 0) / values.length;
}

/** Returns the value at `fraction` (0 to 1) of the sorted `values`. */
export function getQuantile(values: number[], fraction: number): number {
  'worklet';
  return new Float64Array(values).sort()[Math.round(fraction * (values.length - 1))];
}

export function getMedian(values: number[]): number {
  'worklet';
  return getQuantile(values, 0.5);
}

/** Returns the fraction of `items` that satisfy `predicate`, or 0 if there are none. */
export function getFraction<Item>(items: Item[], predicate: (item: Item) => boolean): number {
  'worklet';
  return items.filter(predicate).length / Math.max(items.length, 1);
}
