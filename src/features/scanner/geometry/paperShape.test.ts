import { estimateAspectRatio } from './paperShape';

const PHOTO_SIZE = { width: 3000, height: 4000 };

/** Projects a 200 mm square that fills half of the photo's width, seen at a 30° tilt. */
function projectSquare(focalLength, rotationDegrees = 0) {
  const pixelFocalLength = (focalLength / 43.27) * 5000;
  const distance = (pixelFocalLength * 200) / 1500;
  return [225, 315, 45, 135].map((cornerDegrees) => {
    const angle = ((cornerDegrees + rotationDegrees) * Math.PI) / 180;
    const [x, y] = [Math.cos(angle), Math.sin(angle)].map((value) => value * 100 * Math.SQRT2);
    const scale = pixelFocalLength / (distance - y * Math.sin(Math.PI / 6));
    return { x: 1500 + x * scale, y: 2000 + y * Math.cos(Math.PI / 6) * scale };
  });
}

test.each([13, 26, 52, 120])('keeps a square square with a %d mm lens', (focalLength) => {
  const corners = projectSquare(focalLength);

  expect(estimateAspectRatio(corners, PHOTO_SIZE, focalLength)).toBeCloseTo(1, 2);
});

test('assumes the main camera of a phone when the focal length is unknown', () => {
  expect(estimateAspectRatio(projectSquare(28), PHOTO_SIZE, null)).toBeCloseTo(1, 2);
});

test('prefers the perspective of the corners to a focal length that they contradict', () => {
  const corners = projectSquare(26, 25);

  expect(estimateAspectRatio(corners, PHOTO_SIZE, 13)).toBeCloseTo(1, 1);
});
