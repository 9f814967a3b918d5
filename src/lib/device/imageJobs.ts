import { attempt, once } from 'es-toolkit';
import { createWorkletRuntime, runOnRuntimeAsync } from 'react-native-worklets';

import type { ImageJob, ImageJobs } from '@/lib/services/imageJobs';
import type { OpenCv } from '@/lib/services/openCv';

// The package throws on import when its native module is missing. A static import would crash the
// app at launch, and Metro can report a failed dynamic import as a fatal error.
// eslint-disable-next-line @typescript-eslint/no-require-imports
const [loadError, nativeOpenCv] = attempt((): OpenCv => require('react-native-fast-opencv').OpenCV);

function runJobAndClearBuffers<Input, Result>(
  openCv: OpenCv,
  job: ImageJob<Input, Result>,
  input: Input,
): Result {
  'worklet';
  try {
    return job(openCv, input);
  } finally {
    openCv.clearBuffers();
  }
}

/** fast-opencv keeps its objects in one map without a lock, so all jobs share one runtime. */
export function createImageJobs(): ImageJobs {
  const getRuntime = once(() => createWorkletRuntime({ name: 'image-jobs' }));

  return {
    async runJob(job, input) {
      if (!nativeOpenCv) {
        throw new Error('react-native-fast-opencv failed to load', { cause: loadError });
      }
      return runOnRuntimeAsync(getRuntime(), runJobAndClearBuffers, nativeOpenCv, job, input);
    },
  };
}
