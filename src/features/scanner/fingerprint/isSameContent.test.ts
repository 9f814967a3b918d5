import { createNodeImageJobs } from '@dev/stand-ins/opencv/nodeImageJobs';
import { createMemoryFileStore } from '@dev/testing/memoryFileStore';
import {
  analyzePaperFrame,
  drawHand,
  FLOWER_PATH,
  GRAPH_PAPER,
  LINED_PAPER,
  PERSON_PATH,
  renderPaperScene,
  WORKSHEET,
} from '@dev/testing/scenes/captureScenes';
import { createFrame } from '@dev/testing/scenes/createFrame';
import {
  A4_SIZE,
  drawRectangle,
  drawSamplePaper,
  drawShadow,
  drawStroke,
  WHITE_PAPER,
} from '@dev/testing/scenes/layers';

import { FULL_FRAME_CORNERS } from '../geometry/quadrilateral';
import { decodeFrame } from '../imaging/decodeImage';
import { createFingerprint } from './createFingerprint';
import { isSameContent } from './isSameContent';

const CAT_PAPER = drawSamplePaper('cat.jpg', A4_SIZE);
const PALE_ZIGZAG_PAPER = WHITE_PAPER + drawStroke('M-40 -50L30 -20L-30 10L40 50', '#bbb', 1);
const PALE_ARC_PAPER = WHITE_PAPER + drawStroke('M-40 40Q0 -120 40 40', '#bbb', 1);

async function getFingerprint(paper, options) {
  return (await analyzePaperFrame(paper, options)).fingerprint;
}

describe.each([
  ['a dense drawing', CAT_PAPER],
  ['a sparse, pale drawing', PALE_ZIGZAG_PAPER],
  ['pencil on lined paper', LINED_PAPER + drawStroke(FLOWER_PATH, '#888', 0.5)],
  ['blank paper', WHITE_PAPER],
])('for %s', (_, paper) => {
  let fingerprint;

  beforeAll(async () => {
    fingerprint = await getFingerprint(paper);
  });

  test('returns true after the camera moves', async () => {
    const moved = await getFingerprint(paper, {
      distance: 350,
      rotationDegrees: 7,
      tiltDegrees: 5,
    });

    expect(isSameContent(fingerprint, moved)).toBe(true);
  });

  test('returns true after the exposure decreases by 30%', async () => {
    expect(isSameContent(fingerprint, await getFingerprint(paper, { exposure: 0.7 }))).toBe(true);
  });

  test.each([90, 180, 270])('returns true after a rotation of %d°', async (rotationDegrees) => {
    const rotated = await getFingerprint(paper, { rotationDegrees, distance: 360 });

    expect(isSameContent(fingerprint, rotated)).toBe(true);
  });

  test.each(['#f1c9b0', '#c68e6a', '#5c3a28'])('returns true under a %s hand', async (color) => {
    expect(isSameContent(fingerprint, await getFingerprint(paper + drawHand(color)))).toBe(true);
  });

  test('returns true under a shadow', async () => {
    const shadowed = await getFingerprint(paper + drawShadow('M-20 0H200V300H-20Z'));

    expect(isSameContent(fingerprint, shadowed)).toBe(true);
  });
});

describe('for paper that fills the frame', () => {
  async function getPartialFingerprint(paper, offsetY) {
    const layer = `<g transform="translate(0 ${offsetY})">${paper}</g>`;
    const { jpeg } = await renderPaperScene(layer, { distance: 180 });
    return createNodeImageJobs(createMemoryFileStore()).runJob(
      (openCv, frame) => createFingerprint(openCv, decodeFrame(openCv, frame), FULL_FRAME_CORNERS),
      await createFrame(jpeg, 480),
    );
  }

  test('returns true after the camera drifts by 12 mm', async () => {
    const first = await getPartialFingerprint(CAT_PAPER, 0);

    expect(isSameContent(first, await getPartialFingerprint(CAT_PAPER, 12))).toBe(true);
  });

  test('returns false for two pencil drawings on lined paper', async () => {
    const [flower, person] = drawTwoDrawings(LINED_PAPER, '#999', 0.5);
    const first = await getPartialFingerprint(flower, 0);

    expect(isSameContent(first, await getPartialFingerprint(person, 0))).toBe(false);
  });
});

function drawColoringPage(color) {
  return (
    WHITE_PAPER +
    drawRectangle({ width: 100, height: 100 }, color) +
    drawStroke('M-50 -50H50V50H-50Z', '#000', 2)
  );
}

/** Each drawing is about 100 mm tall at a `scale` of 1. */
function drawTwoDrawings(paper, color, width, scale = 1) {
  return [FLOWER_PATH, PERSON_PATH].map(
    (path) =>
      `${paper}<g transform="scale(${scale})">${drawStroke(path, color, width / scale)}</g>`,
  );
}

test.each([
  ['two drawings on a worksheet', ...drawTwoDrawings(WORKSHEET, '#c34', 1)],
  ['two yellow drawings on a worksheet', ...drawTwoDrawings(WORKSHEET, '#f5dc50', 1)],
  ['two pencil drawings on lined paper', ...drawTwoDrawings(LINED_PAPER, '#999', 0.5)],
  ['two pencil drawings on graph paper', ...drawTwoDrawings(GRAPH_PAPER, '#777', 0.5)],
  ['two faint drawings on lined paper', ...drawTwoDrawings(LINED_PAPER, '#ccc', 0.5)],
  ['two faint drawings on graph paper', ...drawTwoDrawings(GRAPH_PAPER, '#bbb', 0.5)],
  ['two 20 mm drawings on a worksheet', ...drawTwoDrawings(WORKSHEET, '#777', 0.5, 0.2)],
  ['two 20 mm drawings on lined paper', ...drawTwoDrawings(LINED_PAPER, '#777', 0.5, 0.2)],
  [
    'one shape in two colors',
    ...['#d33', '#25b'].map((color) => WORKSHEET + drawStroke(FLOWER_PATH, color, 1.5)),
  ],
  [
    'a dense drawing with and without a name',
    CAT_PAPER,
    CAT_PAPER + drawStroke('M-90 60v-12l5 8l5 -8v12m5 0v-12', '#555', 0.8),
  ],
  ['two dense drawings', CAT_PAPER, drawSamplePaper('monster.jpg', A4_SIZE)],
  ['two sparse, pale drawings', PALE_ZIGZAG_PAPER, PALE_ARC_PAPER],
  ['a pale drawing and blank paper', PALE_ARC_PAPER, WHITE_PAPER],
  ['one outline filled with two colors', drawColoringPage('#e77'), drawColoringPage('#7ae')],
])('returns false for %s at the same position', async (_, firstPaper, secondPaper) => {
  expect(isSameContent(await getFingerprint(firstPaper), await getFingerprint(secondPaper))).toBe(
    false,
  );
});
