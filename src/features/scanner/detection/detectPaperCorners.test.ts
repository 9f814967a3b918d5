import { clamp, difference } from 'es-toolkit';
import sharp from 'sharp';

import { createNodeImageJobs } from '@dev/stand-ins/opencv/nodeImageJobs';
import { createMemoryFileStore } from '@dev/testing/memoryFileStore';
import { createFrame } from '@dev/testing/scenes/createFrame';
import {
  AMBIGUOUS_SCENES,
  FULL_FRAME_SCENES,
  NO_PAPER_SCENES,
  TIGHT_SCENES,
  WHOLE_PAPER_SCENES,
} from '@dev/testing/scenes/detectionScenes';
import {
  A4_SIZE,
  DRAWING_FILE_NAMES,
  drawRectangle,
  drawSamplePaper,
  drawShape,
  drawStroke,
  drawTable,
  drawTileGrid,
  PAPER_COLOR,
  readDrawing,
  WHITE_PAPER,
  WOOD_TABLE,
} from '@dev/testing/scenes/layers';
import { renderScene } from '@dev/testing/scenes/renderScene';

import { getDistance } from '../geometry/line';
import { FULL_FRAME_CORNERS } from '../geometry/quadrilateral';
import { decodeFrame } from '../imaging/decodeImage';
import { detectPaperCorners, FRAME_SETTINGS, PHOTO_SETTINGS } from './detectPaperCorners';

/** These drawings have the color of a table on their border. */
const AMBIGUOUS_FILE_NAMES = ['fire-truck.jpg', 'monster.jpg'];
const UNCROPPED_RESULTS = [null, FULL_FRAME_CORNERS];

const imageJobs = createNodeImageJobs(createMemoryFileStore());

async function detectCorners(jpeg, settings = PHOTO_SETTINGS) {
  return imageJobs.runJob(
    (openCv, pixels) => detectPaperCorners(openCv, decodeFrame(openCv, pixels), settings),
    await createFrame(jpeg, settings.isLive ? 480 : 1280),
  );
}

/** Returns the largest normalized distance between a detected corner and the expected one. */
function measureCornerError(corners, expectedCorners) {
  if (!corners) return Infinity;
  return Math.max(...corners.map((corner, index) => getDistance(corner, expectedCorners[index])));
}

function clampToPhoto(corners) {
  return corners.map(({ x, y }) => ({ x: clamp(x, 0, 1), y: clamp(y, 0, 1) }));
}

function renderA4Scene(layers, options) {
  return renderScene({ layers, paperSize: A4_SIZE, ...options });
}

