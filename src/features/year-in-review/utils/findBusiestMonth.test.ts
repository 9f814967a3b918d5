import { findBusiestMonth } from './findBusiestMonth';

test('returns the month with the highest count', () => {
  const monthlyCounts = [1, 0, 0, 0, 0, 0, 0, 2, 0, 0, 0, 5];

  expect(findBusiestMonth(monthlyCounts)).toEqual({ monthIndex: 11, drawingCount: 5 });
});

test('resolves a tie to the earlier month', () => {
  const monthlyCounts = [0, 4, 0, 0, 0, 0, 4, 0, 0, 0, 0, 0];

  expect(findBusiestMonth(monthlyCounts)).toEqual({ monthIndex: 1, drawingCount: 4 });
});
