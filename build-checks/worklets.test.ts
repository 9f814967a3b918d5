import vm from 'node:vm';

import { mapValues } from 'es-toolkit';

import {
  analyzeFrame,
  FULL_FRAME_CORNERS,
  isPhotoBlurred,
  isValidCrop,
  scanPhoto,
  straightenPhoto,
} from '@/features/scanner';
import { createNodeImageJobs } from '@dev/stand-ins/opencv/nodeImageJobs';
import { createMemoryFileStore } from '@dev/testing/memoryFileStore';
import { createFrame } from '@dev/testing/scenes/createFrame';
import { A4_SIZE, drawSamplePaper, drawShadow, WOOD_TABLE } from '@dev/testing/scenes/layers';
import { renderScene } from '@dev/testing/scenes/renderScene';

const files = createMemoryFileStore();
const imageJobs = createNodeImageJobs(files);
const request = {
  sourceUri: 'file:///photo.jpg',
  size: { width: 960, height: 1280 },
  outputUri: 'file:///page.jpg',
  focalLength: 26,
  lightMode: 'clean',
  isKnownPaper: true,
};
let frame;

/** Returns the path of each function that is reachable from `value` and is not a worklet. */
function findNonWorklets(value, path) {
  if (typeof value === 'function') {
    return value.__workletHash ? findNonWorklets(value.__closure, path) : [path];
  }
  // A worklet captures `undefined` for a worklet or constant that is defined after it.
  if (value === undefined) return [path];
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([name, child]) =>
    findNonWorklets(child, `${path} > ${name}`),
  );
}

/** Rebuilds `worklet` from its source text and closure, as a worklet runtime does. */
function copyToContext(worklet, context) {
  const closure = mapValues(worklet.__closure, (value) =>
    typeof value === 'function' ? copyToContext(value, context) : value,
  );
  return vm.runInContext(`(${worklet.__initData.code})`, context).bind({ __closure: closure });
}

beforeAll(async () => {
  const layers = [WOOD_TABLE, drawSamplePaper('cat.jpg', A4_SIZE), drawShadow('M0 0H400V400H0Z')];
  const { jpeg } = await renderScene({ layers, paperSize: A4_SIZE });
  await files.writeBytes(request.sourceUri, jpeg);
  frame = await createFrame(jpeg, 480);
});

describe.each([
  ['scanPhoto', (services) => scanPhoto(services, request)],
  [
    'straightenPhoto',
    (services) => straightenPhoto(services, { ...request, corners: FULL_FRAME_CORNERS }),
  ],
  ['analyzeFrame', (services) => analyzeFrame(services, frame)],
  [
    'isPhotoBlurred',
    (services) =>
      isPhotoBlurred(services, request.sourceUri, {
        size: request.size,
        corners: FULL_FRAME_CORNERS,
      }),
  ],
])('the job of %s', (_, callScanner) => {
  test('reaches only worklets', async () => {
    const runJob = jest.fn(imageJobs.runJob);

    await callScanner({ files, imageJobs: { runJob } });

    expect(findNonWorklets(runJob.mock.lastCall[0], 'job')).toEqual([]);
  });

  test('returns the same result in a context with no modules or host globals', async () => {
    const runJob = (job, input) =>
      imageJobs.runJob(copyToContext(job, vm.createContext({ Uint8Array })), input);
    const expected = await callScanner({ files, imageJobs });

    const result = await callScanner({ files, imageJobs: { runJob } });

    expect(result).not.toBeNull();
    expect(result).toEqual(expected);
  });
});

test('isValidCrop reaches only worklets', () => {
  expect(findNonWorklets(isValidCrop, 'isValidCrop')).toEqual([]);
});

test('findNonWorklets reports a plain function that a worklet calls', () => {
  function getConstant() {
    return 1;
  }
  function runJob() {
    'worklet';
    return getConstant();
  }

  expect(findNonWorklets(runJob, 'runJob')).toEqual(['runJob > getConstant']);
});
