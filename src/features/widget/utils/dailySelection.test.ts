import { range } from 'es-toolkit/math';

import { getDayNumber, selectDailyIds } from './dailySelection';

test.each([
  ['1970-01-01', 0],
  ['2025-03-09', 20156],
  ['2025-03-10', 20157],
])('the day number of %s is %d', (date, expectedDayNumber) => {
  expect(getDayNumber(date)).toBe(expectedDayNumber);
});

test('starts at the day number modulo the count and continues in page order', () => {
  expect(selectDailyIds(['a', 'b', 'c'], 4, {})).toEqual(['b', 'c', 'a']);
});

test('continues from the drawing that is shown today', () => {
  expect(selectDailyIds(['a', 'b', 'c'], 4, { todayId: 'c' })).toEqual(['c', 'a', 'b']);
});

test('does not start with yesterday’s drawing', () => {
  expect(selectDailyIds(['a', 'b', 'c'], 5, { yesterdayId: 'c' })).toEqual(['a', 'b', 'c']);
});

test('selects 30 days from a larger sketchbook', () => {
  expect(selectDailyIds(range(5000).map(String), 4, {})).toHaveLength(30);
});

test('selects nothing from an empty sketchbook', () => {
  expect(selectDailyIds([], 4, {})).toEqual([]);
});
