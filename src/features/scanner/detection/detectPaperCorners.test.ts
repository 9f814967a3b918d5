import sharp from 'sharp';

import { createNodeImageJobs } from '@dev/stand-ins/opencv/nodeImageJobs';
import { createMemoryFileStore } from '@dev/testing/memoryFileStore';
import { createFrame } from '@dev/testing/scenes/createFrame';
import {
  A4_SIZE,
  DRAWING_FILE_NAMES,
  drawRectangle,
  drawSampleSheet,
  drawShadow,
  drawStroke,
  drawTable,
  drawTileGrid,
  readDrawing,
  WHITE_SHEET,
  WOOD_COLOR,
  WOOD_TABLE,
} from '@dev/testing/scenes/layers';
import { renderScene } from '@dev/testing/scenes/renderScene';

import { getDistance } from '../geometry/line';
import { decodeFrame } from '../imaging/decodeImage';
import { detectPaperCorners, PHOTO_SETTINGS } from './detectPaperCorners';

const imageJobs = createNodeImageJobs(createMemoryFileStore());

const HOUSE_SHEET = drawSampleSheet('house.jpg', A4_SIZE);
const DRAWN_BORDER = drawStroke('M-80 -120H80V120H-80Z', '#235', 10);

async function detectCorners(jpeg) {
  return imageJobs.runJob(
    (openCv, pixels) => detectPaperCorners(openCv, decodeFrame(openCv, pixels), PHOTO_SETTINGS),
    await createFrame(jpeg, 1280),
  );
}

/** Returns the largest normalized distance between a detected corner and the true one. */
async function measureCornerError(layers, options) {
  const scene = await renderScene({ layers, sheetSize: A4_SIZE, ...options });
  const corners = await detectCorners(scene.jpeg);
  if (!corners) return Infinity;
  return Math.max(...corners.map((corner, index) => getDistance(corner, scene.corners[index])));
}

describe('locates every corner within 1% of the photo', () => {
  test.each([
    ['on a wooden table', [WOOD_TABLE, HOUSE_SHEET]],
    ['for white paper on a light table', [drawTable('#e6e3dc'), WHITE_SHEET]],
    [
      'on tiles that are parallel to the sheet',
      [drawTable('#b8bcc0'), drawTileGrid(65, 0), HOUSE_SHEET],
    ],
    [
      'on a placemat',
      [WOOD_TABLE, drawRectangle({ width: 270, height: 370 }, '#2c6e49'), HOUSE_SHEET],
    ],
    ['under a shadow', [WOOD_TABLE, HOUSE_SHEET, drawShadow('M-20 20H200V300H-20Z')]],
    ['under a thumb', [WOOD_TABLE, HOUSE_SHEET, drawStroke('M-200 40L-80 10', '#d9a07e', 25)]],
    ['around a drawn border', [WOOD_TABLE, WHITE_SHEET, DRAWN_BORDER]],
    [
      'for a sky that is painted to the edge',
      [WOOD_TABLE, WHITE_SHEET, drawStroke('M-105 -123.5H105', '#36b', 50)],
    ],
    [
      'for a torn corner',
      [
        WOOD_TABLE,
        HOUSE_SHEET,
        `<path d="M110 -155H55l22 24l4 14L110 -95Z" fill="${WOOD_COLOR}"/>`,
      ],
    ],
    [
      'for a folded corner',
      [
        WOOD_TABLE,
        HOUSE_SHEET,
        `<path d="M106 150H65L106 109Z" fill="${WOOD_COLOR}"/>`,
        '<path d="M66 110V149L105 110Z" fill="#d8d5cc"/>',
      ],
    ],
    [
      'for black paper on a dark table',
      [
        drawTable('#2b2420'),
        drawRectangle(A4_SIZE, '#161618'),
        drawStroke('M-75 -105H75V105H-75Z', '#eee', 3),
      ],
    ],
  ])('%s', async (_, layers) => {
    expect(await measureCornerError(layers)).toBeLessThan(0.01);
  });

  test.each([
    ['at a 30° tilt', { tiltDegrees: 30 }],
    ['at a 35° rotation', { rotationDegrees: 35, distance: 380 }],
    ['in a landscape photo', { photoSize: { width: 1280, height: 960 } }],
    ['when two corners are outside the photo', { rotationDegrees: 20, distance: 280 }],
  ])('%s', async (_, cameraOptions) => {
    expect(await measureCornerError([WOOD_TABLE, HOUSE_SHEET], cameraOptions)).toBeLessThan(0.01);
  });

  test.each([
    ['for a square sheet', { width: 220, height: 220 }],
    ['for a narrow sheet', { width: 130, height: 340 }],
  ])('%s', async (_, sheetSize) => {
    const layers = [WOOD_TABLE, drawSampleSheet('cat.jpg', sheetSize)];

    expect(await measureCornerError(layers, { sheetSize })).toBeLessThan(0.01);
  });
});

test('locates the top sheet of a stack within 2% of the photo', async () => {
  const lowerSheets = [drawRectangle(A4_SIZE, '#e8c8cc', -7), drawRectangle(A4_SIZE, '#c8d8e8', 5)];

  expect(await measureCornerError([WOOD_TABLE, ...lowerSheets, WHITE_SHEET])).toBeLessThan(0.02);
});

describe('returns null', () => {
  test.each([
    ['for an empty table', { layers: [WOOD_TABLE] }],
    ['for an empty tiled floor', { layers: [drawTable('#b8bcc0'), drawTileGrid(100, 0)] }],
    [
      'for a sheet that covers 17% of the photo',
      { layers: [WOOD_TABLE, HOUSE_SHEET], distance: 525 },
    ],
    [
      'for a band across a sheet whose end is outside the photo',
      {
        layers: [
          WOOD_TABLE,
          '<path d="M-105 -148H105V400H-105Z" fill="#f4f2ec"/>',
          drawStroke('M-105 148H105', '#36b', 12),
        ],
      },
    ],
    [
      'for a drawn border on paper that fills the photo',
      { layers: [drawTable('#f4f2ec'), DRAWN_BORDER] },
    ],
  ])('%s', async (_, options) => {
    const { jpeg } = await renderScene({ sheetSize: A4_SIZE, ...options });

    expect(await detectCorners(jpeg)).toBeNull();
  });

  test.each(DRAWING_FILE_NAMES)('for the already cropped %s', async (fileName) => {
    expect(await detectCorners(readDrawing(fileName))).toBeNull();
  });

  test.each([
    [1, 1],
    [1200, 2],
  ])('for an image of %d × %d pixels', async (width, height) => {
    const jpeg = await sharp(readDrawing('cat.jpg')).resize(width, height).toBuffer();

    expect(await detectCorners(jpeg)).toBeNull();
  });
});
