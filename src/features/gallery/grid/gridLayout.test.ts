import { calculateGridLayout, getCellIndex } from './gridLayout';

describe('calculateGridLayout', () => {
  test.each([
    [3, 375, 1],
    [2, 375, 2],
    [5, 820, 1],
    [7, 1180, 1],
  ])('has %i columns at width %i and font scale %i', (expectedCount, width, fontScale) => {
    expect(calculateGridLayout(width, fontScale).columnCount).toBe(expectedCount);
  });
});

describe('getCellIndex', () => {
  const layout = calculateGridLayout(390, 1);

  test('returns the cell under the point', () => {
    expect(getCellIndex(layout, { x: 195, y: 200 })).toBe(4);
  });

  test('counts rows from below the header', () => {
    expect(getCellIndex(calculateGridLayout(390, 1, 180), { x: 195, y: 200 })).toBe(1);
  });

  test('stays in the same row for a point in the right margin', () => {
    expect(getCellIndex(layout, { x: 389, y: 20 })).toBe(2);
  });

  test('returns the first cell for a point above and left of the grid', () => {
    expect(getCellIndex(layout, { x: -5, y: -80 })).toBe(0);
  });
});
