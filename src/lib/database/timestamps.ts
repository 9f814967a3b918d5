import { millisecondsInHour } from 'date-fns/constants';

// A field's timestamp is a hybrid logical clock in one integer: a generation, which is normally 0,
// times `GENERATION_SIZE`, plus the epoch milliseconds of the write.

const GENERATION_SIZE = 1e13;
const MAX_CLOCK_SKEW_MS = millisecondsInHour;

/**
 * Returns the timestamp of a write at `now` that replaces a value with `previousTimestamp`. A value
 * from the future starts a new generation, in which later writes compare by their true time again.
 */
export function getNextTimestamp(previousTimestamp: number, now: number): number {
  const generation = Math.floor(previousTimestamp / GENERATION_SIZE);
  const timestamp = generation * GENERATION_SIZE + now;
  const isPreviousInFuture = previousTimestamp > timestamp + MAX_CLOCK_SKEW_MS;
  return isPreviousInFuture
    ? timestamp + GENERATION_SIZE
    : Math.max(timestamp, previousTimestamp + 1);
}

export function createFieldTimestamps(fields: string[], timestamp: number): Record<string, number> {
  return Object.fromEntries(fields.map((field) => [field, timestamp]));
}
