import { isValidCrop, orderFromTopLeft } from './quadrilateral';

const TOP_LEFT = { x: 0.1, y: 0.1 };
const TOP_RIGHT = { x: 0.9, y: 0.1 };
const BOTTOM_RIGHT = { x: 0.9, y: 0.9 };
const BOTTOM_LEFT = { x: 0.1, y: 0.9 };

describe('isValidCrop', () => {
  test.each([
    ['a clockwise rectangle', [TOP_LEFT, TOP_RIGHT, BOTTOM_RIGHT, BOTTOM_LEFT]],
    ['a corner outside the photo', [{ x: -0.1, y: 0.1 }, TOP_RIGHT, BOTTOM_RIGHT, BOTTOM_LEFT]],
  ])('accepts %s', (_, corners) => {
    expect(isValidCrop(corners)).toBe(true);
  });

  test.each([
    ['counterclockwise corners', [TOP_LEFT, BOTTOM_LEFT, BOTTOM_RIGHT, TOP_RIGHT]],
    ['intersecting sides', [TOP_LEFT, TOP_RIGHT, BOTTOM_LEFT, BOTTOM_RIGHT]],
    ['a concave corner', [{ x: 0.7, y: 0.7 }, TOP_RIGHT, BOTTOM_RIGHT, BOTTOM_LEFT]],
    ['three collinear corners', [{ x: 0.5, y: 0.5 }, TOP_RIGHT, BOTTOM_RIGHT, BOTTOM_LEFT]],
    ['two equal corners', [TOP_RIGHT, TOP_RIGHT, BOTTOM_RIGHT, BOTTOM_LEFT]],
    ['a NaN coordinate', [{ x: NaN, y: 0.1 }, TOP_RIGHT, BOTTOM_RIGHT, BOTTOM_LEFT]],
  ])('rejects %s', (_, corners) => {
    expect(isValidCrop(corners)).toBe(false);
  });
});

test('orderFromTopLeft rotates the top-left corner to index 0', () => {
  expect(orderFromTopLeft([BOTTOM_RIGHT, BOTTOM_LEFT, TOP_LEFT, TOP_RIGHT])).toEqual([
    TOP_LEFT,
    TOP_RIGHT,
    BOTTOM_RIGHT,
    BOTTOM_LEFT,
  ]);
});
