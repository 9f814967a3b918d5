import { findSnapOffset } from './snapOffset';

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
