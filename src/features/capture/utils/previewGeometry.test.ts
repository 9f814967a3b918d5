import { getPhotoRotation, getPreviewSize, projectCorners } from './previewGeometry';

const SENSOR_CORNERS = [
  { x: 0.25, y: 0 },
  { x: 1, y: 0 },
  { x: 1, y: 1 },
  { x: 0.25, y: 1 },
];

test.each([
  [90, { width: 600, height: 800 }],
  [0, { width: 800, height: 600 }],
  [180, { width: 800, height: 600 }],
  [270, { width: 800, height: 600 }],
])('the preview at rotation %d in a square of 800 is %j', (rotation, expectedSize) => {
  expect(getPreviewSize(rotation, { width: 800, height: 800 })).toEqual(expectedSize);
});

test.each([
  [0, { width: 400, height: 300 }, { x: 100, y: 0 }],
  [90, { width: 300, height: 400 }, { x: 300, y: 100 }],
  [180, { width: 400, height: 300 }, { x: 300, y: 300 }],
  [270, { width: 300, height: 400 }, { x: 0, y: 300 }],
])('projects a sensor corner into the preview at rotation %d', (rotation, size, expectedPoint) => {
  expect(projectCorners(SENSOR_CORNERS, rotation, size)[0]).toEqual(expectedPoint);
});

test('projects a corner outside a preview that shows only the middle of the frame', () => {
  const points = projectCorners(SENSOR_CORNERS, 270, { width: 600, height: 450 });

  expect(points[1]).toEqual({ x: 0, y: -175 });
});

test.each([
  ['a flat portrait phone', 90, 90, 0],
  ['a portrait phone tilted to the left', 90, 0, 90],
  ['a flat landscape iPad', 0, 90, 270],
  ['a flat iPad in the opposite landscape', 180, 90, 90],
])('rotates the photo of %s to match the preview', (_, previewRotation, exifRotation, expected) => {
  expect(getPhotoRotation(previewRotation, exifRotation)).toBe(expected);
});
