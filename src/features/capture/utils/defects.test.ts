import { createSamples, movePaper, repeatFrame, runCapture } from '@dev/testing/captureFixtures';
import {
  analyzePaperFrame,
  analyzeShakenFrames,
  drawHand,
  WORKSHEET,
} from '@dev/testing/scenes/captureScenes';
import {
  A4_SIZE,
  drawSamplePaper,
  drawShadow,
  drawStroke,
  WOOD_COLOR,
} from '@dev/testing/scenes/layers';
import { range } from 'es-toolkit';

const CAT_LAYER = drawSamplePaper('cat.jpg', A4_SIZE);

/** The scanner's analysis of each view. */
const views = {};

beforeAll(async () => {
  views.cat = await analyzePaperFrame(CAT_LAYER);
  views.blurredCat = await analyzePaperFrame(CAT_LAYER, { blurSigma: 5 });
  views.coveredCat = await analyzePaperFrame(CAT_LAYER + drawHand('#d8a283'));
});

describe.each([
  ['blurredCat', 'blurredShot'],
  ['coveredCat', 'coveredShot'],
])('the defect of %s', (viewName, expectedStatus) => {
  test('delays the shot until it has ended', () => {
    const samples = createSamples(repeatFrame(views[viewName], 20), repeatFrame(views.cat, 20));

    expect(runCapture(samples)).toMatchObject({ shotTimesMs: [2000], status: 'saved' });
  });

  test('is shot once after 4 s, and reported', () => {
    const samples = createSamples(repeatFrame(views[viewName], 100), repeatFrame(views.cat, 20));

    expect(runCapture(samples)).toMatchObject({ shotTimesMs: [4000], status: expectedStatus });
  });
});

test('a hand that hides the edges of captured paper gives no further shot', () => {
  const samples = createSamples(
    repeatFrame(views.cat, 20),
    repeatFrame(null, 15),
    repeatFrame(views.cat, 50),
  );

  expect(runCapture(samples).shotTimesMs).toEqual([800]);
});

test('a hand that passes inside the edges of captured paper gives no further shot', () => {
  const samples = createSamples(
    repeatFrame(views.cat, 20),
    repeatFrame(views.coveredCat, 6),
    repeatFrame(views.cat, 50),
  );

  expect(runCapture(samples).shotTimesMs).toEqual([800]);
});

describe.each([
  ['a pale hand', drawHand('#f1c9b0')],
  ['a hand with the color of the table', drawHand(WOOD_COLOR)],
  [
    'a hand that a shadow darkens to the color of the table',
    drawHand('#d08c56') + drawShadow('M5 60H200V300H5Z'),
  ],
])('%s that rests on the paper for 30 s under a shaking camera', (_, handLayer) => {
  let shakenViews;

  beforeAll(async () => {
    shakenViews = await analyzeShakenFrames(CAT_LAYER + handLayer);
  });

  describe.each([10, 4, 1, 0.5])('at %d frames per second', (frameRate) => {
    function countShots(...papers) {
      const samples = papers
        .flat()
        .map((paper, index) => ({ paper, timestampMs: (index * 1000) / frameRate }));
      return runCapture(samples).shotTimesMs.length;
    }

    function listHandFrames() {
      return range(30 * frameRate).map((index) => shakenViews[index % shakenViews.length]);
    }

    test('gives one shot if it arrives after the shot', () => {
      const uncoveredFrames = repeatFrame(views.cat, 20);

      expect(countShots(uncoveredFrames, listHandFrames(), uncoveredFrames)).toBe(1);
    });

    test('gives one shot if it arrives with the paper', () => {
      expect(countShots(listHandFrames(), repeatFrame(views.cat, 20))).toBe(1);
    });
  });
});

test('a resting hand that is not detected for 2 s gives no further shot', () => {
  const fingerprint = { ...views.coveredCat.fingerprint, handMask: views.cat.fingerprint.handMask };
  const samples = createSamples(
    repeatFrame(views.cat, 20),
    views.coveredCat,
    repeatFrame({ ...views.coveredCat, fingerprint, defect: null }, 20),
    repeatFrame(views.cat, 20),
  );

  expect(runCapture(samples).shotTimesMs).toEqual([800]);
});

describe('the next worksheet, if it differs only where a hand covered the last shot', () => {
  let coveredView;
  let nextView;

  beforeAll(async () => {
    coveredView = await analyzePaperFrame(WORKSHEET + drawHand('#d8a283'));
    nextView = await analyzePaperFrame(WORKSHEET + drawStroke('M15 30L35 5L55 30Z', '#25b', 1));
  });

  test('is shot after an empty table', () => {
    const samples = createSamples(
      repeatFrame(coveredView, 50),
      repeatFrame(null, 10),
      repeatFrame(nextView, 20),
    );

    expect(runCapture(samples).shotTimesMs).toEqual([4000, 6800]);
  });

  test('is shot after the hand has moved the paper', () => {
    const samples = createSamples(
      repeatFrame(coveredView, 50),
      repeatFrame(movePaper(coveredView, 0.1), 10),
      repeatFrame(nextView, 20),
    );

    expect(runCapture(samples).shotTimesMs).toEqual([4000, 6800]);
  });

  test('is similar while a hand covers it too', () => {
    const samples = createSamples(repeatFrame(coveredView, 50), repeatFrame(null, 10), coveredView);

    expect(runCapture(samples).status).toBe('similar');
  });
});

describe('paper whose bottom side is out of the frame', () => {
  const cameraOptions = { distance: 235, target: { x: 0, y: -14 }, rotationDegrees: 1 };
  let uncoveredView;

  beforeAll(async () => {
    uncoveredView = await analyzePaperFrame(WORKSHEET, cameraOptions);
  });

  test('gives no further shot under a resting hand', async () => {
    const coveredView = await analyzePaperFrame(WORKSHEET + drawHand('#d8a283'), cameraOptions);
    const samples = createSamples(
      repeatFrame(uncoveredView, 20),
      repeatFrame(coveredView, 60),
      repeatFrame(uncoveredView, 20),
    );

    expect(coveredView.fingerprint.isPartial).toBe(true);
    expect(runCapture(samples).shotTimesMs).toEqual([800]);
  });

  test('does not hide the next worksheet, which has skin-colored paint at that side', async () => {
    const paint = drawStroke('M0 40V148', '#d8a283', 40);
    const samples = createSamples(
      repeatFrame(uncoveredView, 20),
      repeatFrame(null, 10),
      repeatFrame(await analyzePaperFrame(WORKSHEET + paint, cameraOptions), 20),
    );

    expect(runCapture(samples).shotTimesMs).toEqual([800, 3800]);
  });
});