describe('in a photo', () => {
  test.each(Object.entries(WHOLE_PAPER_SCENES))(
    'locates every corner within 0.01 %s',
    async (_, options) => {
      const { jpeg, corners } = await renderScene(options);

      expect(measureCornerError(await detectCorners(jpeg), corners)).toBeLessThan(0.01);
    },
  );

  test('locates the top paper of a stack within 0.02', async () => {
    const { jpeg, corners } = await renderA4Scene([
      WOOD_TABLE,
      drawRectangle(A4_SIZE, '#e8c8cc', -7),
      drawRectangle(A4_SIZE, '#c8d8e8', 5),
      WHITE_PAPER,
    ]);

    expect(measureCornerError(await detectCorners(jpeg), corners)).toBeLessThan(0.02);
  });

  test('locates paper within 0.02 on tiles whose grout runs along its edge', async () => {
    const { jpeg, corners } = await renderA4Scene([
      drawTable('#b8bcc0'),
      drawTileGrid(65, 0),
      drawSamplePaper('house.jpg', A4_SIZE),
    ]);

    expect(measureCornerError(await detectCorners(jpeg), corners)).toBeLessThan(0.02);
  });

  test('trims a sliver of table beyond the only edge in view', async () => {
    const { jpeg, corners } = await renderA4Scene(
      [WOOD_TABLE, WHITE_PAPER, drawStroke('M-80 100L-40 -90L20 60L60 -60L80 100', '#c33', 2)],
      { target: { x: 0, y: -28 }, distance: 190, rotationDegrees: 0 },
    );

    expect(measureCornerError(await detectCorners(jpeg), clampToPhoto(corners))).toBeLessThan(0.01);
  });

  test.each([
    ['dark paper', '#555', '#fff'],
    ['a faint sketch', PAPER_COLOR, '#ccc'],
  ])(
    'uses the border for two sides of %s that are out of view',
    async (_, paperColor, strokeColor) => {
      const { jpeg, corners } = await renderA4Scene(
        [
          drawTable('#2b2420'),
          drawRectangle(A4_SIZE, paperColor),
          drawStroke('M-80 100L-40 -90L20 60L60 -60L80 100', strokeColor, 1),
        ],
        { target: { x: -35, y: -35 }, distance: 240, rotationDegrees: 2 },
      );

      expect(measureCornerError(await detectCorners(jpeg), clampToPhoto(corners))).toBeLessThan(
        0.015,
      );
    },
  );

  test.each([
    ['colored', '#e0409a', 40],
    ['white', PAPER_COLOR, 40],
    ['thin', '#f5c518', 3],
  ])('includes a %s part of a collage that extends past the paper', async (_, color, width) => {
    // The paper ends at x = 0.76, and the strip at x = 0.87.
    const { jpeg } = await renderA4Scene(
      [WOOD_TABLE, WHITE_PAPER, drawStroke('M40 0H148', color, width)],
      { rotationDegrees: 0, distance: 400 },
    );

    const [, topRight] = await detectCorners(jpeg);

    expect(topRight.x).toBeGreaterThan(0.87);
    expect(topRight.x).toBeLessThan(0.93);
  });

  test('does not take a painted band for a side that is out of view', async () => {
    const { jpeg } = await renderA4Scene([
      WOOD_TABLE,
      drawShape('M-105 -148H105V400H-105Z', PAPER_COLOR),
      drawStroke('M-105 148H105', '#36b', 12),
    ]);

    const [, , bottomRight, bottomLeft] = await detectCorners(jpeg);

    expect([bottomRight.y, bottomLeft.y]).toEqual([expect.closeTo(1), expect.closeTo(1)]);
  });

  test.each(difference(DRAWING_FILE_NAMES, AMBIGUOUS_FILE_NAMES))(
    'returns the full frame for the scan %s',
    async (fileName) => {
      expect(await detectCorners(readDrawing(fileName))).toEqual(FULL_FRAME_CORNERS);
    },
  );

  test.each(AMBIGUOUS_FILE_NAMES)('does not crop the scan %s', async (fileName) => {
    expect(UNCROPPED_RESULTS).toContainEqual(await detectCorners(readDrawing(fileName)));
  });

  test.each(Object.entries(FULL_FRAME_SCENES))(
    'returns the full frame for a scan with %s',
    async (_, options) => {
      const { jpeg } = await renderScene(options);

      expect(await detectCorners(jpeg)).toEqual(FULL_FRAME_CORNERS);
    },
  );

  test.each(Object.entries(AMBIGUOUS_SCENES))(
    'does not crop a scan with %s',
    async (_, options) => {
      const { jpeg } = await renderScene(options);

      expect(UNCROPPED_RESULTS).toContainEqual(await detectCorners(jpeg));
    },
  );

  test('returns null for half-painted paper on a table of the same white', async () => {
    const { jpeg } = await renderA4Scene([
      drawTable(PAPER_COLOR),
      drawShape('M-105 -10H105V148H-105Z', '#4e8fd9'),
      drawStroke('M-25 -15L0 -50L25 -15M0 -50V-100M-35 -80H35M0 -100a18 18 0 1 1 1 0', '#c22', 3),
    ]);

    expect(await detectCorners(jpeg)).toBeNull();
  });

  test('returns null for paper that covers 17% of the photo', async () => {
    const { jpeg } = await renderA4Scene([WOOD_TABLE, WHITE_PAPER], { distance: 525 });

    expect(await detectCorners(jpeg)).toBeNull();
  });

  test.each([
    [1, 1],
    [1200, 2],
  ])('returns null for an image of %d × %d pixels', async (width, height) => {
    const jpeg = await sharp(readDrawing('cat.jpg')).resize(width, height).toBuffer();

    expect(await detectCorners(jpeg)).toBeNull();
  });
});

describe.each([
  ['a photo', PHOTO_SETTINGS],
  ['a live frame', FRAME_SETTINGS],
])('in %s', (_, settings) => {
  test.each(Object.entries(TIGHT_SCENES))(
    'uses the border for %s out of view',
    async (_, options) => {
      const { jpeg, corners } = await renderScene(options);

      const detectedCorners = await detectCorners(jpeg, settings);

      expect(measureCornerError(detectedCorners, clampToPhoto(corners))).toBeLessThan(0.015);
    },
  );

  test.each(Object.entries(NO_PAPER_SCENES))(
    'returns null for %s with no paper',
    async (_, options) => {
      const { jpeg } = await renderScene(options);

      expect(await detectCorners(jpeg, settings)).toBeNull();
    },
  );
});

test('uses the border for three sides that are out of view in a live frame', async () => {
  const { jpeg, corners } = await renderA4Scene(
    [WOOD_TABLE, drawSamplePaper('house.jpg', A4_SIZE)],
    {
      target: { x: 0, y: -60 },
      distance: 190,
      rotationDegrees: 2,
    },
  );

  const detectedCorners = await detectCorners(jpeg, FRAME_SETTINGS);

  expect(measureCornerError(detectedCorners, clampToPhoto(corners))).toBeLessThan(0.015);
});

test('does not return the full frame for a live frame that the paper fills', async () => {
  expect(await detectCorners(readDrawing('cat.jpg'), FRAME_SETTINGS)).toBeNull();
});

test('returns null for a live frame in which half of the paper is out of view', async () => {
  const { jpeg } = await renderA4Scene([WOOD_TABLE, WHITE_PAPER], { target: { x: 0, y: -190 } });

  expect(await detectCorners(jpeg, FRAME_SETTINGS)).toBeNull();
});
