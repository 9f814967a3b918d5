import { range } from 'es-toolkit';

import { getCaptureStatus, getHoldProgress, shouldTakeShot } from './autoCapture';
import { INITIAL_STABILIZATION, updateStabilization } from './stabilization';

const CORNERS = [
  { x: 0.2, y: 0.2 },
  { x: 0.8, y: 0.2 },
  { x: 0.8, y: 0.8 },
  { x: 0.2, y: 0.8 },
];

const CAT = { corners: CORNERS, fingerprint: [0.5, 0.5, 0, 0, 0, 0] };
const ROCKET = { corners: CORNERS, fingerprint: [0, 0, 0.5, 0.5, 0, 0] };
const HAND_OVER_CAT = { corners: CORNERS, fingerprint: [0.5, 0, 0, 0, 0.5, 0.5] };

function moveSheet(sheet, offsetX) {
  return { ...sheet, corners: sheet.corners.map(({ x, y }) => ({ x: x + offsetX, y })) };
}

function repeatFrame(sheet, frameCount) {
  return Array(frameCount).fill(sheet);
}

/** Gives each detection, or null for none, a timestamp 100 ms after the previous one. */
function createSamples(...sheets) {
  return sheets.flat().map((sheet, index) => ({ sheet, timestampMs: index * 100 }));
}

/** Polls each sample in turn. Every shot gets `shotStatus` immediately. */
function runCapture(samples, { mode = 'auto', shotStatus = 'saved' } = {}) {
  const input = { stabilization: INITIAL_STABILIZATION, mode, lastShot: undefined };
  const shotTimesMs = [];
  for (const sample of samples) {
    input.stabilization = updateStabilization(input.stabilization, sample);
    if (shouldTakeShot(input)) {
      shotTimesMs.push(sample.timestampMs);
      input.lastShot = { status: shotStatus, fingerprint: sample.sheet.fingerprint };
    }
  }
  return { shotTimesMs, status: getCaptureStatus(input), progress: getHoldProgress(input) };
}

describe('automatic shots', () => {
  test('a sheet held for 10 s gives one shot, after 800 ms', () => {
    const samples = createSamples(repeatFrame(CAT, 100));

    expect(runCapture(samples).shotTimesMs).toEqual([800]);
  });

  test('hand shake does not delay the shot', () => {
    const samples = createSamples(range(20).map((index) => moveSheet(CAT, (index % 2) * 0.02)));

    expect(runCapture(samples).shotTimesMs).toEqual([800]);
  });

  test('a different drawing laid exactly on top gives one more shot, after its own 800 ms', () => {
    const samples = createSamples(repeatFrame(CAT, 20), repeatFrame(ROCKET, 50));

    expect(runCapture(samples).shotTimesMs).toEqual([800, 2800]);
  });

  test('a hand that hides the edges of a captured sheet gives no further shot', () => {
    const samples = createSamples(
      repeatFrame(CAT, 20),
      repeatFrame(null, 15),
      repeatFrame(CAT, 50),
    );

    expect(runCapture(samples).shotTimesMs).toEqual([800]);
  });

  test('a hand that passes inside the edges of a captured sheet gives no further shot', () => {
    const samples = createSamples(
      repeatFrame(CAT, 20),
      repeatFrame(HAND_OVER_CAT, 6),
      repeatFrame(CAT, 50),
    );

    expect(runCapture(samples).shotTimesMs).toEqual([800]);
  });

  test('a sheet that drifts slowly gives no shot', () => {
    const samples = createSamples(range(40).map((index) => moveSheet(CAT, index * 0.005)));

    expect(runCapture(samples).shotTimesMs).toEqual([]);
  });

  test('a frozen frame gives no shot', () => {
    const samples = Array(100).fill({ sheet: CAT, timestampMs: 500 });

    expect(runCapture(samples).shotTimesMs).toEqual([]);
  });

  test('two frames around a stall give no shot', () => {
    const samples = [
      { sheet: CAT, timestampMs: 0 },
      { sheet: CAT, timestampMs: 5000 },
    ];

    expect(runCapture(samples).shotTimesMs).toEqual([]);
  });

  test('one missed detection delays the shot by one frame', () => {
    const samples = createSamples(repeatFrame(CAT, 5), null, repeatFrame(CAT, 20));

    expect(runCapture(samples).shotTimesMs).toEqual([900]);
  });

  test('a sheet that is missing for 400 ms starts again from zero', () => {
    const samples = createSamples(repeatFrame(CAT, 6), repeatFrame(null, 4), repeatFrame(CAT, 20));

    expect(runCapture(samples).shotTimesMs).toEqual([1800]);
  });

  test('manual mode gives no shot', () => {
    const samples = createSamples(repeatFrame(CAT, 100));

    expect(runCapture(samples, { mode: 'manual' }).shotTimesMs).toEqual([]);
  });

  test.each(['saving', 'discarded'])('a sheet whose shot is %s is not shot again', (shotStatus) => {
    const samples = createSamples(repeatFrame(CAT, 100));

    expect(runCapture(samples, { shotStatus }).shotTimesMs).toEqual([800]);
  });
});

describe('feedback', () => {
  test('the progress is one half after 400 ms', () => {
    expect(runCapture(createSamples(repeatFrame(CAT, 5))).progress).toBe(0.5);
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
    const samples = [...Array(30).fill(null), { sheet: CAT, timestampMs: 0 }];

    expect(runCapture(samples).status).toBe('holding');
  });

  test('the status is saved while the captured sheet stays in view', () => {
    expect(runCapture(createSamples(repeatFrame(CAT, 20))).status).toBe('saved');
  });

  test('the next sheet is never reported as saved', () => {
    expect(runCapture(createSamples(repeatFrame(CAT, 20), ROCKET)).status).toBe('holding');
  });
});
