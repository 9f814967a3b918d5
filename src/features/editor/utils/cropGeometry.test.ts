import { array, assert, double, integer, property, record } from 'fast-check';

import { FULL_FRAME_CORNERS, isValidCrop } from '@/features/scanner';

import { getCropBounds, getPhotoFrame, moveCorner, rotateCorners } from './cropGeometry';

const PHOTO_BOUNDS = { x: 0, y: 0, width: 1, height: 1 };

describe('moveCorner', () => {
  test('moves only the given corner', () => {
    expect(moveCorner(FULL_FRAME_CORNERS, 2, { x: 0.8, y: 0.9 }, PHOTO_BOUNDS)).toEqual([
      { x: 0, y: 0 },
      { x: 1, y: 0 },
      { x: 0.8, y: 0.9 },
      { x: 0, y: 1 },
    ]);
  });

  test('keeps the corner inside bounds', () => {
    const [corner] = moveCorner(FULL_FRAME_CORNERS, 0, { x: -0.5, y: 0.2 }, PHOTO_BOUNDS);

    expect(corner).toEqual({ x: 0, y: 0.2 });
  });

  test('stops just before the diagonal between the two neighbors', () => {
    const [corner] = moveCorner(FULL_FRAME_CORNERS, 0, { x: 1, y: 1 }, PHOTO_BOUNDS);

    expect(corner).toEqual({ x: expect.closeTo(0.48), y: expect.closeTo(0.48) });
  });

  test('gives a valid crop after any sequence of moves', () => {
    const coordinate = double({ min: -1, max: 2, noNaN: true });
    const move = record({ index: integer({ min: 0, max: 3 }), x: coordinate, y: coordinate });

    assert(
      property(array(move, { maxLength: 30 }), (moves) => {
        const corners = moves.reduce(
          (current, { index, ...target }) => moveCorner(current, index, target, PHOTO_BOUNDS),
          FULL_FRAME_CORNERS,
        );
        expect(isValidCrop(corners)).toBe(true);
      }),
      { seed: 1 },
    );
  });
});

describe('rotateCorners', () => {
  const leftHalf = [
    { x: 0, y: 0 },
    { x: 0.5, y: 0 },
    { x: 0.5, y: 1 },
    { x: 0, y: 1 },
  ];

  test('turns the left half into the top half, starting at its top left corner', () => {
    expect(rotateCorners(leftHalf, 90)).toEqual([
      { x: 0, y: 0 },
      { x: 1, y: 0 },
      { x: 1, y: 0.5 },
      { x: 0, y: 0.5 },
    ]);
  });

  test.each([0, 90, 180, 270])('the rest of a full turn reverses %d degrees', (degrees) => {
    expect(rotateCorners(rotateCorners(leftHalf, degrees), 360 - degrees)).toEqual(leftHalf);
  });
});

test('getCropBounds includes a corner that the photo cuts off', () => {
  expect(getCropBounds([{ x: -0.125, y: 0.5 }])).toEqual({
    x: -0.125,
    y: 0,
    width: 1.125,
    height: 1,
  });
});

describe('getPhotoFrame', () => {
  const photoSize = { width: 4000, height: 3000 };
  const viewport = { width: 440, height: 600 };

  test('centers the photo inside the margin', () => {
    const frame = getPhotoFrame(photoSize, PHOTO_BOUNDS, viewport, 20);

    expect(frame).toEqual({ x: 20, y: 150, width: 400, height: 300 });
  });

  test('shrinks the photo to keep a corner outside it on screen', () => {
    const frame = getPhotoFrame(
      photoSize,
      { ...PHOTO_BOUNDS, x: -0.25, width: 1.25 },
      viewport,
      20,
    );

    expect(frame).toEqual({ x: 100, y: 180, width: 320, height: 240 });
  });
});
