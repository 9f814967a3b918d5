import {
  CAROUSEL_SLOTS,
  findRetainedPageIndex,
  findSnapOffset,
  getSlotPageOffset,
} from './pagePositions';

describe('getSlotPageOffset', () => {
  test.each([
    [0, [0, 1, -1]],
    [1, [-1, 0, 1]],
    [-1, [1, -1, 0]],
    [3000, [0, 1, -1]],
  ])('gives the slots at turnCount %i the offsets %j', (turnCount, expected) => {
    expect(CAROUSEL_SLOTS.map((slot) => getSlotPageOffset(slot, turnCount))).toEqual(expected);
  });
});

const PAGE_WIDTH = 300;

describe('findSnapOffset, for a turn from -300 to -600', () => {
  test('completes a turn that is released at rest after the midpoint', () => {
    expect(findSnapOffset(-500, 0, PAGE_WIDTH)).toBe(-600);
  });

  test('cancels a turn that is released at rest before the midpoint', () => {
    expect(findSnapOffset(-400, 0, PAGE_WIDTH)).toBe(-300);
  });

  test('completes exactly one turn for a short, fast swipe', () => {
    expect(findSnapOffset(-320, -5000, PAGE_WIDTH)).toBe(-600);
  });

  test('cancels a turn that is released while moving back', () => {
    expect(findSnapOffset(-500, 400, PAGE_WIDTH)).toBe(-300);
  });

  test('starts no turn when the offset is clamped at the last page', () => {
    expect(findSnapOffset(-300, -5000, PAGE_WIDTH)).toBe(-300);
  });
});

describe('findRetainedPageIndex', () => {
  test('follows the drawing through a reorder', () => {
    expect(findRetainedPageIndex(['a', 'b', 'c'], 2, ['c', 'a', 'b'])).toBe(0);
  });

  test('follows the drawing when pages are inserted before it', () => {
    expect(findRetainedPageIndex(['a', 'b'], 0, ['x', 'y', 'a', 'b'])).toBe(2);
  });

  test('returns the next remaining page when the drawing and its neighbors are deleted', () => {
    expect(findRetainedPageIndex(['a', 'b', 'c', 'd', 'e', 'f'], 2, ['a', 'e', 'f'])).toBe(1);
  });

  test('returns the last page when no later page remains', () => {
    expect(findRetainedPageIndex(['a', 'b', 'c'], 2, ['a', 'b'])).toBe(1);
  });
});
