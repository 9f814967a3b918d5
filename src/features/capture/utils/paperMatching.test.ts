import {
  createReference,
  createSamples,
  repeatFrame,
  runCapture,
} from '@dev/testing/captureFixtures';
import {
  analyzePaperFrame,
  drawHand,
  FLOWER_PATH,
  PERSON_PATH,
  WORKSHEET,
} from '@dev/testing/scenes/captureScenes';
import { A4_SIZE, drawSamplePaper, drawStroke } from '@dev/testing/scenes/layers';

const CAT_LAYER = drawSamplePaper('cat.jpg', A4_SIZE);

/** The scanner's analysis of each view. */
const views = {};

beforeAll(async () => {
  views.cat = await analyzePaperFrame(CAT_LAYER);
  views.blurredCat = await analyzePaperFrame(CAT_LAYER, { blurSigma: 5 });
  views.rotatedCat = await analyzePaperFrame(CAT_LAYER, { rotationDegrees: 184 });
  views.coveredCat = await analyzePaperFrame(CAT_LAYER + drawHand('#d8a283'));
  views.rocket = await analyzePaperFrame(drawSamplePaper('rocket.jpg', A4_SIZE));
  views.flowerWorksheet = await analyzePaperFrame(WORKSHEET + drawStroke(FLOWER_PATH, '#c34', 1));
  views.personWorksheet = await analyzePaperFrame(WORKSHEET + drawStroke(PERSON_PATH, '#25b', 1));
});

test('a different drawing laid exactly on top gives one more shot, after its own 800 ms', () => {
  const samples = createSamples(repeatFrame(views.cat, 20), repeatFrame(views.rocket, 50));

  expect(runCapture(samples).shotTimesMs).toEqual([800, 2800]);
});

test.each([
  ['saving', { status: 'saving' }],
  ['discarded', { drawing: { deleted: true } }],
])('paper whose shot is %s is not shot again', (status, shotState) => {
  const samples = createSamples(repeatFrame(views.cat, 30));

  expect(runCapture(samples, { shotState })).toMatchObject({ shotTimesMs: [800], status });
});

test('two drawings on copies of one worksheet give two shots', () => {
  const samples = createSamples(
    repeatFrame(views.flowerWorksheet, 20),
    repeatFrame(views.personWorksheet, 20),
  );

  expect(runCapture(samples).shotTimesMs).toEqual([800, 2800]);
});

test('one frame with different strokes gives no further shot', () => {
  const frames = repeatFrame(views.flowerWorksheet, 20);

  expect(runCapture(createSamples(frames, views.personWorksheet, frames)).shotTimesMs).toEqual([
    800,
  ]);
});

test.each(['coveredCat', 'rotatedCat', 'blurredCat'])(
  '6 s of %s after its shot give no further shot',
  (viewName) => {
    const samples = createSamples(
      repeatFrame(views.cat, 20),
      repeatFrame(views[viewName], 60),
      repeatFrame(views.cat, 20),
    );

    expect(runCapture(samples).shotTimesMs).toEqual([800]);
  },
);

test('the last paper of the previous session gives no shot', () => {
  const reference = createReference(views.cat, 'previous');

  expect(runCapture(createSamples(repeatFrame(views.cat, 20)), { reference })).toMatchObject({
    shotTimesMs: [],
    status: 'similar',
  });
});

describe('a retake', () => {
  test('shoots the same drawing again', () => {
    const reference = createReference(views.cat, 'retake');
    const samples = createSamples(repeatFrame(views.cat, 30));

    expect(runCapture(samples, { reference }).shotTimesMs).toEqual([800]);
  });

  test('does not shoot another drawing', () => {
    const reference = createReference(views.flowerWorksheet, 'retake');
    const samples = createSamples(repeatFrame(views.personWorksheet, 30));

    expect(runCapture(samples, { reference })).toMatchObject({
      shotTimesMs: [],
      status: 'awaitingRetake',
    });
  });
});
