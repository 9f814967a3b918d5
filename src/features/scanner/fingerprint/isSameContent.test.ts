import sharp from 'sharp';

import { createNodeImageJobs } from '@dev/stand-ins/opencv/nodeImageJobs';
import { createMemoryFileStore } from '@dev/testing/memoryFileStore';
import { createFrame } from '@dev/testing/scenes/createFrame';
import {
  A4_SIZE,
  drawRectangle,
  drawSampleSheet,
  drawShadow,
  drawStroke,
  WHITE_SHEET,
  WOOD_TABLE,
} from '@dev/testing/scenes/layers';
import { renderScene } from '@dev/testing/scenes/renderScene';

import { analyzeFrame } from '../services/analyzeFrame';
import { isSameContent } from './isSameContent';

const imageJobs = createNodeImageJobs(createMemoryFileStore());

const CAT_SHEET = drawSampleSheet('cat.jpg', A4_SIZE);
const PALE_ZIGZAG_SHEET = WHITE_SHEET + drawStroke('M-40 -50L30 -20L-30 10L40 50', '#bbb', 1);
const PALE_ARC_SHEET = WHITE_SHEET + drawStroke('M-40 40Q0 -120 40 40', '#bbb', 1);

async function getFingerprint(sheet, { exposure = 1, ...cameraOptions } = {}) {
  const { jpeg } = await renderScene({
    layers: [WOOD_TABLE, sheet],
    sheetSize: A4_SIZE,
    ...cameraOptions,
  });
  const exposedJpeg = await sharp(jpeg).linear(exposure).toBuffer();
  const { fingerprint } = await analyzeFrame({ imageJobs }, await createFrame(exposedJpeg, 480));
  return fingerprint;
}

describe.each([
  ['a dense drawing', CAT_SHEET],
  ['a sparse, pale drawing', PALE_ZIGZAG_SHEET],
  ['a blank sheet', WHITE_SHEET],
])('for %s', (_, sheet) => {
  let fingerprint;

  beforeAll(async () => {
    fingerprint = await getFingerprint(sheet);
  });

  test('returns true after the camera moves', async () => {
    const moved = await getFingerprint(sheet, {
      distance: 350,
      rotationDegrees: 7,
      tiltDegrees: 5,
    });

    expect(isSameContent(fingerprint, moved)).toBe(true);
  });

  test('returns true after the exposure decreases by 30%', async () => {
    expect(isSameContent(fingerprint, await getFingerprint(sheet, { exposure: 0.7 }))).toBe(true);
  });

  test('returns true under a shadow', async () => {
    const shadowed = await getFingerprint(sheet + drawShadow('M-20 0H200V300H-20Z'));

    expect(isSameContent(fingerprint, shadowed)).toBe(true);
  });
});

function drawColoringPage(color) {
  return (
    WHITE_SHEET +
    drawRectangle({ width: 100, height: 100 }, color) +
    drawStroke('M-50 -50H50V50H-50Z', '#000', 2)
  );
}

test.each([
  ['two dense drawings', CAT_SHEET, drawSampleSheet('monster.jpg', A4_SIZE)],
  ['two sparse, pale drawings', PALE_ZIGZAG_SHEET, PALE_ARC_SHEET],
  ['a pale drawing and a blank sheet', PALE_ARC_SHEET, WHITE_SHEET],
  ['one outline filled with two colors', drawColoringPage('#e77'), drawColoringPage('#7ae')],
])('returns false for %s at the same position', async (_, firstSheet, secondSheet) => {
  expect(isSameContent(await getFingerprint(firstSheet), await getFingerprint(secondSheet))).toBe(
    false,
  );
});
