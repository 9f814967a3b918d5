// Jest has no second runtime, so jobs run in this one. build-checks tests that they are worklets.
jest.mock('react-native-worklets', () => ({
  createWorkletRuntime: jest.fn(() => ({})),
  runOnRuntimeAsync: async (_runtime, worklet, ...args) => worklet(...args),
}));

const hostObject = { clearBuffers: jest.fn() };

/** As in fast-opencv's FastOpencv.mm, `install` defines the global that returns the host object. */
const nativeModule = {
  install() {
    globalThis.__loadOpenCV = () => hostObject;
    return true;
  },
};

function loadImageJobs(fastOpenCvModule) {
  jest.resetModules();
  hostObject.clearBuffers.mockClear();
  jest.requireActual('react-native').NativeModules.FastOpencv = fastOpenCvModule;
  return jest.requireActual('./imageJobs').createImageJobs();
}

test('a job receives the OpenCV host object and its input', async () => {
  const result = await loadImageJobs(nativeModule).runJob((...args) => args, { width: 4 });

  expect(result).toEqual([hostObject, { width: 4 }]);
});

test('clears the buffers after a job that throws', async () => {
  const failedJob = loadImageJobs(nativeModule).runJob(() => {
    throw new Error('Fast OpenCV Error: !_src.empty()');
  }, {});

  await expect(failedJob).rejects.toThrow('!_src.empty()');
  expect(hostObject.clearBuffers).toHaveBeenCalledTimes(1);
});

test('all jobs share one runtime', async () => {
  const imageJobs = loadImageJobs(nativeModule);

  await Promise.all([imageJobs.runJob(() => 1, {}), imageJobs.runJob(() => 2, {})]);

  expect(jest.requireMock('react-native-worklets').createWorkletRuntime).toHaveBeenCalledTimes(1);
});

test('a missing native module fails a job, and not the import', async () => {
  const imageJobs = loadImageJobs(undefined);

  await expect(imageJobs.runJob(() => 1, {})).rejects.toThrow('fast-opencv failed to load');
});
