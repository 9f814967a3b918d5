import { findRetainedPageIndex } from './pageIndex';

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
