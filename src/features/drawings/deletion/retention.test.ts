import { millisecondsInDay } from 'date-fns/constants';

import { countRemainingDays } from './retention';

test.each([
  ['is 30 on the day of the deletion', 0.5, 30],
  ['is 1 in the last hours', 29.9, 1],
  ['stays 1 until an overdue purge runs', 45, 1],
  ['stays 30 when the deleting device’s clock was ahead', -3, 30],
])('the remaining day count %s', (_title, elapsedDays, expectedCount) => {
  expect(countRemainingDays(0, elapsedDays * millisecondsInDay)).toBe(expectedCount);
});
