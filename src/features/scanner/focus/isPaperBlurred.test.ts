import { analyzePaperFrame, FLOWER_PATH } from '@dev/testing/scenes/captureScenes';
import { A4_SIZE, drawSamplePaper, drawStroke, WHITE_PAPER } from '@dev/testing/scenes/layers';

/** `deviation` is in millimeters: one number, or one for each axis. */
function blurLayer(layer, deviation) {
  return `<filter id="blur" x="-50%" y="-50%" width="200%" height="200%" color-interpolation-filters="sRGB"><feGaussianBlur stdDeviation="${deviation}"/></filter><g filter="url(#blur)">${layer}</g>`;
}

const CRAYON_DRAWING = drawSamplePaper('cat.jpg', A4_SIZE);
const WASHES = drawStroke('M-70 -100H70V100H-70ZM-25 -50H25V50H-25Z', '#58c', 18);

describe.each([
  ['a crayon drawing', CRAYON_DRAWING],
  ['a soft watercolor', WHITE_PAPER + blurLayer(WASHES, 4)],
  ['a faint pencil sketch', WHITE_PAPER + drawStroke(FLOWER_PATH, '#ddd', 0.5)],
])('%s', (_, paper) => {
  test('has no defect in focus', async () => {
    expect((await analyzePaperFrame(paper)).defect).toBeNull();
  });

  test('has no defect in dim light', async () => {
    expect((await analyzePaperFrame(paper, { exposure: 0.4 })).defect).toBeNull();
  });

  test.each([4, 10])('is blurred at a defocus of %d px', async (blurSigma) => {
    expect((await analyzePaperFrame(paper, { blurSigma })).defect).toBe('blurred');
  });
});

test('a drawing that is smeared in one direction is blurred', async () => {
  expect((await analyzePaperFrame(blurLayer(CRAYON_DRAWING, '2.5 0'))).defect).toBe('blurred');
});
