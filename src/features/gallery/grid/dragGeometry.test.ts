import { calculateEdgeScrollVelocity, getDisplacedIndex } from './dragGeometry';

describe('calculateEdgeScrollVelocity', () => {
  test.each([
    ['is 0 away from the edges', 300, 0, 0],
    ['is negative at the top edge', 0, 0, -600],
    ['is proportional to the depth into the edge zone', 564, 0, 300],
    ['grows while the pointer stays at the edge', 600, 2, 1800],
    ['has an upper limit', 900, 60, 4800],
  ])('%s', (_title, pointerY, elapsedSeconds, expectedVelocity) => {
    expect(calculateEdgeScrollVelocity(pointerY, 600, elapsedSeconds)).toBe(expectedVelocity);
  });
});

describe('getDisplacedIndex', () => {
  const indexes = [0, 1, 2, 3, 4];

  test('shifts the passed items back for a forward drag', () => {
    const move = { fromIndex: 1, toIndex: 3 };

    expect(indexes.map((index) => getDisplacedIndex(index, move))).toEqual([0, 3, 1, 2, 4]);
  });

  test('shifts the passed items forward for a backward drag', () => {
    const move = { fromIndex: 3, toIndex: 1 };

    expect(indexes.map((index) => getDisplacedIndex(index, move))).toEqual([0, 2, 3, 1, 4]);
  });
});
