import { calculateGridLayout, getCellIndex } from './gridLayout';

const PHONE = { width: 390, height: 844, fontScale: 1 };
const LANDSCAPE_IPAD = { width: 1180, height: 820, fontScale: 1 };

describe('calculateGridLayout', () => {
  test.each([1, 5000])('has 3 columns on a phone for %i items', (itemCount) => {
    expect(calculateGridLayout(PHONE, itemCount).columnCount).toBe(3);
  });

  test('has 2 columns on a phone with large text', () => {
    expect(calculateGridLayout({ ...PHONE, fontScale: 2 }, 50).columnCount).toBe(2);
  });

  test.each([
    [4, 1],
    [5, 12],
    [6, 20],
    [7, 5000],
  ])('has %i columns on an iPad for %i items', (expectedCount, itemCount) => {
    expect(calculateGridLayout(LANDSCAPE_IPAD, itemCount).columnCount).toBe(expectedCount);
  });
});

describe('getCellIndex', () => {
  const layout = calculateGridLayout(PHONE, 50);

  test('returns the cell under the point', () => {
    expect(getCellIndex(layout, { x: 195, y: 200 })).toBe(4);
  });

  test('counts rows from below the header', () => {
    expect(getCellIndex(calculateGridLayout(PHONE, 50, 180), { x: 195, y: 200 })).toBe(1);
  });

  test('stays in the same row for a point in the right margin', () => {
    expect(getCellIndex(layout, { x: 389, y: 20 })).toBe(2);
  });

  test('returns the first cell for a point above and left of the grid', () => {
    expect(getCellIndex(layout, { x: -5, y: -80 })).toBe(0);
  });
});
