import {
  analyzePaperFrame,
  analyzeShakenFrames,
  drawHand,
  FLOWER_PATH,
  PERSON_PATH,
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

import { getCaptureStatus, getHoldProgress, shouldTakeShot } from './autoCapture';
import { INITIAL_STABILIZATION, updateStabilization } from './stabilization';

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

function movePaper(paper, offsetX) {
  return { ...paper, corners: paper.corners.map(({ x, y }) => ({ x: x + offsetX, y })) };
}

function repeatFrame(paper, frameCount) {
  return Array(frameCount).fill(paper);
}

/** Gives each detection, or null for none, a timestamp 100 ms after the previous one. */
function createSamples(...papers) {
  return papers.flat().map((paper, index) => ({ paper, timestampMs: index * 100 }));
}

/** Polls each sample in turn. Every shot gets `shotState` immediately. */
function runCapture(samples, { mode = 'auto', shotState = {}, reference = null } = {}) {
  let stabilization = INITIAL_STABILIZATION;
  const shotTimesMs = [];
  for (const sample of samples) {
    stabilization = updateStabilization(stabilization, sample, reference);
    if (!shouldTakeShot(stabilization)) continue;
    shotTimesMs.push(sample.timestampMs);
    reference = { shot: { ...createShot(stabilization.paper), ...shotState }, role: 'last' };
  }
  const status = getCaptureStatus(stabilization, mode, reference);
  return { shotTimesMs, status, progress: getHoldProgress(stabilization) };
}

function createShot(paper) {
  const id = String(paper.timestampMs);
  return { id, paper, status: 'saved', defect: paper.defect, drawing: { deleted: false } };
}

/** Returns a shot of `view` that was taken before the first sample. */
function createReference(view, role) {
  return { shot: createShot({ ...view, timestampMs: -1000 }), role };
}

describe('automatic shots', () => {
  test('paper held for 10 s gives one shot, after 800 ms', () => {
    const samples = createSamples(repeatFrame(views.cat, 100));

    expect(runCapture(samples).shotTimesMs).toEqual([800]);
  });

  test('hand shake does not delay the shot', () => {
    const samples = createSamples(
      range(20).map((index) => movePaper(views.cat, (index % 2) * 0.02)),
    );

    expect(runCapture(samples).shotTimesMs).toEqual([800]);
  });

  test('a different drawing laid exactly on top gives one more shot, after its own 800 ms', () => {
    const samples = createSamples(repeatFrame(views.cat, 20), repeatFrame(views.rocket, 50));

    expect(runCapture(samples).shotTimesMs).toEqual([800, 2800]);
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

  test('paper that drifts slowly gives no shot', () => {
    const samples = createSamples(range(40).map((index) => movePaper(views.cat, index * 0.005)));

    expect(runCapture(samples).shotTimesMs).toEqual([]);
  });

  test('a frozen frame gives no shot', () => {
    const samples = Array(100).fill({ paper: views.cat, timestampMs: 500 });

    expect(runCapture(samples).shotTimesMs).toEqual([]);
  });

  test('two frames around a stall give no shot', () => {
    const samples = [
      { paper: views.cat, timestampMs: 0 },
      { paper: views.cat, timestampMs: 5000 },
    ];

    expect(runCapture(samples).shotTimesMs).toEqual([]);
  });

  test('one missed detection delays the shot by one frame', () => {
    const samples = createSamples(repeatFrame(views.cat, 5), null, repeatFrame(views.cat, 20));

    expect(runCapture(samples).shotTimesMs).toEqual([900]);
  });

  test('paper that is missing for 400 ms starts again from zero', () => {
    const samples = createSamples(
      repeatFrame(views.cat, 6),
      repeatFrame(null, 4),
      repeatFrame(views.cat, 20),
    );

    expect(runCapture(samples).shotTimesMs).toEqual([1800]);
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

describe('feedback', () => {
  test('the progress is one half after 400 ms', () => {
    expect(runCapture(createSamples(repeatFrame(views.cat, 5))).progress).toBe(0.5);
  });

  test('the status is searching after 2.9 s without paper', () => {
    expect(runCapture(createSamples(repeatFrame(null, 30))).status).toBe('searching');
  });

  test('the status is noPaper after 3 s without paper', () => {
    expect(runCapture(createSamples(repeatFrame(null, 31))).status).toBe('noPaper');
  });

  test('the status is noFrames after 30 polls without a frame', () => {
    expect(runCapture(Array(30).fill(null)).status).toBe('noFrames');
  });

  test('the first new frame ends the noFrames status', () => {
    const samples = [...Array(30).fill(null), { paper: views.cat, timestampMs: 0 }];

    expect(runCapture(samples).status).toBe('holding');
  });

  test('the status is saved while the captured paper stays in view', () => {
    expect(runCapture(createSamples(repeatFrame(views.cat, 20))).status).toBe('saved');
  });

  test('identical paper after an empty table is similar, not saved', () => {
    const samples = createSamples(repeatFrame(views.cat, 20), repeatFrame(null, 4), views.cat);

    expect(runCapture(samples).status).toBe('similar');
  });

  test('manual mode asks for the shutter over the next worksheet', () => {
    const reference = createReference(views.flowerWorksheet, 'last');
    const samples = createSamples(views.personWorksheet);

    expect(runCapture(samples, { mode: 'manual', reference }).status).toBe('manual');
  });

  test('the next paper is never reported as saved', () => {
    expect(runCapture(createSamples(repeatFrame(views.cat, 20), views.rocket)).status).toBe(
      'holding',
    );
  });
});
