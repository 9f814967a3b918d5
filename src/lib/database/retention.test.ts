import { millisecondsInDay } from 'date-fns/constants';

import { advanceRetention, countRemainingDays, startRetention } from './retention';

test.each([
  ['counts the time between checks', [1, 8, 10], 20],
  ['ends after 30 days', [7, 14, 21, 28, 29, 30], 0],
  ['counts a jump of a year as a week', [365], 23],
  ['is unchanged after a jump forward and its correction', [365, 0], 30],
  ['is unchanged after a jump backward and its correction', [-365, 0], 30],
  ['keeps its last day after a jump', [7, 14, 21, 28, 365], 1],
])('the countdown %s', (_title, checkDays, expectedDayCount) => {
  const checkTimes = checkDays.map((day) => day * millisecondsInDay);

  const { remainingMs } = checkTimes.reduce(advanceRetention, startRetention(0));

  expect(remainingMs / millisecondsInDay).toBe(expectedDayCount);
});

test.each([
  ['is 30 on the day of the deletion', 0.5, 30],
  ['includes the time since the last check', 3, 27],
  ['stays 30 when the clock moves back', -3, 30],
])('the remaining day count %s', (_title, elapsedDays, expectedCount) => {
  expect(countRemainingDays(startRetention(0), elapsedDays * millisecondsInDay)).toBe(
    expectedCount,
  );
});
