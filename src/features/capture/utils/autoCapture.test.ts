import {
  createReference,
  createSamples,
  movePaper,
  repeatFrame,
  runCapture,
} from '@dev/testing/captureFixtures';
import {
  analyzePaperFrame,
  FLOWER_PATH,
  PERSON_PATH,
  WORKSHEET,
} from '@dev/testing/scenes/captureScenes';
import { A4_SIZE, drawSamplePaper, drawStroke } from '@dev/testing/scenes/layers';
import { range } from 'es-toolkit';

const CAT_LAYER = drawSamplePaper('cat.jpg', A4_SIZE);

/** The scanner's analysis of each view. */
const views = {};

beforeAll(async () => {
  views.cat = await analyzePaperFrame(CAT_LAYER);
  views.rocket = await analyzePaperFrame(drawSamplePaper('rocket.jpg', A4_SIZE));
  views.flowerWorksheet = await analyzePaperFrame(WORKSHEET + drawStroke(FLOWER_PATH, '#c34', 1));
  views.personWorksheet = await analyzePaperFrame(WORKSHEET + drawStroke(PERSON_PATH, '#25b', 1));
});

describe('holding still', () => {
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
