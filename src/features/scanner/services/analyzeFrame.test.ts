import { createNodeImageJobs, loadWasmModule } from '@dev/stand-ins/opencv/nodeImageJobs';
import { createWasmImageJobs } from '@dev/stand-ins/opencv/wasmImageJobs';
import { createMemoryFileStore } from '@dev/testing/memoryFileStore';
import { createFrame } from '@dev/testing/scenes/createFrame';
import { A4_SIZE, drawSamplePaper, WHITE_PAPER, WOOD_TABLE } from '@dev/testing/scenes/layers';
import { renderScene } from '@dev/testing/scenes/renderScene';

import { getDistance } from '../geometry/line';
import { analyzeFrame } from './analyzeFrame';

const services = { imageJobs: createNodeImageJobs(createMemoryFileStore()) };
const PAPER_SCENE = {
  layers: [WOOD_TABLE, drawSamplePaper('whale.jpg', A4_SIZE)],
  paperSize: A4_SIZE,
};

/** Returns `wasm` with every Mat that it constructs or returns appended to `mats`. */
function recordMats(wasm, mats) {
  function recordResult(result) {
    if (result instanceof wasm.Mat) mats.push(result);
    return result;
  }
  const callHandler = {
    apply: (target, _, parameters) => recordResult(target.apply(wasm, parameters)),
    construct: (Target, parameters) => recordResult(new Target(...parameters)),
  };
  return new Proxy(wasm, {
    get: (_, name) =>
      typeof wasm[name] === 'function' ? new Proxy(wasm[name], callHandler) : wasm[name],
  });
}

test.each([320, 480])('locates every corner within 1.5%% of a %d px frame', async (frameLength) => {
  const scene = await renderScene(PAPER_SCENE);

  const { corners } = await analyzeFrame(services, await createFrame(scene.jpeg, frameLength));

  const errors = corners.map((corner, index) => getDistance(corner, scene.corners[index]));
  expect(Math.max(...errors)).toBeLessThan(0.015);
});

test('returns null for a frame with no paper', async () => {
  const { jpeg } = await renderScene({ layers: [WOOD_TABLE], paperSize: A4_SIZE });

  expect(await analyzeFrame(services, await createFrame(jpeg, 480))).toBeNull();
});

test.each([
  ['left', -1],
  ['right', 1],
])(
  'keeps the %s of two equal pieces of paper when previousCorners outlines it',
  async (_, sign) => {
    const paperLayers = [-125, 125].map((x) => `<g transform="translate(${x})">${WHITE_PAPER}</g>`);
    // At this distance one millimeter is 2.4 pixels.
    const { jpeg, corners: centeredCorners } = await renderScene({
      layers: [WOOD_TABLE, ...paperLayers],
      paperSize: A4_SIZE,
      photoSize: { width: 1280, height: 960 },
      distance: 400,
      rotationDegrees: 0,
    });
    const previousCorners = centeredCorners.map(({ x, y }) => ({ x: x + (sign * 300) / 1280, y }));

    const { corners } = await analyzeFrame(services, await createFrame(jpeg, 480), previousCorners);

    expect(getDistance(corners[0], previousCorners[0])).toBeLessThan(0.015);
  },
);

test('returns null when the paper at previousCorners was removed', async () => {
  const { jpeg, corners } = await renderScene({ layers: [WOOD_TABLE], paperSize: A4_SIZE });

  expect(await analyzeFrame(services, await createFrame(jpeg, 480), corners)).toBeNull();
});

test('rejects a frame with too few bytes', async () => {
  const frame = { width: 240, height: 320, bytes: new Uint8Array(100) };

  await expect(analyzeFrame(services, frame)).rejects.toThrow(
    'frame.bytes.length must be 307200, received 100',
  );
});

test('releases every Mat that 200 detections allocate', async () => {
  const mats = [];
  const wasm = recordMats(await loadWasmModule(), mats);
  const imageJobs = createWasmImageJobs(
    { loadWasmModule: async () => wasm },
    createMemoryFileStore(),
  );
  const frame = await createFrame((await renderScene(PAPER_SCENE)).jpeg, 320);

  for (let index = 0; index < 200; index++) await analyzeFrame({ imageJobs }, frame);

  expect(mats.length).toBeGreaterThan(200);
  expect(mats.filter((mat) => !mat.isDeleted()).length).toBe(0);
});
